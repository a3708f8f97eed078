package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestOfflineFinishWinsOverAnAdminsEnd(t *testing.T) {
	for _, end := range []string{"09:00", "11:00", "12:00"} {
		t.Run(end, func(t *testing.T) {
			f := newFixture(t)
			timerID := f.startTimer("08:00")
			f.setEndAsAdmin(timerID, "10:00")

			f.finishTimer(timerID, end)

			f.requireEntries("08:00-" + end + " submitted changed_after_review")
		})
	}
}

func TestHistoryKeepsTheAdminsVersion(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("08:00")
	f.setEndAsAdmin(timerID, "10:00")

	f.finishTimer(timerID, "11:00")

	changes := f.getChanges(timerID)
	last := changes[len(changes)-1]
	assert.Equal(t, []string{"synced", "10:00", "11:00"}, []string{string(last.Type), formatInstant(*last.Before.End), formatInstant(*last.After.End)})
}

func TestReplayedFinishLeavesAnAdminsCorrection(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("08:00", "11:00")
	f.setEndAsAdmin(timerID, "10:00")

	f.finishTimer(timerID, "11:00")

	f.requireEntries("08:00-10:00 submitted")
}

func TestFinishWhilePausedLeavesAnAdminsCorrection(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("08:00")
	f.sendAction("pause", timerID, "10:00")
	f.setEndAsAdmin(timerID, "10:30")

	f.finishTimer(timerID, "11:00")

	f.requireEntries("08:00-10:30 submitted")
}

func TestNextStartDoesNotExtendACorrectedEntry(t *testing.T) {
	f := newFixture(t)
	f.setEndAsAdmin(f.startTimer("08:00"), "10:00")

	f.startTimer("11:00")

	f.requireEntries("08:00-10:00 submitted", "11:00- running")
}

func TestNextStartTrimsACorrectedEntry(t *testing.T) {
	f := newFixture(t)
	f.setEndAsAdmin(f.startTimer("08:00"), "10:00")

	f.recordTimer("09:00", "11:00")

	f.requireEntries("08:00-09:00 submitted changed_after_review", "09:00-11:00 submitted")
}

func TestStopPastTheLimitLeavesAnAdminsEnd(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("08:00")
	f.setEndAsAdmin(timerID, "10:00")
	f.setClock("Tue 08:00")

	f.finishTimer(timerID, "Tue 08:00")

	f.requireEntries("08:00-10:00 submitted")
}

func TestLateStopBeforeACorrectedStartRestoresTheDevicesTimes(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("08:00")
	f.patchEntry(f.Admin, timerID, JSON{"start": toInstant("10:00")}).RequireStatus(http.StatusOK)

	f.finishTimer(timerID, "09:00")

	f.requireEntries("08:00-09:00 submitted changed_after_review")
}

func TestLateStopKeepsAnInsertedBreak(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("Sun 06:00")
	f.insertBreak(timerID, "Sun 12:00", "Sun 12:30").RequireStatus(http.StatusCreated)

	f.finishTimer(timerID, "Sun 15:00")

	f.requireEntries("Sun 06:00-Sun 12:00 submitted", "Sun 12:30-Sun 15:00 submitted changed_after_review")
}

func TestLateStopBeforeABreakRemovesThePartAfterIt(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("Sun 06:00")
	f.insertBreak(timerID, "Sun 12:00", "Sun 12:30").RequireStatus(http.StatusCreated)

	f.finishTimer(timerID, "Sun 12:15")

	f.requireEntries("Sun 06:00-Sun 12:00 submitted changed_after_review")
}

func TestLateStopAfterMidnightOverridesAnAdminsStopBeforeIt(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("Sun 22:00")
	f.stopForgottenTimer(timerID, "Sun 23:00").RequireStatus(http.StatusOK)

	f.finishTimer(timerID, "02:00")

	f.requireEntries("Sun 22:00-00:00 submitted changed_after_review", "00:00-02:00 submitted changed_after_review")
}

func TestRemovingAnApprovedDayFlagsTheRemainingOne(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("Sun 22:00", "02:00")
	f.approveEntry(listEntries(f.Field, "")[1].ID)

	f.sendAction("pause", timerID, "Sun 23:00")

	f.requireEntries("Sun 22:00-Sun 23:00 submitted changed_after_review")
}

func TestNoActionRestoresADeletedEntry(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("11:00")
	f.deleteEntry(f.Admin, timerID).RequireStatus(http.StatusNoContent)
	f.runScansAt("Tue 02:00")

	f.sendAction("start", timerID, "11:00").RequireStatus(http.StatusOK)
	f.finishTimer(timerID, "Tue 02:00")

	f.requireEntries()
}

func TestLateStopDoesNotRestoreADeletedSecondDay(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("Sun 22:00")
	entries := listEntries(f.Field, "")
	require.Len(t, entries, 2)
	f.deleteEntry(f.Admin, entries[1].ID).RequireStatus(http.StatusNoContent)

	f.finishTimer(timerID, "02:00")

	f.requireEntries("Sun 22:00-00:00 submitted")
}
