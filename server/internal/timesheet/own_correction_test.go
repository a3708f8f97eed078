package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
)

func TestChangingTheTimesOfATimerEntryFlagsIt(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("08:00", "11:00")

	f.patchEntry(f.Field, timerID, JSON{"start": toInstant("07:30")}).RequireStatus(http.StatusOK)

	f.requireEntries("07:30-11:00 submitted employee_edited")
}

func TestOwnCorrectionSendsNoNotice(t *testing.T) {
	f := newFixture(t)

	f.patchEntry(f.Field, f.recordTimer("08:00", "11:00"), JSON{"start": toInstant("07:30")}).RequireStatus(http.StatusOK)

	assert.Empty(t, f.Field.ListNoticeTexts())
}

func TestChangingOnlyTheNoteAddsNoFlag(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("08:00", "11:00")

	f.patchEntry(f.Field, timerID, JSON{"note": "Waited for the plumber", "editReason": nil}).RequireStatus(http.StatusOK)

	f.requireEntries("08:00-11:00 submitted")
	assert.Equal(t, "Waited for the plumber", f.getEntry(timerID).Note)
}

func TestChangingAManualEntryAddsNoFlag(t *testing.T) {
	f := newFixture(t)

	f.patchEntry(f.Field, f.addManualEntry("08:00", "11:00"), JSON{"end": toInstant("10:00")}).RequireStatus(http.StatusOK)

	f.requireEntries("08:00-10:00 submitted")
}

func TestChangingTheTimesThatAnAdminSetFlagsTheEntry(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "11:00")
	f.setEndAsAdmin(entryID, "10:00")

	f.patchEntry(f.Field, entryID, JSON{"end": toInstant("11:00")}).RequireStatus(http.StatusOK)

	f.requireEntries("08:00-11:00 submitted employee_edited")
}

func TestOwnCorrectionNeedsANote(t *testing.T) {
	f := newFixture(t)

	f.patchEntry(f.Field, f.recordTimer("08:00", "11:00"), JSON{"end": toInstant("10:00"), "editReason": nil}).RequireFieldError("editReason", "required")
}

func TestApprovedEntryIsLockedForTheEmployee(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("08:00", "11:00")
	f.approveEntry(timerID)

	f.patchEntry(f.Field, timerID, JSON{"end": toInstant("10:00")}).RequireProblem(http.StatusConflict, "entry_approved")
	f.deleteEntry(f.Field, timerID).RequireProblem(http.StatusConflict, "entry_approved")
}

func TestOfflineCorrectionWinsOverAnApproval(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "11:00")
	f.approveEntry(entryID)

	f.patchEntry(f.Field, entryID, JSON{"version": 1, "end": toInstant("10:00"), "isOffline": true}).RequireStatus(http.StatusOK)

	f.requireEntries("08:00-10:00 submitted changed_after_review")
}

func TestOfflineDeletionWinsOverAnApproval(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "11:00")
	f.approveEntry(entryID)

	f.Field.Delete(getEntryPath(entryID) + "?editReason=Mistake&isOffline=true").RequireStatus(http.StatusNoContent)

	f.requireEntries()
}

func TestOfficeIsNotifiedOnceOfApprovedTimeThatWasDeletedOffline(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "11:00")
	f.approveEntry(entryID)

	for range 2 {
		f.Field.Delete(getEntryPath(entryID) + "?editReason=Mistake&isOffline=true").RequireStatus(http.StatusNoContent)
	}

	assert.Equal(t, []string{"Finn Field deleted their time on Mon Jun 15 after it was reviewed: Mistake"}, f.Admin.ListNoticeTexts())
}

func TestOfflineDeletionOfUnreviewedTimeSendsNoNotice(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "11:00")

	f.Field.Delete(getEntryPath(entryID) + "?editReason=Mistake&isOffline=true").RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.Admin.ListNoticeTexts())
}

func TestReplayFromTheQueueLeavesALaterCorrection(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "11:00")
	f.patchEntry(f.Field, entryID, JSON{"version": 1, "end": toInstant("10:00")}).RequireStatus(http.StatusOK)
	f.setEndAsAdmin(entryID, "09:00")

	f.patchEntry(f.Field, entryID, JSON{"version": 1, "end": toInstant("10:00"), "isOffline": true}).RequireStatus(http.StatusOK)

	f.requireEntries("08:00-09:00 submitted")
}

func TestOfflineCorrectionDoesNotRestoreADeletedEntry(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "11:00")
	f.deleteEntry(f.Admin, entryID)

	f.patchEntry(f.Field, entryID, JSON{"end": toInstant("10:00"), "isOffline": true}).RequireProblem(http.StatusConflict, "entry_deleted")
}

func TestCorrectionReachesADayThatTheScanHasNotMadeYet(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("11:00")
	f.setClock("Tue 08:00")

	f.deleteEntry(f.Field, uuid.NewSHA1(timerID, []byte("1"))).RequireStatus(http.StatusNoContent)

	f.requireEntries("11:00-Tue 00:00 submitted auto_stopped")
}

func TestDeletingTheOnlyEntryMakesTheWorkOrderScheduledAgain(t *testing.T) {
	f := newFixture(t)

	f.deleteEntry(f.Field, f.startTimer("08:00")).RequireStatus(http.StatusNoContent)

	assert.Equal(t, model.WorkOrderScheduled, f.getWorkOrderStatus())
}

func TestEntryCannotMoveToAWorkOrderThatWasNeverTheirs(t *testing.T) {
	f := newFixture(t)

	f.patchEntry(f.Field, f.recordTimer("08:00", "11:00"), JSON{"workOrderId": f.CreateWorkOrder().ID}).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestOnlyTheOwnerAndAnAdminChangeAnEntry(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "11:00")

	f.patchEntry(f.Office, entryID, JSON{"end": toInstant("10:00"), "isOffline": true}).RequireProblem(http.StatusForbidden, "forbidden")
	f.deleteEntry(f.CreateUser("Cleo Colleague", model.RoleField), entryID).RequireProblem(http.StatusForbidden, "forbidden")
	f.deleteEntry(f.Server.CreateCompany().Admin, entryID).RequireProblem(http.StatusNotFound, "not_found")
}
