package kitty

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

// maxConfirmedTotalMinor bounds every sum of confirmed amounts to 15 digits,
// which a JavaScript number both adds and formats exactly.
const maxConfirmedTotalMinor = 999_999_999_999_999

var (
	errCurrencyChanged = apierror.New(http.StatusConflict, "currency_changed", "currency is not the band's currency")
	errEntryRejected   = apierror.New(http.StatusConflict, "entry_rejected", "a rejected entry cannot be confirmed")
	errEntryNotPending = apierror.New(http.StatusConflict, "entry_not_pending", "only a pending entry can be deleted")
	errLedgerFull      = apierror.New(http.StatusConflict, "ledger_full",
		fmt.Sprintf("the sum of confirmed amountMinor must not exceed %d", maxConfirmedTotalMinor))
)

type service struct{ feed *changefeed.Feed }

func (s *service) listEntries(ctx context.Context, member changefeed.Member) ([]api.KittyEntry, error) {
	rows, err := s.feed.Queries.ListKittyEntries(ctx, member.BandID)
	if err != nil {
		return nil, fmt.Errorf("list kitty entries of band %s: %w", member.BandID, err)
	}
	return convert.MapSlice(rows, toAPIEntry), nil
}

func (s *service) createEntry(ctx context.Context, member changefeed.Member, request api.CreateKittyEntryRequest) (entry api.KittyEntry, isReplay bool, err error) {
	row, err := changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (row db.KittyEntry, err error) {
		if isReplay, err = tx.IsReplay(ctx, changefeed.KittyEntries, request.ID); err != nil {
			return row, err
		}
		if isReplay {
			return getEntry(ctx, tx, request.ID)
		}
		if err := tx.RequireReferences(ctx, "payerId", changefeed.Members, request.PayerID); err != nil {
			return row, err
		}
		if err := validateEventAndCurrency(ctx, tx, request.EventID, request.Currency); err != nil {
			return row, err
		}
		return insertEntry(ctx, tx, request, nil)
	})
	return toAPIEntry(row), isReplay, err
}

// setEntryStatus confirms or rejects entryID. A rejection is final, so a concurrent confirmation
// and rejection end as rejected in either order.
func (s *service) setEntryStatus(ctx context.Context, member changefeed.Member, entryID uuid.UUID, status api.KittyEntryStatus) (api.KittyEntry, error) {
	row, err := changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (db.KittyEntry, error) {
		if err := tx.Member.RequireAdmin(); err != nil {
			return db.KittyEntry{}, err
		}
		stored, err := getEntry(ctx, tx, entryID)
		switch {
		case err != nil || stored.Status == string(status):
			return stored, err
		case stored.Status == string(api.KittyEntryStatusRejected):
			return stored, errEntryRejected
		case status == api.KittyEntryStatusConfirmed:
			return confirmEntry(ctx, tx, stored)
		default:
			return rejectEntry(ctx, tx, stored)
		}
	})
	return toAPIEntry(row), err
}

func (s *service) deleteEntry(ctx context.Context, member changefeed.Member, entryID uuid.UUID) (api.DeletedJSONResponse, error) {
	return s.feed.WithdrawResource(ctx, member, changefeed.KittyEntries, entryID, deletePendingEntry)
}

// insertEntry stores request as confirmed when the actor is an admin, and otherwise as pending.
func insertEntry(ctx context.Context, tx *changefeed.Transaction, request api.CreateKittyEntryRequest, splitID *uuid.UUID) (db.KittyEntry, error) {
	params := db.CreateKittyEntryParams{
		ID:          request.ID,
		BandID:      tx.Member.BandID,
		Type:        string(request.Type),
		AmountMinor: request.AmountMinor,
		Description: strings.TrimSpace(request.Description),
		Date:        request.Date.Time,
		PayerID:     request.PayerID,
		SplitID:     splitID,
		EventID:     request.EventID,
		Status:      string(api.KittyEntryStatusPending),
		CreatedBy:   tx.Member.UserID,
		Version:     tx.Version,
	}
	if tx.Member.IsAdmin() {
		if err := requireLedgerCapacity(ctx, tx, request.AmountMinor); err != nil {
			return db.KittyEntry{}, err
		}
		params.Status = string(api.KittyEntryStatusConfirmed)
		params.ConfirmedBy, params.ConfirmedAt = &tx.Member.UserID, &tx.Now
	}
	row, err := tx.Queries.CreateKittyEntry(ctx, params)
	if err != nil {
		return row, fmt.Errorf("create kitty entry %s: %w", request.ID, err)
	}
	tx.MarkChanged(changefeed.KittyEntries, row.ID)
	return row, nil
}

func confirmEntry(ctx context.Context, tx *changefeed.Transaction, stored db.KittyEntry) (db.KittyEntry, error) {
	if err := requireLedgerCapacity(ctx, tx, stored.AmountMinor); err != nil {
		return stored, err
	}
	row, err := tx.Queries.ConfirmKittyEntry(ctx, db.ConfirmKittyEntryParams{
		BandID: stored.BandID, ID: stored.ID, ConfirmedBy: &tx.Member.UserID, Version: tx.Version,
	})
	if err != nil {
		return row, fmt.Errorf("confirm kitty entry %s: %w", stored.ID, err)
	}
	tx.MarkChanged(changefeed.KittyEntries, row.ID)
	return row, nil
}

func rejectEntry(ctx context.Context, tx *changefeed.Transaction, stored db.KittyEntry) (db.KittyEntry, error) {
	row, err := tx.Queries.RejectKittyEntry(ctx, db.RejectKittyEntryParams{
		BandID: stored.BandID, ID: stored.ID, RejectedBy: &tx.Member.UserID, Version: tx.Version,
	})
	if err != nil {
		return row, fmt.Errorf("reject kitty entry %s: %w", stored.ID, err)
	}
	tx.MarkChanged(changefeed.KittyEntries, row.ID)
	return row, nil
}

func deletePendingEntry(ctx context.Context, tx *changefeed.Transaction, entryID uuid.UUID) error {
	stored, err := getEntry(ctx, tx, entryID)
	switch {
	case err != nil:
		return err
	case stored.CreatedBy != tx.Member.UserID:
		return apierror.ErrForbidden
	case stored.Status != string(api.KittyEntryStatusPending):
		return errEntryNotPending
	}
	if err := tx.Queries.DeleteKittyEntry(ctx, db.DeleteKittyEntryParams{BandID: stored.BandID, ID: entryID}); err != nil {
		return fmt.Errorf("delete kitty entry %s: %w", entryID, err)
	}
	return nil
}

// validateEventAndCurrency checks the optional eventID and currency. The band's currency can change
// while its first entry waits in an outbox, which would give the amount another meaning.
func validateEventAndCurrency(ctx context.Context, tx *changefeed.Transaction, eventID *uuid.UUID, currency *string) error {
	if currency != nil {
		band, err := tx.Queries.GetBand(ctx, tx.Member.BandID)
		if err != nil {
			return fmt.Errorf("load currency of band %s: %w", tx.Member.BandID, err)
		}
		if band.Currency != *currency {
			return errCurrencyChanged
		}
	}
	return tx.RequireReferences(ctx, "eventId", changefeed.Events, convert.ListOptional(eventID)...)
}

func requireLedgerCapacity(ctx context.Context, tx *changefeed.Transaction, addedMinor int64) error {
	totalMinor, err := tx.Queries.GetKittyTotal(ctx, tx.Member.BandID)
	if err != nil {
		return fmt.Errorf("load kitty total of band %s: %w", tx.Member.BandID, err)
	}
	if totalMinor+addedMinor > maxConfirmedTotalMinor {
		return errLedgerFull
	}
	return nil
}

func getEntry(ctx context.Context, tx *changefeed.Transaction, entryID uuid.UUID) (db.KittyEntry, error) {
	row, err := tx.Queries.GetKittyEntry(ctx, db.GetKittyEntryParams{BandID: tx.Member.BandID, ID: entryID})
	if err != nil {
		return row, fmt.Errorf("load kitty entry %s: %w", entryID, err)
	}
	return row, nil
}

func loadEntries(ctx context.Context, queries *db.Queries, member changefeed.Member, ids []uuid.UUID, resources *api.ChangedResources) error {
	rows, err := queries.ListKittyEntriesByID(ctx, db.ListKittyEntriesByIDParams{BandID: member.BandID, Ids: ids})
	resources.KittyEntries = convert.MapSlice(rows, toAPIEntry)
	return err
}

func toAPIEntry(row db.KittyEntry) api.KittyEntry {
	return api.KittyEntry{
		ID:          row.ID,
		BandID:      row.BandID,
		Type:        api.KittyEntryType(row.Type),
		AmountMinor: row.AmountMinor,
		Description: row.Description,
		Date:        types.Date{Time: row.Date},
		PayerID:     row.PayerID,
		PayeeID:     row.PayeeID,
		EventID:     row.EventID,
		Status:      api.KittyEntryStatus(row.Status),
		CreatedBy:   row.CreatedBy,
		CreatedAt:   row.CreatedAt,
		ConfirmedBy: row.ConfirmedBy,
		ConfirmedAt: row.ConfirmedAt,
		RejectedBy:  row.RejectedBy,
		RejectedAt:  row.RejectedAt,
		Version:     row.Version,
	}
}
