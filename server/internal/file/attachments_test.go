package file_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func (f *fixture) createChannel(creator *apptest.Client, request apptest.JSON) string {
	request["id"] = uuid.New()
	return apptest.Decode[api.Channel](creator.Post(f.Path+"/channels", request), http.StatusCreated).ID.String()
}

func (f *fixture) createDM(creator, recipient *apptest.Client) string {
	return f.createChannel(creator, apptest.JSON{"kind": "dm", "memberIds": []uuid.UUID{recipient.User.ID}})
}

func (f *fixture) sendAttachment(author *apptest.Client, channelID string, file api.FileItem) apptest.Response {
	body := apptest.JSON{"id": uuid.New(), "text": "", "attachmentIds": []uuid.UUID{file.ID}}
	return author.Post(f.Path+"/channels/"+channelID+"/messages", body)
}

// uploadAndSend returns the attachment of a new message, as its author syncs it.
func (f *fixture) uploadAndSend(author *apptest.Client, channelID string) api.FileItem {
	file := f.uploadFile(author, "content", "channelId", channelID)
	cursor := f.PullChanges(author, "").Cursor
	f.sendAttachment(author, channelID, file).RequireStatus(http.StatusCreated)
	changedFiles := f.PullChanges(author, cursor).Resources.Files
	require.Len(f.t, changedFiles, 1)
	return changedFiles[0]
}

func (f *fixture) setFileAgeDays(dayCount int) {
	_, err := f.server.DB.Exec(f.t.Context(), "UPDATE files SET created_at = now() - make_interval(days => $1)", dayCount)
	require.NoError(f.t, err)
}

func TestUnsentAttachmentReachesOnlyItsUploader(t *testing.T) {
	f := newFixture(t)
	sender := f.AddMember("Sender")

	file := f.uploadFile(sender, "content", "channelId", f.createChannel(f.Admin, apptest.JSON{"name": "gear"}))

	sender.Get(getFilePath(file)).RequireStatus(http.StatusOK)
	f.Admin.Get(getFilePath(file)).RequireStatus(http.StatusNotFound)
	assert.Empty(t, f.listFiles(f.Admin))
	assert.Empty(t, f.PullChanges(f.Admin, "").Resources.Files)
}

func TestUnsentAttachmentIsDeletedAfter30Days(t *testing.T) {
	f := newFixture(t)
	channelID := f.createChannel(f.Admin, apptest.JSON{"name": "gear"})
	sentFile := f.uploadAndSend(f.Admin, channelID)
	f.uploadFile(f.Admin, "expired", "channelId", channelID)
	f.setFileAgeDays(31)
	recentFile := f.uploadFile(f.Admin, "recent", "channelId", channelID)

	f.server.StartJobs()

	f.waitForObjectCount(2)
	f.Admin.Get(getFilePath(sentFile)).RequireStatus(http.StatusOK)
	f.Admin.Get(getFilePath(recentFile)).RequireStatus(http.StatusOK)
}

func TestFileCannotBeAttachedToASecondMessage(t *testing.T) {
	f := newFixture(t)
	channelID := f.createChannel(f.Admin, apptest.JSON{"name": "gear"})
	file := f.uploadFile(f.Admin, "content", "channelId", channelID)
	f.sendAttachment(f.Admin, channelID, file).RequireStatus(http.StatusCreated)

	f.sendAttachment(f.Admin, channelID, file).RequireFieldError("attachmentIds")
}

func TestBandFileSentInADMIsWithdrawnFromOtherMembers(t *testing.T) {
	f := newFixture(t)
	sender, recipient := f.AddMember("Sender"), f.AddMember("Recipient")
	file := f.uploadFile(sender, "content")
	cursor := f.PullChanges(f.Admin, "").Cursor

	f.sendAttachment(sender, f.createDM(sender, recipient), file).RequireStatus(http.StatusCreated)

	recipient.Get(getFilePath(file)).RequireStatus(http.StatusOK)
	f.Admin.Get(getFilePath(file)).RequireStatus(http.StatusNotFound)
	changes := f.PullChanges(f.Admin, cursor)
	assert.Empty(t, changes.Resources.Files)
	require.Len(t, changes.Deletions, 1)
	assert.Equal(t, file.ID, changes.Deletions[0].ID)
}

func TestDMAttachmentReachesTheOtherParticipant(t *testing.T) {
	f := newFixture(t)
	sender, recipient := f.AddMember("Sender"), f.AddMember("Recipient")

	file := f.uploadAndSend(sender, f.createDM(sender, recipient))

	recipient.Get(getFilePath(file)).RequireStatus(http.StatusOK)
	assert.Equal(t, []api.FileItem{file}, f.PullChanges(recipient, "").Resources.Files)
}

func TestDMAttachmentIsRefusedToAnAdminOutsideTheDM(t *testing.T) {
	f := newFixture(t)
	sender := f.AddMember("Sender")

	file := f.uploadAndSend(sender, f.createDM(sender, f.AddMember("Recipient")))

	f.Admin.Get(getFilePath(file)).RequireStatus(http.StatusNotFound)
	f.Admin.Delete(getFilePath(file)).RequireStatus(http.StatusNotFound)
	changes := f.PullChanges(f.Admin, "")
	assert.Empty(t, changes.Resources.Files)
	assert.Empty(t, changes.Deletions)
}

func TestAdminCannotDeleteTheDMAttachmentOfTheOtherParticipant(t *testing.T) {
	f := newFixture(t)
	sender := f.AddMember("Sender")
	file := f.uploadAndSend(sender, f.createDM(sender, f.Admin))

	f.Admin.Delete(getFilePath(file)).RequireStatus(http.StatusForbidden)
}

func TestUploadToTheDMOfOthersIsRefused(t *testing.T) {
	f := newFixture(t)
	channelID := f.createDM(f.AddMember("Sender"), f.AddMember("Recipient"))

	f.sendUpload(f.Admin, "content", "channelId", channelID).RequireStatus(http.StatusNotFound)

	f.waitForObjectCount(0)
}

func TestListFilesHasChannelAttachmentsButNoDMAttachments(t *testing.T) {
	f := newFixture(t)
	channelFile := f.uploadAndSend(f.Admin, f.createChannel(f.Admin, apptest.JSON{"name": "gear"}))
	f.uploadAndSend(f.Admin, f.createDM(f.Admin, f.AddMember("Recipient")))

	assert.Equal(t, []api.FileItem{channelFile}, f.listFiles(f.Admin))
}

func TestMessageCannotAttachAFileOfAnotherUserChannelOrSong(t *testing.T) {
	f := newFixture(t)
	member := f.AddMember("B")
	channelID := f.createChannel(f.Admin, apptest.JSON{"name": "gear"})
	songID := uuid.NewString()
	member.Post(f.Path+"/songs", apptest.JSON{"id": songID, "title": "Song"}).RequireStatus(http.StatusCreated)

	for _, file := range []api.FileItem{
		f.uploadFile(f.Admin, "another user", "channelId", channelID),
		f.uploadFile(member, "another channel", "channelId", f.createDM(member, f.Admin)),
		f.uploadFile(member, "a song's file", "songId", songID),
	} {
		f.sendAttachment(member, channelID, file).RequireFieldError("attachmentIds")
	}
}

func TestDeletedMessageLeavesNoObject(t *testing.T) {
	f := newFixture(t)
	channelID := f.createChannel(f.Admin, apptest.JSON{"name": "gear"})
	file := f.uploadFile(f.Admin, "content", "channelId", channelID)
	message := apptest.Decode[api.Message](f.sendAttachment(f.Admin, channelID, file), http.StatusCreated)

	f.Admin.Delete(f.Path + "/channels/" + channelID + "/messages/" + message.ID.String()).RequireStatus(http.StatusOK)
	f.server.StartJobs()

	f.waitForObjectCount(0)
}

func TestDeletedChannelLeavesNoObject(t *testing.T) {
	f := newFixture(t)
	channelID := f.createChannel(f.Admin, apptest.JSON{"name": "gear"})
	f.uploadFile(f.Admin, "content", "channelId", channelID)

	f.Admin.Delete(f.Path + "/channels/" + channelID).RequireStatus(http.StatusNoContent)
	f.server.StartJobs()

	f.waitForObjectCount(0)
}
