package timesheet_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func listStarts(entries []openapi.TimeEntry) []string {
	return lo.Map(entries, func(entry openapi.TimeEntry, _ int) string { return formatInstant(entry.Start) })
}

func TestListHasTheEntriesThatTouchTheRange(t *testing.T) {
	f := newFixture(t)
	f.addManualEntry("Sat 08:00", "Sat 09:00")
	f.addManualEntry("Sat 23:00", "Sun 01:00")
	f.addManualEntry("Sun 23:00", "00:00")
	f.startTimer("00:00")

	assert.Equal(t, []string{"Sat 23:00", "Sun 23:00"}, listStarts(listEntries(f.Office, "from=2026-06-14&to=2026-06-14")))
	assert.Equal(t, []string{"00:00"}, listStarts(listEntries(f.Office, "from=2026-06-15&to=2026-06-15")))
	assert.Empty(t, listEntries(f.Office, "from=2026-06-16&to=2026-06-16"))
}

func TestListTakesAnOpenOrLongRange(t *testing.T) {
	f := newFixture(t)
	f.addManualEntry("Sat 08:00", "Sat 09:00")
	f.addManualEntry("08:00", "09:00")

	for query, expected := range map[string][]string{
		"from=2026-06-14":               {"08:00"},
		"to=2026-06-14":                 {"Sat 08:00"},
		"from=2025-01-01&to=2027-12-31": {"Sat 08:00", "08:00"},
	} {
		assert.Equal(t, expected, listStarts(listEntries(f.Office, query)), query)
	}
}

func TestListRefusesARangeThatEndsBeforeItsStart(t *testing.T) {
	newFixture(t).Office.Get("/time-entries?from=2026-06-14&to=2026-06-13").RequireFieldError("to", "before_start")
}

func TestListContinuesAtItsCursor(t *testing.T) {
	f := newFixture(t)
	f.addManualEntry("08:00", "09:00")
	f.addManualEntry("09:00", "10:00")
	firstPage := testserver.Decode[openapi.TimeEntryList](f.Field.Get("/time-entries?limit=1"))

	assert.Equal(t, []string{"09:00"}, listStarts(listEntries(f.Field, "cursor="+firstPage.NextCursor.MustGet())))
}

func TestListFiltersByWorkOrder(t *testing.T) {
	f := newFixture(t)
	f.addManualEntry("08:00", "09:00")
	f.addManualEntry("09:00", "10:00", JSON{"workOrderId": nil, "activity": "travel"})

	assert.Equal(t, []string{"08:00"}, listStarts(listEntries(f.Office, "workOrderId="+f.workOrder.ID.String())))
}

func TestFieldUserSeesOnlyTheirOwnTime(t *testing.T) {
	f := newFixture(t)
	path := getEntryPath(f.addManualEntry("08:00", "09:00"))
	colleague := f.CreateUser("Cleo Colleague", model.RoleField)

	assert.Empty(t, listEntries(colleague, ""))
	for _, forbiddenPath := range []string{path, path + "/history", "/time-entries?employeeId=" + f.Field.ID.String()} {
		colleague.Get(forbiddenPath).RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestAnotherCompanysTimeIsNotFound(t *testing.T) {
	f := newFixture(t)
	path := getEntryPath(f.addManualEntry("08:00", "09:00"))
	otherAdmin := f.Server.CreateCompany().Admin

	assert.Empty(t, listEntries(otherAdmin, ""))
	for _, foreignPath := range []string{path, path + "/history", "/time-entries?employeeId=" + f.Field.ID.String()} {
		otherAdmin.Get(foreignPath).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestDeletedEntryIsOnlyInTheDeletedList(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "09:00")

	f.deleteEntry(f.Field, entryID)

	f.Field.Get(getEntryPath(entryID)).RequireProblem(http.StatusNotFound, "not_found")
	assert.Equal(t, []string{"08:00"}, listStarts(listEntries(f.Admin, "deleted=true")))
}

func TestHistoryHasEveryChangeInOrder(t *testing.T) {
	f := newFixture(t)
	entryID := f.addManualEntry("08:00", "11:00")
	f.setEndAsAdmin(entryID, "10:00")
	f.approveEntry(entryID)
	f.deleteEntry(f.Admin, entryID)

	describeSnapshot := func(snapshot *openapi.TimeEntrySnapshot) string {
		if snapshot == nil {
			return "none"
		}
		return fmt.Sprintf("%s until %s %s", *snapshot.WorkOrderTitle, formatInstant(*snapshot.End), snapshot.Status)
	}
	actual := lo.Map(f.getChanges(entryID), func(change openapi.TimeEntryChange, _ int) []string {
		return []string{string(change.Type), change.ChangedByName, change.Reason, describeSnapshot(change.Before), describeSnapshot(change.After)}
	})

	assert.Equal(t, [][]string{
		{"created", "Finn Field", "", "none", "Fit units until 11:00 submitted"},
		{"edited", "Ada Admin", "Left early", "Fit units until 11:00 submitted", "Fit units until 10:00 submitted"},
		{"approved", "Ada Admin", "", "Fit units until 10:00 submitted", "Fit units until 10:00 approved"},
		{"deleted", "Ada Admin", "Mistake", "Fit units until 10:00 approved", "none"},
	}, actual)
}

func TestTimesheetCoversTheWeeksAroundToday(t *testing.T) {
	f := newFixture(t)

	timesheet := testserver.Decode[openapi.Timesheet](f.Field.Get("/timesheet"))

	assert.Equal(t, []string{"2026-06-01", "2026-06-28"}, []string{timesheet.From.String(), timesheet.To.String()})
}

func TestTimesheetHasOnlyTheCallersEntries(t *testing.T) {
	f := newFixture(t)
	f.startTimer("08:00")
	f.postEntry(f.Office, "09:00", "10:00").RequireStatus(http.StatusCreated)

	timesheet := testserver.Decode[openapi.Timesheet](f.Field.Get("/timesheet"))

	assert.Equal(t, []string{"08:00"}, listStarts(timesheet.Entries))
}

func TestTimesheetSumsEachDaysActiveAssignments(t *testing.T) {
	f := newFixture(t)
	f.CreateAssignment(f.Field, f.workOrder, toInstant("21:00"), toInstant("23:00"))
	f.CreateAssignment(f.Field, f.workOrder, toInstant("Tue 08:00"), toInstant("Tue 12:00"), testserver.CancelAssignment)

	timesheet := testserver.Decode[openapi.Timesheet](f.Field.Get("/timesheet"))

	assert.Equal(t, []openapi.TimesheetDay{{Date: localdate.New(2026, 6, 15), AssignedSeconds: 10 * 3600}}, timesheet.AssignedDays)
}

func TestTimesheetKeepsAPausedTimerHoweverOld(t *testing.T) {
	f := newFixture(t)
	f.sendAction("pause", f.startTimer("08:00"), "10:00")
	f.Server.SetTime("2026-07-10T12:00:00-04:00")

	timers := testserver.Decode[openapi.Timesheet](f.Field.Get("/timesheet")).Timers

	require.Len(t, timers, 1)
	assert.Equal(t, []any{"Fit units", "10:00", false}, []any{*timers[0].WorkOrderTitle, formatInstant(*timers[0].StoppedAt), timers[0].IsFinished})
}

func TestTimesheetOfAnEarlierWeekHasOnlyItsEntries(t *testing.T) {
	f := newFixture(t)
	f.addManualEntry("Sun 08:00", "Sun 09:00")
	f.addManualEntry("08:00", "09:00")

	timesheet := testserver.Decode[openapi.Timesheet](f.Field.Get("/timesheet?week=2026-06-10"))

	assert.Equal(t, []string{"Sun 08:00"}, listStarts(timesheet.Entries))
}
