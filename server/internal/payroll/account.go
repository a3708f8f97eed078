package payroll

import (
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
	"crewsquare/internal/overtime"
)

// account is one employee's part of a ledger.
type account struct {
	employee model.Employee
	// line has one element for each day of the range. A closed day holds what was paid for it.
	line model.PayPeriodLine
	// workedWithLead is what the entries give for each day, from leadDayCount days before the range.
	workedWithLead []int64
	worked         overtime.Union

	unapprovedSeconds, runningSeconds                          int64
	unapprovedEntryCount, flaggedEntryCount, runningEntryCount int
	hasLateChanges                                             bool
}

// ledgerEntry is the part of a time entry that pay depends on. A running entry's interval ends now.
type ledgerEntry struct {
	interval                         overtime.Interval
	isRunning, isApproved, isFlagged bool
}

func newAccount(employee model.Employee, rates model.RateHistory, dates localdate.Range) *account {
	dayCount := dates.CountDays()
	line := model.PayPeriodLine{
		EmployeeID:            employee.ID,
		RateCents:             make([]int64, dayCount),
		AssignedSeconds:       make([]int64, dayCount),
		RegularSeconds:        make([]int64, dayCount),
		DailyOvertimeSeconds:  make([]int64, dayCount),
		WeeklyOvertimeSeconds: make([]int64, dayCount),
	}
	for _, rate := range rates {
		cents := money.ToCents(rate.HourlyRate)
		for dayIndex := max(rate.EffectiveDate.DaysSince(dates.From), 0); dayIndex < dayCount; dayIndex++ {
			line.RateCents[dayIndex] = cents
		}
	}
	return &account{employee: employee, line: line, workedWithLead: make([]int64, leadDayCount+dayCount)}
}

// applyStoredLine copies a closing's line, whose first day is dayOffset days after the range's.
func (a *account) applyStoredLine(stored model.PayPeriodLine, dayOffset int, isClosed bool) {
	copyDays := func(destination, source []int64) { copy(destination[max(dayOffset, 0):], source[max(-dayOffset, 0):]) }
	copyDays(a.line.RateCents, stored.RateCents)
	if isClosed {
		copyDays(a.line.AssignedSeconds, stored.AssignedSeconds)
		copyDays(a.line.RegularSeconds, stored.RegularSeconds)
		copyDays(a.line.DailyOvertimeSeconds, stored.DailyOvertimeSeconds)
		copyDays(a.line.WeeklyOvertimeSeconds, stored.WeeklyOvertimeSeconds)
		a.line.IsListed = a.line.IsListed || stored.IsListed
	}
}

// addEntry takes the employee's entries in order of their start.
func (a *account) addEntry(entry ledgerEntry, calendar *payCalendar) {
	counted := entry.interval
	if !entry.isRunning {
		counted = a.worked.Add(entry.interval)
		for dayIndex, part := range calendar.boundsWithLead.CutByDay(counted) {
			a.workedWithLead[dayIndex] += part.GetSeconds()
		}
	}

	rangeInterval := calendar.getInterval()
	if entry.interval.Start < rangeInterval.Start && entry.interval.End <= rangeInterval.Start {
		return
	}
	a.line.IsListed = true
	switch {
	case entry.isRunning:
		a.runningEntryCount++
		a.runningSeconds += counted.Clip(rangeInterval).GetSeconds()
	case !entry.isApproved:
		a.unapprovedEntryCount++
		a.unapprovedSeconds += counted.Clip(rangeInterval).GetSeconds()
		if entry.isFlagged {
			a.flaggedEntryCount++
		}
	}
}

// splitOvertime splits each open day, and compares each closed day with what was paid for it.
func (a *account) splitOvertime(days []payDay) {
	for dayIndex, day := range days {
		endIndex := leadDayCount + dayIndex + 1
		split := day.thresholds.SplitLastDay(a.workedWithLead[endIndex-1-day.workweekIndex : endIndex])
		if day.isClosed {
			a.hasLateChanges = a.hasLateChanges || split != a.getSplit(dayIndex)
			continue
		}
		a.line.RegularSeconds[dayIndex] = split.RegularSeconds
		a.line.DailyOvertimeSeconds[dayIndex] = split.DailyOvertimeSeconds
		a.line.WeeklyOvertimeSeconds[dayIndex] = split.WeeklyOvertimeSeconds
	}
}

func (a *account) calculatePay() {
	a.line.RegularPay, a.line.OvertimePay = calculatePay(listRateSpans(a.line))
}

func (a *account) getSplit(dayIndex int) overtime.Split {
	return overtime.Split{
		RegularSeconds:        a.line.RegularSeconds[dayIndex],
		DailyOvertimeSeconds:  a.line.DailyOvertimeSeconds[dayIndex],
		WeeklyOvertimeSeconds: a.line.WeeklyOvertimeSeconds[dayIndex],
	}
}

// getLateSeconds returns the time that a day's entries give beyond what was paid; 0 on an open day.
func (a *account) getLateSeconds(dayIndex int) int64 {
	return a.workedWithLead[leadDayCount+dayIndex] - a.getSplit(dayIndex).GetWorkedSeconds()
}
