package schedule

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Create assigns one employee to a work order.
func (s *Service) Create(ctx context.Context, caller access.Caller, body openapi.NewAssignment) (openapi.Assignment, error) {
	batch, err := s.CreateBatch(ctx, caller, openapi.NewAssignmentBatch{
		WorkOrderID:    body.WorkOrderID,
		Assignments:    []openapi.NewBatchAssignment{{ID: body.ID, EmployeeID: body.EmployeeID, Start: body.Start, End: body.End}},
		ConfirmOverlap: body.ConfirmOverlap,
	})
	return lo.FirstOrEmpty(batch.Items), err
}

// CreateBatch creates all of the assignments or none.
func (s *Service) CreateBatch(ctx context.Context, caller access.Caller, body openapi.NewAssignmentBatch) (openapi.AssignmentBatch, error) {
	ids := lo.Map(body.Assignments, func(item openapi.NewBatchAssignment, _ int) uuid.UUID { return item.ID })
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.AssignmentBatch, error) {
		// The first id stands for the batch. Assignments are never deleted, so the primary key guards the others.
		isReplay, err := database.ClaimID[model.Assignment](tx, caller.CompanyID, caller.EmployeeID, ids[0])
		if err == nil && !isReplay {
			err = insertAssignments(tx, caller, body)
		}
		if err != nil {
			return openapi.AssignmentBatch{}, err
		}
		return getBatch(tx, caller, ids)
	})
}

func insertAssignments(tx *gorm.DB, caller access.Caller, body openapi.NewAssignmentBatch) error {
	var assignments []model.Assignment
	for _, item := range body.Assignments {
		booked, err := newWindow(caller, item.Start, item.End)
		if err != nil {
			return err
		}
		assignments = append(assignments, model.Assignment{
			Record: model.NewRecord(item.ID, caller.CompanyID), WorkOrderID: body.WorkOrderID, EmployeeID: item.EmployeeID,
			StartAt: booked.start, EndAt: booked.end, Status: model.AssignmentAssigned,
		})
	}
	employees, err := access.LockEmployees(tx, caller.CompanyID, listEmployeeIDs(assignments)...)
	if err != nil {
		return err
	}
	if err := requireAssignable(tx, caller, employees, []uuid.UUID{body.WorkOrderID}); err != nil {
		return err
	}
	if err := tx.Create(&assignments).Error; err != nil {
		return err
	}
	if !lo.FromPtr(body.ConfirmOverlap) {
		if err := requireNoConflicts(tx, caller, employees, assignments); err != nil {
			return err
		}
	}
	return publishChange(tx, caller, noticeCreated, assignments)
}

// requireAssignable refuses an inactive employee, and a work order that is archived or whose
// project is cancelled or archived. It locks the work orders, so that archiving one waits.
func requireAssignable(tx *gorm.DB, caller access.Caller, employees map[uuid.UUID]model.Employee, workOrderIDs []uuid.UUID) error {
	if err := lockWorkOrders(tx, caller, workOrderIDs); err != nil {
		return err
	}
	for _, employee := range employees {
		if !employee.Active {
			return apperror.Conflict("employee_inactive", "employee %s is not active", employee.ID)
		}
	}
	closedWorkOrders := tx.Model(&model.WorkOrder{}).Joins("JOIN projects ON projects.id = work_orders.project_id").
		Where("work_orders.id IN ?", workOrderIDs).
		Where("work_orders.archived_at IS NOT NULL OR projects.archived_at IS NOT NULL OR projects.status = ?", model.ProjectCancelled)
	isClosed, err := database.Exists(tx, closedWorkOrders)
	if err == nil && isClosed {
		return apperror.Conflict("work_order_closed", "a work order of %v is archived, or its project is cancelled or archived", workOrderIDs)
	}
	return err
}
