// Package timesheet records timers and time entries, and their corrections and approval.
package timesheet

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/workorderstatus"
)

// Service serves timers and time entries.
type Service struct {
	db           *gorm.DB
	eventBatcher *eventBatcher
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service { return &Service{db: db, eventBatcher: newEventBatcher(db)} }

// writer changes one employee's timers and entries, in a transaction that holds their row lock.
type writer struct {
	tx       *gorm.DB
	employee model.Employee
	now      time.Time
}

func lockTimesheet(tx *gorm.DB, companyID, employeeID uuid.UUID) (writer, error) {
	employees, err := access.LockEmployees(tx, companyID, employeeID)
	return writer{tx: tx, employee: employees[employeeID], now: database.Now(tx)}, err
}

// lockCurrentTimesheet also brings a running timer up to date, since the scan may lag.
func lockCurrentTimesheet(tx *gorm.DB, companyID, employeeID uuid.UUID) (writer, error) {
	w, err := lockTimesheet(tx, companyID, employeeID)
	if err != nil {
		return w, err
	}
	timer, err := w.findRunningTimer()
	if err != nil || timer == nil || timer.DueAt.After(w.now) {
		return w, err
	}
	return w, w.updateTimer(timer, w.newSyncEdit(), trimEnds)
}

// refreshWorkOrders derives the status of work orders that gained or lost an entry.
func (w writer) refreshWorkOrders(workOrderIDs ...*uuid.UUID) error {
	for _, workOrderID := range workOrderIDs {
		if workOrderID == nil {
			continue
		}
		hasChanged, err := workorderstatus.Refresh(w.tx, *workOrderID)
		if err == nil && hasChanged {
			err = w.publishWorkOrder(*workOrderID)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func (w writer) publishWorkOrder(workOrderID uuid.UUID) error {
	return live.PublishToCrew(w.tx, w.employee.CompanyID, []uuid.UUID{workOrderID}, live.WorkOrders, live.Projects)
}

func publishEntries(db *gorm.DB, companyID uuid.UUID, employeeIDs ...uuid.UUID) error {
	return live.PublishToOwners(db, companyID, live.TimeEntries, employeeIDs...)
}
