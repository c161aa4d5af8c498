package file

import (
	"context"
	"io"
	"mime"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// download is a response that streams an object. The generated response types cannot serve ranges.
type download struct {
	request    *http.Request
	content    io.ReadSeekCloser
	storageKey uuid.UUID
	name       string
	mime       string
}

func (m *objectManager) openDownload(ctx context.Context, storageKey uuid.UUID, name, mime string) (*download, error) {
	content, err := m.store.Open(ctx, storageKey)
	if err != nil {
		return nil, classifyStorageError(ctx, err)
	}
	request := ctx.Value(gin.ContextRequestKey).(*http.Request)
	return &download{request: request, content: content, storageKey: storageKey, name: name, mime: mime}, nil
}

func (d *download) VisitDownloadFileResponse(w http.ResponseWriter) error { return d.writeResponse(w) }

func (d *download) VisitDownloadPhotoResponse(w http.ResponseWriter) error { return d.writeResponse(w) }

func (d *download) writeResponse(w http.ResponseWriter) error {
	header := w.Header()
	header.Set("Content-Type", d.mime)
	// These three keep a browser from rendering uploaded HTML or SVG on the server's origin.
	header.Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": d.name}))
	header.Set("Content-Security-Policy", "default-src 'none'; sandbox")
	header.Set("X-Content-Type-Options", "nosniff")
	// Revalidation repeats the access check.
	header.Set("Cache-Control", "private, no-cache")
	header.Set("ETag", strconv.Quote(d.storageKey.String()))
	// Each range would cost one S3 request, so a request for several gets the whole content.
	if strings.Contains(d.request.Header.Get("Range"), ",") {
		d.request.Header.Del("Range")
	}
	http.ServeContent(w, d.request, "", time.Time{}, d.content)
	return d.content.Close()
}
