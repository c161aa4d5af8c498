package file

import (
	"context"
	"fmt"
	"mime/multipart"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/convert"
	"gigbag/server/internal/db"
)

const maxFileBytes = 50 << 20

type service struct {
	Dependencies
	objects *objectManager
}

func (s *service) uploadFile(
	ctx context.Context, userID uuid.UUID, params api.UploadFileParams, body *multipart.Reader,
) (file api.FileItem, isReplay bool, err error) {
	member, err := changefeed.LoadMember(ctx, s.Feed.Queries, params.BandID, userID)
	if err != nil {
		return api.FileItem{}, false, err
	}
	content, err := openUpload(body, maxFileBytes)
	if err != nil {
		return api.FileItem{}, false, err
	}
	name, err := normalizeName(convert.GetOrDefault(params.Name, content.fileName))
	if err != nil {
		return api.FileItem{}, false, err
	}
	err = s.objects.storeUpload(ctx, content, func(storageKey uuid.UUID) error {
		row, err := changefeed.RunBandTransaction(ctx, s.Feed, member, func(tx *changefeed.Transaction) (row db.File, err error) {
			if isReplay, err = tx.IsReplay(ctx, changefeed.Files, params.ID); err != nil {
				return db.File{}, err
			}
			if isReplay {
				return tx.Queries.GetFile(ctx, params.ID)
			}
			return s.createFile(ctx, tx, db.CreateFileParams{
				ID:         params.ID,
				BandID:     member.BandID,
				UploaderID: member.UserID,
				Name:       name,
				Mime:       content.mime,
				SizeBytes:  content.sizeBytes,
				StorageKey: storageKey,
				ChannelID:  params.ChannelID,
				SongID:     params.SongID,
				Version:    tx.Version,
			})
		})
		file = toAPIFile(row)
		return err
	})
	return file, isReplay, err
}

func (s *service) createFile(ctx context.Context, tx *changefeed.Transaction, params db.CreateFileParams) (row db.File, err error) {
	if params.ChannelID != nil {
		if params.SongID != nil {
			return db.File{}, apierror.NewFieldError("songId", "cannot be combined with channelId")
		}
		if _, err := s.GetChannelAudience(ctx, tx.Queries, tx.Member, *params.ChannelID); err != nil {
			return db.File{}, err
		}
		params.IsDraft, params.VisibleTo = true, []uuid.UUID{params.UploaderID}
	}
	if err := tx.RequireReferences(ctx, "songId", changefeed.Songs, convert.ListOptional(params.SongID)...); err != nil {
		return db.File{}, err
	}
	if err := s.requireQuota(ctx, tx, params.SizeBytes); err != nil {
		return db.File{}, err
	}
	if row, err = tx.Queries.CreateFile(ctx, params); err != nil {
		return db.File{}, fmt.Errorf("create file %s: %w", params.ID, err)
	}
	tx.MarkChangedFor(row.VisibleTo, changefeed.Files, row.ID)
	return row, nil
}

func (s *service) requireQuota(ctx context.Context, tx *changefeed.Transaction, addedBytes int64) error {
	usedBytes, err := tx.Queries.SumBandFileBytes(ctx, tx.Member.BandID)
	if err != nil {
		return fmt.Errorf("sum file sizes of band %s: %w", tx.Member.BandID, err)
	}
	if uint64(usedBytes+addedBytes) > s.BandQuotaBytes {
		return apierror.New(http.StatusConflict, "storage_quota_exceeded",
			fmt.Sprintf("%d more bytes exceed the band's quota of %d bytes", addedBytes, s.BandQuotaBytes))
	}
	return nil
}

func (s *service) openFile(ctx context.Context, userID, fileID uuid.UUID) (*download, error) {
	row, err := s.Feed.Queries.GetFile(ctx, fileID)
	if err != nil {
		return nil, fmt.Errorf("load file %s: %w", fileID, err)
	}
	if _, err := changefeed.LoadMember(ctx, s.Feed.Queries, row.BandID, userID); err != nil {
		return nil, err
	}
	if row.VisibleTo != nil && !slices.Contains(row.VisibleTo, userID) {
		return nil, apierror.ErrNotFound
	}
	return s.objects.openDownload(ctx, row.StorageKey, row.Name, row.Mime)
}

func (s *service) listFiles(ctx context.Context, bandID uuid.UUID) ([]api.FileItem, error) {
	rows, err := s.Feed.Queries.ListBandFiles(ctx, bandID)
	if err != nil {
		return nil, fmt.Errorf("list files of band %s: %w", bandID, err)
	}
	return convert.MapSlice(rows, toAPIFile), nil
}

func loadFiles(ctx context.Context, queries *db.Queries, member changefeed.Member, ids []uuid.UUID, resources *api.ChangedResources) error {
	rows, err := queries.ListFilesByID(ctx, db.ListFilesByIDParams{BandID: member.BandID, Ids: ids})
	resources.Files = convert.MapSlice(rows, toAPIFile)
	return err
}

func listFileIDs(rows []db.File) []uuid.UUID {
	return convert.MapSlice(rows, func(row db.File) uuid.UUID { return row.ID })
}

func toAPIFile(row db.File) api.FileItem {
	return api.FileItem{
		ID:         row.ID,
		BandID:     row.BandID,
		UploaderID: row.UploaderID,
		Name:       row.Name,
		Mime:       row.Mime,
		SizeBytes:  row.SizeBytes,
		ChannelID:  row.ChannelID,
		SongID:     row.SongID,
		IsPrivate:  row.VisibleTo != nil,
		CreatedAt:  row.CreatedAt,
		Version:    row.Version,
	}
}
