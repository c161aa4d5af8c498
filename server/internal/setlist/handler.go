// Package setlist manages setlists, and lead and follow in live gig mode.
package setlist

import (
	"context"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/realtime"
)

// SetlistHandler serves the setlist routes.
type SetlistHandler struct{ service *service }

// NewHandler registers the feature with feed and hub, and returns its handler.
func NewHandler(feed *changefeed.Feed, hub *realtime.Hub) *SetlistHandler {
	setlistService := &service{feed: feed}
	feed.RegisterLoader(changefeed.Setlists, loadSetlists)
	realtime.RegisterHandler(hub, "gig.join", setlistService.joinGig)
	realtime.RegisterHandler(hub, "gig.lead", setlistService.leadGig)
	realtime.RegisterHandler(hub, "gig.release", setlistService.releaseGig)
	return &SetlistHandler{service: setlistService}
}

func (h *SetlistHandler) ListSetlists(ctx context.Context, request api.ListSetlistsRequestObject) (api.ListSetlistsResponseObject, error) {
	setlists, err := h.service.listSetlists(ctx, request.BandID)
	return api.ListSetlists200JSONResponse{Items: setlists}, err
}

func (h *SetlistHandler) CreateSetlist(ctx context.Context, request api.CreateSetlistRequestObject) (api.CreateSetlistResponseObject, error) {
	setlist, isReplay, err := h.service.createSetlist(ctx, changefeed.GetMember(ctx), *request.Body)
	if isReplay {
		return api.CreateSetlist200JSONResponse(setlist), err
	}
	return api.CreateSetlist201JSONResponse(setlist), err
}

func (h *SetlistHandler) GetSetlist(ctx context.Context, request api.GetSetlistRequestObject) (api.GetSetlistResponseObject, error) {
	setlist, err := getSetlist(ctx, h.service.feed.Queries, request.BandID, request.SetlistID)
	return api.GetSetlist200JSONResponse(setlist), err
}

func (h *SetlistHandler) UpdateSetlist(ctx context.Context, request api.UpdateSetlistRequestObject) (api.UpdateSetlistResponseObject, error) {
	setlist, err := h.service.updateSetlist(ctx, changefeed.GetMember(ctx), request.SetlistID, *request.Body)
	return api.UpdateSetlist200JSONResponse(setlist), err
}

func (h *SetlistHandler) DeleteSetlist(ctx context.Context, request api.DeleteSetlistRequestObject) (api.DeleteSetlistResponseObject, error) {
	deletion, err := h.service.deleteSetlist(ctx, changefeed.GetMember(ctx), request.SetlistID)
	return api.DeleteSetlist200JSONResponse{DeletedJSONResponse: deletion}, err
}
