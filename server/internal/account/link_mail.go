package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/db"
	"gigbag/server/internal/mail"
)

const linkFooter = "The link works once, for 15 minutes. If you didn't ask for it, you can ignore this email."

var linkMessagesByPurpose = map[string]mail.Message{
	purposeSignIn: {
		Subject:     "Your Gigbag sign-in link",
		Text:        "Open this link on your phone to sign in to Gigbag.",
		ActionLabel: "Sign in to Gigbag",
		Footer:      linkFooter,
	},
	purposeConfirmation: {
		Subject:     "Confirm your email for Gigbag",
		Text:        "Welcome to Gigbag. Open this link on the phone you signed up with to confirm your email address.",
		ActionLabel: "Confirm my email",
		Footer:      linkFooter,
	},
}

// sendLinkArgs holds no address and no token, because River keeps finished jobs.
type sendLinkArgs struct {
	LinkID uuid.UUID `json:"linkId"`
}

func (sendLinkArgs) Kind() string { return "send_email_link" }

type purgeLinksArgs struct{}

func (purgeLinksArgs) Kind() string { return "purge_email_links" }

func (s *service) purgeLinks(ctx context.Context, _ purgeLinksArgs) error {
	return s.Feed.Queries.DeleteStaleEmailLinks(ctx)
}

// sendLink generates the token and mails it. Each attempt replaces the token of the previous one.
func (s *service) sendLink(ctx context.Context, args sendLinkArgs) error {
	token := rand.Text()
	link, err := s.Feed.Queries.SetEmailLinkToken(ctx, db.SetEmailLinkTokenParams{ID: args.LinkID, TokenHash: hashLinkToken(token)})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil // The link is used or purged, or its account is deleted.
	}
	if err != nil {
		return fmt.Errorf("set token of link %s: %w", args.LinkID, err)
	}
	message := linkMessagesByPurpose[link.Purpose]
	message.To, message.ActionURL = link.Email, s.PublicURL+"/auth/link/open?token="+token
	return s.Mail.Send(ctx, message)
}
