// Package telemetry holds the server's structured logger and its Prometheus metrics.
package telemetry

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"regexp"
	"runtime/debug"
)

// emailPattern finds the addresses that libraries put in their errors, such as a recipient that SMTP refused.
var emailPattern = regexp.MustCompile(`[^\s<>]+@[^\s<>]+`)

type requestIDKey struct{}

// NewRequestContext returns a copy of ctx whose log records carry requestID.
func NewRequestContext(ctx context.Context, requestID string) context.Context {
	return context.WithValue(ctx, requestIDKey{}, requestID)
}

// NewLogger returns a logger that writes one JSON object per line to output.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(requestIDHandler{slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactEmails})})
}

// ConvertPanic logs the current stack and returns recovered, the result of recover, as an error.
func ConvertPanic(ctx context.Context, recovered any) error {
	slog.ErrorContext(ctx, "panic", "stack", string(debug.Stack()))
	return fmt.Errorf("panic: %v", recovered)
}

func redactEmails(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Key != "error" && attribute.Key != "err" {
		return attribute
	}
	return slog.String(attribute.Key, emailPattern.ReplaceAllString(attribute.Value.String(), "[email]"))
}

type requestIDHandler struct{ slog.Handler }

func (h requestIDHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID, ok := ctx.Value(requestIDKey{}).(string); ok {
		record.AddAttrs(slog.String("requestId", requestID))
	}
	return h.Handler.Handle(ctx, record)
}
