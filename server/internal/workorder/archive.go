package workorder

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/schedule"
)

// Delete removes a work order, or archives one that any record refers to and cancels its future assignments.
func (s *Service) Delete(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.DeleteResult, error) {
	return idempotent.DeleteOrArchive(ctx, s.db, caller, id, access.LockAfterEmployees[model.WorkOrder], func(tx *gorm.DB, workOrder model.WorkOrder) (bool, error) {
		if err := schedule.CancelFutureForWorkOrders(tx, caller, []uuid.UUID{id}); err != nil {
			return false, err
		}
		wasDeleted, err := database.DeleteUnlessReferenced(tx, &workOrder)
		if err == nil && !wasDeleted && workOrder.ArchivedAt == nil {
			err = database.Changes{"archived_at": database.Now(tx)}.Save(tx, &workOrder)
		}
		if err != nil {
			return false, err
		}
		return wasDeleted, publishChange(tx, caller, id)
	})
}

// Restore takes a work order out of the archive.
func (s *Service) Restore(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.WorkOrder, error) {
	restore := func(tx *gorm.DB, workOrder model.WorkOrder) error {
		if workOrder.ArchivedAt == nil {
			return nil
		}
		return applyChanges(tx, caller, workOrder, database.Changes{"archived_at": nil}, nil)
	}
	return idempotent.Update(ctx, s.db, caller, id, database.Lock[model.WorkOrder], restore, getWorkOrder)
}
