package domain

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const (
	secondsPerDay = 24 * 60 * 60
	daysPerWeek   = 7
)

// Date is a business date, as a count of days since 1970-01-01, so dates compare
// and subtract as integers. Africa/Accra is UTC+0 all year.
type Date int

// NewDate returns a calendar date. Out-of-range values roll over as in time.Date.
func NewDate(year int, month time.Month, day int) Date {
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// DateOf returns the business date of an instant.
func DateOf(instant time.Time) Date {
	return NewDate(instant.UTC().Date())
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	instant, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return 0, fmt.Errorf("parse date: %w", err)
	}
	return DateOf(instant), nil
}

// Time returns the midnight at which the date starts.
func (d Date) Time() time.Time {
	return time.Unix(int64(d)*secondsPerDay, 0).UTC()
}

// String formats the date as YYYY-MM-DD.
func (d Date) String() string {
	return d.Time().Format(time.DateOnly)
}

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return d + Date(dayCount)
}

// AddMonths returns the date monthCount months later, clamped to the month's end.
func (d Date) AddMonths(monthCount int) Date {
	year, month, day := d.Time().Date()
	month += time.Month(monthCount)
	return min(NewDate(year, month, day), NewDate(year, month+1, 0))
}

// WeekStart returns the Monday of the date's week.
func (d Date) WeekStart() Date {
	daysSinceMonday := (int(d.Time().Weekday()) + daysPerWeek - 1) % daysPerWeek
	return d.AddDays(-daysSinceMonday)
}

// MonthStart returns the first day of the date's month.
func (d Date) MonthStart() Date {
	return d.AddDays(1 - d.Time().Day())
}

// MonthEnd returns the last day of the date's month.
func (d Date) MonthEnd() Date {
	return d.MonthStart().AddMonths(1).AddDays(-1)
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return d.Time(), nil
}

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	instant, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("scan date: expected time.Time, received %T", source)
	}
	*d = DateOf(instant)
	return nil
}

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) {
	return []byte(d.String()), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}
