package model

import (
	"time"

	"github.com/google/uuid"

	"crewsquare/internal/localdate"
)

// RecentJobDayCount is the number of past days whose jobs a phone keeps, for late time entries, updates and signatures.
const RecentJobDayCount = 7

// AssignmentStatus is an assignment's state. Any but cancelled counts as active.
type AssignmentStatus string

// The assignment statuses.
const (
	AssignmentAssigned     AssignmentStatus = "assigned"
	AssignmentAcknowledged AssignmentStatus = "acknowledged"
	AssignmentCancelled    AssignmentStatus = "cancelled"
)

// Assignment books an employee on a work order for a window within one local day.
type Assignment struct {
	Record
	WorkOrderID    uuid.UUID
	EmployeeID     uuid.UUID
	StartAt        time.Time
	EndAt          time.Time
	Status         AssignmentStatus
	NotificationID *uuid.UUID
	CancelledAt    *time.Time
}

// TimeOffType is the reason for time off.
type TimeOffType string

// TimeOff is an employee's absence from StartDate to EndDate, inclusive.
type TimeOff struct {
	Record
	EmployeeID uuid.UUID
	StartDate  localdate.Date
	EndDate    localdate.Date
	Type       TimeOffType
	Note       string
}

// TableName overrides GORM's plural.
func (TimeOff) TableName() string { return "time_off" }
