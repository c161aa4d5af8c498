package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
	"gigbag/server/internal/session"
)

func (s *service) logOut(ctx context.Context, caller session.Session) error {
	if err := s.Feed.Queries.DeleteSession(ctx, caller.ID); err != nil {
		return fmt.Errorf("delete session %s: %w", caller.ID, err)
	}
	s.Hub.DisconnectSessions(caller.UserID, caller.ID)
	return nil
}

func (s *service) logOutEverywhere(ctx context.Context, userID uuid.UUID) error {
	revokedIDs, err := deleteSessions(ctx, s.Feed.Queries, userID, uuid.Nil)
	if err != nil {
		return err
	}
	s.Hub.DisconnectSessions(userID, revokedIDs...)
	return nil
}

func (s *service) startSession(ctx context.Context, outer *changefeed.OuterTransaction, user db.User) (api.AuthResult, error) {
	started, err := createSession(ctx, outer, user.ID)
	if err != nil {
		return api.AuthResult{}, err
	}
	token, err := s.Sessions.SignToken(started)
	return api.AuthResult{Token: token, User: toAPIUser(user)}, err
}

func createSession(ctx context.Context, outer *changefeed.OuterTransaction, userID uuid.UUID) (session.Session, error) {
	sessionID, err := outer.Queries.CreateSession(ctx, userID)
	if err != nil {
		return session.Session{}, fmt.Errorf("create session for user %s: %w", userID, err)
	}
	return session.Session{ID: sessionID, UserID: userID}, nil
}

// deleteSessions revokes the sessions of userID except keptSessionID, which may be uuid.Nil.
// The caller closes the sockets of the returned IDs after the commit.
func deleteSessions(ctx context.Context, queries *db.Queries, userID, keptSessionID uuid.UUID) ([]uuid.UUID, error) {
	revokedIDs, err := queries.DeleteOtherSessions(ctx, db.DeleteOtherSessionsParams{UserID: userID, KeptSessionID: keptSessionID})
	if err != nil {
		return nil, fmt.Errorf("delete sessions of user %s: %w", userID, err)
	}
	return revokedIDs, nil
}

// hasSession reports whether sessionID is an unrevoked session of userID.
func hasSession(ctx context.Context, outer *changefeed.OuterTransaction, userID, sessionID uuid.UUID) (bool, error) {
	exists, err := outer.Queries.HasSession(ctx, db.HasSessionParams{ID: sessionID, UserID: userID})
	if err != nil {
		return false, fmt.Errorf("load session %s: %w", sessionID, err)
	}
	return exists, nil
}
