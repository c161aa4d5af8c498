package chat_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func TestOnlyAuthorEditsMessage(t *testing.T) {
	f := newFixture(t)
	path := f.general.getMessagePath(f.general.send(f.bea, "helo"))

	f.Admin.Patch(path, apptest.JSON{"text": "bye"}).RequireError(http.StatusForbidden, "forbidden")
	edited := apptest.Decode[api.Message](f.bea.Patch(path, apptest.JSON{"text": "hello"}), http.StatusOK)

	assert.Equal(t, "hello", edited.Text)
	assert.NotNil(t, edited.EditedAt)
}

func TestEditRefusesBlankText(t *testing.T) {
	f := newFixture(t)
	f.bea.Patch(f.general.getMessagePath(f.general.send(f.bea, "hi")), apptest.JSON{"text": " "}).RequireFieldError("text")
}

func TestDeleteErasesText(t *testing.T) {
	f := newFixture(t)
	message := f.general.send(f.bea, "text")

	f.bea.Delete(f.general.getMessagePath(message)).RequireStatus(http.StatusOK)

	stored := f.general.listMessages(f.carl, "parentId="+message.ID.String()).Parent
	assert.True(t, stored.Deleted)
	assert.Empty(t, stored.Text)
}

func TestDeleteKeepsReplies(t *testing.T) {
	f := newFixture(t)
	parent := f.general.send(f.bea, "parent")
	f.general.reply(f.carl, parent, "reply")

	f.bea.Delete(f.general.getMessagePath(parent)).RequireStatus(http.StatusOK)

	thread := f.general.listMessages(f.carl, "parentId="+parent.ID.String())
	assert.Equal(t, []string{"reply"}, listTexts(thread.Items))
}

func TestDeletingReplyLowersReplyCount(t *testing.T) {
	f := newFixture(t)
	reply := f.general.reply(f.carl, f.general.send(f.bea, "parent"), "reply")

	f.carl.Delete(f.general.getMessagePath(reply)).RequireStatus(http.StatusOK)

	assert.Zero(t, f.general.listMessages(f.bea, "").Items[0].ReplyCount)
}

func TestOnlyAdminDeletesOthersChannelMessage(t *testing.T) {
	f := newFixture(t)
	path := f.general.getMessagePath(f.general.send(f.bea, "hi"))

	f.carl.Delete(path).RequireError(http.StatusForbidden, "forbidden")
	f.Admin.Delete(path).RequireStatus(http.StatusOK)
}

func TestAdminCannotDeleteOthersMessageInOwnDM(t *testing.T) {
	f := newFixture(t)
	dm := f.createDM(f.Admin, f.bea)

	f.Admin.Delete(dm.getMessagePath(dm.send(f.bea, "hi"))).RequireError(http.StatusForbidden, "forbidden")
}

func TestRepeatedReactionCountsOnce(t *testing.T) {
	f := newFixture(t)
	path := f.general.getMessagePath(f.general.send(f.bea, "hi")) + "/reactions/fire"

	f.carl.Put(path, nil).RequireStatus(http.StatusOK)
	message := apptest.Decode[api.Message](f.carl.Put(path, nil), http.StatusOK)

	assert.Equal(t, []api.MessageReaction{{Kind: api.ReactionKindFire, UserIds: []uuid.UUID{f.carl.User.ID}}}, message.Reactions)
}

func TestRemovingLastReactionDropsItsKind(t *testing.T) {
	f := newFixture(t)
	path := f.general.getMessagePath(f.general.send(f.bea, "hi")) + "/reactions/fire"
	f.carl.Put(path, nil).RequireStatus(http.StatusOK)

	message := apptest.Decode[api.Message](f.carl.Delete(path), http.StatusOK)

	assert.Equal(t, []api.MessageReaction{}, message.Reactions)
}
