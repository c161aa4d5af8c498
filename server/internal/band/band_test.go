package band_test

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

func TestCreateBandMakesTheCreatorAdmin(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	members := band.PullChanges(band.Admin, "").Resources.Members

	require.Len(t, members, 1)
	assert.Equal(t, api.RoleAdmin, members[0].Role)
}

func TestCreateBandWithRepeatedIDReturnsTheStoredBand(t *testing.T) {
	client := apptest.NewServer(t).SignUp("A")
	id := uuid.New()
	client.Post("/bands", apptest.JSON{"id": id, "name": "First"}).RequireStatus(http.StatusCreated)

	band := apptest.Decode[api.Band](client.Post("/bands", apptest.JSON{"id": id, "name": "Second"}), http.StatusOK)

	assert.Equal(t, "First", band.Name)
}

func TestCreateBandWithAnotherUsersIDGets409(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()

	server.SignUp("B").Post("/bands", apptest.JSON{"id": band.ID, "name": "B"}).RequireError(http.StatusConflict, "id_conflict")
}

func TestCreateBandRefusesUnknownCurrency(t *testing.T) {
	apptest.NewServer(t).SignUp("A").Post("/bands", apptest.JSON{"name": "A", "currency": "QQQ"}).RequireFieldError("currency")
}

func TestCreateBandAcceptsRecentlyIntroducedCurrencies(t *testing.T) {
	user := apptest.NewServer(t).CreateUser("A")

	for _, code := range []string{"MRU", "SLE", "VES", "XCG", "ZWG"} {
		user.Post("/bands", apptest.JSON{"name": "A", "currency": code}).RequireStatus(http.StatusCreated)
	}
}

func TestUpdateBandReachesOtherMembers(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member := band.AddMember("B")
	cursor := band.PullChanges(member, "").Cursor

	band.Admin.Patch(band.Path, apptest.JSON{"name": " Renamed "}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Renamed", band.PullChanges(member, cursor).Resources.Bands[0].Name)
}

func TestAdminOperationsRefusePlainMembers(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member := band.AddMember("B")

	for _, response := range []apptest.Response{
		member.Patch(band.Path, apptest.JSON{"name": "Renamed"}),
		member.Delete(band.Path),
		member.Get(band.Path + "/invite-code"),
		member.Post(band.Path+"/invite-code", nil),
		member.Patch(band.GetMemberPath(member), apptest.JSON{"role": "admin"}),
		member.Delete(band.GetMemberPath(band.Admin)),
	} {
		response.RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestSoleMemberDeletesBand(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	band.Admin.Delete(band.Path).RequireStatus(http.StatusNoContent)

	assert.Empty(t, apptest.Decode[api.BandList](band.Admin.Get("/bands"), http.StatusOK).Items)
}

func TestDeleteBandWithOtherMembersGets409(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	band.AddMember("B")

	band.Admin.Delete(band.Path).RequireError(http.StatusConflict, "band_has_members")
}

func TestJoinBandIgnoresCaseSpacesAndDashes(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	code := strings.ToLower(band.GetInviteCode())

	response := server.SignUp("B").Post("/bands/join", apptest.JSON{"inviteCode": " " + code[:4] + " - " + code[4:]})

	assert.Equal(t, band.ID, apptest.Decode[api.Band](response, http.StatusOK).ID)
}

func TestJoinBandAddsJoinedTimelineItem(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member := band.AddMember("B")

	items := apptest.Decode[api.TimelineItemList](member.Get(band.Path+"/timeline"), http.StatusOK).Items

	assert.Equal(t, api.TimelineKindJoined, items[0].Kind)
	assert.Equal(t, member.User.ID, items[0].RefID)
}

func TestJoinBandAsAdminKeepsTheRole(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	band.Admin.Post("/bands/join", apptest.JSON{"inviteCode": band.GetInviteCode()}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.RoleAdmin, band.PullChanges(band.Admin, "").Resources.Members[0].Role)
}

func TestReplacedInviteCodeStopsWorking(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	oldCode := band.GetInviteCode()

	band.Admin.Post(band.Path+"/invite-code", nil).RequireStatus(http.StatusOK)

	server.SignUp("B").Post("/bands/join", apptest.JSON{"inviteCode": oldCode}).RequireError(http.StatusNotFound, "invalid_invite_code")
}
