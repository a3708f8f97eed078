package workorder_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

const (
	pastStart, pastEnd     = "2026-06-12T09:00:00-04:00", "2026-06-12T12:00:00-04:00"
	futureStart, futureEnd = "2026-06-16T09:00:00-04:00", "2026-06-16T12:00:00-04:00"
)

func getPath(id uuid.UUID) string { return "/work-orders/" + id.String() }

func getWorkOrder(user *testserver.User, id uuid.UUID) openapi.WorkOrder {
	return testserver.Decode[openapi.WorkOrder](user.Get(getPath(id)))
}

func listTitles(user *testserver.User, query string) []string {
	list := testserver.Decode[openapi.WorkOrderList](user.Get("/work-orders?" + query))
	return lo.Map(list.Items, func(workOrder openapi.WorkOrder, _ int) string { return workOrder.Title })
}

func createTitledWorkOrder(company *testserver.Company, title string, edit ...func(*model.WorkOrder)) model.WorkOrder {
	company.Server.AdvanceTime(time.Second)
	return company.CreateWorkOrder(append(edit, func(workOrder *model.WorkOrder) { workOrder.Title = title })...)
}

func setStatus(status model.WorkOrderStatus) func(*model.WorkOrder) {
	return func(workOrder *model.WorkOrder) { workOrder.Status = status }
}

func TestListPagesByPlannedStartInEitherDirection(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	createTitledWorkOrder(company, "First")
	createTitledWorkOrder(company, "Second")

	firstPage := testserver.Decode[openapi.WorkOrderList](company.Office.Get("/work-orders?limit=1"))

	assert.Equal(t, []string{"Second"}, listTitles(company.Office, "cursor="+firstPage.NextCursor.MustGet()))
	assert.Equal(t, []string{"Second", "First"}, listTitles(company.Office, "latestFirst=true"))
}

func TestListFiltersBySeveralStatuses(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	createTitledWorkOrder(company, "Open")
	createTitledWorkOrder(company, "Scheduled", setStatus(model.WorkOrderScheduled))
	createTitledWorkOrder(company, "Done", setStatus(model.WorkOrderDone))

	assert.Equal(t, []string{"Open", "Scheduled"}, listTitles(company.Office, "status=open,scheduled"))
}

func TestListFiltersByProjectStatus(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	onHold := company.CreateProject(func(project *model.Project) { project.Status = model.ProjectOnHold })
	createTitledWorkOrder(company, "Waiting", testserver.SetProject(onHold.ID))
	createTitledWorkOrder(company, "Ready")

	assert.Equal(t, []string{"Ready"}, listTitles(company.Office, "projectStatus=planned,active"))
}

func TestSearchCoversTheProjectName(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	createTitledWorkOrder(company, "Worktop")
	createTitledWorkOrder(company, "Doors")

	assert.Equal(t, []string{"Worktop"}, listTitles(company.Office, "search=kitchen+workt"))
}

func TestSearchFollowsARenamedProject(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := createTitledWorkOrder(company, "Worktop")

	company.Office.Patch("/projects/"+workOrder.ProjectID.String(), testserver.JSON{"version": 1, "name": "Laurel Way"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Worktop"}, listTitles(company.Office, "search=laurel"))
}

func TestArchivedProjectsWorkOrdersAreListedOnlyByItsID(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	project := company.CreateProject(func(project *model.Project) { project.ArchivedAt = new(company.Server.Now()) })
	createTitledWorkOrder(company, "Worktop", testserver.SetProject(project.ID))

	assert.Empty(t, listTitles(company.Office, ""))
	assert.Equal(t, []string{"Worktop"}, listTitles(company.Office, "projectId="+project.ID.String()))
}

func TestFieldUserReadsOnlyAssignedWorkOrders(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	own := createTitledWorkOrder(company, "Own")
	sibling := createTitledWorkOrder(company, "Sibling", testserver.SetProject(own.ProjectID))
	company.CreateAssignment(company.Field, own, futureStart, futureEnd)

	assert.Equal(t, []string{"Own"}, listTitles(company.Field, ""))
	company.Field.Get(getPath(sibling.ID)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestCrewHasEachPersonsHours(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	company.CreateAssignment(company.Field, workOrder, pastStart, pastEnd)
	company.CreateTimeEntry(company.Admin, workOrder, pastStart, "2026-06-12T10:00:00-04:00")

	expected := []openapi.WorkOrderCrewMember{
		{ID: company.Admin.ID, Name: "Ada Admin", AssignedSeconds: new(int64(0)), WorkedSeconds: new(int64(3600))},
		{ID: company.Field.ID, Name: "Finn Field", AssignedSeconds: new(int64(3 * 3600)), WorkedSeconds: new(int64(0))},
	}
	assert.Equal(t, expected, getWorkOrder(company.Office, workOrder.ID).Crew)
}

func TestCrewSaysWhoseTimerIsRunning(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	company.CreateTimeEntry(company.Admin, workOrder, pastStart, pastEnd)
	company.CreateTimeEntry(company.Field, workOrder, pastStart, pastEnd, testserver.MarkRunning)

	crew := getWorkOrder(company.Office, workOrder.ID).Crew

	require.Len(t, crew, 2)
	assert.Nil(t, crew[0].HasRunningTimer)
	assert.Equal(t, new(true), crew[1].HasRunningTimer)
}

func TestFieldUserSeesTheCrewWithoutHours(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	company.CreateAssignment(company.Field, workOrder, pastStart, pastEnd)

	response := company.Field.Get(getPath(workOrder.ID))

	assert.Contains(t, string(response.Body), "Finn Field")
	assert.NotContains(t, string(response.Body), "Seconds")
}

func TestFieldUserDoesNotSeeWhoseTimerIsRunning(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := createScheduledWorkOrder(company)
	company.CreateTimeEntry(company.Admin, workOrder, pastStart, pastEnd, testserver.MarkRunning)

	response := company.Field.Get(getPath(workOrder.ID)).RequireStatus(http.StatusOK)

	assert.NotContains(t, string(response.Body), "hasRunningTimer")
}
