package timesheet

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Delete takes an entry out of every total for good. Its row and its history stay.
func (s *Service) Delete(ctx context.Context, caller access.Caller, id uuid.UUID, params openapi.DeleteTimeEntryParams) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		c, err := beginCorrection(tx, caller, id, model.ChangeDeleted, params.EditReason, params.IsOffline)
		if err != nil || c.entry.DeletedAt.Valid {
			return err
		}
		if err := c.requireEditable(c.entry, c.cause); err != nil {
			return err
		}
		if err := c.haltOwningTimer(); err != nil {
			return err
		}
		deleted := c.entry
		deleted.DeletedAt, deleted.DeletedBy = gorm.DeletedAt{Time: c.now, Valid: true}, &caller.EmployeeID
		if err := c.applyEdit(&c.entry, deleted, c.cause); err != nil {
			return err
		}
		if err := c.refreshWorkOrders(deleted.WorkOrderID); err != nil {
			return err
		}
		if !c.cause.isAdmin && wasReviewed(c.entry) {
			if err := c.reportReviewedDeletion(caller, deleted, c.cause); err != nil {
				return err
			}
		}
		return c.publishEdit(caller, deleted, c.cause)
	})
}
