package schedule

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
)

// Acknowledge records that the caller has seen that version of their assignment. It leaves the
// version alone, so that it never makes a scheduler's edit stale.
func (s *Service) Acknowledge(ctx context.Context, caller access.Caller, id uuid.UUID, version int) error {
	db := s.db.WithContext(ctx)
	assignment, err := database.Find[model.Assignment](db, caller.CompanyID, id)
	if err != nil {
		return err
	}
	if assignment.EmployeeID != caller.EmployeeID {
		return apperror.Forbidden("assignment %s is not the caller's", id)
	}
	return db.Transaction(func(tx *gorm.DB) error {
		update := tx.Model(&assignment).Where("version = ? AND status = ?", version, model.AssignmentAssigned).
			Update("status", model.AssignmentAcknowledged)
		if update.Error != nil || update.RowsAffected == 0 {
			return update.Error
		}
		// The employee has seen the window, but not necessarily a later change to the work order.
		err := tx.Model(&model.Notification{}).
			Where("id = ? AND type <> ? AND delivered_at IS NULL", assignment.NotificationID, noticeWorkOrderChanged).
			Update("delivered_at", database.Now(tx)).Error
		if err != nil {
			return err
		}
		return live.PublishToOwners(tx, caller.CompanyID, live.Assignments, caller.EmployeeID)
	})
}
