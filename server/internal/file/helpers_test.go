package file_test

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
)

const (
	maxFileBytes = 52_428_800
	pngContent   = "\x89PNG\r\n\x1a\n image data"
	waitTimeout  = 15 * time.Second
	pollInterval = 20 * time.Millisecond
)

type fixture struct {
	*apptest.Band
	server *apptest.Server
	t      *testing.T
}

func newFixture(t *testing.T, modifiers ...func(*apptest.Setup)) *fixture {
	server := apptest.NewServer(t, modifiers...)
	return &fixture{Band: server.CreateBand(), server: server, t: t}
}

func setEnvironment(environment map[string]string) func(*apptest.Setup) {
	return func(setup *apptest.Setup) {
		for name, value := range environment {
			setup.Environment[name] = value
		}
	}
}

type zeroReader struct{}

func (zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	return len(buffer), nil
}

// newUploadRequest returns a request whose body streams content as the file part.
func (f *fixture) newUploadRequest(method, path, fileName string, content io.Reader) *http.Request {
	var framing bytes.Buffer
	writer := multipart.NewWriter(&framing)
	_, err := writer.CreateFormFile("file", fileName)
	require.NoError(f.t, err)
	header := framing.String()
	framing.Reset()
	require.NoError(f.t, writer.Close())
	request, err := http.NewRequest(method, f.server.URL+path, io.MultiReader(strings.NewReader(header), content, &framing))
	require.NoError(f.t, err)
	request.Header.Set("Content-Type", writer.FormDataContentType())
	return request
}

// getUploadPath returns the upload route with a new id. queryPairs holds names and values in turn.
func (f *fixture) getUploadPath(queryPairs ...string) string {
	query := url.Values{"id": {uuid.NewString()}, "bandId": {f.ID.String()}}
	for index := 0; index < len(queryPairs); index += 2 {
		query.Set(queryPairs[index], queryPairs[index+1])
	}
	return "/files?" + query.Encode()
}

func (f *fixture) sendUpload(client *apptest.Client, content string, queryPairs ...string) apptest.Response {
	return client.SendRequest(f.newUploadRequest(http.MethodPost, f.getUploadPath(queryPairs...), "notes.txt", strings.NewReader(content)))
}

func (f *fixture) sendZeros(byteCount int64) apptest.Response {
	return f.Admin.SendRequest(f.newUploadRequest(http.MethodPost, f.getUploadPath(), "take.wav", io.LimitReader(zeroReader{}, byteCount)))
}

func (f *fixture) uploadFile(client *apptest.Client, content string, queryPairs ...string) api.FileItem {
	f.t.Helper()
	return apptest.Decode[api.FileItem](f.sendUpload(client, content, queryPairs...), http.StatusCreated)
}

func (f *fixture) listFiles(client *apptest.Client) []api.FileItem {
	return apptest.Decode[api.FileList](client.Get(f.Path+"/files"), http.StatusOK).Items
}

func (f *fixture) getStorageDirectory() string {
	return f.server.Setup.Environment["STORAGE_DIRECTORY"]
}

func (f *fixture) waitForObjectCount(expectedCount int) {
	f.t.Helper()
	require.EventuallyWithT(f.t, func(t *assert.CollectT) {
		entries, err := os.ReadDir(f.getStorageDirectory())
		require.NoError(t, err)
		assert.Len(t, entries, expectedCount)
	}, waitTimeout, pollInterval)
}

func getFilePath(file api.FileItem) string { return "/files/" + file.ID.String() }
