package timesheet_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/testserver"
	"crewsquare/internal/timesheet"
)

func TestScanSplitsARunningTimerAtMidnight(t *testing.T) {
	f := newFixture(t)
	f.startTimer("11:00")

	f.runScansAt("Tue 00:00")

	f.requireEntries("11:00-Tue 00:00 submitted", "Tue 00:00- running")
}

func TestSecondDaysEntryHasTheIDThatTheAppDerives(t *testing.T) {
	f := newFixture(t)

	f.sendAction("start", uuid.MustParse("0b9f6a52-7c1e-4d3a-9a55-2f1d8c6e4b70"), "Sun 22:00")

	assert.Equal(t, "372743b6-327a-5ee0-a4d3-454cadac0234", listEntries(f.Field, "")[1].ID.String())
}

func TestScanStopsATimerAtItsLimit(t *testing.T) {
	f := newFixture(t)
	f.startTimer("07:00")

	f.runScansAt("Tue 09:00")

	f.requireEntries("07:00-23:00 submitted auto_stopped")
}

func TestLateFinishUndoesAnAutoStop(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("11:00")
	f.runScansAt("Tue 09:00")
	f.requireEntries("11:00-Tue 00:00 submitted auto_stopped", "Tue 00:00-Tue 03:00 submitted auto_stopped")

	f.finishTimer(timerID, "15:00")

	f.requireEntries("11:00-15:00 submitted")
}

func TestFinishAtMidnightLeavesNoEmptyEntry(t *testing.T) {
	f := newFixture(t)
	f.setClock("20:00")
	timerID := f.startTimer("20:00")
	f.runScansAt("Tue 00:01")

	f.finishTimer(timerID, "Tue 00:00")

	f.requireEntries("20:00-Tue 00:00 submitted")
}

func TestConcurrentScansSplitOnce(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("11:00")
	f.setClock("Tue 00:01")

	failures := testserver.RunConcurrently(2, func(int) error { return timesheet.AdvanceTimers(t.Context(), f.Server.DB) })

	require.Equal(t, []error{nil, nil}, failures)
	f.requireEntries("11:00-Tue 00:00 submitted", "Tue 00:00- running")
	assert.Equal(t, 2, f.getEntry(timerID).Version)
}

func TestScanLeavesAnEditedTimerAlone(t *testing.T) {
	f := newFixture(t)
	f.setEndAsAdmin(f.startTimer("08:00"), "11:00")

	f.runScansAt("Tue 09:00")

	f.requireEntries("08:00-11:00 submitted")
}

func TestChangeOfTimeZoneDoesNotSplitATimerAgain(t *testing.T) {
	f := newFixture(t)
	timerID := f.startTimer("Sun 22:00")
	setTimeZone(t, f.Company, "America/Los_Angeles")

	f.finishTimer(timerID, "06:00")

	f.requireEntries("Sun 22:00-00:00 submitted", "00:00-06:00 submitted")
}
