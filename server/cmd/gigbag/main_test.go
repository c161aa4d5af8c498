package main

import (
	"fmt"
	"io"
	"maps"
	"net/http"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/apptest"
)

func TestRefusesToStartAndNamesTheVariable(t *testing.T) {
	validEnvironment := maps.Clone(apptest.NewServer(t).Setup.Environment)
	validEnvironment["HTTP_ADDR"] = "127.0.0.1:0"
	writeCertificate(t, validEnvironment)
	cases := []struct {
		name             string
		overrides        map[string]string
		expectedVariable string
	}{
		{"no database", map[string]string{"DATABASE_URL": ""}, "DATABASE_URL"},
		{"malformed database address", map[string]string{"DATABASE_URL": "localhost"}, "DATABASE_URL"},
		{"no secret", map[string]string{"JWT_SECRET": ""}, "JWT_SECRET"},
		{"short secret", map[string]string{"JWT_SECRET": "0123456789abcdef"}, "JWT_SECRET"},
		{"repetitive secret", map[string]string{"JWT_SECRET": strings.Repeat("secret", 8)}, "JWT_SECRET"},
		{"no certificate or proxy", map[string]string{"TLS_CERT_FILE": "", "TLS_KEY_FILE": ""}, "TLS_PROXY_CIDRS"},
		{"certificate without key", map[string]string{"TLS_KEY_FILE": ""}, "TLS_KEY_FILE"},
		{"missing certificate file", map[string]string{"TLS_CERT_FILE": "missing.pem"}, "TLS_CERT_FILE"},
		{"malformed proxy", map[string]string{"TLS_PROXY_CIDRS": "proxy"}, "TLS_PROXY_CIDRS"},
		{"malformed listen address", map[string]string{"HTTP_ADDR": "8443"}, "HTTP_ADDR"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			environment := maps.Clone(validEnvironment)
			maps.Copy(environment, testCase.overrides)

			output, err := newCommand(environment).CombinedOutput()

			require.EqualError(t, err, "exit status 1")
			assert.Contains(t, string(output), testCase.expectedVariable)
		})
	}
}

func TestServesOverTLSWithStrictTransportSecurity(t *testing.T) {
	process := startProcess(t)

	status, header := process.sendRequest(process.newRequest(http.MethodGet, "/me", process.server.SignUp("A").Token, nil))

	assert.Equal(t, http.StatusOK, status)
	assert.NotEmpty(t, header.Get("Strict-Transport-Security"))
}

func TestServesMetricsOnlyOnTheMetricsListener(t *testing.T) {
	process := startProcess(t)
	publicStatus, _ := process.sendRequest(process.newRequest(http.MethodGet, "/metrics", "", nil))
	process.waitForLog(`"status":404`)

	response, err := http.Get("http://" + process.waitForLog(`"serving metrics","address":"(.+?)"`)[1] + "/metrics")

	require.NoError(t, err)
	defer response.Body.Close()
	metrics, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	assert.Equal(t, http.StatusNotFound, publicStatus)
	assert.Contains(t, string(metrics), `gigbag_http_request_duration_seconds_count{operation="unknown",status="404"} 1`)
}

func TestLogHasRequestIDsAndNoTokensEmailsOrText(t *testing.T) {
	const secret = "confidential"
	process := startProcess(t)
	band := process.server.CreateBand()
	channelPath := band.Path + "/channels/" + band.PullChanges(band.Admin, "").Channels[0].ID.String()
	requests := []struct{ method, path, body string }{
		{http.MethodPost, "/auth/login", `{"email": "` + secret + `@example.com", "password": "` + secret + `"}`},
		{http.MethodGet, "/auth/link/open?token=" + secret, ""},
		{http.MethodGet, "/calendar-feeds/" + secret + "/calendar.ics", ""},
		{http.MethodGet, "/calendar-feeds/" + secret, ""},
		{http.MethodPost, channelPath + "/messages", fmt.Sprintf(`{"id": "%s", "text": "%s"}`, uuid.New(), secret)},
		{http.MethodGet, band.Path + "/message-search?query=" + secret, ""},
	}

	for _, request := range requests {
		_, header := process.sendRequest(process.newRequest(request.method, request.path, band.Admin.Token, strings.NewReader(request.body)))
		process.waitForLog(`"requestId":"` + header.Get("X-Request-Id") + `"`)
	}

	for _, forbidden := range []string{secret, band.Admin.Token, "@example.com"} {
		assert.NotContains(t, process.readLog(), forbidden)
	}
}

// callbackReader calls beforeRead when the server first asks for the body.
type callbackReader struct {
	io.Reader
	beforeRead func()
}

func (r callbackReader) Read(buffer []byte) (int, error) {
	r.beforeRead()
	return r.Reader.Read(buffer)
}

func TestShutdownCompletesARequestInProgress(t *testing.T) {
	process := startProcess(t)
	body := callbackReader{Reader: strings.NewReader(`{"name": "Test Band"}`), beforeRead: sync.OnceFunc(func() {
		require.NoError(t, process.command.Process.Signal(syscall.SIGTERM))
		process.waitForLog("shutting down")
	})}
	request := process.newRequest(http.MethodPost, "/bands", process.server.SignUp("A").Token, body)
	request.Header.Set("Expect", "100-continue")

	status, _ := process.sendRequest(request)

	assert.Equal(t, http.StatusCreated, status)
	assert.NoError(t, process.command.Wait())
}

func TestShutdownClosesSocketsWithGoingAway(t *testing.T) {
	process := startProcess(t)
	socket := process.openSocket(process.server.SignUp("A").Token)

	require.NoError(t, process.command.Process.Signal(syscall.SIGTERM))

	_, _, err := socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseGoingAway), "read error: %v", err)
	assert.NoError(t, process.command.Wait())
}

func TestResetSyncEpochExpiresCursors(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	cursor := band.PullChanges(band.Admin, "").Cursor

	output, err := newCommand(map[string]string{"DATABASE_URL": server.Setup.Environment["DATABASE_URL"]}, "reset-sync-epoch").CombinedOutput()

	require.NoError(t, err, "output: %s", output)
	band.Admin.Get(band.Path+"/changes?cursor="+cursor).RequireError(http.StatusGone, "cursor_expired")
}
