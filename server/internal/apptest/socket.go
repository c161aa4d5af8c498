package apptest

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

const frameTimeout = 20 * time.Second

// Frame is a received frame.
type Frame struct {
	Type    string          `json:"type"`
	Payload json.RawMessage `json:"payload"`
}

// Socket is a client's WebSocket.
type Socket struct {
	Conn *websocket.Conn

	t testing.TB
}

// OpenSocket connects with the client's session. The socket closes when the test ends.
func (c *Client) OpenSocket() *Socket {
	t := c.server.t
	t.Helper()
	url := "ws" + strings.TrimPrefix(c.server.URL, "http") + "/ws"
	conn, response, err := websocket.DefaultDialer.Dial(url, http.Header{"Authorization": {"Bearer " + c.Token}})
	require.NoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { _ = conn.Close() })
	return &Socket{Conn: conn, t: t}
}

// Send writes one frame.
func (s *Socket) Send(eventType string, payload any) {
	s.t.Helper()
	require.NoError(s.t, s.Conn.WriteJSON(JSON{"type": eventType, "payload": payload}))
}

func (s *Socket) readFrame() (frame Frame, err error) {
	require.NoError(s.t, s.Conn.SetReadDeadline(time.Now().Add(frameTimeout)))
	err = s.Conn.ReadJSON(&frame)
	return frame, err
}

// ReadEvent skips frames until one has eventType, and returns its payload.
func ReadEvent[Payload any](socket *Socket, eventType string) Payload {
	socket.t.Helper()
	for {
		frame, err := socket.readFrame()
		require.NoError(socket.t, err, "waiting for %s", eventType)
		if frame.Type == eventType {
			var payload Payload
			require.NoError(socket.t, json.Unmarshal(frame.Payload, &payload))
			return payload
		}
	}
}

// DrainFrames returns the frames that this node has queued for the socket so far. It sends an invalid frame
// and reads up to the reply, so a test can show that nothing arrived without sleeping.
func (s *Socket) DrainFrames() []Frame {
	s.t.Helper()
	const markerID = "drain-marker"
	s.Send(markerID, JSON{"id": markerID})
	var frames []Frame
	for {
		frame, err := s.readFrame()
		require.NoError(s.t, err)
		if frame.Type == "error" && strings.Contains(string(frame.Payload), markerID) {
			return frames
		}
		frames = append(frames, frame)
	}
}

// RequireClosed skips frames, and fails the test unless the server closes the socket with expectedCode.
func (s *Socket) RequireClosed(expectedCode int) {
	s.t.Helper()
	for {
		if _, err := s.readFrame(); err != nil {
			require.True(s.t, websocket.IsCloseError(err, expectedCode), "read error: %v", err)
			return
		}
	}
}
