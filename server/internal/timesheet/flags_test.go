package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func TestTimerLengthDecidesItsFlag(t *testing.T) {
	for end, expected := range map[string]string{
		"Sun 16:00": "Sun 04:00-Sun 16:00 submitted",
		"Sun 16:01": "Sun 04:00-Sun 16:01 submitted long_duration",
		"Sun 20:00": "Sun 04:00-Sun 20:00 submitted long_duration",
		"Sun 20:01": "Sun 04:00-Sun 20:00 submitted auto_stopped",
	} {
		t.Run(end, func(t *testing.T) {
			f := newFixture(t)

			f.recordTimer("Sun 04:00", end)

			f.requireEntries(expected)
		})
	}
}

func TestTimeOnAJobCancelledBeforeTheStartIsFlagged(t *testing.T) {
	f := newFixture(t)
	f.workOrder = f.CreateWorkOrder()
	f.CreateAssignment(f.Field, f.workOrder, toInstant("08:00"), toInstant("12:00"), testserver.CancelAssignment)

	f.recordTimer("08:00", "11:00")

	f.requireEntries("08:00-11:00 submitted unassigned")
}

func TestTimeOnAJobCancelledAfterTheStartIsNotFlagged(t *testing.T) {
	f := newFixture(t)
	f.workOrder = f.CreateWorkOrder()
	f.CreateAssignment(f.Field, f.workOrder, toInstant("08:00"), toInstant("12:00"), func(assignment *model.Assignment) {
		assignment.Status, assignment.CancelledAt = model.AssignmentCancelled, new(testserver.ParseInstant(toInstant("09:00")))
	})

	f.recordTimer("08:00", "11:00")

	f.requireEntries("08:00-11:00 submitted")
}

func TestTimeIsNotFlaggedWhileOneAssignmentIsActive(t *testing.T) {
	f := newFixture(t)
	f.CreateAssignment(f.Field, f.workOrder, toInstant("Sun 08:00"), toInstant("Sun 12:00"), testserver.CancelAssignment)

	f.recordTimer("08:00", "11:00")

	f.requireEntries("08:00-11:00 submitted")
}

// deleteNewWorkOrder returns the id of a work order that nothing depended on, so that it is gone.
func (f *fixture) deleteNewWorkOrder() uuid.UUID {
	id := uuid.New()
	f.Office.Post("/work-orders", JSON{
		"id": id, "projectId": f.workOrder.ProjectID, "title": "Survey",
		"plannedStart": toInstant("08:00"), "plannedEnd": toInstant("09:00"), "estimatedHours": 1,
	}).RequireStatus(http.StatusCreated)
	f.Office.Delete("/work-orders/" + id.String()).RequireStatus(http.StatusOK)
	return id
}

func TestTimerOnADeletedWorkOrderIsKeptAsOtherTime(t *testing.T) {
	f := newFixture(t)
	body := JSON{"id": uuid.New(), "workOrderId": f.deleteNewWorkOrder(), "occurredAt": toInstant("08:00")}

	actual := testserver.Decode[openapi.Timer](f.Office.Post("/time-entries/start", body))

	assert.Equal(t, new(openapi.ActivityOther), actual.Activity)
	assert.Equal(t, []openapi.TimeEntryFlag{model.FlagUnassigned}, actual.Flags)
}

func TestEntryOnADeletedWorkOrderIsKeptOnlyIfMadeOffline(t *testing.T) {
	f := newFixture(t)
	deletedTarget := JSON{"workOrderId": f.deleteNewWorkOrder()}

	f.postEntry(f.Office, "08:00", "09:00", deletedTarget).RequireProblem(http.StatusNotFound, "not_found")
	f.postEntry(f.Office, "08:00", "09:00", deletedTarget, JSON{"isOffline": true}).RequireStatus(http.StatusCreated)
}

func TestSkewedClockFlagsTheTimer(t *testing.T) {
	for name, testCase := range map[string]struct{ end, sentAt, expected string }{
		"sent 5 min behind":        {"11:00", "11:55", "08:00-11:00 submitted"},
		"sent 6 min behind":        {"11:00", "11:54", "08:00-11:00 submitted clock_skew"},
		"sent 6 min ahead":         {"11:00", "12:06", "08:00-11:00 submitted clock_skew"},
		"occurred 5 min from now":  {"12:05", "12:00", "08:00-12:05 submitted"},
		"occurred 6 min from now":  {"12:06", "12:00", "08:00-12:06 submitted clock_skew"},
		"stopped before the start": {"07:00", "12:00", "08:00-08:00 submitted clock_skew"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			f.finishTimer(f.startTimer("08:00"), testCase.end, JSON{"sentAt": toInstant(testCase.sentAt)})

			f.requireEntries(testCase.expected)
		})
	}
}

func TestStartSentFromASkewedClockFlagsTheTimer(t *testing.T) {
	f := newFixture(t)

	f.startTimer("08:00", JSON{"sentAt": toInstant("11:54")})

	f.requireEntries("08:00- running clock_skew")
}

func TestReplayFromASkewedClockAddsNoFlag(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("08:00", "11:00")

	f.finishTimer(timerID, "11:00", JSON{"sentAt": toInstant("Tue 11:00")})

	f.requireEntries("08:00-11:00 submitted")
}

func TestTimerStartedInTheFarFutureDoesNotBlockTodays(t *testing.T) {
	f := newFixture(t)
	f.finishTimer(f.startTimer("Fri 08:00"), "09:00")

	f.startTimer("09:00")

	f.requireEntries("09:00- running", "Fri 08:00-Fri 08:00 submitted clock_skew")
}

func TestTimerRunningInTheFarFutureLosesNoTimeOfToday(t *testing.T) {
	f := newFixture(t)
	f.startTimer("Fri 08:00")

	f.recordTimer("09:00", "11:00")

	f.requireEntries("09:00-11:00 submitted", "Fri 08:00- running clock_skew")
}

func TestTimerOverAManualEntryFlagsBoth(t *testing.T) {
	f := newFixture(t)
	f.addManualEntry("09:00", "10:00")

	f.recordTimer("08:00", "11:00")

	f.requireEntries("08:00-11:00 submitted overlap", "09:00-10:00 submitted overlap")
}

func TestTimerOverACorrectedEntryFlagsBoth(t *testing.T) {
	f := newFixture(t)
	f.setEndAsAdmin(f.recordTimer("08:00", "09:00"), "10:00")

	f.recordTimer("09:30", "11:00")

	f.requireEntries("08:00-10:00 submitted overlap", "09:30-11:00 submitted overlap")
}

func TestTimerThatEndsWhereAManualEntryStartsIsNotFlagged(t *testing.T) {
	f := newFixture(t)
	f.addManualEntry("09:00", "10:00")

	f.recordTimer("08:00", "09:00")

	f.requireEntries("08:00-09:00 submitted", "09:00-10:00 submitted")
}

func TestDeletingOneSideOfAnOverlapClearsTheFlag(t *testing.T) {
	f := newFixture(t)
	manualID := f.addManualEntry("09:00", "10:00")
	f.recordTimer("08:00", "11:00")

	f.deleteEntry(f.Field, manualID).RequireStatus(http.StatusNoContent)

	f.requireEntries("08:00-11:00 submitted")
}

func TestLateTimerInAClosedPeriodFlagsOnlyTheDayInIt(t *testing.T) {
	f := newFixture(t)
	f.closeLastWeek()

	f.recordTimer("Sun 22:00", "02:00")

	f.requireEntries("Sun 22:00-00:00 submitted period_closed", "00:00-02:00 submitted")
}

func TestLateStopThatChangesAPaidEntryIsFlagged(t *testing.T) {
	f := newFixture(t)
	timerID := f.recordTimer("Sun 08:00", "Sun 16:00")
	f.approveEntry(timerID)
	f.closeLastWeek()

	f.sendAction("pause", timerID, "Sun 12:00").RequireStatus(http.StatusOK)

	f.requireEntries("Sun 08:00-Sun 12:00 submitted changed_after_review period_closed")
}

func TestLateStopThatChangesNothingLeavesAPaidEntryAlone(t *testing.T) {
	f := newFixture(t)
	timerID := uuid.New()
	f.sendAction("pause", timerID, "Sun 12:00")
	f.sendAction("start", timerID, "Sun 08:00")
	f.approveEntry(timerID)
	f.closeLastWeek()

	f.finishTimer(timerID, "Sun 16:00")

	f.requireEntries("Sun 08:00-Sun 12:00 approved")
}
