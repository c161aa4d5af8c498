package file_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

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

func TestDMAttachmentReachesTheOtherParticipant(t *testing.T) {
	f := newFixture(t)
	sender, recipient := f.AddMember("Sender"), f.AddMember("Recipient")

	file := f.uploadFile(sender, "content", "channelId", f.createDM(sender, recipient))

	recipient.Get(getFilePath(file)).RequireStatus(http.StatusOK)
	assert.Equal(t, []api.FileItem{file}, f.PullChanges(recipient, "").Resources.Files)
}

func TestDMAttachmentIsRefusedToAnAdminOutsideTheDM(t *testing.T) {
	f := newFixture(t)
	sender := f.AddMember("Sender")

	file := f.uploadFile(sender, "content", "channelId", f.createDM(sender, f.AddMember("Recipient")))

	f.Admin.Get(getFilePath(file)).RequireStatus(http.StatusNotFound)
	f.Admin.Delete(getFilePath(file)).RequireStatus(http.StatusNotFound)
	assert.Empty(t, f.PullChanges(f.Admin, "").Resources.Files)
}

func TestAdminCannotDeleteTheDMAttachmentOfTheOtherParticipant(t *testing.T) {
	f := newFixture(t)
	sender := f.AddMember("Sender")
	file := f.uploadFile(sender, "content", "channelId", f.createDM(sender, f.Admin))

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
	channelFile := f.uploadFile(f.Admin, "content", "channelId", f.createChannel(f.Admin, apptest.JSON{"name": "gear"}))
	f.uploadFile(f.Admin, "content", "channelId", f.createDM(f.Admin, f.AddMember("Recipient")))

	assert.Equal(t, []api.FileItem{channelFile}, f.listFiles(f.Admin))
}

func TestMessageCannotAttachAFileOfAnotherUserOrChannel(t *testing.T) {
	f := newFixture(t)
	member := f.AddMember("B")
	channelID := f.createChannel(f.Admin, apptest.JSON{"name": "gear"})

	for _, file := range []api.FileItem{
		f.uploadFile(f.Admin, "another user", "channelId", channelID),
		f.uploadFile(member, "another channel", "channelId", f.createDM(member, f.Admin)),
		f.uploadFile(member, "no channel"),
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
