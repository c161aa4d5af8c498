package kitty_test

import (
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

var (
	confirmation = apptest.JSON{"status": "confirmed"}
	rejection    = apptest.JSON{"status": "rejected"}
)

func postEntry(band *apptest.Band, author *apptest.Client, overrides apptest.JSON) apptest.Response {
	body := apptest.JSON{
		"id": uuid.New(), "type": "income", "amountMinor": 5000, "description": "Door money",
		"date": "2026-03-06", "payerId": author.User.ID,
	}
	maps.Copy(body, overrides)
	return author.Post(band.Path+"/kitty-entries", body)
}

func createEntry(band *apptest.Band, author *apptest.Client, overrides apptest.JSON) api.KittyEntry {
	return apptest.Decode[api.KittyEntry](postEntry(band, author, overrides), http.StatusCreated)
}

func getEntryPath(band *apptest.Band, entry api.KittyEntry) string {
	return band.Path + "/kitty-entries/" + entry.ID.String()
}

func listEntries(band *apptest.Band) []api.KittyEntry {
	return apptest.Decode[api.KittyEntryList](band.Admin.Get(band.Path+"/kitty-entries"), http.StatusOK).Items
}

func TestCreateEntryByMemberIsPendingWhateverStatusItSends(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	entry := createEntry(band, band.AddMember("B"), confirmation)

	assert.Equal(t, api.KittyEntryStatusPending, entry.Status)
}

func TestCreateEntryByAdminIsConfirmed(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	assert.Equal(t, api.KittyEntryStatusConfirmed, createEntry(band, band.Admin, nil).Status)
}

func TestCreateEntryStoresLargestAmountAndDateUnchanged(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	entry := createEntry(band, band.Admin, apptest.JSON{"amountMinor": 999_999_999_999, "date": "2026-12-31"})

	assert.Equal(t, int64(999_999_999_999), entry.AmountMinor)
	assert.Equal(t, "2026-12-31", entry.Date.String())
}

func TestCreateEntryWithRepeatedIDStoresOneEntry(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	entry := createEntry(band, band.Admin, nil)

	postEntry(band, band.Admin, apptest.JSON{"id": entry.ID}).RequireStatus(http.StatusOK)

	assert.Len(t, listEntries(band), 1)
}

func TestCreateEntryRefusesInvalidFields(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()

	for _, testCase := range []struct {
		field string
		value any
	}{
		{"amountMinor", 0},
		{"amountMinor", 19.99},
		{"amountMinor", 1_000_000_000_000},
		{"description", " "},
		{"payerId", server.CreateBand().Admin.User.ID},
		{"eventId", uuid.New()},
	} {
		postEntry(band, band.Admin, apptest.JSON{testCase.field: testCase.value}).RequireFieldError(testCase.field)
	}
}

func TestCreateEntryAcceptsPayerWhoLeftWhileItWasQueued(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	payer := band.AddMember("B")
	band.RemoveMember(payer)

	postEntry(band, band.Admin, apptest.JSON{"payerId": payer.User.ID}).RequireStatus(http.StatusCreated)
}

func TestCreateEntryRefusesAmountInTheFormerCurrency(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	band.Admin.Patch(band.Path, apptest.JSON{"currency": "JPY"}).RequireStatus(http.StatusOK)

	postEntry(band, band.Admin, apptest.JSON{"currency": "USD"}).RequireError(http.StatusConflict, "currency_changed")
}

func TestCurrencyIsLockedAfterTheFirstEntry(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	createEntry(band, band.AddMember("B"), nil)

	band.Admin.Patch(band.Path, apptest.JSON{"currency": "EUR"}).RequireError(http.StatusConflict, "currency_locked")
}

func TestWritesThatTakeTheConfirmedTotalPast15DigitsAreRefused(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	createEntry(band, band.Admin, nil)
	_, err := server.DB.Exec(t.Context(), "UPDATE kitty_entries SET amount_minor = 999999999999999")
	require.NoError(t, err)
	pendingEntry := createEntry(band, band.AddMember("B"), nil)

	for _, response := range []apptest.Response{
		postEntry(band, band.Admin, apptest.JSON{"amountMinor": 1}),
		band.Admin.Patch(getEntryPath(band, pendingEntry), confirmation),
		postSplit(band, band.Admin, nil),
	} {
		response.RequireError(http.StatusConflict, "ledger_full")
	}
}

func TestRejectedEntryNoLongerCountsTowardsTheConfirmedTotal(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	entry := createEntry(band, band.Admin, nil)
	_, err := server.DB.Exec(t.Context(), "UPDATE kitty_entries SET amount_minor = 999999999999999")
	require.NoError(t, err)

	band.Admin.Patch(getEntryPath(band, entry), rejection).RequireStatus(http.StatusOK)

	postEntry(band, band.Admin, nil).RequireStatus(http.StatusCreated)
}

func TestStoredTotalIsTheSumOfConfirmedEntries(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	member := band.AddMember("B")

	createEntry(band, band.Admin, apptest.JSON{"amountMinor": 1})
	createEntry(band, member, apptest.JSON{"amountMinor": 20})
	confirmedEntry := createEntry(band, member, apptest.JSON{"amountMinor": 300})
	band.Admin.Patch(getEntryPath(band, confirmedEntry), confirmation).RequireStatus(http.StatusOK)
	postSplit(band, band.Admin, apptest.JSON{"feeMinor": 4000, "payeeIds": []uuid.UUID{band.Admin.User.ID, member.User.ID}}).RequireStatus(http.StatusCreated)

	var totalMinor int
	require.NoError(t, server.DB.QueryRow(t.Context(), "SELECT kitty_total_minor FROM bands").Scan(&totalMinor))
	assert.Equal(t, 4301, totalMinor)
}

func TestMemberCannotSetStatus(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member := band.AddMember("B")
	path := getEntryPath(band, createEntry(band, member, nil))

	for _, body := range []apptest.JSON{confirmation, rejection} {
		member.Patch(path, body).RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestAdminOfAnotherBandCannotSetStatus(t *testing.T) {
	server := apptest.NewServer(t)
	band, otherBand := server.CreateBand(), server.CreateBand()
	entry := createEntry(band, band.Admin, nil)

	otherBand.Admin.Patch(getEntryPath(otherBand, entry), rejection).RequireError(http.StatusNotFound, "not_found")
}

func TestConfirmationReachesTheAuthor(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member := band.AddMember("B")
	entry := createEntry(band, member, nil)
	cursor := band.PullChanges(member, "").Cursor

	band.Admin.Patch(getEntryPath(band, entry), confirmation).RequireStatus(http.StatusOK)

	assert.Equal(t, api.KittyEntryStatusConfirmed, band.PullChanges(member, cursor).Resources.KittyEntries[0].Status)
}

func TestRejectedEntryStaysListedWithWhoRejectedItAndWhen(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	otherAdmin := band.AddAdmin("B")

	otherAdmin.Patch(getEntryPath(band, createEntry(band, band.Admin, nil)), rejection).RequireStatus(http.StatusOK)

	entry := listEntries(band)[0]
	assert.Equal(t, &otherAdmin.User.ID, entry.RejectedBy)
	assert.NotNil(t, entry.RejectedAt)
}

func TestRejectedEntryCannotBeConfirmed(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	path := getEntryPath(band, createEntry(band, band.AddMember("B"), nil))
	band.Admin.Patch(path, rejection).RequireStatus(http.StatusOK)

	band.Admin.Patch(path, confirmation).RequireError(http.StatusConflict, "entry_rejected")
}

func TestConcurrentConfirmAndRejectLeaveTheEntryRejected(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member, otherAdmin := band.AddMember("B"), band.AddAdmin("C")

	for range 10 {
		path := getEntryPath(band, createEntry(band, member, nil))
		var confirmResponse, rejectResponse apptest.Response
		var requests sync.WaitGroup
		requests.Go(func() { confirmResponse = band.Admin.Patch(path, confirmation) })
		requests.Go(func() { rejectResponse = otherAdmin.Patch(path, rejection) })
		requests.Wait()

		stored := listEntries(band)[0]
		assert.Equal(t, api.KittyEntryStatusRejected, stored.Status)
		assert.Equal(t, stored, apptest.Decode[api.KittyEntry](rejectResponse, http.StatusOK))
		assert.Equal(t, confirmResponse.Status == http.StatusOK, stored.ConfirmedBy != nil)
	}
}

func TestAuthorDeletesPendingEntry(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member := band.AddMember("B")

	member.Delete(getEntryPath(band, createEntry(band, member, nil))).RequireStatus(http.StatusOK)

	assert.Empty(t, listEntries(band))
}

func TestPendingEntryOfAnotherUserCannotBeDeleted(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	entry := createEntry(band, band.AddMember("B"), nil)

	band.Admin.Delete(getEntryPath(band, entry)).RequireError(http.StatusForbidden, "forbidden")
}

func TestConfirmedEntryCannotBeDeleted(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	entry := createEntry(band, band.Admin, nil)

	band.Admin.Delete(getEntryPath(band, entry)).RequireError(http.StatusConflict, "entry_not_pending")
}

// deleteUnknownEntry returns the ID whose deletion author has requested before any create.
func deleteUnknownEntry(band *apptest.Band, author *apptest.Client) uuid.UUID {
	id := uuid.New()
	author.Delete(getEntryPath(band, api.KittyEntry{ID: id})).RequireError(http.StatusNotFound, "not_found")
	return id
}

func TestCreateEntryThatArrivesAfterItsDeletionIsRefused(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	id := deleteUnknownEntry(band, band.Admin)

	postEntry(band, band.Admin, apptest.JSON{"id": id}).RequireError(http.StatusGone, "resource_deleted")
}

func TestDeletionOfUnknownEntryIsNotSynced(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	deleteUnknownEntry(band, band.Admin)

	assert.Empty(t, band.PullChanges(band.Admin, "").Deletions)
}

func TestRepeatedDeletionOfUnknownEntryIsNotFound(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	id := deleteUnknownEntry(band, band.Admin)

	band.Admin.Delete(getEntryPath(band, api.KittyEntry{ID: id})).RequireError(http.StatusNotFound, "not_found")
}

func TestDeletionOfUnknownEntryDoesNotLockTheCurrency(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	deleteUnknownEntry(band, band.Admin)

	band.Admin.Patch(band.Path, apptest.JSON{"currency": "EUR"}).RequireStatus(http.StatusOK)
}
