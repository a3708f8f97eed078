package payroll

import (
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/overtime"
	"crewsquare/internal/payperiod"
)

const (
	// leadDayCount is the most days of a workweek that can precede a range.
	leadDayCount = payperiod.DaysPerWeek - 1
	// zoneShiftDayCount is the most days by which a change of time zone can move a day's bounds.
	zoneShiftDayCount = 2
)

// payDay is one date and the settings that it is paid under.
type payDay struct {
	date       localdate.Date
	currency   string
	location   *time.Location
	thresholds overtime.Thresholds
	// workweekIndex is the number of earlier days in the date's workweek.
	workweekIndex int
	isClosed      bool
}

// payCalendar holds the days of a range. A day of a period that has been closed
// has that period's stored settings; any other day has the company's.
type payCalendar struct {
	dates localdate.Range
	days  []payDay
	// boundsWithLead starts leadDayCount days before the range.
	boundsWithLead overtime.DayBounds
	// periods are the stored periods in or near the range.
	periods []model.PayPeriod
}

func loadCalendar(tx *gorm.DB, company model.Company, dates localdate.Range) (payCalendar, error) {
	var periods []model.PayPeriod
	err := tx.Scopes(database.InCompany(company.ID)).
		Where("end_date >= ? AND start_date <= ?", dates.From.AddDays(-leadDayCount-zoneShiftDayCount), dates.To.AddDays(zoneShiftDayCount)).
		Find(&periods).Error
	if err != nil {
		return payCalendar{}, fmt.Errorf("load pay periods: %w", err)
	}

	calendar := payCalendar{dates: dates, periods: periods}
	for date := range (localdate.Range{From: dates.From.AddDays(-leadDayCount), To: dates.To.AddDays(1)}).Dates() {
		day, err := newPayDay(date, company, periods)
		if err != nil {
			return payCalendar{}, err
		}
		calendar.boundsWithLead = append(calendar.boundsWithLead, findDayStart(day, periods))
		if dates.Contains(date) {
			calendar.days = append(calendar.days, day)
		}
	}
	return calendar, nil
}

func newPayDay(date localdate.Date, company model.Company, periods []model.PayPeriod) (payDay, error) {
	settings, isClosed := company.GetPaySettings(), false
	for _, period := range periods {
		if period.GetDates().Contains(date) {
			settings, isClosed = period.PaySettings, period.Status == model.PayPeriodClosed
		}
	}
	location, err := localdate.LoadLocation(settings.TimeZone)
	return payDay{
		date:          date,
		currency:      settings.Currency,
		location:      location,
		thresholds:    overtime.NewThresholds(settings.OvertimeDailyHours, settings.OvertimeWeeklyHours),
		workweekIndex: date.DaysSince(payperiod.GetWorkweek(settings.PeriodAnchor, date).From),
		isClosed:      isClosed,
	}, err
}

// findDayStart returns the day's local midnight, except that the bounds of stored periods
// prevail. After a change of time zone, no second is thus in two periods or in none.
func findDayStart(day payDay, periods []model.PayPeriod) int64 {
	start := day.date.StartIn(day.location).Unix()
	for _, period := range periods {
		periodStart, periodEnd := period.StartAt.Unix(), period.EndAt.Unix()
		switch {
		case day.date == period.StartDate:
			return periodStart
		case day.date == period.EndDate.AddDays(1):
			return periodEnd
		case day.date.Before(period.StartDate):
			start = min(start, periodStart)
		case day.date.After(period.EndDate):
			start = max(start, periodEnd)
		default:
			start = min(max(start, periodStart), periodEnd)
		}
	}
	return start
}

// getBounds returns the bounds of the range's days.
func (c payCalendar) getBounds() overtime.DayBounds { return c.boundsWithLead[leadDayCount:] }

// getInterval returns the time that the range covers.
func (c payCalendar) getInterval() overtime.Interval {
	return overtime.Interval{Start: c.boundsWithLead[leadDayCount], End: c.boundsWithLead[len(c.boundsWithLead)-1]}
}

// getWorkweekInterval extends getInterval back to the start of the earliest workweek.
func (c payCalendar) getWorkweekInterval() overtime.Interval {
	interval := c.getInterval()
	for dayIndex, day := range c.days {
		interval.Start = min(interval.Start, c.boundsWithLead[leadDayCount+dayIndex-day.workweekIndex])
	}
	return interval
}

// getCurrency returns the currency of the range's last day.
func (c payCalendar) getCurrency() string { return c.days[len(c.days)-1].currency }

func (c payCalendar) hasOpenDay() bool {
	return slices.ContainsFunc(c.days, func(day payDay) bool { return !day.isClosed })
}
