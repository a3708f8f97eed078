// Package payperiod locates workweeks and pay periods.
package payperiod

import "crewsquare/internal/localdate"

// DaysPerWeek is the length of a workweek.
const DaysPerWeek = 7

// GetPeriod returns the period of dayCount days that contains date, where
// periods start at anchor plus or minus multiples of dayCount.
func GetPeriod(anchor localdate.Date, dayCount int, date localdate.Date) localdate.Range {
	dayIndex := (date.DaysSince(anchor)%dayCount + dayCount) % dayCount
	from := date.AddDays(-dayIndex)
	return localdate.Range{From: from, To: from.AddDays(dayCount - 1)}
}

// GetWorkweek returns the week that contains date and starts on anchor's weekday.
func GetWorkweek(anchor, date localdate.Date) localdate.Range {
	return GetPeriod(anchor, DaysPerWeek, date)
}
