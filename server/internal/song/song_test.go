package song_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func createSong(band *apptest.Band, client *apptest.Client, body apptest.JSON) api.Song {
	body["id"] = uuid.New()
	return apptest.Decode[api.Song](client.Post(band.Path+"/songs", body), http.StatusCreated)
}

func getSongPath(band *apptest.Band, song api.Song) string {
	return band.Path + "/songs/" + song.ID.String()
}

func listSongs(band *apptest.Band) []api.Song {
	return apptest.Decode[api.SongList](band.Admin.Get(band.Path+"/songs"), http.StatusOK).Items
}

func listSongTimelineItems(band *apptest.Band) []api.TimelineItem {
	var items []api.TimelineItem
	for _, item := range apptest.Decode[api.TimelineItemList](band.Admin.Get(band.Path+"/timeline"), http.StatusOK).Items {
		if item.Kind == api.TimelineKindSongAdded {
			items = append(items, item)
		}
	}
	return items
}

func TestCreateSongReachesOtherMembers(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member := band.AddMember("B")

	song := createSong(band, band.Admin, apptest.JSON{"title": "Tide", "key": "F#m", "tempo": 96, "lyrics": "[G]la\n"})

	assert.Equal(t, []api.Song{song}, band.PullChanges(member, "").Resources.Songs)
}

func TestCreateSongAddsATimelineItem(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	song := createSong(band, band.Admin, apptest.JSON{"title": "Tide"})

	items := listSongTimelineItems(band)
	require.Len(t, items, 1)
	assert.Equal(t, song.ID, items[0].RefID)
}

func TestCreateSongCollapsesSpacesInTheTitle(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	song := createSong(band, band.Admin, apptest.JSON{"title": " Low\n Tide "})

	assert.Equal(t, "Low Tide", song.Title)
}

func TestCreateSongDropsBlankAndRepeatedTags(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	song := createSong(band, band.Admin, apptest.JSON{"title": "Low Tide", "tags": []string{"Cover", " cover", ""}})

	assert.Equal(t, []string{"Cover"}, song.Tags)
}

func TestCreateSongWithRepeatedIDReturnsTheStoredSong(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	song := createSong(band, band.Admin, apptest.JSON{"title": "First"})

	response := band.Admin.Post(band.Path+"/songs", apptest.JSON{"id": song.ID, "title": "Second"})

	assert.Equal(t, song, apptest.Decode[api.Song](response, http.StatusOK))
}

func TestCreateSongRefusesInvalidFields(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	for field, value := range map[string]any{
		"title": "\u00a0", "key": "H", "tempo": 301, "durationSec": 0, "lyrics": strings.Repeat("я", 50001),
	} {
		body := apptest.JSON{"id": uuid.New(), "title": "Tide"}
		body[field] = value

		band.Admin.Post(band.Path+"/songs", body).RequireFieldError(field)
	}
}

func TestAnyMemberUpdatesASong(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member := band.AddMember("B")
	song := createSong(band, band.Admin, apptest.JSON{"title": "Tide"})

	response := member.Put(getSongPath(band, song), apptest.JSON{"title": "High Tide", "version": song.Version})

	updated := apptest.Decode[api.Song](response, http.StatusOK)
	assert.Equal(t, "High Tide", updated.Title)
	assert.Equal(t, member.User.ID, updated.UpdatedBy)
}

func TestUpdateSongOverANewerVersionGets409(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	song := createSong(band, band.Admin, apptest.JSON{"title": "Tide"})
	band.Admin.Put(getSongPath(band, song), apptest.JSON{"title": "First", "version": song.Version}).RequireStatus(http.StatusOK)

	response := band.Admin.Put(getSongPath(band, song), apptest.JSON{"title": "Second", "version": song.Version})

	response.RequireError(http.StatusConflict, "version_conflict")
	assert.Equal(t, "First", listSongs(band)[0].Title)
}

func TestUpdateDeletedSongGets410(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	song := createSong(band, band.Admin, apptest.JSON{"title": "Tide"})
	band.Admin.Delete(getSongPath(band, song)).RequireStatus(http.StatusOK)

	response := band.Admin.Put(getSongPath(band, song), apptest.JSON{"title": "Tide", "version": song.Version})

	response.RequireError(http.StatusGone, "resource_deleted")
}

func TestDeleteSongTakesItsCreatorOrAnAdmin(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	creator := band.AddMember("B")
	for client, expectedStatus := range map[*apptest.Client]int{
		creator: http.StatusOK, band.Admin: http.StatusOK, band.AddMember("C"): http.StatusForbidden,
	} {
		song := createSong(band, creator, apptest.JSON{"title": "Tide"})

		client.Delete(getSongPath(band, song)).RequireStatus(expectedStatus)
	}
}

func TestSongOfAnotherBandGets404(t *testing.T) {
	server := apptest.NewServer(t)
	band, otherBand := server.CreateBand(), server.CreateBand()
	song := createSong(band, band.Admin, apptest.JSON{"title": "Tide"})
	for _, method := range []string{http.MethodGet, http.MethodPut, http.MethodDelete} {
		response := otherBand.Admin.Send(method, getSongPath(otherBand, song), apptest.JSON{"title": "X", "version": song.Version})

		response.RequireStatus(http.StatusNotFound)
	}
}
