package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
)

type eraseAccountArgs struct {
	UserID uuid.UUID `json:"userId"`
}

func (eraseAccountArgs) Kind() string { return "erase_account" }

// eraseAccount is the job that erases the personal data of a deleted account.
func (s *service) eraseAccount(ctx context.Context, args eraseAccountArgs) error {
	eraseInBand := func(tx *changefeed.Transaction) error {
		for _, erase := range s.MemberErasers {
			if err := erase(ctx, tx); err != nil {
				return err
			}
		}
		return markMemberChanged(ctx, tx)
	}
	return s.Feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		if err := outer.LockUser(ctx, args.UserID); !errors.Is(err, apierror.ErrAccountDeleted) {
			return err
		}
		for _, erase := range s.UserErasers {
			if err := erase(ctx, outer, args.UserID); err != nil {
				return err
			}
		}
		if err := outer.Queries.EraseUserProfile(ctx, args.UserID); err != nil {
			return fmt.Errorf("erase profile of user %s: %w", args.UserID, err)
		}
		if err := lockBandsOfUser(ctx, outer, args.UserID, eraseInBand); err != nil {
			return err
		}
		if err := outer.Queries.CompleteDeletionRequest(ctx, args.UserID); err != nil {
			return fmt.Errorf("complete deletion request of user %s: %w", args.UserID, err)
		}
		return nil
	})
}
