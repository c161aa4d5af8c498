package account_test

import (
	"net/http"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

const (
	smtpUnavailableStatus = 451
	smtpNoMailboxStatus   = 550
)

// waitForRow waits until query, which takes no arguments, returns a row.
func waitForRow(t *testing.T, server *apptest.Server, query string) {
	t.Helper()
	require.Eventually(t, func() bool {
		var exists bool
		return server.DB.QueryRow(t.Context(), "SELECT EXISTS ("+query+")").Scan(&exists) == nil && exists
	}, time.Minute, 20*time.Millisecond, query)
}

func TestLinkForUnknownAddressSignsUpWithoutDisplayName(t *testing.T) {
	server := newServerWithJobs(t)

	result := signInByLink(t, server, "new@example.com")

	user := apptest.Decode[api.User](server.NewClient(result.Token).Get("/me"), http.StatusOK)
	assert.Equal(t, "new@example.com", user.Email)
	assert.Empty(t, user.DisplayName)
	assert.True(t, user.IsEmailVerified)
	assert.False(t, result.IsPasswordCleared)
}

func TestRequestLinkAnswersSameForKnownAndUnknownAddress(t *testing.T) {
	server := apptest.NewServer(t)

	known := requestLink(server, server.SignUp("Nia").User.Email)
	unknown := requestLink(server, "unknown@example.com")

	assert.Equal(t, known.Status, unknown.Status)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestConcurrentVerificationsConsumeLinkOnce(t *testing.T) {
	server := newServerWithJobs(t)
	token := requestLinkToken(t, server, "nia@example.com")

	var successCount atomic.Int32
	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() {
			if verifyLink(server.NewClient(""), token).Status == http.StatusOK {
				successCount.Add(1)
			}
		})
	}
	requests.Wait()

	assert.EqualValues(t, 1, successCount.Load())
}

func TestVerifyLinkRefusesUnknownToken(t *testing.T) {
	verifyLink(apptest.NewServer(t).NewClient(""), "UNKNOWN").RequireError(http.StatusUnauthorized, "link_invalid")
}

func TestLinkExpiresAfter15Minutes(t *testing.T) {
	server := newServerWithJobs(t)
	token := requestLinkToken(t, server, "nia@example.com")
	executeSQL(t, server, "UPDATE email_links SET expires_at = expires_at - interval '15 minutes'")

	verifyLink(server.NewClient(""), token).RequireError(http.StatusUnauthorized, "link_expired")
}

func TestLinkPageOpensApp(t *testing.T) {
	server := newServerWithJobs(t)
	token := requestLinkToken(t, server, "nia@example.com")

	page := server.NewClient("").Get("/auth/link/open?token=" + token)

	assert.Contains(t, string(page.Body), `href="gigbag://sign-in?server=https%3A%2F%2Fgigbag.example.com&amp;token=`+token+`"`)
}

func TestLinkPageConsumesNothing(t *testing.T) {
	server := newServerWithJobs(t)
	token := requestLinkToken(t, server, "nia@example.com")

	server.NewClient("").Get("/auth/link/open?token=" + token).RequireStatus(http.StatusOK)

	verifyLink(server.NewClient(""), token).RequireStatus(http.StatusOK)
}

func TestLinkPageEscapesToken(t *testing.T) {
	page := apptest.NewServer(t).NewClient("").Get("/auth/link/open?token=" + url.QueryEscape(`"><b>&server=x`))

	assert.Contains(t, string(page.Body), "token=%22%3E%3Cb%3E%26server%3Dx")
}

func TestNoTableHoldsLinkToken(t *testing.T) {
	server := newServerWithJobs(t)

	token := requestLinkToken(t, server, "nia@example.com")

	assert.Empty(t, findTablesContaining(t, server, token))
}

func TestFirstLinkFromOwnSessionKeepsPasswordAndSessions(t *testing.T) {
	server := newServerWithJobs(t)

	user := signUpAndConfirm(t, server)

	assert.True(t, apptest.Decode[api.User](user.Get("/me"), http.StatusOK).IsEmailVerified)
	logIn(server, user.User.Email, apptest.Password).RequireStatus(http.StatusOK)
}

func TestFirstLinkWithoutOwnSessionClearsPasswordAndSessions(t *testing.T) {
	server := newServerWithJobs(t)
	for name, caller := range map[string]*apptest.Client{"no session": server.NewClient(""), "another user": server.SignUp("Theo")} {
		user := server.SignUp("Nia")
		socket := user.OpenSocket()

		result := apptest.Decode[api.EmailLinkResult](verifyLink(caller, requestLinkToken(t, server, user.User.Email)), http.StatusOK)

		assert.Equal(t, user.User.ID, result.User.ID, name)
		assert.True(t, result.IsPasswordCleared, name)
		user.Get("/me").RequireStatus(http.StatusUnauthorized)
		socket.RequireClosed(websocket.ClosePolicyViolation)
		logIn(server, user.User.Email, apptest.Password).RequireStatus(http.StatusUnauthorized)
	}
}

func TestLinkForVerifiedAddressKeepsPasswordAndSessions(t *testing.T) {
	server := newServerWithJobs(t)
	user := signUpAndConfirm(t, server)

	result := signInByLink(t, server, user.User.Email)

	assert.True(t, result.User.HasPassword)
	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestLinkIsDeliveredAfterSMTPRecovers(t *testing.T) {
	server := newServerWithJobs(t)
	server.Inbox.RefusalStatus.Store(smtpUnavailableStatus)
	requestLink(server, "nia@example.com").RequireStatus(http.StatusNoContent)
	waitForRow(t, server, "SELECT FROM river_job WHERE kind = 'send_email_link' AND errors IS NOT NULL")

	server.Inbox.RefusalStatus.Store(0)

	verifyLink(server.NewClient(""), readLinkToken(t, server, "nia@example.com", signInSubject)).RequireStatus(http.StatusOK)
}

func TestRefusedRecipientCancelsJobWithoutStoringAddress(t *testing.T) {
	server := newServerWithJobs(t)
	server.Inbox.RefusalStatus.Store(smtpNoMailboxStatus)

	requestLink(server, "nia@example.com").RequireStatus(http.StatusNoContent)

	waitForRow(t, server, "SELECT FROM river_job WHERE kind = 'send_email_link' AND state = 'cancelled'")
	assert.Equal(t, []string{"email_links"}, findTablesContaining(t, server, "nia@example.com"))
}

func TestLinksOlderThanOneDayArePurged(t *testing.T) {
	server := apptest.NewServer(t)
	requestLink(server, "old@example.com").RequireStatus(http.StatusNoContent)
	executeSQL(t, server, "UPDATE email_links SET created_at = created_at - interval '1 day'")
	requestLink(server, "new@example.com").RequireStatus(http.StatusNoContent)

	server.StartJobs()

	waitForRow(t, server, "SELECT FROM river_job WHERE kind = 'purge_email_links' AND state = 'completed'")
	assert.Equal(t, []string{"new@example.com"}, queryValue[[]string](t, server, "SELECT array_agg(email) FROM email_links"))
}
