package changefeed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/api"
	"gigbag/server/internal/db"
	"gigbag/server/internal/realtime"
)

// Transaction is a write in one band, with that band's lock held.
type Transaction struct {
	*OuterTransaction
	// Member is the actor. Its Role is empty when the actor is a job or not an active member.
	Member Member
	// Members are the active members when the lock was taken.
	Members []Member
	// Version is the band's new version. Store it in every row that the transaction changes.
	Version int64
	// Now is the database's time when the lock was taken.
	Now time.Time

	changes       []change
	deliveries    []delivery
	notifiedIDs   []uuid.UUID
	isBandDeleted bool
}

type change struct {
	resourceType ResourceType
	ids          []uuid.UUID
	isDeleted    bool
	visibleTo    []uuid.UUID
}

type delivery struct {
	userIDs []uuid.UUID
	event   realtime.Event
}

// AddMember records that userID is an active member with role.
func (t *Transaction) AddMember(userID uuid.UUID, role api.Role) {
	member := Member{BandID: t.Member.BandID, UserID: userID, Role: role}
	t.Members = append(t.Members, member)
	if userID == t.Member.UserID {
		t.Member = member
	}
}

// ListMemberIDs returns the user IDs of Members.
func (t *Transaction) ListMemberIDs() []uuid.UUID {
	userIDs := make([]uuid.UUID, len(t.Members))
	for index, member := range t.Members {
		userIDs[index] = member.UserID
	}
	return userIDs
}

// HasMember reports whether userID is in Members.
func (t *Transaction) HasMember(userID uuid.UUID) bool {
	return slices.ContainsFunc(t.Members, func(member Member) bool { return member.UserID == userID })
}

// IsLastAdmin reports whether userID is the only admin in Members.
func (t *Transaction) IsLastAdmin(userID uuid.UUID) bool {
	admins := slices.DeleteFunc(slices.Clone(t.Members), func(member Member) bool { return !member.IsAdmin() })
	return len(admins) == 1 && admins[0].UserID == userID
}

// MarkChanged makes clients pull the records ids, which must be distinct.
func (t *Transaction) MarkChanged(resourceType ResourceType, ids ...uuid.UUID) {
	t.addChange(change{resourceType: resourceType, ids: ids})
}

// MarkChangedFor is MarkChanged for records that only the users visibleTo may see.
// Members who could see a record until now get its deletion.
func (t *Transaction) MarkChangedFor(visibleTo []uuid.UUID, resourceType ResourceType, ids ...uuid.UUID) {
	t.addChange(change{resourceType: resourceType, ids: ids, visibleTo: visibleTo})
}

// MarkDeleted makes clients drop the records ids, which can then never be created again.
func (t *Transaction) MarkDeleted(resourceType ResourceType, ids ...uuid.UUID) {
	t.addChange(change{resourceType: resourceType, ids: ids, isDeleted: true})
}

// RequestPull sends band.changed to userIDs after the commit.
func (t *Transaction) RequestPull(userIDs []uuid.UUID) {
	for _, userID := range userIDs {
		if t.HasMember(userID) && !slices.Contains(t.notifiedIDs, userID) {
			t.notifiedIDs = append(t.notifiedIDs, userID)
		}
	}
}

// Publish sends event to userIDs after the commit.
func (t *Transaction) Publish(userIDs []uuid.UUID, event realtime.Event) {
	t.deliveries = append(t.deliveries, delivery{userIDs: userIDs, event: event})
}

// RunBandCreationHooks lets each feature add its part of a new band.
func (t *Transaction) RunBandCreationHooks(ctx context.Context) error {
	return t.runHooks(ctx, t.feed.bandCreationHooks)
}

// DeleteBand deletes the band with all of its data.
func (t *Transaction) DeleteBand(ctx context.Context) error {
	if err := t.runHooks(ctx, t.feed.bandDeletionHooks); err != nil {
		return err
	}
	if err := t.Queries.DeleteBand(ctx, t.Member.BandID); err != nil {
		return fmt.Errorf("delete band %s: %w", t.Member.BandID, err)
	}
	t.isBandDeleted = true
	t.RequestPull(t.ListMemberIDs())
	return nil
}

func (t *Transaction) runHooks(ctx context.Context, hooks []Hook) error {
	for _, hook := range hooks {
		if err := hook(ctx, t); err != nil {
			return err
		}
	}
	return nil
}

func (t *Transaction) addChange(added change) {
	if len(added.ids) == 0 {
		return
	}
	t.changes = append(t.changes, added)
	if added.visibleTo == nil {
		t.RequestPull(t.ListMemberIDs())
	} else {
		t.RequestPull(added.visibleTo)
	}
}

func (t *Transaction) getActorID() *uuid.UUID {
	if t.Member.UserID == uuid.Nil {
		return nil
	}
	return &t.Member.UserID
}

func (t *Transaction) queueChanges(batch *pgx.Batch) {
	if t.isBandDeleted {
		return
	}
	for _, change := range t.changes {
		batch.Queue(db.UpsertBandChanges,
			t.Member.BandID, change.resourceType, change.ids, t.Version, change.isDeleted, t.getActorID(), change.visibleTo)
	}
}

func (t *Transaction) publishEvents() {
	for _, delivery := range t.deliveries {
		t.feed.hub.Publish(delivery.userIDs, delivery.event)
	}
	if len(t.notifiedIDs) > 0 {
		payload := api.BandChangedEvent{BandID: t.Member.BandID, Version: t.Version}
		t.feed.hub.Publish(t.notifiedIDs, realtime.Event{Type: "band.changed", Payload: payload})
	}
}
