// Package database opens the connection pool and migrates the schema.
package database

import (
	"cmp"
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivermigrate"

	"gigbag/server/internal/db"
	"gigbag/server/migrations"
)

const (
	// migrationLockID is the advisory lock under which nodes that start together migrate one at a time.
	migrationLockID = 0x676967626167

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

// Migrate applies the pending migrations of the job queue and of the application.
func Migrate(ctx context.Context, sqlDB *sql.DB) error {
	lockTx, err := sqlDB.BeginTx(ctx, nil)
	if err != nil {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	defer func() { _ = lockTx.Rollback() }()
	if _, err := lockTx.ExecContext(ctx, "SELECT pg_advisory_xact_lock($1)", migrationLockID); err != nil {
		return fmt.Errorf("take migration lock: %w", err)
	}

	queueMigrator, err := rivermigrate.New(riverdatabasesql.New(sqlDB), nil)
	if err != nil {
		return fmt.Errorf("create job queue migrator: %w", err)
	}
	if _, err := queueMigrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("migrate job queue: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, sqlDB, migrations.Files)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("migrate schema: %w", err)
	}
	return nil
}
