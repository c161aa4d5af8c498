package notification

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
	"gigbag/server/internal/jobs"
	"gigbag/server/internal/mail"
	"gigbag/server/internal/realtime"
)

type service struct {
	feed       *changefeed.Feed
	queue      *jobs.Queue
	mailSender *mail.Sender
	pushSender PushSender
}

// createNotifications stores notice for the users whose settings and mutes allow it, and enqueues its deliveries.
func (s *service) createNotifications(ctx context.Context, tx *changefeed.Transaction, notice changefeed.Notice) error {
	bandID := tx.Member.BandID
	recipientIDs, err := tx.Queries.CreateNotifications(ctx, db.CreateNotificationsParams{
		BandID:     bandID,
		Kind:       string(notice.Kind),
		ActorID:    tx.Member.UserID,
		SubjectID:  notice.SubjectID,
		EventTitle: notice.EventTitle,
		Version:    tx.Version,
		UserIds:    notice.UserIDs,
		ChannelID:  notice.ChannelID,
	})
	if err != nil {
		return fmt.Errorf("create %s notifications for %s: %w", notice.Kind, notice.SubjectID, err)
	}
	tx.Publish(recipientIDs, realtime.Event{Type: "notification.new", Payload: api.BandChangedEvent{BandID: bandID, Version: tx.Version}})

	var deliveries []river.InsertManyParams
	for _, userID := range notice.UserIDs {
		if s.pushSender != nil && slices.Contains(recipientIDs, userID) {
			deliveries = append(deliveries, river.InsertManyParams{Args: pushArgs{BandID: bandID, UserID: userID, Version: tx.Version}})
		}
		if notice.Kind == api.NotificationKindAnnouncement {
			deliveries = append(deliveries, river.InsertManyParams{Args: mailArgs{BandID: bandID, UserID: userID, AnnouncementID: notice.SubjectID}})
		}
	}
	if len(deliveries) == 0 {
		return nil
	}
	if _, err := s.queue.InsertManyTx(ctx, tx.Tx, deliveries); err != nil {
		return fmt.Errorf("enqueue %d deliveries for %s: %w", len(deliveries), notice.SubjectID, err)
	}
	return nil
}

func (s *service) listNotifications(ctx context.Context, params db.ListNotificationsParams) ([]api.Notification, error) {
	rows, err := s.feed.Queries.ListNotifications(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list notifications of user %s in band %s: %w", params.UserID, params.BandID, err)
	}
	slices.Reverse(rows)
	return convert.MapSlice(rows, func(row db.ListNotificationsRow) api.Notification {
		return api.Notification{
			ID:        row.ID,
			BandID:    row.BandID,
			UserID:    row.UserID,
			Kind:      api.NotificationKind(row.Kind),
			ActorID:   row.ActorID,
			SubjectID: row.SubjectID,
			ChannelID: row.ChannelID,
			ParentID:  row.ParentID,
			Text:      row.Text,
		}
	}), nil
}

func loadLastVersion(ctx context.Context, queries *db.Queries, member changefeed.Member, changes *api.Changes) (err error) {
	changes.LastNotificationVersion, err = queries.GetLastNotificationVersion(ctx, db.GetLastNotificationVersionParams{
		BandID: member.BandID, UserID: member.UserID,
	})
	return err
}

// EraseMemberData deletes the notifications of the actor of tx, whose account is deleted.
func EraseMemberData(ctx context.Context, tx *changefeed.Transaction) error {
	return tx.Queries.DeleteNotificationsOfMember(ctx, db.DeleteNotificationsOfMemberParams{BandID: tx.Member.BandID, UserID: tx.Member.UserID})
}

// EraseSettings deletes the notification settings of userID, whose account is deleted.
func EraseSettings(ctx context.Context, outer *changefeed.OuterTransaction, userID uuid.UUID) error {
	return outer.Queries.DeleteNotificationSettings(ctx, userID)
}
