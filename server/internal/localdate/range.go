package localdate

import (
	"iter"
	"time"

	"crewsquare/internal/apperror"
)

// MaxRangeDays is the longest range that a report or calendar request may name.
const MaxRangeDays = 366

// Range is the dates from From to To, inclusive.
type Range struct {
	From, To Date
}

// NewRange validates a request's from and to parameters.
func NewRange(from, to Date) (Range, error) {
	dates := Range{From: from, To: to}
	if to.Before(from) {
		return Range{}, apperror.Invalid("to", "before_start", "to (%s) is before from (%s)", to, from)
	}
	if dates.CountDays() > MaxRangeDays {
		return Range{}, apperror.OverLimit("to", "range_too_long", MaxRangeDays)
	}
	return dates, nil
}

// CountDays returns the number of dates in the range.
func (r Range) CountDays() int { return r.To.DaysSince(r.From) + 1 }

// Contains reports whether date is in the range.
func (r Range) Contains(date Date) bool { return !date.Before(r.From) && !date.After(r.To) }

// BoundsIn returns the half-open interval that the range covers in location.
func (r Range) BoundsIn(location *time.Location) (start, end time.Time) {
	return r.From.StartIn(location), r.To.EndIn(location)
}

// Dates yields each date in order.
func (r Range) Dates() iter.Seq[Date] {
	return func(yield func(Date) bool) {
		for date := r.From; !date.After(r.To); date = date.AddDays(1) {
			if !yield(date) {
				return
			}
		}
	}
}
