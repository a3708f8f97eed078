package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"runtime/debug"
	"time"

	"gorm.io/gorm"

	"crewsquare/internal/config"
	"crewsquare/internal/database"
	"crewsquare/internal/httpapi"
	"crewsquare/internal/worker"
)

const (
	readHeaderTimeout = 10 * time.Second
	// Long enough for a 25 MiB file on a weak connection.
	transferTimeout = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	// The heap is small, so at Go's default of 100 a busy server collects many times a second.
	defaultGCPercent = 200
)

func runServe(ctx context.Context, args []string) error {
	if err := parseFlags(flag.NewFlagSet("serve", flag.ContinueOnError), args); err != nil {
		return err
	}
	settings, err := config.Load()
	if err != nil {
		return err
	}
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	return withDatabase(func(db *gorm.DB) error {
		if err := database.RequireMigrated(ctx, db); err != nil {
			return err
		}
		scans, err := worker.ListScans(settings)
		if err != nil {
			return err
		}
		router, hub, err := httpapi.NewRouter(db, settings)
		if err != nil {
			return err
		}
		stopWorker, err := worker.Start(db, settings.RedisURL, scans)
		if err != nil {
			return err
		}
		defer stopWorker()
		go hub.Listen(ctx, settings.DatabaseURL)
		return serveHTTP(ctx, settings.ListenAddress, router)
	})
}

// serveHTTP serves until ctx ends, then lets the requests in progress finish.
func serveHTTP(ctx context.Context, address string, handler http.Handler) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("bind LISTEN_ADDRESS: %w", err)
	}
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()
	slog.Info("listening", "address", listener.Addr())

	select {
	case err := <-serveError:
		return err
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}
