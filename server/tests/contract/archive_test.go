package contract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func TestTimeEntryOrCancelledAssignmentTurnsEachDeleteIntoArchiving(t *testing.T) {
	const start, end = "2026-06-12T13:00:00Z", "2026-06-12T16:00:00Z"
	company := testserver.New(t).CreateCompany()

	for dependentName, createDependent := range map[string]func(*testserver.User, model.WorkOrder){
		"time entry": func(user *testserver.User, workOrder model.WorkOrder) {
			company.CreateTimeEntry(user, workOrder, start, end)
		},
		"cancelled assignment": func(user *testserver.User, workOrder model.WorkOrder) {
			company.CreateAssignment(user, workOrder, start, end, testserver.CancelAssignment)
		},
	} {
		user, project := company.CreateUser("Jess Tran", model.RoleField), company.CreateProject()
		workOrder := company.CreateWorkOrder(testserver.SetProject(project.ID))
		createDependent(user, workOrder)

		for _, path := range []string{
			"/work-orders/" + workOrder.ID.String(), "/projects/" + project.ID.String(),
			"/contacts/" + project.ContactID.String(), "/employees/" + user.ID.String(),
		} {
			assert.Equal(t, openapi.DeleteResultOutcomeArchived, company.Admin.DeleteRecord(path), "%s with a %s", path, dependentName)
		}
	}
}
