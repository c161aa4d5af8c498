package apptest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/database"
	"gigbag/server/migrations"
)

const defaultDatabaseURL = "postgres://postgres@localhost:5432/postgres"

type migrator struct{}

func (migrator) Hash() (string, error) { return common.HashDirs(migrations.Files, "*.sql", ".") }

func (migrator) Migrate(ctx context.Context, sqlDB *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, sqlDB)
}

// CreateDatabase returns the URL of a new, migrated database on the PostgreSQL server of DATABASE_URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  "postgres",
		Options:                   "sslmode=prefer",
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}
