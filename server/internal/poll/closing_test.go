package poll_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

// expirePolls moves the close time of every poll into the past.
func expirePolls(t *testing.T, server *apptest.Server) {
	t.Helper()
	_, err := server.DB.Exec(t.Context(), "UPDATE polls SET closes_at = clock_timestamp()")
	require.NoError(t, err)
}

// runClosingJobs makes every closing job due, and waits until each has reached expectedState.
func runClosingJobs(t *testing.T, server *apptest.Server, expectedState string) {
	t.Helper()
	_, err := server.DB.Exec(t.Context(),
		"UPDATE river_job SET state = 'available', scheduled_at = now() - interval '1 minute' WHERE kind = 'close_poll'")
	require.NoError(t, err)
	server.StartJobs()
	require.Eventually(t, func() bool {
		var isDone bool
		row := server.DB.QueryRow(t.Context(), "SELECT bool_and(state::text = $1) FROM river_job WHERE kind = 'close_poll'", expectedState)
		return row.Scan(&isDone) == nil && isDone
	}, 30*time.Second, 50*time.Millisecond)
}

func countPollClosedItems(band *apptest.Band) int {
	items := band.PullChanges(band.Admin, "").Resources.TimelineItems
	return len(slices.DeleteFunc(items, func(item api.TimelineItem) bool { return item.Kind != api.TimelineKindPollClosed }))
}

func TestVoteAfterClosesAtIsRefusedWhileTheJobQueueIsStopped(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	poll := createPoll(band, band.Admin, nil)
	expirePolls(t, server)

	poll.sendVote(band.Admin, 0).RequireError(http.StatusConflict, "poll_closed")
}

func TestClosedPollCannotBeReopened(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	poll := createPoll(band, band.Admin, nil)
	expirePolls(t, server)

	band.Admin.Patch(poll.path, apptest.JSON{"closesAt": time.Now().Add(time.Hour)}).RequireError(http.StatusConflict, "poll_closed")
}

func TestClosingJobSendsTheVotesToMembersWhoDidNotVote(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	createPoll(band, band.Admin, nil).sendVote(band.AddMember("B"), 0).RequireStatus(http.StatusOK)
	cursor := band.PullChanges(band.Admin, "").Cursor
	expirePolls(t, server)

	runClosingJobs(t, server, "completed")

	poll := band.PullChanges(band.Admin, cursor).Resources.Polls[0]
	assert.Equal(t, api.PollStatusClosed, poll.Status)
	assert.Len(t, poll.Votes, 1)
}

func TestClosingJobWaitsForALaterCloseTime(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	poll := createPoll(band, band.Admin, nil)
	band.Admin.Patch(poll.path, apptest.JSON{"closesAt": time.Now().Add(2 * time.Hour)}).RequireStatus(http.StatusOK)

	runClosingJobs(t, server, "scheduled")

	poll.sendVote(band.Admin, 0).RequireStatus(http.StatusOK)
}

func TestClosingJobOfADeletedPollAddsNoTimelineItem(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	band.Admin.Delete(createPoll(band, band.Admin, nil).path).RequireStatus(http.StatusOK)

	runClosingJobs(t, server, "completed")

	assert.Zero(t, countPollClosedItems(band))
}

func TestClosingEarlyEndsVoting(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	creator := band.AddMember("B")
	poll := createPoll(band, creator, nil)

	creator.Post(poll.path+"/close", nil).RequireStatus(http.StatusOK)

	poll.sendVote(band.Admin, 0).RequireError(http.StatusConflict, "poll_closed")
}

func TestPollClosedIsAddedOnce(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	poll := createPoll(band, band.Admin, nil)

	band.Admin.Post(poll.path+"/close", nil).RequireStatus(http.StatusOK)
	band.Admin.Post(poll.path+"/close", nil).RequireStatus(http.StatusOK)
	runClosingJobs(t, server, "completed")

	assert.Equal(t, 1, countPollClosedItems(band))
}
