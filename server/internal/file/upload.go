package file

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
	"golang.org/x/text/unicode/norm"

	"gigbag/server/internal/apierror"
)

const (
	partName           = "file"
	mimeDetectionBytes = 3072
	maxNameLength      = 255
)

var errUploadIncomplete = apierror.NewFieldError(partName, "ended before its closing boundary")

// upload is the file part of a request. Reading it fails with a refusal when it is too large or cut off.
type upload struct {
	fileName string
	mime     string
	// sizeBytes counts the bytes read so far.
	sizeBytes int64
	maxBytes  int64
	content   io.Reader
}

// openUpload reads the start of the first part of body, to detect its type.
func openUpload(body *multipart.Reader, maxBytes int64) (*upload, error) {
	part, err := body.NextPart()
	if err != nil || part.FormName() != partName {
		return nil, apierror.NewFieldError(partName, "must be the first part of the body")
	}
	content := bufio.NewReaderSize(part, mimeDetectionBytes)
	header, err := content.Peek(mimeDetectionBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, errUploadIncomplete
	}
	mime, _, _ := strings.Cut(mimetype.Detect(header).String(), ";")
	return &upload{fileName: part.FileName(), mime: mime, maxBytes: maxBytes, content: content}, nil
}

func (u *upload) Read(buffer []byte) (int, error) {
	byteCount, err := u.content.Read(buffer)
	u.sizeBytes += int64(byteCount)
	if u.sizeBytes > u.maxBytes {
		return 0, apierror.New(http.StatusRequestEntityTooLarge, "file_too_large", fmt.Sprintf("file exceeds %d bytes", u.maxBytes))
	}
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, errUploadIncomplete
	}
	return byteCount, err
}

// normalizeName returns the last path element of name, in NFC, without control characters.
// Bidirectional controls are removed too, because they can disguise the extension.
func normalizeName(name string) (string, error) {
	name = name[strings.LastIndexAny(name, `/\`)+1:]
	name = strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Cc, unicode.Bidi_Control) {
			return -1
		}
		return character
	}, name)
	name = norm.NFC.String(strings.TrimSpace(name))
	if strings.Trim(name, ".") == "" || utf8.RuneCountInString(name) > maxNameLength {
		return "", apierror.NewFieldError("name", fmt.Sprintf("must be a file name of 1 to %d characters", maxNameLength))
	}
	return name, nil
}
