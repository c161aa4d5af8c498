package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/mail"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
	"gigbag/server/internal/session"
)

var (
	errEmailTaken         = apierror.New(http.StatusConflict, "email_taken", "email already has an account")
	errInvalidCredentials = apierror.New(http.StatusUnauthorized, "invalid_credentials", "email or password is wrong")
)

type service struct{ Dependencies }

func (s *service) signUp(ctx context.Context, request api.SignUpRequest) (result api.AuthResult, err error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return result, err
	}
	displayName := convert.CollapseSpaces(request.DisplayName)
	passwordHash, err := hashPassword(request.Password)
	if err != nil {
		return result, err
	}
	err = s.Feed.RunTransaction(ctx, func(tx *changefeed.OuterTransaction) error {
		user, err := tx.Queries.CreateUser(ctx, db.CreateUserParams{Email: &email, PasswordHash: &passwordHash, DisplayName: displayName})
		if errors.Is(err, pgx.ErrNoRows) {
			return errEmailTaken
		}
		if err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		if err := s.enqueueLink(ctx, tx, email, purposeConfirmation); err != nil {
			return err
		}
		result, err = s.startSession(ctx, tx, user)
		return err
	})
	return result, err
}

func (s *service) logIn(ctx context.Context, request api.LogInRequest) (result api.AuthResult, err error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return result, err
	}
	user, err := s.Feed.Queries.GetUserByEmail(ctx, &email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return result, fmt.Errorf("load user by email: %w", err)
	}
	if !isPasswordCorrect(user.PasswordHash, request.Password) {
		return result, errInvalidCredentials
	}
	err = s.Feed.RunTransaction(ctx, func(tx *changefeed.OuterTransaction) error {
		lockedUser, err := lockUser(ctx, tx, user.ID)
		if err != nil {
			return err
		}
		// A password that was replaced while bcrypt ran must not start a session after the revocation.
		if !hasSamePassword(lockedUser, user) {
			return errInvalidCredentials
		}
		result, err = s.startSession(ctx, tx, lockedUser)
		return err
	})
	return result, err
}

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

func (s *service) startSession(ctx context.Context, tx *changefeed.OuterTransaction, user db.User) (api.AuthResult, error) {
	started, err := createSession(ctx, tx, user.ID)
	if err != nil {
		return api.AuthResult{}, err
	}
	token, err := s.Sessions.SignToken(started)
	return api.AuthResult{Token: token, User: toAPIUser(user)}, err
}

func createSession(ctx context.Context, tx *changefeed.OuterTransaction, userID uuid.UUID) (session.Session, error) {
	sessionID, err := tx.Queries.CreateSession(ctx, userID)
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
func hasSession(ctx context.Context, tx *changefeed.OuterTransaction, userID, sessionID uuid.UUID) (bool, error) {
	exists, err := tx.Queries.HasSession(ctx, db.HasSessionParams{ID: sessionID, UserID: userID})
	if err != nil {
		return false, fmt.Errorf("load session %s: %w", sessionID, err)
	}
	return exists, nil
}

func loadUser(ctx context.Context, queries *db.Queries, userID uuid.UUID) (db.User, error) {
	user, err := queries.GetUser(ctx, userID)
	if err != nil {
		return db.User{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	return user, nil
}

func lockUser(ctx context.Context, tx *changefeed.OuterTransaction, userID uuid.UUID) (db.User, error) {
	if err := tx.LockUser(ctx, userID); err != nil {
		return db.User{}, err
	}
	return loadUser(ctx, tx.Queries, userID)
}

func normalizeEmail(typedEmail string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(typedEmail))
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return "", apierror.NewFieldError("email", "must be an email address")
	}
	return email, nil
}

func toAPIUser(row db.User) api.User {
	return api.User{
		ID:              row.ID,
		Email:           convert.GetOrDefault(row.Email, ""),
		IsEmailVerified: row.EmailVerifiedAt != nil,
		HasPassword:     row.PasswordHash != nil,
		DisplayName:     row.DisplayName,
		PhotoURL:        row.PhotoUrl,
		Instruments:     row.Instruments,
		Bio:             row.Bio,
		ThemeID:         row.ThemeID,
		DarkMode:        api.DarkMode(row.DarkMode),
		CreatedAt:       row.CreatedAt,
	}
}
