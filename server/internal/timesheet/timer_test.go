package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

func TestSecondStartSubmitsTheFirstEntry(t *testing.T) {
	f := newFixture(t)
	f.startTimer("08:00")

	f.startTimer("10:00")

	f.requireEntries("08:00-10:00 submitted", "10:00- running")
}

func TestLaterArrivalIsNextWithinOneSecond(t *testing.T) {
	f := newFixture(t)
	f.startTimer("08:00")
	f.startTimer("08:00")

	lastID := f.startTimer("08:00")

	assert.EqualValues(t, model.EntryRunning, f.getEntry(lastID).Status)
}

func TestStopWaitsForItsStart(t *testing.T) {
	f := newFixture(t)
	timerID := uuid.New()
	f.finishTimer(timerID, "11:00")
	f.requireEntries()

	f.sendAction("start", timerID, "08:00").RequireStatus(http.StatusOK)

	f.requireEntries("08:00-11:00 submitted")
}

func TestFinishThatArrivesBeforeItsStartMarksTheWorkOrderDone(t *testing.T) {
	f := newFixture(t)
	timerID := uuid.New()
	f.finishTimer(timerID, "11:00", JSON{"markDone": true})

	f.sendAction("start", timerID, "08:00").RequireStatus(http.StatusOK)

	assert.Equal(t, model.WorkOrderDone, f.getWorkOrderStatus())
}

func TestConcurrentCopiesOfAStartMakeOneEntry(t *testing.T) {
	f := newFixture(t)
	timerID := uuid.New()

	statuses := testserver.RunConcurrently(4, func(int) int { return f.sendAction("start", timerID, "08:00").Status })

	assert.Equal(t, []int{200, 200, 200, 200}, statuses)
	f.requireEntries("08:00- running")
}

func TestConcurrentStartsLeaveTheLatestRunning(t *testing.T) {
	f := newFixture(t)
	starts := []string{"08:00", "09:00", "10:00"}

	testserver.RunConcurrently(len(starts), func(index int) uuid.UUID { return f.startTimer(starts[index]) })

	f.requireEntries("08:00-09:00 submitted", "09:00-10:00 submitted", "10:00- running")
}

func TestStartPutsTheWorkOrderAndItsProjectInProgress(t *testing.T) {
	f := newFixture(t)

	f.startTimer("08:00")

	assert.Equal(t, model.WorkOrderInProgress, f.getWorkOrderStatus())
	assert.Equal(t, model.ProjectActive, testserver.Reload[model.Project](f.Server, f.workOrder.ProjectID).Status)
}

func TestFirstTimeOnADoneWorkOrderMakesItsProjectActive(t *testing.T) {
	f := newFixture(t)
	f.Office.Patch("/work-orders/"+f.workOrder.ID.String(), JSON{"version": 1, "status": "done"}).RequireStatus(http.StatusOK)

	f.recordTimer("08:00", "11:00")

	assert.Equal(t, model.WorkOrderDone, f.getWorkOrderStatus())
	assert.Equal(t, model.ProjectActive, testserver.Reload[model.Project](f.Server, f.workOrder.ProjectID).Status)
}

func TestFirstTimeLeavesAProjectOnHold(t *testing.T) {
	f := newFixture(t)
	f.Office.Patch("/projects/"+f.workOrder.ProjectID.String(), JSON{"version": 1, "status": "on_hold"}).RequireStatus(http.StatusOK)

	f.startTimer("08:00")

	assert.Equal(t, model.ProjectOnHold, testserver.Reload[model.Project](f.Server, f.workOrder.ProjectID).Status)
}

func TestFinishWhilePausedMarksTheWorkOrderDone(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("08:00")
	f.sendAction("pause", timerID, "10:00").RequireStatus(http.StatusOK)

	f.finishTimer(timerID, "11:00", JSON{"markDone": true})

	f.requireEntries("08:00-10:00 submitted")
	assert.Equal(t, model.WorkOrderDone, f.getWorkOrderStatus())
}

func TestReplayedFinishLeavesAReopenedWorkOrderOpen(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("08:00")
	f.finishTimer(timerID, "11:00", JSON{"markDone": true})
	require.NoError(t, f.Server.DB.Model(&f.workOrder).Update("status", model.WorkOrderInProgress).Error)

	f.finishTimer(timerID, "11:00", JSON{"markDone": true})

	assert.Equal(t, model.WorkOrderInProgress, f.getWorkOrderStatus())
}

func TestAnyoneCanTrackAnActivity(t *testing.T) {
	f := newFixture(t)

	timerID := f.startTimer("08:00", JSON{"workOrderId": nil, "activity": "supplier_run"})

	assert.EqualValues(t, "supplier_run", *f.getEntry(timerID).Activity)
}

func TestStartNeedsExactlyOneTarget(t *testing.T) {
	f := newFixture(t)

	f.sendAction("start", uuid.New(), "08:00", JSON{"workOrderId": nil}).RequireFieldError("workOrderId", "required")
	f.sendAction("start", uuid.New(), "08:00", JSON{"activity": "travel"}).RequireFieldError("activity", "invalid")
}

func TestOfficeUserTracksAnyWorkOrderWithoutAFlag(t *testing.T) {
	f := newFixture(t)
	timerID := uuid.New()

	f.Office.Post("/time-entries/start", JSON{"id": timerID, "workOrderId": f.workOrder.ID, "occurredAt": toInstant("08:00")}).RequireStatus(http.StatusOK)

	assert.Empty(t, f.getEntry(timerID).Flags)
}

func TestTimeOnAnArchivedWorkOrderIsKept(t *testing.T) {
	f := newFixture(t)
	f.Admin.Delete("/work-orders/" + f.workOrder.ID.String()).RequireStatus(http.StatusOK)

	f.recordTimer("08:00", "11:00")

	f.requireEntries("08:00-11:00 submitted")
}

func TestFieldUserCannotTrackAWorkOrderThatWasNeverTheirs(t *testing.T) {
	f := newFixture(t)

	f.sendAction("start", uuid.New(), "08:00", JSON{"workOrderId": f.CreateWorkOrder().ID}).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestAnotherCompanysWorkOrderIsNotFound(t *testing.T) {
	f := newFixture(t)
	workOrder := f.Server.CreateCompany().CreateWorkOrder()

	f.sendAction("start", uuid.New(), "08:00", JSON{"workOrderId": workOrder.ID}).RequireProblem(http.StatusNotFound, "not_found")
}

func TestSomeoneElsesTimerIDIsRefused(t *testing.T) {
	f := newFixture(t)
	body := JSON{"id": f.startTimer("08:00"), "occurredAt": toInstant("09:00"), "activity": "travel"}

	f.Admin.Post("/time-entries/start", body).RequireProblem(http.StatusConflict, "id_taken")
	f.Admin.Post("/time-entries/finish", body).RequireProblem(http.StatusForbidden, "forbidden")
	f.Server.CreateCompany().Admin.Post("/time-entries/pause", body).RequireProblem(http.StatusNotFound, "not_found")
	f.requireEntries("08:00- running")
}

func TestStopRefusesTheIDOfASecondDaysEntry(t *testing.T) {
	f := newFixture(t)
	f.startTimer("Sun 22:00")

	f.sendAction("finish", listEntries(f.Field, "")[1].ID, "09:00").RequireProblem(http.StatusConflict, "id_taken")
}

func TestTimerActionIsAnnouncedToTheOffice(t *testing.T) {
	f := newFixture(t)
	socket := f.Office.Connect()

	f.startTimer("08:00")

	assert.Contains(t, socket.WaitForTopic(live.TimeEntries).Topics, live.TimeEntries)
}

func TestEachEmployeeOfABatchReceivesTheEventOfTheirAction(t *testing.T) {
	f := newFixture(t)
	colleague := f.CreateUser("Cleo Colleague", model.RoleField)
	sockets := []testserver.Socket{f.Field.Connect(), colleague.Connect()}

	f.startTimer("08:00")
	colleague.Post("/time-entries/start", JSON{"id": uuid.New(), "activity": "travel", "occurredAt": toInstant("08:00")}).RequireStatus(http.StatusOK)

	for _, socket := range sockets {
		assert.Contains(t, socket.WaitForTopic(live.TimeEntries).Topics, live.TimeEntries)
	}
}

func TestDeactivationStopsTheRunningTimer(t *testing.T) {
	f := newFixture(t)
	f.startTimer("08:00")

	f.Admin.Patch("/employees/"+f.Field.ID.String(), JSON{"version": 1, "active": false}).RequireStatus(http.StatusOK)

	f.requireEntries("08:00-12:00 submitted")
}
