package timesheet

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
	"crewsquare/internal/payperiod"
)

const (
	// Two earlier weeks cover any open pay period. The next week is for a phone that is offline when it begins.
	earlierDayCount = 14
	laterDayCount   = 7
)

// The latest timer is included however old it is, since it may be paused.
const selectTimers = `
SELECT timers.*, work_orders.title AS work_order_title
FROM timers LEFT JOIN work_orders ON work_orders.id = timers.work_order_id
WHERE employee_id = @employeeID
	AND started_at >= least(@from, (SELECT max(started_at) FROM timers WHERE employee_id = @employeeID))
ORDER BY started_at, arrival_index`

// GetTimesheet returns the caller's time in the workweek of week or, if that is nil, around today.
func (s *Service) GetTimesheet(ctx context.Context, caller access.Caller, week *localdate.Date) (openapi.Timesheet, error) {
	var dates localdate.Range
	if week != nil {
		dates = payperiod.GetWorkweek(caller.Company.PeriodAnchor, *week)
	} else {
		currentWeek := payperiod.GetWorkweek(caller.Company.PeriodAnchor, caller.GetDate(database.Now(s.db)))
		dates = localdate.Range{From: currentWeek.From.AddDays(-earlierDayCount), To: currentWeek.To.AddDays(laterDayCount)}
	}

	// The app compares the timers with their entries, so both come from one snapshot.
	return database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (timesheet openapi.Timesheet, err error) {
		timesheet = openapi.Timesheet{From: dates.From, To: dates.To, Timers: []openapi.Timer{}}
		if week == nil {
			if timesheet.Timers, err = listOwnTimers(tx, caller, dates); err != nil {
				return timesheet, fmt.Errorf("list the timers: %w", err)
			}
		}
		if timesheet.Entries, err = listOwnEntries(tx, caller, dates); err != nil {
			return timesheet, fmt.Errorf("list the entries: %w", err)
		}
		timesheet.AssignedDays, err = listAssignedDays(tx, caller, dates)
		return timesheet, err
	})
}

func listOwnTimers(tx *gorm.DB, caller access.Caller, dates localdate.Range) ([]openapi.Timer, error) {
	type timerRow struct {
		model.Timer
		WorkOrderTitle *string
	}
	var rows []timerRow
	err := tx.Raw(selectTimers, map[string]any{"employeeID": caller.EmployeeID, "from": dates.From.StartIn(caller.Location)}).Scan(&rows).Error
	return pagination.MapRows(rows, func(row timerRow) openapi.Timer {
		response := toTimerResponse(row.Timer)
		response.WorkOrderTitle = row.WorkOrderTitle
		return response
	}), err
}

func listOwnEntries(tx *gorm.DB, caller access.Caller, dates localdate.Range) ([]openapi.TimeEntry, error) {
	var rows []entryRow
	err := queryEntryRows(tx, caller).Scopes(keepTouchingRange(caller, dates)).
		Where("time_entries.employee_id = ?", caller.EmployeeID).Order("time_entries.start_at").Find(&rows).Error
	return pagination.MapRows(rows, toEntryResponse), err
}

func listAssignedDays(tx *gorm.DB, caller access.Caller, dates localdate.Range) ([]openapi.TimesheetDay, error) {
	start, end := dates.BoundsIn(caller.Location)
	var assignments []model.Assignment
	err := tx.Where("employee_id = ? AND status <> ?", caller.EmployeeID, model.AssignmentCancelled).
		Where("start_at >= ? AND start_at < ?", start, end).Order("start_at").Find(&assignments).Error
	if err != nil {
		return nil, fmt.Errorf("list the assignments: %w", err)
	}
	days := []openapi.TimesheetDay{}
	for _, assignment := range assignments {
		if date := caller.GetDate(assignment.StartAt); len(days) == 0 || days[len(days)-1].Date != date {
			days = append(days, openapi.TimesheetDay{Date: date})
		}
		days[len(days)-1].AssignedSeconds += int64(assignment.EndAt.Sub(assignment.StartAt).Seconds())
	}
	return days, nil
}
