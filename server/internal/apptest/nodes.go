package apptest

import (
	"maps"
	"net/http"
	"strings"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// WithSetting returns a modifier for NewServer that sets one environment variable.
func WithSetting(name, value string) func(*Setup) {
	return func(setup *Setup) { setup.Environment[name] = value }
}

// AddNode starts another node with the same settings and database.
func (s *Server) AddNode() *Server {
	s.t.Helper()
	return NewServer(s.t, func(setup *Setup) { setup.Environment = maps.Clone(s.Setup.Environment) })
}

// ConnectTo returns a client with the same session that calls node.
func (c *Client) ConnectTo(node *Server) *Client {
	return &Client{Token: c.Token, User: c.User, server: node}
}

// GetHandshakeStatus returns the HTTP status of a socket handshake. An accepted socket is closed again.
func (c *Client) GetHandshakeStatus() int {
	url := "ws" + strings.TrimPrefix(c.server.URL, "http") + "/ws"
	conn, response, err := websocket.DefaultDialer.Dial(url, http.Header{"Authorization": {"Bearer " + c.Token}})
	require.NotNil(c.server.t, response, "dial error: %v", err)
	defer response.Body.Close()
	if err == nil {
		defer conn.Close()
	}
	return response.StatusCode
}
