package schedule

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/overtime"
	"crewsquare/internal/pagination"
	"crewsquare/internal/payperiod"
)

// GetAvailability says of each active employee what assigning them the windows would cause.
func (s *Service) GetAvailability(ctx context.Context, caller access.Caller, body openapi.AvailabilityQuery) (openapi.AvailabilityList, error) {
	return database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (openapi.AvailabilityList, error) { return buildAvailability(tx, caller, body) })
}

func buildAvailability(tx *gorm.DB, caller access.Caller, body openapi.AvailabilityQuery) (openapi.AvailabilityList, error) {
	windowsByID := map[uuid.UUID]window{}
	for _, item := range body.Windows {
		proposed, err := newWindow(caller, item.Start, item.End)
		if err != nil {
			return openapi.AvailabilityList{}, err
		}
		windowsByID[uuid.New()] = proposed
	}
	dates, err := getDateRange(caller, lo.Values(windowsByID))
	if err != nil {
		return openapi.AvailabilityList{}, err
	}
	workload, err := loadProjection(tx, caller, dates)
	if err != nil {
		return openapi.AvailabilityList{}, err
	}
	agendas, err := loadAgendas(tx, caller, workload.dates, nil)
	if err != nil {
		return openapi.AvailabilityList{}, err
	}
	employees, err := findEmployees(tx.Where("active"), caller)

	items := pagination.MapRows(employees, func(employee model.Employee) openapi.Availability {
		own := agendas[employee.ID]
		own.assignments = lo.Reject(own.assignments, func(row openapi.Assignment, _ int) bool { return row.ID == lo.FromPtr(body.ReplacedAssignmentID) })
		existing := listWindows(own.assignments)
		before := workload.splitDays(employee.ID, existing)
		after := workload.splitDays(employee.ID, append(existing, lo.Values(windowsByID)...))
		conflicts := own.listConflicts(caller, employee, windowsByID)
		return openapi.Availability{
			EmployeeID: employee.ID, Name: employee.Name, Role: openapi.Role(employee.Role),
			Status: getAvailabilityStatus(conflicts), Conflicts: conflicts,
			WeekSeconds:          lo.SumBy(before[:payperiod.DaysPerWeek], overtime.Split.GetWorkedSeconds),
			AddedOvertimeSeconds: lo.SumBy(after, overtime.Split.GetOvertimeSeconds) - lo.SumBy(before, overtime.Split.GetOvertimeSeconds),
		}
	})
	slices.SortStableFunc(items, compareAvailability)
	return openapi.AvailabilityList{Items: items}, err
}

func getAvailabilityStatus(conflicts []openapi.ScheduleConflict) openapi.AvailabilityStatus {
	switch {
	case slices.ContainsFunc(conflicts, func(conflict openapi.ScheduleConflict) bool { return conflict.TimeOffType != nil }):
		return openapi.AvailabilityStatusOff
	case len(conflicts) > 0:
		return openapi.AvailabilityStatusBusy
	}
	return openapi.AvailabilityStatusFree
}

var statusOrder = []openapi.AvailabilityStatus{openapi.AvailabilityStatusFree, openapi.AvailabilityStatusBusy, openapi.AvailabilityStatusOff}

// compareAvailability ranks the role above the load, or office staff, who have none, would always lead.
func compareAvailability(left, right openapi.Availability) int {
	getRoleRank := func(item openapi.Availability) int { return lo.Ternary(item.Role == openapi.RoleField, 0, 1) }
	return cmp.Or(
		cmp.Compare(slices.Index(statusOrder, left.Status), slices.Index(statusOrder, right.Status)),
		cmp.Compare(getRoleRank(left), getRoleRank(right)),
		cmp.Compare(left.WeekSeconds, right.WeekSeconds),
	)
}
