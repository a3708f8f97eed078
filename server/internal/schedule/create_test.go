package schedule_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func TestNewAssignmentPushesANoticeInTheCompanysZone(t *testing.T) {
	f := newFixture(t)
	socket := f.Field.Connect()

	assignment := f.postAssignment(f.Field, "16T09:00", "16T12:00")

	actual := socket.WaitForFrame("notification").Notification
	assert.Equal(t, "New job: Fit units, Tue Jun 16, 9:00 AM", actual.Text)
	assert.Equal(t, "jobs/"+assignment.ID.String(), actual.Link)
}

func TestNewAssignmentIsAnnouncedToOtherSchedulers(t *testing.T) {
	f := newFixture(t)
	socket := f.Admin.Connect()

	f.postAssignment(f.Field, "16T09:00", "16T12:00")

	assert.Contains(t, socket.WaitForTopic(live.Assignments).Topics, live.WorkOrders)
}

func TestNewAssignmentSchedulesTheWorkOrder(t *testing.T) {
	f := newFixture(t)

	f.postAssignment(f.Field, "16T09:00", "16T12:00")

	assert.Equal(t, model.WorkOrderScheduled, f.getWorkOrderStatus())
}

func TestAssignmentInThePastSendsANotice(t *testing.T) {
	f := newFixture(t)

	f.postAssignment(f.Field, "12T08:00", "12T12:00")

	assert.Equal(t, []string{"New job: Fit units, Fri Jun 12, 8:00 AM"}, f.Field.ListNoticeTexts())
}

func TestConcurrentCopiesOfACreateSaveAndNotifyOnce(t *testing.T) {
	f := newFixture(t)
	body := f.buildAssignment(f.Field, "16T09:00", "16T12:00")

	statuses := testserver.RunConcurrently(2, func(int) int { return f.Office.Post("/assignments", body).Status })

	assert.Equal(t, []int{http.StatusCreated, http.StatusCreated}, statuses)
	assert.Equal(t, 1, f.Server.CountRows("assignments"))
	assert.Len(t, f.Field.ListNoticeTexts(), 1)
}

func TestReplayOfACreateDoesNotRestoreACancelledAssignment(t *testing.T) {
	f := newFixture(t)
	body := f.buildAssignment(f.Field, "16T09:00", "16T12:00")
	created := testserver.Decode[openapi.Assignment](f.Office.Post("/assignments", body))
	f.Office.Delete(buildPath(created.ID)).RequireStatus(http.StatusNoContent)

	actual := testserver.Decode[openapi.Assignment](f.Office.Post("/assignments", body))

	assert.Equal(t, openapi.AssignmentStatusCancelled, actual.Status)
}

func TestWindowMustLieWithinOneLocalDay(t *testing.T) {
	f := newFixture(t)
	for _, test := range []struct{ name, start, end, expectedCode string }{
		{"ends at midnight", "2026-06-16T20:00:00-04:00", "2026-06-17T00:00:00-04:00", ""},
		{"crosses only the UTC midnight", "2026-06-17T19:00:00-04:00", "2026-06-17T21:00:00-04:00", ""},
		{"fills a 25-hour day", "2026-11-01T00:00:00-04:00", "2026-11-02T00:00:00-05:00", ""},
		{"lasts 24 hours of a 23-hour day", "2027-03-14T00:00:00-05:00", "2027-03-15T01:00:00-04:00", "crosses_midnight"},
		{"crosses midnight", "2026-06-18T22:00:00-04:00", "2026-06-19T00:00:01-04:00", "crosses_midnight"},
		{"is empty", "2026-06-18T09:00:00-04:00", "2026-06-18T09:00:00.5-04:00", "before_start"},
	} {
		t.Log(test.name)
		body := lo.Assign(f.buildAssignment(f.Field, "16T09:00", "16T12:00"), testserver.JSON{"start": test.start, "end": test.end})

		response := f.Office.Post("/assignments", body)

		if test.expectedCode == "" {
			response.RequireStatus(http.StatusCreated)
		} else {
			response.RequireFieldError("end", test.expectedCode)
		}
	}
}

func TestInactiveEmployeeCannotBeAssigned(t *testing.T) {
	f := newFixture(t)
	f.Admin.Patch("/employees/"+f.Field.ID.String(), testserver.JSON{"version": 1, "active": false}).RequireStatus(http.StatusOK)

	f.Office.Post("/assignments", f.buildAssignment(f.Field, "16T09:00", "16T12:00")).RequireProblem(http.StatusConflict, "employee_inactive")
}

func TestClosedWorkOrderCannotBeAssigned(t *testing.T) {
	f := newFixture(t)
	cancelledProject := f.CreateProject(func(row *model.Project) { row.Status = model.ProjectCancelled })
	archivedProject := f.CreateProject(func(row *model.Project) { row.ArchivedAt = new(f.Server.Now()) })
	for _, edit := range []func(*model.WorkOrder){
		func(row *model.WorkOrder) { row.ArchivedAt = new(f.Server.Now()) },
		testserver.SetProject(cancelledProject.ID),
		testserver.SetProject(archivedProject.ID),
	} {
		f.workOrder = f.CreateWorkOrder(edit)

		f.Office.Post("/assignments", f.buildAssignment(f.Field, "16T09:00", "16T12:00")).RequireProblem(http.StatusConflict, "work_order_closed")
	}
}

func TestAnotherCompanysEmployeeOrWorkOrderIsNotFound(t *testing.T) {
	f := newFixture(t)
	other := f.Server.CreateCompany()

	f.Office.Post("/assignments", f.buildAssignment(other.Field, "16T09:00", "16T12:00")).RequireProblem(http.StatusNotFound, "not_found")
	other.Office.Post("/assignments", f.buildAssignment(other.Field, "16T09:00", "16T12:00")).RequireProblem(http.StatusNotFound, "not_found")
}

func TestBatchSendsEachEmployeeOneNotice(t *testing.T) {
	f := newFixture(t)
	second := f.CreateUser("Jess Tran", model.RoleField)
	batch := f.buildBatch(
		buildBatchItem(f.Field, "17T08:00", "17T16:00"), buildBatchItem(f.Field, "16T08:00", "16T16:00"),
		buildBatchItem(f.Field, "18T08:00", "18T16:00"), buildBatchItem(second, "17T08:00", "17T16:00"),
	)

	actual := testserver.Decode[openapi.AssignmentBatch](f.Office.Post("/assignment-batches", batch))

	assert.Len(t, actual.Items, 4)
	assert.Equal(t, []string{"New job: Fit units, Tue Jun 16, 8:00 AM (and 2 more)"}, f.Field.ListNoticeTexts())
	assert.Equal(t, []string{"New job: Fit units, Wed Jun 17, 8:00 AM"}, second.ListNoticeTexts())
}

func TestBatchWithOneConflictSavesNothing(t *testing.T) {
	f := newFixture(t)
	f.insertAssignment(f.Field, "17T09:00", "17T12:00")
	batch := f.buildBatch(buildBatchItem(f.Office, "17T08:00", "17T16:00"), buildBatchItem(f.Field, "17T08:00", "17T16:00"))

	f.Office.Post("/assignment-batches", batch).RequireProblem(http.StatusConflict, "assignment_overlap")

	assert.Equal(t, 1, f.Server.CountRows("assignments"))
	assert.Equal(t, 0, f.Server.CountRows("notifications"))
}

func TestReplayOfABatchChangesNothing(t *testing.T) {
	f := newFixture(t)
	batch := f.buildBatch(buildBatchItem(f.Field, "16T08:00", "16T16:00"), buildBatchItem(f.Field, "17T08:00", "17T16:00"))
	expected := testserver.Decode[openapi.AssignmentBatch](f.Office.Post("/assignment-batches", batch))

	actual := testserver.Decode[openapi.AssignmentBatch](f.Office.Post("/assignment-batches", batch))

	assert.Equal(t, expected, actual)
	assert.Len(t, f.Field.ListNoticeTexts(), 1)
}

func TestBatchCannotTakeAnExistingAssignmentsID(t *testing.T) {
	f := newFixture(t)
	existing := f.insertAssignment(f.Field, "19T09:00", "19T12:00")
	duplicate := lo.Assign(buildBatchItem(f.Field, "17T08:00", "17T16:00"), testserver.JSON{"id": existing.ID})

	response := f.Office.Post("/assignment-batches", f.buildBatch(buildBatchItem(f.Field, "16T08:00", "16T16:00"), duplicate))

	response.RequireProblem(http.StatusConflict, "id_taken")
}
