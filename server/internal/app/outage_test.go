package app_test

import (
	"context"
	"io"
	"net"
	"net/http"
	"net/url"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/apptest"
)

// databaseProxy forwards TCP connections to PostgreSQL while it is up.
type databaseProxy struct {
	// uptime ends when the proxy goes down, which closes the connections accepted during it.
	uptime    atomic.Pointer[context.Context]
	endUptime context.CancelFunc
}

func (p *databaseProxy) startUptime(t *testing.T) {
	uptime, endUptime := context.WithCancel(context.Background())
	t.Cleanup(endUptime)
	p.uptime.Store(&uptime)
	p.endUptime = endUptime
}

func (p *databaseProxy) forwardConnection(client net.Conn, targetAddress string) {
	defer client.Close()
	uptime := *p.uptime.Load()
	target, err := new(net.Dialer).DialContext(uptime, "tcp", targetAddress)
	if err != nil {
		return
	}
	context.AfterFunc(uptime, func() { _ = target.Close() })
	go func() {
		defer target.Close()
		_, _ = io.Copy(target, client)
	}()
	_, _ = io.Copy(client, target)
}

func startServerBehindProxy(t *testing.T) (*apptest.Server, *databaseProxy) {
	databaseURL, err := url.Parse(apptest.CreateDatabase(t))
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	proxy, targetAddress := &databaseProxy{}, databaseURL.Host
	proxy.startUptime(t)
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.forwardConnection(client, targetAddress)
		}
	}()
	databaseURL.Host = listener.Addr().String()
	return apptest.NewServer(t, apptest.WithSetting("DATABASE_URL", databaseURL.String())), proxy
}

func waitForReadinessStatus(t *testing.T, server *apptest.Server, expectedStatus int) {
	require.Eventually(t, func() bool { return server.NewClient("").Get("/readyz").Status == expectedStatus }, time.Minute, 20*time.Millisecond)
}

func TestRequestsGet503WhilePostgreSQLIsUnreachable(t *testing.T) {
	server, proxy := startServerBehindProxy(t)
	band := server.CreateBand()

	proxy.endUptime()

	waitForReadinessStatus(t, server, http.StatusServiceUnavailable)
	band.Admin.Get(band.Path+"/changes").RequireError(http.StatusServiceUnavailable, "unavailable")
	logIn(server, band.Admin.User.Email, apptest.Password).RequireError(http.StatusServiceUnavailable, "unavailable")
	assert.Equal(t, http.StatusServiceUnavailable, band.Admin.GetHandshakeStatus())
}

func TestHealthCheckPassesWhilePostgreSQLIsUnreachable(t *testing.T) {
	server, proxy := startServerBehindProxy(t)

	proxy.endUptime()

	waitForReadinessStatus(t, server, http.StatusServiceUnavailable)
	server.NewClient("").Get("/healthz").RequireStatus(http.StatusNoContent)
}

func TestNodeRecoversWhenPostgreSQLReturns(t *testing.T) {
	server, proxy := startServerBehindProxy(t)
	band := server.CreateBand()
	proxy.endUptime()
	waitForReadinessStatus(t, server, http.StatusServiceUnavailable)

	proxy.startUptime(t)

	waitForReadinessStatus(t, server, http.StatusNoContent)
	band.Admin.Get(band.Path + "/changes").RequireStatus(http.StatusOK)
	assert.Equal(t, http.StatusSwitchingProtocols, band.Admin.GetHandshakeStatus())
}
