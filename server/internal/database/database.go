// Package database opens the connection pool and migrates the schema.
package database

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"gigbag/server/internal/db"
)

const (
	defaultConnectTimeout = 5 * time.Second
	statementTimeout      = "30s"
	// idleTransactionTimeout frees the band locks of a node that has frozen or lost its network.
	idleTransactionTimeout = "30s"
)

// Open applies pending migrations and returns a pool of at most maxConnections connections to databaseURL.
func Open(ctx context.Context, databaseURL string, maxConnections int32) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	connConfig := poolConfig.ConnConfig
	connConfig.ConnectTimeout = cmp.Or(connConfig.ConnectTimeout, defaultConnectTimeout)
	migrationDB := stdlib.OpenDB(*connConfig.Copy())
	defer migrationDB.Close()
	if err := Migrate(ctx, migrationDB); err != nil {
		return nil, err
	}
	poolConfig.MaxConns = maxConnections
	poolConfig.AfterConnect = registerUUIDCodec
	connConfig.Tracer = queryCounter{}
	connConfig.RuntimeParams["statement_timeout"] = statementTimeout
	connConfig.RuntimeParams["idle_in_transaction_session_timeout"] = idleTransactionTimeout
	return pgxpool.NewWithConfig(ctx, poolConfig)
}

// ResetSyncEpoch invalidates every cursor, so that all clients sync from the start. Run it after a restore.
func ResetSyncEpoch(ctx context.Context, databaseURL string) error {
	conn, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	defer conn.Close(ctx)
	if err := db.New(conn).ResetSyncEpoch(ctx); err != nil {
		return fmt.Errorf("reset sync epoch: %w", err)
	}
	return nil
}
