package overtime_test

import (
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/overtime"
)

const hour = overtime.SecondsPerHour

func TestSplitDay(t *testing.T) {
	standard := overtime.Thresholds{DailySeconds: 8 * hour, WeeklySeconds: 40 * hour}
	weeklyOnly := overtime.Thresholds{WeeklySeconds: 40 * hour}
	tests := map[string]struct {
		thresholds                           overtime.Thresholds
		workedSeconds, earlierRegularSeconds int64
		expected                             overtime.Split
	}{
		"time at the daily threshold is regular": {standard, 8 * hour, 0, overtime.Split{RegularSeconds: 8 * hour}},
		"one second over the daily threshold":    {standard, 8*hour + 1, 0, overtime.Split{RegularSeconds: 8 * hour, DailyOvertimeSeconds: 1}},
		"the daily rule applies first": {standard, 10 * hour, 37 * hour,
			overtime.Split{RegularSeconds: 3 * hour, DailyOvertimeSeconds: 2 * hour, WeeklyOvertimeSeconds: 5 * hour}},
		"a week already over its threshold": {standard, 2 * hour, 45 * hour, overtime.Split{WeeklyOvertimeSeconds: 2 * hour}},
		"the daily rule is off":             {weeklyOnly, 12 * hour, 0, overtime.Split{RegularSeconds: 12 * hour}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, test.thresholds.SplitDay(test.workedSeconds, test.earlierRegularSeconds))
		})
	}
}

func TestWeeklyOvertimeFallsOnTheLastHoursOfTheWeek(t *testing.T) {
	thresholds := overtime.Thresholds{WeeklySeconds: 10 * hour}

	actual := thresholds.SplitWeek([]int64{6 * hour, 6 * hour, 6 * hour})

	assert.Equal(t, []overtime.Split{
		{RegularSeconds: 6 * hour},
		{RegularSeconds: 4 * hour, WeeklyOvertimeSeconds: 2 * hour},
		{WeeklyOvertimeSeconds: 6 * hour},
	}, actual)
}

func TestThresholdsKeepFractionalHours(t *testing.T) {
	actual := overtime.NewThresholds(new(decimal.RequireFromString("7.6")), decimal.RequireFromString("38.25"))

	assert.Equal(t, overtime.Thresholds{DailySeconds: 27360, WeeklySeconds: 137700}, actual)
}

func TestMergeCountsOverlappingAndNestedIntervalsOnce(t *testing.T) {
	intervals := []overtime.Interval{{Start: 50, End: 60}, {Start: 0, End: 30}, {Start: 5, End: 10}, {Start: 25, End: 40}}

	actual := overtime.DayBounds{0, 100}.SumByDay(overtime.Merge(intervals))

	assert.Equal(t, []int64{50}, actual)
}

func TestSumByDayCutsIntervalsAtTheBounds(t *testing.T) {
	bounds := overtime.DayBounds{100, 200, 300}

	actual := bounds.SumByDay([]overtime.Interval{{Start: 0, End: 50}, {Start: 90, End: 110}, {Start: 180, End: 230}, {Start: 290, End: 400}, {Start: 300, End: 310}})

	assert.Equal(t, []int64{30, 40}, actual)
}
