// Package kitty keeps the ledger of a band's shared money.
package kitty

import (
	"context"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
)

// KittyHandler serves the kitty routes.
type KittyHandler struct{ service *service }

// NewHandler registers the feature with feed and returns its handler.
func NewHandler(feed *changefeed.Feed) *KittyHandler {
	feed.RegisterLoader(changefeed.KittyEntries, loadEntries)
	return &KittyHandler{service: &service{feed: feed}}
}

func (h *KittyHandler) ListKittyEntries(ctx context.Context, _ api.ListKittyEntriesRequestObject) (api.ListKittyEntriesResponseObject, error) {
	entries, err := h.service.listEntries(ctx, changefeed.GetMember(ctx))
	return api.ListKittyEntries200JSONResponse{Items: entries}, err
}

func (h *KittyHandler) CreateKittyEntry(ctx context.Context, request api.CreateKittyEntryRequestObject) (api.CreateKittyEntryResponseObject, error) {
	entry, isReplay, err := h.service.createEntry(ctx, changefeed.GetMember(ctx), *request.Body)
	if isReplay {
		return api.CreateKittyEntry200JSONResponse(entry), err
	}
	return api.CreateKittyEntry201JSONResponse(entry), err
}

func (h *KittyHandler) UpdateKittyEntry(ctx context.Context, request api.UpdateKittyEntryRequestObject) (api.UpdateKittyEntryResponseObject, error) {
	entry, err := h.service.setEntryStatus(ctx, changefeed.GetMember(ctx), request.EntryID, api.KittyEntryStatus(request.Body.Status))
	return api.UpdateKittyEntry200JSONResponse(entry), err
}

func (h *KittyHandler) DeleteKittyEntry(ctx context.Context, request api.DeleteKittyEntryRequestObject) (api.DeleteKittyEntryResponseObject, error) {
	deletion, err := h.service.deleteEntry(ctx, changefeed.GetMember(ctx), request.EntryID)
	return api.DeleteKittyEntry200JSONResponse{DeletedJSONResponse: deletion}, err
}

func (h *KittyHandler) SplitKittyFee(ctx context.Context, request api.SplitKittyFeeRequestObject) (api.SplitKittyFeeResponseObject, error) {
	entries, isReplay, err := h.service.splitFee(ctx, changefeed.GetMember(ctx), *request.Body)
	if isReplay {
		return api.SplitKittyFee200JSONResponse{Items: entries}, err
	}
	return api.SplitKittyFee201JSONResponse{Items: entries}, err
}
