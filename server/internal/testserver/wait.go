package testserver

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// Only a failing test waits this long.
const waitTimeout = 2 * time.Minute

// WaitUntil polls isMet, and stops the test if it stays false.
func WaitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isMet(); time.Sleep(25 * time.Millisecond) {
		require.True(t, time.Now().Before(deadline), "timeout waiting until %s", description)
	}
}

// WaitForBlockedQueries waits until expectedCount queries in db's database are waiting for a lock.
func WaitForBlockedQueries(t testing.TB, db *gorm.DB, expectedCount int) {
	t.Helper()
	WaitUntil(t, "queries wait for a lock", func() bool {
		var blockedCount int
		require.NoError(t, db.Raw(`SELECT count(*) FROM pg_stat_activity
			WHERE datname = current_database() AND wait_event_type = 'Lock'`).Scan(&blockedCount).Error)
		return blockedCount >= expectedCount
	})
}
