// Package employee manages a company's employees and their hourly rates.
package employee

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
	"crewsquare/internal/schedule"
)

// Service serves employees.
type Service struct {
	db                *gorm.DB
	isEmailConfigured bool
}

// NewService returns a Service.
func NewService(db *gorm.DB, isEmailConfigured bool) *Service {
	return &Service{db: db, isEmailConfigured: isEmailConfigured}
}

var byName = pagination.Order[model.Employee, string]{
	Column: "name", IDColumn: "id",
	GetKey: func(row model.Employee) (string, uuid.UUID) { return row.Name, row.ID },
}

// List returns a page of the company's employees.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListEmployeesParams) (openapi.EmployeeList, error) {
	db := s.db.WithContext(ctx)
	query := db.Scopes(
		database.InCompany(caller.CompanyID),
		database.MatchWords("fold_text(name || ' ' || email)", lo.FromPtr(params.Search)),
		database.MatchArchived(params.Archived),
	)
	if params.Active != nil {
		query = query.Where("active = ?", *params.Active)
	}
	page, err := byName.FindPage(query, params.Cursor, params.Limit)
	if err != nil {
		return openapi.EmployeeList{}, err
	}
	items, err := buildResponses(db, caller, page.Rows)
	return openapi.EmployeeList{Items: items, NextCursor: page.NextCursor}, err
}

// Get returns one employee.
func (s *Service) Get(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Employee, error) {
	return getEmployee(s.db.WithContext(ctx), caller, id)
}

// SetPushToken stores the push token of the caller's device.
func (s *Service) SetPushToken(ctx context.Context, caller access.Caller, pushToken string) error {
	return s.db.WithContext(ctx).Model(&model.Employee{}).Where("id = ?", caller.EmployeeID).Update("push_token", pushToken).Error
}

func getEmployee(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.Employee, error) {
	employee, err := database.Find[model.Employee](tx, caller.CompanyID, id)
	if err != nil {
		return openapi.Employee{}, err
	}
	responses, err := buildResponses(tx, caller, []model.Employee{employee})
	if err != nil {
		return openapi.Employee{}, err
	}
	assignmentCount, err := schedule.CountFutureForEmployee(tx, id)
	responses[0].FutureAssignmentCount = &assignmentCount
	return responses[0], err
}

func buildResponses(tx *gorm.DB, caller access.Caller, employees []model.Employee) ([]openapi.Employee, error) {
	ratesByEmployee, err := LoadRates(tx, lo.Map(employees, func(row model.Employee, _ int) uuid.UUID { return row.ID }))
	if err != nil {
		return nil, err
	}
	today := caller.GetDate(database.Now(tx))
	return pagination.MapRows(employees, func(employee model.Employee) openapi.Employee {
		return toResponse(caller, employee, ratesByEmployee[employee.ID], today)
	}), nil
}

func toResponse(caller access.Caller, employee model.Employee, rates model.RateHistory, today localdate.Date) openapi.Employee {
	response := openapi.Employee{
		ID:         employee.ID,
		CompanyID:  employee.CompanyID,
		Name:       employee.Name,
		Email:      employee.Email,
		Phone:      employee.Phone,
		Role:       openapi.Role(employee.Role),
		Active:     employee.Active,
		ArchivedAt: employee.ArchivedAt,
		Version:    employee.Version,
	}
	isSelf := employee.ID == caller.EmployeeID
	if isSelf {
		response.PushToken = employee.PushToken
	}
	if isSelf || caller.IsAdmin() {
		response.AuthSubject = employee.AuthSubject
		response.HourlyRate = new(money.Format(rates.GetRate(today)))
		response.Rates = new(pagination.MapRows(rates, toRateResponse))
	}
	return response
}
