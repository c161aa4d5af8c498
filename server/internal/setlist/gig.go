package setlist

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
	"gigbag/server/internal/realtime"
	"gigbag/server/internal/session"
)

// leaseDuration bounds how long a leader who lost the connection still counts as the leader.
const leaseDuration = time.Minute

func (s *service) joinGig(ctx context.Context, request api.GigJoinEvent) (*realtime.Event, error) {
	if _, err := s.loadSender(ctx, request.BandID); err != nil {
		return nil, err
	}
	state, err := getGigState(ctx, s.feed.Queries, request.BandID, request.SetlistID)
	return newStateEvent(state), err
}

// leadGig does not check Position.ItemID against the stored items, because the leader plays a snapshot.
func (s *service) leadGig(ctx context.Context, request api.GigLeadEvent) (*realtime.Event, error) {
	member, err := s.loadSender(ctx, request.BandID)
	if err != nil {
		return nil, err
	}
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (*realtime.Event, error) {
		state, err := getGigState(ctx, tx.Queries, request.BandID, request.SetlistID)
		if err != nil {
			return nil, err
		}
		if state.Leader != nil && !holdsLease(state, member.UserID, request.LeaseID) && !request.IsTakeover {
			return newStateEvent(state), nil
		}
		songIDs := convert.ListOptional(request.Position.RequestedSongID)
		if err := tx.RequireReferences(ctx, "position.requestedSongId", changefeed.Songs, songIDs...); err != nil {
			return nil, err
		}
		err = tx.Queries.UpsertGigLease(ctx, db.UpsertGigLeaseParams{
			SetlistID:       request.SetlistID,
			LeaseID:         request.LeaseID,
			LeaderID:        member.UserID,
			ItemID:          request.Position.ItemID,
			RequestedSongID: request.Position.RequestedSongID,
			ExpiresAt:       tx.Now.Add(leaseDuration),
		})
		if err != nil {
			return nil, fmt.Errorf("store gig lease of setlist %s: %w", request.SetlistID, err)
		}
		state.Leader = &api.GigLeader{UserID: member.UserID, LeaseID: request.LeaseID, Position: request.Position}
		tx.Publish(tx.ListMemberIDs(), *newStateEvent(state))
		return nil, nil
	})
}

func (s *service) releaseGig(ctx context.Context, request api.GigReleaseEvent) (*realtime.Event, error) {
	member, err := s.loadSender(ctx, request.BandID)
	if err != nil {
		return nil, err
	}
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (*realtime.Event, error) {
		state, err := getGigState(ctx, tx.Queries, request.BandID, request.SetlistID)
		if err != nil {
			return nil, err
		}
		if !holdsLease(state, member.UserID, request.LeaseID) {
			return newStateEvent(state), nil
		}
		if err := tx.Queries.DeleteGigLease(ctx, request.SetlistID); err != nil {
			return nil, fmt.Errorf("delete gig lease of setlist %s: %w", request.SetlistID, err)
		}
		state.Leader = nil
		tx.Publish(tx.ListMemberIDs(), *newStateEvent(state))
		return nil, nil
	})
}

func (s *service) loadSender(ctx context.Context, bandID uuid.UUID) (changefeed.Member, error) {
	return changefeed.LoadMember(ctx, s.feed.Queries, bandID, session.FromContext(ctx).UserID)
}

// getGigState wraps pgx.ErrNoRows when bandID has no setlist setlistID.
func getGigState(ctx context.Context, queries *db.Queries, bandID, setlistID uuid.UUID) (api.GigStateEvent, error) {
	row, err := queries.GetGigState(ctx, db.GetGigStateParams{BandID: bandID, SetlistID: setlistID})
	if err != nil {
		return api.GigStateEvent{}, fmt.Errorf("load gig state of setlist %s: %w", setlistID, err)
	}
	state := api.GigStateEvent{BandID: bandID, SetlistID: setlistID, Version: row.Version}
	if row.LeaseID != nil {
		state.Leader = &api.GigLeader{
			UserID:   *row.LeaderID,
			LeaseID:  *row.LeaseID,
			Position: api.GigPosition{ItemID: *row.ItemID, RequestedSongID: row.RequestedSongID},
		}
	}
	return state, nil
}

func holdsLease(state api.GigStateEvent, userID, leaseID uuid.UUID) bool {
	return state.Leader != nil && state.Leader.UserID == userID && state.Leader.LeaseID == leaseID
}

func newStateEvent(state api.GigStateEvent) *realtime.Event {
	return &realtime.Event{Type: "gig.state", Payload: state}
}
