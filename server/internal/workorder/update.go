package workorder

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/checklist"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/overtime"
	"crewsquare/internal/schedule"
	"crewsquare/internal/workorderstatus"
)

// Update changes, finishes or reopens a work order.
func (s *Service) Update(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.WorkOrderPatch) (openapi.WorkOrder, error) {
	lock := database.Lock[model.WorkOrder]
	if patch.Status != nil {
		lock = lockAfterCompany
	}
	update := func(tx *gorm.DB, workOrder model.WorkOrder) error {
		return updateWorkOrder(tx, caller, workOrder, patch)
	}
	return idempotent.Update(ctx, s.db, caller, id, lock, update, getWorkOrder)
}

// lockAfterCompany prevents a deadlock: reopening can lock the project after the
// work order, and cancelling the project takes the two in the other order.
func lockAfterCompany(tx *gorm.DB, companyID, id uuid.UUID) (model.WorkOrder, error) {
	if _, err := access.LockCompany(tx, companyID); err != nil {
		return model.WorkOrder{}, err
	}
	return database.Lock[model.WorkOrder](tx, companyID, id)
}

func updateWorkOrder(tx *gorm.DB, caller access.Caller, workOrder model.WorkOrder, patch openapi.WorkOrderPatch) error {
	changes, err := listChanges(tx, workOrder, patch)
	if err != nil || len(changes) == 0 {
		return err
	}
	if changes.IsStale(workOrder, patch.Version) {
		return idempotent.ErrStale
	}
	return applyChanges(tx, caller, workOrder, changes, patch.Checklist)
}

func listChanges(tx *gorm.DB, workOrder model.WorkOrder, patch openapi.WorkOrderPatch) (database.Changes, error) {
	plannedStart := database.TruncateInstant(lo.FromPtrOr(patch.PlannedStart, workOrder.PlannedStart))
	plannedEnd := database.TruncateInstant(lo.FromPtrOr(patch.PlannedEnd, workOrder.PlannedEnd))
	if err := apperror.RequireAfterStart("plannedEnd", plannedStart, plannedEnd); err != nil {
		return nil, err
	}
	lat, lng, err := mergeCoordinates(workOrder.Lat, workOrder.Lng, patch.Lat, patch.Lng)
	if err != nil {
		return nil, err
	}

	changes := database.Changes{}
	database.SetChange(changes, "title", workOrder.Title, patch.Title)
	database.SetTextChange(changes, "instructions", workOrder.Instructions, patch.Instructions)
	database.SetTextChange(changes, "address", workOrder.Address, patch.Address)
	database.SetChange(changes, "planned_start", workOrder.PlannedStart, &plannedStart)
	database.SetChange(changes, "planned_end", workOrder.PlannedEnd, &plannedEnd)
	database.SetNullableChange(changes, "lat", workOrder.Lat, lat)
	database.SetNullableChange(changes, "lng", workOrder.Lng, lng)
	if changes.Has("lat", "lng") {
		changes["location_changed_at"] = database.Now(tx)
	}
	if patch.EstimatedHours != nil {
		database.SetChange(changes, "estimated_hours", workOrder.EstimatedHours, new(overtime.RoundHours(*patch.EstimatedHours)))
	}
	if patch.Status != nil {
		shouldBeDone := *patch.Status == openapi.WorkOrderStatusDone
		if shouldBeDone != (workOrder.Status == model.WorkOrderDone) {
			changes["status"] = lo.Ternary(shouldBeDone, model.WorkOrderDone, model.WorkOrderOpen)
		}
	}
	if patch.Checklist != nil {
		isUnchanged, err := checklist.HasSteps(tx, workOrder.ID, *patch.Checklist)
		if err != nil {
			return nil, err
		}
		if !isUnchanged {
			// Steps have their own table, but changing them is an edit of the work order.
			changes["version"] = workOrder.Version + 1
		}
	}
	return changes, nil
}

func applyChanges(tx *gorm.DB, caller access.Caller, workOrder model.WorkOrder, changes database.Changes, steps *openapi.ChecklistSteps) error {
	if err := changes.Save(tx, &workOrder); err != nil {
		return err
	}
	if steps != nil {
		if err := checklist.ReplaceSteps(tx, workOrder, *steps); err != nil {
			return err
		}
	}
	if changes.Has("title", "address", "instructions") {
		if err := schedule.NotifyUpcomingCrew(tx, caller, workOrder); err != nil {
			return err
		}
	}
	if changes["status"] == model.WorkOrderOpen {
		// Deriving the status can also make the project active.
		if _, err := workorderstatus.Refresh(tx, workOrder.ID); err != nil {
			return err
		}
		if err := live.PublishToOffice(tx, caller.CompanyID, live.Projects); err != nil {
			return err
		}
	}
	return publishChange(tx, caller, workOrder.ID)
}
