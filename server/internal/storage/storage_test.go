package storage_test

import (
	"errors"
	"io"
	"net/http/httptest"
	"os"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/caarlos0/env/v11"
	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/storage"
)

// createS3Config returns the bucket that the TEST_S3_* variables name, or else one on an in-process server.
func createS3Config(t *testing.T) storage.Config {
	config, err := env.ParseAsWithOptions[storage.Config](env.Options{Prefix: "TEST_"})
	require.NoError(t, err)
	if config.S3Bucket != "" {
		return config
	}
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("gigbag"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return storage.Config{
		S3Bucket: "gigbag", S3Endpoint: server.URL, S3Region: "us-east-1", S3AccessKeyID: "test", S3SecretAccessKey: "test",
	}
}

func runOnEachStore(t *testing.T, test func(t *testing.T, store storage.Store, key uuid.UUID)) {
	for name, config := range map[string]storage.Config{"disk": {Directory: t.TempDir()}, "s3": createS3Config(t)} {
		t.Run(name, func(t *testing.T) {
			store, err := storage.NewStore(config)
			require.NoError(t, err)
			key := uuid.New()
			test(t, store, key)
			require.NoError(t, store.Delete(t.Context(), key))
		})
	}
}

func TestOpenReadsAndSeeksWhatPutStored(t *testing.T) {
	for name, content := range map[string]string{"empty": "", "text": "0123456789abcdef"} {
		t.Run(name, func(t *testing.T) {
			runOnEachStore(t, func(t *testing.T, store storage.Store, key uuid.UUID) {
				require.NoError(t, store.Put(t.Context(), key, strings.NewReader(content)))

				reader, err := store.Open(t.Context(), key)

				require.NoError(t, err)
				defer reader.Close()
				assert.NoError(t, iotest.TestReader(reader, []byte(content)))
			})
		})
	}
}

func TestPutStoresContentOfManyBuffers(t *testing.T) {
	expected := strings.Repeat("0123456789", 1<<20)
	runOnEachStore(t, func(t *testing.T, store storage.Store, key uuid.UUID) {
		require.NoError(t, store.Put(t.Context(), key, iotest.HalfReader(strings.NewReader(expected))))

		reader, err := store.Open(t.Context(), key)
		require.NoError(t, err)
		defer reader.Close()
		actual, err := io.ReadAll(reader)

		require.NoError(t, err)
		assert.Zero(t, strings.Compare(expected, string(actual)))
	})
}

func TestFailedPutLeavesNoObjectOrSpoolFile(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store, key uuid.UUID) {
		spoolDirectory := t.TempDir()
		t.Setenv("TMPDIR", spoolDirectory)
		errRead := errors.New("connection reset")

		err := store.Put(t.Context(), key, io.MultiReader(strings.NewReader("partial"), iotest.ErrReader(errRead)))

		require.ErrorIs(t, err, errRead)
		_, err = store.Open(t.Context(), key)
		require.ErrorIs(t, err, storage.ErrObjectNotFound)
		spoolFiles, err := os.ReadDir(spoolDirectory)
		require.NoError(t, err)
		assert.Empty(t, spoolFiles)
	})
}

func TestDeleteRemovesTheObject(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store, key uuid.UUID) {
		require.NoError(t, store.Put(t.Context(), key, strings.NewReader("content")))

		require.NoError(t, store.Delete(t.Context(), key))

		_, err := store.Open(t.Context(), key)
		assert.ErrorIs(t, err, storage.ErrObjectNotFound)
	})
}

func TestDeleteAcceptsAMissingObject(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store storage.Store, key uuid.UUID) {
		assert.NoError(t, store.Delete(t.Context(), key))
	})
}

func TestNewStoreRefusesABucketWithoutCredentials(t *testing.T) {
	_, err := storage.NewStore(storage.Config{S3Bucket: "gigbag"})

	assert.ErrorContains(t, err, "S3_ACCESS_KEY_ID")
}
