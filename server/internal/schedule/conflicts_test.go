package schedule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/testserver"
)

func TestOverlapNamesTheOtherJobAndItsWindow(t *testing.T) {
	f := newFixture(t)
	f.insertAssignment(f.Field, "16T09:00", "16T12:00")

	problem := f.Office.Post("/assignments", f.buildAssignment(f.Field, "16T11:00", "16T13:00")).RequireProblem(http.StatusConflict, "assignment_overlap")

	expected := testserver.JSON{
		"employeeId": f.Field.ID.String(), "employeeName": "Finn Field", "workOrderTitle": "Fit units",
		"start": "2026-06-16T13:00:00Z", "end": "2026-06-16T16:00:00Z",
	}
	assert.Equal(t, []any{expected}, problem["conflicts"])
}

func TestOverlapIsSavedOnceConfirmed(t *testing.T) {
	f := newFixture(t)
	f.insertAssignment(f.Field, "16T09:00", "16T12:00")
	body := f.buildAssignment(f.Field, "16T11:00", "16T13:00")
	f.Office.Post("/assignments", body).RequireProblem(http.StatusConflict, "assignment_overlap")

	f.Office.Post("/assignments", confirmOverlap(body)).RequireStatus(http.StatusCreated)

	assert.Equal(t, 2, f.Server.CountRows("assignments"))
}

func TestWindowsThatTouchDoNotConflict(t *testing.T) {
	f := newFixture(t)
	f.insertAssignment(f.Field, "16T09:00", "16T12:00")

	f.Office.Post("/assignments", f.buildAssignment(f.Field, "16T12:00", "16T13:00")).RequireStatus(http.StatusCreated)
	f.Office.Post("/assignments", f.buildAssignment(f.Field, "16T08:00", "16T09:00")).RequireStatus(http.StatusCreated)
}

func TestCancelledAssignmentDoesNotConflict(t *testing.T) {
	f := newFixture(t)
	f.insertAssignment(f.Field, "16T09:00", "16T12:00", testserver.CancelAssignment)

	f.Office.Post("/assignments", f.buildAssignment(f.Field, "16T09:00", "16T12:00")).RequireStatus(http.StatusCreated)
}

func TestWindowsOfOneBatchConflictWithEachOther(t *testing.T) {
	f := newFixture(t)
	batch := f.buildBatch(buildBatchItem(f.Field, "16T09:00", "16T12:00"), buildBatchItem(f.Field, "16T11:00", "16T13:00"))

	f.Office.Post("/assignment-batches", batch).RequireProblem(http.StatusConflict, "assignment_overlap")
}

func TestTimeOffIsAConflict(t *testing.T) {
	f := newFixture(t)
	f.postTimeOff(f.Field, "2026-06-15", "2026-06-16")

	problem := f.Office.Post("/assignments", f.buildAssignment(f.Field, "16T21:00", "16T23:00")).RequireProblem(http.StatusConflict, "assignment_overlap")

	assert.Equal(t, "sick", problem["conflicts"].([]any)[0].(testserver.JSON)["timeOffType"])
}

func TestSecondOfTwoSimultaneousSchedulersGetsTheWarning(t *testing.T) {
	f := newFixture(t)
	schedulers := []*testserver.User{f.Office, f.Admin}
	bodies := []testserver.JSON{f.buildAssignment(f.Field, "16T09:00", "16T12:00"), f.buildAssignment(f.Field, "16T11:00", "16T13:00")}
	bodies[1]["workOrderId"] = f.CreateWorkOrder().ID

	statuses := testserver.RunConcurrently(2, func(index int) int { return schedulers[index].Post("/assignments", bodies[index]).Status })

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
}
