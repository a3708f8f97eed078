package overtime

import (
	"cmp"
	"slices"
	"time"

	"crewsquare/internal/localdate"
)

// Interval is a half-open range of Unix times.
type Interval struct {
	Start, End int64
}

// NewInterval returns the interval from start to end.
func NewInterval(start, end time.Time) Interval {
	return Interval{Start: start.Unix(), End: end.Unix()}
}

// Merge returns the union of intervals, sorted and disjoint, so that no second counts twice.
// It reuses the argument's memory.
func Merge(intervals []Interval) []Interval {
	slices.SortFunc(intervals, func(a, b Interval) int { return cmp.Compare(a.Start, b.Start) })
	merged := intervals[:0]
	for _, interval := range intervals {
		if lastIndex := len(merged) - 1; lastIndex >= 0 && interval.Start <= merged[lastIndex].End {
			merged[lastIndex].End = max(merged[lastIndex].End, interval.End)
		} else {
			merged = append(merged, interval)
		}
	}
	return merged
}

// DayBounds holds the start of each of several consecutive days, and then the end of the last.
type DayBounds []int64

// NewDayBounds returns the bounds of dates in location.
func NewDayBounds(dates localdate.Range, location *time.Location) DayBounds {
	bounds := make(DayBounds, 0, dates.CountDays()+1)
	for date := range dates.Dates() {
		bounds = append(bounds, date.StartIn(location).Unix())
	}
	return append(bounds, dates.To.EndIn(location).Unix())
}

// FindDay returns the index of the day that contains instant: -1 before the first day,
// and the number of days after the last.
func (b DayBounds) FindDay(instant int64) int {
	nextIndex, _ := slices.BinarySearch(b, instant+1)
	return nextIndex - 1
}

// SumByDay returns the time that intervals cover on each day. Overlaps count
// more than once unless the intervals come from Merge.
func (b DayBounds) SumByDay(intervals []Interval) []int64 {
	secondsByDay := make([]int64, len(b)-1)
	for _, interval := range intervals {
		for dayIndex := max(b.FindDay(interval.Start), 0); dayIndex < len(secondsByDay) && b[dayIndex] < interval.End; dayIndex++ {
			secondsByDay[dayIndex] += min(interval.End, b[dayIndex+1]) - max(interval.Start, b[dayIndex])
		}
	}
	return secondsByDay
}
