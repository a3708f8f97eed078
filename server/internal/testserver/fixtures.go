package testserver

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/company"
	"crewsquare/internal/model"
)

// Company is a company with one signed-in user of each role. Its Create methods insert
// rows directly, bypassing the rules; each edit function may change the row first.
type Company struct {
	model.Company
	Admin, Office, Field *User
	Server               *Server
}

// CreateCompany inserts a company in TimeZone with the default settings.
func (s *Server) CreateCompany() *Company {
	s.t.Helper()
	row, err := company.Create(s.DB, "Cedar Installations", TimeZone, "USD")
	require.NoError(s.t, err)
	created := &Company{Company: row, Server: s}
	created.Admin = created.CreateUser("Ada Admin", model.RoleAdmin)
	created.Office = created.CreateUser("Olga Office", model.RoleOffice)
	created.Field = created.CreateUser("Finn Field", model.RoleField)
	return created
}

// NewRecord returns the common columns of a new row of the company.
func (c *Company) NewRecord() model.Record { return model.NewRecord(uuid.New(), c.ID) }

// CreateContact inserts a client.
func (c *Company) CreateContact(edit ...func(*model.Contact)) model.Contact {
	return Insert(c.Server, model.Contact{Record: c.NewRecord(), Name: "Dana Whitfield", Type: model.ContactClient}, edit...)
}

// CreateQuote inserts a quote with no lines, for a new contact unless edit sets ContactID.
func (c *Company) CreateQuote(status model.QuoteStatus, edit ...func(*model.Quote)) model.Quote {
	quote := applyEdits(model.Quote{Record: c.NewRecord(), Number: uuid.NewString(), Status: status}, edit)
	if quote.ContactID == uuid.Nil {
		quote.ContactID = c.CreateContact().ID
	}
	return Insert(c.Server, quote)
}

// CreateProject inserts a planned project, with a new contact unless edit sets ContactID.
func (c *Company) CreateProject(edit ...func(*model.Project)) model.Project {
	project := applyEdits(model.Project{Record: c.NewRecord(), Name: "Alder Street kitchen", Status: model.ProjectPlanned}, edit)
	if project.ContactID == uuid.Nil {
		project.ContactID = c.CreateContact().ID
	}
	return Insert(c.Server, project)
}

// CreateWorkOrder inserts an open work order, with a new project unless edit sets ProjectID.
func (c *Company) CreateWorkOrder(edit ...func(*model.WorkOrder)) model.WorkOrder {
	workOrder := applyEdits(model.WorkOrder{
		Record: c.NewRecord(), Title: "Fit units", Address: "418 Alder St", Status: model.WorkOrderOpen,
		PlannedStart: c.Server.Now(), PlannedEnd: c.Server.Now().Add(8 * time.Hour), EstimatedHours: decimal.NewFromInt(8),
	}, edit)
	if workOrder.ProjectID == uuid.Nil {
		workOrder.ProjectID = c.CreateProject().ID
	}
	return Insert(c.Server, workOrder)
}

// SetProject returns an edit for CreateWorkOrder.
func SetProject(projectID uuid.UUID) func(*model.WorkOrder) {
	return func(workOrder *model.WorkOrder) { workOrder.ProjectID = projectID }
}

// CreateAssignment inserts an assignment between two RFC 3339 instants.
func (c *Company) CreateAssignment(user *User, workOrder model.WorkOrder, start, end string, edit ...func(*model.Assignment)) model.Assignment {
	return Insert(c.Server, model.Assignment{
		Record: c.NewRecord(), EmployeeID: user.ID, WorkOrderID: workOrder.ID,
		StartAt: ParseInstant(start), EndAt: ParseInstant(end), Status: model.AssignmentAssigned,
	}, edit...)
}

// CancelAssignment is an edit for CreateAssignment: the assignment was cancelled a day before its start.
func CancelAssignment(assignment *model.Assignment) {
	assignment.Status = model.AssignmentCancelled
	assignment.CancelledAt = new(assignment.StartAt.AddDate(0, 0, -1))
}

// CancelStoredAssignment applies CancelAssignment to an assignment that has been inserted.
func (c *Company) CancelStoredAssignment(assignment model.Assignment) {
	c.Server.t.Helper()
	CancelAssignment(&assignment)
	require.NoError(c.Server.t, c.Server.DB.Save(&assignment).Error)
}

// CreateTimeEntry inserts a submitted manual entry between two RFC 3339 instants.
func (c *Company) CreateTimeEntry(user *User, workOrder model.WorkOrder, start, end string, edit ...func(*model.TimeEntry)) model.TimeEntry {
	return Insert(c.Server, model.TimeEntry{
		Record: c.NewRecord(), EmployeeID: user.ID, WorkOrderID: &workOrder.ID,
		StartAt: ParseInstant(start), EndAt: new(ParseInstant(end)),
		Source: model.SourceManual, Status: model.EntrySubmitted, Flags: []string{},
	}, edit...)
}

// MarkRunning is an edit for CreateTimeEntry: the entry has no end yet.
func MarkRunning(entry *model.TimeEntry) { entry.Status, entry.EndAt = model.EntryRunning, nil }

// Insert stores row, after the edits, and returns it.
func Insert[Row any](server *Server, row Row, edit ...func(*Row)) Row {
	server.t.Helper()
	row = applyEdits(row, edit)
	require.NoError(server.t, server.DB.Create(&row).Error)
	return row
}

// Reload returns the stored state of the row with id.
func Reload[Row any](server *Server, id uuid.UUID) (row Row) {
	server.t.Helper()
	require.NoError(server.t, server.DB.Unscoped().Where("id = ?", id).Take(&row).Error)
	return row
}

func applyEdits[Row any](row Row, edits []func(*Row)) Row {
	for _, edit := range edits {
		edit(&row)
	}
	return row
}
