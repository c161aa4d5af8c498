package changefeed

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
)

// RowDeleter checks the actor's permission and deletes the row of the record id.
type RowDeleter func(ctx context.Context, tx *Transaction, id uuid.UUID) error

// DeleteResource serves the DELETE route of the record id. deleteRow is not called for a record
// that is already deleted, so the request is safe to repeat.
func (f *Feed) DeleteResource(
	ctx context.Context, member Member, resourceType ResourceType, id uuid.UUID, deleteRow RowDeleter,
) (api.DeletedJSONResponse, error) {
	return RunBandTransaction(ctx, f, member, func(tx *Transaction) (api.DeletedJSONResponse, error) {
		return tx.deleteResource(ctx, resourceType, id, deleteRow)
	})
}

// WithdrawResource is DeleteResource for a record whose create may have timed out and still be in flight.
// An unknown id gets ErrNotFound and a tombstone that no member sees, so that create gets ErrResourceDeleted.
func (f *Feed) WithdrawResource(
	ctx context.Context, member Member, resourceType ResourceType, id uuid.UUID, deleteRow RowDeleter,
) (api.DeletedJSONResponse, error) {
	var isUnknownID bool
	deletion, err := RunBandTransaction(ctx, f, member, func(tx *Transaction) (api.DeletedJSONResponse, error) {
		stored, err := tx.findChange(ctx, resourceType, id)
		if err != nil {
			return api.DeletedJSONResponse{}, err
		}
		if stored != nil {
			return tx.deleteResource(ctx, resourceType, id, deleteRow)
		}
		// Returning ErrNotFound from the transaction would roll the tombstone back.
		isUnknownID = true
		tx.addChange(change{resourceType: resourceType, ids: []uuid.UUID{id}, isDeleted: true, visibleTo: []uuid.UUID{}})
		return api.DeletedJSONResponse{}, nil
	})
	if err == nil && isUnknownID {
		return deletion, apierror.ErrNotFound
	}
	return deletion, err
}

func (t *Transaction) deleteResource(ctx context.Context, resourceType ResourceType, id uuid.UUID, deleteRow RowDeleter) (api.DeletedJSONResponse, error) {
	deletion := api.DeletedJSONResponse{ResourceType: string(resourceType), ID: id, Version: t.Version}
	err := t.RequireExisting(ctx, resourceType, id)
	if errors.Is(err, apierror.ErrResourceDeleted) {
		return deletion, nil
	}
	if err != nil {
		return deletion, err
	}
	t.MarkDeleted(resourceType, id)
	return deletion, deleteRow(ctx, t, id)
}
