package database_test

import (
	"database/sql"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/apptest"
	"gigbag/server/migrations"
)

// releaseDirectory holds a band with every kind of record as release 1.0.0 stored it, and that release's responses.
const (
	releaseDirectory     = "testdata/1.0.0/"
	releaseSchemaVersion = 13
	releaseAdminEmail    = "5aab68cb-88c0-490e-ba9a-a0165d365a26@example.com"
)

func readReleaseFile(t *testing.T, name string) []byte {
	content, err := os.ReadFile(releaseDirectory + name)
	require.NoError(t, err)
	return content
}

// createReleaseDatabase returns a database with the release's schema and rows.
func createReleaseDatabase(t *testing.T) (databaseURL string) {
	databaseURL = apptest.CreateDatabase(t)
	sqlDB, err := sql.Open("pgx", databaseURL)
	require.NoError(t, err)
	defer sqlDB.Close()
	_, err = sqlDB.ExecContext(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, sqlDB, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), releaseSchemaVersion)
	require.NoError(t, err)
	_, err = sqlDB.ExecContext(t.Context(), string(readReleaseFile(t, "rows.sql")))
	require.NoError(t, err)
	return databaseURL
}

// containsJSON reports whether actual equals expected, apart from added properties, array order and time zones.
func containsJSON(actual, expected any) bool {
	switch expected := expected.(type) {
	case map[string]any:
		object, _ := actual.(map[string]any)
		for name, expectedValue := range expected {
			if !containsJSON(object[name], expectedValue) {
				return false
			}
		}
		return object != nil
	case []any:
		items, _ := actual.([]any)
		for _, expectedItem := range expected {
			if !slices.ContainsFunc(items, func(item any) bool { return containsJSON(item, expectedItem) }) {
				return false
			}
		}
		return len(items) == len(expected)
	}
	if instant, err := time.Parse(time.RFC3339, fmt.Sprint(actual)); err == nil {
		actual = instant.UTC().Format(time.RFC3339Nano)
	}
	return actual == expected
}

func TestUpgradedServerReturnsWhatTheReleaseReturned(t *testing.T) {
	databaseURL := createReleaseDatabase(t)
	var expectedBodiesByPath map[string]any
	require.NoError(t, json.Unmarshal(readReleaseFile(t, "responses.json"), &expectedBodiesByPath))

	server := apptest.NewServer(t, apptest.WithSetting("DATABASE_URL", databaseURL))

	login := server.NewClient("").Post("/auth/login", apptest.JSON{"email": releaseAdminEmail, "password": apptest.Password})
	admin := server.NewClient(apptest.Decode[api.AuthResult](login, http.StatusOK).Token)
	for path, expectedBody := range expectedBodiesByPath {
		body := apptest.Decode[any](admin.Get(path), http.StatusOK)
		assert.True(t, containsJSON(body, expectedBody), "GET %s\nexpected: %v\nactual: %v", path, expectedBody, body)
	}
}

func TestUpgradeSumsTheConfirmedKittyEntries(t *testing.T) {
	databaseURL := createReleaseDatabase(t)

	pool := openPool(t, databaseURL)

	var totalMinor int
	require.NoError(t, pool.QueryRow(t.Context(), "SELECT kitty_total_minor FROM bands").Scan(&totalMinor))
	assert.Equal(t, 42_500, totalMinor)
}
