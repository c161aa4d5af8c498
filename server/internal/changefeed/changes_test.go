package changefeed_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func TestListChangesAtCurrentCursorIsEmpty(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	cursor := band.PullChanges(band.Admin, "").Cursor

	changes := band.PullChanges(band.Admin, cursor)

	assert.Equal(t, api.ChangedResources{}, changes.Resources)
}

func TestListChangesReturnsOnlyLaterChanges(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	cursor := band.PullChanges(band.Admin, "").Cursor
	member := band.AddMember("B")

	members := band.PullChanges(band.Admin, cursor).Resources.Members

	require.Len(t, members, 1)
	assert.Equal(t, member.User.ID, members[0].UserID)
}

func TestListChangesRefusesCursorThatItCannotHonour(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	epoch, _, _ := strings.Cut(band.PullChanges(band.Admin, "").Cursor, ".")

	for _, cursor := range []string{"garbage", "00000000-0000-0000-0000-000000000000.1", epoch + ".999"} {
		band.Admin.Get(band.Path+"/changes?cursor="+cursor).RequireError(http.StatusGone, "cursor_expired")
	}
}

func TestWriteSendsBandChangedToMembers(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	socket := band.AddMember("B").OpenSocket()

	updated := apptest.Decode[api.Band](band.Admin.Patch(band.Path, apptest.JSON{"name": "Renamed"}), http.StatusOK)

	expected := api.BandChangedEvent{BandID: band.ID, Version: updated.Version}
	assert.Equal(t, expected, apptest.ReadEvent[api.BandChangedEvent](socket, "band.changed"))
}
