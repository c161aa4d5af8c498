// Package changefeed orders the writes of each band and serves them to clients as changes.
package changefeed

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"gigbag/server/internal/api"
	"gigbag/server/internal/db"
	"gigbag/server/internal/realtime"
)

// Loader sets, in resources, the current state of the records ids of one type, as member may see them.
type Loader func(ctx context.Context, queries *db.Queries, member Member, ids []uuid.UUID, resources *api.ChangedResources) error

// SummaryLoader sets a part of changes that every response carries, whatever the cursor.
type SummaryLoader func(ctx context.Context, queries *db.Queries, member Member, changes *api.Changes) error

// Hook is a feature's part of a transaction that another feature runs.
type Hook func(ctx context.Context, tx *Transaction) error

// Feed runs band transactions. Features register their loaders and hooks before the server starts.
type Feed struct {
	// Queries reads outside a transaction.
	Queries *db.Queries

	pool              *pgxpool.Pool
	hub               *realtime.Hub
	loaders           map[ResourceType]Loader
	summaryLoaders    []SummaryLoader
	bandCreationHooks []Hook
	bandDeletionHooks []Hook
	membershipHooks   []MembershipHook
	notifier          Notifier
}

// NewFeed returns a Feed that publishes through hub.
func NewFeed(pool *pgxpool.Pool, hub *realtime.Hub) *Feed {
	return &Feed{Queries: db.New(pool), pool: pool, hub: hub, loaders: map[ResourceType]Loader{}}
}

// RegisterLoader makes loader supply the changed records of resourceType.
func (f *Feed) RegisterLoader(resourceType ResourceType, loader Loader) {
	f.loaders[resourceType] = loader
}

// RegisterSummaryLoader makes loader run for every changes response.
func (f *Feed) RegisterSummaryLoader(loader SummaryLoader) {
	f.summaryLoaders = append(f.summaryLoaders, loader)
}

// RegisterBandCreationHook makes hook run in the transaction that creates a band.
func (f *Feed) RegisterBandCreationHook(hook Hook) {
	f.bandCreationHooks = append(f.bandCreationHooks, hook)
}

// RegisterBandDeletionHook makes hook run in the transaction that deletes a band, before its rows are deleted.
func (f *Feed) RegisterBandDeletionHook(hook Hook) {
	f.bandDeletionHooks = append(f.bandDeletionHooks, hook)
}
