package employee_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func buildEmployeeBody() testserver.JSON {
	return testserver.JSON{"id": uuid.New(), "name": "Zoë Müller", "email": "zoe@example.com", "role": "field", "hourlyRate": "27.5"}
}

func TestCreateReturnsTheActiveEmployee(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	actual := testserver.Decode[openapi.Employee](company.Admin.Post("/employees", buildEmployeeBody()))

	assert.Equal(t, "Zoë Müller", actual.Name)
	assert.Equal(t, "27.50", *actual.HourlyRate)
	assert.True(t, actual.Active)
}

func TestCreateSendsAnInvitation(t *testing.T) {
	mailbox := testserver.NewMailbox(t)
	server := testserver.New(t, mailbox.Configure)
	server.CreateCompany().Admin.Post("/employees", buildEmployeeBody()).RequireStatus(http.StatusCreated)

	server.RunScans()

	messages := mailbox.ListMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, "zoe@example.com", messages[0].Recipient)
	assert.Contains(t, messages[0].Source, "Subject: Join Cedar Installations on Crewsquare")
}

func TestConcurrentCopiesOfACreateAddOneEmployee(t *testing.T) {
	server := testserver.New(t)
	company, body := server.CreateCompany(), buildEmployeeBody()
	initialCount := server.CountRows("employees")

	statuses := testserver.RunConcurrently(3, func(int) int { return company.Admin.Post("/employees", body).Status })

	assert.Equal(t, []int{201, 201, 201}, statuses)
	assert.Equal(t, initialCount+1, server.CountRows("employees"))
}

func TestLateReplayOfACreateDoesNotRestoreADeletedEmployee(t *testing.T) {
	company, body := testserver.New(t).CreateCompany(), buildEmployeeBody()
	path := "/employees/" + testserver.Decode[openapi.Employee](company.Admin.Post("/employees", body)).ID.String()
	company.Admin.Delete(path).RequireStatus(http.StatusOK)

	company.Admin.Post("/employees", body).RequireStatus(http.StatusNoContent)

	company.Admin.Get(path).RequireProblem(http.StatusNotFound, "not_found")
}

func TestCreateRefusesAnotherCompanysID(t *testing.T) {
	server := testserver.New(t)
	body := buildEmployeeBody()
	body["id"] = server.CreateCompany().Field.ID

	server.CreateCompany().Admin.Post("/employees", body).RequireProblem(http.StatusConflict, "id_taken")
}

func TestCreateRefusesAnActiveEmployeesEmailInAnyCase(t *testing.T) {
	server := testserver.New(t)
	server.CreateCompany().Admin.Post("/employees", buildEmployeeBody()).RequireStatus(http.StatusCreated)
	body := buildEmployeeBody()
	body["email"] = "ZOE@example.com"

	server.CreateCompany().Admin.Post("/employees", body).RequireProblem(http.StatusConflict, "email_taken")
}

func TestCreateRefusesAnActiveEmployeesSignInID(t *testing.T) {
	server := testserver.New(t)
	body := buildEmployeeBody()
	body["authSubject"] = server.CreateCompany().Field.AuthSubject

	server.CreateCompany().Admin.Post("/employees", body).RequireProblem(http.StatusConflict, "auth_subject_taken")
}

func TestCreateAcceptsAnInactiveEmployeesEmailAndSignInID(t *testing.T) {
	company, body := testserver.New(t).CreateCompany(), buildEmployeeBody()
	company.Admin.Patch("/employees/"+company.Field.ID.String(), testserver.JSON{"version": 1, "active": false}).RequireStatus(http.StatusOK)
	body["email"], body["authSubject"] = company.Field.Email, company.Field.AuthSubject

	company.Admin.Post("/employees", body).RequireStatus(http.StatusCreated)
}
