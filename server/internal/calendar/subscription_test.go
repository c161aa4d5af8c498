package calendar_test

import (
	"net/http"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func (f fixture) subscribe(client *apptest.Client) string {
	return *apptest.Decode[api.CalendarSubscription](client.Post(f.Path+"/calendar-subscription", nil), http.StatusOK).FeedPath
}

func (f fixture) fetchFeed(feedPath string) apptest.Response {
	return f.server.NewClient("").Get(feedPath)
}

func (f fixture) readFeedLines() []string {
	response := f.fetchFeed(f.subscribe(f.Admin))
	response.RequireStatus(http.StatusOK)
	return strings.Split(string(response.Body), "\r\n")
}

func TestFeedListsCancelledEventWithItsIDAndUTCTimes(t *testing.T) {
	band := newFixture(t)
	event := band.createEvent(band.Admin, JSON{"status": "cancelled", "timeZone": "Asia/Tokyo", "start": "2090-03-11T19:00:00+09:00"})

	assert.Subset(t, band.readFeedLines(), []string{"UID:" + event.ID.String(), "DTSTART:20900311T100000Z", "STATUS:CANCELLED"})
}

func TestFeedOmitsFeeAndContact(t *testing.T) {
	band := newFixture(t)
	band.createEvent(band.Admin, JSON{"fee": JSON{"amountMinor": 987654321, "currency": "JPY"}, "contact": "Promoter"})

	assert.NotRegexp(t, "987654321|JPY|Promoter", strings.Join(band.readFeedLines(), ""))
}

func TestFeedKeepsLineBreaksInsideText(t *testing.T) {
	band := newFixture(t)
	band.createEvent(band.Admin, JSON{"title": "a\r\nEND:VEVENT\rb;c,d\x07"})

	assert.Contains(t, band.readFeedLines(), `SUMMARY:a\nEND:VEVENT\nb\;c\,d`)
}

func TestFeedKeepsLineBreaksInsideBandName(t *testing.T) {
	band := newFixture(t)
	band.Admin.Patch(band.Path, JSON{"name": "a\r\nBEGIN:VEVENT"}).RequireStatus(http.StatusOK)

	assert.Subset(t, band.readFeedLines(), []string{`NAME:a\nBEGIN:VEVENT`, `X-WR-CALNAME:a\nBEGIN:VEVENT`})
}

func TestFeedFoldsLinesBetweenCharacters(t *testing.T) {
	band := newFixture(t)
	band.createEvent(band.Admin, JSON{"title": strings.Repeat("🎸", 100)})

	for _, line := range band.readFeedLines() {
		assert.True(t, len(line) <= 75 && utf8.ValidString(line), "line %q", line)
	}
}

func TestGetSubscriptionReturnsOnlyCallersPath(t *testing.T) {
	band := newFixture(t)
	feedPath := band.subscribe(band.Admin)
	getFeedPath := func(client *apptest.Client) *string {
		return apptest.Decode[api.CalendarSubscription](client.Get(band.Path+"/calendar-subscription"), http.StatusOK).FeedPath
	}

	assert.Equal(t, &feedPath, getFeedPath(band.Admin))
	assert.Nil(t, getFeedPath(band.AddMember("B")))
}

func TestFeedEnds(t *testing.T) {
	cases := map[string]func(band fixture, member *apptest.Client){
		"when revoked": func(band fixture, member *apptest.Client) {
			member.Delete(band.Path + "/calendar-subscription").RequireStatus(http.StatusNoContent)
		},
		"when replaced":       func(band fixture, member *apptest.Client) { band.subscribe(member) },
		"with the membership": func(band fixture, member *apptest.Client) { band.RemoveMember(member) },
		"also after rejoining": func(band fixture, member *apptest.Client) {
			band.RemoveMember(member)
			member.Post("/bands/join", JSON{"inviteCode": band.GetInviteCode()}).RequireStatus(http.StatusOK)
		},
	}
	for name, endSubscription := range cases {
		t.Run(name, func(t *testing.T) {
			band := newFixture(t)
			member := band.AddMember("B")
			feedPath := band.subscribe(member)
			band.fetchFeed(feedPath).RequireStatus(http.StatusOK)

			endSubscription(band, member)

			band.fetchFeed(feedPath).RequireError(http.StatusNotFound, "not_found")
		})
	}
}
