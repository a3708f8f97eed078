package timesheet

import (
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const batchDelay = 100 * time.Millisecond

// eventBatcher publishes committed timer actions, at most one event per company and delay.
// PostgreSQL serializes every NOTIFY, and each event makes the office's screens refetch,
// so a crew that starts work together must not cause one per action. An event that is
// lost when the process ends only delays a refresh.
type eventBatcher struct {
	db                   *gorm.DB
	mutex                sync.Mutex
	employeeIDsByCompany map[uuid.UUID][]uuid.UUID
}

func newEventBatcher(db *gorm.DB) *eventBatcher {
	return &eventBatcher{db: db, employeeIDsByCompany: map[uuid.UUID][]uuid.UUID{}}
}

func (b *eventBatcher) scheduleEvent(companyID, employeeID uuid.UUID) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if len(b.employeeIDsByCompany[companyID]) == 0 {
		time.AfterFunc(batchDelay, func() { b.publishEvent(companyID) })
	}
	b.employeeIDsByCompany[companyID] = append(b.employeeIDsByCompany[companyID], employeeID)
}

func (b *eventBatcher) publishEvent(companyID uuid.UUID) {
	b.mutex.Lock()
	employeeIDs := b.employeeIDsByCompany[companyID]
	delete(b.employeeIDsByCompany, companyID)
	b.mutex.Unlock()

	if err := publishEntries(b.db, companyID, employeeIDs...); err != nil {
		slog.Warn("publish timer actions", "companyId", companyID, "error", err)
	}
}
