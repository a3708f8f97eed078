package project_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func TestSummaryAddsUpTheWorkOrders(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project := company.CreateProject()
	finished := addWorkOrder(company, project.ID, func(workOrder *model.WorkOrder) { workOrder.Status = model.WorkOrderDone })
	upcoming := addWorkOrder(company, project.ID)
	company.CreateAssignment(company.Field, finished, pastStart, pastEnd)
	company.CreateAssignment(company.Field, upcoming, futureStart, futureEnd)
	company.CreateAssignment(company.Admin, upcoming, futureStart, futureEnd, testserver.CancelAssignment)
	company.CreateTimeEntry(company.Field, finished, pastStart, pastEnd)

	actual := getProject(company.Office, project.ID)

	assert.Equal(t, []int{1, 2}, []int{actual.DoneWorkOrderCount, actual.WorkOrderCount})
	assert.Equal(t, openapi.ProjectSummary{EstimatedSeconds: 16 * 3600, AssignedSeconds: 6 * 3600, WorkedSeconds: 3 * 3600}, *actual.Summary)
}

func TestArchivedWorkOrderKeepsItsTimeButNotItsEstimate(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder(func(workOrder *model.WorkOrder) { workOrder.ArchivedAt = new(company.Server.Now()) })
	company.CreateTimeEntry(company.Field, workOrder, pastStart, pastEnd)

	actual := getProject(company.Office, workOrder.ProjectID)

	assert.Equal(t, openapi.ProjectSummary{WorkedSeconds: 3 * 3600, ArchivedWorkOrderCount: 1}, *actual.Summary)
}

func TestOnlyAdminsSeeLabourCost(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	company.CreateTimeEntry(company.Field, workOrder, pastStart, pastEnd)

	assert.Equal(t, new("60.00"), getProject(company.Admin, workOrder.ProjectID).Summary.LabourCost)
	assert.Nil(t, getProject(company.Office, workOrder.ProjectID).Summary.LabourCost)
}

func TestSummaryNamesTheQuote(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	actual := testserver.Decode[openapi.Project](company.Office.Post("/projects", buildQuotedBody(createQuote(company, model.QuoteAccepted))))

	assert.Equal(t, []string{"Q-0038", "12480.00"}, []string{*actual.Summary.QuoteNumber, *actual.Summary.QuoteSubtotal})
}

func TestFieldUserGetsNeitherSummaryNorQuote(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project := testserver.Decode[openapi.Project](company.Office.Post("/projects", buildQuotedBody(createQuote(company, model.QuoteAccepted))))
	company.CreateAssignment(company.Field, addWorkOrder(company, project.ID), futureStart, futureEnd)

	actual := getProject(company.Field, project.ID)

	assert.Nil(t, actual.Summary)
	assert.Nil(t, actual.QuoteID)
}
