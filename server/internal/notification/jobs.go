package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/db"
	"gigbag/server/internal/mail"
)

const cleanupInterval = time.Hour

type pushArgs struct {
	BandID  uuid.UUID `json:"bandId"`
	UserID  uuid.UUID `json:"userId"`
	Version int64     `json:"version"`
}

func (pushArgs) Kind() string { return "send_push" }

type mailArgs struct {
	BandID         uuid.UUID `json:"bandId"`
	UserID         uuid.UUID `json:"userId"`
	AnnouncementID uuid.UUID `json:"announcementId"`
}

func (mailArgs) Kind() string { return "mail_announcement" }

type cleanupArgs struct{}

func (cleanupArgs) Kind() string { return "delete_expired_notifications" }

// listPushTokens returns the tokens that reach userID. There are none without a provider or a membership.
func (s *service) listPushTokens(ctx context.Context, bandID, userID uuid.UUID) ([]string, error) {
	if s.pushSender == nil {
		return nil, nil
	}
	tokens, err := s.feed.Queries.ListPushTokensOfMember(ctx, db.ListPushTokensOfMemberParams{BandID: bandID, UserID: userID})
	if err != nil {
		return nil, fmt.Errorf("list push tokens of user %s: %w", userID, err)
	}
	return tokens, nil
}

func (s *service) sendPush(ctx context.Context, args pushArgs) error {
	tokens, err := s.listPushTokens(ctx, args.BandID, args.UserID)
	if err != nil || len(tokens) == 0 {
		return err
	}
	notifications, err := s.listNotifications(ctx, db.ListNotificationsParams{
		BandID: args.BandID, UserID: args.UserID, AfterVersion: args.Version - 1, MaxVersion: args.Version,
	})
	for _, notification := range notifications {
		for _, token := range tokens {
			err = errors.Join(err, s.pushSender.SendPush(ctx, token, notification))
		}
	}
	return err
}

// mailAnnouncement mails a member whom no push can reach.
func (s *service) mailAnnouncement(ctx context.Context, args mailArgs) error {
	tokens, err := s.listPushTokens(ctx, args.BandID, args.UserID)
	if err != nil || len(tokens) > 0 {
		return err
	}
	row, err := s.feed.Queries.GetAnnouncementMail(ctx, db.GetAnnouncementMailParams{AnnouncementID: args.AnnouncementID, UserID: args.UserID})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("load mail of announcement %s: %w", args.AnnouncementID, err)
	}
	return s.mailSender.Send(ctx, mail.Message{
		To:      row.Email,
		Subject: fmt.Sprintf("%s: announcement from %s", row.BandName, row.AuthorName),
		Text:    row.Text,
		Footer:  "To stop these emails, open Gigbag and go to Settings, then Notifications.",
	})
}

func (s *service) deleteExpired(ctx context.Context, _ cleanupArgs) error {
	return s.feed.Queries.DeleteExpiredNotifications(ctx)
}
