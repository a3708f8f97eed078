package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func (f *fixture) approveEntries(entryIDs ...uuid.UUID) testserver.Response {
	var entries []JSON
	for _, entryID := range entryIDs {
		entries = append(entries, JSON{"id": entryID, "version": 1})
	}
	return f.Admin.Post("/time-entries/approve", JSON{"entries": entries})
}

func TestApprovalKeepsTheFlags(t *testing.T) {
	f := newFixture(t)

	f.approveEntry(f.startTimer("Sun 06:00"))

	f.requireEntries("Sun 06:00-Sun 22:00 approved auto_stopped")
}

func TestReplayedApprovalCountsNothing(t *testing.T) {
	f := newFixture(t)
	entryIDs := []uuid.UUID{f.addManualEntry("08:00", "09:00"), f.addManualEntry("09:00", "10:00")}

	first := testserver.Decode[openapi.TimeApprovalResult](f.approveEntries(entryIDs...))
	second := testserver.Decode[openapi.TimeApprovalResult](f.approveEntries(entryIDs...))

	assert.Equal(t, []int64{2, 0}, []int64{first.ApprovedCount, second.ApprovedCount})
}

func TestNothingIsApprovedIfOneEntryChangedSinceItWasReviewed(t *testing.T) {
	f := newFixture(t)
	unchangedID, changedID := f.addManualEntry("08:00", "09:00"), f.addManualEntry("09:00", "10:00")
	f.patchEntry(f.Field, changedID, JSON{"end": toInstant("11:00")})

	f.approveEntries(unchangedID, changedID).RequireProblem(http.StatusConflict, "stale_version")

	f.requireEntries("08:00-09:00 submitted", "09:00-11:00 submitted")
}

func TestRunningEntryCannotBeApproved(t *testing.T) {
	f := newFixture(t)

	f.approveEntries(f.startTimer("08:00")).RequireProblem(http.StatusConflict, "entry_running")
}

func TestLateTimeStaysOnTheReviewListUntilItsPeriodIsReopened(t *testing.T) {
	f := newFixture(t)
	f.closeLastWeek()

	f.approveEntries(f.addManualEntry("Sun 08:00", "Sun 09:00", offlineFields)).RequireProblem(http.StatusConflict, "period_closed")
}

func TestAnotherCompanysAdminCannotApprove(t *testing.T) {
	f := newFixture(t)
	path := getEntryPath(f.addManualEntry("08:00", "09:00")) + "/approve"

	f.Server.CreateCompany().Admin.Post(path, nil).RequireProblem(http.StatusNotFound, "not_found")
}

func TestApprovingARangeSkipsFlaggedRunningAndOtherDaysEntries(t *testing.T) {
	f := newFixture(t)
	f.addManualEntry("Sat 08:00", "Sat 09:00")
	f.startTimer("Sun 06:00")
	f.recordTimer("08:00", "09:00")
	f.startTimer("10:00")

	f.Admin.Post("/time-entries/approve-unflagged", JSON{"from": "2026-06-14", "to": "2026-06-20"}).RequireStatus(http.StatusOK)

	f.requireEntries("Sat 08:00-Sat 09:00 submitted", "Sun 06:00-Sun 22:00 submitted auto_stopped", "08:00-09:00 approved", "10:00- running")
}

func TestApprovingARangeKeepsToTheEmployeeAndTheCompany(t *testing.T) {
	f := newFixture(t)
	f.addManualEntry("08:00", "09:00")
	dates := JSON{"from": "2026-06-15", "to": "2026-06-15"}

	f.Server.CreateCompany().Admin.Post("/time-entries/approve-unflagged", dates).RequireStatus(http.StatusOK)
	f.Admin.Post("/time-entries/approve-unflagged", mergeJSON(dates, []JSON{{"employeeId": f.Office.ID}})).RequireStatus(http.StatusOK)

	f.requireEntries("08:00-09:00 submitted")
}
