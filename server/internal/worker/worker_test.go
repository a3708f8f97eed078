package worker_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"crewsquare/internal/testserver"
	"crewsquare/internal/worker"
)

func TestScanRunsAgainAfterItFails(t *testing.T) {
	server := testserver.New(t)
	var runCount atomic.Int32
	scan := worker.Scan{Name: "test", Interval: time.Second, Run: func(context.Context, *gorm.DB) error {
		runCount.Add(1)
		return errors.New("the scan failed")
	}}

	stop, err := worker.Start(server.DB, server.Config.RedisURL, []worker.Scan{scan})
	require.NoError(t, err)
	defer stop()

	testserver.WaitUntil(t, "the scan runs twice, which needs Redis at REDIS_URL", func() bool { return runCount.Load() >= 2 })
}
