// Package file manages band files, chat attachments and profile photos.
package file

import (
	"context"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
	"gigbag/server/internal/jobs"
	"gigbag/server/internal/session"
	"gigbag/server/internal/storage"
)

// FileHandler serves the file and photo routes, and deletes files for other features.
type FileHandler struct{ service *service }

// Dependencies holds what the feature is built from.
type Dependencies struct {
	Feed           *changefeed.Feed
	Jobs           *jobs.Queue
	Store          storage.Store
	BandQuotaBytes uint64
	// GetChannelAudience returns the participants of a direct message, or nil for a band channel.
	// It returns ErrNotFound when member may not read channelID.
	GetChannelAudience func(ctx context.Context, queries *db.Queries, member changefeed.Member, channelID uuid.UUID) ([]uuid.UUID, error)
	// MarkProfileChanged makes the bands of userID pull their member record.
	MarkProfileChanged func(ctx context.Context, outer *changefeed.OuterTransaction, userID uuid.UUID) error
}

// NewHandler registers the feature's loader, hook and jobs, and returns its handler.
func NewHandler(dependencies Dependencies) *FileHandler {
	objects := &objectManager{store: dependencies.Store, queries: dependencies.Feed.Queries, queue: dependencies.Jobs}
	files := &service{Dependencies: dependencies, objects: objects}
	jobs.RegisterWorker(files.Jobs, objects.deleteUnreferenced)
	jobs.RegisterPeriodicWorker(files.Jobs, draftCleanupInterval, files.deleteExpiredDrafts)
	files.Feed.RegisterLoader(changefeed.Files, loadFiles)
	files.Feed.RegisterBandDeletionHook(files.deleteBandFiles)
	return &FileHandler{service: files}
}

func (h *FileHandler) UploadFile(ctx context.Context, request api.UploadFileRequestObject) (api.UploadFileResponseObject, error) {
	file, isReplay, err := h.service.uploadFile(ctx, session.FromContext(ctx).UserID, request.Params, request.Body)
	if isReplay {
		return api.UploadFile200JSONResponse(file), err
	}
	return api.UploadFile201JSONResponse(file), err
}

func (h *FileHandler) DownloadFile(ctx context.Context, request api.DownloadFileRequestObject) (api.DownloadFileResponseObject, error) {
	return h.service.openFile(ctx, session.FromContext(ctx).UserID, request.FileID)
}

func (h *FileHandler) DeleteFile(ctx context.Context, request api.DeleteFileRequestObject) (api.DeleteFileResponseObject, error) {
	deletion, err := h.service.deleteFile(ctx, session.FromContext(ctx).UserID, request.FileID)
	return api.DeleteFile200JSONResponse{DeletedJSONResponse: deletion}, err
}

func (h *FileHandler) ListFiles(ctx context.Context, request api.ListFilesRequestObject) (api.ListFilesResponseObject, error) {
	files, err := h.service.listFiles(ctx, request.BandID)
	return api.ListFiles200JSONResponse{Items: files}, err
}

func (h *FileHandler) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	photoURL, err := h.service.uploadPhoto(ctx, session.FromContext(ctx).UserID, request.Body)
	return api.UploadPhoto200JSONResponse{PhotoURL: photoURL}, err
}

func (h *FileHandler) DeletePhoto(ctx context.Context, _ api.DeletePhotoRequestObject) (api.DeletePhotoResponseObject, error) {
	return api.DeletePhoto204Response{}, h.service.replacePhoto(ctx, session.FromContext(ctx).UserID, nil)
}

func (h *FileHandler) DownloadPhoto(ctx context.Context, request api.DownloadPhotoRequestObject) (api.DownloadPhotoResponseObject, error) {
	return h.service.openPhoto(ctx, session.FromContext(ctx).UserID, request.PhotoID)
}
