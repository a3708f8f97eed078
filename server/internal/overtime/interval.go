package overtime

import (
	"cmp"
	"iter"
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

// GetSeconds returns the interval's length.
func (i Interval) GetSeconds() int64 { return i.End - i.Start }

// Clip returns the part of the interval within limits, which is empty if there is none.
func (i Interval) Clip(limits Interval) Interval {
	start := max(i.Start, limits.Start)
	return Interval{Start: start, End: max(start, min(i.End, limits.End))}
}

// Union counts each second of a sequence of intervals once, without storing them.
type Union struct {
	end         int64
	hasInterval bool
}

// Add returns the part of interval that no earlier one covered. Add intervals in order of Start.
func (u *Union) Add(interval Interval) Interval {
	if u.hasInterval {
		interval = interval.Clip(Interval{Start: u.end, End: interval.End})
	}
	u.end, u.hasInterval = interval.End, true
	return interval
}

// Merge returns disjoint intervals that cover the same time as intervals, whose memory it reuses.
func Merge(intervals []Interval) []Interval {
	slices.SortFunc(intervals, func(a, b Interval) int { return cmp.Compare(a.Start, b.Start) })
	var union Union
	for index, interval := range intervals {
		intervals[index] = union.Add(interval)
	}
	return intervals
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

// getDay returns the interval of one day.
func (b DayBounds) getDay(dayIndex int) Interval {
	return Interval{Start: b[dayIndex], End: b[dayIndex+1]}
}

// CutByDay yields the index of each day that interval touches, with the part on that day.
// An empty interval touches the day that it starts on.
func (b DayBounds) CutByDay(interval Interval) iter.Seq2[int, Interval] {
	return func(yield func(int, Interval) bool) {
		nextIndex, _ := slices.BinarySearch(b, interval.Start+1)
		end := max(interval.End, interval.Start+1)
		for dayIndex := max(nextIndex-1, 0); dayIndex < len(b)-1 && b[dayIndex] < end; dayIndex++ {
			if !yield(dayIndex, interval.Clip(b.getDay(dayIndex))) {
				return
			}
		}
	}
}

// SumByDay returns the time that intervals cover on each day. Overlaps count
// more than once unless the intervals come from Merge.
func (b DayBounds) SumByDay(intervals []Interval) []int64 {
	secondsByDay := make([]int64, len(b)-1)
	for _, interval := range intervals {
		for dayIndex, part := range b.CutByDay(interval) {
			secondsByDay[dayIndex] += part.GetSeconds()
		}
	}
	return secondsByDay
}
