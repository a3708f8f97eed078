package project_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

const (
	pastStart, pastEnd     = "2026-06-12T09:00:00-04:00", "2026-06-12T12:00:00-04:00"
	futureStart, futureEnd = "2026-06-16T09:00:00-04:00", "2026-06-16T12:00:00-04:00"
)

func getPath(projectID uuid.UUID) string { return "/projects/" + projectID.String() }

func getProject(user *testserver.User, id uuid.UUID) openapi.Project {
	return testserver.Decode[openapi.Project](user.Get(getPath(id)))
}

func listNames(user *testserver.User, query string) []string {
	list := testserver.Decode[openapi.ProjectList](user.Get("/projects?" + query))
	return lo.Map(list.Items, func(project openapi.Project, _ int) string { return project.Name })
}

func createNamedProject(company *testserver.Company, name string, status model.ProjectStatus) model.Project {
	company.Server.AdvanceTime(time.Second)
	return company.CreateProject(func(project *model.Project) { project.Name, project.Status = name, status })
}

func addWorkOrder(company *testserver.Company, projectID uuid.UUID, edit ...func(*model.WorkOrder)) model.WorkOrder {
	return company.CreateWorkOrder(append(edit, testserver.SetProject(projectID))...)
}

func TestListPagesFromNewestToOldest(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	for _, name := range []string{"First", "Second", "Third"} {
		createNamedProject(company, name, model.ProjectPlanned)
	}

	firstPage := testserver.Decode[openapi.ProjectList](company.Office.Get("/projects?limit=2"))

	assert.Equal(t, []string{"Third", "Second"}, listNames(company.Office, "limit=2"))
	assert.Equal(t, []string{"First"}, listNames(company.Office, "cursor="+firstPage.NextCursor.MustGet()))
}

func TestStatusFilterLeavesTheCountsOfOtherStatuses(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	createNamedProject(company, "Kitchen", model.ProjectActive)
	createNamedProject(company, "Porch", model.ProjectOnHold)
	createNamedProject(company, "Stairs", model.ProjectOnHold)

	actual := testserver.Decode[openapi.ProjectList](company.Office.Get("/projects?status=active"))

	assert.Len(t, actual.Items, 1)
	assert.Equal(t, map[string]int{"active": 1, "on_hold": 2}, *actual.CountsByStatus)
}

func TestSearchCoversTheProjectAndContactNames(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	createNamedProject(company, "Café counter", model.ProjectActive)
	createNamedProject(company, "Porch", model.ProjectActive)

	assert.Equal(t, []string{"Café counter"}, listNames(company.Office, "search=CAFE+whitfield"))
}

func TestSearchFollowsARenamedContact(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project := createNamedProject(company, "Kitchen", model.ProjectActive)

	company.Office.Patch("/contacts/"+project.ContactID.String(), testserver.JSON{"version": 1, "name": "Mei Chen"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Kitchen"}, listNames(company.Office, "search=mei"))
}

func TestListFiltersByContact(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	kitchen := createNamedProject(company, "Kitchen", model.ProjectActive)
	createNamedProject(company, "Porch", model.ProjectActive)

	assert.Equal(t, []string{"Kitchen"}, listNames(company.Office, "contactId="+kitchen.ContactID.String()))
}

func TestFieldUserReadsOnlyProjectsOfActiveAssignments(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	assigned := createNamedProject(company, "Assigned", model.ProjectActive)
	cancelled := createNamedProject(company, "Taken off", model.ProjectActive)
	company.CreateAssignment(company.Field, addWorkOrder(company, assigned.ID), futureStart, futureEnd)
	company.CreateAssignment(company.Field, addWorkOrder(company, cancelled.ID), futureStart, futureEnd, testserver.CancelAssignment)

	assert.Equal(t, []string{"Assigned"}, listNames(company.Field, ""))
	company.Field.Get(getPath(cancelled.ID)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestAnotherCompanysProjectIsNotFound(t *testing.T) {
	server := testserver.New(t)
	project, otherAdmin := server.CreateCompany().CreateProject(), server.CreateCompany().Admin

	otherAdmin.Get(getPath(project.ID)).RequireProblem(http.StatusNotFound, "not_found")
	otherAdmin.Delete(getPath(project.ID)).RequireProblem(http.StatusNotFound, "not_found")
	assert.Empty(t, listNames(otherAdmin, ""))
}
