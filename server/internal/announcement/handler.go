// Package announcement keeps the posts of a band's admins.
package announcement

import (
	"context"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
)

// AnnouncementHandler serves the announcement routes.
type AnnouncementHandler struct{ service *service }

// NewHandler registers the feature with feed and returns its handler.
func NewHandler(feed *changefeed.Feed) *AnnouncementHandler {
	feed.RegisterLoader(changefeed.Announcements, loadAnnouncements)
	return &AnnouncementHandler{service: &service{feed: feed}}
}

func (h *AnnouncementHandler) ListAnnouncements(ctx context.Context, _ api.ListAnnouncementsRequestObject) (api.ListAnnouncementsResponseObject, error) {
	announcements, err := h.service.listAnnouncements(ctx, changefeed.GetMember(ctx))
	return api.ListAnnouncements200JSONResponse{Items: announcements}, err
}

func (h *AnnouncementHandler) CreateAnnouncement(ctx context.Context, request api.CreateAnnouncementRequestObject) (api.CreateAnnouncementResponseObject, error) {
	announcement, isReplay, err := h.service.createAnnouncement(ctx, changefeed.GetMember(ctx), *request.Body)
	if isReplay {
		return api.CreateAnnouncement200JSONResponse(announcement), err
	}
	return api.CreateAnnouncement201JSONResponse(announcement), err
}

func (h *AnnouncementHandler) UpdateAnnouncement(ctx context.Context, request api.UpdateAnnouncementRequestObject) (api.UpdateAnnouncementResponseObject, error) {
	announcement, err := h.service.setPinned(ctx, changefeed.GetMember(ctx), request.AnnouncementID, request.Body.Pinned)
	return api.UpdateAnnouncement200JSONResponse(announcement), err
}

func (h *AnnouncementHandler) DeleteAnnouncement(ctx context.Context, request api.DeleteAnnouncementRequestObject) (api.DeleteAnnouncementResponseObject, error) {
	deletion, err := h.service.deleteAnnouncement(ctx, changefeed.GetMember(ctx), request.AnnouncementID)
	return api.DeleteAnnouncement200JSONResponse{DeletedJSONResponse: deletion}, err
}
