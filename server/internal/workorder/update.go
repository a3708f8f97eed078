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
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/overtime"
	"crewsquare/internal/schedule"
	"crewsquare/internal/workorderstatus"
)

// Update changes, finishes or reopens a work order.
func (s *Service) Update(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.WorkOrderPatch) (openapi.WorkOrder, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.WorkOrder, error) {
		// Reopening can lock the project after the work order; cancelling the project takes the other order.
		if patch.Status != nil {
			if _, err := access.LockCompany(tx, caller.CompanyID); err != nil {
				return openapi.WorkOrder{}, err
			}
		}
		workOrder, err := database.Lock[model.WorkOrder](tx, caller.CompanyID, id)
		if err != nil {
			return openapi.WorkOrder{}, err
		}
		changes, err := listChanges(tx, workOrder, patch)
		if err != nil {
			return openapi.WorkOrder{}, err
		}
		if changes.IsStale(workOrder, patch.Version) {
			return openapi.WorkOrder{}, apperror.StaleOr(getWorkOrder(tx, caller, id))
		}
		if len(changes) > 0 {
			if err := applyChanges(tx, caller, workOrder, changes, patch.Checklist); err != nil {
				return openapi.WorkOrder{}, err
			}
		}
		return getWorkOrder(tx, caller, id)
	})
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
	database.SetChange(changes, "instructions", workOrder.Instructions, patch.Instructions)
	database.SetChange(changes, "address", workOrder.Address, patch.Address)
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
