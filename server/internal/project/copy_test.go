package project_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

// createSourceProject returns a finished project that starts on 2026-06-14 with a phase, and has a work order a day later.
func createSourceProject(company *testserver.Company) model.Project {
	source := company.CreateProject()
	createPhase(company, source.ID, testserver.JSON{"start": "2026-06-14", "end": "2026-06-16", "done": true})
	workOrder := addWorkOrder(company, source.ID, func(workOrder *model.WorkOrder) {
		workOrder.Status, workOrder.Lat, workOrder.Lng = model.WorkOrderDone, new(45.5), new(-122.6)
	})
	item := testserver.Insert(company.Server, model.ChecklistItem{ID: uuid.New(), CompanyID: company.ID, WorkOrderID: workOrder.ID, Text: "Level"})
	testserver.Insert(company.Server, model.ChecklistTick{
		ID: uuid.New(), CompanyID: company.ID, ItemID: item.ID, EmployeeID: company.Field.ID, Done: true, OccurredAt: company.Server.Now(),
	})
	return source
}

func buildCopyBody(source model.Project, contactID uuid.UUID) testserver.JSON {
	body := buildProjectBody(contactID)
	body["copyFrom"] = testserver.JSON{"projectId": source.ID, "startDate": "2026-12-06"}
	return body
}

func copyProject(company *testserver.Company, source model.Project, contactID uuid.UUID) openapi.Project {
	return testserver.Decode[openapi.Project](company.Office.Post("/projects", buildCopyBody(source, contactID)))
}

func getOnlyWorkOrder(t *testing.T, company *testserver.Company, project openapi.Project) openapi.WorkOrder {
	list := testserver.Decode[openapi.WorkOrderList](company.Office.Get("/work-orders?projectId=" + project.ID.String()))
	require.Len(t, list.Items, 1)
	return testserver.Decode[openapi.WorkOrder](company.Office.Get("/work-orders/" + list.Items[0].ID.String()))
}

func TestCopyShiftsPhasesToTheStartDate(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	source := createSourceProject(company)

	actual := (*copyProject(company, source, source.ContactID).Phases)[0]

	assert.Equal(t, []string{"2026-12-06", "2026-12-08"}, []string{actual.Start.String(), actual.End.String()})
}

func TestReplayedDeleteOfACopiedRecordSucceeds(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	source := createSourceProject(company)
	project := copyProject(company, source, source.ContactID)
	phasePath := "/plan-phases/" + (*project.Phases)[0].ID.String()
	workOrderPath := "/work-orders/" + getOnlyWorkOrder(t, company, project).ID.String()

	for range 2 {
		company.Office.Delete(phasePath).RequireStatus(http.StatusNoContent)
		company.Office.Delete(workOrderPath).RequireStatus(http.StatusOK)
	}
}

func TestCopyKeepsLocalTimesAcrossAClockChange(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	source := createSourceProject(company)

	actual := getOnlyWorkOrder(t, company, copyProject(company, source, source.ContactID))

	assert.Equal(t, testserver.ParseInstant("2026-12-07T12:00:00-05:00"), actual.PlannedStart)
	assert.Equal(t, testserver.ParseInstant("2026-12-07T20:00:00-05:00"), actual.PlannedEnd)
}

func TestCopyHasTheStepsButNoProgress(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	source := createSourceProject(company)

	project := copyProject(company, source, source.ContactID)

	workOrder := getOnlyWorkOrder(t, company, project)
	item := (*workOrder.Checklist)[0]
	assert.Equal(t, openapi.ChecklistItem{ID: item.ID, Text: "Level"}, item)
	assert.Equal(t, openapi.WorkOrderStatusOpen, workOrder.Status)
	assert.False(t, (*project.Phases)[0].Done)
}

func TestCopyForTheSameContactKeepsTheSite(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	source := createSourceProject(company)

	actual := getOnlyWorkOrder(t, company, copyProject(company, source, source.ContactID))

	assert.Equal(t, "418 Alder St", actual.Address)
	assert.Equal(t, new(45.5), actual.Lat)
}

func TestCopyForAnotherContactTakesTheirAddress(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	contact := company.CreateContact(func(contact *model.Contact) { contact.Address = "7 Elm Ct" })

	actual := getOnlyWorkOrder(t, company, copyProject(company, createSourceProject(company), contact.ID))

	assert.Equal(t, "7 Elm Ct", actual.Address)
	assert.Nil(t, actual.Lat)
}

func TestCopyLeavesOutArchivedWorkOrders(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	source := company.CreateProject()
	addWorkOrder(company, source.ID, func(workOrder *model.WorkOrder) { workOrder.ArchivedAt = new(company.Server.Now()) })

	copyProject(company, source, source.ContactID)

	assert.Equal(t, 1, company.Server.CountRows("work_orders"))
}

func TestAnotherCompanysProjectCannotBeCopied(t *testing.T) {
	server := testserver.New(t)
	source, company := server.CreateCompany().CreateProject(), server.CreateCompany()

	company.Office.Post("/projects", buildCopyBody(source, company.CreateContact().ID)).RequireProblem(http.StatusNotFound, "not_found")

	assert.Empty(t, listNames(company.Office, ""))
}
