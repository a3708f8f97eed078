// Package testserver runs the API on a database of its own for tests.
package testserver

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"crewsquare/internal/config"
	"crewsquare/internal/database"
	"crewsquare/internal/httpapi"
	"crewsquare/internal/realtime"
	"crewsquare/internal/worker"
)

const (
	// TimeZone is the zone of a company from CreateCompany.
	TimeZone = "America/New_York"
	// InitialTime is a Monday. A new server's clock stays there until the test moves it.
	InitialTime = "2026-06-15T12:00:00-04:00"

	// Parallel tests must fit in PostgreSQL's default limit of 100 connections.
	maxConnectionCount = 3
)

func init() { slog.SetLogLoggerLevel(slog.LevelError) }

// Server is a running API.
type Server struct {
	URL    string
	DB     *gorm.DB
	Config config.Config

	t          testing.TB
	now        atomic.Pointer[time.Time]
	hub        *realtime.Hub
	listenOnce sync.Once
}

// New starts a server and marks the test as parallel. Each configure function may change its settings.
func New(t *testing.T, configure ...func(*config.Config)) *Server {
	t.Helper()
	t.Parallel()
	httpServer := httptest.NewUnstartedServer(nil)
	server := &Server{t: t, URL: "http://" + httpServer.Listener.Addr().String()}
	server.SetTime(InitialTime)
	server.Config = config.Config{
		Database:         config.Database{DatabaseURL: CreateDatabase(t)},
		RedisURL:         GetRedisURL(),
		PublicURL:        server.URL,
		JWTSecret:        "a-test-secret-of-at-least-32-bytes",
		AppRedirectURIs:  []string{"crewsquare://auth/callback"},
		StorageDirectory: t.TempDir(),
	}
	for _, change := range configure {
		change(&server.Config)
	}

	var err error
	server.DB, err = database.Open(server.Config.DatabaseURL, server.Now)
	require.NoError(t, err)
	pool, err := server.DB.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(maxConnectionCount)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })

	httpServer.Config.Handler, server.hub, err = httpapi.NewRouter(server.DB, server.Config)
	require.NoError(t, err)
	httpServer.Start()
	// httpServer.Close would also close http.DefaultTransport's connections, which parallel tests are using.
	t.Cleanup(func() { require.NoError(t, httpServer.Config.Shutdown(context.Background())) })
	return server
}

// Attach returns a Server whose clients and sockets call another process, at url.
func (s *Server) Attach(url string) *Server {
	attached := &Server{t: s.t, URL: url, DB: s.DB, Config: s.Config}
	attached.now.Store(s.now.Load())
	return attached
}

// Now returns the server's time.
func (s *Server) Now() time.Time { return *s.now.Load() }

// SetTime moves the server's clock to an RFC 3339 instant. A token lasts 30 days from its creation.
func (s *Server) SetTime(instant string) { s.now.Store(new(ParseInstant(instant))) }

// AdvanceTime moves the server's clock forward.
func (s *Server) AdvanceTime(duration time.Duration) { s.now.Store(new(s.Now().Add(duration))) }

// RunScans runs each background scan once, in order.
func (s *Server) RunScans() {
	s.t.Helper()
	scans, err := worker.ListScans(s.Config)
	require.NoError(s.t, err)
	for _, scan := range scans {
		require.NoError(s.t, scan.Run(context.Background(), s.DB), scan.Name)
	}
}

// CountRows returns the number of rows in a table.
func (s *Server) CountRows(tableName string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(tableName).Count(&rowCount).Error)
	return int(rowCount)
}

// ParseInstant parses RFC 3339 text, and returns the instant in UTC as responses have it.
func ParseInstant(text string) time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		panic(err)
	}
	return instant.UTC()
}

// RunConcurrently calls run with each index below count, all at once, and returns the results.
func RunConcurrently[Result any](count int, run func(index int) Result) []Result {
	results := make([]Result, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = run(index) })
	}
	group.Wait()
	return results
}
