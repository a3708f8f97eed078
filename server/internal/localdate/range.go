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
	if err := dates.Validate("from", "to"); err != nil {
		return Range{}, err
	}
	if dates.CountDays() > MaxRangeDays {
		return Range{}, apperror.OverLimit("to", "range_too_long", MaxRangeDays)
	}
	return dates, nil
}

// Validate refuses a range that ends before it starts. The arguments name the request's fields.
func (r Range) Validate(fromField, toField string) error {
	if r.To.Before(r.From) {
		return apperror.Invalid(toField, "before_start", "%s (%s) is before %s (%s)", toField, r.To, fromField, r.From)
	}
	return nil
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
