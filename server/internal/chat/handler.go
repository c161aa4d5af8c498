// Package chat manages channels, DMs, messages, read marks and typing.
package chat

import (
	"context"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/realtime"
)

// Attachments is the part of the file feature that messages use.
type Attachments struct {
	// Attach makes fileIDs visible to the readers of channelID. It returns a 400 unless they are the actor's unsent uploads.
	Attach          func(ctx context.Context, tx *changefeed.Transaction, channelID uuid.UUID, fileIDs []uuid.UUID) error
	Delete          func(ctx context.Context, tx *changefeed.Transaction, fileIDs []uuid.UUID) error
	DeleteOfChannel func(ctx context.Context, tx *changefeed.Transaction, channelID uuid.UUID) error
}

type service struct {
	attachments Attachments
	feed        *changefeed.Feed
	hub         *realtime.Hub
}

// ChatHandler serves the channel and message routes.
type ChatHandler struct{ service *service }

// NewHandler registers the feature with feed and hub, and returns its handler.
func NewHandler(feed *changefeed.Feed, hub *realtime.Hub, attachments Attachments) *ChatHandler {
	chat := &service{feed: feed, hub: hub, attachments: attachments}
	feed.RegisterBandCreationHook(createDefaultChannel)
	feed.RegisterSummaryLoader(loadChannelSummaries)
	realtime.RegisterHandler(hub, "message.send", chat.handleSendFrame)
	realtime.RegisterHandler(hub, "message.read", chat.handleReadFrame)
	realtime.RegisterHandler(hub, "typing", chat.handleTypingFrame)
	return &ChatHandler{service: chat}
}

func (h *ChatHandler) ListChannels(ctx context.Context, _ api.ListChannelsRequestObject) (api.ListChannelsResponseObject, error) {
	channels, err := listChannelSummaries(ctx, h.service.feed.Queries, changefeed.GetMember(ctx))
	return api.ListChannels200JSONResponse{Items: channels}, err
}

func (h *ChatHandler) CreateChannel(ctx context.Context, request api.CreateChannelRequestObject) (api.CreateChannelResponseObject, error) {
	channel, isReplay, err := h.service.createChannel(ctx, changefeed.GetMember(ctx), *request.Body)
	if isReplay {
		return api.CreateChannel200JSONResponse(channel), err
	}
	return api.CreateChannel201JSONResponse(channel), err
}

func (h *ChatHandler) RenameChannel(ctx context.Context, request api.RenameChannelRequestObject) (api.RenameChannelResponseObject, error) {
	channel, err := h.service.renameChannel(ctx, changefeed.GetMember(ctx), request.ChannelID, request.Body.Name)
	return api.RenameChannel200JSONResponse(channel), err
}

func (h *ChatHandler) DeleteChannel(ctx context.Context, request api.DeleteChannelRequestObject) (api.DeleteChannelResponseObject, error) {
	return api.DeleteChannel204Response{}, h.service.deleteChannel(ctx, changefeed.GetMember(ctx), request.ChannelID)
}

func (h *ChatHandler) SetChannelMute(ctx context.Context, request api.SetChannelMuteRequestObject) (api.SetChannelMuteResponseObject, error) {
	channel, err := h.service.setChannelMute(ctx, changefeed.GetMember(ctx), request.ChannelID, request.Body.Muted)
	return api.SetChannelMute200JSONResponse(channel), err
}

func (h *ChatHandler) AdvanceReadMark(ctx context.Context, request api.AdvanceReadMarkRequestObject) (api.AdvanceReadMarkResponseObject, error) {
	return api.AdvanceReadMark204Response{}, h.service.advanceReadMark(ctx, changefeed.GetMember(ctx), request.ChannelID, request.Body.MessageID)
}

func (h *ChatHandler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := h.service.listMessages(ctx, changefeed.GetMember(ctx), request.ChannelID, request.Params)
	return api.ListMessages200JSONResponse(page), err
}

func (h *ChatHandler) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	message, isReplay, err := h.service.sendMessage(ctx, changefeed.GetMember(ctx), request.ChannelID, *request.Body)
	if isReplay {
		return api.SendMessage200JSONResponse(message), err
	}
	return api.SendMessage201JSONResponse(message), err
}

func (h *ChatHandler) ListMessageChanges(ctx context.Context, request api.ListMessageChangesRequestObject) (api.ListMessageChangesResponseObject, error) {
	changes, err := h.service.listMessageChanges(ctx, changefeed.GetMember(ctx), request.ChannelID, request.Params.AfterVersion)
	return api.ListMessageChanges200JSONResponse(changes), err
}

func (h *ChatHandler) EditMessage(ctx context.Context, request api.EditMessageRequestObject) (api.EditMessageResponseObject, error) {
	message, err := h.service.editMessage(ctx, changefeed.GetMember(ctx), request.ChannelID, request.MessageID, request.Body.Text)
	return api.EditMessage200JSONResponse(message), err
}

func (h *ChatHandler) DeleteMessage(ctx context.Context, request api.DeleteMessageRequestObject) (api.DeleteMessageResponseObject, error) {
	message, err := h.service.deleteMessage(ctx, changefeed.GetMember(ctx), request.ChannelID, request.MessageID)
	return api.DeleteMessage200JSONResponse(message), err
}

func (h *ChatHandler) AddReaction(ctx context.Context, request api.AddReactionRequestObject) (api.AddReactionResponseObject, error) {
	message, err := h.service.setReaction(ctx, changefeed.GetMember(ctx), request.ChannelID, request.MessageID, request.Kind, true)
	return api.AddReaction200JSONResponse(message), err
}

func (h *ChatHandler) RemoveReaction(ctx context.Context, request api.RemoveReactionRequestObject) (api.RemoveReactionResponseObject, error) {
	message, err := h.service.setReaction(ctx, changefeed.GetMember(ctx), request.ChannelID, request.MessageID, request.Kind, false)
	return api.RemoveReaction200JSONResponse(message), err
}

func (h *ChatHandler) SearchMessages(ctx context.Context, request api.SearchMessagesRequestObject) (api.SearchMessagesResponseObject, error) {
	results, err := h.service.searchMessages(ctx, changefeed.GetMember(ctx), request.Params)
	return api.SearchMessages200JSONResponse(results), err
}
