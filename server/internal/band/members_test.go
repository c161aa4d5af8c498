package band_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func TestLastAdminCannotLeave(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	band.AddMember("B")

	band.Admin.Delete(band.GetMemberPath(band.Admin)).RequireError(http.StatusConflict, "last_admin")
}

func TestLastAdminCannotBeDemoted(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()

	band.Admin.Patch(band.GetMemberPath(band.Admin), apptest.JSON{"role": "member"}).RequireError(http.StatusConflict, "last_admin")
}

func TestTwoAdminsLeavingConcurrentlyLeaveOne(t *testing.T) {
	server := apptest.NewServer(t)
	for range 5 {
		band := server.CreateBand()
		admins := []*apptest.Client{band.Admin, band.AddAdmin("B")}
		statuses := make([]int, len(admins))

		var group sync.WaitGroup
		for index, admin := range admins {
			group.Go(func() { statuses[index] = admin.Delete(band.GetMemberPath(admin)).Status })
		}
		group.Wait()

		assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusConflict}, statuses)
	}
}

func TestRemoveMemberReplacesInviteCode(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member := band.AddMember("B")
	oldCode := band.GetInviteCode()

	band.RemoveMember(member)

	assert.NotEqual(t, oldCode, band.GetInviteCode())
}

func TestFormerAdminRejoinsAsPlainMember(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	formerAdmin := band.AddAdmin("B")
	formerAdmin.Delete(band.GetMemberPath(formerAdmin)).RequireStatus(http.StatusNoContent)

	formerAdmin.Post("/bands/join", apptest.JSON{"inviteCode": band.GetInviteCode()}).RequireStatus(http.StatusOK)

	members := apptest.Decode[api.MemberList](formerAdmin.Get(band.Path+"/members"), http.StatusOK).Items
	assert.Equal(t, api.RoleMember, members[1].Role)
}

func TestRemovedMembersProfileIsWithheld(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	member := band.AddMember("B")
	_, err := server.DB.Exec(t.Context(), "UPDATE users SET bio = 'Private'")
	require.NoError(t, err)
	cursor := band.PullChanges(band.Admin, "").Cursor

	band.RemoveMember(member)

	assert.Empty(t, band.PullChanges(band.Admin, cursor).Resources.Members[0].Bio)
}

func TestRemovedMembersOpenSocketGetsNoLaterChange(t *testing.T) {
	band := apptest.NewServer(t).CreateBand()
	member := band.AddMember("B")
	socket := member.OpenSocket()
	band.RemoveMember(member)
	socket.DrainFrames()

	band.Admin.Patch(band.Path, apptest.JSON{"name": "Renamed"}).RequireStatus(http.StatusOK)

	assert.Empty(t, socket.DrainFrames())
}
