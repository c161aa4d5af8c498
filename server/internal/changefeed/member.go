package changefeed

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/db"
)

// Member is a user with an active membership of a band.
type Member struct {
	BandID uuid.UUID
	UserID uuid.UUID
	Role   api.Role
}

// IsAdmin reports whether Role is admin.
func (m Member) IsAdmin() bool { return m.Role == api.RoleAdmin }

// RequireAdmin returns ErrForbidden unless Role is admin.
func (m Member) RequireAdmin() error {
	if !m.IsAdmin() {
		return apierror.ErrForbidden
	}
	return nil
}

// RequireOwnerOrAdmin returns ErrForbidden unless UserID is ownerID or Role is admin.
func (m Member) RequireOwnerOrAdmin(ownerID uuid.UUID) error {
	if m.UserID == ownerID {
		return nil
	}
	return m.RequireAdmin()
}

// LoadMember returns ErrMembershipRequired unless userID is an active member of bandID.
func LoadMember(ctx context.Context, queries *db.Queries, bandID, userID uuid.UUID) (Member, error) {
	role, err := queries.GetActiveMemberRole(ctx, db.GetActiveMemberRoleParams{BandID: bandID, UserID: userID})
	if errors.Is(err, pgx.ErrNoRows) {
		return Member{}, apierror.ErrMembershipRequired
	}
	if err != nil {
		return Member{}, fmt.Errorf("load membership of user %s in band %s: %w", userID, bandID, err)
	}
	return Member{BandID: bandID, UserID: userID, Role: api.Role(role)}, nil
}

type memberKey struct{}

// NewMemberContext returns a copy of ctx that carries member.
func NewMemberContext(ctx context.Context, member Member) context.Context {
	return context.WithValue(ctx, memberKey{}, member)
}

// GetMember returns the caller of a route under /bands/{bandId}.
func GetMember(ctx context.Context) Member {
	member, _ := ctx.Value(memberKey{}).(Member)
	return member
}
