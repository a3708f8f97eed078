package workorder_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func createScheduledWorkOrder(company *testserver.Company, edit ...func(*model.WorkOrder)) model.WorkOrder {
	workOrder := company.CreateWorkOrder(edit...)
	company.CreateAssignment(company.Field, workOrder, futureStart, futureEnd)
	return workOrder
}

func TestChangedDetailsNotifyTheUpcomingCrew(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	for index, field := range []string{"title", "address", "instructions"} {
		company.Office.Patch(getPath(createScheduledWorkOrder(company).ID), testserver.JSON{"version": 1, field: "New"}).RequireStatus(http.StatusOK)

		assert.Len(t, company.Field.ListNoticeTexts(), index+1, field)
	}
}

func TestChangedEstimateNotifiesNobody(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Office.Patch(getPath(createScheduledWorkOrder(company).ID), testserver.JSON{"version": 1, "estimatedHours": 3}).RequireStatus(http.StatusOK)

	assert.Empty(t, company.Field.ListNoticeTexts())
}

func TestReplayedEditNotifiesOnce(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	path := getPath(createScheduledWorkOrder(company).ID)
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
	workOrder := createScheduledWorkOrder(company, setStatus(model.WorkOrderDone))

	response := company.Office.Patch(getPath(workOrder.ID), testserver.JSON{"version": 1, "status": "open"})

	assert.Equal(t, openapi.WorkOrderStatusScheduled, testserver.Decode[openapi.WorkOrder](response).Status)
}
