package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
)

type diskStore struct{ directory string }

func newDiskStore(directory string) (Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create STORAGE_DIRECTORY: %w", err)
	}
	return &diskStore{directory: directory}, nil
}

func (s *diskStore) Put(ctx context.Context, key uuid.UUID, content io.Reader) error {
	file, err := os.OpenFile(s.getPath(key), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return fmt.Errorf("create object %s: %w", key, err)
	}
	if _, err = io.Copy(file, content); err == nil {
		err = file.Sync()
	}
	if err = errors.Join(err, file.Close()); err != nil {
		return errors.Join(fmt.Errorf("write object %s: %w", key, err), s.Delete(ctx, key))
	}
	return nil
}

func (s *diskStore) Open(_ context.Context, key uuid.UUID) (io.ReadSeekCloser, error) {
	file, err := os.Open(s.getPath(key))
	if errors.Is(err, fs.ErrNotExist) {
		err = ErrObjectNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("open object %s: %w", key, err)
	}
	return file, nil
}

func (s *diskStore) Delete(_ context.Context, key uuid.UUID) error {
	if err := os.Remove(s.getPath(key)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}

func (s *diskStore) getPath(key uuid.UUID) string {
	return filepath.Join(s.directory, key.String())
}
