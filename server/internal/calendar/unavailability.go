package calendar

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

// EraseMemberData deletes the blocked dates and the calendar subscription of tx's actor, whose account is deleted.
func EraseMemberData(ctx context.Context, tx *changefeed.Transaction) error {
	ids, err := tx.Queries.DeleteUnavailabilitiesOfUser(ctx, db.DeleteUnavailabilitiesOfUserParams{
		BandID: tx.Member.BandID, UserID: tx.Member.UserID,
	})
	if err != nil {
		return fmt.Errorf("delete unavailabilities of user %s: %w", tx.Member.UserID, err)
	}
	tx.MarkDeleted(changefeed.Unavailabilities, ids...)
	return revokeSubscription(ctx, tx.Queries, tx.Member)
}

func (s *service) createUnavailability(ctx context.Context, member changefeed.Member, request api.CreateUnavailabilityRequest) (row db.Unavailability, isReplay bool, err error) {
	if err := validateDateRange(request.From.Time, request.To.Time); err != nil {
		return db.Unavailability{}, false, err
	}
	row, err = changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (db.Unavailability, error) {
		if isReplay, err = tx.IsReplay(ctx, changefeed.Unavailabilities, request.ID); err != nil {
			return db.Unavailability{}, err
		}
		if isReplay {
			return getOwnUnavailability(ctx, tx, request.ID)
		}
		tx.MarkChanged(changefeed.Unavailabilities, request.ID)
		return tx.Queries.CreateUnavailability(ctx, db.CreateUnavailabilityParams{
			ID:       request.ID,
			BandID:   member.BandID,
			UserID:   member.UserID,
			FromDate: request.From.Time,
			ToDate:   request.To.Time,
			Reason:   convert.TrimOptional(request.Reason),
			Version:  tx.Version,
		})
	})
	return row, isReplay, err
}

func (s *service) updateUnavailability(ctx context.Context, member changefeed.Member, id uuid.UUID, fields api.UnavailabilityFields) (db.Unavailability, error) {
	if err := validateDateRange(fields.From.Time, fields.To.Time); err != nil {
		return db.Unavailability{}, err
	}
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (db.Unavailability, error) {
		if _, err := getOwnUnavailability(ctx, tx, id); err != nil {
			return db.Unavailability{}, err
		}
		tx.MarkChanged(changefeed.Unavailabilities, id)
		return tx.Queries.UpdateUnavailability(ctx, db.UpdateUnavailabilityParams{
			ID:       id,
			BandID:   member.BandID,
			FromDate: fields.From.Time,
			ToDate:   fields.To.Time,
			Reason:   convert.TrimOptional(fields.Reason),
			Version:  tx.Version,
		})
	})
}

func (s *service) deleteUnavailability(ctx context.Context, member changefeed.Member, id uuid.UUID) (api.DeletedJSONResponse, error) {
	return s.feed.DeleteResource(ctx, member, changefeed.Unavailabilities, id, deleteUnavailabilityRow)
}

func deleteUnavailabilityRow(ctx context.Context, tx *changefeed.Transaction, id uuid.UUID) error {
	if _, err := getOwnUnavailability(ctx, tx, id); err != nil {
		return err
	}
	return tx.Queries.DeleteUnavailability(ctx, db.DeleteUnavailabilityParams{BandID: tx.Member.BandID, ID: id})
}

// updateUnavailabilityVisibility shows the blocked dates of userID to the band only while isActive,
// because they are part of the profile.
func updateUnavailabilityVisibility(ctx context.Context, tx *changefeed.Transaction, userID uuid.UUID, isActive bool) error {
	ids, err := tx.Queries.ListUnavailabilityIDsOfUser(ctx, db.ListUnavailabilityIDsOfUserParams{BandID: tx.Member.BandID, UserID: userID})
	if err != nil {
		return fmt.Errorf("list unavailabilities of user %s: %w", userID, err)
	}
	if isActive {
		tx.MarkChanged(changefeed.Unavailabilities, ids...)
	} else {
		tx.MarkChangedFor([]uuid.UUID{userID}, changefeed.Unavailabilities, ids...)
	}
	return nil
}

// getOwnUnavailability returns ErrForbidden for another member's range, also to an admin.
func getOwnUnavailability(ctx context.Context, tx *changefeed.Transaction, id uuid.UUID) (db.Unavailability, error) {
	if err := tx.RequireExisting(ctx, changefeed.Unavailabilities, id); err != nil {
		return db.Unavailability{}, err
	}
	row, err := tx.Queries.GetUnavailability(ctx, db.GetUnavailabilityParams{BandID: tx.Member.BandID, ID: id})
	if err != nil {
		return db.Unavailability{}, fmt.Errorf("load unavailability %s: %w", id, err)
	}
	if row.UserID != tx.Member.UserID {
		return db.Unavailability{}, apierror.ErrForbidden
	}
	return row, nil
}

func validateDateRange(from, to time.Time) error {
	if to.Before(from) {
		return apierror.NewFieldError("to", "must not be before from")
	}
	if err := validateYear("from", from); err != nil {
		return err
	}
	return validateYear("to", to)
}

func loadUnavailabilities(ctx context.Context, queries *db.Queries, member changefeed.Member, ids []uuid.UUID, resources *api.ChangedResources) error {
	rows, err := queries.ListUnavailabilitiesByID(ctx, db.ListUnavailabilitiesByIDParams{BandID: member.BandID, Ids: ids})
	resources.Unavailabilities = convert.MapSlice(rows, toAPIUnavailability)
	return err
}

func toAPIUnavailability(row db.Unavailability) api.Unavailability {
	return api.Unavailability{
		ID:      row.ID,
		BandID:  row.BandID,
		UserID:  row.UserID,
		From:    types.Date{Time: row.FromDate},
		To:      types.Date{Time: row.ToDate},
		Reason:  row.Reason,
		Version: row.Version,
	}
}
