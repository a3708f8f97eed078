package schedule

import (
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

const agendaColumns = `assignments.id, assignments.employee_id, assignments.start_at AS start, assignments.end_at AS "end",
	work_orders.title AS work_order_title`

// agenda is what one employee has in a date range. Its assignments have only agendaColumns.
type agenda struct {
	assignments []openapi.Assignment
	timeOff     []model.TimeOff
}

// loadAgendas returns the agendas of employeeIDs, or of every employee if it is nil.
func loadAgendas(tx *gorm.DB, caller access.Caller, dates localdate.Range, employeeIDs []uuid.UUID) (map[uuid.UUID]agenda, error) {
	query := tx.Model(&model.Assignment{}).Select(agendaColumns).Joins("JOIN work_orders ON work_orders.id = assignments.work_order_id").
		Scopes(database.InCompany(caller.CompanyID), keepActiveOn(dates, caller))
	if employeeIDs != nil {
		query = query.Where("assignments.employee_id IN ?", employeeIDs)
	}
	var assignments []openapi.Assignment
	if err := query.Find(&assignments).Error; err != nil {
		return nil, err
	}
	timeOff, err := findTimeOff(tx, caller, dates)
	agendas := map[uuid.UUID]agenda{}
	for _, assignment := range assignments {
		own := agendas[assignment.EmployeeID]
		own.assignments = append(own.assignments, assignment)
		agendas[assignment.EmployeeID] = own
	}
	for _, absence := range timeOff {
		own := agendas[absence.EmployeeID]
		own.timeOff = append(own.timeOff, absence)
		agendas[absence.EmployeeID] = own
	}
	return agendas, err
}

// keepActiveOn is a scope that keeps the active assignments that start on dates, in order of start.
func keepActiveOn(dates localdate.Range, caller access.Caller) func(*gorm.DB) *gorm.DB {
	start, end := dates.BoundsIn(caller.Location)
	return func(query *gorm.DB) *gorm.DB {
		return orderByStart(keepActive(query)).Where("assignments.start_at >= ? AND assignments.start_at < ?", start, end)
	}
}

// listConflicts returns, in order and each once, the assignments and days off that a window of
// the employee overlaps. windows maps each window's assignment id, which is not its own conflict.
func (a agenda) listConflicts(caller access.Caller, employee model.Employee, windows map[uuid.UUID]window) []openapi.ScheduleConflict {
	conflicts := []openapi.ScheduleConflict{}
	for _, other := range a.assignments {
		for id, own := range windows {
			if id != other.ID && own.overlaps(window{start: other.Start, end: other.End}) {
				conflicts = append(conflicts, openapi.ScheduleConflict{
					EmployeeID: employee.ID, EmployeeName: employee.Name,
					Start: other.Start, End: other.End, WorkOrderTitle: &other.WorkOrderTitle,
				})
				break
			}
		}
	}
	dates := lo.Uniq(lo.MapToSlice(windows, func(_ uuid.UUID, own window) localdate.Date { return caller.GetDate(own.start) }))
	for _, absence := range a.timeOff {
		for _, date := range dates {
			if (localdate.Range{From: absence.StartDate, To: absence.EndDate}).Contains(date) {
				conflicts = append(conflicts, openapi.ScheduleConflict{
					EmployeeID: employee.ID, EmployeeName: employee.Name,
					Start: date.StartIn(caller.Location), End: date.EndIn(caller.Location),
					TimeOffType: new(openapi.TimeOffType(absence.Type)),
				})
			}
		}
	}
	slices.SortStableFunc(conflicts, func(left, right openapi.ScheduleConflict) int { return left.Start.Compare(right.Start) })
	return conflicts
}

// requireNoConflicts checks assignments that tx has already written, so that it also finds their
// conflicts with each other. Its error rolls them back. The employees must be locked.
func requireNoConflicts(tx *gorm.DB, caller access.Caller, employees map[uuid.UUID]model.Employee, assignments []model.Assignment) error {
	dates, err := getDateRange(caller, lo.Map(assignments, func(row model.Assignment, _ int) window { return getWindow(row) }))
	if err != nil {
		return err
	}
	// After a change of time zone, an assignment of the previous day can reach past midnight.
	dates.From = dates.From.AddDays(-1)
	employeeIDs := listEmployeeIDs(assignments)
	agendas, err := loadAgendas(tx, caller, dates, employeeIDs)
	if err != nil {
		return err
	}
	var conflicts []openapi.ScheduleConflict
	for _, employeeID := range employeeIDs {
		windows := lo.FilterSliceToMap(assignments, func(row model.Assignment) (uuid.UUID, window, bool) {
			return row.ID, getWindow(row), row.EmployeeID == employeeID
		})
		conflicts = append(conflicts, agendas[employeeID].listConflicts(caller, employees[employeeID], windows)...)
	}
	if len(conflicts) > 0 {
		return apperror.Conflict("assignment_overlap", "the request overlaps %d assignments or days off; set confirmOverlap to save it", len(conflicts)).
			With("conflicts", conflicts)
	}
	return nil
}
