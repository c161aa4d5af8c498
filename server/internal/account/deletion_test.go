package account_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func deleteAccount(user *apptest.Client, successors ...api.Successor) apptest.Response {
	return user.Post("/me/deletion-request", apptest.JSON{"confirmation": "DELETE", "successors": successors})
}

func TestDeleteAccountRequiresConfirmation(t *testing.T) {
	user := apptest.NewServer(t).SignUp("Nia")

	user.Post("/me/deletion-request", apptest.JSON{"confirmation": "yes"}).RequireFieldError("confirmation")
}

func TestDeleteAccountRevokesAccessBeforeJobRuns(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.CreateBand().AddMember("Nia")
	socket := user.OpenSocket()

	deleteAccount(user).RequireStatus(http.StatusNoContent)

	user.Get("/me").RequireError(http.StatusUnauthorized, "account_deleted")
	socket.RequireClosed(websocket.ClosePolicyViolation)
	logIn(server, user.User.Email, apptest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestDeletedAddressSignsUpAsNewUser(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.SignUp("Nia")
	deleteAccount(user).RequireStatus(http.StatusNoContent)

	result := apptest.Decode[api.AuthResult](signUp(server, user.User.Email, apptest.Password, "Nia"), http.StatusCreated)

	assert.NotEqual(t, user.User.ID, result.User.ID)
}

func TestLastAdminNeedsActiveMemberAsSuccessor(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	band.AddMember("Theo")
	removedMember := band.AddMember("Removed")
	band.RemoveMember(removedMember)

	for _, successors := range [][]api.Successor{
		nil,
		{{BandID: band.ID, UserID: band.Admin.User.ID}},
		{{BandID: band.ID, UserID: removedMember.User.ID}},
	} {
		deleteAccount(band.Admin, successors...).RequireError(http.StatusConflict, "successor_required")
	}
	band.Admin.Get(band.Path + "/members").RequireStatus(http.StatusOK)
}

func TestDeleteAccountPromotesSuccessor(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	successor := band.AddMember("Theo")

	deleteAccount(band.Admin, api.Successor{BandID: band.ID, UserID: successor.User.ID}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.RoleAdmin, findMember(t, band.PullChanges(successor, "").Resources.Members, successor).Role)
}

func TestTwoAdminsDeletingAtOnceLeaveOneAdmin(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	band.AddMember("Theo")

	var requests sync.WaitGroup
	for _, admin := range []*apptest.Client{band.Admin, band.AddAdmin("Priya")} {
		requests.Go(func() { deleteAccount(admin) })
	}
	requests.Wait()

	assert.Equal(t, 1, queryValue[int](t, server, "SELECT count(*) FROM memberships WHERE role = 'admin' AND status = 'active'"))
}

func TestDeleteAccountDeletesBandWithoutOtherMembers(t *testing.T) {
	server := apptest.NewServer(t)

	deleteAccount(server.CreateBand().Admin).RequireStatus(http.StatusNoContent)

	assert.Zero(t, queryValue[int](t, server, "SELECT count(*) FROM bands"))
}

func TestErasureSyncsFormerMemberToBandThatUserHadLeft(t *testing.T) {
	server := newServerWithJobs(t)
	band := server.CreateBand()
	user := band.AddMember("Nia")
	band.RemoveMember(user)
	cursor := band.PullChanges(band.Admin, "").Cursor

	deleteAccount(user).RequireStatus(http.StatusNoContent)

	waitForRow(t, server, "SELECT FROM deletion_requests WHERE status = 'done'")
	assert.Equal(t, "Former member", findMember(t, band.PullChanges(band.Admin, cursor).Resources.Members, user).DisplayName)
}
