package chat_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func TestNewBandHasGeneralChannel(t *testing.T) {
	f := newFixture(t)
	channels := apptest.Decode[api.ChannelList](f.bea.Get(f.Path+"/channels"), http.StatusOK).Items

	require.Len(t, channels, 1)
	assert.Equal(t, "general", channels[0].Name)
}

func TestMemberCannotManageChannels(t *testing.T) {
	f := newFixture(t)
	channel := f.createChannel("gear")

	f.postChannel(f.bea, "mine").RequireError(http.StatusForbidden, "forbidden")
	f.bea.Patch(channel.path, apptest.JSON{"name": "mine"}).RequireError(http.StatusForbidden, "forbidden")
	f.bea.Delete(channel.path).RequireError(http.StatusForbidden, "forbidden")
}

func TestGeneralCannotBeRenamedOrDeleted(t *testing.T) {
	f := newFixture(t)
	f.Admin.Patch(f.general.path, apptest.JSON{"name": "other"}).RequireError(http.StatusForbidden, "forbidden")
	f.Admin.Delete(f.general.path).RequireError(http.StatusForbidden, "forbidden")
}

func TestCreateChannelPublishesChannelCreated(t *testing.T) {
	f := newFixture(t)
	socket := f.bea.OpenSocket()

	f.createChannel(" #new   songs ")

	assert.Equal(t, "new songs", apptest.ReadEvent[api.Channel](socket, "channel.created").Name)
}

func TestCreateChannelRefusesNameInUseIgnoringCase(t *testing.T) {
	f := newFixture(t)
	f.postChannel(f.Admin, "#General").RequireError(http.StatusConflict, "channel_name_taken")
}

func TestCreateChannelRefusesBlankName(t *testing.T) {
	f := newFixture(t)
	f.postChannel(f.Admin, " # ").RequireFieldError("name")
}

func TestCreateChannelReplayReturnsStoredChannel(t *testing.T) {
	f := newFixture(t)
	channel := f.createChannel("gear")

	f.Admin.Post(f.Path+"/channels", apptest.JSON{"id": channel.id, "name": "gear"}).RequireStatus(http.StatusOK)
}

func TestCreateChannelReplayIgnoresThatAnotherChannelTookItsName(t *testing.T) {
	f := newFixture(t)
	channel := f.createChannel("gear")
	f.Admin.Patch(channel.path, apptest.JSON{"name": "pedals"}).RequireStatus(http.StatusOK)
	f.createChannel("gear")

	f.Admin.Post(f.Path+"/channels", apptest.JSON{"id": channel.id, "name": "gear"}).RequireStatus(http.StatusOK)
}

func TestRenameChannelReachesOtherMembers(t *testing.T) {
	f := newFixture(t)
	channel := f.createChannel("gear")

	f.Admin.Patch(channel.path, apptest.JSON{"name": "pedals"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "pedals", channel.findSummary(f.bea).Name)
}

func TestDeletedChannelIsNeverRestored(t *testing.T) {
	f := newFixture(t)
	channel := f.createChannel("gear")
	channel.send(f.bea, "pedal")

	f.Admin.Delete(channel.path).RequireStatus(http.StatusNoContent)

	assert.Nil(t, channel.findSummary(f.bea))
	channel.post(f.bea, apptest.JSON{"text": "late"}).RequireError(http.StatusNotFound, "channel_deleted")
	f.Admin.Post(f.Path+"/channels", apptest.JSON{"id": channel.id, "name": "gear"}).RequireError(http.StatusGone, "resource_deleted")
}

func TestSameParticipantsShareOneDM(t *testing.T) {
	f := newFixture(t)
	dm := f.createDM(f.bea, f.carl)

	assert.Equal(t, dm.id, apptest.Decode[api.Channel](f.postDM(f.carl, f.bea), http.StatusOK).ID)
}

func TestCreateDMRequiresAnotherActiveMember(t *testing.T) {
	f := newFixture(t)
	f.postDM(f.bea, f.bea).RequireFieldError("memberIds")
	f.postDM(f.bea, f.server.SignUp("Non-member")).RequireFieldError("memberIds")
}

func TestAdminCannotAccessOthersDM(t *testing.T) {
	f := newFixture(t)
	dm := f.createDM(f.bea, f.carl)
	message := dm.send(f.bea, "secret")

	assert.Nil(t, dm.findSummary(f.Admin))
	for _, response := range []apptest.Response{
		f.Admin.Get(dm.path + "/messages"),
		f.Admin.Get(dm.path + "/message-changes?afterVersion=0"),
		f.Admin.Get(f.general.path + "/messages?parentId=" + message.ID.String()),
		f.Admin.Get(f.general.path + "/messages?aroundId=" + message.ID.String()),
		f.Admin.Put(dm.path+"/read-mark", apptest.JSON{"messageId": message.ID}),
		f.Admin.Put(dm.getMessagePath(message)+"/reactions/like", nil),
		f.Admin.Delete(dm.getMessagePath(message)),
		f.Admin.Delete(dm.path),
		dm.post(f.Admin, apptest.JSON{"text": "hello"}),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
}

func TestDMEventsReachParticipantsOnly(t *testing.T) {
	f := newFixture(t)
	adminSocket, beaSocket, carlSocket := f.Admin.OpenSocket(), f.bea.OpenSocket(), f.carl.OpenSocket()

	dm := f.createDM(f.bea, f.carl)
	dm.markRead(f.carl, dm.send(f.bea, "secret"))
	beaSocket.Send("typing", dm.buildFrame(""))
	beaSocket.DrainFrames()

	assert.Equal(t, []string{"channel.created", "message.new", "notification.new", "message.read", "typing"}, drainFrameTypes(carlSocket))
	assert.Empty(t, drainFrameTypes(adminSocket))
}

func TestMuteAppliesToCallerOnly(t *testing.T) {
	f := newFixture(t)
	f.bea.Put(f.general.path+"/mute", apptest.JSON{"muted": true}).RequireStatus(http.StatusOK)

	assert.True(t, f.general.findSummary(f.bea).Muted)
	assert.False(t, f.general.findSummary(f.carl).Muted)
}

func TestUnreadCountExcludesOwnDeletedAndReplyMessages(t *testing.T) {
	f := newFixture(t)
	parent := f.general.send(f.carl, "unread")
	f.general.send(f.bea, "own")
	f.general.reply(f.carl, parent, "reply")
	f.carl.Delete(f.general.getMessagePath(f.general.send(f.carl, "deleted"))).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.general.findSummary(f.bea).UnreadCount)
}

func TestReadMarkOnlyAdvances(t *testing.T) {
	f := newFixture(t)
	first, second := f.general.send(f.carl, "1"), f.general.send(f.carl, "2")
	f.general.send(f.carl, "3")

	f.general.markRead(f.bea, second)
	f.general.markRead(f.bea, first)

	assert.Equal(t, 1, f.general.findSummary(f.bea).UnreadCount)
}

func TestReadingReplyAdvancesOnlyTheThreadMark(t *testing.T) {
	f := newFixture(t)
	parent := f.general.send(f.carl, "parent")

	f.general.markRead(f.bea, f.general.reply(f.carl, parent, "reply"))

	assert.Len(t, f.general.listMessages(f.carl, "parentId="+parent.ID.String()).ReadMarks, 1)
	assert.Equal(t, 1, f.general.findSummary(f.bea).UnreadCount)
}
