package telemetry_test

import (
	"bytes"
	"errors"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"

	"gigbag/server/internal/telemetry"
)

func TestLoggerRedactsEmailsInErrors(t *testing.T) {
	var output bytes.Buffer

	telemetry.NewLogger(&output, slog.LevelInfo).Error("job failed", "error", errors.New("550 <jo@example.com> is unknown"))

	assert.Contains(t, output.String(), `"error":"550 <[email]> is unknown"`)
}

func TestLoggerAddsTheRequestID(t *testing.T) {
	var output bytes.Buffer

	telemetry.NewLogger(&output, slog.LevelInfo).InfoContext(telemetry.NewRequestContext(t.Context(), "abc"), "request")

	assert.Contains(t, output.String(), `"requestId":"abc"`)
}
