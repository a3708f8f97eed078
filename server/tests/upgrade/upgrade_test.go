// Package upgrade_test checks that the current server opens what a released one stored.
package upgrade_test

import (
	_ "embed"
	"net/http"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/config"
	"crewsquare/internal/database"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
	"crewsquare/migrations"
)

//go:embed testdata/1.0.0.sql
var releasedRows string

const (
	releasedSchemaVersion = 12

	// These name rows of releasedRows.
	adminSubject, fieldSubject = "ada", "marco"
	closingID                  = "d430bfa8-1512-4a8a-ab23-5a9325118e5f"
	correctedEntryID           = "c3a7553a-8dff-48b3-8cac-0faf301e8e1e"
)

// newReleasedServer returns a server whose database is as the release left it.
func newReleasedServer(t *testing.T) *testserver.Server {
	server := testserver.New(t, func(settings *config.Config) { settings.DatabaseURL = testserver.CreateEmptyDatabase(t) })
	pool := lo.Must(server.DB.DB())
	_, err := lo.Must(goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)).UpTo(t.Context(), releasedSchemaVersion)
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), releasedRows)
	require.NoError(t, err)
	return server
}

func newUpgradedServer(t *testing.T) *testserver.Server {
	server := newReleasedServer(t)
	require.NoError(t, database.Migrate(t.Context(), server.DB))
	return server
}

// readRows returns each row as its values by column, sorted by the first two columns.
func readRows(t *testing.T, server *testserver.Server, tableName string) (rows []map[string]any) {
	require.NoError(t, server.DB.Table(tableName).Order("1, 2").Find(&rows).Error)
	return rows
}

func TestReleasedSchemaIsRefusedUntilItIsMigrated(t *testing.T) {
	server := newReleasedServer(t)
	require.ErrorContains(t, database.RequireMigrated(t.Context(), server.DB), "run `crewsquare migrate`")

	require.NoError(t, database.Migrate(t.Context(), server.DB))

	assert.NoError(t, database.RequireMigrated(t.Context(), server.DB))
}

func TestMigrationsKeepEveryStoredValue(t *testing.T) {
	server := newReleasedServer(t)
	tableNames := lo.Without(lo.Must(server.DB.Migrator().GetTables()), goose.DefaultTablename)
	require.Contains(t, tableNames, "time_entries")
	expectedRowsByTable := lo.SliceToMap(tableNames, func(name string) (string, []map[string]any) { return name, readRows(t, server, name) })

	require.NoError(t, database.Migrate(t.Context(), server.DB))

	for tableName, expectedRows := range expectedRowsByTable {
		actualRows := readRows(t, server, tableName)
		require.Len(t, actualRows, len(expectedRows), tableName)
		for index, expected := range expectedRows {
			assert.Subset(t, actualRows[index], expected, tableName)
		}
	}
}

func TestClosedPeriodExportsWhatWasPaid(t *testing.T) {
	admin := newUpgradedServer(t).SignIn(adminSubject)

	actual := admin.Get("/pay-period-closings/" + closingID + "/export").RequireStatus(http.StatusOK).Body

	assert.Contains(t, string(actual),
		"Marco Ortiz,marco@example.com,2026-06-01,2026-06-07,0.0000,10.0000,8.0000,2.0000,2.0000,0.0000,0.0000,20.00,160.00,60.00,220.00,USD")
}

// A correction is known by a hash of its Go value's JSON, which a change to the generated types can alter.
func TestReplayOfACorrectionThatTheReleaseAppliedKeepsTheAdminsLaterEdit(t *testing.T) {
	correction := testserver.JSON{
		"version": 1, "end": "2026-06-15T13:30:00Z", "note": "Left at 9:30 & locked up", "occurredAt": "2026-06-15T15:00:00Z", "isOffline": true,
	}

	response := newUpgradedServer(t).SignIn(fieldSubject).Patch("/time-entries/"+correctedEntryID, correction)

	assert.Equal(t, testserver.ParseInstant("2026-06-15T13:15:00Z"), *testserver.Decode[openapi.TimeEntry](response).End)
}
