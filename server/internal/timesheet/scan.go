package timesheet

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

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
