package account

import (
	"context"
	"fmt"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
)

// requestDeletion ends the memberships and sessions of userID, and enqueues the erasure of their data.
func (s *service) requestDeletion(ctx context.Context, userID uuid.UUID, successors []api.Successor) error {
	var revokedIDs []uuid.UUID
	err := s.Feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		// verifyLink locks a link before its user, so the same order here avoids a deadlock.
		if err := outer.Queries.DeleteEmailLinksOfUser(ctx, userID); err != nil {
			return fmt.Errorf("delete links of user %s: %w", userID, err)
		}
		if err := outer.LockUser(ctx, userID); err != nil {
			return err
		}
		err := lockBandsOfUser(ctx, outer, userID, func(tx *changefeed.Transaction) error {
			return leaveBand(ctx, tx, successors)
		})
		if err != nil {
			return err
		}
		if err := outer.Queries.MarkUserDeleted(ctx, userID); err != nil {
			return fmt.Errorf("mark user %s deleted: %w", userID, err)
		}
		if err := outer.Queries.CreateDeletionRequest(ctx, userID); err != nil {
			return fmt.Errorf("create deletion request of user %s: %w", userID, err)
		}
		if _, err := s.Jobs.InsertTx(ctx, outer.Tx, eraseAccountArgs{UserID: userID}, nil); err != nil {
			return fmt.Errorf("enqueue erasure of user %s: %w", userID, err)
		}
		revokedIDs, err = deleteSessions(ctx, outer.Queries, userID, uuid.Nil)
		return err
	})
	if err == nil {
		s.Hub.DisconnectSessions(userID, revokedIDs...)
	}
	return err
}

// leaveBand ends the actor's membership. It deletes a band that has no other member.
func leaveBand(ctx context.Context, tx *changefeed.Transaction, successors []api.Successor) error {
	userID := tx.Member.UserID
	if !tx.HasMember(userID) {
		return nil
	}
	if len(tx.Members) == 1 {
		return tx.DeleteBand(ctx)
	}
	if tx.IsLastAdmin(userID) {
		index := slices.IndexFunc(successors, func(successor api.Successor) bool {
			return successor.BandID == tx.Member.BandID && successor.UserID != userID && tx.HasMember(successor.UserID)
		})
		if index < 0 {
			return apierror.New(http.StatusConflict, "successor_required",
				fmt.Sprintf("successors must name another active member of band %s", tx.Member.BandID))
		}
		if err := tx.UpdateMembership(ctx, successors[index].UserID, api.RoleAdmin, api.MembershipStatusActive); err != nil {
			return err
		}
	}
	return tx.UpdateMembership(ctx, userID, api.RoleMember, api.MembershipStatusLeft)
}
