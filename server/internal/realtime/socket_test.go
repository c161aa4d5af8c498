package realtime_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
	"gigbag/server/internal/realtime"
)

func TestHandshakeAcceptsTheTokenAsSubprotocol(t *testing.T) {
	server := apptest.NewServer(t)
	dialer := websocket.Dialer{Subprotocols: []string{realtime.BearerSubprotocol, server.SignUp("A").Token}}

	conn, response, err := dialer.Dial("ws"+strings.TrimPrefix(server.URL, "http")+"/ws", nil)

	require.NoError(t, err)
	defer response.Body.Close()
	defer conn.Close()
	assert.Equal(t, realtime.BearerSubprotocol, conn.Subprotocol())
}

func TestPlainRequestToTheSocketPathGets400(t *testing.T) {
	apptest.NewServer(t).SignUp("A").Get("/ws").RequireError(http.StatusBadRequest, "upgrade_required")
}

func TestSocketBeyondTheUserLimitGets429(t *testing.T) {
	client := apptest.NewServer(t).SignUp("A")
	for range realtime.MaxSocketsPerUser {
		client.OpenSocket()
	}

	assert.Equal(t, http.StatusTooManyRequests, client.GetHandshakeStatus())
}

func TestOversizedFrameClosesTheSocket(t *testing.T) {
	socket := apptest.NewServer(t).SignUp("A").OpenSocket()

	// The write may fail, because the server closes without reading the rest.
	_ = socket.Conn.WriteMessage(websocket.TextMessage, make([]byte, 64<<10+1))

	socket.RequireClosed(websocket.CloseMessageTooBig)
}

func TestFramesBeyondTheRateLimitGet429(t *testing.T) {
	const batchSize, maxBatchCount = 500, 100
	socket := apptest.NewServer(t).SignUp("A").OpenSocket()

	statusCounts := map[int]int{}
	for batchIndex := 0; batchIndex < maxBatchCount && statusCounts[http.StatusTooManyRequests] == 0; batchIndex++ {
		for range batchSize {
			socket.Send("unknown", nil)
		}
		for range batchSize {
			statusCounts[apptest.ReadEvent[api.ErrorEvent](socket, "error").Status]++
		}
	}

	assert.GreaterOrEqual(t, statusCounts[http.StatusBadRequest], 1000, "the burst is handled")
	assert.Positive(t, statusCounts[http.StatusTooManyRequests])
}

func TestRecheckClosesOnlyTheSocketOfARevokedSession(t *testing.T) {
	server := apptest.NewServer(t, apptest.WithSetting("SOCKET_PING_INTERVAL", "200ms"))
	revokedClient := server.SignUp("A")
	otherSocket := server.SignUp("B").OpenSocket()
	revokedSocket := revokedClient.OpenSocket()

	_, err := server.DB.Exec(t.Context(), "DELETE FROM sessions WHERE user_id = $1", revokedClient.User.ID)

	require.NoError(t, err)
	revokedSocket.RequireClosed(websocket.ClosePolicyViolation)
	assert.Empty(t, otherSocket.DrainFrames())
}
