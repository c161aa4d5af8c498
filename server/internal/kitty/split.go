package kitty

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

// splitFee pays each of request.PayeeIds an equal share. The remainder gets no entry, so it stays in the kitty.
func (s *service) splitFee(ctx context.Context, member changefeed.Member, request api.SplitKittyFeeRequest) (entries []api.KittyEntry, isReplay bool, err error) {
	rows, err := changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) ([]db.KittyEntry, error) {
		if err := tx.Member.RequireAdmin(); err != nil {
			return nil, err
		}
		stored, err := tx.Queries.ListKittyEntriesOfSplit(ctx, db.ListKittyEntriesOfSplitParams{BandID: member.BandID, SplitID: request.ID})
		if err != nil {
			return nil, fmt.Errorf("list kitty entries of split %s: %w", request.ID, err)
		}
		if isReplay = len(stored) > 0; isReplay {
			if stored[0].CreatedBy != member.UserID {
				return nil, apierror.ErrIDConflict
			}
			return stored, nil
		}
		if err := validateSplit(ctx, tx, request); err != nil {
			return nil, err
		}
		shares, err := insertShares(ctx, tx, request)
		if err != nil || !convert.GetOrDefault(request.AddsIncome, false) {
			return shares, err
		}
		income, err := insertFeeIncome(ctx, tx, request)
		return append(shares, income), err
	})
	return convert.MapSlice(rows, toAPIEntry), isReplay, err
}

func validateSplit(ctx context.Context, tx *changefeed.Transaction, request api.SplitKittyFeeRequest) error {
	if request.FeeMinor < int64(len(request.PayeeIds)) {
		return apierror.NewFieldError("feeMinor", fmt.Sprintf("must be at least %d, the number of payeeIds", len(request.PayeeIds)))
	}
	// The contract's uniqueItems compares text, so it passes one UUID in two letter cases.
	isListed := map[uuid.UUID]bool{}
	for _, payeeID := range request.PayeeIds {
		if isListed[payeeID] || !tx.HasMember(payeeID) {
			return apierror.NewFieldError("payeeIds", fmt.Sprintf("%s is repeated or is not an active member", payeeID))
		}
		isListed[payeeID] = true
	}
	return validateEventAndCurrency(ctx, tx, request.EventID, request.Currency)
}

func insertShares(ctx context.Context, tx *changefeed.Transaction, request api.SplitKittyFeeRequest) ([]db.KittyEntry, error) {
	payeeCount := int64(len(request.PayeeIds))
	shareMinor := request.FeeMinor / payeeCount
	if err := requireLedgerCapacity(ctx, tx, shareMinor*payeeCount); err != nil {
		return nil, err
	}
	rows, err := tx.Queries.CreateKittyShares(ctx, db.CreateKittySharesParams{
		BandID:      tx.Member.BandID,
		AmountMinor: shareMinor,
		Description: strings.TrimSpace(request.Description),
		Date:        request.Date.Time,
		AdminID:     tx.Member.UserID,
		PayeeIds:    request.PayeeIds,
		SplitID:     request.ID,
		EventID:     request.EventID,
		ConfirmedAt: tx.Now,
		Version:     tx.Version,
	})
	if err != nil {
		return nil, fmt.Errorf("create %d shares of split %s: %w", payeeCount, request.ID, err)
	}
	tx.MarkChanged(changefeed.KittyEntries, convert.MapSlice(rows, func(row db.KittyEntry) uuid.UUID { return row.ID })...)
	return rows, nil
}

func insertFeeIncome(ctx context.Context, tx *changefeed.Transaction, request api.SplitKittyFeeRequest) (db.KittyEntry, error) {
	return insertEntry(ctx, tx, api.CreateKittyEntryRequest{
		ID:          uuid.New(),
		Type:        api.KittyEntryTypeIncome,
		AmountMinor: request.FeeMinor,
		Description: request.Description,
		Date:        request.Date,
		PayerID:     tx.Member.UserID,
		EventID:     request.EventID,
	}, &request.ID)
}
