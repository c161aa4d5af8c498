package file

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
)

const (
	// draftLifetime is how long an attachment is kept without a message, which may wait in a composer or an outbox.
	draftLifetime        = 30 * 24 * time.Hour
	draftCleanupInterval = time.Hour
)

type deleteDraftsArgs struct{}

func (deleteDraftsArgs) Kind() string { return "delete_expired_draft_files" }

// deleteExpiredDrafts is the job that deletes the attachments that were not sent within draftLifetime.
func (s *service) deleteExpiredDrafts(ctx context.Context, _ deleteDraftsArgs) error {
	createdBefore := time.Now().Add(-draftLifetime)
	bandIDs, err := s.Feed.Queries.ListBandsWithDraftFiles(ctx, createdBefore)
	if err != nil {
		return fmt.Errorf("list bands with expired drafts: %w", err)
	}
	for _, bandID := range bandIDs {
		err := s.deleteDraftsOfBand(ctx, bandID, createdBefore)
		if isBandDeleted := errors.Is(err, apierror.ErrMembershipRequired); err != nil && !isBandDeleted {
			return err
		}
	}
	return nil
}

func (s *service) deleteDraftsOfBand(ctx context.Context, bandID uuid.UUID, createdBefore time.Time) error {
	return s.Feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		tx, err := outer.LockBand(ctx, bandID, uuid.Nil)
		if err != nil {
			return err
		}
		rows, err := tx.Queries.DeleteDraftFiles(ctx, db.DeleteDraftFilesParams{BandID: bandID, CreatedBefore: createdBefore})
		if err != nil {
			return fmt.Errorf("delete expired drafts of band %s: %w", bandID, err)
		}
		return s.recordDeletions(ctx, tx, rows)
	})
}
