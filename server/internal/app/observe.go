package app

import (
	"log/slog"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"gigbag/server/internal/session"
	"gigbag/server/internal/telemetry"
)

// observeRequest assigns the request ID, then measures and logs the request. It names the operation
// and never the URL, because a path or query may hold a token or search text.
func (a *App) observeRequest(c *gin.Context) {
	startTime := time.Now()
	requestID := uuid.NewString()
	c.Header("X-Request-Id", requestID)
	c.Request = c.Request.WithContext(telemetry.NewRequestContext(c.Request.Context(), requestID))
	c.Next()

	operationID := "unknown"
	if route := getRoute(c); route != nil {
		operationID = route.OperationID
	}
	duration := time.Since(startTime)
	telemetry.RequestDuration.WithLabelValues(operationID, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())
	if a.options.RequestLogger == nil || isProbe(c) {
		return
	}
	ctx := c.Request.Context()
	attributes := []slog.Attr{
		slog.String("operation", operationID),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", duration.Milliseconds()),
	}
	if userID := session.FromContext(ctx).UserID; userID != uuid.Nil {
		attributes = append(attributes, slog.String("userId", userID.String()))
	}
	a.options.RequestLogger.LogAttrs(ctx, slog.LevelInfo, "request", attributes...)
}

func isProbe(c *gin.Context) bool { return c.FullPath() == "/healthz" || c.FullPath() == "/readyz" }
