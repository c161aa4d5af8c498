package account

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
	"gigbag/server/internal/session"
)

const maxPasswordBytes = 72

// The status is not 401, which clients take to mean that the session is revoked.
var errWrongPassword = apierror.New(http.StatusForbidden, "wrong_password", "currentPassword is missing or wrong")

// setPassword replaces the caller's password and revokes their other sessions.
func (s *service) setPassword(ctx context.Context, caller session.Session, request api.SetPasswordRequest) (user db.User, err error) {
	// Both bcrypt calls run before the transaction, so that it holds its connection and lock briefly.
	passwordHash, err := hashPassword(request.Password)
	if err != nil {
		return user, err
	}
	checkedUser, err := loadUser(ctx, s.Feed.Queries, caller.UserID)
	if err != nil {
		return user, err
	}
	isAuthorized := checkedUser.PasswordHash == nil ||
		request.CurrentPassword != nil && isPasswordCorrect(checkedUser.PasswordHash, *request.CurrentPassword)

	var revokedIDs []uuid.UUID
	err = s.Feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		if err := lockCaller(ctx, outer, caller); err != nil {
			return err
		}
		resetCount, err := outer.Queries.ConsumePasswordReset(ctx, caller.ID)
		if err != nil {
			return fmt.Errorf("consume password reset of session %s: %w", caller.ID, err)
		}
		if !isAuthorized && resetCount == 0 {
			return errWrongPassword
		}
		user, revokedIDs, err = replacePassword(ctx, outer, caller, &passwordHash)
		return err
	})
	if err == nil {
		s.Hub.DisconnectSessions(caller.UserID, revokedIDs...)
	}
	return user, err
}

// lockCaller locks the user and returns ErrUnauthenticated if caller was revoked during the wait.
func lockCaller(ctx context.Context, outer *changefeed.OuterTransaction, caller session.Session) error {
	if err := outer.LockUser(ctx, caller.UserID); err != nil {
		return err
	}
	isActive, err := hasSession(ctx, outer, caller.UserID, caller.ID)
	if err == nil && !isActive {
		return apierror.ErrUnauthenticated
	}
	return err
}

// replacePassword stores passwordHash, which is nil for no password, and revokes every session except keptSession.
func replacePassword(
	ctx context.Context, outer *changefeed.OuterTransaction, keptSession session.Session, passwordHash *string,
) (user db.User, revokedIDs []uuid.UUID, err error) {
	user, err = outer.Queries.SetUserPasswordHash(ctx, db.SetUserPasswordHashParams{ID: keptSession.UserID, PasswordHash: passwordHash})
	if err != nil {
		return user, nil, fmt.Errorf("set password of user %s: %w", keptSession.UserID, err)
	}
	revokedIDs, err = deleteSessions(ctx, outer.Queries, keptSession.UserID, keptSession.ID)
	return user, revokedIDs, err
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

func hasSamePassword(left, right db.User) bool {
	return convert.GetOrDefault(left.PasswordHash, "") == convert.GetOrDefault(right.PasswordHash, "")
}
