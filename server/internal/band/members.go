package band

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

var errLastAdmin = apierror.New(http.StatusConflict, "last_admin", "the band's last admin must promote another member first")

func (s *service) listActiveMembers(ctx context.Context, bandID uuid.UUID) ([]api.Member, error) {
	rows, err := s.feed.Queries.ListActiveMembers(ctx, bandID)
	if err != nil {
		return nil, fmt.Errorf("list members of band %s: %w", bandID, err)
	}
	return convert.MapSlice(rows, func(row db.ListActiveMembersRow) api.Member {
		return toAPIMember(db.ListMembersByIDRow(row))
	}), nil
}

func (s *service) setMemberRole(ctx context.Context, member changefeed.Member, userID uuid.UUID, role api.Role) (api.Member, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.Member, error) {
		if err := tx.Member.RequireAdmin(); err != nil {
			return api.Member{}, err
		}
		if err := updateMembership(ctx, tx, userID, role, api.MembershipStatusActive); err != nil {
			return api.Member{}, err
		}
		var resources api.ChangedResources
		if err := loadMembers(ctx, tx.Queries, member, []uuid.UUID{userID}, &resources); err != nil {
			return api.Member{}, err
		}
		return resources.Members[0], nil
	})
}

// removeMember ends the membership of userID. Removing another member also replaces the invite code.
func (s *service) removeMember(ctx context.Context, member changefeed.Member, userID uuid.UUID) error {
	_, err := changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (struct{}, error) {
		if userID == member.UserID {
			return struct{}{}, updateMembership(ctx, tx, userID, api.RoleMember, api.MembershipStatusLeft)
		}
		if err := tx.Member.RequireAdmin(); err != nil {
			return struct{}{}, err
		}
		if _, err := storeNewInviteCode(ctx, tx); err != nil {
			return struct{}{}, err
		}
		return struct{}{}, updateMembership(ctx, tx, userID, api.RoleMember, api.MembershipStatusRemoved)
	})
	return err
}

// activateMembership makes the actor of tx an active member with role.
func activateMembership(ctx context.Context, tx *changefeed.Transaction, role api.Role) error {
	userID := tx.Member.UserID
	err := tx.Queries.ActivateMembership(ctx, db.ActivateMembershipParams{
		BandID: tx.Member.BandID, UserID: userID, Role: string(role), Version: tx.Version,
	})
	if err != nil {
		return fmt.Errorf("activate membership of user %s: %w", userID, err)
	}
	tx.AddMember(userID, role)
	tx.MarkChanged(changefeed.Members, userID)
	if err := tx.RunMembershipHooks(ctx, userID, true); err != nil {
		return err
	}
	return tx.AddTimelineItem(ctx, changefeed.TimelineItem{Kind: api.TimelineKindJoined, RefID: userID})
}

// updateMembership changes an active membership. It returns errLastAdmin when no admin would remain.
func updateMembership(ctx context.Context, tx *changefeed.Transaction, userID uuid.UUID, role api.Role, status api.MembershipStatus) error {
	if !tx.HasMember(userID) {
		return apierror.ErrNotFound
	}
	if role != api.RoleAdmin && tx.IsLastAdmin(userID) {
		return errLastAdmin
	}
	return tx.UpdateMembership(ctx, userID, role, status)
}

func loadMembers(ctx context.Context, queries *db.Queries, member changefeed.Member, userIDs []uuid.UUID, resources *api.ChangedResources) error {
	rows, err := queries.ListMembersByID(ctx, db.ListMembersByIDParams{BandID: member.BandID, UserIds: userIDs})
	resources.Members = convert.MapSlice(rows, toAPIMember)
	return err
}

func toAPIMember(row db.ListMembersByIDRow) api.Member {
	member := api.Member{
		ID:          row.Membership.UserID,
		BandID:      row.Membership.BandID,
		UserID:      row.Membership.UserID,
		Role:        api.Role(row.Membership.Role),
		Status:      api.MembershipStatus(row.Membership.Status),
		JoinedAt:    row.Membership.JoinedAt,
		DisplayName: row.DisplayName,
		Instruments: []string{},
		Version:     row.Membership.Version,
	}
	if member.Status == api.MembershipStatusActive {
		member.PhotoURL, member.Instruments, member.Bio = row.PhotoUrl, row.Instruments, row.Bio
	}
	return member
}
