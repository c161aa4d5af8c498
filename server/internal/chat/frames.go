package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/realtime"
	"gigbag/server/internal/session"
)

// getFrameSender returns the caller as a member of bandID, unverified: each handler's own query checks the membership.
func getFrameSender(ctx context.Context, bandID uuid.UUID) changefeed.Member {
	return changefeed.Member{BandID: bandID, UserID: session.FromContext(ctx).UserID}
}

func (s *service) handleSendFrame(ctx context.Context, frame api.SendMessageFrame) (*realtime.Event, error) {
	message, _, err := s.sendMessage(ctx, getFrameSender(ctx, frame.BandID), frame.ChannelID, api.SendMessageRequest{
		ID: frame.ID, Text: frame.Text, ParentID: frame.ParentID, AttachmentIds: frame.AttachmentIds, Card: frame.Card,
	})
	return &realtime.Event{Type: "ack", Payload: message}, err
}

func (s *service) handleReadFrame(ctx context.Context, frame api.ReadFrame) (*realtime.Event, error) {
	return nil, s.advanceReadMark(ctx, getFrameSender(ctx, frame.BandID), frame.ChannelID, frame.MessageID)
}

func (s *service) handleTypingFrame(ctx context.Context, frame api.TypingFrame) (*realtime.Event, error) {
	sender := getFrameSender(ctx, frame.BandID)
	recipientIDs, err := s.loadRecipients(ctx, sender, frame.ChannelID)
	if err != nil {
		return nil, err
	}
	otherIDs := slices.DeleteFunc(recipientIDs, func(userID uuid.UUID) bool { return userID == sender.UserID })
	s.hub.Publish(otherIDs, realtime.Event{Type: "typing", Payload: api.TypingEvent{
		BandID: frame.BandID, ChannelID: frame.ChannelID, ParentID: frame.ParentID, UserID: sender.UserID,
	}})
	return nil, nil
}
