package calendar

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
)

func (s *service) getSubscription(ctx context.Context, member changefeed.Member) (api.CalendarSubscription, error) {
	token, err := s.feed.Queries.GetCalendarSubscriptionToken(ctx, db.GetCalendarSubscriptionTokenParams{
		BandID: member.BandID, UserID: member.UserID,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.CalendarSubscription{}, nil
	}
	if err != nil {
		return api.CalendarSubscription{}, fmt.Errorf("load calendar subscription of user %s: %w", member.UserID, err)
	}
	return toAPISubscription(token), nil
}

func (s *service) replaceSubscription(ctx context.Context, member changefeed.Member) (api.CalendarSubscription, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.CalendarSubscription, error) {
		token := rand.Text()
		return toAPISubscription(token), tx.Queries.SaveCalendarSubscription(ctx, db.SaveCalendarSubscriptionParams{
			BandID: member.BandID, UserID: member.UserID, Token: token,
		})
	})
}

func revokeSubscription(ctx context.Context, queries *db.Queries, member changefeed.Member) error {
	err := queries.DeleteCalendarSubscription(ctx, db.DeleteCalendarSubscriptionParams{BandID: member.BandID, UserID: member.UserID})
	if err != nil {
		return fmt.Errorf("delete calendar subscription of user %s: %w", member.UserID, err)
	}
	return nil
}

func toAPISubscription(token string) api.CalendarSubscription {
	return api.CalendarSubscription{FeedPath: new("/calendar-feeds/" + token + "/calendar.ics")}
}
