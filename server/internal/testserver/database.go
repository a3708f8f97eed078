package testserver

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/database"
	"crewsquare/migrations"
)

// GetRedisURL returns the address of the Redis that tests use.
func GetRedisURL() string { return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379") }

// CreateDatabase returns the address of a new, migrated database on the server of DATABASE_URL.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := prepareTemplate()
	require.NoError(t, err, "the tests need PostgreSQL at DATABASE_URL, with a role that can create databases")
	return createDatabase(t, templateName)
}

// CreateEmptyDatabase is CreateDatabase with no migration applied.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, "template0")
}

func createDatabase(t testing.TB, templateName string) string {
	t.Helper()
	name := "crewsquare_test_" + strings.ToLower(rand.Text())
	require.NoError(t, executeOnServer(
		"CREATE DATABASE "+name+" TEMPLATE "+templateName,
		// No company is in this zone, so a query that reads a date in the database's zone fails its test.
		"ALTER DATABASE "+name+" SET timezone = 'Pacific/Chatham'",
	))
	t.Cleanup(func() { require.NoError(t, executeOnServer("DROP DATABASE "+name+" WITH (FORCE)")) })
	return buildDatabaseURL(name)
}

// prepareTemplate migrates a template database once for each content of the migrations.
var prepareTemplate = sync.OnceValues(func() (string, error) {
	digest, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := "crewsquare_template_" + digest
	return name, withServerConnection(func(ctx context.Context, connection *pgx.Conn) error {
		// Each package's tests run in a process of their own.
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
			return err
		}
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT 1 FROM pg_database WHERE datname = $1)", name).Scan(&exists)
		if err != nil || exists {
			return err
		}
		return buildTemplate(ctx, name)
	})
})

// buildTemplate works under another name, so that an interrupted run leaves no partial template.
func buildTemplate(ctx context.Context, name string) error {
	partialName := name + "_partial"
	if err := executeOnServer("DROP DATABASE IF EXISTS "+partialName, "CREATE DATABASE "+partialName); err != nil {
		return err
	}
	db, err := database.Open(buildDatabaseURL(partialName), time.Now)
	if err != nil {
		return err
	}
	if err := cmp.Or(database.Migrate(ctx, db), database.Close(db)); err != nil {
		return err
	}
	return executeOnServer("ALTER DATABASE " + partialName + " RENAME TO " + name)
}

func hashMigrations() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:6]), nil
}

func executeOnServer(statements ...string) error {
	return withServerConnection(func(ctx context.Context, connection *pgx.Conn) error {
		for _, statement := range statements {
			if _, err := connection.Exec(ctx, statement); err != nil {
				return err
			}
		}
		return nil
	})
}

func withServerConnection(run func(context.Context, *pgx.Conn) error) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, buildDatabaseURL("postgres"))
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	return run(ctx, connection)
}

func buildDatabaseURL(name string) string {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost"))
	if err != nil {
		panic(fmt.Errorf("parse DATABASE_URL: %w", err))
	}
	address.Path = "/" + name
	return address.String()
}
