package poll

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
	"gigbag/server/internal/jobs"
)

type service struct {
	feed  *changefeed.Feed
	queue *jobs.Queue
}

func (s *service) listPolls(ctx context.Context, member changefeed.Member) ([]api.Poll, error) {
	ids, err := s.feed.Queries.ListPollIDs(ctx, member.BandID)
	if err != nil {
		return nil, fmt.Errorf("list polls of band %s: %w", member.BandID, err)
	}
	return listVisiblePolls(ctx, s.feed.Queries, member, ids)
}

func (s *service) getPoll(ctx context.Context, member changefeed.Member, pollID uuid.UUID) (api.Poll, error) {
	return getVisiblePoll(ctx, s.feed.Queries, member, pollID)
}

func (s *service) createPoll(ctx context.Context, member changefeed.Member, request api.CreatePollRequest) (poll api.Poll, isReplay bool, err error) {
	poll, err = changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (_ api.Poll, err error) {
		if isReplay, err = tx.IsReplay(ctx, changefeed.Polls, request.ID); err != nil {
			return api.Poll{}, err
		}
		if !isReplay {
			if err := s.insertPoll(ctx, tx, request); err != nil {
				return api.Poll{}, err
			}
		}
		return getVisiblePoll(ctx, tx.Queries, member, request.ID)
	})
	return poll, isReplay, err
}

func (s *service) insertPoll(ctx context.Context, tx *changefeed.Transaction, request api.CreatePollRequest) error {
	params := db.CreatePollParams{
		ID:        request.ID,
		BandID:    tx.Member.BandID,
		Question:  strings.TrimSpace(request.Question),
		Multi:     request.Multi,
		ClosesAt:  request.ClosesAt,
		CreatedBy: tx.Member.UserID,
		Version:   tx.Version,
	}
	for index, option := range request.Options {
		id, text := convert.GetOrDefault(option.ID, uuid.New()), strings.TrimSpace(option.Text)
		hasSameText := func(earlierText string) bool { return strings.EqualFold(earlierText, text) }
		if slices.Contains(params.OptionIds, id) || slices.ContainsFunc(params.OptionTexts, hasSameText) {
			return apierror.NewFieldError(fmt.Sprintf("options.%d", index), "repeats the id or text of an earlier option")
		}
		params.OptionIds, params.OptionTexts = append(params.OptionIds, id), append(params.OptionTexts, text)
	}
	if err := s.scheduleClosing(ctx, tx, request.ID, request.ClosesAt); err != nil {
		return err
	}
	if err := tx.Queries.CreatePoll(ctx, params); err != nil {
		return fmt.Errorf("create poll %s: %w", request.ID, err)
	}
	tx.MarkChanged(changefeed.Polls, request.ID)
	return nil
}

func (s *service) setVote(ctx context.Context, member changefeed.Member, pollID uuid.UUID, optionIDs []uuid.UUID) (api.Poll, error) {
	return s.modifyPoll(ctx, member, pollID, func(tx *changefeed.Transaction, stored db.Poll) error {
		if isClosedAt(stored, tx.Now) {
			return errPollClosed
		}
		if !stored.Multi && len(optionIDs) > 1 {
			return apierror.NewFieldError("optionIds", "must hold one option unless multi is true")
		}
		for index, optionID := range optionIDs {
			if !slices.Contains(stored.OptionIds, optionID) || slices.Contains(optionIDs[:index], optionID) {
				return apierror.NewFieldError("optionIds", fmt.Sprintf("%s is repeated or is not an option of the poll", optionID))
			}
		}
		err := tx.Queries.UpsertPollVote(ctx, db.UpsertPollVoteParams{PollID: pollID, UserID: member.UserID, OptionIds: optionIDs})
		if err != nil {
			return fmt.Errorf("store vote in poll %s: %w", pollID, err)
		}
		return savePoll(ctx, tx, stored)
	})
}

func (s *service) deletePoll(ctx context.Context, member changefeed.Member, pollID uuid.UUID) (api.DeletedJSONResponse, error) {
	return s.feed.DeleteResource(ctx, member, changefeed.Polls, pollID, deleteStoredPoll)
}

// modifyPoll runs modify on pollID under the band's lock, and returns the poll as member then sees it.
func (s *service) modifyPoll(
	ctx context.Context, member changefeed.Member, pollID uuid.UUID, modify func(tx *changefeed.Transaction, stored db.Poll) error,
) (api.Poll, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.Poll, error) {
		stored, err := getStoredPoll(ctx, tx, pollID)
		if err != nil {
			return api.Poll{}, err
		}
		if err := modify(tx, stored); err != nil {
			return api.Poll{}, err
		}
		return getVisiblePoll(ctx, tx.Queries, member, pollID)
	})
}

func getStoredPoll(ctx context.Context, tx *changefeed.Transaction, pollID uuid.UUID) (db.Poll, error) {
	row, err := tx.Queries.GetPoll(ctx, db.GetPollParams{BandID: tx.Member.BandID, ID: pollID})
	if err != nil {
		return row, fmt.Errorf("load poll %s: %w", pollID, err)
	}
	return row, nil
}

// savePoll stores the mutable columns of row under the version of tx, and marks the poll changed.
func savePoll(ctx context.Context, tx *changefeed.Transaction, row db.Poll) error {
	err := tx.Queries.UpdatePoll(ctx, db.UpdatePollParams{
		BandID: row.BandID, ID: row.ID, ClosesAt: row.ClosesAt, IsFinalized: row.IsFinalized, Version: tx.Version,
	})
	if err != nil {
		return fmt.Errorf("update poll %s: %w", row.ID, err)
	}
	tx.MarkChanged(changefeed.Polls, row.ID)
	return nil
}

func deleteStoredPoll(ctx context.Context, tx *changefeed.Transaction, pollID uuid.UUID) error {
	stored, err := getStoredPoll(ctx, tx, pollID)
	if err != nil {
		return err
	}
	if err := tx.Member.RequireOwnerOrAdmin(stored.CreatedBy); err != nil {
		return err
	}
	if err := tx.Queries.DeletePoll(ctx, db.DeletePollParams{BandID: stored.BandID, ID: pollID}); err != nil {
		return fmt.Errorf("delete poll %s: %w", pollID, err)
	}
	return nil
}
