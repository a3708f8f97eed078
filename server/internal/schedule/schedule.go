// Package schedule manages assignments and time off, and builds the calendar from them.
package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/notification"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

// Service serves assignments, time off and the calendar.
type Service struct{ db *gorm.DB }

// NewService returns a Service.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

var byStart = pagination.Order[openapi.Assignment, time.Time]{
	Column: "assignments.start_at", IDColumn: "assignments.id",
	GetKey: func(row openapi.Assignment) (time.Time, uuid.UUID) { return row.Start, row.ID },
}

// List returns a page of the assignments that the caller may see.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListAssignmentsParams) (openapi.AssignmentList, error) {
	query := queryResponses(s.db.WithContext(ctx), caller)
	if caller.IsField() {
		query = query.Where("assignments.employee_id = ?", caller.EmployeeID)
	}
	if caller.IsField() || !lo.FromPtr(params.IncludeCancelled) {
		query = query.Scopes(keepActive)
	}
	if params.From != nil {
		query = query.Where("assignments.start_at >= ?", params.From.StartIn(caller.Location))
	}
	if params.To != nil {
		query = query.Where("assignments.start_at < ?", params.To.EndIn(caller.Location))
	}
	if params.EmployeeID != nil {
		query = query.Where("assignments.employee_id = ?", *params.EmployeeID)
	}
	if params.WorkOrderID != nil {
		query = query.Where("assignments.work_order_id = ?", *params.WorkOrderID)
	}
	page, err := byStart.FindPage(query, params.Cursor, params.Limit)
	return openapi.AssignmentList{Items: page.Rows, NextCursor: page.NextCursor}, err
}

// Get returns one assignment.
func (s *Service) Get(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Assignment, error) {
	db := s.db.WithContext(ctx)
	assignment, err := getAssignment(db, caller, id)
	if err != nil {
		return openapi.Assignment{}, err
	}
	if caller.IsField() && assignment.EmployeeID != caller.EmployeeID {
		return openapi.Assignment{}, apperror.Forbidden("assignment %s is not the caller's", id)
	}
	return assignment, access.WorkOrders.RequireRead(db, caller, assignment.WorkOrderID)
}

func getAssignment(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.Assignment, error) {
	batch, err := getBatch(tx, caller, []uuid.UUID{id})
	if err == nil && len(batch.Items) == 0 {
		err = apperror.NotFound("Assignment %s does not exist", id)
	}
	return lo.FirstOrEmpty(batch.Items), err
}

func getBatch(tx *gorm.DB, caller access.Caller, ids []uuid.UUID) (batch openapi.AssignmentBatch, err error) {
	err = queryResponses(tx, caller).Where("assignments.id IN ?", ids).Scopes(orderByStart).Find(&batch.Items).Error
	return batch, err
}

const responseColumns = `assignments.id, assignments.work_order_id, assignments.employee_id,
	assignments.start_at AS start, assignments.end_at AS "end", assignments.status, assignments.version,
	employees.name AS employee_name, employees.phone AS employee_phone,
	work_orders.title AS work_order_title, work_orders.status AS work_order_status, work_orders.address,
	work_orders.project_id, projects.name AS project_name,
	(SELECT CASE
		WHEN delivered_at IS NOT NULL THEN 'delivered'
		WHEN emailed_at IS NOT NULL THEN 'emailed'
		WHEN created_at > ? THEN 'pending'
		ELSE 'undelivered'
	END FROM notifications WHERE id = assignments.notification_id) AS delivery`

// queryResponses selects the company's assignments in the shape of openapi.Assignment.
func queryResponses(tx *gorm.DB, caller access.Caller) *gorm.DB {
	return tx.Model(&model.Assignment{}).Scopes(database.InCompany(caller.CompanyID)).
		Select(responseColumns, database.Now(tx).Add(-notification.ConfirmationTimeout)).
		Joins("JOIN employees ON employees.id = assignments.employee_id").
		Joins("JOIN work_orders ON work_orders.id = assignments.work_order_id").
		Joins("JOIN projects ON projects.id = work_orders.project_id")
}

func keepActive(query *gorm.DB) *gorm.DB {
	return query.Where("assignments.status <> ?", model.AssignmentCancelled)
}

func orderByStart(query *gorm.DB) *gorm.DB {
	return query.Order("assignments.start_at, assignments.id")
}

func listIDs(assignments []model.Assignment) []uuid.UUID {
	return lo.Map(assignments, func(row model.Assignment, _ int) uuid.UUID { return row.ID })
}

func listEmployeeIDs(assignments []model.Assignment) []uuid.UUID {
	return lo.UniqMap(assignments, func(row model.Assignment, _ int) uuid.UUID { return row.EmployeeID })
}

func listWorkOrderIDs(assignments []model.Assignment) []uuid.UUID {
	return lo.UniqMap(assignments, func(row model.Assignment, _ int) uuid.UUID { return row.WorkOrderID })
}
