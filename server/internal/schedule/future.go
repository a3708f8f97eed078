package schedule

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
)

// A future assignment is an active one that has not started. In this file, workOrderIDs is a slice of ids or a subquery.

// CountFutureForWorkOrders returns the number of assignments that CancelFutureForWorkOrders would cancel.
func CountFutureForWorkOrders(tx *gorm.DB, workOrderIDs any) (int, error) {
	return countAssignments(queryFuture(tx).Where("work_order_id IN (?)", workOrderIDs))
}

// CountFutureForEmployee returns the number of assignments that CancelFutureForEmployee would cancel.
func CountFutureForEmployee(tx *gorm.DB, employeeID uuid.UUID) (int, error) {
	return countAssignments(queryFuture(tx).Where("employee_id = ?", employeeID))
}

// CancelFutureForWorkOrders cancels the work orders' future assignments, and notifies their employees.
func CancelFutureForWorkOrders(tx *gorm.DB, caller access.Caller, workOrderIDs any) error {
	return cancelAssignments(tx, caller, queryFuture(tx).Where("work_order_id IN (?)", workOrderIDs))
}

// CancelFutureForEmployee cancels the employee's future assignments.
func CancelFutureForEmployee(tx *gorm.DB, caller access.Caller, employeeID uuid.UUID) error {
	return cancelAssignments(tx, caller, queryFuture(tx).Where("employee_id = ?", employeeID))
}

func queryFuture(tx *gorm.DB) *gorm.DB { return tx.Where("start_at > ?", database.Now(tx)) }

// countAssignments counts the active assignments that query selects.
func countAssignments(query *gorm.DB) (int, error) {
	var assignmentCount int64
	err := query.Model(&model.Assignment{}).Scopes(keepActive).Count(&assignmentCount).Error
	return int(assignmentCount), err
}
