package announcement_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func postAnnouncement(band *apptest.Band, author *apptest.Client, id uuid.UUID, text string) apptest.Response {
	return author.Post(band.Path+"/announcements", apptest.JSON{"id": id, "text": text})
}

// createAnnouncement returns the path of a new announcement.
func createAnnouncement(band *apptest.Band) string {
	id := uuid.New()
	postAnnouncement(band, band.Admin, id, "Load-in is at six").RequireStatus(http.StatusCreated)
	return band.Path + "/announcements/" + id.String()
}

func TestNewAnnouncementReachesMembersPinned(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	createAnnouncement(band)

	assert.True(t, band.PullChanges(band.AddMember("B"), "").Resources.Announcements[0].Pinned)
}

func TestCreateAnnouncementWithRepeatedIDReturnsTheStoredOne(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	id := uuid.New()
	postAnnouncement(band, band.Admin, id, "First").RequireStatus(http.StatusCreated)

	response := postAnnouncement(band, band.Admin, id, "Second")

	assert.Equal(t, "First", apptest.Decode[api.Announcement](response, http.StatusOK).Text)
}

func TestTextIsLimitedTo2000CodePoints(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	postAnnouncement(band, band.Admin, uuid.New(), strings.Repeat("🎸", 2000)).RequireStatus(http.StatusCreated)
	postAnnouncement(band, band.Admin, uuid.New(), strings.Repeat("a", 2001)).RequireFieldError("text")
}

func TestMemberCannotWriteAnnouncements(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member, path := band.AddMember("B"), createAnnouncement(band)

	for _, response := range []apptest.Response{
		postAnnouncement(band, member, uuid.New(), "Hello"),
		member.Patch(path, apptest.JSON{"pinned": false}),
		member.Delete(path),
	} {
		response.RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestUnpinningReachesMembers(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member, path := band.AddMember("B"), createAnnouncement(band)
	cursor := band.PullChanges(member, "").Cursor

	band.Admin.Patch(path, apptest.JSON{"pinned": false}).RequireStatus(http.StatusOK)

	assert.False(t, band.PullChanges(member, cursor).Resources.Announcements[0].Pinned)
}

func TestDeleteAnnouncementRemovesItFromTheList(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	band.Admin.Delete(createAnnouncement(band)).RequireStatus(http.StatusOK)

	assert.Empty(t, apptest.Decode[api.AnnouncementList](band.Admin.Get(band.Path+"/announcements"), http.StatusOK).Items)
}
