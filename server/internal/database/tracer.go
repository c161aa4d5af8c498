package database

import (
	"context"

	"github.com/jackc/pgx/v5"

	"gigbag/server/internal/telemetry"
)

// queryCounter is a pgx tracer that counts each statement, also inside a batch.
type queryCounter struct{}

func (queryCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	telemetry.DatabaseQueries.Inc()
	return ctx
}

func (queryCounter) TraceBatchStart(ctx context.Context, _ *pgx.Conn, data pgx.TraceBatchStartData) context.Context {
	telemetry.DatabaseQueries.Add(float64(data.Batch.Len()))
	return ctx
}

func (queryCounter) TraceCopyFromStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceCopyFromStartData) context.Context {
	telemetry.DatabaseQueries.Inc()
	return ctx
}

func (queryCounter) TraceCopyFromEnd(context.Context, *pgx.Conn, pgx.TraceCopyFromEndData) {}
func (queryCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData)       {}
func (queryCounter) TraceBatchQuery(context.Context, *pgx.Conn, pgx.TraceBatchQueryData)   {}
func (queryCounter) TraceBatchEnd(context.Context, *pgx.Conn, pgx.TraceBatchEndData)       {}
