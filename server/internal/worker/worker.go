// Package worker runs the background scans as periodic asynq tasks.
package worker

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"
)

const scanTimeout = 5 * time.Minute

// Start schedules and runs scans until the returned function is called.
// Redis may be down, at the start or later: the scans resume when it is back.
func Start(db *gorm.DB, redisURL string, scans []Scan) (stop func(), err error) {
	redis, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	// Servers on different databases can then share one Redis.
	queueName := "crewsquare:" + db.Migrator().CurrentDatabase()

	handlers := asynq.NewServeMux()
	scheduler := asynq.NewScheduler(redis, &asynq.SchedulerOpts{LogLevel: asynq.WarnLevel})
	for _, scan := range scans {
		handlers.HandleFunc(scan.Name, func(ctx context.Context, _ *asynq.Task) error {
			// The next run is the retry; a failed task would only fill asynq's archive.
			if err := scan.Run(ctx, db); err != nil {
				slog.ErrorContext(ctx, "run scan", "scan", scan.Name, "error", err)
			}
			return nil
		})
		_, err := scheduler.Register("@every "+scan.Interval.String(), asynq.NewTask(scan.Name, nil),
			asynq.Queue(queueName), asynq.Unique(scan.Interval), asynq.MaxRetry(0), asynq.Timeout(scanTimeout))
		if err != nil {
			return nil, fmt.Errorf("schedule scan %s: %w", scan.Name, err)
		}
	}

	server := asynq.NewServer(redis, asynq.Config{
		Queues:      map[string]int{queueName: 1},
		Concurrency: len(scans),
		LogLevel:    asynq.WarnLevel,
	})
	if err := server.Start(handlers); err != nil {
		return nil, fmt.Errorf("start the task server: %w", err)
	}
	if err := scheduler.Start(); err != nil {
		server.Shutdown()
		return nil, fmt.Errorf("start the task scheduler: %w", err)
	}
	return func() {
		scheduler.Shutdown()
		server.Shutdown()
	}, nil
}
