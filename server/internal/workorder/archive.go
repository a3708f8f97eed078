package workorder

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/schedule"
)

// Delete removes a work order, or archives one that any record refers to and cancels its future assignments.
func (s *Service) Delete(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.DeleteResult, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.DeleteResult, error) {
		result := openapi.DeleteResult{Outcome: openapi.DeleteResultOutcomeDeleted}
		if _, err := access.LockCompanyAndEmployees(tx, caller.CompanyID); err != nil {
			return result, err
		}
		workOrder, err := database.Lock[model.WorkOrder](tx, caller.CompanyID, id)
		if err != nil {
			return result, database.IgnoreDeleted[model.WorkOrder](tx, caller.CompanyID, id, err)
		}
		if err := schedule.CancelFutureForWorkOrders(tx, caller, []uuid.UUID{id}); err != nil {
			return result, err
		}
		wasDeleted, err := database.DeleteUnlessReferenced(tx, &workOrder)
		if err == nil && !wasDeleted {
			result.Outcome = openapi.DeleteResultOutcomeArchived
			if workOrder.ArchivedAt == nil {
				err = database.Changes{"archived_at": database.Now(tx)}.Save(tx, &workOrder)
			}
		}
		if err != nil {
			return result, err
		}
		return result, publishChange(tx, caller, id)
	})
}

// Restore takes a work order out of the archive.
func (s *Service) Restore(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.WorkOrder, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.WorkOrder, error) {
		workOrder, err := database.Lock[model.WorkOrder](tx, caller.CompanyID, id)
		if err == nil && workOrder.ArchivedAt != nil {
			err = applyChanges(tx, caller, workOrder, database.Changes{"archived_at": nil}, nil)
		}
		if err != nil {
			return openapi.WorkOrder{}, err
		}
		return getWorkOrder(tx, caller, id)
	})
}
