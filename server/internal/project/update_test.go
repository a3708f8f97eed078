package project_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

// createScheduledProject returns the id of a project with one past and one future assignment.
func createScheduledProject(company *testserver.Company) uuid.UUID {
	workOrder := company.CreateWorkOrder()
	company.CreateAssignment(company.Field, workOrder, pastStart, pastEnd)
	company.CreateAssignment(company.Field, workOrder, futureStart, futureEnd)
	return workOrder.ProjectID
}

func TestStatusChangeCancelsFutureAssignments(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	for _, test := range []struct {
		patch                 testserver.JSON
		expectedAssignedHours int64
	}{
		{testserver.JSON{"version": 1, "status": "cancelled"}, 3},
		{testserver.JSON{"version": 1, "status": "on_hold", "cancelFutureAssignments": true}, 3},
		{testserver.JSON{"version": 1, "status": "on_hold"}, 6},
	} {
		actual := testserver.Decode[openapi.Project](company.Office.Patch(getPath(createScheduledProject(company)), test.patch))

		assert.Equal(t, test.expectedAssignedHours*3600, actual.Summary.AssignedSeconds, "patch %v", test.patch)
	}
}

func TestDetailCountsFutureAssignments(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	assert.Equal(t, new(1), getProject(company.Office, createScheduledProject(company)).FutureAssignmentCount)
}

func TestStaleCancellationChangesNothing(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	id := createScheduledProject(company)
	company.Admin.Patch(getPath(id), testserver.JSON{"version": 1, "name": "Renamed"}).RequireStatus(http.StatusOK)

	company.Office.Patch(getPath(id), testserver.JSON{"version": 1, "status": "cancelled"}).RequireProblem(http.StatusConflict, "stale_version")

	assert.Equal(t, new(1), getProject(company.Office, id).FutureAssignmentCount)
}

func TestReplayedEditSucceeds(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	path, patch := getPath(company.CreateProject().ID), testserver.JSON{"version": 1, "name": "Renamed"}
	company.Office.Patch(path, patch).RequireStatus(http.StatusOK)

	assert.Equal(t, 2, testserver.Decode[openapi.Project](company.Office.Patch(path, patch)).Version)
}

func TestQuotedProjectKeepsItsContact(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project := testserver.Decode[openapi.Project](company.Office.Post("/projects", buildQuotedBody(createQuote(company, model.QuoteAccepted))))

	company.Office.Patch(getPath(project.ID), testserver.JSON{"version": 1, "contactId": company.CreateContact().ID}).
		RequireProblem(http.StatusConflict, "project_has_quote")
}

func TestRenamingReachesTheCrewLive(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	id, socket := createScheduledProject(company), company.Field.Connect()

	company.Office.Patch(getPath(id), testserver.JSON{"version": 1, "name": "Renamed"}).RequireStatus(http.StatusOK)

	assert.Contains(t, socket.WaitForTopic(live.Projects).Topics, live.Jobs)
}
