package model

import (
	"time"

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
}
