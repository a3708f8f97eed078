package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
)

// WorkOrderStatus follows the work; package workorderstatus maintains it.
type WorkOrderStatus string

// The work order statuses.
const (
	WorkOrderOpen       WorkOrderStatus = "open"
	WorkOrderScheduled  WorkOrderStatus = "scheduled"
	WorkOrderInProgress WorkOrderStatus = "in_progress"
	WorkOrderDone       WorkOrderStatus = "done"
)

// WorkOrder is a piece of a project's work at one site.
type WorkOrder struct {
	Record
	ProjectID      uuid.UUID
	Title          string
	Instructions   string
	Address        string
	Lat            *float64
	Lng            *float64
	PlannedStart   time.Time
	PlannedEnd     time.Time
	EstimatedHours decimal.Decimal
	Status         WorkOrderStatus
	ArchivedAt     *time.Time
}

// ChecklistItem is a step of a work order.
type ChecklistItem struct {
	ID          uuid.UUID
	CompanyID   uuid.UUID
	WorkOrderID uuid.UUID
	Text        string
	SortOrder   int
}

// ChecklistTick marks an item as done or not done. The latest one is the item's state.
type ChecklistTick struct {
	ID         uuid.UUID
	CompanyID  uuid.UUID
	ItemID     uuid.UUID
	EmployeeID uuid.UUID
	Done       bool
	OccurredAt time.Time
}
