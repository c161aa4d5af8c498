package app

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"gigbag/server/internal/apierror"
	"gigbag/server/internal/database"
	"gigbag/server/internal/telemetry"
)

// statusClientClosedRequest keeps abandoned requests out of the 5xx count. No client receives it.
const statusClientClosedRequest = 499

// writePanic replaces Gin's own report, which prints the request's URL and headers.
func writePanic(c *gin.Context, recovered any) {
	writeError(c, telemetry.ConvertPanic(c.Request.Context(), recovered))
}

func writeError(c *gin.Context, err error) {
	ctx := c.Request.Context()
	switch {
	case c.Writer.Written():
		c.Abort()
	case errors.Is(err, context.Canceled):
		c.AbortWithStatus(statusClientClosedRequest)
	default:
		refusal := apierror.Classify(ctx, database.ConvertOutage(ctx, err))
		if refusal.Status == http.StatusServiceUnavailable {
			c.Header("Retry-After", "1")
		}
		c.AbortWithStatusJSON(refusal.Status, refusal.ToBody())
	}
}
