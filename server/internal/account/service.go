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
	err = s.Feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		user, err := outer.Queries.CreateUser(ctx, db.CreateUserParams{Email: &email, PasswordHash: &passwordHash, DisplayName: displayName})
		if errors.Is(err, pgx.ErrNoRows) {
			return errEmailTaken
		}
		if err != nil {
			return fmt.Errorf("create user: %w", err)
		}
		if err := s.enqueueLink(ctx, outer, email, purposeConfirmation); err != nil {
			return err
		}
		result, err = s.startSession(ctx, outer, user)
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
	err = s.Feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		lockedUser, err := lockUser(ctx, outer, user.ID)
		if err != nil {
			return err
		}
		// A password that was replaced while bcrypt ran must not start a session after the revocation.
		if !hasSamePassword(lockedUser, user) {
			return errInvalidCredentials
		}
		result, err = s.startSession(ctx, outer, lockedUser)
		return err
	})
	return result, err
}

func loadUser(ctx context.Context, queries *db.Queries, userID uuid.UUID) (db.User, error) {
	user, err := queries.GetUser(ctx, userID)
	if err != nil {
		return db.User{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	return user, nil
}

func lockUser(ctx context.Context, outer *changefeed.OuterTransaction, userID uuid.UUID) (db.User, error) {
	if err := outer.LockUser(ctx, userID); err != nil {
		return db.User{}, err
	}
	return loadUser(ctx, outer.Queries, userID)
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
