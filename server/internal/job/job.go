// Package job serves an employee's own assignments, with everything that a phone needs to work them offline.
package job

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

// Service reads the caller's jobs.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }

// List returns a page of the caller's recent and upcoming jobs, or of those before today.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListJobsParams) (openapi.JobList, error) {
	db := s.db.WithContext(ctx)
	today := caller.GetDate(database.Now(db))
	isEarlier := lo.FromPtr(params.Earlier)

	query := db.Scopes(database.InCompany(caller.CompanyID)).
		Where("employee_id = ? AND status <> ?", caller.EmployeeID, model.AssignmentCancelled)
	if isEarlier {
		query = query.Where("start_at < ?", today.StartIn(caller.Location))
	} else {
		query = query.Where("start_at >= ?", today.AddDays(-model.RecentJobDayCount).StartIn(caller.Location))
	}
	order := pagination.Order[model.Assignment, time.Time]{
		Column: "start_at", IDColumn: "id", IsDescending: isEarlier,
		GetKey: func(row model.Assignment) (time.Time, uuid.UUID) { return row.StartAt, row.ID },
	}
	page, err := order.FindPage(query, params.Cursor, params.Limit)
	if err != nil {
		return openapi.JobList{}, err
	}
	jobs, err := buildJobs(db, caller, page.Rows)
	return openapi.JobList{Items: jobs, NextCursor: page.NextCursor}, err
}

// Get returns the job of one of the caller's active assignments.
func (s *Service) Get(ctx context.Context, caller access.Caller, assignmentID uuid.UUID) (openapi.Job, error) {
	db := s.db.WithContext(ctx)
	assignment, err := database.Find[model.Assignment](db, caller.CompanyID, assignmentID)
	if err != nil {
		return openapi.Job{}, err
	}
	if assignment.EmployeeID != caller.EmployeeID {
		return openapi.Job{}, apperror.Forbidden("Assignment %s belongs to another employee", assignmentID)
	}
	if assignment.Status == model.AssignmentCancelled {
		return openapi.Job{}, apperror.New(http.StatusNotFound, "job_cancelled", "Assignment %s is cancelled", assignmentID)
	}
	jobs, err := buildJobs(db, caller, []model.Assignment{assignment})
	return lo.FirstOrEmpty(jobs), err
}
