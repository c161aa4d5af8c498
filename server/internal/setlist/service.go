package setlist

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
)

type service struct{ feed *changefeed.Feed }

func (s *service) listSetlists(ctx context.Context, bandID uuid.UUID) ([]api.Setlist, error) {
	rows, err := s.feed.Queries.ListSetlists(ctx, bandID)
	if err != nil {
		return nil, fmt.Errorf("list setlists of band %s: %w", bandID, err)
	}
	return toAPISetlists(rows)
}

func (s *service) createSetlist(
	ctx context.Context, member changefeed.Member, request api.CreateSetlistRequest,
) (setlist api.Setlist, isReplay bool, err error) {
	setlist, err = changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.Setlist, error) {
		if isReplay, err = tx.IsReplay(ctx, changefeed.Setlists, request.ID); err != nil {
			return api.Setlist{}, err
		}
		if isReplay {
			return getSetlist(ctx, tx.Queries, member.BandID, request.ID)
		}
		return insertSetlist(ctx, tx, request)
	})
	return setlist, isReplay, err
}

func insertSetlist(ctx context.Context, tx *changefeed.Transaction, request api.CreateSetlistRequest) (api.Setlist, error) {
	items, err := encodeItems(ctx, tx, request.Items)
	if err != nil {
		return api.Setlist{}, err
	}
	row, err := tx.Queries.CreateSetlist(ctx, db.CreateSetlistParams{
		ID:        request.ID,
		BandID:    tx.Member.BandID,
		Name:      strings.TrimSpace(request.Name),
		Items:     items,
		CreatedBy: tx.Member.UserID,
		CreatedAt: tx.Now,
		Version:   tx.Version,
	})
	if err != nil {
		return api.Setlist{}, fmt.Errorf("create setlist %s: %w", request.ID, err)
	}
	tx.MarkChanged(changefeed.Setlists, row.ID)
	if err := tx.AddTimelineItem(ctx, changefeed.TimelineItem{Kind: api.TimelineKindSetlistCreated, RefID: row.ID}); err != nil {
		return api.Setlist{}, err
	}
	return toAPISetlist(row)
}

func (s *service) updateSetlist(
	ctx context.Context, member changefeed.Member, setlistID uuid.UUID, request api.UpdateSetlistRequest,
) (api.Setlist, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.Setlist, error) {
		if err := tx.RequireExisting(ctx, changefeed.Setlists, setlistID); err != nil {
			return api.Setlist{}, err
		}
		stored, err := getSetlist(ctx, tx.Queries, member.BandID, setlistID)
		if err != nil {
			return api.Setlist{}, err
		}
		if stored.Version != request.Version {
			return api.Setlist{}, apierror.ErrVersionConflict
		}
		items, err := encodeItems(ctx, tx, request.Items)
		if err != nil {
			return api.Setlist{}, err
		}
		row, err := tx.Queries.UpdateSetlist(ctx, db.UpdateSetlistParams{
			BandID:    member.BandID,
			ID:        setlistID,
			Name:      strings.TrimSpace(request.Name),
			Items:     items,
			UpdatedBy: member.UserID,
			UpdatedAt: tx.Now,
			Version:   tx.Version,
		})
		if err != nil {
			return api.Setlist{}, fmt.Errorf("update setlist %s: %w", setlistID, err)
		}
		tx.MarkChanged(changefeed.Setlists, setlistID)
		return toAPISetlist(row)
	})
}

func (s *service) deleteSetlist(ctx context.Context, member changefeed.Member, setlistID uuid.UUID) (api.DeletedJSONResponse, error) {
	return s.feed.DeleteResource(ctx, member, changefeed.Setlists, setlistID, deleteSetlistRow)
}

func deleteSetlistRow(ctx context.Context, tx *changefeed.Transaction, setlistID uuid.UUID) error {
	stored, err := getSetlist(ctx, tx.Queries, tx.Member.BandID, setlistID)
	if err != nil {
		return err
	}
	if err := tx.Member.RequireOwnerOrAdmin(stored.CreatedBy); err != nil {
		return err
	}
	if err := tx.Queries.DeleteSetlist(ctx, db.DeleteSetlistParams{BandID: stored.BandID, ID: setlistID}); err != nil {
		return fmt.Errorf("delete setlist %s: %w", setlistID, err)
	}
	return nil
}

func getSetlist(ctx context.Context, queries *db.Queries, bandID, setlistID uuid.UUID) (api.Setlist, error) {
	row, err := queries.GetSetlist(ctx, db.GetSetlistParams{BandID: bandID, ID: setlistID})
	if err != nil {
		return api.Setlist{}, fmt.Errorf("load setlist %s: %w", setlistID, err)
	}
	return toAPISetlist(row)
}

func loadSetlists(ctx context.Context, queries *db.Queries, member changefeed.Member, ids []uuid.UUID, resources *api.ChangedResources) error {
	rows, err := queries.ListSetlistsByID(ctx, db.ListSetlistsByIDParams{BandID: member.BandID, Ids: ids})
	if err != nil {
		return fmt.Errorf("load %d setlists: %w", len(ids), err)
	}
	resources.Setlists, err = toAPISetlists(rows)
	return err
}

func toAPISetlists(rows []db.Setlist) ([]api.Setlist, error) {
	setlists := make([]api.Setlist, len(rows))
	for index, row := range rows {
		var err error
		if setlists[index], err = toAPISetlist(row); err != nil {
			return nil, err
		}
	}
	return setlists, nil
}

func toAPISetlist(row db.Setlist) (api.Setlist, error) {
	setlist := api.Setlist{
		ID:        row.ID,
		BandID:    row.BandID,
		Name:      row.Name,
		CreatedBy: row.CreatedBy,
		CreatedAt: row.CreatedAt,
		UpdatedBy: row.UpdatedBy,
		UpdatedAt: row.UpdatedAt,
		Version:   row.Version,
	}
	if err := json.Unmarshal(row.Items, &setlist.Items); err != nil {
		return api.Setlist{}, fmt.Errorf("decode items of setlist %s: %w", row.ID, err)
	}
	return setlist, nil
}
