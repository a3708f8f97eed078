package workorder_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func buildBody(projectID uuid.UUID, fields testserver.JSON) testserver.JSON {
	return lo.Assign(testserver.JSON{
		"id": uuid.New(), "projectId": projectID, "title": "Fit units", "plannedStart": futureStart, "plannedEnd": futureEnd, "estimatedHours": 2.5,
	}, fields)
}

func createWorkOrder(company *testserver.Company, projectID uuid.UUID, fields testserver.JSON) openapi.WorkOrder {
	return testserver.Decode[openapi.WorkOrder](company.Office.Post("/work-orders", buildBody(projectID, fields)))
}

func TestNewWorkOrderIsOpen(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	actual := createWorkOrder(company, company.CreateProject().ID, nil)

	assert.Equal(t, openapi.WorkOrderStatusOpen, actual.Status)
	assert.Equal(t, 2.5, actual.EstimatedHours)
}

func TestPlannedEndMustBeAfterPlannedStart(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	for _, plannedEnd := range []string{pastEnd, futureStart, "2026-06-16T09:00:00.9-04:00"} {
		body := buildBody(company.CreateProject().ID, testserver.JSON{"plannedEnd": plannedEnd})
		company.Office.Post("/work-orders", body).RequireFieldError("plannedEnd", "before_start")
	}
}

func TestLateReplayDoesNotRestoreADeletedWorkOrder(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	body := buildBody(company.CreateProject().ID, nil)
	workOrder := testserver.Decode[openapi.WorkOrder](company.Office.Post("/work-orders", body))
	company.Office.Delete(getPath(workOrder.ID)).RequireStatus(http.StatusOK)

	company.Office.Post("/work-orders", body).RequireStatus(http.StatusNoContent)

	assert.Zero(t, company.Server.CountRows("work_orders"))
}

func TestArchivedProjectTakesNoWorkOrder(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project := company.CreateProject(func(project *model.Project) { project.ArchivedAt = new(company.Server.Now()) })

	company.Office.Post("/work-orders", buildBody(project.ID, nil)).RequireProblem(http.StatusConflict, "project_archived")
}

func TestAnotherCompanysProjectIsNotFound(t *testing.T) {
	server := testserver.New(t)
	body := buildBody(server.CreateCompany().CreateProject().ID, nil)

	server.CreateCompany().Office.Post("/work-orders", body).RequireProblem(http.StatusNotFound, "not_found")
}
