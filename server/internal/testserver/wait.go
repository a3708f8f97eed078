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

// WaitForBlockedQuery waits until a query in db's database is waiting for a lock.
func WaitForBlockedQuery(t testing.TB, db *gorm.DB) {
	t.Helper()
	WaitUntil(t, "a query waits for a lock", func() (isBlocked bool) {
		require.NoError(t, db.Raw(`SELECT EXISTS (SELECT 1 FROM pg_stat_activity
			WHERE datname = current_database() AND wait_event_type = 'Lock')`).Scan(&isBlocked).Error)
		return isBlocked
	})
}
