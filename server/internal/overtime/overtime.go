// Package overtime adds up worked time and splits it into regular time and overtime.
// All durations and instants are in whole seconds.
package overtime

import "github.com/shopspring/decimal"

// SecondsPerHour converts between the hours that people use and the seconds that the rules use.
const SecondsPerHour = 3600

// Thresholds are the amounts of time above which work is overtime.
type Thresholds struct {
	// DailySeconds is 0 when the daily rule is off.
	DailySeconds  int64
	WeeklySeconds int64
}

// NewThresholds converts a company's settings. A nil dailyHours switches the daily rule off.
func NewThresholds(dailyHours *decimal.Decimal, weeklyHours decimal.Decimal) Thresholds {
	thresholds := Thresholds{WeeklySeconds: ToSeconds(weeklyHours)}
	if dailyHours != nil {
		thresholds.DailySeconds = ToSeconds(*dailyHours)
	}
	return thresholds
}

// ToSeconds converts hours with up to 2 decimals, which are always whole seconds.
func ToSeconds(hours decimal.Decimal) int64 {
	return hours.Mul(decimal.NewFromInt(SecondsPerHour)).IntPart()
}

// RoundHours rounds a request's hours to the 2 decimals that are stored, so that a replay equals the stored value.
func RoundHours(hours float64) decimal.Decimal { return decimal.NewFromFloat(hours).Round(2) }

// Split is worked time by the rule that it is paid under. No second is in two parts.
type Split struct {
	RegularSeconds        int64
	DailyOvertimeSeconds  int64
	WeeklyOvertimeSeconds int64
}

// GetOvertimeSeconds returns the overtime under both rules.
func (s Split) GetOvertimeSeconds() int64 { return s.DailyOvertimeSeconds + s.WeeklyOvertimeSeconds }

// GetWorkedSeconds returns the sum of the parts.
func (s Split) GetWorkedSeconds() int64 { return s.RegularSeconds + s.GetOvertimeSeconds() }

// SplitDay splits one day's time, given the regular time of the earlier days of its workweek.
func (t Thresholds) SplitDay(workedSeconds, earlierRegularSeconds int64) Split {
	withinDailySeconds := workedSeconds
	if t.DailySeconds > 0 {
		withinDailySeconds = min(workedSeconds, t.DailySeconds)
	}
	regularSeconds := min(withinDailySeconds, max(t.WeeklySeconds-earlierRegularSeconds, 0))
	return Split{
		RegularSeconds:        regularSeconds,
		DailyOvertimeSeconds:  workedSeconds - withinDailySeconds,
		WeeklyOvertimeSeconds: withinDailySeconds - regularSeconds,
	}
}

// SplitWeek splits the days of one workweek, given in order.
func (t Thresholds) SplitWeek(workedSecondsByDay []int64) []Split {
	splits := make([]Split, len(workedSecondsByDay))
	for dayIndex := range splits {
		splits[dayIndex] = t.SplitLastDay(workedSecondsByDay[:dayIndex+1])
	}
	return splits
}

// SplitLastDay splits one day, given the days of its workweek from the first up to it.
func (t Thresholds) SplitLastDay(workedSecondsByDay []int64) Split {
	var split Split
	var regularSeconds int64
	for _, workedSeconds := range workedSecondsByDay {
		split = t.SplitDay(workedSeconds, regularSeconds)
		regularSeconds += split.RegularSeconds
	}
	return split
}
