package file

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

func (s *service) deleteFile(ctx context.Context, userID, fileID uuid.UUID) (api.DeletedJSONResponse, error) {
	bandID, err := s.Feed.Queries.FindBandOfFile(ctx, db.FindBandOfFileParams{FileID: fileID, UserID: userID})
	if err != nil {
		return api.DeletedJSONResponse{}, fmt.Errorf("find band of file %s: %w", fileID, err)
	}
	member, err := changefeed.LoadMember(ctx, s.Feed.Queries, bandID, userID)
	if err != nil {
		return api.DeletedJSONResponse{}, err
	}
	return s.Feed.DeleteResource(ctx, member, changefeed.Files, fileID, s.deleteOwnedFile)
}

// deleteOwnedFile returns ErrForbidden unless the actor uploaded fileID, or is an admin and it is a band file.
func (s *service) deleteOwnedFile(ctx context.Context, tx *changefeed.Transaction, fileID uuid.UUID) error {
	row, err := tx.Queries.GetFile(ctx, fileID)
	if err != nil {
		return fmt.Errorf("load file %s: %w", fileID, err)
	}
	if row.VisibleTo != nil && row.UploaderID != tx.Member.UserID {
		return apierror.ErrForbidden
	}
	if err := tx.Member.RequireOwnerOrAdmin(row.UploaderID); err != nil {
		return err
	}
	return s.deleteFilesByID(ctx, tx, []uuid.UUID{fileID})
}

func (s *service) deleteFilesByID(ctx context.Context, tx *changefeed.Transaction, fileIDs []uuid.UUID) error {
	rows, err := tx.Queries.DeleteFilesByID(ctx, db.DeleteFilesByIDParams{BandID: tx.Member.BandID, Ids: fileIDs})
	if err != nil {
		return fmt.Errorf("delete %d files: %w", len(fileIDs), err)
	}
	return s.recordDeletions(ctx, tx, rows)
}

func (s *service) deleteBandFiles(ctx context.Context, tx *changefeed.Transaction) error {
	rows, err := tx.Queries.DeleteBandFiles(ctx, tx.Member.BandID)
	if err != nil {
		return fmt.Errorf("delete files of band %s: %w", tx.Member.BandID, err)
	}
	return s.recordDeletions(ctx, tx, rows)
}

// recordDeletions makes clients drop deletedRows, and deletes their objects after the commit.
func (s *service) recordDeletions(ctx context.Context, tx *changefeed.Transaction, deletedRows []db.File) error {
	tx.MarkDeleted(changefeed.Files, listFileIDs(deletedRows)...)
	return s.objects.enqueueDeletion(ctx, tx.Tx, convert.MapSlice(deletedRows, func(row db.File) uuid.UUID { return row.StorageKey }))
}
