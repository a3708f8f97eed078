package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/shopspring/decimal"

	"crewsquare/internal/localdate"
)

// PayPeriodStatus says whether a period's entries are locked.
type PayPeriodStatus string

// The pay period statuses.
const (
	PayPeriodClosed   PayPeriodStatus = "closed"
	PayPeriodReopened PayPeriodStatus = "reopened"
)

// PayPeriod is a pay period that has been closed at least once.
type PayPeriod struct {
	Record
	StartDate localdate.Date
	EndDate   localdate.Date
	StartAt   time.Time
	EndAt     time.Time
	Status    PayPeriodStatus
	PaySettings
}

// GetDates returns the period's dates.
func (p PayPeriod) GetDates() localdate.Range {
	return localdate.Range{From: p.StartDate, To: p.EndDate}
}

// PaySettings are the company's settings that pay depends on.
type PaySettings struct {
	TimeZone            string
	Currency            string
	PeriodAnchor        localdate.Date
	OvertimeDailyHours  *decimal.Decimal
	OvertimeWeeklyHours decimal.Decimal
}

// GetPaySettings returns the settings that apply outside the periods that have been closed.
func (c Company) GetPaySettings() PaySettings {
	return PaySettings{
		TimeZone: c.TimeZone, Currency: c.Currency, PeriodAnchor: c.PeriodAnchor,
		OvertimeDailyHours: c.OvertimeDailyHours, OvertimeWeeklyHours: c.OvertimeWeeklyHours,
	}
}

// PayPeriodClosing is one closing of a period, and the reopening that ended it, if any.
type PayPeriodClosing struct {
	ID          uuid.UUID
	CompanyID   uuid.UUID
	PayPeriodID uuid.UUID
	Number      int
	// Payable is the period's total pay less that of the closing before.
	Payable      decimal.Decimal
	ClosedBy     uuid.UUID
	ClosedAt     time.Time
	ReopenedBy   *uuid.UUID
	ReopenedAt   *time.Time
	ReopenReason *string
}

// PayPeriodLine is one employee's whole period at a closing. Each array has one element a day.
type PayPeriodLine struct {
	ClosingID  uuid.UUID
	EmployeeID uuid.UUID
	CompanyID  uuid.UUID
	// IsListed is whether the period's report had a row for the employee.
	IsListed              bool
	RateCents             pq.Int64Array `gorm:"type:bigint[]"`
	AssignedSeconds       pq.Int64Array `gorm:"type:bigint[]"`
	RegularSeconds        pq.Int64Array `gorm:"type:bigint[]"`
	DailyOvertimeSeconds  pq.Int64Array `gorm:"type:bigint[]"`
	WeeklyOvertimeSeconds pq.Int64Array `gorm:"type:bigint[]"`
	RegularPay            decimal.Decimal
	OvertimePay           decimal.Decimal
}
