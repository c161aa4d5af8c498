package realtime_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

// cluster is a band whose admin uses firstNode and whose member uses secondNode.
type cluster struct {
	firstNode, secondNode *apptest.Server
	band                  *apptest.Band
	channelID             uuid.UUID
	member                *apptest.Client
	adminSocket           *apptest.Socket
	memberSocket          *apptest.Socket
}

func startCluster(t *testing.T) *cluster {
	firstNode := apptest.NewServer(t)
	band := firstNode.CreateBand()
	member := band.AddMember("B")
	secondNode := firstNode.AddNode()
	member = member.ConnectTo(secondNode)
	return &cluster{
		firstNode: firstNode, secondNode: secondNode, band: band, member: member,
		channelID:   band.PullChanges(member, "").Channels[0].ID,
		adminSocket: band.Admin.OpenSocket(), memberSocket: member.OpenSocket(),
	}
}

func (c *cluster) sendMessage(text string) api.Message {
	c.adminSocket.Send("message.send", apptest.JSON{"id": uuid.New(), "bandId": c.band.ID, "channelId": c.channelID, "text": text})
	return apptest.ReadEvent[api.Message](c.adminSocket, "ack")
}

// waitForVersion reads band.changed events up to version, and returns the last.
func waitForVersion(socket *apptest.Socket, version int64) api.BandChangedEvent {
	for {
		if event := apptest.ReadEvent[api.BandChangedEvent](socket, "band.changed"); event.Version >= version {
			return event
		}
	}
}

func TestMessageMakesMembersOnAnotherNodePullIt(t *testing.T) {
	cluster := startCluster(t)

	message := cluster.sendMessage("hi")

	assert.Equal(t, api.BandChangedEvent{BandID: cluster.band.ID, Version: message.Version}, waitForVersion(cluster.memberSocket, message.Version))
	path := fmt.Sprintf("%s/channels/%s/message-changes?afterVersion=0", cluster.band.Path, cluster.channelID)
	assert.Equal(t, message.ID, apptest.Decode[api.MessageChanges](cluster.member.Get(path), http.StatusOK).Items[0].ID)
}

func TestNotificationsHoldNoMessageText(t *testing.T) {
	cluster := startCluster(t)
	observer, err := pgx.Connect(t.Context(), cluster.firstNode.Setup.Environment["DATABASE_URL"])
	require.NoError(t, err)
	defer observer.Close(t.Context())
	_, err = observer.Exec(t.Context(), "LISTEN gigbag_events")
	require.NoError(t, err)

	message := cluster.sendMessage("confidential")

	for isRelayed := false; !isRelayed; {
		notification, err := observer.WaitForNotification(t.Context())
		require.NoError(t, err)
		require.NotContains(t, notification.Payload, "confidential")
		isRelayed = strings.Contains(notification.Payload, fmt.Sprintf(`"version":%d`, message.Version))
	}
}

func TestTypingCrossesNodes(t *testing.T) {
	cluster := startCluster(t)

	cluster.adminSocket.Send("typing", apptest.JSON{"bandId": cluster.band.ID, "channelId": cluster.channelID})

	assert.Equal(t, cluster.band.Admin.User.ID, apptest.ReadEvent[api.TypingEvent](cluster.memberSocket, "typing").UserID)
}

func TestNodeDeliversItsOwnEventOnce(t *testing.T) {
	cluster := startCluster(t)
	localSocket := cluster.member.ConnectTo(cluster.firstNode).OpenSocket()
	typing := apptest.JSON{"bandId": cluster.band.ID, "channelId": cluster.channelID}
	cluster.adminSocket.Send("typing", typing)
	apptest.ReadEvent[api.TypingEvent](cluster.memberSocket, "typing")

	// Notifications arrive in order, so the first node has seen its own once it has delivered this one.
	cluster.memberSocket.Send("typing", typing)
	apptest.ReadEvent[api.TypingEvent](cluster.adminSocket, "typing")

	adminEvents := slices.DeleteFunc(localSocket.DrainFrames(), func(frame apptest.Frame) bool {
		return frame.Type != "typing" || !strings.Contains(string(frame.Payload), cluster.band.Admin.User.ID.String())
	})
	assert.Len(t, adminEvents, 1)
}

func TestReadMarkCrossesNodes(t *testing.T) {
	cluster := startCluster(t)
	message := cluster.sendMessage("hi")

	cluster.memberSocket.Send("message.read", apptest.JSON{"bandId": cluster.band.ID, "channelId": cluster.channelID, "messageId": message.ID})

	assert.Equal(t, cluster.member.User.ID, apptest.ReadEvent[api.ReadMark](cluster.adminSocket, "message.read").UserID)
}

func TestChangeCrossesNodes(t *testing.T) {
	cluster := startCluster(t)

	song := apptest.Decode[api.Song](cluster.band.Admin.Post(cluster.band.Path+"/songs",
		apptest.JSON{"id": uuid.New(), "title": "Opener", "key": "A", "tempo": 120}), http.StatusCreated)

	assert.Equal(t, song.Version, waitForVersion(cluster.memberSocket, song.Version).Version)
}

func TestLeadPositionCrossesNodes(t *testing.T) {
	cluster := startCluster(t)
	setlistID, position := uuid.New(), api.GigPosition{ItemID: uuid.New()}
	cluster.band.Admin.Post(cluster.band.Path+"/setlists", apptest.JSON{"id": setlistID, "name": "Friday", "items": []any{}}).
		RequireStatus(http.StatusCreated)

	cluster.adminSocket.Send("gig.lead", api.GigLeadEvent{BandID: cluster.band.ID, SetlistID: setlistID, LeaseID: uuid.New(), Position: position})

	assert.Equal(t, position, apptest.ReadEvent[api.GigStateEvent](cluster.memberSocket, "gig.state").Leader.Position)
}

func TestRemovedMemberOnAnotherNodeIsToldToPullAndRefused(t *testing.T) {
	cluster := startCluster(t)
	versionBeforeRemoval := cluster.band.PullChanges(cluster.member, "").Version

	cluster.band.RemoveMember(cluster.member)

	waitForVersion(cluster.memberSocket, versionBeforeRemoval+1)
	cluster.member.Get(cluster.band.Path+"/changes").RequireError(http.StatusForbidden, "membership_required")
}

func TestRemovedMemberOnAnotherNodeGetsNoLaterEvent(t *testing.T) {
	cluster := startCluster(t)
	adminSocketOnSecondNode := cluster.band.Admin.ConnectTo(cluster.secondNode).OpenSocket()
	versionBeforeRemoval := cluster.band.PullChanges(cluster.member, "").Version
	cluster.band.RemoveMember(cluster.member)
	waitForVersion(cluster.memberSocket, versionBeforeRemoval+1)

	message := cluster.sendMessage("hi")

	waitForVersion(adminSocketOnSecondNode, message.Version)
	assert.Empty(t, cluster.memberSocket.DrainFrames())
}

func TestSignOutClosesTheSocketOnAnotherNode(t *testing.T) {
	cluster := startCluster(t)

	cluster.member.ConnectTo(cluster.firstNode).Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	cluster.memberSocket.RequireClosed(websocket.ClosePolicyViolation)
}

func dropListeners(t *testing.T, server *apptest.Server) {
	_, err := server.DB.Exec(t.Context(), `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'gigbag event listener'`)
	require.NoError(t, err)
}

func TestNodeClosesItsSocketsWhenItsListenerDrops(t *testing.T) {
	cluster := startCluster(t)

	dropListeners(t, cluster.firstNode)

	cluster.memberSocket.RequireClosed(websocket.CloseGoingAway)
}

func TestEventsCrossNodesAfterTheListenersReconnect(t *testing.T) {
	cluster := startCluster(t)
	dropListeners(t, cluster.firstNode)
	cluster.adminSocket.RequireClosed(websocket.CloseGoingAway)
	cluster.memberSocket.RequireClosed(websocket.CloseGoingAway)
	require.Eventually(t, func() bool {
		return cluster.band.Admin.Get("/readyz").Status == http.StatusNoContent && cluster.member.Get("/readyz").Status == http.StatusNoContent
	}, time.Minute, 50*time.Millisecond)
	cluster.adminSocket, cluster.memberSocket = cluster.band.Admin.OpenSocket(), cluster.member.OpenSocket()

	message := cluster.sendMessage("hi")

	assert.Equal(t, message.Version, waitForVersion(cluster.memberSocket, message.Version).Version)
}
