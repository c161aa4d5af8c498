package account_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"

	"gigbag/server/internal/apptest"
)

func setPassword(client *apptest.Client, currentPassword any) apptest.Response {
	return client.Put("/me/password", apptest.JSON{"currentPassword": currentPassword, "password": newPassword})
}

func TestSetPasswordReplacesPassword(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.SignUp("Nia")

	setPassword(user, apptest.Password).RequireStatus(http.StatusOK)

	logIn(server, user.User.Email, newPassword).RequireStatus(http.StatusOK)
	logIn(server, user.User.Email, apptest.Password).RequireStatus(http.StatusUnauthorized)
}

func TestSetPasswordRevokesOtherSessions(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.SignUp("Nia")
	secondSession := openSecondSession(server, user)
	socket := secondSession.OpenSocket()

	setPassword(user, apptest.Password).RequireStatus(http.StatusOK)

	user.Get("/me").RequireStatus(http.StatusOK)
	secondSession.Get("/me").RequireStatus(http.StatusUnauthorized)
	socket.RequireClosed(websocket.ClosePolicyViolation)
}

func TestSetPasswordRequiresCurrentPassword(t *testing.T) {
	user := apptest.NewServer(t).SignUp("Nia")

	for _, currentPassword := range []any{nil, "", "wrong password"} {
		setPassword(user, currentPassword).RequireError(http.StatusForbidden, "wrong_password")
	}
}

func TestLinkSessionOmitsCurrentPasswordOnce(t *testing.T) {
	server := newServerWithJobs(t)
	linkSession := server.NewClient(signInByLink(t, server, signUpAndConfirm(t, server).User.Email).Token)

	setPassword(linkSession, nil).RequireStatus(http.StatusOK)
	setPassword(linkSession, nil).RequireError(http.StatusForbidden, "wrong_password")
}

func TestLinkSessionNeedsCurrentPasswordAfter15Minutes(t *testing.T) {
	server := newServerWithJobs(t)
	linkSession := server.NewClient(signInByLink(t, server, signUpAndConfirm(t, server).User.Email).Token)
	executeSQL(t, server, "UPDATE sessions SET password_reset_expires_at = password_reset_expires_at - interval '15 minutes'")

	setPassword(linkSession, nil).RequireError(http.StatusForbidden, "wrong_password")
}

func TestAccountWithoutPasswordSetsOneAtAnyTime(t *testing.T) {
	server := newServerWithJobs(t)
	linkSession := server.NewClient(signInByLink(t, server, "nia@example.com").Token)
	executeSQL(t, server, "UPDATE sessions SET password_reset_expires_at = NULL")

	setPassword(linkSession, nil).RequireStatus(http.StatusOK)
}
