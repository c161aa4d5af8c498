// Package song manages a band's repertoire.
package song

import (
	"context"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
)

// SongHandler serves the song routes.
type SongHandler struct{ service *service }

// NewHandler registers the feature with feed and returns its handler.
func NewHandler(feed *changefeed.Feed) *SongHandler {
	feed.RegisterLoader(changefeed.Songs, loadSongs)
	return &SongHandler{service: &service{feed: feed}}
}

func (h *SongHandler) ListSongs(ctx context.Context, request api.ListSongsRequestObject) (api.ListSongsResponseObject, error) {
	songs, err := h.service.listSongs(ctx, request.BandID)
	return api.ListSongs200JSONResponse{Items: songs}, err
}

func (h *SongHandler) GetSong(ctx context.Context, request api.GetSongRequestObject) (api.GetSongResponseObject, error) {
	song, err := getSong(ctx, h.service.feed.Queries, request.BandID, request.SongID)
	return api.GetSong200JSONResponse(song), err
}

func (h *SongHandler) CreateSong(ctx context.Context, request api.CreateSongRequestObject) (api.CreateSongResponseObject, error) {
	song, isReplay, err := h.service.createSong(ctx, changefeed.GetMember(ctx), *request.Body)
	if isReplay {
		return api.CreateSong200JSONResponse(song), err
	}
	return api.CreateSong201JSONResponse(song), err
}

func (h *SongHandler) ImportSongs(ctx context.Context, request api.ImportSongsRequestObject) (api.ImportSongsResponseObject, error) {
	songs, err := h.service.importSongs(ctx, changefeed.GetMember(ctx), *request.Body)
	return api.ImportSongs200JSONResponse{Items: songs}, err
}

func (h *SongHandler) UpdateSong(ctx context.Context, request api.UpdateSongRequestObject) (api.UpdateSongResponseObject, error) {
	song, err := h.service.updateSong(ctx, changefeed.GetMember(ctx), request.SongID, *request.Body)
	return api.UpdateSong200JSONResponse(song), err
}

func (h *SongHandler) DeleteSong(ctx context.Context, request api.DeleteSongRequestObject) (api.DeleteSongResponseObject, error) {
	deletion, err := h.service.deleteSong(ctx, changefeed.GetMember(ctx), request.SongID)
	return api.DeleteSong200JSONResponse{DeletedJSONResponse: deletion}, err
}
