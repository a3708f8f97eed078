package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"
)

// MaxEntryDuration is the longest entry that the schema accepts. An entry that
// overlaps a range therefore starts at most this long before it.
const MaxEntryDuration = 24 * time.Hour

// Activity is paid time that belongs to no work order.
type Activity string

// EntrySource says how an entry got its times.
type EntrySource string

// The entry sources.
const (
	SourceTimer     EntrySource = "timer"
	SourceManual    EntrySource = "manual"
	SourceAdminEdit EntrySource = "admin_edit"
)

// EntryStatus is an entry's state. Submitted and approved entries are paid.
type EntryStatus string

// The entry statuses.
const (
	EntryRunning   EntryStatus = "running"
	EntrySubmitted EntryStatus = "submitted"
	EntryApproved  EntryStatus = "approved"
)

// TimeEntry is an interval that an employee worked, on a work order or an activity.
type TimeEntry struct {
	Record
	EmployeeID  uuid.UUID
	WorkOrderID *uuid.UUID
	Activity    *Activity
	StartAt     time.Time
	EndAt       *time.Time
	Source      EntrySource
	Status      EntryStatus
	Flags       pq.StringArray `gorm:"type:text[]"`
	Note        string
	EditedBy    *uuid.UUID
	EditReason  string
	DeletedAt   gorm.DeletedAt
}
