package contact_test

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

const (
	jobStart = "2026-06-16T09:00:00-04:00"
	jobEnd   = "2026-06-16T12:00:00-04:00"
)

func getContactPath(id uuid.UUID) string { return "/contacts/" + id.String() }

func listNames(user *testserver.User, path string) []string {
	list := testserver.Decode[openapi.ContactList](user.Get(path))
	return lo.Map(list.Items, func(item openapi.Contact, _ int) string { return item.Name })
}

func createNamedContact(company *testserver.Company, name string) model.Contact {
	return company.CreateContact(func(contact *model.Contact) { contact.Name = name })
}

func createWorkOrderFor(company *testserver.Company, contact model.Contact) model.WorkOrder {
	project := company.CreateProject(func(project *model.Project) { project.ContactID = contact.ID })
	return company.CreateWorkOrder(testserver.SetProject(project.ID))
}

func TestReplayOfACreateAddsOneContact(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	body := testserver.JSON{"id": uuid.New(), "name": "Ridgeway Renovations", "type": "client"}

	company.Office.Post("/contacts", body).RequireStatus(http.StatusCreated)
	company.Office.Post("/contacts", body).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"Ridgeway Renovations"}, listNames(company.Office, "/contacts"))
}

func TestEmptyTextOrNullClearsAField(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	for _, value := range []any{"", nil} {
		contact := company.CreateContact(func(contact *model.Contact) { contact.Email, contact.Phone = "dana@example.com", "555-0142" })

		actual := testserver.Decode[openapi.Contact](company.Office.Patch(getContactPath(contact.ID), testserver.JSON{"version": 1, "email": value}))

		assert.Equal(t, []string{"", "555-0142"}, []string{actual.Email, actual.Phone}, "value %v", value)
	}
}

func TestCreateTakesNullForAnOptionalField(t *testing.T) {
	body := testserver.JSON{"id": uuid.New(), "name": "Dana", "type": "client", "companyName": nil, "phone": nil, "email": nil, "address": nil}

	testserver.New(t).CreateCompany().Office.Post("/contacts", body).RequireStatus(http.StatusCreated)
}

func TestStaleUpdateReturnsTheCurrentContact(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	path := getContactPath(company.CreateContact().ID)
	company.Admin.Patch(path, testserver.JSON{"version": 1, "name": "Dana Hill"}).RequireStatus(http.StatusOK)

	problem := company.Office.Patch(path, testserver.JSON{"version": 1, "name": "Dana Stone"}).RequireProblem(http.StatusConflict, "stale_version")

	assert.Equal(t, "Dana Hill", problem["current"].(testserver.JSON)["name"])
}

func TestFieldUserListsOnlyTheContactsOfActiveAssignments(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	createNamedContact(company, "Unlinked")
	company.CreateAssignment(company.Field, createWorkOrderFor(company, createNamedContact(company, "Linked")), jobStart, jobEnd)
	company.CreateAssignment(company.Field, createWorkOrderFor(company, createNamedContact(company, "Cancelled")), jobStart, jobEnd, testserver.CancelAssignment)

	assert.Equal(t, []string{"Linked"}, listNames(company.Field, "/contacts"))
}

func TestFieldUserCannotFindAnUnlinkedContactByPhone(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	company.CreateContact(func(contact *model.Contact) { contact.Phone = "(503) 555-0119" })

	assert.Empty(t, listNames(company.Field, "/contacts?search=5035550119"))
}

func TestFieldUserCannotReadAnUnlinkedContact(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Field.Get(getContactPath(company.CreateContact().ID)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestAnotherCompanysContactIsNotFound(t *testing.T) {
	server := testserver.New(t)
	contact := server.CreateCompany().CreateContact()

	server.CreateCompany().Admin.Get(getContactPath(contact.ID)).RequireProblem(http.StatusNotFound, "not_found")
}
