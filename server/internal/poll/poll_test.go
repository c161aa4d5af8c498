package poll_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
	"gigbag/server/internal/convert"
)

type testPoll struct {
	api.Poll
	path string
}

func buildOptions(texts ...string) []apptest.JSON {
	return convert.MapSlice(texts, func(text string) apptest.JSON { return apptest.JSON{"text": text} })
}

func postPoll(band *apptest.Band, author *apptest.Client, overrides apptest.JSON) apptest.Response {
	body := apptest.JSON{
		"id": uuid.New(), "question": "Which night?", "options": buildOptions("Monday", "Thursday"),
		"multi": false, "closesAt": time.Now().Add(time.Hour),
	}
	maps.Copy(body, overrides)
	return author.Post(band.Path+"/polls", body)
}

func createPoll(band *apptest.Band, author *apptest.Client, overrides apptest.JSON) testPoll {
	poll := apptest.Decode[api.Poll](postPoll(band, author, overrides), http.StatusCreated)
	return testPoll{Poll: poll, path: band.Path + "/polls/" + poll.ID.String()}
}

func (p testPoll) sendVote(voter *apptest.Client, optionIndexes ...int) apptest.Response {
	optionIDs := convert.MapSlice(optionIndexes, func(index int) uuid.UUID { return p.Options[index].ID })
	return voter.Put(p.path+"/vote", apptest.JSON{"optionIds": optionIDs})
}

func TestCreatePollRefusesInvalidFields(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	for _, testCase := range []struct {
		overrides     apptest.JSON
		expectedField string
	}{
		{apptest.JSON{"options": buildOptions("A")}, "options"},
		{apptest.JSON{"options": buildOptions(strings.Split("ABCDEFGHIJK", "")...)}, "options"},
		{apptest.JSON{"options": buildOptions("Monday", " monday ")}, "options.1"},
		{apptest.JSON{"closesAt": time.Now().Add(-time.Minute)}, "closesAt"},
		{apptest.JSON{"closesAt": time.Now().AddDate(2, 0, 0)}, "closesAt"},
	} {
		postPoll(band, band.Admin, testCase.overrides).RequireFieldError(testCase.expectedField)
	}
}

func TestVotesAreAbsentFromEveryResponseBeforeVoting(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	poll := createPoll(band, band.Admin, nil)
	voter := band.AddMember("B")
	cursor := band.PullChanges(band.Admin, "").Cursor
	poll.sendVote(voter, 0).RequireStatus(http.StatusOK)

	for _, response := range []apptest.Response{
		band.Admin.Get(band.Path + "/changes?cursor=" + cursor),
		band.Admin.Get(band.Path + "/polls"),
		band.Admin.Get(poll.path),
		band.Admin.Patch(poll.path, apptest.JSON{"closesAt": time.Now().Add(2 * time.Hour)}),
		postPoll(band, band.Admin, apptest.JSON{"id": poll.ID}),
	} {
		assert.Contains(t, string(response.Body), `"voterCount":1`)
		assert.NotContains(t, string(response.Body), "optionIds")
		assert.NotContains(t, string(response.Body), voter.User.ID.String())
	}
}

func TestLaterVotesReachAVoter(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	poll := createPoll(band, band.Admin, nil)
	poll.sendVote(band.Admin, 0).RequireStatus(http.StatusOK)
	cursor := band.PullChanges(band.Admin, "").Cursor

	poll.sendVote(band.AddMember("B"), 1).RequireStatus(http.StatusOK)

	assert.Len(t, band.PullChanges(band.Admin, cursor).Resources.Polls[0].Votes, 2)
}

func TestNewVoteReplacesTheOldOne(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	poll := createPoll(band, band.Admin, apptest.JSON{"multi": true})
	poll.sendVote(band.Admin, 0, 1).RequireStatus(http.StatusOK)

	votes := apptest.Decode[api.Poll](poll.sendVote(band.Admin, 1), http.StatusOK).Votes

	assert.Equal(t, []api.PollVote{{UserID: band.Admin.User.ID, OptionIds: []uuid.UUID{poll.Options[1].ID}}}, votes)
}

func TestSingleChoicePollRefusesTwoOptions(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	createPoll(band, band.Admin, nil).sendVote(band.Admin, 0, 1).RequireFieldError("optionIds")
}

func TestVoteRefusesOptionOfAnotherPoll(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	poll, otherPoll := createPoll(band, band.Admin, nil), createPoll(band, band.Admin, nil)

	response := band.Admin.Put(poll.path+"/vote", apptest.JSON{"optionIds": []uuid.UUID{otherPoll.Options[0].ID}})

	response.RequireFieldError("optionIds")
}

func TestMemberCannotManageAnotherUsersPoll(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	poll, member := createPoll(band, band.Admin, nil), band.AddMember("B")

	for _, response := range []apptest.Response{
		member.Patch(poll.path, apptest.JSON{"closesAt": time.Now().Add(time.Hour)}),
		member.Post(poll.path+"/close", nil),
		member.Delete(poll.path),
	} {
		response.RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestCreatorAndAdminCanDeleteAPoll(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	creator := band.AddMember("B")

	for _, client := range []*apptest.Client{creator, band.Admin} {
		poll := createPoll(band, creator, nil)
		client.Delete(poll.path).RequireStatus(http.StatusOK)
		client.Get(poll.path).RequireError(http.StatusNotFound, "not_found")
	}
}
