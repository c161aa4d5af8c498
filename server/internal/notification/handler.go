// Package notification selects the recipients of a notification, and delivers it by socket, pull, push and mail.
package notification

import (
	"context"
	"errors"
	"fmt"
	"math"

	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
	"gigbag/server/internal/jobs"
	"gigbag/server/internal/mail"
	"gigbag/server/internal/session"
)

// PushSender delivers through a push provider.
type PushSender interface {
	// SendPush may be called again with the same notification, which the app shows once.
	SendPush(ctx context.Context, pushToken string, notification api.Notification) error
}

// NotificationHandler serves the notification, settings and push token routes.
type NotificationHandler struct{ service *service }

// NewHandler registers the feature with feed and queue. pushSender is nil without a push provider.
func NewHandler(feed *changefeed.Feed, queue *jobs.Queue, mailSender *mail.Sender, pushSender PushSender) *NotificationHandler {
	service := &service{feed: feed, queue: queue, mailSender: mailSender, pushSender: pushSender}
	feed.RegisterNotifier(service.createNotifications)
	feed.RegisterSummaryLoader(loadLastVersion)
	jobs.RegisterWorker(queue, service.sendPush)
	jobs.RegisterWorker(queue, service.mailAnnouncement)
	jobs.RegisterPeriodicWorker(queue, cleanupInterval, service.deleteExpired)
	return &NotificationHandler{service: service}
}

func (h *NotificationHandler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	items, err := h.service.listNotifications(ctx, db.ListNotificationsParams{
		BandID: request.BandID, UserID: session.FromContext(ctx).UserID, AfterVersion: request.Params.AfterVersion, MaxVersion: math.MaxInt64,
	})
	return api.ListNotifications200JSONResponse{Items: items}, err
}

func (h *NotificationHandler) GetNotificationSettings(ctx context.Context, _ api.GetNotificationSettingsRequestObject) (api.GetNotificationSettingsResponseObject, error) {
	row, err := h.service.feed.Queries.GetNotificationSettings(ctx, session.FromContext(ctx).UserID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.GetNotificationSettings200JSONResponse{
			Announcements: true, DirectMessages: true, Mentions: true, Replies: true, EventChanges: true, AnnouncementEmails: true,
		}, nil
	}
	return api.GetNotificationSettings200JSONResponse{
		Announcements:      row.Announcements,
		DirectMessages:     row.DirectMessages,
		Mentions:           row.Mentions,
		Replies:            row.Replies,
		EventChanges:       row.EventChanges,
		AnnouncementEmails: row.AnnouncementEmails,
	}, err
}

func (h *NotificationHandler) SetNotificationSettings(ctx context.Context, request api.SetNotificationSettingsRequestObject) (api.SetNotificationSettingsResponseObject, error) {
	settings := *request.Body
	err := h.service.feed.Queries.SetNotificationSettings(ctx, db.SetNotificationSettingsParams{
		UserID:             session.FromContext(ctx).UserID,
		Announcements:      settings.Announcements,
		DirectMessages:     settings.DirectMessages,
		Mentions:           settings.Mentions,
		Replies:            settings.Replies,
		EventChanges:       settings.EventChanges,
		AnnouncementEmails: settings.AnnouncementEmails,
	})
	return api.SetNotificationSettings200JSONResponse(settings), err
}

func (h *NotificationHandler) SetPushToken(ctx context.Context, request api.SetPushTokenRequestObject) (api.SetPushTokenResponseObject, error) {
	sessionID := session.FromContext(ctx).ID
	err := h.service.feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		if err := outer.Queries.DeletePushTokenOfSession(ctx, sessionID); err != nil {
			return fmt.Errorf("delete push token of session %s: %w", sessionID, err)
		}
		return outer.Queries.SetPushToken(ctx, db.SetPushTokenParams{SessionID: sessionID, Token: request.Body.PushToken})
	})
	return api.SetPushToken204Response{}, err
}
