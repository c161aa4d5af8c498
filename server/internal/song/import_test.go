package song_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func newSongBodies(firstNumber, songCount int) []apptest.JSON {
	songs := make([]apptest.JSON, songCount)
	for index := range songs {
		songs[index] = apptest.JSON{"id": uuid.New(), "title": fmt.Sprintf("Song %d", firstNumber+index)}
	}
	return songs
}

func importSongs(band *apptest.Band, importID uuid.UUID, songs []apptest.JSON) []api.Song {
	response := band.Admin.Post(band.Path+"/song-imports", apptest.JSON{"importId": importID, "songs": songs})
	return apptest.Decode[api.SongList](response, http.StatusOK).Items
}

func TestImportOf300SongsIsOneTimelineItem(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	importID := uuid.New()

	for batchIndex := range 3 {
		importSongs(band, importID, newSongBodies(batchIndex*100, 100))
	}

	items := listSongTimelineItems(band)
	require.Len(t, items, 1)
	assert.Equal(t, 300, items[0].ItemCount)
}

func TestImportLeavesKeyAndTempoAbsent(t *testing.T) {
	song := importSongs(apptest.NewServer(t).CreateBand(), uuid.New(), newSongBodies(0, 1))[0]

	assert.Nil(t, song.Key)
	assert.Nil(t, song.Tempo)
}

func TestRepeatedBatchReturnsTheStoredSongs(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	importID, songs := uuid.New(), newSongBodies(0, 2)
	stored := importSongs(band, importID, songs)

	assert.ElementsMatch(t, stored, importSongs(band, importID, songs))
}

func TestRepeatedBatchIsCountedOnceInTheTimeline(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	importID, songs := uuid.New(), newSongBodies(0, 2)
	importSongs(band, importID, songs)

	importSongs(band, importID, songs)

	assert.Equal(t, 2, listSongTimelineItems(band)[0].ItemCount)
}

func TestImportSkipsTheSameTitleAndArtistInAnotherCase(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	createSong(band, band.Admin, apptest.JSON{"title": "Чайник", "artist": "Gulls"})

	added := importSongs(band, uuid.New(), []apptest.JSON{
		{"id": uuid.New(), "title": "ЧАЙНИК", "artist": "gulls"},
		{"id": uuid.New(), "title": "Чайник", "artist": "Herons"},
		{"id": uuid.New(), "title": "Чайник", "artist": "Herons"},
	})

	require.Len(t, added, 1)
	assert.Equal(t, "Herons", *added[0].Artist)
}

func TestImportSkipsAnUpperCaseTitleWithSpecialCasing(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	for storedTitle, importedTitle := range map[string]string{"iki": "İKİ", "οδοσ": "ΟΔΟΣ"} {
		createSong(band, band.Admin, apptest.JSON{"title": storedTitle})

		added := importSongs(band, uuid.New(), []apptest.JSON{{"id": uuid.New(), "title": importedTitle}})

		assert.Empty(t, added, importedTitle)
	}
}

func TestRepeatedBatchNeverRestoresADeletedSong(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	importID, songs := uuid.New(), newSongBodies(0, 1)
	band.Admin.Delete(getSongPath(band, importSongs(band, importID, songs)[0])).RequireStatus(http.StatusOK)

	importSongs(band, importID, songs)

	assert.Empty(t, listSongs(band))
}
