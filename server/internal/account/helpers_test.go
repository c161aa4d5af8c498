package account_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

const (
	signInSubject       = "Your Gigbag sign-in link"
	confirmationSubject = "Confirm your email for Gigbag"
	newPassword         = "a brand new password"
)

var linkPattern = regexp.MustCompile(`https://gigbag\.example\.com/auth/link/open\?token=(\w+)`)

func newServerWithJobs(t *testing.T) *apptest.Server {
	server := apptest.NewServer(t)
	server.StartJobs()
	return server
}

func readLinkToken(t *testing.T, server *apptest.Server, email, subject string) string {
	t.Helper()
	match := linkPattern.FindStringSubmatch(server.Inbox.ReadMail(email, subject).Text)
	require.NotNil(t, match)
	return match[1]
}

func requestLink(server *apptest.Server, email string) apptest.Response {
	return server.NewClient("").Post("/auth/link", apptest.JSON{"email": email})
}

func requestLinkToken(t *testing.T, server *apptest.Server, email string) string {
	t.Helper()
	requestLink(server, email).RequireStatus(http.StatusNoContent)
	return readLinkToken(t, server, email, signInSubject)
}

func verifyLink(client *apptest.Client, token string) apptest.Response {
	return client.Post("/auth/link/verify", apptest.JSON{"token": token})
}

// signInByLink verifies a new link without a session, as a second device does.
func signInByLink(t *testing.T, server *apptest.Server, email string) api.EmailLinkResult {
	t.Helper()
	return apptest.Decode[api.EmailLinkResult](verifyLink(server.NewClient(""), requestLinkToken(t, server, email)), http.StatusOK)
}

func signUpAndConfirm(t *testing.T, server *apptest.Server) *apptest.Client {
	t.Helper()
	user := server.SignUp("Nia")
	verifyLink(user, readLinkToken(t, server, user.User.Email, confirmationSubject)).RequireStatus(http.StatusOK)
	return user
}

func logIn(server *apptest.Server, email, password string) apptest.Response {
	return server.NewClient("").Post("/auth/login", apptest.JSON{"email": email, "password": password})
}

func openSecondSession(server *apptest.Server, user *apptest.Client) *apptest.Client {
	return server.NewClient(apptest.Decode[api.AuthResult](logIn(server, user.User.Email, apptest.Password), http.StatusOK).Token)
}

func executeSQL(t *testing.T, server *apptest.Server, statement string) {
	t.Helper()
	_, err := server.DB.Exec(t.Context(), statement)
	require.NoError(t, err)
}

func queryValue[Value any](t *testing.T, server *apptest.Server, query string, args ...any) (value Value) {
	t.Helper()
	require.NoError(t, server.DB.QueryRow(t.Context(), query, args...).Scan(&value))
	return value
}

func findMember(t *testing.T, members []api.Member, user *apptest.Client) api.Member {
	t.Helper()
	for _, member := range members {
		if member.UserID == user.User.ID {
			return member
		}
	}
	require.FailNow(t, "members lacks the user", "user %s", user.User.ID)
	return api.Member{}
}

// findTablesContaining returns the tables, River's included, that have text in any column of any row.
func findTablesContaining(t *testing.T, server *apptest.Server, text string) (matches []string) {
	t.Helper()
	for _, table := range queryValue[[]string](t, server, "SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public'") {
		query := "SELECT EXISTS (SELECT FROM " + table + " AS record WHERE strpos(lower(record::text), lower($1)) > 0)"
		if queryValue[bool](t, server, query, text) {
			matches = append(matches, table)
		}
	}
	return matches
}
