package file

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/db"
	"gigbag/server/internal/jobs"
	"gigbag/server/internal/storage"
)

const (
	cleanupTimeout = 10 * time.Second
	// orphanCleanupDelay exceeds the request timeout of a transfer, so the cleanup job never sees an upload that can still commit.
	orphanCleanupDelay = 2 * time.Hour
	maxKeysPerJob      = 100
)

var errStorageUnavailable = apierror.New(http.StatusServiceUnavailable, "storage_unavailable", "the file storage is unavailable")

// deleteObjectsArgs is the job that deletes those of StorageKeys that no row refers to.
type deleteObjectsArgs struct {
	StorageKeys []uuid.UUID `json:"storageKeys"`
}

func (deleteObjectsArgs) Kind() string { return "delete_objects" }

// objectManager keeps the store consistent with the database: an object exists only while a row refers to it.
type objectManager struct {
	store   storage.Store
	queries *db.Queries
	queue   *jobs.Queue
}

// storeUpload streams content to a new object, then calls commit to store the row that refers to it.
// Unless such a row exists afterwards, the object is deleted: at once, or after a crash by a job.
func (m *objectManager) storeUpload(ctx context.Context, content *upload, commit func(storageKey uuid.UUID) error) error {
	storageKey := uuid.New()
	cleanup := deleteObjectsArgs{StorageKeys: []uuid.UUID{storageKey}}
	if _, err := m.queue.Insert(ctx, cleanup, &river.InsertOpts{ScheduledAt: time.Now().Add(orphanCleanupDelay)}); err != nil {
		return fmt.Errorf("schedule cleanup of object %s: %w", storageKey, err)
	}
	if err := m.store.Put(ctx, storageKey, content); err != nil {
		return classifyStorageError(ctx, err)
	}
	commitErr := commit(storageKey)

	cleanupCtx, cancelCleanup := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
	defer cancelCleanup()
	if err := m.deleteUnreferenced(cleanupCtx, cleanup); err != nil {
		slog.WarnContext(ctx, "upload cleanup is left to its job", "error", err)
	}
	return commitErr
}

// enqueueDeletion deletes the objects storageKeys once tx has committed.
func (m *objectManager) enqueueDeletion(ctx context.Context, tx pgx.Tx, storageKeys []uuid.UUID) error {
	if len(storageKeys) == 0 {
		return nil
	}
	var params []river.InsertManyParams
	for keys := range slices.Chunk(storageKeys, maxKeysPerJob) {
		params = append(params, river.InsertManyParams{Args: deleteObjectsArgs{StorageKeys: keys}})
	}
	if _, err := m.queue.InsertManyTx(ctx, tx, params); err != nil {
		return fmt.Errorf("enqueue deletion of %d objects: %w", len(storageKeys), err)
	}
	return nil
}

func (m *objectManager) deleteUnreferenced(ctx context.Context, args deleteObjectsArgs) error {
	referencedKeys, err := m.queries.ListReferencedStorageKeys(ctx, args.StorageKeys)
	if err != nil {
		return fmt.Errorf("look up references to %d objects: %w", len(args.StorageKeys), err)
	}
	for _, storageKey := range args.StorageKeys {
		if slices.Contains(referencedKeys, storageKey) {
			continue
		}
		if err := m.store.Delete(ctx, storageKey); err != nil {
			return err
		}
	}
	return nil
}

// classifyStorageError keeps the refusals that come from reading an upload, and reports the rest as a 503.
func classifyStorageError(ctx context.Context, err error) error {
	if _, isRefusal := errors.AsType[*apierror.Error](err); isRefusal || errors.Is(err, context.Canceled) {
		return err
	}
	if errors.Is(err, storage.ErrObjectNotFound) {
		return apierror.ErrNotFound
	}
	slog.ErrorContext(ctx, "storage failed", "error", err)
	return errStorageUnavailable
}
