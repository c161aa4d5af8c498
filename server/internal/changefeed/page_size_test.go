package changefeed_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

// insertDeletions adds versionCount versions with deletionsPerVersion changes each to the only band of server.
func insertDeletions(t *testing.T, server *apptest.Server, versionCount, deletionsPerVersion int) {
	_, err := server.DB.Exec(t.Context(), `
		WITH band AS (UPDATE bands SET version = version + $1::integer RETURNING id, version)
		INSERT INTO band_changes (band_id, resource_type, resource_id, version, deleted)
		SELECT id, 'songs', gen_random_uuid(), version - n % $1, true FROM band, generate_series(1, $1 * $2) n`,
		versionCount, deletionsPerVersion)
	require.NoError(t, err)
}

func pullPage(band *apptest.Band, cursor string, pageBytes int) api.Changes {
	path := fmt.Sprintf("%s/changes?cursor=%s&pageBytes=%d", band.Path, cursor, pageBytes)
	return apptest.Decode[api.Changes](band.Admin.Get(path), http.StatusOK)
}

func TestPageEndsOnVersionBoundary(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	cursor := band.PullChanges(band.Admin, "").Cursor
	insertDeletions(t, server, 3, 600)

	firstPage := pullPage(band, cursor, 500_000)
	secondPage := pullPage(band, firstPage.Cursor, 500_000)

	assert.Equal(t, []int{1200, 600}, []int{len(firstPage.Deletions), len(secondPage.Deletions)})
	assert.Equal(t, []bool{true, false}, []bool{firstPage.HasMore, secondPage.HasMore})
}

func TestLargestPageHolds10000ShortRecords(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	insertDeletions(t, server, 10_000, 1)

	assert.Len(t, pullPage(band, "", 8<<20).Deletions, 10_000)
}

func TestDefaultPageIsLimited(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	insertDeletions(t, server, 2000, 1)

	assert.True(t, band.PullChanges(band.Admin, "").HasMore)
}

func TestLongFieldsCountTowardsThePageSize(t *testing.T) {
	longText := strings.Repeat("я", 2000)
	breaks := make([]apptest.JSON, 50)
	for index := range breaks {
		breaks[index] = apptest.JSON{"id": uuid.New(), "type": "break", "label": "Break", "durationSec": 60}
	}
	cases := map[string]apptest.JSON{
		"announcements": {"text": longText},
		"events":        {"type": "gig", "title": "Gig", "start": "2030-01-01T20:00:00Z", "end": "2030-01-01T22:00:00Z", "notes": longText},
		"setlists":      {"name": "Friday", "items": breaks},
		"songs":         {"title": "Song", "lyrics": longText},
	}
	for collection, body := range cases {
		t.Run(collection, func(t *testing.T) {
			band := apptest.NewServer(t).CreateBand()
			cursor := band.PullChanges(band.Admin, "").Cursor
			for range 2 {
				body["id"] = uuid.New()
				band.Admin.Post(band.Path+"/"+collection, body).RequireStatus(http.StatusCreated)
			}

			assert.True(t, pullPage(band, cursor, 4000).HasMore)
		})
	}
}
