package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// Timer is one Start or Resume. It owns the entries of the local days that it touches.
type Timer struct {
	ID          uuid.UUID
	CompanyID   uuid.UUID
	EmployeeID  uuid.UUID
	WorkOrderID *uuid.UUID
	Activity    *Activity
	// StartedAt is nil while only a stop has arrived.
	StartedAt *time.Time
	// ArrivalIndex orders the timers that an employee started within one second.
	ArrivalIndex int
	// SplitAt is the local midnight after StartedAt. A timer is too short to reach a second one.
	SplitAt *time.Time
	Stops   []TimerStop `gorm:"serializer:json"`
	// NextStartAt is the employee's next Start, where that can end this timer.
	NextStartAt *time.Time
	// HaltedAt is when an edit or a deactivation stopped the timer. A stop from a device overrides it.
	HaltedAt *time.Time
	EndedAt  *time.Time
	// DueAt is when the scan must next split or stop the timer. Only a running timer has it.
	DueAt *time.Time
	Flags pq.StringArray `gorm:"type:text[]"`
}

// IsRunning reports whether the timer had started and not ended when it was last stored.
func (t Timer) IsRunning() bool { return t.DueAt != nil }

// TimerStop is a Pause or a Finish.
type TimerStop struct {
	OccurredAt time.Time `json:"occurredAt"`
	IsFinish   bool      `json:"isFinish"`
	MarkDone   bool      `json:"markDone"`
}
