package app_test

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"gigbag/server/internal/apptest"
)

// databaseProxy forwards TCP connections to PostgreSQL while it is up.
type databaseProxy struct {
	targetAddress string

	mutex  sync.Mutex
	isDown bool
	// connections are keyed by the client port that PostgreSQL sees.
	connections map[int]proxyConnection
}

type proxyConnection struct{ client, target net.Conn }

func startServerBehindProxy(t *testing.T) (*apptest.Server, *databaseProxy) {
	databaseURL, err := url.Parse(apptest.CreateDatabase(t))
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &databaseProxy{targetAddress: databaseURL.Host, connections: map[int]proxyConnection{}}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.stopForwarding()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			if !proxy.forwardConnection(client) {
				_ = client.Close()
			}
		}
	}()
	databaseURL.Host = listener.Addr().String()
	return apptest.NewServer(t, apptest.WithSetting("DATABASE_URL", databaseURL.String())), proxy
}

func (p *databaseProxy) forwardConnection(client net.Conn) (ok bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		return false
	}
	target, err := net.Dial("tcp", p.targetAddress)
	if err != nil {
		return false
	}
	p.connections[target.LocalAddr().(*net.TCPAddr).Port] = proxyConnection{client: client, target: target}
	go copyUntilClosed(target, client)
	go copyUntilClosed(client, target)
	return true
}

// copyUntilClosed closes destination when source's peer closes, and not when the proxy itself closes source.
func copyUntilClosed(destination, source net.Conn) {
	if _, err := io.Copy(destination, source); err == nil {
		_ = destination.Close()
	}
}

// stopForwarding returns once every connection is closed.
func (p *databaseProxy) stopForwarding() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for _, connection := range p.connections {
		_ = connection.client.Close()
		_ = connection.target.Close()
	}
	clear(p.connections)
}

func (p *databaseProxy) resumeForwarding() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}

// dropSilently closes PostgreSQL's side of the connection from clientPort, and leaves the node's side open.
func (p *databaseProxy) dropSilently(clientPort int) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	_ = p.connections[clientPort].target.Close()
}
