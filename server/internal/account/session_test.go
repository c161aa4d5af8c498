package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func signUp(server *apptest.Server, email, password, displayName string) apptest.Response {
	return server.NewClient("").Post("/auth/signup", apptest.JSON{"email": email, "password": password, "displayName": displayName})
}

func TestLogInIgnoresCaseAndSpacesOfEmail(t *testing.T) {
	server := apptest.NewServer(t)
	signUp(server, " Nia@Example.com", apptest.Password, "Nia").RequireStatus(http.StatusCreated)

	result := apptest.Decode[api.AuthResult](logIn(server, "NIA@example.COM ", apptest.Password), http.StatusOK)

	assert.Equal(t, "nia@example.com", result.User.Email)
}

func TestSignUpRefusesEmailInUse(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.SignUp("Nia")

	signUp(server, strings.ToUpper(user.User.Email), apptest.Password, "Theo").RequireError(http.StatusConflict, "email_taken")
}

func TestSignUpNamesInvalidField(t *testing.T) {
	server := apptest.NewServer(t)
	for _, testCase := range []struct{ email, password, displayName, expectedField string }{
		{"nia", apptest.Password, "Nia", "email"},
		{"Nia <nia@example.com>", apptest.Password, "Nia", "email"},
		{"nia@example.com\r\nBcc: theo@example.com", apptest.Password, "Nia", "email"},
		{"nia@example.com", "7 chars", "Nia", "password"},
		{"nia@example.com", strings.Repeat("é", 37), "Nia", "password"},
		{"nia@example.com", apptest.Password, "\u00a0", "displayName"},
		{"nia@example.com", apptest.Password, strings.Repeat("n", 41), "displayName"},
	} {
		signUp(server, testCase.email, testCase.password, testCase.displayName).RequireFieldError(testCase.expectedField)
	}
}

func TestLogInRefusesWrongCredentials(t *testing.T) {
	server := apptest.NewServer(t)
	longestPassword := strings.Repeat("p", 72)
	signUp(server, "nia@example.com", longestPassword, "Nia").RequireStatus(http.StatusCreated)

	for _, testCase := range []struct{ email, password string }{
		{"nia@example.com", "wrong password"},
		{"nia@example.com", longestPassword + "p"},
		{"unknown@example.com", longestPassword},
	} {
		logIn(server, testCase.email, testCase.password).RequireError(http.StatusUnauthorized, "invalid_credentials")
	}
}

func TestLogOutRevokesOnlyCallingSession(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.SignUp("Nia")
	secondSession := openSecondSession(server, user)
	socket := user.OpenSocket()

	user.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	user.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	socket.RequireClosed(websocket.ClosePolicyViolation)
	secondSession.Get("/me").RequireStatus(http.StatusOK)
}

func TestLogOutEverywhereRevokesAllSessions(t *testing.T) {
	server := apptest.NewServer(t)
	user := server.SignUp("Nia")
	secondSession := openSecondSession(server, user)
	socket := secondSession.OpenSocket()

	user.Post("/auth/logout-all", nil).RequireStatus(http.StatusNoContent)

	user.Get("/me").RequireStatus(http.StatusUnauthorized)
	secondSession.Get("/me").RequireStatus(http.StatusUnauthorized)
	socket.RequireClosed(websocket.ClosePolicyViolation)
}
