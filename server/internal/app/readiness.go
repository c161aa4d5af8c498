package app

import (
	"context"
	"time"

	"gigbag/server/internal/api"
	"gigbag/server/internal/database"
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
	if !h.app.hub.IsListening() {
		return nil, database.ErrUnavailable
	}
	return api.GetReadiness204Response{}, h.app.pool.Ping(ctx)
}
