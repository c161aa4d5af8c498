// Package timeline serves the items that other features add through changefeed.Transaction.AddTimelineItem.
package timeline

import (
	"context"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

// TimelineHandler serves the timeline route.
type TimelineHandler struct{ feed *changefeed.Feed }

// NewHandler registers the feature with feed and returns its handler.
func NewHandler(feed *changefeed.Feed) *TimelineHandler {
	feed.RegisterLoader(changefeed.TimelineItems, loadItems)
	return &TimelineHandler{feed: feed}
}

func (h *TimelineHandler) ListTimelineItems(ctx context.Context, request api.ListTimelineItemsRequestObject) (api.ListTimelineItemsResponseObject, error) {
	rows, err := h.feed.Queries.ListTimelineItems(ctx, request.BandID)
	return api.ListTimelineItems200JSONResponse{Items: convert.MapSlice(rows, toAPIItem)}, err
}

func loadItems(ctx context.Context, queries *db.Queries, member changefeed.Member, ids []uuid.UUID, resources *api.ChangedResources) error {
	rows, err := queries.ListTimelineItemsByID(ctx, db.ListTimelineItemsByIDParams{BandID: member.BandID, Ids: ids})
	resources.TimelineItems = convert.MapSlice(rows, toAPIItem)
	return err
}

func toAPIItem(row db.TimelineItem) api.TimelineItem {
	return api.TimelineItem{
		ID:        row.ID,
		BandID:    row.BandID,
		Kind:      api.TimelineKind(row.Kind),
		RefID:     row.RefID,
		ActorID:   row.ActorID,
		ItemCount: int(row.ItemCount),
		CreatedAt: row.CreatedAt,
		Version:   row.Version,
	}
}
