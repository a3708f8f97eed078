// Package live announces changes to the WebSocket connections of every server instance.
package live

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/model"
)

// Channel is the PostgreSQL NOTIFY channel that carries events.
const Channel = "live_events"

// NOTIFY payloads are limited to 8,000 bytes.
const maxEmployeesPerEvent = 150

// Topic names a kind of data for the app to refetch. Events carry no data themselves.
type Topic string

// The topics.
const (
	Company       Topic = "company"
	Employees     Topic = "employees"
	Contacts      Topic = "contacts"
	Requirements  Topic = "requirements"
	Quotes        Topic = "quotes"
	Projects      Topic = "projects"
	WorkOrders    Topic = "workOrders"
	Assignments   Topic = "assignments"
	TimeOff       Topic = "timeOff"
	TimeEntries   Topic = "timeEntries"
	PayPeriods    Topic = "payPeriods"
	Documents     Topic = "documents"
	Updates       Topic = "updates"
	Emails        Topic = "emails"
	Jobs          Topic = "jobs"
	Notifications Topic = "notifications"
	// Session makes a connection authenticate again. It is not sent to the app.
	Session Topic = "session"
)

// AllTopics lists every topic.
var AllTopics = []Topic{
	Company, Employees, Contacts, Requirements, Quotes, Projects, WorkOrders, Assignments, TimeOff,
	TimeEntries, PayPeriods, Documents, Updates, Emails, Jobs, Notifications, Session,
}

// Audience says who receives an event besides the employees that it lists.
type Audience string

// The audiences.
const (
	OnlyListed Audience = ""
	Office     Audience = "office"
	Everyone   Audience = "everyone"
)

// Event is the payload of a NOTIFY on Channel.
type Event struct {
	CompanyID   uuid.UUID   `json:"companyId"`
	Topics      []Topic     `json:"topics"`
	Audience    Audience    `json:"audience,omitempty"`
	EmployeeIDs []uuid.UUID `json:"employeeIds,omitempty"`
}

// Publish sends event when tx commits, or at once outside a transaction.
func Publish(tx *gorm.DB, event Event) error {
	chunks := slices.Collect(slices.Chunk(lo.Uniq(event.EmployeeIDs), maxEmployeesPerEvent))
	if len(chunks) == 0 && event.Audience != OnlyListed {
		chunks = append(chunks, nil)
	}
	for _, employeeIDs := range chunks {
		event.EmployeeIDs = employeeIDs
		payload, err := json.Marshal(event)
		if err != nil {
			return err
		}
		if err := tx.Exec("SELECT pg_notify(?, ?)", Channel, string(payload)).Error; err != nil {
			return fmt.Errorf("publish topics %v: %w", event.Topics, err)
		}
	}
	return nil
}

// PublishToOffice announces topics to the company's office users and admins.
func PublishToOffice(tx *gorm.DB, companyID uuid.UUID, topics ...Topic) error {
	return Publish(tx, Event{CompanyID: companyID, Topics: topics, Audience: Office})
}

// PublishToEveryone announces topics to all of the company's employees.
func PublishToEveryone(tx *gorm.DB, companyID uuid.UUID, topics ...Topic) error {
	return Publish(tx, Event{CompanyID: companyID, Topics: topics, Audience: Everyone})
}

// PublishToOwners announces topic to the office, and to the employees whose own records changed.
func PublishToOwners(tx *gorm.DB, companyID uuid.UUID, topic Topic, employeeIDs ...uuid.UUID) error {
	return Publish(tx, Event{CompanyID: companyID, Topics: []Topic{topic}, Audience: Office, EmployeeIDs: employeeIDs})
}

// PublishToCrew announces topics to the office, and topics with Jobs to the employees with
// a recent or upcoming assignment to one of workOrderIDs, a slice of ids or a subquery.
func PublishToCrew(tx *gorm.DB, companyID uuid.UUID, workOrderIDs any, topics ...Topic) error {
	var employeeIDs []uuid.UUID
	err := tx.Table("assignments").Distinct().
		Where("work_order_id IN (?) AND status <> 'cancelled'", workOrderIDs).
		Where("end_at > ?", tx.NowFunc().AddDate(0, 0, -model.RecentJobDayCount)).
		Pluck("employee_id", &employeeIDs).Error
	if err != nil {
		return fmt.Errorf("find the crew: %w", err)
	}
	if err := Publish(tx, Event{CompanyID: companyID, Topics: append(topics, Jobs), EmployeeIDs: employeeIDs}); err != nil {
		return err
	}
	return PublishToOffice(tx, companyID, topics...)
}
