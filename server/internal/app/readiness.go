package app

import (
	"context"
	"time"

	"gigbag/server/internal/api"
)

const readinessTimeout = 3 * time.Second

// nodeHandlers adds the node's own operation to those of the features.
type nodeHandlers struct {
	*handlers
	app *App
}

func (h nodeHandlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	return api.GetReadiness204Response{}, h.app.hub.ProbeListener(ctx)
}
