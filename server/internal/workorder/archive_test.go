package workorder_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func deleteWorkOrder(company *testserver.Company, id uuid.UUID) openapi.DeleteResultOutcome {
	return company.Office.DeleteRecord(getPath(id))
}

func TestUnusedWorkOrderIsDeleted(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()

	assert.Equal(t, openapi.DeleteResultOutcomeDeleted, deleteWorkOrder(company, workOrder.ID))
	company.Office.Get(getPath(workOrder.ID)).RequireProblem(http.StatusNotFound, "not_found")
}

func TestAssignedWorkOrderIsArchivedAndItsFutureAssignmentsCancelled(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := createScheduledWorkOrder(company)
	require.Equal(t, new(1), getWorkOrder(company.Office, workOrder.ID).FutureAssignmentCount)

	assert.Equal(t, openapi.DeleteResultOutcomeArchived, deleteWorkOrder(company, workOrder.ID))
	assert.Equal(t, new(0), getWorkOrder(company.Office, workOrder.ID).FutureAssignmentCount)
}

func TestArchivedWorkOrderIsListedApart(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := createScheduledWorkOrder(company)

	deleteWorkOrder(company, workOrder.ID)

	assert.Empty(t, listTitles(company.Office, ""))
	assert.Len(t, listTitles(company.Office, "archived=true"), 1)
}

func TestRestoreReturnsAWorkOrderToTheList(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := createScheduledWorkOrder(company)
	deleteWorkOrder(company, workOrder.ID)

	company.Office.Post(getPath(workOrder.ID)+"/restore", nil).RequireStatus(http.StatusOK)

	assert.Len(t, listTitles(company.Office, ""), 1)
}
