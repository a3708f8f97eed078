package schedule_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/notification"
	"crewsquare/internal/openapi"
	"crewsquare/internal/schedule"
	"crewsquare/internal/testserver"
)

func acknowledgeFirstVersion(user *testserver.User, id uuid.UUID) testserver.Response {
	return user.Post(buildPath(id)+"/acknowledge", testserver.JSON{"version": 1})
}

func TestAcknowledgementKeepsTheVersion(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "16T09:00", "16T12:00")

	acknowledgeFirstVersion(f.Field, assignment.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, f.getAssignment(assignment.ID).Version)
}

func TestReplayedAcknowledgementSucceeds(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "16T09:00", "16T12:00")
	acknowledgeFirstVersion(f.Field, assignment.ID).RequireStatus(http.StatusNoContent)

	acknowledgeFirstVersion(f.Field, assignment.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, openapi.AssignmentStatusAcknowledged, f.getAssignment(assignment.ID).Status)
}

func TestLateAcknowledgementDoesNotCoverAMovedWindow(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "16T09:00", "16T12:00")
	f.Office.Patch(buildPath(assignment.ID), buildMove(1, "17T09:00", "17T12:00")).RequireStatus(http.StatusOK)

	acknowledgeFirstVersion(f.Field, assignment.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, openapi.AssignmentStatusAssigned, f.getAssignment(assignment.ID).Status)
}

func TestLateAcknowledgementDoesNotRestoreACancelledAssignment(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "16T09:00", "16T12:00", testserver.CancelAssignment)

	acknowledgeFirstVersion(f.Field, assignment.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, openapi.AssignmentStatusCancelled, f.getAssignment(assignment.ID).Status)
}

func TestOnlyTheAssignedEmployeeCanAcknowledge(t *testing.T) {
	f := newFixture(t)

	acknowledgeFirstVersion(f.Admin, f.insertAssignment(f.Field, "16T09:00", "16T12:00").ID).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestUnconfirmedNoticeBecomesUndeliveredAfterTheTimeout(t *testing.T) {
	f := newFixture(t)
	assignment := f.postAssignment(f.Field, "16T09:00", "16T12:00")
	assert.Equal(t, openapi.AssignmentDeliveryPending, *assignment.Delivery)

	f.Server.AdvanceTime(notification.ConfirmationTimeout)

	assert.Equal(t, openapi.AssignmentDeliveryUndelivered, *f.getAssignment(assignment.ID).Delivery)
}

func TestEmailedNoticeIsReportedAsEmailed(t *testing.T) {
	f := newFixture(t)
	assignment := f.postAssignment(f.Field, "16T09:00", "16T12:00")
	f.Server.AdvanceTime(notification.ConfirmationTimeout)

	require.NoError(t, notification.EmailUndelivered(t.Context(), f.Server.DB))

	assert.Equal(t, openapi.AssignmentDeliveryEmailed, *f.getAssignment(assignment.ID).Delivery)
}

func TestOneNoticeDeliversEveryAssignmentOfItsBatch(t *testing.T) {
	f := newFixture(t)
	body := f.buildBatch(buildBatchItem(f.Field, "16T08:00", "16T16:00"), buildBatchItem(f.Field, "17T08:00", "17T16:00"))
	batch := testserver.Decode[openapi.AssignmentBatch](f.Office.Post("/assignment-batches", body))

	f.Field.Post("/notifications/read", testserver.JSON{"throughSequence": 1}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, openapi.AssignmentDeliveryDelivered, *f.getAssignment(batch.Items[1].ID).Delivery)
}

func TestAcknowledgementProvesDelivery(t *testing.T) {
	f := newFixture(t)
	assignment := f.postAssignment(f.Field, "16T09:00", "16T12:00")

	acknowledgeFirstVersion(f.Field, assignment.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, openapi.AssignmentDeliveryDelivered, *f.getAssignment(assignment.ID).Delivery)
}

func TestAcknowledgementDoesNotProveDeliveryOfAWorkOrderChange(t *testing.T) {
	f := newFixture(t)
	assignment := f.postAssignment(f.Field, "16T09:00", "16T12:00")
	require.NoError(t, schedule.NotifyUpcomingCrew(f.Server.DB, f.buildCaller(t), f.workOrder))

	acknowledgeFirstVersion(f.Field, assignment.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, openapi.AssignmentDeliveryPending, *f.getAssignment(assignment.ID).Delivery)
}
