package practice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

// maxUTCOffset is the offset of the time zone in which a date begins first.
const maxUTCOffset = 14 * time.Hour

type service struct{ feed *changefeed.Feed }

func (s *service) listLogs(ctx context.Context, member changefeed.Member) ([]api.PracticeLog, error) {
	rows, err := s.feed.Queries.ListPracticeLogs(ctx, db.ListPracticeLogsParams{BandID: member.BandID, UserID: member.UserID})
	if err != nil {
		return nil, fmt.Errorf("list practice logs of user %s: %w", member.UserID, err)
	}
	return convert.MapSlice(rows, toAPILog), nil
}

func (s *service) createLog(ctx context.Context, member changefeed.Member, request api.CreatePracticeLogRequest) (log api.PracticeLog, isReplay bool, err error) {
	row, err := changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (row db.PracticeLog, err error) {
		if isReplay, err = tx.IsReplay(ctx, changefeed.PracticeLogs, request.ID); err != nil {
			return row, err
		}
		if isReplay {
			return tx.Queries.GetPracticeLog(ctx, db.GetPracticeLogParams{BandID: member.BandID, UserID: member.UserID, ID: request.ID})
		}
		if err := validateLog(ctx, tx, request.Date, request.SongID); err != nil {
			return row, err
		}
		markLogChanged(tx, request.ID)
		return tx.Queries.CreatePracticeLog(ctx, db.CreatePracticeLogParams{
			ID:      request.ID,
			BandID:  member.BandID,
			UserID:  member.UserID,
			Date:    request.Date.Time,
			Minutes: request.Minutes,
			SongID:  request.SongID,
			Note:    convert.TrimOptional(request.Note),
			Version: tx.Version,
		})
	})
	if err != nil {
		return log, false, fmt.Errorf("create practice log %s: %w", request.ID, err)
	}
	return toAPILog(row), isReplay, nil
}

func (s *service) updateLog(ctx context.Context, member changefeed.Member, logID uuid.UUID, fields api.PracticeLogFields) (api.PracticeLog, error) {
	row, err := changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (db.PracticeLog, error) {
		if err := validateLog(ctx, tx, fields.Date, fields.SongID); err != nil {
			return db.PracticeLog{}, err
		}
		markLogChanged(tx, logID)
		return tx.Queries.UpdatePracticeLog(ctx, db.UpdatePracticeLogParams{
			BandID:  member.BandID,
			UserID:  member.UserID,
			ID:      logID,
			Date:    fields.Date.Time,
			Minutes: fields.Minutes,
			SongID:  fields.SongID,
			Note:    convert.TrimOptional(fields.Note),
			Version: tx.Version,
		})
	})
	if err != nil {
		return api.PracticeLog{}, fmt.Errorf("update practice log %s: %w", logID, err)
	}
	return toAPILog(row), nil
}

func (s *service) deleteLog(ctx context.Context, member changefeed.Member, logID uuid.UUID) (api.DeletedJSONResponse, error) {
	return s.feed.WithdrawResource(ctx, member, changefeed.PracticeLogs, logID, deleteLogRow)
}

func deleteLogRow(ctx context.Context, tx *changefeed.Transaction, logID uuid.UUID) error {
	err := tx.Queries.DeletePracticeLog(ctx, db.DeletePracticeLogParams{BandID: tx.Member.BandID, UserID: tx.Member.UserID, ID: logID})
	if err != nil {
		return fmt.Errorf("delete practice log %s: %w", logID, err)
	}
	return nil
}

// validateLog refuses a date that has begun in no time zone. The app applies the device's zone.
func validateLog(ctx context.Context, tx *changefeed.Transaction, date types.Date, songID *uuid.UUID) error {
	if date.After(tx.Now.Add(maxUTCOffset)) {
		return apierror.NewFieldError("date", "must not be in the future")
	}
	return tx.RequireReferences(ctx, "songId", changefeed.Songs, convert.ListOptional(songID)...)
}

func markLogChanged(tx *changefeed.Transaction, logID uuid.UUID) {
	tx.MarkChangedFor([]uuid.UUID{tx.Member.UserID}, changefeed.PracticeLogs, logID)
}

func loadLogs(ctx context.Context, queries *db.Queries, member changefeed.Member, ids []uuid.UUID, resources *api.ChangedResources) error {
	rows, err := queries.ListPracticeLogsByID(ctx, db.ListPracticeLogsByIDParams{BandID: member.BandID, UserID: member.UserID, Ids: ids})
	resources.PracticeLogs = convert.MapSlice(rows, toAPILog)
	return err
}

func toAPILog(row db.PracticeLog) api.PracticeLog {
	return api.PracticeLog{
		ID:        row.ID,
		BandID:    row.BandID,
		UserID:    row.UserID,
		Date:      types.Date{Time: row.Date},
		Minutes:   row.Minutes,
		SongID:    row.SongID,
		Note:      row.Note,
		CreatedAt: row.CreatedAt,
		Version:   row.Version,
	}
}

// EraseLogs deletes the actor's logs in the band of tx. It marks no change, because only the actor could see them.
func EraseLogs(ctx context.Context, tx *changefeed.Transaction) error {
	err := tx.Queries.DeletePracticeLogsOfMember(ctx, db.DeletePracticeLogsOfMemberParams{BandID: tx.Member.BandID, UserID: tx.Member.UserID})
	if err != nil {
		return fmt.Errorf("erase practice logs of user %s: %w", tx.Member.UserID, err)
	}
	return nil
}
