package account_test

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

// privateMarker is part of every value that deletion must erase.
const privateMarker = "zzprivate"

// contributor is a member who has written a record of every personal kind.
type contributor struct {
	*apptest.Client
	server      *apptest.Server
	band        *apptest.Band
	messagePath string
}

func createContributor(t *testing.T) contributor {
	server := newServerWithJobs(t)
	band := server.CreateBand()
	user := band.AddAdmin(privateMarker + " name")
	updateMe(user, apptest.JSON{"bio": privateMarker + " bio", "instruments": []string{privateMarker}})
	requestLinkToken(t, server, user.User.Email)
	createRecord := func(path string, fields apptest.JSON) string {
		id := uuid.NewString()
		fields["id"] = id
		user.Post(band.Path+path, fields).RequireStatus(http.StatusCreated)
		return id
	}
	uploadFile := func(method, path, content string) {
		var body bytes.Buffer
		writer := multipart.NewWriter(&body)
		part, err := writer.CreateFormFile("file", "upload")
		require.NoError(t, err)
		_, err = part.Write([]byte(content))
		require.NoError(t, err)
		require.NoError(t, writer.Close())
		request, err := http.NewRequest(method, server.URL+path, &body)
		require.NoError(t, err)
		request.Header.Set("Content-Type", writer.FormDataContentType())
		require.Less(t, user.SendRequest(request).Status, http.StatusMultipleChoices)
	}

	messagePath := "/channels/" + band.PullChanges(user, "").Channels[0].ID.String() + "/messages"
	messageID := createRecord(messagePath, apptest.JSON{"text": "hi"})
	user.Put(band.Path+messagePath+"/"+messageID+"/reactions/fire", nil).RequireStatus(http.StatusOK)
	turnOffMentions(user)
	createRecord("/practice-logs", apptest.JSON{"date": "2020-01-01", "minutes": 30, "note": privateMarker})
	createRecord("/unavailabilities", apptest.JSON{"from": "2030-01-01", "to": "2030-01-02", "reason": privateMarker})
	createRecord("/announcements", apptest.JSON{"text": "Load-in at six"})
	createRecord("/kitty-entries", apptest.JSON{
		"type": "income", "amountMinor": 5000, "description": "Fee", "date": "2020-01-01", "payerId": user.User.ID,
	})
	optionID := uuid.New()
	pollID := createRecord("/polls", apptest.JSON{
		"question": "Encore?", "multi": false, "closesAt": time.Now().Add(time.Hour),
		"options": []apptest.JSON{{"id": uuid.New(), "text": "No"}, {"id": optionID, "text": "Yes"}},
	})
	user.Put(band.Path+"/polls/"+pollID+"/vote", apptest.JSON{"optionIds": []uuid.UUID{optionID}}).RequireStatus(http.StatusOK)
	directChannelID := createRecord("/channels", apptest.JSON{"kind": "dm", "memberIds": []uuid.UUID{band.Admin.User.ID}})
	user.Put(band.Path+"/channels/"+directChannelID+"/mute", apptest.JSON{"muted": true}).RequireStatus(http.StatusOK)
	uploadPath := "/files?bandId=" + band.ID.String() + "&id="
	uploadFile(http.MethodPost, uploadPath+uuid.NewString(), "shared file")
	uploadFile(http.MethodPost, uploadPath+uuid.NewString()+"&channelId="+directChannelID, privateMarker)
	uploadFile(http.MethodPut, "/me/photo", "\x89PNG\r\n\x1a\n"+privateMarker)
	return contributor{Client: user, server: server, band: band, messagePath: band.Path + messagePath}
}

func turnOffMentions(user *apptest.Client) {
	settings := apptest.Decode[apptest.JSON](user.Get("/me/notification-settings"), http.StatusOK)
	settings["mentions"] = false
	user.Put("/me/notification-settings", settings).RequireStatus(http.StatusOK)
}

func (c contributor) deleteAndWaitForErasure(t *testing.T) {
	deleteAccount(c.Client).RequireStatus(http.StatusNoContent)
	waitForRow(t, c.server, "SELECT FROM deletion_requests WHERE status = 'done'")
}

func exportRecords(t *testing.T, user *apptest.Client) (records map[string][]apptest.JSON) {
	export := apptest.Decode[api.AccountExport](user.Get("/me/export"), http.StatusOK)
	require.NoError(t, json.Unmarshal(export.Records, &records))
	return records
}

func TestNoTableHoldsPersonalDataAfterErasure(t *testing.T) {
	user := createContributor(t)
	require.NotEmpty(t, findTablesContaining(t, user.server, privateMarker))

	user.deleteAndWaitForErasure(t)

	assert.Empty(t, findTablesContaining(t, user.server, privateMarker))
	assert.Empty(t, findTablesContaining(t, user.server, user.User.Email))
}

func TestOnlySharedFileIsStoredAfterErasure(t *testing.T) {
	user := createContributor(t)

	user.deleteAndWaitForErasure(t)

	require.EventuallyWithT(t, func(t *assert.CollectT) {
		paths, err := filepath.Glob(filepath.Join(user.server.Setup.Environment["STORAGE_DIRECTORY"], "*"))
		require.NoError(t, err)
		require.Len(t, paths, 1)
		content, err := os.ReadFile(paths[0])
		require.NoError(t, err)
		assert.Equal(t, "shared file", string(content))
	}, time.Minute, 20*time.Millisecond)
}

func TestErasureDeletesNotificationSettingsOfUserWithoutBand(t *testing.T) {
	server := newServerWithJobs(t)
	user := server.SignUp("Nia")
	turnOffMentions(user)

	deleteAccount(user).RequireStatus(http.StatusNoContent)
	waitForRow(t, server, "SELECT FROM deletion_requests WHERE status = 'done'")

	assert.NotContains(t, findTablesContaining(t, server, user.User.ID.String()), "notification_settings")
}

func TestErasureKeepsMessagesAndLedgerEntries(t *testing.T) {
	user := createContributor(t)

	user.deleteAndWaitForErasure(t)

	assert.Equal(t, "hi", apptest.Decode[api.MessagePage](user.band.Admin.Get(user.messagePath), http.StatusOK).Items[0].Text)
	assert.Len(t, user.band.PullChanges(user.band.Admin, "").Resources.KittyEntries, 1)
}

func TestExportHoldsCallersRecordsFromFormerBand(t *testing.T) {
	user := createContributor(t)
	user.band.RemoveMember(user.Client)

	records := exportRecords(t, user.Client)

	for _, kind := range []string{"memberships", "messages", "practiceLogs", "unavailabilities", "kittyEntries", "announcements", "mutedChannels"} {
		assert.Len(t, records[kind], 1, kind)
	}
	assert.Len(t, records["files"], 2)
	assert.Equal(t, []any{"Yes"}, records["votes"][0]["answers"])
}

func TestExportHoldsReactions(t *testing.T) {
	reactions := exportRecords(t, createContributor(t).Client)["reactions"]

	require.Len(t, reactions, 1)
	assert.Equal(t, "fire", reactions[0]["kind"])
}

func TestExportHoldsNotificationSettings(t *testing.T) {
	user := apptest.NewServer(t).SignUp("Nia")
	turnOffMentions(user)

	expectedSettings := apptest.Decode[apptest.JSON](user.Get("/me/notification-settings"), http.StatusOK)
	assert.Equal(t, []apptest.JSON{expectedSettings}, exportRecords(t, user)["notificationSettings"])
}

func TestExportOmitsOtherMembersRecords(t *testing.T) {
	records := exportRecords(t, createContributor(t).band.Admin)

	require.Len(t, records["memberships"], 1)
	delete(records, "memberships")
	for kind, items := range records {
		assert.Empty(t, items, kind)
	}
}
