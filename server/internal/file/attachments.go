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

// RequireAttachments returns a 400 unless the actor uploaded each of fileIDs to channelID, so that deleting
// a message deletes nobody else's file. A deleted file passes: its message may have waited in an outbox.
func (h *FileHandler) RequireAttachments(ctx context.Context, tx *changefeed.Transaction, channelID uuid.UUID, fileIDs []uuid.UUID) error {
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
		if row.UploaderID != tx.Member.UserID || row.ChannelID == nil || *row.ChannelID != channelID {
			return apierror.NewFieldError(attachmentsField, fmt.Sprintf("%s is not the caller's upload to channel %s", row.ID, channelID))
		}
	}
	return nil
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

// EraseDirectUploads deletes what the actor of tx uploaded to direct messages in its band.
func (h *FileHandler) EraseDirectUploads(ctx context.Context, tx *changefeed.Transaction) error {
	userID := tx.Member.UserID
	rows, err := tx.Queries.DeleteDirectFilesOfUser(ctx, db.DeleteDirectFilesOfUserParams{BandID: tx.Member.BandID, UploaderID: userID})
	if err != nil {
		return fmt.Errorf("delete direct message uploads of user %s: %w", userID, err)
	}
	return h.service.recordDeletions(ctx, tx, rows)
}
