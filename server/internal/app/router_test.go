package app_test

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func getWithHeader(t *testing.T, client *apptest.Client, url, headerName, headerValue string) apptest.Response {
	request, err := http.NewRequest(http.MethodGet, url, nil)
	require.NoError(t, err)
	request.Header.Set(headerName, headerValue)
	return client.SendRequest(request)
}

func TestLargeJSONResponseIsCompressed(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()
	lyrics := strings.Repeat("la ", 1000) + "la"
	band.Admin.Post(band.Path+"/songs", apptest.JSON{"id": uuid.New(), "title": "A", "key": "A", "tempo": 120, "lyrics": lyrics}).
		RequireStatus(http.StatusCreated)

	response := getWithHeader(t, band.Admin, server.URL+band.Path+"/changes", "Accept-Encoding", "gzip")

	require.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	reader, err := gzip.NewReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	var changes api.Changes
	require.NoError(t, json.NewDecoder(reader).Decode(&changes))
	assert.Equal(t, lyrics, changes.Resources.Songs[0].Lyrics)
}

func TestJSONResponseForbidsCaching(t *testing.T) {
	client := apptest.NewServer(t).SignUp("A")

	response := client.Get("/me")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestJSONBodyOver4MiBGets413(t *testing.T) {
	client := apptest.NewServer(t).SignUp("A")

	client.Post("/bands", make([]byte, 4<<20+1)).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestPanicGets500WithTheErrorBody(t *testing.T) {
	server := apptest.NewServer(t, func(setup *apptest.Setup) {
		setup.Options.Middleware = []gin.HandlerFunc{func(*gin.Context) { panic("defect") }}
	})

	server.NewClient("").Get("/healthz").RequireError(http.StatusInternalServerError, "internal_error")
}

func TestPlainRequestPassesOnlyFromTheProxyThatReceivedItOverTLS(t *testing.T) {
	cases := []struct {
		name, proxyCIDRs, forwardedProtocol, path string
		expectedStatus                            int
	}{
		{"https through the proxy", "127.0.0.1/32", "https", "/me", http.StatusUnauthorized},
		{"http through the proxy", "127.0.0.1/32", "http", "/me", http.StatusForbidden},
		{"header from another host", "192.0.2.0/24", "https", "/me", http.StatusForbidden},
		{"readiness check from another host", "192.0.2.0/24", "", "/readyz", http.StatusNoContent},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			server := apptest.NewServer(t, apptest.WithSetting("TLS_PROXY_CIDRS", testCase.proxyCIDRs))

			response := getWithHeader(t, server.NewClient(""), server.URL+testCase.path, "X-Forwarded-Proto", testCase.forwardedProtocol)

			response.RequireStatus(testCase.expectedStatus)
		})
	}
}
