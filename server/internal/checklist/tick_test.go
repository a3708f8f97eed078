package checklist_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

// buildTick returns a tick of the first step at a time of the server's day. The server's clock shows 12:00.
func (f fixture) buildTick(done bool, localTime string) testserver.JSON {
	return testserver.JSON{
		"id": uuid.New(), "workOrderId": f.workOrder.ID, "itemId": f.level.ID, "done": done, "occurredAt": "2026-06-15T" + localTime + ":00-04:00",
	}
}

func (f fixture) sendTick(user *testserver.User, tick testserver.JSON) {
	user.Post("/checklist-ticks", tick).RequireStatus(http.StatusCreated)
}

func TestTickRecordsWhoAndTheDevicesTime(t *testing.T) {
	f := newFixture(t)

	f.sendTick(f.Field, f.buildTick(true, "10:00"))

	actual := f.listItems()[0]
	assert.Equal(t, "Finn Field", actual.DoneBy.Name)
	assert.Equal(t, testserver.ParseInstant("2026-06-15T10:00:00-04:00"), *actual.DoneAt)
}

func TestLatestTickWinsWhateverTheOrderOfArrival(t *testing.T) {
	f := newFixture(t)

	f.sendTick(f.Office, f.buildTick(false, "11:00"))
	f.sendTick(f.Field, f.buildTick(true, "10:00"))

	assert.False(t, f.listItems()[0].Done)
}

func TestReplayDoesNotUndoALaterTickOfTheSameSecond(t *testing.T) {
	f := newFixture(t)
	firstTick := f.buildTick(true, "10:00")
	f.sendTick(f.Field, firstTick)
	f.sendTick(f.Field, f.buildTick(false, "10:00"))

	f.sendTick(f.Field, firstTick)

	assert.False(t, f.listItems()[0].Done)
}

func TestTickFromAClockThatRunsAheadCanBeUndone(t *testing.T) {
	f := newFixture(t)
	f.sendTick(f.Field, f.buildTick(true, "18:00"))

	f.sendTick(f.Office, f.buildTick(false, "12:00"))

	assert.False(t, f.listItems()[0].Done)
}

func TestTickCountsAfterTheAssignmentWasCancelled(t *testing.T) {
	f := newFixture(t, testserver.CancelAssignment)

	f.sendTick(f.Field, f.buildTick(true, "10:00"))

	assert.True(t, f.listItems()[0].Done)
}

func TestTickCountsAfterTheWorkOrderWasArchived(t *testing.T) {
	f := newFixture(t)
	f.Office.Delete("/work-orders/" + f.workOrder.ID.String()).RequireStatus(http.StatusOK)

	f.sendTick(f.Field, f.buildTick(true, "10:00"))

	assert.True(t, f.listItems()[0].Done)
}

func TestTickOfARemovedStepIsDropped(t *testing.T) {
	f := newFixture(t)
	f.saveSteps(2, f.fix).RequireStatus(http.StatusOK)

	f.sendTick(f.Field, f.buildTick(true, "10:00"))

	assert.Zero(t, f.Server.CountRows("checklist_ticks"))
}

func TestFieldUserNeverAssignedCannotTick(t *testing.T) {
	f := newFixture(t)

	f.CreateUser("Otto Other", model.RoleField).Post("/checklist-ticks", f.buildTick(true, "10:00")).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestTickDoesNotMakeTheOfficesFormStale(t *testing.T) {
	f := newFixture(t)

	f.sendTick(f.Field, f.buildTick(true, "10:00"))

	f.saveSteps(2, f.level).RequireStatus(http.StatusOK)
}
