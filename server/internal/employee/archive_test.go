package employee_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func archiveFieldUser(company *testserver.Company) openapi.DeleteResultOutcome {
	company.CreateTimeEntry(company.Field, company.CreateWorkOrder(), "2026-06-12T08:00:00-04:00", "2026-06-12T12:00:00-04:00")
	return company.Admin.DeleteRecord(buildPath(company.Field))
}

func TestReplayOfADeleteSucceeds(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	path := "/employees/" + testserver.Decode[openapi.Employee](company.Admin.Post("/employees", buildEmployeeBody())).ID.String()
	company.Admin.Delete(path).RequireStatus(http.StatusOK)

	actual := company.Admin.DeleteRecord(path)

	assert.Equal(t, openapi.DeleteResultOutcomeDeleted, actual)
}

func TestDeleteArchivesAnEmployeeWithTime(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	actual := archiveFieldUser(company)

	assert.Equal(t, openapi.DeleteResultOutcomeArchived, actual)
	assert.Equal(t, []string{"Finn Field"}, listNames(testserver.Decode[openapi.EmployeeList](company.Admin.Get("/employees?archived=true"))))
}

func TestRestoreReactivatesAnArchivedEmployee(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	archiveFieldUser(company)

	actual := testserver.Decode[openapi.Employee](company.Admin.Post(buildPath(company.Field)+"/restore", nil))

	assert.True(t, actual.Active)
	assert.Nil(t, actual.ArchivedAt)
}
