package account

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

func (s *service) updateProfile(ctx context.Context, userID uuid.UUID, request api.UpdateMeRequest) (user db.User, err error) {
	params := db.UpdateUserProfileParams{
		ID:       userID,
		ThemeID:  request.ThemeID,
		DarkMode: (*string)(request.DarkMode),
	}
	if request.Bio != nil {
		params.Bio = new(strings.TrimSpace(*request.Bio))
	}
	if request.DisplayName != nil {
		params.DisplayName = new(convert.CollapseSpaces(*request.DisplayName))
	}
	if request.Instruments != nil {
		params.Instruments = convert.NormalizeLabels(request.Instruments)
	}
	isVisibleToBands := params.DisplayName != nil || params.Instruments != nil || params.Bio != nil

	err = s.Feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		if err := outer.LockUser(ctx, userID); err != nil {
			return err
		}
		if user, err = outer.Queries.UpdateUserProfile(ctx, params); err != nil {
			return fmt.Errorf("update profile of user %s: %w", userID, err)
		}
		if !isVisibleToBands {
			return nil
		}
		return MarkProfileChanged(ctx, outer, userID)
	})
	return user, err
}

// MarkProfileChanged makes every band that userID is or was in pull their member record.
// The caller holds the lock of userID.
func MarkProfileChanged(ctx context.Context, outer *changefeed.OuterTransaction, userID uuid.UUID) error {
	return lockBandsOfUser(ctx, outer, userID, func(tx *changefeed.Transaction) error {
		return markMemberChanged(ctx, tx)
	})
}

// lockBandsOfUser calls write, with userID as the actor, for every band that userID is or was in.
func lockBandsOfUser(ctx context.Context, outer *changefeed.OuterTransaction, userID uuid.UUID, write func(*changefeed.Transaction) error) error {
	bandIDs, err := outer.Queries.ListAccountBandIDs(ctx, userID)
	if err != nil {
		return fmt.Errorf("list bands of user %s: %w", userID, err)
	}
	for _, bandID := range bandIDs {
		tx, err := outer.LockBand(ctx, bandID, userID)
		if errors.Is(err, apierror.ErrMembershipRequired) {
			continue // The band was deleted during the wait for its lock.
		}
		if err != nil {
			return err
		}
		if err := write(tx); err != nil {
			return err
		}
	}
	return nil
}

func markMemberChanged(ctx context.Context, tx *changefeed.Transaction) error {
	err := tx.Queries.SetAccountMembershipVersion(ctx, db.SetAccountMembershipVersionParams{
		BandID: tx.Member.BandID, UserID: tx.Member.UserID, Version: tx.Version,
	})
	if err != nil {
		return fmt.Errorf("set version of member %s in band %s: %w", tx.Member.UserID, tx.Member.BandID, err)
	}
	tx.MarkChanged(changefeed.Members, tx.Member.UserID)
	return nil
}
