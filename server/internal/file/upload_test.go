package file_test

import (
	"io"
	"mime"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"runtime"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

func TestUploadedFileSyncsToOtherMembers(t *testing.T) {
	f := newFixture(t)
	member := f.AddMember("B")

	file := f.uploadFile(f.Admin, "content")

	assert.Equal(t, []api.FileItem{file}, f.PullChanges(member, "").Resources.Files)
}

func TestUploadDetectsMimeFromContent(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "image/png", f.uploadFile(f.Admin, pngContent, "name", "photo.txt").Mime)
}

func TestUploadAcceptsMaxFileBytes(t *testing.T) {
	file := apptest.Decode[api.FileItem](newFixture(t).sendZeros(maxFileBytes), http.StatusCreated)

	assert.EqualValues(t, maxFileBytes, file.SizeBytes)
}

func TestUploadRefusesOneByteOverMaxFileBytes(t *testing.T) {
	f := newFixture(t)

	f.sendZeros(maxFileBytes+1).RequireError(http.StatusRequestEntityTooLarge, "file_too_large")

	f.waitForObjectCount(0)
}

type readRecorder struct{ wasRead atomic.Bool }

func (r *readRecorder) Read([]byte) (int, error) {
	r.wasRead.Store(true)
	return 0, io.EOF
}

func TestUploadChecksMembershipBeforeReadingTheBody(t *testing.T) {
	f := newFixture(t)
	removedMember := f.AddMember("Removed")
	f.RemoveMember(removedMember)
	// With Expect: 100-continue, the client sends the body only once the server starts to read it.
	httpClient := &http.Client{Transport: &http.Transport{ExpectContinueTimeout: waitTimeout}}

	for _, client := range []*apptest.Client{removedMember, f.server.SignUp("Non-member")} {
		content := &readRecorder{}
		request := f.newUploadRequest(http.MethodPost, f.getUploadPath(), "notes.txt", content)
		request.Header.Set("Expect", "100-continue")
		request.Header.Set("Authorization", "Bearer "+client.Token)

		response, err := httpClient.Do(request)

		require.NoError(t, err)
		response.Body.Close()
		assert.Equal(t, http.StatusForbidden, response.StatusCode, client.User.DisplayName)
		assert.False(t, content.wasRead.Load(), client.User.DisplayName)
	}
}

func TestFileNameRoundTripsSafely(t *testing.T) {
	f := newFixture(t)
	cases := []struct{ name, fileName, expectedName string }{
		{"parent directory", "../../etc/chart.pdf", "chart.pdf"},
		{"Windows path", `C:\Users\chart.pdf`, "chart.pdf"},
		{"quotes", `"Live" at Joe's; 100%.mp3`, `"Live" at Joe's; 100%.mp3`},
		{"non-Latin letters", "Песня 歌 🎸.txt", "Песня 歌 🎸.txt"},
		{"decomposed accent", "Cafe\u0301.txt", "Caf\u00e9.txt"},
		{"bidirectional override", "song\u202efdp.exe", "songfdp.exe"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			request := f.newUploadRequest(http.MethodPost, f.getUploadPath(), testCase.fileName, strings.NewReader("content"))
			file := apptest.Decode[api.FileItem](f.Admin.SendRequest(request), http.StatusCreated)

			_, parameters, err := mime.ParseMediaType(f.Admin.Get(getFilePath(file)).Header.Get("Content-Disposition"))

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedName, file.Name)
			assert.Equal(t, testCase.expectedName, parameters["filename"])
		})
	}
}

func TestNameParameterLosesLineBreaks(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "aX-Header: b", f.uploadFile(f.Admin, "content", "name", "a\r\nX-Header: b").Name)
}

func TestUploadRefusesAnUnusableName(t *testing.T) {
	f := newFixture(t)
	for _, name := range []string{"..", "directory/", " ", strings.Repeat("a", 256)} {
		f.sendUpload(f.Admin, "content", "name", name).RequireFieldError("name")
	}
}

func TestUploadRefusesAnUnknownSong(t *testing.T) {
	f := newFixture(t)

	f.sendUpload(f.Admin, "content", "songId", uuid.NewString()).RequireFieldError("songId")

	f.waitForObjectCount(0)
}

func TestRepeatedIDReturnsTheStoredFile(t *testing.T) {
	f := newFixture(t)
	file := f.uploadFile(f.Admin, "first")

	response := f.sendUpload(f.Admin, "second", "id", file.ID.String())

	assert.Equal(t, file, apptest.Decode[api.FileItem](response, http.StatusOK))
	f.waitForObjectCount(1)
}

func TestUploadRefusesTheIDOfAnotherUser(t *testing.T) {
	f := newFixture(t)
	file := f.uploadFile(f.Admin, "first")

	f.sendUpload(f.AddMember("B"), "second", "id", file.ID.String()).RequireError(http.StatusConflict, "id_conflict")
}

func TestUploadDoesNotRestoreADeletedFile(t *testing.T) {
	f := newFixture(t)
	file := f.uploadFile(f.Admin, "first")
	f.Admin.Delete(getFilePath(file)).RequireStatus(http.StatusOK)

	f.sendUpload(f.Admin, "first", "id", file.ID.String()).RequireError(http.StatusGone, "resource_deleted")
}

func TestUploadBeyondTheBandQuotaIsRefused(t *testing.T) {
	f := newFixture(t, setEnvironment(map[string]string{"BAND_STORAGE_QUOTA_BYTES": "10"}))
	f.uploadFile(f.Admin, "0123456789")

	f.sendUpload(f.Admin, "a").RequireError(http.StatusConflict, "storage_quota_exceeded")

	f.waitForObjectCount(1)
}

// startUpload begins an upload, and returns once the server has stored its first bytes.
func (f *fixture) startUpload(client *apptest.Client) (content *io.PipeWriter, statuses <-chan int) {
	reader, writer := io.Pipe()
	request := f.newUploadRequest(http.MethodPost, f.getUploadPath(), "take.wav", reader)
	request.Header.Set("Authorization", "Bearer "+client.Token)
	results := make(chan int, 1)
	go func() {
		defer close(results)
		if response, err := http.DefaultClient.Do(request); err == nil {
			response.Body.Close()
			results <- response.StatusCode
		}
	}()
	_, err := writer.Write(make([]byte, 1<<16))
	require.NoError(f.t, err)
	f.waitForObjectCount(1)
	return writer, results
}

func TestCancelledUploadLeavesNothing(t *testing.T) {
	f := newFixture(t)
	content, statuses := f.startUpload(f.Admin)

	content.CloseWithError(io.ErrClosedPipe)
	<-statuses

	f.waitForObjectCount(0)
	assert.Empty(t, f.listFiles(f.Admin))
}

func TestMemberRemovedDuringAnUploadLeavesNothing(t *testing.T) {
	f := newFixture(t)
	member := f.AddMember("B")
	content, statuses := f.startUpload(member)

	f.RemoveMember(member)
	content.Close()

	assert.Equal(t, http.StatusForbidden, <-statuses)
	f.waitForObjectCount(0)
}

func TestUnavailableStorageGets503AndStoresNoRecord(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, os.Remove(f.getStorageDirectory()))

	f.sendUpload(f.Admin, "content").RequireError(http.StatusServiceUnavailable, "storage_unavailable")

	assert.Empty(t, f.listFiles(f.Admin))
}

func TestCleanupJobDeletesOnlyTheObjectOfAnUncommittedUpload(t *testing.T) {
	f := newFixture(t)
	committed, uncommitted := f.uploadFile(f.Admin, "committed"), f.uploadFile(f.Admin, "uncommitted")
	// An object without its row is the state after a crash between the two writes.
	var orphanKey uuid.UUID
	require.NoError(t, f.server.DB.QueryRow(t.Context(), "DELETE FROM files WHERE id = $1 RETURNING storage_key", uncommitted.ID).Scan(&orphanKey))
	_, err := f.server.DB.Exec(t.Context(), "UPDATE river_job SET state = 'available', scheduled_at = now() WHERE kind = 'delete_objects'")
	require.NoError(t, err)

	f.server.StartJobs()

	f.waitForObjectCount(1)
	assert.NoFileExists(t, filepath.Join(f.getStorageDirectory(), orphanKey.String()))
	f.Admin.Get(getFilePath(committed)).RequireStatus(http.StatusOK)
}

func TestTenConcurrentMaxSizeUploadsAllocateUnder100MB(t *testing.T) {
	discardingS3 := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
	}))
	defer discardingS3.Close()
	environments := map[string]map[string]string{
		"disk": {},
		"s3":   {"S3_BUCKET": "gigbag", "S3_ENDPOINT": discardingS3.URL, "S3_ACCESS_KEY_ID": "test", "S3_SECRET_ACCESS_KEY": "test"},
	}
	for name, environment := range environments {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, setEnvironment(environment))
			var before, after runtime.MemStats
			var uploads sync.WaitGroup

			runtime.ReadMemStats(&before)
			for range 10 {
				uploads.Go(func() { assert.Equal(t, http.StatusCreated, f.sendZeros(maxFileBytes).Status) })
			}
			uploads.Wait()
			runtime.ReadMemStats(&after)

			// TotalAlloc also counts freed memory and the clients, so it bounds the server's peak heap growth.
			allocatedBytes := after.TotalAlloc - before.TotalAlloc
			t.Logf("allocated %d bytes", allocatedBytes)
			assert.Less(t, allocatedBytes, uint64(100_000_000))
		})
	}
}
