package changefeed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/db"
)

// TimelineItem describes an addition to the timeline.
type TimelineItem struct {
	Kind  api.TimelineKind
	RefID uuid.UUID
	// GroupID, when set, makes additions with the same value share one row and add up their ItemCount.
	GroupID uuid.UUID
	// ItemCount is 1 when unset.
	ItemCount int32
}

// AddTimelineItem adds item to the band's timeline.
func (t *Transaction) AddTimelineItem(ctx context.Context, item TimelineItem) error {
	id := uuid.New()
	if item.GroupID != uuid.Nil {
		// GroupID may come from a client. Hashing it with the band keeps it from naming another band's row.
		id = uuid.NewSHA1(t.Member.BandID, item.GroupID[:])
	}
	err := t.Queries.UpsertTimelineItem(ctx, db.UpsertTimelineItemParams{
		ID:        id,
		BandID:    t.Member.BandID,
		Kind:      string(item.Kind),
		RefID:     item.RefID,
		ActorID:   t.getActorID(),
		ItemCount: max(item.ItemCount, 1),
		Version:   t.Version,
	})
	if err != nil {
		return fmt.Errorf("add %s timeline item for %s: %w", item.Kind, item.RefID, err)
	}
	t.MarkChanged(TimelineItems, id)
	return nil
}
