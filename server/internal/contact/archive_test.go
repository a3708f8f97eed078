package contact_test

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

func deleteContact(company *testserver.Company, id uuid.UUID) openapi.DeleteResultOutcome {
	return company.Admin.DeleteRecord(getContactPath(id))
}

func createQuoteFor(company *testserver.Company, contact model.Contact, status model.QuoteStatus) {
	company.CreateQuote(status, func(quote *model.Quote) { quote.ContactID = contact.ID })
}

func TestDeleteRemovesAContactWithOnlyDraftsAndUnscheduledWork(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	contact := company.CreateContact()
	createQuoteFor(company, contact, model.QuoteDraft)
	createWorkOrderFor(company, contact)

	assert.Equal(t, openapi.DeleteResultOutcomeDeleted, deleteContact(company, contact.ID))

	company.Admin.Get(getContactPath(contact.ID)).RequireProblem(http.StatusNotFound, "not_found")
}

func TestDeleteArchivesAContactThatWasSentAQuote(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	contact := company.CreateContact()
	createQuoteFor(company, contact, model.QuoteSent)

	assert.Equal(t, openapi.DeleteResultOutcomeArchived, deleteContact(company, contact.ID))

	assert.Empty(t, listNames(company.Admin, "/contacts"))
	assert.Equal(t, []string{contact.Name}, listNames(company.Admin, "/contacts?archived=true"))
	assert.Equal(t, 1, company.Server.CountRows("quotes"))
}

func TestArchivingCancelsFutureAssignments(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	contact := company.CreateContact()
	assignment := company.CreateAssignment(company.Field, createWorkOrderFor(company, contact), jobStart, jobEnd)

	assert.Equal(t, openapi.DeleteResultOutcomeArchived, deleteContact(company, contact.ID))

	assert.Equal(t, model.AssignmentCancelled, testserver.Reload[model.Assignment](company.Server, assignment.ID).Status)
}

func TestDependentsCountWhatADeletionAffects(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	contact := company.CreateContact()
	createQuoteFor(company, contact, model.QuoteAccepted)
	company.CreateAssignment(company.Field, createWorkOrderFor(company, contact), jobStart, jobEnd)

	actual := testserver.Decode[openapi.ContactDependents](company.Admin.Get(getContactPath(contact.ID) + "/dependents"))

	assert.Equal(t, openapi.ContactDependents{SentQuoteCount: 1, ProjectCount: 1, FutureAssignmentCount: 1}, actual)
}

func TestRestoreReturnsAContactToTheList(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	contact := company.CreateContact(func(contact *model.Contact) { contact.ArchivedAt = new(company.Server.Now()) })

	actual := testserver.Decode[openapi.Contact](company.Admin.Post(getContactPath(contact.ID)+"/restore", nil))

	assert.Nil(t, actual.ArchivedAt)
	assert.Equal(t, []string{contact.Name}, listNames(company.Admin, "/contacts"))
}

func TestRestoreAlsoRestoresTheArchivedProjects(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	contact := company.CreateContact()
	createQuoteFor(company, contact, model.QuoteAccepted)
	projectID := createWorkOrderFor(company, contact).ProjectID
	deleteContact(company, contact.ID)
	require.NotNil(t, testserver.Reload[model.Project](company.Server, projectID).ArchivedAt)

	company.Admin.Post(getContactPath(contact.ID)+"/restore", nil).RequireStatus(http.StatusOK)

	assert.Nil(t, testserver.Reload[model.Project](company.Server, projectID).ArchivedAt)
}

func TestReplayOfAnImportedContactsDeletionSucceeds(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	importFile(company.Office, "", "Name\nAnn")
	id := testserver.Decode[openapi.ContactList](company.Admin.Get("/contacts")).Items[0].ID
	deleteContact(company, id)

	assert.Equal(t, openapi.DeleteResultOutcomeDeleted, deleteContact(company, id))
}

func TestOfficeUserCannotDeleteAContact(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Office.Delete(getContactPath(company.CreateContact().ID)).RequireProblem(http.StatusForbidden, "forbidden")
}
