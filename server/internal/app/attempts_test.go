package app_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/apptest"
)

const maxFailures = 10

func logIn(server *apptest.Server, email, password string) apptest.Response {
	return server.NewClient("").Post("/auth/login", apptest.JSON{"email": email, "password": password})
}

func exhaustLogins(server *apptest.Server, email string) {
	for range maxFailures {
		logIn(server, email, "wrong").RequireStatus(http.StatusUnauthorized)
	}
}

// requestLinkFrom requests a link for a new email, with forwardedFor as X-Forwarded-For.
func requestLinkFrom(t *testing.T, server *apptest.Server, forwardedFor string) apptest.Response {
	body, err := json.Marshal(apptest.JSON{"email": uuid.NewString() + "@example.com"})
	require.NoError(t, err)
	request, err := http.NewRequest(http.MethodPost, server.URL+"/auth/link", bytes.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return server.NewClient("").SendRequest(request)
}

func TestLoginLimitHoldsAcrossNodesAndSpellingsOfTheEmail(t *testing.T) {
	server := apptest.NewServer(t)
	email := server.SignUp("A").User.Email
	exhaustLogins(server, email)

	response := logIn(server.AddNode(), " "+strings.ToUpper(email), apptest.Password)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	retryAfterSeconds, err := strconv.Atoi(response.Header.Get("Retry-After"))
	require.NoError(t, err)
	assert.InDelta(t, 900, retryAfterSeconds, 300)
}

func TestConcurrentLoginsCannotExceedTheLimit(t *testing.T) {
	server := apptest.NewServer(t)
	statuses := make([]int, 3*maxFailures)
	var requests sync.WaitGroup

	for index := range statuses {
		requests.Go(func() { statuses[index] = logIn(server, "a@example.com", "wrong").Status })
	}
	requests.Wait()

	assert.Len(t, slices.DeleteFunc(statuses, func(status int) bool { return status == http.StatusTooManyRequests }), maxFailures)
}

func TestSuccessfulLoginsDoNotCount(t *testing.T) {
	server := apptest.NewServer(t)
	email := server.SignUp("A").User.Email

	for range maxFailures + 1 {
		logIn(server, email, apptest.Password).RequireStatus(http.StatusOK)
	}
}

func TestLoginWorksAgainAfterTheWindow(t *testing.T) {
	server := apptest.NewServer(t)
	email := server.SignUp("A").User.Email
	exhaustLogins(server, email)

	_, err := server.DB.Exec(t.Context(), "UPDATE attempt_counters SET expires_at = now()")

	require.NoError(t, err)
	logIn(server, email, apptest.Password).RequireStatus(http.StatusOK)
}

func TestRetriesOfOneUserDoNotExhaustTheAddress(t *testing.T) {
	server := apptest.NewServer(t, apptest.WithSetting("ATTEMPTS_PER_ADDRESS", strconv.Itoa(maxFailures+1)))
	exhaustLogins(server, "a@example.com")
	for range 5 {
		logIn(server, "a@example.com", "wrong").RequireStatus(http.StatusTooManyRequests)
	}

	logIn(server, server.SignUp("B").User.Email, apptest.Password).RequireStatus(http.StatusOK)
}

func TestSixthEmailLinkForOneAddressGets429(t *testing.T) {
	client := apptest.NewServer(t).NewClient("")
	body := apptest.JSON{"email": "a@example.com"}
	for range 5 {
		require.Less(t, client.Post("/auth/link", body).Status, http.StatusBadRequest)
	}

	client.Post("/auth/link", body).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestInviteCodeLimitHoldsAcrossNodes(t *testing.T) {
	server := apptest.NewServer(t)
	band, client := server.CreateBand(), server.SignUp("B")
	for range maxFailures {
		client.Post("/bands/join", apptest.JSON{"inviteCode": "AAAAAAAA"}).RequireStatus(http.StatusNotFound)
	}

	response := client.ConnectTo(server.AddNode()).Post("/bands/join", apptest.JSON{"inviteCode": band.GetInviteCode()})

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestBandOfTwentyOnOneAddressStaysWithinTheLimitsDespiteTypingErrors(t *testing.T) {
	server := apptest.NewServer(t)
	band := server.CreateBand()

	for index := range 20 {
		member := band.AddMember(fmt.Sprint("Member ", index))
		for range 3 {
			logIn(server, fmt.Sprintf("typo%d@example.com", index), "wrong").RequireStatus(http.StatusUnauthorized)
			member.Post("/bands/join", apptest.JSON{"inviteCode": "AAAAAAAA"}).RequireStatus(http.StatusNotFound)
			require.Less(t, member.Post("/auth/link", apptest.JSON{"email": member.User.Email}).Status, http.StatusBadRequest)
		}
	}
}

func TestAddressLimitCountsTheClientAddress(t *testing.T) {
	cases := []struct {
		name, proxyCIDRs, firstForwardedFor, secondForwardedFor string
		isSameClient                                            bool
	}{
		{"header without a declared proxy", "", "192.0.2.1", "192.0.2.2", true},
		{"header from the proxy", "127.0.0.1/32", "192.0.2.1", "192.0.2.2", false},
		{"entry that the client prepended", "127.0.0.1/32", "192.0.2.7, 192.0.2.1", "192.0.2.8, 192.0.2.1", true},
		{"one IPv6 network", "127.0.0.1/32", "2001:db8::1", "2001:db8::2", true},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			server := apptest.NewServer(t,
				apptest.WithSetting("ATTEMPTS_PER_ADDRESS", "1"), apptest.WithSetting("TLS_PROXY_CIDRS", testCase.proxyCIDRs))
			require.Less(t, requestLinkFrom(t, server, testCase.firstForwardedFor).Status, http.StatusBadRequest)

			status := requestLinkFrom(t, server, testCase.secondForwardedFor).Status

			assert.Equal(t, testCase.isSameClient, status == http.StatusTooManyRequests, "status %d", status)
		})
	}
}
