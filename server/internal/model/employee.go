package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"crewsquare/internal/localdate"
)

// Role decides which operations an employee may call.
type Role string

// The roles.
const (
	RoleAdmin  Role = "admin"
	RoleOffice Role = "office"
	RoleField  Role = "field"
)

// Employee is a person who works for a company.
type Employee struct {
	Record
	AuthSubject *string
	Name        string
	Email       string
	Phone       string
	Role        Role
	Active      bool
	PushToken   *string
	ArchivedAt  *time.Time
}

// EmployeeRate is an hourly rate from EffectiveDate until the next rate's.
// An employee's first rate has the date localdate.Earliest.
type EmployeeRate struct {
	EmployeeID    uuid.UUID      `gorm:"primaryKey"`
	EffectiveDate localdate.Date `gorm:"primaryKey"`
	CompanyID     uuid.UUID
	HourlyRate    decimal.Decimal
}

// RateHistory is one employee's rates in order of EffectiveDate.
type RateHistory []EmployeeRate

// GetRate returns the hourly rate that applies on date, or zero if none is set.
func (h RateHistory) GetRate(date localdate.Date) decimal.Decimal {
	hourlyRate := decimal.Zero
	for _, rate := range h {
		if rate.EffectiveDate.After(date) {
			break
		}
		hourlyRate = rate.HourlyRate
	}
	return hourlyRate
}
