package setlist_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func createSong(band *apptest.Band) uuid.UUID {
	songID := uuid.New()
	band.Admin.Post(band.Path+"/songs", apptest.JSON{"id": songID, "title": "Song", "key": "A", "tempo": 120}).
		RequireStatus(http.StatusCreated)
	return songID
}

func postSetlist(band *apptest.Band, client *apptest.Client, items ...apptest.JSON) apptest.Response {
	return client.Post(band.Path+"/setlists", apptest.JSON{"id": uuid.New(), "name": "Friday", "items": items})
}

func createSetlist(band *apptest.Band, client *apptest.Client, items ...apptest.JSON) api.Setlist {
	return apptest.Decode[api.Setlist](postSetlist(band, client, items...), http.StatusCreated)
}

func getSetlistPath(band *apptest.Band, setlist api.Setlist) string {
	return band.Path + "/setlists/" + setlist.ID.String()
}

func renameSetlist(band *apptest.Band, client *apptest.Client, setlist api.Setlist, name string) apptest.Response {
	return client.Put(getSetlistPath(band, setlist), apptest.JSON{"name": name, "items": setlist.Items, "version": setlist.Version})
}

func TestCreateSetlistReachesOtherMembers(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member := band.AddMember("B")

	setlist := createSetlist(band, band.Admin,
		apptest.JSON{"type": "song", "songId": createSong(band), "key": "Bb", "note": "Segue"},
		apptest.JSON{"type": "break", "label": "Interval", "durationSec": 600})

	assert.Equal(t, []api.Setlist{setlist}, band.PullChanges(member, "").Resources.Setlists)
}

func TestRepeatedCreateAddsOneTimelineItem(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	setlistID := uuid.New()
	body := apptest.JSON{"id": setlistID, "name": "Friday"}

	band.Admin.Post(band.Path+"/setlists", body).RequireStatus(http.StatusCreated)
	band.Admin.Post(band.Path+"/setlists", body).RequireStatus(http.StatusOK)

	var refIDs []uuid.UUID
	for _, item := range band.PullChanges(band.Admin, "").Resources.TimelineItems {
		if item.Kind == api.TimelineKindSetlistCreated {
			refIDs = append(refIDs, item.RefID)
		}
	}
	assert.Equal(t, []uuid.UUID{setlistID}, refIDs)
}

func TestRepeatedSongGetsDistinctItemIDs(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	item := apptest.JSON{"type": "song", "songId": createSong(band)}

	setlist := createSetlist(band, band.Admin, item, item)

	assert.NotEqual(t, setlist.Items[0].ID, setlist.Items[1].ID)
}

func TestItemsAreSortedByPositionAndRenumbered(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	firstID, secondID := uuid.New(), uuid.New()

	setlist := createSetlist(band, band.Admin,
		apptest.JSON{"id": secondID, "type": "break", "position": 20},
		apptest.JSON{"id": firstID, "type": "break", "position": 10})

	assert.Equal(t, []api.SetlistItem{
		{ID: firstID, Type: api.SetlistItemTypeBreak, Position: 0},
		{ID: secondID, Type: api.SetlistItemTypeBreak, Position: 1},
	}, setlist.Items)
}

func TestCreateSetlistRefusesInvalidItems(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	breakItem := apptest.JSON{"id": uuid.New(), "type": "break"}
	itemsByExpectedField := map[string][]apptest.JSON{
		"items.0.songId": {{"type": "song"}},
		"items.1.id":     {breakItem, breakItem},
		"items.0.key":    {{"type": "song", "songId": createSong(band), "key": "X"}},
		"items":          {{"type": "song", "songId": createSong(server.CreateBand())}},
	}

	for expectedField, items := range itemsByExpectedField {
		postSetlist(band, band.Admin, items...).RequireFieldError(expectedField)
	}
}

func TestAnyMemberUpdatesSetlist(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	setlist := createSetlist(band, band.Admin)

	updated := apptest.Decode[api.Setlist](renameSetlist(band, band.AddMember("B"), setlist, " Saturday "), http.StatusOK)

	assert.Equal(t, "Saturday", updated.Name)
}

func TestUpdateSetlistKeepsItemOfDeletedSong(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	songID := createSong(band)
	setlist := createSetlist(band, band.Admin, apptest.JSON{"type": "song", "songId": songID})
	band.Admin.Delete(band.Path + "/songs/" + songID.String()).RequireStatus(http.StatusOK)

	updated := apptest.Decode[api.Setlist](renameSetlist(band, band.Admin, setlist, "Saturday"), http.StatusOK)

	assert.Equal(t, setlist.Items, updated.Items)
}

func TestConcurrentUpdatesOfOneVersionStoreOne(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	setlist := createSetlist(band, band.Admin)
	clients := []*apptest.Client{band.Admin, band.AddMember("B")}
	statuses := make([]int, len(clients))

	var group sync.WaitGroup
	for index, client := range clients {
		group.Go(func() { statuses[index] = renameSetlist(band, client, setlist, client.User.DisplayName).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestUpdateOfDeletedSetlistIsGone(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	setlist := createSetlist(band, band.Admin)
	band.Admin.Delete(getSetlistPath(band, setlist)).RequireStatus(http.StatusOK)

	renameSetlist(band, band.Admin, setlist, "Saturday").RequireError(http.StatusGone, "resource_deleted")
}

func TestDeleteSetlistRequiresCreatorOrAdmin(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	creator := band.AddMember("Creator")
	expectedStatuses := map[*apptest.Client]int{
		creator: http.StatusOK, band.Admin: http.StatusOK, band.AddMember("Other"): http.StatusForbidden,
	}

	for client, expectedStatus := range expectedStatuses {
		client.Delete(getSetlistPath(band, createSetlist(band, creator))).RequireStatus(expectedStatus)
	}
}

func TestDeleteSetlistReachesChangeFeed(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	setlist := createSetlist(band, band.Admin)
	cursor := band.PullChanges(band.Admin, "").Cursor

	deletion := apptest.Decode[api.Deletion](band.Admin.Delete(getSetlistPath(band, setlist)), http.StatusOK)

	require.Equal(t, []api.Deletion{deletion}, band.PullChanges(band.Admin, cursor).Deletions)
}

func TestSetlistOfAnotherBandIsNotFound(t *testing.T) {
	server := apptest.NewServer(t)
	band, otherBand := server.CreateBand(), server.CreateBand()
	setlist := createSetlist(otherBand, otherBand.Admin)

	band.Admin.Get(getSetlistPath(band, setlist)).RequireStatus(http.StatusNotFound)
	renameSetlist(band, band.Admin, setlist, "Saturday").RequireStatus(http.StatusNotFound)
	band.Admin.Delete(getSetlistPath(band, setlist)).RequireStatus(http.StatusNotFound)
}
