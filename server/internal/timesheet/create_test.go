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

var offlineFields = JSON{"isOffline": true}

func TestManualEntryIsSubmitted(t *testing.T) {
	f := newFixture(t)

	entry := f.getEntry(f.addManualEntry("08:00", "10:00", JSON{"note": "Phone was flat"}))

	assert.Equal(t, []string{"manual", "submitted", "Phone was flat", "Fit units"}, []string{string(entry.Source), string(entry.Status), entry.Note, *entry.WorkOrderTitle})
}

func TestManualEntryPutsTheWorkOrderInProgress(t *testing.T) {
	f := newFixture(t)

	f.addManualEntry("08:00", "10:00")

	assert.Equal(t, model.WorkOrderInProgress, f.getWorkOrderStatus())
}

func TestManualEntryWithInvalidTimesIsRefused(t *testing.T) {
	for expectedCode, times := range map[string][2]string{
		"before_start":   {"10:00", "10:00"},
		"in_future":      {"11:00", "12:01"},
		"entry_too_long": {"Sun 08:00", "08:01"},
	} {
		t.Run(expectedCode, func(t *testing.T) {
			f := newFixture(t)

			f.postEntry(f.Field, times[0], times[1]).RequireFieldError("end", expectedCode)

			f.requireEntries()
		})
	}
}

func TestManualEntryCanLast24Hours(t *testing.T) {
	f := newFixture(t)

	f.addManualEntry("Sun 08:00", "08:00")

	f.requireEntries("Sun 08:00-08:00 submitted")
}

func TestManualEntryCannotOverlapAnother(t *testing.T) {
	f := newFixture(t)
	f.recordTimer("08:00", "10:00")

	f.postEntry(f.Field, "09:59", "11:00").RequireProblem(http.StatusConflict, "entry_overlap")
}

func TestManualEntryCannotOverlapARunningTimer(t *testing.T) {
	f := newFixture(t)
	f.startTimer("08:00")

	f.postEntry(f.Field, "10:00", "11:00").RequireProblem(http.StatusConflict, "entry_overlap")
}

func TestManualEntryCanAdjoinOthers(t *testing.T) {
	f := newFixture(t)
	f.recordTimer("08:00", "10:00")
	f.startTimer("11:00")

	f.addManualEntry("10:00", "11:00")

	f.requireEntries("08:00-10:00 submitted", "10:00-11:00 submitted", "11:00- running")
}

func TestOnlyOneOfTwoConcurrentOverlappingEntriesIsStored(t *testing.T) {
	f := newFixture(t)

	statuses := testserver.RunConcurrently(2, func(int) int { return f.postEntry(f.Field, "08:00", "10:00").Status })

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
}

func TestManualEntryInAClosedPeriodIsRefused(t *testing.T) {
	f := newFixture(t)
	f.closeLastWeek()

	f.postEntry(f.Field, "Sun 23:00", "01:00").RequireProblem(http.StatusConflict, "period_closed")
}

func TestOfflineEntryIsFlaggedInsteadOfRefused(t *testing.T) {
	f := newFixture(t)
	f.closeLastWeek()
	f.recordTimer("08:00", "10:00")

	f.addManualEntry("Sun 08:00", "Sun 09:00", offlineFields)
	f.addManualEntry("09:00", "11:00", offlineFields)
	f.addManualEntry("12:00", "13:00", offlineFields)

	f.requireEntries(
		"Sun 08:00-Sun 09:00 submitted period_closed",
		"08:00-10:00 submitted overlap",
		"09:00-11:00 submitted overlap",
		"12:00-13:00 submitted clock_skew",
	)
}

func TestReplayedCreateDoesNotOverlapItself(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "10:00")

	f.postEntry(f.Field, "08:00", "10:00", JSON{"id": entryID}).RequireStatus(http.StatusCreated)

	f.requireEntries("08:00-10:00 submitted")
}

func TestReplayedCreateDoesNotRestoreADeletedEntry(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "10:00")
	f.deleteEntry(f.Field, entryID)

	f.postEntry(f.Field, "08:00", "10:00", JSON{"id": entryID}).RequireStatus(http.StatusNoContent)

	f.requireEntries()
}

func TestIDOfASecondDaysEntryIsTaken(t *testing.T) {
	f := newFixture(t)
	f.recordTimer("Sun 22:00", "02:00")

	f.postEntry(f.Office, "08:00", "10:00", JSON{"id": listEntries(f.Field, "")[1].ID}).RequireProblem(http.StatusConflict, "id_taken")
}

func TestTimeThatAnAdminAddsIsAnAdminEdit(t *testing.T) {
	f := newFixture(t)

	response := f.postEntry(f.Admin, "08:00", "10:00", JSON{"employeeId": f.Field.ID, "editReason": "Phone was lost"})

	assert.EqualValues(t, model.SourceAdminEdit, testserver.Decode[openapi.TimeEntry](response).Source)
}

func TestTimeThatAnAdminAddsNotifiesTheEmployee(t *testing.T) {
	f := newFixture(t)

	f.postEntry(f.Admin, "08:00", "10:00", JSON{"employeeId": f.Field.ID, "editReason": "Phone was lost"}).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"Ada Admin added time for you on Mon Jun 15: Phone was lost"}, f.Field.ListNoticeTexts())
}

func TestAdminNeedsAReasonToAddTimeForAnEmployee(t *testing.T) {
	f := newFixture(t)

	f.postEntry(f.Admin, "08:00", "10:00", JSON{"employeeId": f.Field.ID, "editReason": " "}).RequireFieldError("editReason", "required")
}

func TestAdminsOwnEntryNeedsNoReason(t *testing.T) {
	f := newFixture(t)

	entry := testserver.Decode[openapi.TimeEntry](f.postEntry(f.Admin, "08:00", "10:00"))

	assert.EqualValues(t, model.SourceManual, entry.Source)
}

func TestOnlyAnAdminAddsTimeForSomeoneElse(t *testing.T) {
	f := newFixture(t)

	f.postEntry(f.Office, "08:00", "10:00", JSON{"employeeId": f.Field.ID, "editReason": "Asked to"}).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestAdminCannotAddTimeForAnUnknownEmployee(t *testing.T) {
	f := newFixture(t)

	for _, employeeID := range []uuid.UUID{uuid.New(), f.Server.CreateCompany().Field.ID} {
		f.postEntry(f.Admin, "08:00", "10:00", JSON{"employeeId": employeeID, "editReason": "Typo"}).RequireProblem(http.StatusNotFound, "not_found")
	}
}
