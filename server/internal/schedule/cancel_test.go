package schedule_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/access"
	"crewsquare/internal/live"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/schedule"
	"crewsquare/internal/testserver"
)

func buildReassignment(user *testserver.User) testserver.JSON {
	return testserver.JSON{"id": uuid.New(), "version": 1, "employeeId": user.ID}
}

func (f fixture) buildCaller(t *testing.T) access.Caller {
	location, err := localdate.LoadLocation(f.TimeZone)
	require.NoError(t, err)
	return access.Caller{EmployeeID: f.Office.ID, CompanyID: f.ID, Role: model.RoleOffice, Company: f.Company.Company, Location: location}
}

func TestDeletingAnAssignmentTwiceCancelsItWithOneNotice(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "16T09:00", "16T12:00")

	f.Office.Delete(buildPath(assignment.ID) + "?version=1").RequireStatus(http.StatusNoContent)
	f.Office.Delete(buildPath(assignment.ID) + "?version=1").RequireStatus(http.StatusNoContent)

	assert.Equal(t, openapi.AssignmentStatusCancelled, f.getAssignment(assignment.ID).Status)
	assert.Equal(t, []string{"Job cancelled: Fit units, Tue Jun 16, 9:00 AM"}, f.Field.ListNoticeTexts())
}

func TestCancellationOfAPastAssignmentSendsANotice(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "12T09:00", "12T12:00")

	f.Office.Delete(buildPath(assignment.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Job cancelled: Fit units, Fri Jun 12, 9:00 AM"}, f.Field.ListNoticeTexts())
}

func TestCancellationRefreshesTheEmployeesJobs(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "16T09:00", "16T12:00")
	socket := f.Field.Connect()

	f.Office.Delete(buildPath(assignment.ID)).RequireStatus(http.StatusNoContent)

	assert.Contains(t, socket.WaitForTopic(live.Jobs).Topics, live.Assignments)
}

func TestCancellingTheLastAssignmentReopensTheWorkOrder(t *testing.T) {
	f := newFixture(t)
	assignment := f.postAssignment(f.Field, "16T09:00", "16T12:00")

	f.Office.Delete(buildPath(assignment.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, model.WorkOrderOpen, f.getWorkOrderStatus())
}

func TestWorkOrderStaysScheduledWhileAnotherAssignmentIsActive(t *testing.T) {
	f := newFixture(t)
	assignment := f.postAssignment(f.Field, "16T09:00", "16T12:00")
	f.postAssignment(f.Field, "17T09:00", "17T12:00")

	f.Office.Delete(buildPath(assignment.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, model.WorkOrderScheduled, f.getWorkOrderStatus())
}

func TestWorkOrderWithTimeIsInProgressWithoutAnAssignment(t *testing.T) {
	f := newFixture(t)
	assignment := f.postAssignment(f.Field, "16T09:00", "16T12:00")
	f.CreateTimeEntry(f.Field, f.workOrder, formatInstant("15T09:00"), formatInstant("15T10:00"))

	f.Office.Delete(buildPath(assignment.ID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, model.WorkOrderInProgress, f.getWorkOrderStatus())
}

func TestCancellationOfAnEarlierVersionIsStale(t *testing.T) {
	f := newFixture(t)
	path := buildPath(f.insertAssignment(f.Field, "16T09:00", "16T12:00").ID)
	f.Admin.Patch(path, buildMove(1, "17T09:00", "17T12:00")).RequireStatus(http.StatusOK)

	f.Office.Delete(path+"?version=1").RequireProblem(http.StatusConflict, "stale_version")
}

func TestReassignmentCancelsTheAssignmentAndCreatesAnotherInItsWindow(t *testing.T) {
	f := newFixture(t)
	original := f.insertAssignment(f.Field, "16T09:00", "16T12:00")

	actual := testserver.Decode[openapi.Assignment](f.Office.Post(buildPath(original.ID)+"/reassign", buildReassignment(f.Office)))

	assert.Equal(t, openapi.AssignmentStatusCancelled, f.getAssignment(original.ID).Status)
	assert.Equal(t, []any{f.Office.ID, f.workOrder.ID, original.StartAt, original.EndAt}, []any{actual.EmployeeID, actual.WorkOrderID, actual.Start, actual.End})
}

func TestReassignmentSendsBothNoticesOnceWhenReplayed(t *testing.T) {
	f := newFixture(t)
	second := f.CreateUser("Jess Tran", model.RoleField)
	path, body := buildPath(f.insertAssignment(f.Field, "16T09:00", "16T12:00").ID)+"/reassign", buildReassignment(second)

	f.Office.Post(path, body).RequireStatus(http.StatusCreated)
	f.Office.Post(path, body).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"Job cancelled: Fit units, Tue Jun 16, 9:00 AM"}, f.Field.ListNoticeTexts())
	assert.Equal(t, []string{"New job: Fit units, Tue Jun 16, 9:00 AM"}, second.ListNoticeTexts())
}

func TestRefusedReassignmentKeepsTheOriginal(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "16T09:00", "16T12:00")
	f.insertAssignment(f.Office, "16T11:00", "16T13:00")

	f.Office.Post(buildPath(assignment.ID)+"/reassign", buildReassignment(f.Office)).RequireProblem(http.StatusConflict, "assignment_overlap")

	assert.Equal(t, openapi.AssignmentStatusAssigned, f.getAssignment(assignment.ID).Status)
	assert.Empty(t, f.Field.ListNoticeTexts())
}

func TestSecondOfTwoSimultaneousReassignmentsIsStale(t *testing.T) {
	f := newFixture(t)
	path := buildPath(f.insertAssignment(f.Field, "16T09:00", "16T12:00").ID) + "/reassign"
	schedulers := []*testserver.User{f.Office, f.Admin}

	statuses := testserver.RunConcurrently(2, func(index int) int { return schedulers[index].Post(path, buildReassignment(schedulers[index])).Status })

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
}

func TestReassignmentToTheSameEmployeeIsRefused(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "16T09:00", "16T12:00")

	f.Office.Post(buildPath(assignment.ID)+"/reassign", buildReassignment(f.Field)).RequireFieldError("employeeId", "invalid")
}

func TestEmployeeCountsTheAssignmentsThatDeactivationCancels(t *testing.T) {
	f := newFixture(t)
	f.insertAssignment(f.Field, "15T09:00", "15T17:00")
	f.insertAssignment(f.Field, "16T09:00", "16T12:00")
	f.insertAssignment(f.Field, "17T09:00", "17T12:00", testserver.CancelAssignment)
	f.insertAssignment(f.Office, "16T09:00", "16T12:00")

	actual := testserver.Decode[openapi.Employee](f.Admin.Get("/employees/" + f.Field.ID.String()))

	assert.Equal(t, new(1), actual.FutureAssignmentCount)
}

func TestDeactivationCancelsOnlyTheEmployeesFutureAssignments(t *testing.T) {
	f := newFixture(t)
	started, colleagueAssignment := f.insertAssignment(f.Field, "15T09:00", "15T17:00"), f.insertAssignment(f.Office, "16T09:00", "16T12:00")
	f.insertAssignment(f.Field, "16T09:00", "16T12:00")

	f.Admin.Patch("/employees/"+f.Field.ID.String(), testserver.JSON{"version": 1, "active": false}).RequireStatus(http.StatusOK)

	actual := testserver.Decode[openapi.AssignmentList](f.Office.Get("/assignments"))
	assert.Equal(t, []uuid.UUID{started.ID, colleagueAssignment.ID}, listAssignmentIDs(actual.Items))
}

func TestCancelFutureForWorkOrdersSendsOneNoticeAnEmployee(t *testing.T) {
	f := newFixture(t)
	f.insertAssignment(f.Field, "15T09:00", "15T17:00")
	f.insertAssignment(f.Field, "16T09:00", "16T12:00")
	f.insertAssignment(f.Field, "17T09:00", "17T12:00")

	require.NoError(t, schedule.CancelFutureForWorkOrders(f.Server.DB, f.buildCaller(t), []uuid.UUID{f.workOrder.ID}))

	assert.Equal(t, []string{"Job cancelled: Fit units, Tue Jun 16, 9:00 AM (and 1 more)"}, f.Field.ListNoticeTexts())
}

func TestNotifyUpcomingCrewLeavesOutThoseWhoHaveFinished(t *testing.T) {
	f := newFixture(t)
	f.insertAssignment(f.Field, "15T09:00", "15T17:00")
	f.insertAssignment(f.Office, "15T09:00", "15T11:00")

	require.NoError(t, schedule.NotifyUpcomingCrew(f.Server.DB, f.buildCaller(t), f.workOrder))

	assert.Equal(t, []string{"Job details changed: Fit units, Mon Jun 15, 9:00 AM"}, f.Field.ListNoticeTexts())
	assert.Empty(t, f.Office.ListNoticeTexts())
}
