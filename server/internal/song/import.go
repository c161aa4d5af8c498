package song

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

// identity is what makes an imported song a duplicate.
type identity struct{ title, artist string }

func newIdentity(title string, artist *string) identity {
	return identity{title: strings.ToLower(title), artist: strings.ToLower(convert.GetOrDefault(artist, ""))}
}

func (s *service) importSongs(ctx context.Context, member changefeed.Member, request api.ImportSongsRequest) ([]api.Song, error) {
	ids := convert.MapSlice(request.Songs, func(song api.CreateSongRequest) uuid.UUID { return song.ID })
	return changefeed.RunBandTransaction(ctx, s.feed, member, func(tx *changefeed.Transaction) ([]api.Song, error) {
		isUsedID, err := loadUsedIDs(ctx, tx, ids)
		if err != nil {
			return nil, err
		}
		songs := convert.MapSlice(request.Songs, func(song api.CreateSongRequest) db.UpdateSongParams { return newWriteParams(tx, song) })
		isUsedIdentity, err := loadUsedIdentities(ctx, tx, songs)
		if err != nil {
			return nil, err
		}
		var newSongs []db.UpdateSongParams
		for _, song := range songs {
			songIdentity := newIdentity(song.Title, song.Artist)
			if !isUsedID[song.ID] && !isUsedIdentity[songIdentity] {
				isUsedID[song.ID], isUsedIdentity[songIdentity] = true, true
				newSongs = append(newSongs, song)
			}
		}
		if err := insertSongs(ctx, tx, newSongs, request.ImportID); err != nil {
			return nil, err
		}
		return listSongsByID(ctx, tx.Queries, member.BandID, ids)
	})
}

// loadUsedIDs includes the IDs of deleted songs, so that a repeated batch never restores one.
func loadUsedIDs(ctx context.Context, tx *changefeed.Transaction, ids []uuid.UUID) (map[uuid.UUID]bool, error) {
	changes, err := tx.Queries.ListBandChangesByID(ctx, db.ListBandChangesByIDParams{
		BandID: tx.Member.BandID, ResourceType: string(changefeed.Songs), ResourceIds: ids,
	})
	if err != nil {
		return nil, fmt.Errorf("load changes of %d songs: %w", len(ids), err)
	}
	isUsed := map[uuid.UUID]bool{}
	for _, change := range changes {
		isUsed[change.ResourceID] = true
	}
	return isUsed, nil
}

// loadUsedIdentities covers the stored songs that share a title with one of songs.
func loadUsedIdentities(ctx context.Context, tx *changefeed.Transaction, songs []db.UpdateSongParams) (map[identity]bool, error) {
	rows, err := tx.Queries.ListSongNamesByTitle(ctx, db.ListSongNamesByTitleParams{
		BandID: tx.Member.BandID, Titles: convert.MapSlice(songs, func(song db.UpdateSongParams) string { return song.Title }),
	})
	if err != nil {
		return nil, fmt.Errorf("list song names of band %s: %w", tx.Member.BandID, err)
	}
	isUsed := map[identity]bool{}
	for _, row := range rows {
		isUsed[newIdentity(row.Title, row.Artist)] = true
	}
	return isUsed, nil
}

// insertSongs stores songs in one statement and adds them to the timeline. importID is uuid.Nil outside an import.
func insertSongs(ctx context.Context, tx *changefeed.Transaction, songs []db.UpdateSongParams, importID uuid.UUID) error {
	if len(songs) == 0 {
		return nil
	}
	rows := make([]db.InsertSongsParams, len(songs))
	ids := make([]uuid.UUID, len(songs))
	for index, song := range songs {
		ids[index] = song.ID
		rows[index] = db.InsertSongsParams{
			ID: song.ID, BandID: song.BandID, Title: song.Title, Artist: song.Artist, Key: song.Key, Tempo: song.Tempo,
			DurationSec: song.DurationSec, Lyrics: song.Lyrics, Notes: song.Notes, Tags: song.Tags,
			CreatedBy: song.UpdatedBy, UpdatedBy: song.UpdatedBy, UpdatedAt: song.UpdatedAt, Version: song.Version,
		}
	}
	if _, err := tx.Queries.InsertSongs(ctx, rows); err != nil {
		return fmt.Errorf("insert %d songs: %w", len(songs), err)
	}
	tx.MarkChanged(changefeed.Songs, ids...)
	return tx.AddTimelineItem(ctx, changefeed.TimelineItem{
		Kind: api.TimelineKindSongAdded, RefID: ids[0], GroupID: importID, ItemCount: int32(len(songs)),
	})
}
