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
