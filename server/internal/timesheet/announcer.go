package timesheet

import (
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const announcementDelay = 100 * time.Millisecond

// announcer publishes committed timer actions, at most one event per company and delay.
// PostgreSQL serializes every NOTIFY, and each event makes the office's screens refetch,
// so a crew that starts work together must not cause one per action. An event that is
// lost when the process ends only delays a refresh.
type announcer struct {
	db                   *gorm.DB
	mutex                sync.Mutex
	employeeIDsByCompany map[uuid.UUID][]uuid.UUID
}

func newAnnouncer(db *gorm.DB) *announcer {
	return &announcer{db: db, employeeIDsByCompany: map[uuid.UUID][]uuid.UUID{}}
}

func (a *announcer) scheduleEvent(companyID, employeeID uuid.UUID) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if len(a.employeeIDsByCompany[companyID]) == 0 {
		time.AfterFunc(announcementDelay, func() { a.publishEvent(companyID) })
	}
	a.employeeIDsByCompany[companyID] = append(a.employeeIDsByCompany[companyID], employeeID)
}

func (a *announcer) publishEvent(companyID uuid.UUID) {
	a.mutex.Lock()
	employeeIDs := a.employeeIDsByCompany[companyID]
	delete(a.employeeIDsByCompany, companyID)
	a.mutex.Unlock()

	if err := publishEntries(a.db, companyID, employeeIDs...); err != nil {
		slog.Warn("publish timer actions", "companyId", companyID, "error", err)
	}
}
