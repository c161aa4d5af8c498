package database_test

import (
	"errors"
	"fmt"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/apptest"
	"gigbag/server/internal/database"
)

func openPool(t *testing.T, databaseURL string) *pgxpool.Pool {
	pool, err := database.Open(t.Context(), databaseURL, 4)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

func TestNodesThatStartTogetherAllMigrateAnEmptyDatabase(t *testing.T) {
	databaseURL := apptest.CreateDatabase(t)
	_, err := openPool(t, databaseURL).Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)
	openErrors := make([]error, 4)
	var nodes sync.WaitGroup

	for index := range openErrors {
		nodes.Go(func() {
			var pool *pgxpool.Pool
			if pool, openErrors[index] = database.Open(t.Context(), databaseURL, 4); pool != nil {
				pool.Close()
			}
		})
	}
	nodes.Wait()

	require.NoError(t, errors.Join(openErrors...))
	var epochCount int
	require.NoError(t, openPool(t, databaseURL).QueryRow(t.Context(), "SELECT count(*) FROM sync_epoch").Scan(&epochCount))
	assert.Equal(t, 1, epochCount)
}

func TestPoolConnectionsHaveAStatementTimeout(t *testing.T) {
	var timeout string

	require.NoError(t, openPool(t, apptest.CreateDatabase(t)).QueryRow(t.Context(), "SHOW statement_timeout").Scan(&timeout))

	assert.Equal(t, "30s", timeout)
}

func TestConvertOutageSeparatesOutagesFromDefects(t *testing.T) {
	pool := openPool(t, apptest.CreateDatabase(t))
	cases := map[string]bool{
		"SET LOCAL statement_timeout = 1; SELECT pg_sleep(10)": true,
		"SELECT pg_terminate_backend(pg_backend_pid())":        true,
		"SET TRANSACTION READ ONLY; DELETE FROM sessions":      true,
		"SELECT 1 / 0": false,
	}
	for statement, isOutage := range cases {
		t.Run(statement, func(t *testing.T) {
			err := pgx.BeginFunc(t.Context(), pool, func(tx pgx.Tx) error {
				_, err := tx.Exec(t.Context(), statement)
				return err
			})

			require.Error(t, err)
			converted := database.ConvertOutage(t.Context(), fmt.Errorf("run statement: %w", err))
			assert.Equal(t, isOutage, errors.Is(converted, database.ErrUnavailable), "error: %v", err)
		})
	}
}
