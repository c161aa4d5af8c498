// Package apptest runs the real server on its own PostgreSQL database, and calls it as clients do.
package apptest

import (
	"context"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"gigbag/server/internal/api"
	"gigbag/server/internal/app"
	"gigbag/server/internal/config"
)

// Password is the password of every user that SignUp or CreateUser creates.
const Password = "correct horse battery"

// JSON is a request body.
type JSON = map[string]any

// Setup is what a Server is built from.
type Setup struct {
	Environment map[string]string
	Options     app.Options
}

// Server is a running node. Its job queue runs only after StartJobs.
type Server struct {
	URL string
	App *app.App
	// DB reaches the node's database directly.
	DB    *pgxpool.Pool
	Setup Setup
	// Inbox receives the node's mail.
	Inbox *Inbox

	t testing.TB
}

// NewServer starts a node that stops when the test ends. Each of modifiers may change its Setup.
// The node gets a new database unless a modifier sets DATABASE_URL.
func NewServer(t testing.TB, modifiers ...func(*Setup)) *Server {
	t.Helper()
	inbox := NewInbox(t)
	setup := Setup{Environment: map[string]string{
		"JWT_SECRET": "test-only-secret-0123456789abcdefghij",
		"PUBLIC_URL": "https://gigbag.example.com",
		"SMTP_URL":   inbox.URL,
		"MAIL_FROM":  "gigbag@example.com",

		"STORAGE_DIRECTORY": t.TempDir(),
	}}
	for _, modify := range modifiers {
		modify(&setup)
	}
	if setup.Environment["DATABASE_URL"] == "" {
		setup.Environment["DATABASE_URL"] = CreateDatabase(t)
	}
	settings, err := config.Load(setup.Environment)
	require.NoError(t, err)
	node, err := app.New(context.Background(), settings, setup.Options)
	require.NoError(t, err)
	pool, err := pgxpool.New(context.Background(), settings.DatabaseURL)
	require.NoError(t, err)
	httpServer := httptest.NewServer(node.Handler)
	t.Cleanup(func() {
		httpServer.Close()
		pool.Close()
		require.NoError(t, node.Close(context.Background()))
	})
	return &Server{URL: httpServer.URL, App: node, DB: pool, Setup: setup, Inbox: inbox, t: t}
}

// StartJobs starts the job queue.
func (s *Server) StartJobs() {
	require.NoError(s.t, s.App.Jobs.Start(context.Background()))
}

// NewClient returns a client that sends token, or no Authorization header when token is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// SignUp creates a user with a unique email and returns their client.
func (s *Server) SignUp(displayName string) *Client {
	s.t.Helper()
	body := JSON{"email": uuid.NewString() + "@example.com", "password": Password, "displayName": displayName}
	result := Decode[api.AuthResult](s.NewClient("").Post("/auth/signup", body), http.StatusCreated)
	return &Client{Token: result.Token, User: result.User, server: s}
}

var getPasswordHash = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
})

// CreateUser is SignUp without the confirmation mail and with a cheap password hash, which saves most of a test's CPU time.
func (s *Server) CreateUser(displayName string) *Client {
	s.t.Helper()
	passwordHash, err := getPasswordHash()
	require.NoError(s.t, err)
	email := uuid.NewString() + "@example.com"
	_, err = s.DB.Exec(s.t.Context(), "INSERT INTO users (email, password_hash, display_name) VALUES ($1, $2, $3)", email, string(passwordHash), displayName)
	require.NoError(s.t, err)
	result := Decode[api.AuthResult](s.NewClient("").Post("/auth/login", JSON{"email": email, "password": Password}), http.StatusOK)
	return &Client{Token: result.Token, User: result.User, server: s}
}

// Band is a band with its creator.
type Band struct {
	ID uuid.UUID
	// Path is "/bands/{bandId}".
	Path  string
	Admin *Client
}

// CreateBand creates a user, who creates a band.
func (s *Server) CreateBand() *Band {
	s.t.Helper()
	admin := s.CreateUser("Admin")
	band := Decode[api.Band](admin.Post("/bands", JSON{"name": "Test Band"}), http.StatusCreated)
	return &Band{ID: band.ID, Path: "/bands/" + band.ID.String(), Admin: admin}
}

// GetInviteCode returns the band's current invite code.
func (b *Band) GetInviteCode() string {
	return Decode[api.InviteCode](b.Admin.Get(b.Path+"/invite-code"), http.StatusOK).InviteCode
}

// GetMemberPath returns the path of member's membership.
func (b *Band) GetMemberPath(member *Client) string {
	return b.Path + "/members/" + member.User.ID.String()
}

// AddMember creates a user, who joins the band.
func (b *Band) AddMember(displayName string) *Client {
	member := b.Admin.server.CreateUser(displayName)
	member.Post("/bands/join", JSON{"inviteCode": b.GetInviteCode()}).RequireStatus(http.StatusOK)
	return member
}

// AddAdmin is AddMember followed by a promotion.
func (b *Band) AddAdmin(displayName string) *Client {
	member := b.AddMember(displayName)
	b.Admin.Patch(b.GetMemberPath(member), JSON{"role": "admin"}).RequireStatus(http.StatusOK)
	return member
}

// RemoveMember has the band's creator remove member.
func (b *Band) RemoveMember(member *Client) {
	b.Admin.Delete(b.GetMemberPath(member)).RequireStatus(http.StatusNoContent)
}

// PullChanges returns the page of changes that client gets for cursor, which is empty for a first sync.
func (b *Band) PullChanges(client *Client, cursor string) api.Changes {
	path := b.Path + "/changes"
	if cursor != "" {
		path += "?cursor=" + cursor
	}
	return Decode[api.Changes](client.Get(path), http.StatusOK)
}
