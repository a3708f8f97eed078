package project_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func deleteProject(company *testserver.Company, id uuid.UUID) openapi.DeleteResultOutcome {
	return company.Admin.DeleteRecord(getPath(id))
}

func TestDeleteRemovesAnUnusedProjectWithItsWorkOrders(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	actual := deleteProject(company, company.CreateWorkOrder().ProjectID)

	assert.Equal(t, openapi.DeleteResultOutcomeDeleted, actual)
	assert.Zero(t, company.Server.CountRows("work_orders"))
}

func TestReplayedDeleteSucceeds(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project := testserver.Decode[openapi.Project](company.Office.Post("/projects", buildProjectBody(company.CreateContact().ID)))
	deleteProject(company, project.ID)

	assert.Equal(t, openapi.DeleteResultOutcomeDeleted, deleteProject(company, project.ID))
}

func TestTimeEntryTurnsDeleteIntoArchive(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	company.CreateTimeEntry(company.Field, workOrder, pastStart, pastEnd)

	assert.Equal(t, openapi.DeleteResultOutcomeArchived, deleteProject(company, workOrder.ProjectID))
}

func TestCancelledAssignmentTurnsDeleteIntoArchive(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	company.CreateAssignment(company.Field, workOrder, pastStart, pastEnd, testserver.CancelAssignment)

	assert.Equal(t, openapi.DeleteResultOutcomeArchived, deleteProject(company, workOrder.ProjectID))
}

func TestDocumentSentForSignatureTurnsDeleteIntoArchive(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project, documentID := company.CreateProject(), uuid.NewString()
	company.Office.Post("/documents", testserver.JSON{"id": documentID, "projectId": project.ID, "title": "Handover", "body": "Complete."}).
		RequireStatus(http.StatusCreated)
	company.Office.Post("/documents/"+documentID+"/request-signature", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, openapi.DeleteResultOutcomeArchived, deleteProject(company, project.ID))
}

func TestArchivingCancelsFutureAssignmentsWithANotice(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	id := createScheduledProject(company)

	deleteProject(company, id)

	assert.Equal(t, new(0), getProject(company.Admin, id).FutureAssignmentCount)
	assert.Len(t, company.Field.ListNoticeTexts(), 1)
}

func TestArchivedProjectIsListedApart(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	deleteProject(company, createScheduledProject(company))

	assert.Empty(t, listNames(company.Admin, ""))
	assert.Len(t, listNames(company.Admin, "archived=true"), 1)
}

func TestRestoreReturnsAProjectToTheList(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	id := createScheduledProject(company)
	deleteProject(company, id)

	company.Admin.Post(getPath(id)+"/restore", nil).RequireStatus(http.StatusOK)

	assert.Len(t, listNames(company.Admin, ""), 1)
}

func TestRestoreAlsoRestoresTheArchivedContact(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project := getProject(company.Admin, createScheduledProject(company))
	contactPath := "/contacts/" + project.ContactID.String()
	company.Admin.Delete(contactPath).RequireStatus(http.StatusOK)

	company.Admin.Post(getPath(project.ID)+"/restore", nil).RequireStatus(http.StatusOK)

	assert.Nil(t, testserver.Decode[openapi.Contact](company.Admin.Get(contactPath)).ArchivedAt)
}

func TestRestoreLeavesTheContactsOtherProjectsArchived(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project := getProject(company.Admin, createScheduledProject(company))
	company.CreateProject(func(other *model.Project) { other.Name, other.ContactID = "Porch", project.ContactID })
	company.Admin.Delete("/contacts/" + project.ContactID.String()).RequireStatus(http.StatusOK)

	company.Admin.Post(getPath(project.ID)+"/restore", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Porch"}, listNames(company.Admin, "archived=true"))
}

func TestOfficeUserCannotDeleteAProject(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Office.Delete(getPath(company.CreateProject().ID)).RequireProblem(http.StatusForbidden, "forbidden")
}
