package schedule_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func TestListFiltersByLocalDates(t *testing.T) {
	f := newFixture(t)
	f.insertAssignment(f.Field, "15T22:00", "16T00:00")
	expected := f.insertAssignment(f.Field, "16T22:00", "17T00:00")
	f.insertAssignment(f.Field, "17T00:00", "17T02:00")

	actual := testserver.Decode[openapi.AssignmentList](f.Office.Get("/assignments?from=2026-06-16&to=2026-06-16"))

	assert.Equal(t, []uuid.UUID{expected.ID}, listAssignmentIDs(actual.Items))
}

func TestListContinuesAfterItsCursor(t *testing.T) {
	f := newFixture(t)
	expected := f.insertAssignment(f.Field, "17T09:00", "17T12:00")
	f.insertAssignment(f.Field, "16T09:00", "16T12:00")
	firstPage := testserver.Decode[openapi.AssignmentList](f.Office.Get("/assignments?limit=1"))

	actual := testserver.Decode[openapi.AssignmentList](f.Office.Get("/assignments?limit=1&cursor=" + firstPage.NextCursor.MustGet()))

	assert.Equal(t, []uuid.UUID{expected.ID}, listAssignmentIDs(actual.Items))
}

func TestListIncludesCancelledAssignmentsOnlyOnRequest(t *testing.T) {
	f := newFixture(t)
	f.insertAssignment(f.Field, "16T09:00", "16T12:00", testserver.CancelAssignment)

	assert.Empty(t, testserver.Decode[openapi.AssignmentList](f.Office.Get("/assignments")).Items)
	assert.Len(t, testserver.Decode[openapi.AssignmentList](f.Office.Get("/assignments?includeCancelled=true")).Items, 1)
}

func TestFieldUserListsOnlyTheirOwnActiveAssignments(t *testing.T) {
	f := newFixture(t)
	expected := f.insertAssignment(f.Field, "16T09:00", "16T12:00")
	f.insertAssignment(f.Field, "17T09:00", "17T12:00", testserver.CancelAssignment)
	f.insertAssignment(f.Office, "16T09:00", "16T12:00")

	actual := testserver.Decode[openapi.AssignmentList](f.Field.Get("/assignments?includeCancelled=true"))

	assert.Equal(t, []uuid.UUID{expected.ID}, listAssignmentIDs(actual.Items))
}

func TestFieldUserCannotGetAColleaguesAssignment(t *testing.T) {
	f := newFixture(t)
	own, colleagueAssignment := f.insertAssignment(f.Field, "16T09:00", "16T12:00"), f.insertAssignment(f.Office, "16T09:00", "16T12:00")

	f.Field.Get(buildPath(own.ID)).RequireStatus(http.StatusOK)
	f.Field.Get(buildPath(colleagueAssignment.ID)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestAnotherCompanysAssignmentIsNotFound(t *testing.T) {
	f := newFixture(t)
	path, other := buildPath(f.insertAssignment(f.Field, "16T09:00", "16T12:00").ID), f.Server.CreateCompany()

	other.Office.Get(path).RequireProblem(http.StatusNotFound, "not_found")
	other.Office.Delete(path).RequireProblem(http.StatusNotFound, "not_found")
}
