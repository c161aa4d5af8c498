// Package session issues and verifies session tokens. A token is a JWT that names a session row,
// so deleting the row revokes the token at once.
package session

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/db"
)

// Session identifies the caller.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

type contextKey struct{}

// NewContext returns a copy of ctx that carries session.
func NewContext(ctx context.Context, session Session) context.Context {
	return context.WithValue(ctx, contextKey{}, session)
}

// FromContext returns the caller's session, or the zero Session when ctx has none.
func FromContext(ctx context.Context) Session {
	session, _ := ctx.Value(contextKey{}).(Session)
	return session
}

type claims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
	UserID    uuid.UUID `json:"uid"`
}

// Manager issues and verifies tokens.
type Manager struct {
	queries *db.Queries
	secret  []byte
}

// NewManager returns a Manager that signs with secret.
func NewManager(queries *db.Queries, secret string) *Manager {
	return &Manager{queries: queries, secret: []byte(secret)}
}

// SignToken returns the token of session, which is valid while the session's row exists.
func (m *Manager) SignToken(session Session) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims{SessionID: session.ID, UserID: session.UserID}).SignedString(m.secret)
}

// VerifyToken returns the session of token, or ErrUnauthenticated or ErrAccountDeleted.
func (m *Manager) VerifyToken(ctx context.Context, token string) (Session, error) {
	var parsed claims
	getKey := func(*jwt.Token) (any, error) { return m.secret, nil }
	if _, err := jwt.ParseWithClaims(token, &parsed, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return Session{}, apierror.ErrUnauthenticated
	}
	status, err := m.queries.GetSessionStatus(ctx, db.GetSessionStatusParams{SessionID: parsed.SessionID, UserID: parsed.UserID})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return Session{}, apierror.ErrUnauthenticated
	case err != nil:
		return Session{}, fmt.Errorf("load session %s: %w", parsed.SessionID, err)
	case status.IsAccountDeleted:
		return Session{}, apierror.ErrAccountDeleted
	case !status.IsActive:
		return Session{}, apierror.ErrUnauthenticated
	}
	return Session{ID: parsed.SessionID, UserID: parsed.UserID}, nil
}
