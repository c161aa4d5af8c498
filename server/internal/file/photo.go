package file

import (
	"context"
	"fmt"
	"mime/multipart"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/changefeed"
	"gigbag/server/internal/db"
)

const maxPhotoBytes = 5 << 20

var (
	photoMimes              = []string{"image/jpeg", "image/png", "image/webp"}
	errUnsupportedPhotoType = apierror.New(http.StatusUnsupportedMediaType, "unsupported_photo_type", "file must be a JPEG, PNG or WebP image")
)

// ErasePhoto removes the photo of userID. The caller holds the user's lock and marks the members changed.
func (h *FileHandler) ErasePhoto(ctx context.Context, outer *changefeed.OuterTransaction, userID uuid.UUID) error {
	return h.service.setPhoto(ctx, outer, userID, nil)
}

func (s *service) uploadPhoto(ctx context.Context, userID uuid.UUID, body *multipart.Reader) (photoURL string, err error) {
	content, err := openUpload(body, maxPhotoBytes)
	if err != nil {
		return "", err
	}
	if !slices.Contains(photoMimes, content.mime) {
		return "", errUnsupportedPhotoType
	}
	err = s.objects.storeUpload(ctx, content, func(storageKey uuid.UUID) error {
		photoURL = formatPhotoURL(storageKey)
		return s.replacePhoto(ctx, userID, &db.CreateProfilePhotoParams{UserID: userID, StorageKey: storageKey, Mime: content.mime})
	})
	return photoURL, err
}

// replacePhoto is setPhoto in its own transaction, published to the bands of userID.
func (s *service) replacePhoto(ctx context.Context, userID uuid.UUID, photo *db.CreateProfilePhotoParams) error {
	return s.Feed.RunTransaction(ctx, func(outer *changefeed.OuterTransaction) error {
		if err := outer.LockUser(ctx, userID); err != nil {
			return err
		}
		if err := s.setPhoto(ctx, outer, userID, photo); err != nil {
			return err
		}
		return s.MarkProfileChanged(ctx, outer, userID)
	})
}

// setPhoto deletes the current photo of userID and stores photo, unless that is nil.
func (s *service) setPhoto(ctx context.Context, outer *changefeed.OuterTransaction, userID uuid.UUID, photo *db.CreateProfilePhotoParams) error {
	previousKeys, err := outer.Queries.DeleteProfilePhoto(ctx, userID)
	if err != nil {
		return fmt.Errorf("delete photo of user %s: %w", userID, err)
	}
	var photoURL *string
	if photo != nil {
		if err := outer.Queries.CreateProfilePhoto(ctx, *photo); err != nil {
			return fmt.Errorf("create photo of user %s: %w", userID, err)
		}
		photoURL = new(formatPhotoURL(photo.StorageKey))
	}
	if err := outer.Queries.SetUserPhotoURL(ctx, db.SetUserPhotoURLParams{ID: userID, PhotoUrl: photoURL}); err != nil {
		return fmt.Errorf("set photo URL of user %s: %w", userID, err)
	}
	return s.objects.enqueueDeletion(ctx, outer.Tx, previousKeys)
}

func (s *service) openPhoto(ctx context.Context, viewerID, photoID uuid.UUID) (*download, error) {
	photo, err := s.Feed.Queries.GetVisibleProfilePhoto(ctx, db.GetVisibleProfilePhotoParams{StorageKey: photoID, ViewerID: viewerID})
	if err != nil {
		return nil, fmt.Errorf("load photo %s: %w", photoID, err)
	}
	return s.objects.openDownload(ctx, photo.StorageKey, "photo", photo.Mime)
}

func formatPhotoURL(storageKey uuid.UUID) string { return "/photos/" + storageKey.String() }
