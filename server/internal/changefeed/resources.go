package changefeed

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/db"
)

// ResourceType is a property name of ChangedResources in the contract.
type ResourceType string

// The synced resource types.
const (
	Announcements    ResourceType = "announcements"
	Bands            ResourceType = "bands"
	Events           ResourceType = "events"
	Files            ResourceType = "files"
	KittyEntries     ResourceType = "kittyEntries"
	Members          ResourceType = "members"
	Polls            ResourceType = "polls"
	PracticeLogs     ResourceType = "practiceLogs"
	Rsvps            ResourceType = "rsvps"
	Setlists         ResourceType = "setlists"
	Songs            ResourceType = "songs"
	TimelineItems    ResourceType = "timelineItems"
	Unavailabilities ResourceType = "unavailabilities"
)

// IsReplay reports whether the actor has already created the record id, in which case a create returns
// the stored record. It returns ErrIDConflict for another user's id and ErrResourceDeleted for a deleted one.
func (t *Transaction) IsReplay(ctx context.Context, resourceType ResourceType, id uuid.UUID) (bool, error) {
	stored, err := t.findChange(ctx, resourceType, id)
	switch {
	case err != nil || stored == nil:
		return false, err
	case stored.CreatedBy == nil || *stored.CreatedBy != t.Member.UserID:
		return false, apierror.ErrIDConflict
	case stored.Deleted:
		return false, apierror.ErrResourceDeleted
	}
	return true, nil
}

// RequireExisting returns ErrResourceDeleted when the record id is deleted, and ErrNotFound when the band
// never had it or the actor may not see it.
func (t *Transaction) RequireExisting(ctx context.Context, resourceType ResourceType, id uuid.UUID) error {
	stored, err := t.findChange(ctx, resourceType, id)
	switch {
	case err != nil:
		return err
	case stored == nil || !t.canSee(*stored):
		return apierror.ErrNotFound
	case stored.Deleted:
		return apierror.ErrResourceDeleted
	}
	return nil
}

// RequireReferences returns a 400 for field unless each of ids belongs to the band and is visible to the actor.
// A deleted record passes: it may have been deleted while the write waited in an outbox or an editor.
func (t *Transaction) RequireReferences(ctx context.Context, field string, resourceType ResourceType, ids ...uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	storedChanges, err := t.listChanges(ctx, resourceType, ids)
	if err != nil {
		return err
	}
	isVisible := map[uuid.UUID]bool{}
	for _, stored := range storedChanges {
		isVisible[stored.ResourceID] = t.canSee(stored)
	}
	for _, id := range ids {
		if !isVisible[id] {
			return apierror.NewFieldError(field, fmt.Sprintf("%s is not among the band's %s", id, resourceType))
		}
	}
	return nil
}

func (t *Transaction) canSee(stored db.BandChange) bool {
	return stored.VisibleTo == nil || slices.Contains(stored.VisibleTo, t.Member.UserID)
}

func (t *Transaction) findChange(ctx context.Context, resourceType ResourceType, id uuid.UUID) (*db.BandChange, error) {
	storedChanges, err := t.listChanges(ctx, resourceType, []uuid.UUID{id})
	if err != nil || len(storedChanges) == 0 {
		return nil, err
	}
	return &storedChanges[0], nil
}

func (t *Transaction) listChanges(ctx context.Context, resourceType ResourceType, ids []uuid.UUID) ([]db.BandChange, error) {
	storedChanges, err := t.Queries.ListBandChangesByID(ctx, db.ListBandChangesByIDParams{
		BandID: t.Member.BandID, ResourceType: string(resourceType), ResourceIds: ids,
	})
	if err != nil {
		return nil, fmt.Errorf("load changes of %d %s: %w", len(ids), resourceType, err)
	}
	return storedChanges, nil
}
