package contact_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func buildRequirementBody(contactID uuid.UUID, description string) testserver.JSON {
	return testserver.JSON{"id": uuid.New(), "contactId": contactID, "description": description, "quantity": "2.500"}
}

func createRequirement(company *testserver.Company) (path string) {
	body := buildRequirementBody(company.CreateContact().ID, "Worktop")
	return "/requirements/" + testserver.Decode[openapi.Requirement](company.Office.Post("/requirements", body)).ID.String()
}

func TestRequirementsAreListedInTheOrderAdded(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	contactID := company.CreateContact().ID
	company.Office.Post("/requirements", buildRequirementBody(contactID, "Worktop")).RequireStatus(http.StatusCreated)
	company.Office.Post("/requirements", buildRequirementBody(contactID, "Sink")).RequireStatus(http.StatusCreated)

	actual := testserver.Decode[openapi.RequirementList](company.Office.Get("/requirements?contactId=" + contactID.String())).Items

	require.Len(t, actual, 2)
	assert.Equal(t, []string{"Worktop", "Sink"}, []string{actual[0].Description, actual[1].Description})
}

func TestUpdateChangesARequirementsQuantity(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	response := company.Office.Patch(createRequirement(company), testserver.JSON{"version": 1, "quantity": "0.125"})

	assert.Equal(t, "0.125", testserver.Decode[openapi.Requirement](response).Quantity)
}

func TestRequirementRefusesAQuantityOfZero(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Office.Patch(createRequirement(company), testserver.JSON{"version": 1, "quantity": "0.0"}).RequireFieldError("quantity", "too_small")
}

func TestReplayOfARequirementsDeletionSucceeds(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	path := createRequirement(company)

	company.Office.Delete(path).RequireStatus(http.StatusNoContent)
	company.Office.Delete(path).RequireStatus(http.StatusNoContent)

	company.Office.Get(path).RequireProblem(http.StatusNotFound, "not_found")
}

func TestRequirementRefusesAnotherCompanysContact(t *testing.T) {
	server := testserver.New(t)
	body := buildRequirementBody(server.CreateCompany().CreateContact().ID, "Worktop")

	server.CreateCompany().Office.Post("/requirements", body).RequireProblem(http.StatusNotFound, "not_found")
}
