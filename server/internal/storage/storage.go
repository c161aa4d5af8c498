// Package storage keeps the content of uploads, on the local disk or in an S3-compatible bucket.
package storage

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"
)

// ErrObjectNotFound means that no object has the key.
var ErrObjectNotFound = errors.New("object not found")

// Store holds immutable objects. A key is a UUID, so no user input reaches a path.
type Store interface {
	// Put streams content to a new object. After an error, the key has no object.
	Put(ctx context.Context, key uuid.UUID, content io.Reader) error
	// Open returns the content of the object, or ErrObjectNotFound.
	Open(ctx context.Context, key uuid.UUID) (io.ReadSeekCloser, error)
	// Delete removes the object. A missing object is not an error.
	Delete(ctx context.Context, key uuid.UUID) error
}

// Config selects a Store: S3 when S3Bucket is set, otherwise the local disk.
type Config struct {
	Directory         string `env:"STORAGE_DIRECTORY" envDefault:"data/files"`
	S3Bucket          string `env:"S3_BUCKET"`
	S3Endpoint        string `env:"S3_ENDPOINT"`
	S3Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	S3AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	S3SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// NewStore returns the Store that config selects.
func NewStore(config Config) (Store, error) {
	if config.S3Bucket != "" {
		return newS3Store(config)
	}
	return newDiskStore(config.Directory)
}
