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
	"golang.org/x/crypto/bcrypt"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
	"gigbag/server/internal/realtime"
	"gigbag/server/internal/session"
)

const maxPasswordBytes = 72

var (
	errEmailTaken         = apierror.New(http.StatusConflict, "email_taken", "email already has an account")
	errInvalidCredentials = apierror.New(http.StatusUnauthorized, "invalid_credentials", "email or password is wrong")
)

type service struct {
	feed     *changefeed.Feed
	hub      *realtime.Hub
	sessions *session.Manager
}

func (s *service) signUp(ctx context.Context, request api.SignUpRequest) (result api.AuthResult, err error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return result, err
	}
	passwordHash, err := hashPassword(request.Password)
	if err != nil {
		return result, err
	}
	err = s.feed.RunTransaction(ctx, func(tx *changefeed.OuterTransaction) error {
		user, err := tx.Queries.CreateUser(ctx, db.CreateUserParams{
			Email: &email, PasswordHash: &passwordHash, DisplayName: strings.TrimSpace(request.DisplayName),
		})
		if errors.Is(err, pgx.ErrNoRows) {
			return errEmailTaken
		}
		if err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		result, err = s.startSession(ctx, tx.Queries, user)
		return err
	})
	return result, err
}

func (s *service) logIn(ctx context.Context, request api.LogInRequest) (api.AuthResult, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return api.AuthResult{}, err
	}
	user, err := s.feed.Queries.GetUserByEmail(ctx, &email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return api.AuthResult{}, fmt.Errorf("load user by email: %w", err)
	}
	if !isPasswordCorrect(user.PasswordHash, request.Password) {
		return api.AuthResult{}, errInvalidCredentials
	}
	return s.startSession(ctx, s.feed.Queries, user)
}

func (s *service) logOut(ctx context.Context, caller session.Session) error {
	if err := s.feed.Queries.DeleteSession(ctx, caller.ID); err != nil {
		return fmt.Errorf("delete session %s: %w", caller.ID, err)
	}
	s.hub.DisconnectSessions(caller.UserID, caller.ID)
	return nil
}

func (s *service) getUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	user, err := s.feed.Queries.GetUser(ctx, userID)
	if err != nil {
		return api.User{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	return toAPIUser(user), nil
}

func (s *service) startSession(ctx context.Context, queries *db.Queries, user db.User) (api.AuthResult, error) {
	token, err := s.sessions.IssueToken(ctx, queries, user.ID)
	return api.AuthResult{Token: token, User: toAPIUser(user)}, err
}

func normalizeEmail(typedEmail string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(typedEmail))
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return "", apierror.NewFieldError("email", "must be an email address")
	}
	return email, nil
}

func hashPassword(password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apierror.NewFieldError("password", fmt.Sprintf("must have at most %d bytes of UTF-8", maxPasswordBytes))
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	return string(hash), err
}

// isPasswordCorrect checks the length itself, because bcrypt compares only the first 72 bytes.
func isPasswordCorrect(passwordHash *string, password string) bool {
	return passwordHash != nil && len(password) <= maxPasswordBytes &&
		bcrypt.CompareHashAndPassword([]byte(*passwordHash), []byte(password)) == nil
}

func toAPIUser(row db.User) api.User {
	return api.User{
		ID:          row.ID,
		Email:       convert.GetOrDefault(row.Email, ""),
		DisplayName: row.DisplayName,
		PhotoURL:    row.PhotoUrl,
		Instruments: row.Instruments,
		Bio:         row.Bio,
		ThemeID:     row.ThemeID,
		DarkMode:    api.DarkMode(row.DarkMode),
		CreatedAt:   row.CreatedAt,
	}
}
