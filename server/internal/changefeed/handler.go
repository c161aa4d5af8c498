package changefeed

import (
	"context"

	"gigbag/server/internal/api"
	"gigbag/server/internal/db"
)

// ChangesHandler serves the changes route.
type ChangesHandler struct{ feed *Feed }

// NewHandler returns the handler of feed's changes.
func NewHandler(feed *Feed) *ChangesHandler { return &ChangesHandler{feed: feed} }

// ListChanges reads one page from one snapshot.
func (h *ChangesHandler) ListChanges(ctx context.Context, request api.ListChangesRequestObject) (api.ListChangesResponseObject, error) {
	var changes api.Changes
	err := h.feed.RunSnapshot(ctx, func(queries *db.Queries) (err error) {
		changes, err = h.feed.loadChanges(ctx, queries, GetMember(ctx), request.Params)
		return err
	})
	return api.ListChanges200JSONResponse(changes), err
}
