package band

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/currency"
	"gigbag/server/internal/db"
)

const defaultCurrency = "USD"

var (
	errCurrencyLocked = apierror.New(http.StatusConflict, "currency_locked", "currency cannot change after the first kitty entry")
	errBandHasMembers = apierror.New(http.StatusConflict, "band_has_members", "only a sole member can delete a band")
)

type service struct{ feed *changefeed.Feed }

func (s *service) listBands(ctx context.Context, userID uuid.UUID) ([]api.Band, error) {
	rows, err := s.feed.Queries.ListBandsOfUser(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list bands of user %s: %w", userID, err)
	}
	return convert.MapSlice(rows, toAPIBand), nil
}

func (s *service) createBand(ctx context.Context, userID uuid.UUID, request api.CreateBandRequest) (band api.Band, isReplay bool, err error) {
	params := db.CreateBandParams{
		ID:         convert.GetOrDefault(request.ID, uuid.New()),
		Name:       strings.TrimSpace(request.Name),
		Genre:      convert.TrimOptional(request.Genre),
		InviteCode: generateInviteCode(),
		Currency:   convert.GetOrDefault(request.Currency, defaultCurrency),
		CreatedBy:  userID,
	}
	if err := currency.ValidateCode("currency", params.Currency); err != nil {
		return api.Band{}, false, err
	}
	err = s.feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		if err := outer.LockUser(ctx, userID); err != nil {
			return err
		}
		insertedCount, err := outer.Queries.CreateBand(ctx, params)
		if err != nil {
			return fmt.Errorf("create band %s: %w", params.ID, err)
		}
		tx, err := outer.LockBand(ctx, params.ID, userID)
		if err != nil {
			return err
		}
		if band, err = getBand(ctx, tx.Queries, params.ID); err != nil {
			return err
		}
		if isReplay = insertedCount == 0; isReplay {
			if band.CreatedBy != userID || !tx.HasMember(userID) {
				return apierror.ErrIDConflict
			}
			return nil
		}
		tx.MarkChanged(changefeed.Bands, params.ID)
		if err := activateMembership(ctx, tx, api.RoleAdmin); err != nil {
			return err
		}
		return tx.RunBandCreationHooks(ctx)
	})
	return band, isReplay, err
}

func (s *service) updateBand(ctx context.Context, member changefeed.Member, request api.UpdateBandRequest) (api.Band, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.Band, error) {
		if err := tx.Member.RequireAdmin(); err != nil {
			return api.Band{}, err
		}
		stored, err := getBand(ctx, tx.Queries, member.BandID)
		if err != nil {
			return api.Band{}, err
		}
		params := db.UpdateBandParams{
			ID:       stored.ID,
			Name:     strings.TrimSpace(convert.GetOrDefault(request.Name, stored.Name)),
			Genre:    stored.Genre,
			Currency: convert.GetOrDefault(request.Currency, stored.Currency),
		}
		if request.Genre != nil {
			params.Genre = convert.TrimOptional(request.Genre)
		}
		if params.Currency != stored.Currency {
			if err := validateCurrencyChange(ctx, tx, params.Currency); err != nil {
				return api.Band{}, err
			}
		}
		row, err := tx.Queries.UpdateBand(ctx, params)
		if err != nil {
			return api.Band{}, fmt.Errorf("update band %s: %w", stored.ID, err)
		}
		tx.MarkChanged(changefeed.Bands, row.ID)
		return toAPIBand(row), nil
	})
}

func (s *service) deleteBand(ctx context.Context, member changefeed.Member) error {
	_, err := changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (struct{}, error) {
		if err := tx.Member.RequireAdmin(); err != nil {
			return struct{}{}, err
		}
		if len(tx.Members) > 1 {
			return struct{}{}, errBandHasMembers
		}
		return struct{}{}, tx.DeleteBand(ctx)
	})
	return err
}

func validateCurrencyChange(ctx context.Context, tx *changefeed.Transaction, code string) error {
	hasEntries, err := tx.Queries.HasPublicResourceOfType(ctx, db.HasPublicResourceOfTypeParams{
		BandID: tx.Member.BandID, ResourceType: string(changefeed.KittyEntries),
	})
	if err != nil {
		return fmt.Errorf("look for kitty entries of band %s: %w", tx.Member.BandID, err)
	}
	if hasEntries {
		return errCurrencyLocked
	}
	return currency.ValidateCode("currency", code)
}

func getBand(ctx context.Context, queries *db.Queries, bandID uuid.UUID) (api.Band, error) {
	row, err := queries.GetBand(ctx, bandID)
	if err != nil {
		return api.Band{}, fmt.Errorf("load band %s: %w", bandID, err)
	}
	return toAPIBand(row), nil
}

func loadBands(ctx context.Context, queries *db.Queries, member changefeed.Member, _ []uuid.UUID, resources *api.ChangedResources) error {
	band, err := getBand(ctx, queries, member.BandID)
	resources.Bands = []api.Band{band}
	return err
}

func toAPIBand(row db.Band) api.Band {
	return api.Band{
		ID:        row.ID,
		Name:      row.Name,
		Genre:     row.Genre,
		Currency:  row.Currency,
		CreatedBy: row.CreatedBy,
		CreatedAt: row.CreatedAt,
		Version:   row.Version,
	}
}
