package setlist_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

// gig is a setlist that the band's admin leads, with a second member.
type gig struct {
	server       *apptest.Server
	band         *apptest.Band
	setlistID    uuid.UUID
	member       *apptest.Client
	leaderSocket *apptest.Socket
	leader       *api.GigLeader
}

func startGig(t *testing.T) *gig {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	started := &gig{server: server, band: band, setlistID: createSetlist(band, band.Admin).ID, member: band.AddMember("B")}
	started.leaderSocket = band.Admin.OpenSocket()
	started.leader = started.lead(started.leaderSocket, uuid.New(), false).Leader
	require.NotNil(t, started.leader)
	return started
}

func readState(socket *apptest.Socket) api.GigStateEvent {
	return apptest.ReadEvent[api.GigStateEvent](socket, "gig.state")
}

func (g *gig) lead(socket *apptest.Socket, leaseID uuid.UUID, isTakeover bool) api.GigStateEvent {
	socket.Send("gig.lead", api.GigLeadEvent{
		BandID: g.band.ID, SetlistID: g.setlistID, LeaseID: leaseID, IsTakeover: isTakeover,
		Position: api.GigPosition{ItemID: uuid.New()},
	})
	return readState(socket)
}

func (g *gig) join(client *apptest.Client) api.GigStateEvent {
	socket := client.OpenSocket()
	socket.Send("gig.join", api.GigJoinEvent{BandID: g.band.ID, SetlistID: g.setlistID})
	return readState(socket)
}

func (g *gig) release(socket *apptest.Socket) api.GigStateEvent {
	socket.Send("gig.release", api.GigReleaseEvent{BandID: g.band.ID, SetlistID: g.setlistID, LeaseID: g.leader.LeaseID})
	return readState(socket)
}

func TestLeadSendsPositionToMembers(t *testing.T) {
	gig := startGig(t)
	followerSocket := gig.member.OpenSocket()

	expectedState := gig.lead(gig.leaderSocket, gig.leader.LeaseID, false)

	assert.NotEqual(t, gig.leader.Position, expectedState.Leader.Position)
	assert.Equal(t, expectedState, readState(followerSocket))
}

func TestJoinOnAnotherNodeReturnsCurrentPosition(t *testing.T) {
	gig := startGig(t)
	otherNode := apptest.NewServer(t, func(setup *apptest.Setup) { setup.Environment = gig.server.Setup.Environment })

	assert.Equal(t, gig.leader, gig.join(otherNode.NewClient(gig.member.Token)).Leader)
}

func TestLeadWithoutTakeoverKeepsLeader(t *testing.T) {
	gig := startGig(t)

	assert.Equal(t, gig.leader, gig.lead(gig.member.OpenSocket(), uuid.New(), false).Leader)
}

func TestTakeoverReplacesLeader(t *testing.T) {
	gig := startGig(t)

	gig.lead(gig.member.OpenSocket(), uuid.New(), true)

	assert.Equal(t, gig.member.User.ID, readState(gig.leaderSocket).Leader.UserID)
}

func TestReleaseTellsMembersThatNobodyLeads(t *testing.T) {
	gig := startGig(t)
	followerSocket := gig.member.OpenSocket()

	gig.release(gig.leaderSocket)

	assert.Nil(t, readState(followerSocket).Leader)
}

func TestReleaseByAnotherMemberKeepsLeader(t *testing.T) {
	gig := startGig(t)

	assert.Equal(t, gig.leader, gig.release(gig.member.OpenSocket()).Leader)
}

func TestExpiredLeaseHasNoLeader(t *testing.T) {
	gig := startGig(t)

	_, err := gig.server.DB.Exec(t.Context(), "UPDATE gig_leases SET expires_at = clock_timestamp()")

	require.NoError(t, err)
	assert.Nil(t, gig.join(gig.member).Leader)
}

func TestRemovedMemberStopsLeading(t *testing.T) {
	gig := startGig(t)
	gig.lead(gig.member.OpenSocket(), uuid.New(), true)

	gig.band.RemoveMember(gig.member)

	assert.Nil(t, gig.join(gig.band.Admin).Leader)
}

func TestRemovedMemberReceivesNoState(t *testing.T) {
	gig := startGig(t)
	removedSocket := gig.member.OpenSocket()
	gig.band.RemoveMember(gig.member)
	removedSocket.DrainFrames()

	gig.lead(gig.leaderSocket, gig.leader.LeaseID, false)

	assert.Empty(t, removedSocket.DrainFrames())
}

func TestGigFramesFromAnotherBandAreRefused(t *testing.T) {
	gig := startGig(t)
	otherBand := gig.server.CreateBand()
	socket := otherBand.Admin.OpenSocket()
	expectedCodesByBandID := map[uuid.UUID]string{gig.band.ID: "membership_required", otherBand.ID: "not_found"}

	for bandID, expectedCode := range expectedCodesByBandID {
		for _, eventType := range []string{"gig.join", "gig.lead", "gig.release"} {
			socket.Send(eventType, api.GigLeadEvent{
				BandID: bandID, SetlistID: gig.setlistID, LeaseID: uuid.New(), Position: gig.leader.Position, IsTakeover: true,
			})

			assert.Equal(t, expectedCode, apptest.ReadEvent[api.ErrorEvent](socket, "error").Code, eventType)
		}
	}
}
