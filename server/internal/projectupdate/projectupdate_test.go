package projectupdate_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/projectupdate"
	"crewsquare/internal/testserver"
)

func TestReplayedUpdateIsStoredOnceWithTheDevicesTime(t *testing.T) {
	f := newFixture(t)
	fields := testserver.JSON{"id": uuid.New(), "createdAt": "2026-06-14T15:04:05-04:00"}

	f.createUpdate(f.Field, fields)
	actual := f.createUpdate(f.Field, fields)

	assert.Equal(t, testserver.ParseInstant("2026-06-14T15:04:05-04:00"), actual.CreatedAt)
	assert.Equal(t, 1, f.Server.CountRows("updates"))
}

func TestFutureDeviceTimeBecomesTheServersTime(t *testing.T) {
	f := newFixture(t)

	actual := f.createUpdate(f.Field, testserver.JSON{"createdAt": "2030-01-01T00:00:00Z"})

	assert.Equal(t, f.Server.Now(), actual.CreatedAt)
}

func TestUpdateNeedsTextOrAPhoto(t *testing.T) {
	f := newFixture(t)

	f.sendUpdate(f.Field, testserver.JSON{"text": " "}).RequireFieldError("text", "required")
	f.sendUpdate(f.Field, testserver.JSON{"text": nil, "photoCount": 1}).RequireStatus(http.StatusCreated)
}

func TestWorkOrderMustBeInTheProject(t *testing.T) {
	f := newFixture(t)

	f.sendUpdate(f.Office, testserver.JSON{"projectId": f.CreateProject().ID}).RequireFieldError("workOrderId", "invalid")
}

func TestFieldUserCannotPostToAnotherJob(t *testing.T) {
	f := newFixture(t)

	f.sendUpdate(f.Field, testserver.JSON{"workOrderId": f.createSiblingWorkOrder().ID}).RequireProblem(http.StatusForbidden, "forbidden")
	f.sendUpdate(f.Field, testserver.JSON{"projectId": f.CreateProject().ID, "workOrderId": nil}).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestUpdateAndPhotoOfACancelledJobAreKept(t *testing.T) {
	f := newFixture(t)
	f.CancelStoredAssignment(f.assignment)

	update := f.createUpdate(f.Field, nil)
	uploadPhoto(f.Field, update, uuid.New()).RequireStatus(http.StatusCreated)

	assert.Len(t, getUpdate(f.Office, update).PhotoUrls, 1)
}

func TestUpdateAndPhotoOfAnArchivedProjectAreKept(t *testing.T) {
	f := newFixture(t)
	f.Admin.Delete("/projects/" + f.workOrder.ProjectID.String()).RequireStatus(http.StatusOK)

	update := f.createUpdate(f.Field, nil)
	uploadPhoto(f.Field, update, uuid.New()).RequireStatus(http.StatusCreated)

	assert.Len(t, getUpdate(f.Office, update).PhotoUrls, 1)
}

func (f fixture) createMixedFeed() {
	f.createUpdate(f.Office, testserver.JSON{"text": "own"})
	f.createUpdate(f.Office, testserver.JSON{"text": "sibling", "workOrderId": f.createSiblingWorkOrder().ID})
	f.createUpdate(f.Office, testserver.JSON{"text": "project", "workOrderId": nil})
	f.createUpdate(f.Office, testserver.JSON{"text": "unrelated", "projectId": f.CreateProject().ID, "workOrderId": nil})
}

func TestProjectFeedListsEveryWorkOrderNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.createMixedFeed()

	assert.Equal(t, []string{"project", "sibling", "own"}, listTexts(f.Office, "?projectId="+f.workOrder.ProjectID.String()))
}

func TestUnfilteredFeedNamesEachUpdatesProject(t *testing.T) {
	f := newFixture(t)
	f.createUpdate(f.Field, nil)
	otherProject := f.CreateProject(func(row *model.Project) { row.Name = "Harbor Dental" })
	f.createUpdate(f.Office, testserver.JSON{"projectId": otherProject.ID, "workOrderId": nil})

	actual := testserver.Decode[openapi.UpdateList](f.Office.Get("/updates")).Items

	require.Len(t, actual, 2)
	assert.Equal(t, "Harbor Dental", actual[0].ProjectName)
}

func TestWorkOrderFeedIncludesUpdatesAboutTheWholeProject(t *testing.T) {
	f := newFixture(t)
	f.createMixedFeed()

	assert.Equal(t, []string{"project", "own"}, listTexts(f.Office, "?workOrderId="+f.workOrder.ID.String()))
}

func TestFieldUserListsOnlyTheUpdatesOfTheirJobs(t *testing.T) {
	f := newFixture(t)
	f.createMixedFeed()

	assert.Equal(t, []string{"project", "own"}, listTexts(f.Field, ""))
}

func TestLoaderReturnsTheLatestTenUpdatesOfAFeed(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		f.createUpdate(f.Field, nil)
	}
	f.createMixedFeed()

	actual, err := projectupdate.LoadRecentByWorkOrder(f.Server.DB, []uuid.UUID{f.workOrder.ID})

	require.NoError(t, err)
	require.Len(t, actual[f.workOrder.ID], 10)
	assert.Equal(t, []string{"project", "own", "Units are in"}, getTexts(actual[f.workOrder.ID][:3]))
}

func TestOfficeUpdateReachesTheCrewLive(t *testing.T) {
	f := newFixture(t)
	socket := f.Field.Connect()

	f.createUpdate(f.Office, testserver.JSON{"workOrderId": nil})

	assert.Contains(t, socket.WaitForTopic(live.Updates).Topics, live.Jobs)
}

func TestOnlyTheAuthorEditsAnUpdate(t *testing.T) {
	f := newFixture(t)
	update, patch := f.createUpdate(f.Field, nil), testserver.JSON{"version": 1, "text": "Corrected"}

	f.Admin.Patch(getPath(update), patch).RequireProblem(http.StatusForbidden, "forbidden")

	assert.Equal(t, "Corrected", testserver.Decode[openapi.Update](f.Field.Patch(getPath(update), patch)).Text)
}

func TestFieldUserDeletesOnlyTheirOwnUpdates(t *testing.T) {
	f := newFixture(t)

	f.Field.Delete(getPath(f.createUpdate(f.Office, nil))).RequireProblem(http.StatusForbidden, "forbidden")
	f.Field.Delete(getPath(f.createUpdate(f.Field, nil))).RequireStatus(http.StatusNoContent)
}

func TestDeletingAnAuthorArchivesThem(t *testing.T) {
	f := newFixture(t)
	f.createUpdate(f.Office, nil)

	actual := f.Admin.DeleteRecord("/employees/" + f.Office.ID.String())

	assert.Equal(t, openapi.DeleteResultOutcomeArchived, actual)
}
