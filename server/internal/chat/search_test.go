package chat_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

// fillersBeyondScan is a run of messages without a match that makes a search use the index.
const fillersBeyondScan = 50

func sendFillers(channel testChannel, client *apptest.Client, messageCount int) {
	for range messageCount {
		channel.send(client, "filler")
	}
}

// runForRecentAndOldMatches runs test twice. Between its messages and its searches, test must call addFillers.
func runForRecentAndOldMatches(t *testing.T, test func(t *testing.T, f *fixture, addFillers func())) {
	for name, fillerCount := range map[string]int{"recent matches": 0, "old matches": fillersBeyondScan} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			test(t, f, func() { sendFillers(f.general, f.bea, fillerCount) })
		})
	}
}

func TestSearchMatchesAnyScriptIgnoringCaseAndAccents(t *testing.T) {
	cases := []struct{ text, query string }{
		{"Rehearsal at the Café", "CAFE rehears"},
		{"РЕПЕТИЦИЯ завтра", "репетиция"},
		{"Η ΟΔΟΣ μας", "οδός"},
		{"Hauptstraße 5", "HAUPTSTRASSE"},
		{"明日のリハーサルは東京です", "東京"},
		{"ซ้อมวันพรุ่งนี้", "พรุ่ง"},
		{"내일 합주는 7시", "합주"},
		{"कल रिहर्सल है", "रिहर्सल"},
		{"البروفة غدا", "غدا"},
		{"rock'n'roll & co", "roll' &"},
	}
	runForRecentAndOldMatches(t, func(t *testing.T, f *fixture, addFillers func()) {
		for _, testCase := range cases {
			f.general.send(f.bea, testCase.text)
		}
		addFillers()

		for _, testCase := range cases {
			assert.Equal(t, []string{testCase.text}, f.search(f.carl, testCase.query), testCase.query)
		}
	})
}

func TestSearchForPunctuationFindsNothing(t *testing.T) {
	f := newFixture(t)
	f.general.send(f.bea, "what?!")

	assert.Empty(t, f.search(f.carl, `!:*\'`))
}

func TestSearchCoversOnlyWhatCallerMayRead(t *testing.T) {
	runForRecentAndOldMatches(t, func(t *testing.T, f *fixture, addFillers func()) {
		otherBand := f.server.CreateBand()
		getDefaultChannel(otherBand).send(otherBand.Admin, "encore elsewhere")
		f.createDM(f.bea, f.carl).send(f.bea, "encore private")
		f.bea.Delete(f.general.getMessagePath(f.general.send(f.bea, "encore deleted"))).RequireStatus(http.StatusOK)
		f.general.send(f.bea, "encore public")
		addFillers()

		assert.Equal(t, []string{"encore public"}, f.search(f.Admin, "encore"))
		assert.Equal(t, []string{"encore public", "encore private"}, f.search(f.carl, "encore"))
	})
}

func TestSearchInOneChannelOmitsTheOthers(t *testing.T) {
	runForRecentAndOldMatches(t, func(t *testing.T, f *fixture, addFillers func()) {
		f.general.send(f.bea, "encore here")
		f.createChannel("other").send(f.bea, "encore there")
		addFillers()

		response := f.carl.Get(f.Path + "/message-search?query=encore&channelId=" + f.general.id.String())

		assert.Equal(t, []string{"encore here"}, listTexts(apptest.Decode[api.MessageSearchResults](response, http.StatusOK).Items))
	})
}

func TestSearchPagesListRecentAndOldMatchesOfAllChannelsNewestFirst(t *testing.T) {
	f := newFixture(t)
	channels := []testChannel{f.general, f.createChannel("other")}
	var expectedTexts []string
	for index := range 45 {
		if index == 5 {
			sendFillers(f.general, f.bea, fillersBeyondScan)
		}
		expectedTexts = slices.Insert(expectedTexts, 0, channels[index%2].send(f.bea, fmt.Sprint("encore ", index)).Text)
	}
	path := f.Path + "/message-search?query=encore"

	firstPage := apptest.Decode[api.MessageSearchResults](f.carl.Get(path), http.StatusOK)
	require.NotNil(t, firstPage.NextCursor)
	secondPage := apptest.Decode[api.MessageSearchResults](f.carl.Get(path+"&cursor="+*firstPage.NextCursor), http.StatusOK)

	assert.Equal(t, expectedTexts, listTexts(slices.Concat(firstPage.Items, secondPage.Items)))
}
