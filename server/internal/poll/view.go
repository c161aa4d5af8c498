package poll

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

// listVisiblePolls returns the polls ids as member may see them. Every response is built here,
// so that votes are withheld in one place.
func listVisiblePolls(ctx context.Context, queries *db.Queries, member changefeed.Member, ids []uuid.UUID) ([]api.Poll, error) {
	rows, err := queries.ListPollsByID(ctx, db.ListPollsByIDParams{BandID: member.BandID, Ids: ids})
	if err != nil {
		return nil, fmt.Errorf("load %d polls: %w", len(ids), err)
	}
	voteRows, err := queries.ListPollVotes(ctx, db.ListPollVotesParams{BandID: member.BandID, PollIds: ids})
	if err != nil {
		return nil, fmt.Errorf("load votes of %d polls: %w", len(ids), err)
	}
	votesByPollID := map[uuid.UUID][]api.PollVote{}
	for _, vote := range voteRows {
		votesByPollID[vote.PollID] = append(votesByPollID[vote.PollID], api.PollVote{UserID: vote.UserID, OptionIds: vote.OptionIds})
	}
	return convert.MapSlice(rows, func(row db.ListPollsByIDRow) api.Poll {
		votes := votesByPollID[row.Poll.ID]
		poll := toAPIPoll(row.Poll, row.IsClosed, len(votes))
		hasVoted := slices.ContainsFunc(votes, func(vote api.PollVote) bool { return vote.UserID == member.UserID })
		if hasVoted || row.IsClosed {
			poll.Votes = votes
		}
		return poll
	}), nil
}

func getVisiblePoll(ctx context.Context, queries *db.Queries, member changefeed.Member, pollID uuid.UUID) (api.Poll, error) {
	polls, err := listVisiblePolls(ctx, queries, member, []uuid.UUID{pollID})
	if err != nil {
		return api.Poll{}, err
	}
	if len(polls) == 0 {
		return api.Poll{}, apierror.ErrNotFound
	}
	return polls[0], nil
}

func loadPolls(ctx context.Context, queries *db.Queries, member changefeed.Member, ids []uuid.UUID, resources *api.ChangedResources) (err error) {
	resources.Polls, err = listVisiblePolls(ctx, queries, member, ids)
	return err
}

func toAPIPoll(row db.Poll, isClosed bool, voterCount int) api.Poll {
	poll := api.Poll{
		ID:         row.ID,
		BandID:     row.BandID,
		Question:   row.Question,
		Multi:      row.Multi,
		ClosesAt:   row.ClosesAt,
		Status:     api.PollStatusOpen,
		VoterCount: voterCount,
		CreatedBy:  row.CreatedBy,
		CreatedAt:  row.CreatedAt,
		Version:    row.Version,
	}
	for index, optionID := range row.OptionIds {
		poll.Options = append(poll.Options, api.PollOption{ID: optionID, Text: row.OptionTexts[index]})
	}
	if isClosed {
		poll.Status = api.PollStatusClosed
	}
	return poll
}
