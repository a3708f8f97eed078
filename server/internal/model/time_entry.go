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

// The flags. An entry needs review while it has one and is not approved.
const (
	FlagAutoStopped        = "auto_stopped"
	FlagLongDuration       = "long_duration"
	FlagOverlap            = "overlap"
	FlagUnassigned         = "unassigned"
	FlagClockSkew          = "clock_skew"
	FlagEmployeeEdited     = "employee_edited"
	FlagChangedAfterReview = "changed_after_review"
	FlagPeriodClosed       = "period_closed"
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
	TimerID     *uuid.UUID
	// TimerDay is 0 for time before the timer's SplitAt, and 1 for time after it.
	TimerDay  int
	DeletedAt gorm.DeletedAt
	// DeletedBy is nil for an entry that was removed because its timer ended before it.
	DeletedBy *uuid.UUID
}

// ChangeType says what happened to an entry.
type ChangeType string

// The change types.
const (
	ChangeCreated       ChangeType = "created"
	ChangeEdited        ChangeType = "edited"
	ChangeDeleted       ChangeType = "deleted"
	ChangeBreakInserted ChangeType = "break_inserted"
	ChangeStopped       ChangeType = "stopped"
	ChangeSynced        ChangeType = "synced"
)

// TimeEntryChange is one step of an entry's history.
type TimeEntryChange struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	EntryID   uuid.UUID
	Type      ChangeType
	ChangedBy uuid.UUID
	Reason    string
	Before    *EntrySnapshot `gorm:"serializer:json"`
	After     *EntrySnapshot `gorm:"serializer:json"`
	CreatedAt time.Time
}

// EntrySnapshot is the state of an entry that its history keeps.
type EntrySnapshot struct {
	WorkOrderID *uuid.UUID  `json:"workOrderId"`
	Activity    *Activity   `json:"activity"`
	Start       time.Time   `json:"start"`
	End         *time.Time  `json:"end"`
	Status      EntryStatus `json:"status"`
	Note        string      `json:"note"`
}
