package timesheet

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
)

// AdvanceTimers splits the running timers that have passed midnight, and stops those at their limit.
func AdvanceTimers(ctx context.Context, db *gorm.DB) error {
	db = db.WithContext(ctx)
	var dueTimers []model.Timer
	if err := db.Where("due_at <= ?", database.Now(db)).Find(&dueTimers).Error; err != nil {
		return fmt.Errorf("find due timers: %w", err)
	}
	var failures []error
	for _, timer := range dueTimers {
		err := db.Transaction(func(tx *gorm.DB) error {
			if _, err := lockCurrentTimesheet(tx, timer.CompanyID, timer.EmployeeID); err != nil {
				return err
			}
			return publishEntries(tx, timer.CompanyID, timer.EmployeeID)
		})
		if err != nil {
			failures = append(failures, fmt.Errorf("advance timer %s: %w", timer.ID, err))
		}
	}
	return errors.Join(failures...)
}

// StopRunningTimer stops an employee's timer now, if one is running.
// reason, in the user's words, goes into the entry's history.
func StopRunningTimer(tx *gorm.DB, admin access.Caller, employeeID uuid.UUID, reason string) error {
	w, err := lockCurrentTimesheet(tx, admin.CompanyID, employeeID)
	if err != nil {
		return err
	}
	timer, err := w.findRunningTimer()
	if err != nil || timer == nil {
		return err
	}
	if err := w.haltTimer(timer, w.now, edit{editorID: admin.EmployeeID, reason: reason, isAdmin: true}); err != nil {
		return err
	}
	return publishEntries(tx, admin.CompanyID, employeeID)
}
