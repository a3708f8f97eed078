package job_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

// The test server's date.
const today = "2026-06-15"

// assignMorning books user from 09:00 to 12:00 on date.
func assignMorning(company *testserver.Company, user *testserver.User, workOrder model.WorkOrder, date string, edit ...func(*model.Assignment)) model.Assignment {
	return company.CreateAssignment(user, workOrder, date+"T09:00:00-04:00", date+"T12:00:00-04:00", edit...)
}

func listJobs(user *testserver.User, query string) openapi.JobList {
	return testserver.Decode[openapi.JobList](user.Get("/jobs" + query))
}

func getJob(user *testserver.User, assignment model.Assignment) openapi.Job {
	return testserver.Decode[openapi.Job](user.Get("/jobs/" + assignment.ID.String()))
}

func getIDs(list openapi.JobList) []uuid.UUID {
	return lo.Map(list.Items, func(job openapi.Job, _ int) uuid.UUID { return job.ID })
}

func TestListHoldsTheWorkOrderProjectAndClient(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	client := company.CreateContact(func(row *model.Contact) { row.CompanyName, row.Phone = "Ridgeway", "555-0142" })
	project := company.CreateProject(func(row *model.Project) { row.ContactID = client.ID })
	workOrder := company.CreateWorkOrder(func(row *model.WorkOrder) {
		row.ProjectID, row.Instructions, row.Lat, row.Lng = project.ID, "Gate code 4417", new(45.523064), new(0.0)
	})
	assignment := assignMorning(company, company.Field, workOrder, today)

	jobs := listJobs(company.Field, "").Items

	require.Len(t, jobs, 1)
	assert.Equal(t, assignment.ID, jobs[0].ID)
	assert.Equal(t, openapi.JobWorkOrder{
		ID: workOrder.ID, Title: "Fit units", Instructions: "Gate code 4417", Address: "418 Alder St",
		Lat: new(45.523064), Lng: new(0.0), Status: "open",
	}, jobs[0].WorkOrder)
	assert.Equal(t, openapi.JobProject{ID: project.ID, Name: project.Name}, jobs[0].Project)
	assert.Equal(t, openapi.JobClient{ID: client.ID, Name: client.Name, CompanyName: "Ridgeway", Phone: "555-0142"}, jobs[0].Client)
}

func TestListHoldsOnlyTheCallersActiveAssignments(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	own := assignMorning(company, company.Office, workOrder, today)
	assignMorning(company, company.Office, workOrder, today, testserver.CancelAssignment)
	assignMorning(company, company.Field, workOrder, today)

	assert.Equal(t, []uuid.UUID{own.ID}, getIDs(listJobs(company.Office, "")))
}

func TestListStartsSevenLocalDaysAgo(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	nextYear := assignMorning(company, company.Field, workOrder, "2027-06-15")
	first := company.CreateAssignment(company.Field, workOrder, "2026-06-08T00:00:00-04:00", "2026-06-08T01:00:00-04:00")
	company.CreateAssignment(company.Field, workOrder, "2026-06-07T23:00:00-04:00", "2026-06-08T00:00:00-04:00")

	assert.Equal(t, []uuid.UUID{first.ID, nextYear.ID}, getIDs(listJobs(company.Field, "")))
}

func TestEarlierJobsArePagedLatestFirst(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	oldest := assignMorning(company, company.Field, workOrder, "2025-06-01")
	lastNight := company.CreateAssignment(company.Field, workOrder, "2026-06-14T23:00:00-04:00", "2026-06-15T00:00:00-04:00")
	assignMorning(company, company.Field, workOrder, today)

	firstPage := listJobs(company.Field, "?earlier=true&limit=1")
	secondPage := listJobs(company.Field, "?earlier=true&limit=1&cursor="+firstPage.NextCursor.MustGet())

	assert.Equal(t, []uuid.UUID{lastNight.ID}, getIDs(firstPage))
	assert.Equal(t, []uuid.UUID{oldest.ID}, getIDs(secondPage))
	assert.True(t, secondPage.NextCursor.IsNull())
}

func TestCrewIsEveryoneOnTheWorkOrderThatLocalDay(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	assignMorning(company, company.Field, workOrder, today)
	assignMorning(company, company.Field, workOrder, "2026-06-16")
	assignMorning(company, company.Admin, workOrder, today)
	assignMorning(company, company.Admin, workOrder, today)
	assignMorning(company, company.Admin, workOrder, "2026-06-16", testserver.CancelAssignment)
	assignMorning(company, company.Admin, company.CreateWorkOrder(), "2026-06-16")
	company.CreateAssignment(company.Office, workOrder, "2026-06-15T22:00:00-04:00", "2026-06-15T23:00:00-04:00")

	actual := lo.Map(listJobs(company.Field, "").Items, func(job openapi.Job, _ int) []string {
		return lo.Map(job.Crew, func(member openapi.JobCrewMember, _ int) string { return member.Name })
	})

	assert.Equal(t, [][]string{{"Ada Admin", "Finn Field", "Olga Office"}, {"Finn Field"}}, actual)
}

func TestGetReturnsAJobOfAnyAge(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	assignment := assignMorning(company, company.Field, company.CreateWorkOrder(), "2024-06-03")

	assert.Equal(t, "Fit units", getJob(company.Field, assignment).WorkOrder.Title)
}

func TestGetRefusesAnotherEmployeesJob(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	assignment := assignMorning(company, company.Office, company.CreateWorkOrder(), today)

	company.Field.Get("/jobs/"+assignment.ID.String()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestGetDoesNotFindAnotherCompanysJob(t *testing.T) {
	server := testserver.New(t)
	company := server.CreateCompany()
	assignment := assignMorning(company, company.Field, company.CreateWorkOrder(), today)

	server.CreateCompany().Admin.Get("/jobs/"+assignment.ID.String()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestGetSaysThatAJobWasCancelled(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	assignment := assignMorning(company, company.Field, company.CreateWorkOrder(), today, testserver.CancelAssignment)

	company.Field.Get("/jobs/"+assignment.ID.String()).RequireProblem(http.StatusNotFound, "job_cancelled")
}
