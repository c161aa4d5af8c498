package account

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
	"gigbag/server/internal/session"
)

// The purposes of a link differ only in the text of their mail.
const (
	purposeSignIn       = "sign_in"
	purposeConfirmation = "confirmation"
)

var (
	errLinkInvalid = apierror.New(http.StatusUnauthorized, "link_invalid", "token is unknown or already used")
	errLinkExpired = apierror.New(http.StatusUnauthorized, "link_expired", "token is older than 15 minutes")
)

// requestLink never reads the users table, so neither its response nor its duration reveals an account.
func (s *service) requestLink(ctx context.Context, typedEmail string) error {
	email, err := normalizeEmail(typedEmail)
	if err != nil {
		return err
	}
	return s.Feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		return s.enqueueLink(ctx, outer, email, purposeSignIn)
	})
}

func (s *service) enqueueLink(ctx context.Context, outer *changefeed.OuterTransaction, email, purpose string) error {
	linkID, err := outer.Queries.CreateEmailLink(ctx, db.CreateEmailLinkParams{Email: email, Purpose: purpose})
	if err != nil {
		return fmt.Errorf("create %s link: %w", purpose, err)
	}
	if _, err := s.Jobs.InsertTx(ctx, outer.Tx, sendLinkArgs{LinkID: linkID}, nil); err != nil {
		return fmt.Errorf("enqueue mail of link %s: %w", linkID, err)
	}
	return nil
}

// verifyLink consumes token and signs its address in. caller is the zero Session when the request has none.
func (s *service) verifyLink(ctx context.Context, caller session.Session, token string) (result api.EmailLinkResult, err error) {
	var revokedIDs []uuid.UUID
	err = s.Feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		user, err := consumeLink(ctx, outer, token)
		if err != nil {
			return err
		}
		linkSession, err := resumeOrCreateSession(ctx, outer, user.ID, caller)
		if err != nil {
			return err
		}
		// Anyone can sign up with an address. Its first verified link therefore revokes all earlier credentials.
		if user.EmailVerifiedAt == nil && linkSession != caller {
			result.IsPasswordCleared = user.PasswordHash != nil
			if _, revokedIDs, err = replacePassword(ctx, outer, linkSession, nil); err != nil {
				return err
			}
		}
		if err := outer.Queries.GrantPasswordReset(ctx, linkSession.ID); err != nil {
			return fmt.Errorf("grant password reset to session %s: %w", linkSession.ID, err)
		}
		if user, err = outer.Queries.MarkUserEmailVerified(ctx, user.ID); err != nil {
			return fmt.Errorf("mark email of user %s verified: %w", linkSession.UserID, err)
		}
		result.User = toAPIUser(user)
		result.Token, err = s.Sessions.SignToken(linkSession)
		return err
	})
	if err == nil {
		s.Hub.DisconnectSessions(result.User.ID, revokedIDs...)
	}
	return result, err
}

// consumeLink deletes the link of token and returns the locked user of its address, who may be new.
func consumeLink(ctx context.Context, outer *changefeed.OuterTransaction, token string) (db.User, error) {
	link, err := outer.Queries.ConsumeEmailLink(ctx, hashLinkToken(token))
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return db.User{}, errLinkInvalid
	case err != nil:
		return db.User{}, fmt.Errorf("consume link: %w", err)
	case link.IsExpired:
		return db.User{}, errLinkExpired
	}
	user, err := outer.Queries.LockOrCreateUserByEmail(ctx, &link.Email)
	if err != nil {
		return db.User{}, fmt.Errorf("lock user of link: %w", err)
	}
	return user, nil
}

// resumeOrCreateSession returns caller if it is a session of userID, and otherwise a new session.
func resumeOrCreateSession(ctx context.Context, outer *changefeed.OuterTransaction, userID uuid.UUID, caller session.Session) (session.Session, error) {
	isOwnSession, err := hasSession(ctx, outer, userID, caller.ID)
	if err != nil || isOwnSession {
		return caller, err
	}
	return createSession(ctx, outer, userID)
}

func hashLinkToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
