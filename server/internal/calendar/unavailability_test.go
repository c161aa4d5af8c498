package calendar_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func (f fixture) blockDates(client *apptest.Client) (id uuid.UUID, path string) {
	id = uuid.New()
	client.Post(f.Path+"/unavailabilities", JSON{"id": id, "from": "2027-03-19", "to": "2027-03-21"}).RequireStatus(http.StatusCreated)
	return id, f.Path + "/unavailabilities/" + id.String()
}

func TestEditedUnavailabilityReachesOtherMembersAsPlainDates(t *testing.T) {
	band := newFixture(t)
	member := band.AddMember("B")
	_, path := band.blockDates(member)

	member.Put(path, JSON{"from": "2027-04-01", "to": "2027-04-01"}).RequireStatus(http.StatusOK)

	stored := band.PullChanges(band.Admin, "").Resources.Unavailabilities[0]
	assert.Equal(t, []string{"2027-04-01", "2027-04-01"}, []string{stored.From.String(), stored.To.String()})
}

func TestUnavailabilityRefusesEndBeforeStart(t *testing.T) {
	band := newFixture(t)

	band.Admin.Post(band.Path+"/unavailabilities", JSON{"id": uuid.New(), "from": "2027-03-19", "to": "2027-03-18"}).RequireFieldError("to")
}

func TestReplayedUnavailabilityReturnsStoredRange(t *testing.T) {
	band := newFixture(t)
	id, _ := band.blockDates(band.Admin)

	response := band.Admin.Post(band.Path+"/unavailabilities", JSON{"id": id, "from": "2027-05-01", "to": "2027-05-01"})

	assert.Equal(t, "2027-03-19", apptest.Decode[api.Unavailability](response, http.StatusOK).From.String())
}

func TestAdminCannotChangeAnotherMembersUnavailability(t *testing.T) {
	band := newFixture(t)
	_, path := band.blockDates(band.AddMember("B"))

	band.Admin.Put(path, JSON{"from": "2027-04-01", "to": "2027-04-01"}).RequireError(http.StatusForbidden, "forbidden")
	band.Admin.Delete(path).RequireError(http.StatusForbidden, "forbidden")
}

func TestDeletedUnavailabilityIsSyncedAsDeletion(t *testing.T) {
	band := newFixture(t)
	id, path := band.blockDates(band.Admin)

	band.Admin.Delete(path).RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{id}, band.listDeletedIDs())
}

func TestUnavailabilityIsWithdrawnWhenItsOwnerLeaves(t *testing.T) {
	band := newFixture(t)
	member := band.AddMember("B")
	id, _ := band.blockDates(member)

	member.Delete(band.GetMemberPath(member)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{id}, band.listDeletedIDs())
	assert.Empty(t, band.PullChanges(band.Admin, "").Resources.Unavailabilities)
	assert.Empty(t, apptest.Decode[api.UnavailabilityList](band.Admin.Get(band.Path+"/unavailabilities"), http.StatusOK).Items)
}

func TestUnavailabilitySyncsAgainWhenItsOwnerRejoins(t *testing.T) {
	band := newFixture(t)
	member := band.AddMember("B")
	band.blockDates(member)
	band.RemoveMember(member)
	cursor := band.PullChanges(band.Admin, "").Cursor

	member.Post("/bands/join", JSON{"inviteCode": band.GetInviteCode()}).RequireStatus(http.StatusOK)

	assert.Len(t, band.PullChanges(band.Admin, cursor).Resources.Unavailabilities, 1)
}

func TestAccountDeletionErasesUnavailabilities(t *testing.T) {
	band := newFixture(t)
	member := band.AddMember("B")
	id, _ := band.blockDates(member)
	band.server.StartJobs()

	member.Post("/me/deletion-request", JSON{"confirmation": "DELETE"}).RequireStatus(http.StatusNoContent)

	assert.Eventually(t, func() bool {
		var isStored bool
		err := band.server.DB.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM unavailabilities)").Scan(&isStored)
		return err == nil && !isStored
	}, time.Minute, 100*time.Millisecond)
	assert.Equal(t, []uuid.UUID{id}, band.listDeletedIDs())
}
