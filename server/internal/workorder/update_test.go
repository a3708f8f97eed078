package workorder_test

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

func createScheduled(company *testserver.Company, edit ...func(*model.WorkOrder)) model.WorkOrder {
	workOrder := company.CreateWorkOrder(edit...)
	company.CreateAssignment(company.Field, workOrder, futureStart, futureEnd)
	return workOrder
}

func deleteWorkOrder(company *testserver.Company, id uuid.UUID) openapi.DeleteResultOutcome {
	return testserver.Decode[openapi.DeleteResult](company.Office.Delete(getPath(id))).Outcome
}

func TestChangedDetailsNotifyTheUpcomingCrew(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	for index, field := range []string{"title", "address", "instructions"} {
		company.Office.Patch(getPath(createScheduled(company).ID), testserver.JSON{"version": 1, field: "New"}).RequireStatus(http.StatusOK)

		assert.Len(t, company.Field.ListNoticeTexts(), index+1, field)
	}
}

func TestChangedEstimateNotifiesNobody(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Office.Patch(getPath(createScheduled(company).ID), testserver.JSON{"version": 1, "estimatedHours": 3}).RequireStatus(http.StatusOK)

	assert.Empty(t, company.Field.ListNoticeTexts())
}

func TestReplayedEditNotifiesOnce(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	path := getPath(createScheduled(company).ID)
	patch := testserver.JSON{"version": 1, "title": "New", "estimatedHours": 1.1, "plannedEnd": futureEnd, "lat": 45.5, "lng": -122.6}

	company.Office.Patch(path, patch).RequireStatus(http.StatusOK)
	company.Office.Patch(path, patch).RequireStatus(http.StatusOK)

	assert.Len(t, company.Field.ListNoticeTexts(), 1)
}

func TestStaleEditGetsTheCurrentWorkOrder(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	path := getPath(company.CreateWorkOrder().ID)
	company.Admin.Patch(path, testserver.JSON{"version": 1, "title": "Theirs"}).RequireStatus(http.StatusOK)

	problem := company.Office.Patch(path, testserver.JSON{"version": 1, "title": "Mine"}).RequireProblem(http.StatusConflict, "stale_version")

	assert.Equal(t, "Theirs", problem["current"].(testserver.JSON)["title"])
}

func TestEditCannotMoveTheStartPastTheEnd(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Office.Patch(getPath(company.CreateWorkOrder().ID), testserver.JSON{"version": 1, "plannedStart": futureStart}).
		RequireFieldError("plannedEnd", "before_start")
}

func TestOfficeCanMarkAWorkOrderDone(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	response := company.Office.Patch(getPath(company.CreateWorkOrder().ID), testserver.JSON{"version": 1, "status": "done"})

	assert.Equal(t, openapi.WorkOrderStatusDone, testserver.Decode[openapi.WorkOrder](response).Status)
}

func TestReopenedStatusFollowsTheWork(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := createScheduled(company, withStatus(model.WorkOrderDone))

	response := company.Office.Patch(getPath(workOrder.ID), testserver.JSON{"version": 1, "status": "open"})

	assert.Equal(t, openapi.WorkOrderStatusScheduled, testserver.Decode[openapi.WorkOrder](response).Status)
}

func TestUnusedWorkOrderIsDeleted(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()

	assert.Equal(t, openapi.DeleteResultOutcomeDeleted, deleteWorkOrder(company, workOrder.ID))
	company.Office.Get(getPath(workOrder.ID)).RequireProblem(http.StatusNotFound, "not_found")
}

func TestAssignedWorkOrderIsArchivedAndItsFutureAssignmentsCancelled(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := createScheduled(company)
	require.Equal(t, new(1), getWorkOrder(company.Office, workOrder.ID).FutureAssignmentCount)

	assert.Equal(t, openapi.DeleteResultOutcomeArchived, deleteWorkOrder(company, workOrder.ID))
	assert.Equal(t, new(0), getWorkOrder(company.Office, workOrder.ID).FutureAssignmentCount)
}

func TestArchivedWorkOrderCanBeListedAndRestored(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := createScheduled(company)
	deleteWorkOrder(company, workOrder.ID)
	require.Empty(t, listTitles(company.Office, ""))
	require.Len(t, listTitles(company.Office, "archived=true"), 1)

	company.Office.Post(getPath(workOrder.ID)+"/restore", nil).RequireStatus(http.StatusOK)

	assert.Len(t, listTitles(company.Office, ""), 1)
}
