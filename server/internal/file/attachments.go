package file

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
)

const attachmentsField = "attachmentIds"

// AttachFiles makes fileIDs the attachments of a new message in channelID, visible to whoever may read that channel.
// A deleted file is skipped: its message may have waited in an outbox.
func (h *FileHandler) AttachFiles(ctx context.Context, tx *changefeed.Transaction, channelID uuid.UUID, fileIDs []uuid.UUID) error {
	if len(fileIDs) == 0 {
		return nil
	}
	if err := tx.RequireReferences(ctx, attachmentsField, changefeed.Files, fileIDs...); err != nil {
		return err
	}
	rows, err := tx.Queries.ListFilesByID(ctx, db.ListFilesByIDParams{BandID: tx.Member.BandID, Ids: fileIDs})
	if err != nil {
		return fmt.Errorf("load %d attachments: %w", len(fileIDs), err)
	}
	for _, row := range rows {
		if !isAttachable(row, tx.Member.UserID, channelID) {
			return apierror.NewFieldError(attachmentsField, fmt.Sprintf("%s is not the caller's unsent upload for channel %s", row.ID, channelID))
		}
	}
	audience, err := h.service.GetChannelAudience(ctx, tx.Queries, tx.Member, channelID)
	if err != nil {
		return err
	}
	err = tx.Queries.AttachFiles(ctx, db.AttachFilesParams{
		BandID: tx.Member.BandID, Ids: fileIDs, ChannelID: channelID, VisibleTo: audience, Version: tx.Version,
	})
	if err != nil {
		return fmt.Errorf("attach %d files in channel %s: %w", len(fileIDs), channelID, err)
	}
	tx.MarkChangedFor(audience, changefeed.Files, listFileIDs(rows)...)
	return nil
}

// isAttachable reports whether row is an upload of authorID that no song, message or other channel holds.
// Deleting the message therefore deletes no file that is in use elsewhere.
func isAttachable(row db.File, authorID, channelID uuid.UUID) bool {
	if row.UploaderID != authorID || row.SongID != nil {
		return false
	}
	return row.ChannelID == nil || (row.IsDraft && *row.ChannelID == channelID)
}

// DeleteAttachments deletes those of fileIDs that still exist.
func (h *FileHandler) DeleteAttachments(ctx context.Context, tx *changefeed.Transaction, fileIDs []uuid.UUID) error {
	return h.service.deleteFilesByID(ctx, tx, fileIDs)
}

// DeleteChannelAttachments deletes every file that was uploaded to channelID.
func (h *FileHandler) DeleteChannelAttachments(ctx context.Context, tx *changefeed.Transaction, channelID uuid.UUID) error {
	rows, err := tx.Queries.DeleteChannelFiles(ctx, db.DeleteChannelFilesParams{BandID: tx.Member.BandID, ChannelID: channelID})
	if err != nil {
		return fmt.Errorf("delete attachments of channel %s: %w", channelID, err)
	}
	return h.service.recordDeletions(ctx, tx, rows)
}

// ErasePrivateUploads deletes the drafts and direct message attachments of the actor of tx in its band.
func (h *FileHandler) ErasePrivateUploads(ctx context.Context, tx *changefeed.Transaction) error {
	userID := tx.Member.UserID
	rows, err := tx.Queries.DeletePrivateFilesOfUser(ctx, db.DeletePrivateFilesOfUserParams{BandID: tx.Member.BandID, UploaderID: userID})
	if err != nil {
		return fmt.Errorf("delete private uploads of user %s: %w", userID, err)
	}
	return h.service.recordDeletions(ctx, tx, rows)
}
