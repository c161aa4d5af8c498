package practice_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

var editedFields = apptest.JSON{"date": "2026-03-05", "minutes": 45}

func postLog(band *apptest.Band, author *apptest.Client, overrides apptest.JSON) apptest.Response {
	body := apptest.JSON{"id": uuid.New(), "date": "2026-03-06", "minutes": 30, "note": "Scales"}
	maps.Copy(body, overrides)
	return author.Post(band.Path+"/practice-logs", body)
}

// createLog returns the ID and the path of a new log.
func createLog(band *apptest.Band, author *apptest.Client) (uuid.UUID, string) {
	log := apptest.Decode[api.PracticeLog](postLog(band, author, nil), http.StatusCreated)
	return log.ID, band.Path + "/practice-logs/" + log.ID.String()
}

func listLogs(band *apptest.Band, client *apptest.Client) []api.PracticeLog {
	return apptest.Decode[api.PracticeLogList](client.Get(band.Path+"/practice-logs"), http.StatusOK).Items
}

func TestCreateLogWithRepeatedIDStoresOneLog(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	id, _ := createLog(band, band.Admin)

	postLog(band, band.Admin, apptest.JSON{"id": id}).RequireStatus(http.StatusOK)

	assert.Len(t, listLogs(band, band.Admin), 1)
}

func TestCreateLogRefusesInvalidFields(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	for _, testCase := range []struct {
		field string
		value any
	}{
		{"minutes", 0},
		{"minutes", 601},
		{"date", time.Now().UTC().AddDate(0, 0, 2).Format(time.DateOnly)},
		{"songId", uuid.New()},
	} {
		postLog(band, band.Admin, apptest.JSON{testCase.field: testCase.value}).RequireFieldError(testCase.field)
	}
}

func TestCreateLogAcceptsTodayInTheEasternmostTimeZone(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	today := time.Now().UTC().Add(14 * time.Hour).Format(time.DateOnly)

	postLog(band, band.Admin, apptest.JSON{"date": today}).RequireStatus(http.StatusCreated)
}

func TestLogIsHiddenFromAdmins(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	createLog(band, band.AddMember("B"))

	assert.Empty(t, listLogs(band, band.Admin))
	assert.Empty(t, band.PullChanges(band.Admin, "").Resources.PracticeLogs)
}

func TestDeletionOfLogReachesOnlyItsAuthor(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member := band.AddMember("B")
	_, path := createLog(band, member)

	member.Delete(path).RequireStatus(http.StatusOK)

	assert.Len(t, band.PullChanges(member, "").Deletions, 1)
	assert.Empty(t, band.PullChanges(band.Admin, "").Deletions)
}

func TestAdminCannotChangeAnotherMembersLog(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	_, path := createLog(band, band.AddMember("B"))

	for _, response := range []apptest.Response{band.Admin.Put(path, editedFields), band.Admin.Delete(path)} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
}

func TestUpdateLogReplacesEveryField(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	_, path := createLog(band, band.Admin)
	cursor := band.PullChanges(band.Admin, "").Cursor

	band.Admin.Put(path, editedFields).RequireStatus(http.StatusOK)

	log := band.PullChanges(band.Admin, cursor).Resources.PracticeLogs[0]
	assert.Equal(t, "2026-03-05", log.Date.String())
	assert.Equal(t, int32(45), log.Minutes)
	assert.Nil(t, log.Note)
}

func TestReplayDoesNotRestoreDeletedLog(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	id, path := createLog(band, band.Admin)
	band.Admin.Delete(path).RequireStatus(http.StatusOK)

	postLog(band, band.Admin, apptest.JSON{"id": id}).RequireError(http.StatusGone, "resource_deleted")
}

func TestCreateLogThatArrivesAfterItsDeletionIsRefused(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	id := uuid.New()
	band.Admin.Delete(band.Path+"/practice-logs/"+id.String()).RequireError(http.StatusNotFound, "not_found")

	postLog(band, band.Admin, apptest.JSON{"id": id}).RequireError(http.StatusGone, "resource_deleted")
}

func TestRefusedDeletionOfAnotherMembersLogLeavesItSynced(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member := band.AddMember("B")
	_, path := createLog(band, member)

	band.Admin.Delete(path).RequireStatus(http.StatusNotFound)

	assert.Len(t, band.PullChanges(member, "").Resources.PracticeLogs, 1)
}

func TestAccountDeletionErasesOnlyThatUsersLogs(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	member := band.AddMember("B")
	createLog(band, member)
	createLog(band, band.Admin)

	member.Post("/me/deletion-request", apptest.JSON{"confirmation": "DELETE"}).RequireStatus(http.StatusNoContent)
	server.StartJobs()

	assert.Eventually(t, func() bool {
		var logCount int
		return server.DB.QueryRow(t.Context(), "SELECT count(*) FROM practice_logs").Scan(&logCount) == nil && logCount == 1
	}, 30*time.Second, 50*time.Millisecond)
	assert.Len(t, listLogs(band, band.Admin), 1)
}
