// Package localdate provides calendar dates and their bounds in a time zone.
package localdate

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date with no time zone. Dates compare with == and can be map keys.
type Date struct {
	daysSinceEpoch int
}

// Earliest and Latest bound the dates and instants that the API accepts.
var (
	Earliest = New(1900, time.January, 1)
	Latest   = New(2199, time.December, 31)
)

// New returns the given date.
func New(year int, month time.Month, day int) Date {
	return Date{int(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)}
}

// FromInstant returns the date that instant falls on in location.
func FromInstant(instant time.Time, location *time.Location) Date {
	return New(instant.In(location).Date())
}

// Parse reads a date in the form YYYY-MM-DD.
func Parse(text string) (Date, error) {
	midnight, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("parse date: %w", err)
	}
	return New(midnight.Date()), nil
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date { return Date{d.daysSinceEpoch + dayCount} }

// DaysSince returns the number of days from other to d.
func (d Date) DaysSince(other Date) int { return d.daysSinceEpoch - other.daysSinceEpoch }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.DaysSince(other) < 0 }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.DaysSince(other) > 0 }

// Weekday returns the day of the week.
func (d Date) Weekday() time.Weekday { return d.toUTCMidnight().Weekday() }

// Format formats the date with a layout of package time.
func (d Date) Format(layout string) string { return d.toUTCMidnight().Format(layout) }

func (d Date) String() string { return d.Format(time.DateOnly) }

// StartIn returns the first instant of the date in location.
func (d Date) StartIn(location *time.Location) time.Time {
	year, month, day := d.toUTCMidnight().Date()
	start := time.Date(year, month, day, 0, 0, 0, 0, location)
	zoneStart, zoneEnd := start.ZoneBounds()

	// A clock change can skip midnight; time.Date may then answer with the previous day.
	if FromInstant(start, location).Before(d) {
		return zoneEnd.UTC()
	}
	// A clock change can repeat midnight; time.Date may then answer with the second one.
	if previous := zoneStart.Add(-time.Second); !zoneStart.IsZero() && FromInstant(previous, location) == d {
		_, offsetSeconds := previous.Zone()
		return d.toUTCMidnight().Add(-time.Duration(offsetSeconds) * time.Second)
	}
	return start.UTC()
}

// EndIn returns the first instant of the next date in location.
func (d Date) EndIn(location *time.Location) time.Time { return d.AddDays(1).StartIn(location) }

func (d Date) toUTCMidnight() time.Time {
	return time.Unix(int64(d.daysSinceEpoch)*secondsPerDay, 0).UTC()
}

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error { return d.Bind(string(text)) }

// Bind implements oapi-codegen's parameter binding.
func (d *Date) Bind(text string) (err error) {
	*d, err = Parse(text)
	return err
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return d.String(), nil }

// Scan implements sql.Scanner.
func (d *Date) Scan(value any) error {
	midnight, ok := value.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: value has type %T, expected time.Time", value)
	}
	*d = New(midnight.Date())
	return nil
}
