package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

func (f *fixture) insertBreak(entryID uuid.UUID, start, end string, extras ...JSON) testserver.Response {
	body := JSON{"id": uuid.New(), "version": f.getEntry(entryID).Version, "start": toInstant(start), "end": toInstant(end), "editReason": "Lunch"}
	return f.Admin.Post(getEntryPath(entryID)+"/breaks", mergeJSON(body, extras))
}

func (f *fixture) stopForgottenTimer(entryID uuid.UUID, end string) testserver.Response {
	return f.Admin.Post(getEntryPath(entryID)+"/stop", JSON{"end": toInstant(end), "editReason": "Forgot to finish"})
}

func TestAdminEditNeedsAReason(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("08:00", "11:00")

	f.patchEntry(f.Admin, timerID, JSON{"end": toInstant("10:00"), "editReason": nil, "note": "Not a reason"}).RequireFieldError("editReason", "required")
	f.Admin.Delete(getEntryPath(timerID)).RequireFieldError("editReason", "required")
}

func TestAdminEditShowsWhoAndWhy(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("08:00", "11:00")

	f.setEndAsAdmin(timerID, "10:00")

	entry := f.getEntry(timerID)
	assert.Equal(t, []string{"admin_edit", "Ada Admin", "Left early"}, []string{string(entry.Source), *entry.EditedByName, entry.EditReason})
}

func TestAdminEditNotifiesTheEmployee(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("08:00", "11:00")

	f.setEndAsAdmin(timerID, "10:00")

	assert.Equal(t, []string{"Ada Admin changed your time on Mon Jun 15: Left early"}, f.Field.ListNoticeTexts())
}

func TestApprovedEntryStaysApprovedAfterAnAdminsEdit(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("08:00", "11:00")
	f.approveEntry(timerID)

	f.setEndAsAdmin(timerID, "10:00")

	f.requireEntries("08:00-10:00 approved")
}

func TestStaleEditGetsTheCurrentEntry(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "11:00")
	f.setEndAsAdmin(entryID, "10:00")

	problem := f.patchEntry(f.Admin, entryID, JSON{"version": 1, "end": toInstant("09:00")}).RequireProblem(http.StatusConflict, "stale_version")

	assert.EqualValues(t, 2, problem["current"].(JSON)["version"])
}

func TestEditToTheStoredValuesChangesNothing(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("08:00", "11:00")

	f.patchEntry(f.Admin, timerID, JSON{"version": 1, "end": toInstant("11:00")}).RequireStatus(http.StatusOK)

	assert.Empty(t, f.getChanges(timerID))
}

func TestAdminCannotClaimToBeOfflineForSomeoneElse(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "09:00")
	f.addManualEntry("09:00", "10:00")

	f.patchEntry(f.Admin, entryID, JSON{"end": toInstant("09:30"), "isOffline": true}).RequireProblem(http.StatusConflict, "entry_overlap")
}

func TestEditCanRemoveOneOfTwoOverlaps(t *testing.T) {
	f := newFixture(t)
	f.addManualEntry("07:00", "09:00")
	f.addManualEntry("10:00", "12:00")
	timerID := f.recordTimer("08:00", "11:00")

	f.setEndAsAdmin(timerID, "10:00")

	f.requireEntries("07:00-09:00 submitted overlap", "08:00-10:00 submitted overlap", "10:00-12:00 submitted")
}

func TestMovingAnEntryUpdatesBothWorkOrders(t *testing.T) {
	f := newFixture(t)
	otherWorkOrder := f.CreateWorkOrder()

	f.patchEntry(f.Admin, f.recordTimer("08:00", "11:00"), JSON{"workOrderId": otherWorkOrder.ID}).RequireStatus(http.StatusOK)

	assert.Equal(t, model.WorkOrderScheduled, f.getWorkOrderStatus())
	assert.Equal(t, model.WorkOrderInProgress, testserver.Reload[model.WorkOrder](f.Server, otherWorkOrder.ID).Status)
}

func TestEditingTheFirstDayStopsTheTimer(t *testing.T) {
	f := newFixture(t)
	f.setClock("02:00")
	timerID := f.startTimer("Sun 22:00")

	f.patchEntry(f.Admin, timerID, JSON{"start": toInstant("Sun 23:00")}).RequireStatus(http.StatusOK)

	f.requireEntries("Sun 23:00-00:00 submitted", "00:00-02:00 submitted")
}

func TestClosedPeriodLocksItsEntriesUntilReopened(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("Sun 08:00", "Sun 11:00")
	period := f.closeLastWeek()

	assert.True(t, f.getEntry(entryID).IsLocked)
	f.patchEntry(f.Admin, entryID, JSON{"start": toInstant("08:00"), "end": toInstant("11:00")}).RequireProblem(http.StatusConflict, "period_closed")
	f.deleteEntry(f.Admin, entryID).RequireProblem(http.StatusConflict, "period_closed")
	f.insertBreak(entryID, "Sun 09:00", "Sun 09:30").RequireProblem(http.StatusConflict, "period_closed")

	require.NoError(t, f.Server.DB.Model(&period).Update("status", model.PayPeriodReopened).Error)
	f.setEndAsAdmin(entryID, "Sun 10:00")
}

func TestEntryCannotMoveIntoAClosedPeriod(t *testing.T) {
	f := newFixture(t)
	f.closeLastWeek()

	f.patchEntry(f.Admin, f.addManualEntry("00:00", "02:00"), JSON{"start": toInstant("Sun 23:00")}).RequireProblem(http.StatusConflict, "period_closed")
}

func TestReplayedDeletionSendsOneNotice(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "11:00")
	f.deleteEntry(f.Admin, entryID)

	f.deleteEntry(f.Admin, entryID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Ada Admin deleted your time on Mon Jun 15: Mistake"}, f.Field.ListNoticeTexts())
}

func TestBreakSplitsAnEntryOnce(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("07:00", "12:00")
	fields := JSON{"id": uuid.New(), "version": f.getEntry(timerID).Version}

	f.insertBreak(timerID, "09:00", "09:30", fields).RequireStatus(http.StatusCreated)
	f.insertBreak(timerID, "09:00", "09:30", fields).RequireStatus(http.StatusCreated)

	f.requireEntries("07:00-09:00 submitted", "09:30-12:00 submitted")
}

func TestBreakMustLieInsideTheEntry(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("07:00", "11:00")

	f.insertBreak(timerID, "07:00", "08:00").RequireFieldError("start", "outside_entry")
	f.insertBreak(timerID, "10:00", "11:00").RequireFieldError("end", "outside_entry")
	f.insertBreak(timerID, "10:00", "09:00").RequireFieldError("end", "before_start")
}

func TestForgottenTimerStopsOnTheDayBefore(t *testing.T) {
	f := newFixture(t)
	f.startTimer("Sun 21:00")
	runningID := listEntries(f.Field, "")[1].ID

	f.stopForgottenTimer(runningID, "Sun 23:00").RequireStatus(http.StatusOK)

	f.requireEntries("Sun 21:00-Sun 23:00 submitted")
}

func TestReplayedStopOfAForgottenTimerSendsOneNotice(t *testing.T) {
	f := newFixture(t)
	f.startTimer("Sun 21:00")
	runningID := listEntries(f.Field, "")[1].ID
	f.stopForgottenTimer(runningID, "Sun 23:00").RequireStatus(http.StatusOK)

	f.stopForgottenTimer(runningID, "Sun 23:00").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Ada Admin stopped your timer on Sun Jun 14: Forgot to finish"}, f.Field.ListNoticeTexts())
}

func TestForgottenTimerNeedsAnEndThatItHasReached(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("08:00")

	f.stopForgottenTimer(timerID, "07:00").RequireFieldError("end", "before_start")
	f.stopForgottenTimer(timerID, "12:01").RequireFieldError("end", "in_future")
}

func TestEndedTimerCannotBeStopped(t *testing.T) {
	f := newFixture(t)

	f.stopForgottenTimer(f.recordTimer("08:00", "11:00"), "10:00").RequireProblem(http.StatusConflict, "timer_not_running")
}
