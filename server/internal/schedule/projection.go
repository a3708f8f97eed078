package schedule

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/overtime"
	"crewsquare/internal/payperiod"
)

// projection estimates employees' daily time and overtime over whole workweeks.
type projection struct {
	dates            localdate.Range
	bounds           overtime.DayBounds
	thresholds       overtime.Thresholds
	now              time.Time
	workedByEmployee map[uuid.UUID][]overtime.Interval
}

// loadProjection returns the projection of the workweeks that dates touch.
func loadProjection(tx *gorm.DB, caller access.Caller, dates localdate.Range) (projection, error) {
	company, now := caller.Company, database.Now(tx)
	dates = localdate.Range{
		From: payperiod.GetWorkweek(company.PeriodAnchor, dates.From).From,
		To:   payperiod.GetWorkweek(company.PeriodAnchor, dates.To).To,
	}
	start, end := dates.BoundsIn(caller.Location)
	entries := tx.Model(&model.TimeEntry{}).Select("employee_id, start_at, coalesce(end_at, greatest(start_at, ?))", now).
		Scopes(database.InCompany(caller.CompanyID)).Where("start_at >= ? AND start_at < ?", start.Add(-model.MaxEntryDuration), end)

	workedByEmployee := map[uuid.UUID][]overtime.Interval{}
	var employeeID uuid.UUID
	var entryStart, entryEnd time.Time
	err := database.ScanRows(entries, []any{&employeeID, &entryStart, &entryEnd}, func() error {
		workedByEmployee[employeeID] = append(workedByEmployee[employeeID], overtime.NewInterval(entryStart, entryEnd))
		return nil
	})
	return projection{
		dates:            dates,
		bounds:           overtime.NewDayBounds(dates, caller.Location),
		thresholds:       overtime.NewThresholds(company.OvertimeDailyHours, company.OvertimeWeeklyHours),
		now:              now,
		workedByEmployee: lo.MapValues(workedByEmployee, func(worked []overtime.Interval, _ uuid.UUID) []overtime.Interval { return overtime.Merge(worked) }),
	}, err
}

// splitDays returns the load of each of p.dates, for an employee who is assigned windows. A day's load
// is its worked time plus the assigned time still to come, and at least its assigned time:
// time that a phone has not sent yet must not make its owner look free.
func (p projection) splitDays(employeeID uuid.UUID, windows []window) []overtime.Split {
	var assigned, remaining []overtime.Interval
	for _, booked := range windows {
		assigned = append(assigned, overtime.NewInterval(booked.start, booked.end))
		if booked.end.After(p.now) {
			remaining = append(remaining, overtime.NewInterval(lo.Latest(booked.start, p.now), booked.end))
		}
	}
	secondsByDay := p.bounds.SumByDay(append(remaining, p.workedByEmployee[employeeID]...))
	for dayIndex, assignedSeconds := range p.bounds.SumByDay(assigned) {
		secondsByDay[dayIndex] = max(secondsByDay[dayIndex], assignedSeconds)
	}
	var splits []overtime.Split
	for week := range slices.Chunk(secondsByDay, payperiod.DaysPerWeek) {
		splits = append(splits, p.thresholds.SplitWeek(week)...)
	}
	return splits
}
