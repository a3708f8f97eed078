package schedule_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func buildBatchMove(assignment model.Assignment, start, end string) testserver.JSON {
	return lo.Assign(buildMove(assignment.Version, start, end), testserver.JSON{"id": assignment.ID})
}

func TestMoveSendsAChangeNotice(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "16T09:00", "16T12:00")

	f.Office.Patch(buildPath(assignment.ID), buildMove(1, "16T10:00", "16T13:00")).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Job moved: Fit units, Tue Jun 16, 10:00 AM – 1:00 PM"}, f.Field.ListNoticeTexts())
}

func TestMoveOfAPastAssignmentSendsANotice(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "12T09:00", "12T12:00")

	f.Office.Patch(buildPath(assignment.ID), buildMove(1, "12T10:00", "12T13:00")).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Job moved: Fit units, Fri Jun 12, 10:00 AM – 1:00 PM"}, f.Field.ListNoticeTexts())
}

func TestMoveResetsTheAcknowledgement(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "16T09:00", "16T12:00", func(row *model.Assignment) { row.Status = model.AssignmentAcknowledged })

	actual := testserver.Decode[openapi.Assignment](f.Office.Patch(buildPath(assignment.ID), buildMove(1, "17T09:00", "17T12:00")))

	assert.Equal(t, openapi.AssignmentStatusAssigned, actual.Status)
}

func TestMoveOntoAnotherAssignmentNeedsConfirmation(t *testing.T) {
	f := newFixture(t)
	f.insertAssignment(f.Field, "17T09:00", "17T12:00")
	path, move := buildPath(f.insertAssignment(f.Field, "16T09:00", "16T12:00").ID), buildMove(1, "17T11:00", "17T14:00")

	f.Office.Patch(path, move).RequireProblem(http.StatusConflict, "assignment_overlap")
	f.Office.Patch(path, confirmOverlap(move)).RequireStatus(http.StatusOK)
}

func TestStaleMoveReturnsTheServersVersion(t *testing.T) {
	f := newFixture(t)
	path := buildPath(f.insertAssignment(f.Field, "16T09:00", "16T12:00").ID)
	f.Admin.Patch(path, buildMove(1, "17T09:00", "17T12:00")).RequireStatus(http.StatusOK)

	problem := f.Office.Patch(path, buildMove(1, "18T09:00", "18T12:00")).RequireProblem(http.StatusConflict, "stale_version")

	assert.Equal(t, "2026-06-17T13:00:00Z", problem["current"].(testserver.JSON)["start"])
}

func TestQueuedMoveWhosePredictedVersionSomeoneElseTookIsStale(t *testing.T) {
	f := newFixture(t)
	path := buildPath(f.insertAssignment(f.Field, "16T09:00", "16T12:00").ID)
	f.Admin.Patch(path, buildMove(1, "17T09:00", "17T12:00")).RequireStatus(http.StatusOK)
	previous := testserver.JSON{"previousStart": formatInstant("18T09:00"), "previousEnd": formatInstant("18T12:00")}

	response := f.Office.Patch(path, lo.Assign(buildMove(2, "19T09:00", "19T12:00"), previous))

	response.RequireProblem(http.StatusConflict, "stale_version")
}

func TestReplayOfAMoveChangesNothing(t *testing.T) {
	f := newFixture(t)
	path, move := buildPath(f.insertAssignment(f.Field, "16T09:00", "16T12:00").ID), buildMove(1, "17T09:00", "17T12:00")
	f.Office.Patch(path, move).RequireStatus(http.StatusOK)

	actual := testserver.Decode[openapi.Assignment](f.Office.Patch(path, move))

	assert.Equal(t, 2, actual.Version)
	assert.Len(t, f.Field.ListNoticeTexts(), 1)
}

func TestCancelledAssignmentCannotBeMoved(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "16T09:00", "16T12:00", testserver.CancelAssignment)

	f.Office.Patch(buildPath(assignment.ID), buildMove(1, "17T09:00", "17T12:00")).RequireProblem(http.StatusConflict, "assignment_cancelled")
}

func TestShiftByOneDayDoesNotConflictWithTheWindowsThatItVacates(t *testing.T) {
	f := newFixture(t)
	moves := []testserver.JSON{
		buildBatchMove(f.insertAssignment(f.Field, "16T08:00", "16T16:00"), "17T08:00", "17T16:00"),
		buildBatchMove(f.insertAssignment(f.Field, "17T08:00", "17T16:00"), "18T08:00", "18T16:00"),
	}

	f.Office.Patch("/assignment-batches", testserver.JSON{"assignments": moves}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Job moved: Fit units, Wed Jun 17, 8:00 AM – 4:00 PM (and 1 more)"}, f.Field.ListNoticeTexts())
}

func TestShiftWithOneStaleAssignmentMovesNone(t *testing.T) {
	f := newFixture(t)
	first, second := f.insertAssignment(f.Field, "16T08:00", "16T16:00"), f.insertAssignment(f.Field, "17T08:00", "17T16:00")
	f.Admin.Patch(buildPath(second.ID), buildMove(1, "17T09:00", "17T16:00")).RequireStatus(http.StatusOK)
	moves := []testserver.JSON{buildBatchMove(first, "23T08:00", "23T16:00"), buildBatchMove(second, "24T08:00", "24T16:00")}

	f.Office.Patch("/assignment-batches", testserver.JSON{"assignments": moves}).RequireProblem(http.StatusConflict, "stale_version")

	assert.Equal(t, first.StartAt, f.getAssignment(first.ID).Start)
}

func TestShiftCannotNameAnotherCompanysAssignment(t *testing.T) {
	f := newFixture(t)
	moves := []testserver.JSON{buildBatchMove(f.insertAssignment(f.Field, "16T08:00", "16T16:00"), "17T08:00", "17T16:00")}

	response := f.Server.CreateCompany().Office.Patch("/assignment-batches", testserver.JSON{"assignments": moves})

	response.RequireProblem(http.StatusNotFound, "not_found")
}
