package chat_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func TestHistoryPagesBackwardsWithoutReplies(t *testing.T) {
	f := newFixture(t)
	first := f.general.send(f.bea, "1")
	f.general.send(f.bea, "2")
	f.general.send(f.bea, "3")
	f.general.reply(f.bea, first, "reply")

	latest := f.general.listMessages(f.carl, "limit=2")
	older := f.general.listMessages(f.carl, "limit=2&cursor="+*latest.NextCursor)

	assert.Equal(t, []string{"3", "2"}, listTexts(latest.Items))
	assert.Equal(t, []string{"1"}, listTexts(older.Items))
	assert.Nil(t, older.NextCursor)
}

func TestHistoryIncludesRepliesOnRequest(t *testing.T) {
	f := newFixture(t)
	f.general.reply(f.bea, f.general.send(f.bea, "parent"), "reply")

	assert.Equal(t, []string{"reply", "parent"}, listTexts(f.general.listMessages(f.carl, "includeReplies=true").Items))
}

func TestHistoryAroundMessageCoversBothSides(t *testing.T) {
	f := newFixture(t)
	var messages []api.Message
	for index := range 7 {
		messages = append(messages, f.general.send(f.bea, fmt.Sprint(index)))
	}

	page := f.general.listMessages(f.carl, "limit=4&aroundId="+messages[3].ID.String())

	assert.Equal(t, []string{"5", "4", "3", "2"}, listTexts(page.Items))
	assert.True(t, page.HasNewer)
	assert.NotNil(t, page.NextCursor)
}

func TestMessageChangesReturnEditsAndNewMessages(t *testing.T) {
	f := newFixture(t)
	edited := f.general.send(f.bea, "helo")
	f.general.send(f.bea, "unchanged")
	version := f.general.listMessages(f.carl, "").Version
	f.general.send(f.bea, "new")
	f.bea.Patch(f.general.getMessagePath(edited), apptest.JSON{"text": "hello"}).RequireStatus(http.StatusOK)

	changes := apptest.Decode[api.MessageChanges](f.carl.Get(fmt.Sprintf("%s/message-changes?afterVersion=%d", f.general.path, version)), http.StatusOK)

	assert.Equal(t, []string{"new", "hello"}, listTexts(changes.Items))
	assert.Equal(t, f.general.findSummary(f.carl).LastMessageVersion, changes.Version)
}
