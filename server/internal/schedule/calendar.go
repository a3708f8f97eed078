package schedule

import (
	"context"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

// GetCalendar returns the employees, assignments and time off of a date range.
func (s *Service) GetCalendar(ctx context.Context, caller access.Caller, params openapi.GetCalendarParams) (openapi.Calendar, error) {
	return database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (openapi.Calendar, error) { return buildCalendar(tx, caller, params) })
}

func buildCalendar(tx *gorm.DB, caller access.Caller, params openapi.GetCalendarParams) (openapi.Calendar, error) {
	dates, err := localdate.NewRange(params.From, params.To)
	if err != nil {
		return openapi.Calendar{}, err
	}
	workload, err := loadProjection(tx, caller, dates)
	if err != nil {
		return openapi.Calendar{}, err
	}
	// Overtime depends on the whole workweek, which may be longer than dates.
	var assignments []openapi.Assignment
	if err := queryResponses(tx, caller).Scopes(keepActiveOn(workload.dates, caller)).Find(&assignments).Error; err != nil {
		return openapi.Calendar{}, err
	}
	timeOff, err := findTimeOff(tx, caller, dates)
	if err != nil {
		return openapi.Calendar{}, err
	}
	employees, err := buildCalendarEmployees(tx, caller, dates, workload, assignments)
	return openapi.Calendar{
		Employees:   employees,
		Assignments: lo.Filter(assignments, func(row openapi.Assignment, _ int) bool { return dates.Contains(caller.GetDate(row.Start)) }),
		TimeOff:     pagination.MapRows(timeOff, toTimeOffResponse),
	}, err
}

func buildCalendarEmployees(tx *gorm.DB, caller access.Caller, dates localdate.Range, workload projection, assignments []openapi.Assignment) ([]openapi.CalendarEmployee, error) {
	assignmentsByEmployee := lo.GroupBy(assignments, func(row openapi.Assignment) uuid.UUID { return row.EmployeeID })
	employees, err := findEmployees(tx.Where("active OR id = ANY(?)", pq.Array(lo.Keys(assignmentsByEmployee))), caller)
	if err != nil {
		return nil, err
	}
	timers, err := findRunningTimers(tx, caller)
	return pagination.MapRows(employees, func(employee model.Employee) openapi.CalendarEmployee {
		days := []openapi.DayLoad{}
		for dayIndex, split := range workload.splitDays(employee.ID, listWindows(assignmentsByEmployee[employee.ID])) {
			if date := workload.dates.From.AddDays(dayIndex); dates.Contains(date) && split.GetWorkedSeconds() > 0 {
				days = append(days, openapi.DayLoad{Date: date, LoadSeconds: split.GetWorkedSeconds(), OvertimeSeconds: split.GetOvertimeSeconds()})
			}
		}
		return openapi.CalendarEmployee{
			ID: employee.ID, Name: employee.Name, Phone: employee.Phone, Role: openapi.Role(employee.Role),
			Active: employee.Active, RunningTimer: timers[employee.ID], Days: days,
		}
	}), err
}

// findEmployees returns field employees and then the others, each by name.
func findEmployees(query *gorm.DB, caller access.Caller) (employees []model.Employee, err error) {
	err = query.Scopes(database.InCompany(caller.CompanyID)).Order("role <> 'field', name, id").Find(&employees).Error
	return employees, err
}

func findRunningTimers(tx *gorm.DB, caller access.Caller) (map[uuid.UUID]*openapi.CalendarTimer, error) {
	var entries []model.TimeEntry
	// The literal status lets a prepared statement use the partial index of running entries.
	err := tx.Scopes(database.InCompany(caller.CompanyID)).Where("status = 'running'").Find(&entries).Error
	return lo.SliceToMap(entries, func(entry model.TimeEntry) (uuid.UUID, *openapi.CalendarTimer) {
		return entry.EmployeeID, &openapi.CalendarTimer{WorkOrderID: entry.WorkOrderID}
	}), err
}
