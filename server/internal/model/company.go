package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"crewsquare/internal/localdate"
)

// Company is one installation business and its settings.
type Company struct {
	ID                  uuid.UUID
	Name                string
	Address             string
	Phone               string
	Email               string
	TimeZone            string
	Currency            string
	DefaultTaxRate      decimal.Decimal
	QuoteTerms          string
	OvertimeDailyHours  *decimal.Decimal
	OvertimeWeeklyHours decimal.Decimal
	PayPeriodDays       int
	PeriodAnchor        localdate.Date
	Version             int
	CreatedAt           time.Time
}

// GetVersion returns the version that a write to the company must name.
func (c Company) GetVersion() int { return c.Version }
