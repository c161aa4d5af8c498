package song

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

type service struct{ feed *changefeed.Feed }

func (s *service) listSongs(ctx context.Context, bandID uuid.UUID) ([]api.Song, error) {
	rows, err := s.feed.Queries.ListSongs(ctx, bandID)
	if err != nil {
		return nil, fmt.Errorf("list songs of band %s: %w", bandID, err)
	}
	return convert.MapSlice(rows, toAPISong), nil
}

func (s *service) createSong(ctx context.Context, member changefeed.Member, request api.CreateSongRequest) (song api.Song, isReplay bool, err error) {
	song, err = changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.Song, error) {
		if isReplay, err = tx.IsReplay(ctx, changefeed.Songs, request.ID); err != nil {
			return api.Song{}, err
		}
		if isReplay {
			return getSong(ctx, tx.Queries, member.BandID, request.ID)
		}
		if err := insertSongs(ctx, tx, []db.UpdateSongParams{newWriteParams(tx, request)}, uuid.Nil); err != nil {
			return api.Song{}, err
		}
		return getSong(ctx, tx.Queries, member.BandID, request.ID)
	})
	return song, isReplay, err
}

func (s *service) updateSong(ctx context.Context, member changefeed.Member, songID uuid.UUID, request api.UpdateSongRequest) (api.Song, error) {
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) (api.Song, error) {
		if err := tx.RequireExisting(ctx, changefeed.Songs, songID); err != nil {
			return api.Song{}, err
		}
		stored, err := getSong(ctx, tx.Queries, member.BandID, songID)
		if err != nil {
			return api.Song{}, err
		}
		if stored.Version != request.Version {
			return api.Song{}, apierror.ErrVersionConflict
		}
		params := newWriteParams(tx, api.CreateSongRequest{
			ID: songID, Title: request.Title, Artist: request.Artist, Key: request.Key, Tempo: request.Tempo,
			DurationSec: request.DurationSec, Lyrics: request.Lyrics, Notes: request.Notes, Tags: request.Tags,
		})
		row, err := tx.Queries.UpdateSong(ctx, params)
		if err != nil {
			return api.Song{}, fmt.Errorf("update song %s: %w", songID, err)
		}
		tx.MarkChanged(changefeed.Songs, songID)
		return toAPISong(row), nil
	})
}

func (s *service) deleteSong(ctx context.Context, member changefeed.Member, songID uuid.UUID) (api.DeletedJSONResponse, error) {
	return s.feed.DeleteResource(ctx, member, changefeed.Songs, songID, deleteSongRow)
}

func deleteSongRow(ctx context.Context, tx *changefeed.Transaction, songID uuid.UUID) error {
	stored, err := getSong(ctx, tx.Queries, tx.Member.BandID, songID)
	if err != nil {
		return err
	}
	if err := tx.Member.RequireOwnerOrAdmin(stored.CreatedBy); err != nil {
		return err
	}
	if err := tx.Queries.DeleteSong(ctx, db.DeleteSongParams{BandID: tx.Member.BandID, ID: songID}); err != nil {
		return fmt.Errorf("delete song %s: %w", songID, err)
	}
	return nil
}

// newWriteParams returns the columns that an insert or an update of request sets.
func newWriteParams(tx *changefeed.Transaction, request api.CreateSongRequest) db.UpdateSongParams {
	return db.UpdateSongParams{
		ID:          request.ID,
		BandID:      tx.Member.BandID,
		Title:       convert.CollapseSpaces(request.Title),
		Artist:      convert.TrimOptional(new(convert.CollapseSpaces(convert.GetOrDefault(request.Artist, "")))),
		Key:         request.Key,
		Tempo:       request.Tempo,
		DurationSec: request.DurationSec,
		Lyrics:      convert.GetOrDefault(request.Lyrics, ""),
		Notes:       strings.TrimSpace(convert.GetOrDefault(request.Notes, "")),
		Tags:        convert.NormalizeLabels(request.Tags),
		UpdatedBy:   tx.Member.UserID,
		UpdatedAt:   tx.Now,
		Version:     tx.Version,
	}
}

func getSong(ctx context.Context, queries *db.Queries, bandID, songID uuid.UUID) (api.Song, error) {
	row, err := queries.GetSong(ctx, db.GetSongParams{BandID: bandID, ID: songID})
	if err != nil {
		return api.Song{}, fmt.Errorf("load song %s: %w", songID, err)
	}
	return toAPISong(row), nil
}

func listSongsByID(ctx context.Context, queries *db.Queries, bandID uuid.UUID, ids []uuid.UUID) ([]api.Song, error) {
	rows, err := queries.ListSongsByID(ctx, db.ListSongsByIDParams{BandID: bandID, Ids: ids})
	if err != nil {
		return nil, fmt.Errorf("load %d songs of band %s: %w", len(ids), bandID, err)
	}
	return convert.MapSlice(rows, toAPISong), nil
}

func loadSongs(ctx context.Context, queries *db.Queries, member changefeed.Member, ids []uuid.UUID, resources *api.ChangedResources) (err error) {
	resources.Songs, err = listSongsByID(ctx, queries, member.BandID, ids)
	return err
}

func toAPISong(row db.Song) api.Song {
	return api.Song{
		ID:          row.ID,
		BandID:      row.BandID,
		Title:       row.Title,
		Artist:      row.Artist,
		Key:         row.Key,
		Tempo:       row.Tempo,
		DurationSec: row.DurationSec,
		Lyrics:      row.Lyrics,
		Notes:       row.Notes,
		Tags:        row.Tags,
		CreatedBy:   row.CreatedBy,
		UpdatedAt:   row.UpdatedAt,
		UpdatedBy:   row.UpdatedBy,
		Version:     row.Version,
	}
}
