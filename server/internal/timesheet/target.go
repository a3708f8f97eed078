package timesheet

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// target is what time is recorded on: a work order or an activity.
type target struct {
	workOrderID *uuid.UUID
	activity    *model.Activity
	// isUnassigned is true if every assignment of the caller to the work order had been cancelled, or the work order deleted.
	isUnassigned bool
	// isInProgress is true if a new entry cannot change the status of the work order or its project.
	isInProgress bool
}

// One statement serves the lookup, the permission and the flag, because every Start runs it.
const selectTarget = `
SELECT work_orders.status = 'in_progress' AS is_in_progress,
	count(assignments.id) > 0 AS was_assigned,
	bool_and(assignments.cancelled_at IS NOT NULL AND assignments.cancelled_at <= ?) AS is_unassigned
FROM work_orders
LEFT JOIN assignments ON assignments.work_order_id = work_orders.id AND assignments.employee_id = ?
WHERE work_orders.id = ? AND work_orders.company_id = ?
GROUP BY work_orders.id`

// findTarget validates a request's workOrderId and activity, for time that begins at start.
func findTarget(tx *gorm.DB, caller access.Caller, workOrderID *uuid.UUID, activity *openapi.Activity, start time.Time) (target, error) {
	switch {
	case workOrderID == nil && activity == nil:
		return target{}, apperror.Invalid("workOrderId", "required", "one of workOrderId and activity is required")
	case workOrderID != nil && activity != nil:
		return target{}, apperror.Invalid("activity", "invalid", "activity cannot be combined with workOrderId")
	case activity != nil:
		return target{activity: (*model.Activity)(activity)}, nil
	}

	var row struct{ IsInProgress, WasAssigned, IsUnassigned bool }
	query := tx.Raw(selectTarget, start, caller.EmployeeID, workOrderID, caller.CompanyID).Find(&row)
	switch {
	case query.Error != nil:
		return target{}, fmt.Errorf("read work order %s: %w", workOrderID, query.Error)
	case query.RowsAffected == 0:
		return target{}, apperror.NotFound("WorkOrder %s does not exist", workOrderID)
	case caller.IsField() && !row.WasAssigned:
		return target{}, apperror.Forbidden("the caller was never assigned to work order %s", workOrderID)
	}
	return target{workOrderID: workOrderID, isUnassigned: row.IsUnassigned, isInProgress: row.IsInProgress}, nil
}

// findRecordedTarget is findTarget for time that a device has already recorded, which is never refused.
// An office user needs no assignment, so their work order may have been deleted in the meantime.
func findRecordedTarget(tx *gorm.DB, caller access.Caller, workOrderID *uuid.UUID, activity *openapi.Activity, start time.Time) (target, error) {
	found, err := findTarget(tx, caller, workOrderID, activity, start)
	if !apperror.HasCode(err, "not_found") {
		return found, err
	}
	otherTime := target{activity: new(model.Activity(openapi.ActivityOther)), isUnassigned: true}
	return otherTime, database.IgnoreDeleted[model.WorkOrder](tx, caller.CompanyID, *workOrderID, err)
}
