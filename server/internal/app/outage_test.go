package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/apptest"
)

func waitForReadinessStatus(t *testing.T, server *apptest.Server, expectedStatus int) {
	require.Eventually(t, func() bool { return server.NewClient("").Get("/readyz").Status == expectedStatus }, time.Minute, 20*time.Millisecond)
}

func TestRequestsGet503WhilePostgreSQLIsUnreachable(t *testing.T) {
	server, proxy := startServerBehindProxy(t)
	band := server.CreateBand()

	proxy.stopForwarding()

	waitForReadinessStatus(t, server, http.StatusServiceUnavailable)
	band.Admin.Get(band.Path+"/changes").RequireError(http.StatusServiceUnavailable, "unavailable")
	logIn(server, band.Admin.User.Email, apptest.Password).RequireError(http.StatusServiceUnavailable, "unavailable")
	assert.Equal(t, http.StatusServiceUnavailable, band.Admin.GetHandshakeStatus())
}

func TestHealthCheckPassesWhilePostgreSQLIsUnreachable(t *testing.T) {
	server, proxy := startServerBehindProxy(t)

	proxy.stopForwarding()

	waitForReadinessStatus(t, server, http.StatusServiceUnavailable)
	server.NewClient("").Get("/healthz").RequireStatus(http.StatusNoContent)
}

func TestNodeIsNotReadyBeforeItsListenerNoticesALostConnection(t *testing.T) {
	server, proxy := startServerBehindProxy(t)
	var listenerPort int
	require.NoError(t, server.DB.QueryRow(t.Context(), `SELECT client_port FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'gigbag event listener'`).Scan(&listenerPort))

	proxy.dropSilently(listenerPort)

	server.NewClient("").Get("/readyz").RequireError(http.StatusServiceUnavailable, "unavailable")
}

func TestNodeRecoversWhenPostgreSQLReturns(t *testing.T) {
	server, proxy := startServerBehindProxy(t)
	band := server.CreateBand()
	proxy.stopForwarding()
	waitForReadinessStatus(t, server, http.StatusServiceUnavailable)

	proxy.resumeForwarding()

	waitForReadinessStatus(t, server, http.StatusNoContent)
	band.Admin.Get(band.Path + "/changes").RequireStatus(http.StatusOK)
	assert.Equal(t, http.StatusSwitchingProtocols, band.Admin.GetHandshakeStatus())
}
