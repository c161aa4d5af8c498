package changefeed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/db"
)

// MembershipHook is a feature's part of the transaction in which the membership of userID starts or ends.
type MembershipHook func(ctx context.Context, tx *Transaction, userID uuid.UUID, isActive bool) error

// RegisterMembershipHook makes hook run whenever a membership starts or ends.
func (f *Feed) RegisterMembershipHook(hook MembershipHook) {
	f.membershipHooks = append(f.membershipHooks, hook)
}

// UpdateMembership stores role and status in the active membership of userID. The caller applies the last-admin rule.
func (t *Transaction) UpdateMembership(ctx context.Context, userID uuid.UUID, role api.Role, status api.MembershipStatus) error {
	err := t.Queries.UpdateMembership(ctx, db.UpdateMembershipParams{
		BandID: t.Member.BandID, UserID: userID, Role: string(role), Status: string(status), Version: t.Version,
	})
	if err != nil {
		return fmt.Errorf("set membership of user %s to %s %s: %w", userID, status, role, err)
	}
	t.MarkChanged(Members, userID)
	if status == api.MembershipStatusActive {
		return nil
	}
	return t.RunMembershipHooks(ctx, userID, false)
}

// RunMembershipHooks runs every MembershipHook for userID.
func (t *Transaction) RunMembershipHooks(ctx context.Context, userID uuid.UUID, isActive bool) error {
	for _, hook := range t.feed.membershipHooks {
		if err := hook(ctx, t, userID, isActive); err != nil {
			return err
		}
	}
	return nil
}
