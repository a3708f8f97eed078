package model

import (
	"time"

	"github.com/google/uuid"

	"crewsquare/internal/localdate"
)

// ProjectStatus is a project's stage in its life cycle.
type ProjectStatus string

// The project statuses.
const (
	ProjectPlanned   ProjectStatus = "planned"
	ProjectActive    ProjectStatus = "active"
	ProjectOnHold    ProjectStatus = "on_hold"
	ProjectCompleted ProjectStatus = "completed"
	ProjectCancelled ProjectStatus = "cancelled"
)

// Project is the work done for one contact.
type Project struct {
	Record
	ContactID  uuid.UUID
	QuoteID    *uuid.UUID
	Name       string
	Status     ProjectStatus
	ArchivedAt *time.Time
}

// PlanPhase is a stage of a project's plan, from StartDate to EndDate, inclusive.
type PlanPhase struct {
	Record
	ProjectID uuid.UUID
	Name      string
	StartDate localdate.Date
	EndDate   localdate.Date
	SortOrder int
	Done      bool
}
