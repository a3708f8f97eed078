package timesheet_test

import (
	"fmt"
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

type JSON = testserver.JSON

var companyLocation = lo.Must(localdate.LoadLocation(testserver.TimeZone))

// fixture is a company whose field user is assigned to workOrder on Monday 2026-06-15.
// The clock starts at 12:00 that day.
type fixture struct {
	*testserver.Company
	t         *testing.T
	workOrder model.WorkOrder
}

func newFixture(t *testing.T) *fixture {
	company := testserver.New(t).CreateCompany()
	f := &fixture{Company: company, t: t, workOrder: company.CreateWorkOrder()}
	f.CreateAssignment(f.Field, f.workOrder, toInstant("08:00"), toInstant("16:00"))
	return f
}

// toInstant reads "15:04" as a time on that Monday, and "Tue 15:04" as one from the Saturday before to the Friday after.
func toInstant(text string) string {
	weekday, clock, hasWeekday := strings.Cut(text, " ")
	if !hasWeekday {
		weekday, clock = "Mon", text
	}
	day := 13 + lo.IndexOf([]string{"Sat", "Sun", "Mon", "Tue", "Wed", "Thu", "Fri"}, weekday)
	return fmt.Sprintf("2026-06-%dT%s:00-04:00", day, clock)
}

func formatInstant(instant time.Time) string {
	return strings.TrimPrefix(instant.In(companyLocation).Format("Mon 15:04"), "Mon ")
}

func mergeJSON(body JSON, extras []JSON) JSON {
	for _, extra := range extras {
		maps.Copy(body, extra)
	}
	maps.DeleteFunc(body, func(_ string, value any) bool { return value == nil })
	return body
}

func (f *fixture) setClock(text string) { f.Server.SetTime(toInstant(text)) }

func (f *fixture) runScansAt(text string) {
	f.setClock(text)
	f.Server.RunScans()
}

// sendAction sends the field user's timer action. A nil value in extras removes a member.
func (f *fixture) sendAction(action string, timerID uuid.UUID, occurredAt string, extras ...JSON) testserver.Response {
	body := JSON{"id": timerID, "occurredAt": toInstant(occurredAt)}
	if action == "start" {
		body["workOrderId"] = f.workOrder.ID
	}
	return f.Field.Post("/time-entries/"+action, mergeJSON(body, extras))
}

func (f *fixture) startTimer(occurredAt string, extras ...JSON) uuid.UUID {
	f.t.Helper()
	timerID := uuid.New()
	f.sendAction("start", timerID, occurredAt, extras...).RequireStatus(http.StatusOK)
	return timerID
}

func (f *fixture) finishTimer(timerID uuid.UUID, occurredAt string, extras ...JSON) {
	f.t.Helper()
	f.sendAction("finish", timerID, occurredAt, extras...).RequireStatus(http.StatusOK)
}

func (f *fixture) recordTimer(start, end string) uuid.UUID {
	f.t.Helper()
	timerID := f.startTimer(start)
	f.finishTimer(timerID, end)
	return timerID
}

func (f *fixture) postEntry(user *testserver.User, start, end string, extras ...JSON) testserver.Response {
	body := JSON{"id": uuid.New(), "workOrderId": f.workOrder.ID, "start": toInstant(start), "end": toInstant(end)}
	return user.Post("/time-entries", mergeJSON(body, extras))
}

func (f *fixture) addManualEntry(start, end string, extras ...JSON) uuid.UUID {
	f.t.Helper()
	return testserver.Decode[openapi.TimeEntry](f.postEntry(f.Field, start, end, extras...)).ID
}

// patchEntry sends the entry's current version and a reason, unless fields has others.
func (f *fixture) patchEntry(user *testserver.User, entryID uuid.UUID, fields JSON) testserver.Response {
	body := JSON{"version": testserver.Reload[model.TimeEntry](f.Server, entryID).Version, "editReason": "Left early"}
	return user.Patch(getEntryPath(entryID), mergeJSON(body, []JSON{fields}))
}

func (f *fixture) setEndAsAdmin(entryID uuid.UUID, end string) {
	f.t.Helper()
	f.patchEntry(f.Admin, entryID, JSON{"end": toInstant(end)}).RequireStatus(http.StatusOK)
}

func (f *fixture) deleteEntry(user *testserver.User, entryID uuid.UUID) testserver.Response {
	return user.Delete(getEntryPath(entryID) + "?editReason=Mistake")
}

func (f *fixture) approveEntry(entryID uuid.UUID) {
	f.t.Helper()
	f.Admin.Post(getEntryPath(entryID)+"/approve", nil).RequireStatus(http.StatusOK)
}

// closeLastWeek closes the period that ends with the Sunday before the clock's start.
func (f *fixture) closeLastWeek() model.PayPeriod {
	dates := localdate.Range{From: localdate.New(2026, time.June, 8), To: localdate.New(2026, time.June, 14)}
	start, end := dates.BoundsIn(companyLocation)
	return testserver.Insert(f.Server, model.PayPeriod{
		Record: f.NewRecord(), StartDate: dates.From, EndDate: dates.To, StartAt: start, EndAt: end, Status: model.PayPeriodClosed,
	})
}

func getEntryPath(entryID uuid.UUID) string { return "/time-entries/" + entryID.String() }

func (f *fixture) getEntry(entryID uuid.UUID) openapi.TimeEntry {
	return testserver.Decode[openapi.TimeEntry](f.Admin.Get(getEntryPath(entryID)))
}

func (f *fixture) getChanges(entryID uuid.UUID) []openapi.TimeEntryChange {
	return testserver.Decode[openapi.TimeEntryHistory](f.Field.Get(getEntryPath(entryID) + "/history")).Changes
}

func listEntries(user *testserver.User, query string) []openapi.TimeEntry {
	return testserver.Decode[openapi.TimeEntryList](user.Get("/time-entries?" + query)).Items
}

// requireEntries compares the field user's entries, each as "start-end status flags...".
func (f *fixture) requireEntries(expected ...string) {
	f.t.Helper()
	var actual []string
	for _, entry := range listEntries(f.Admin, "employeeId="+f.Field.ID.String()) {
		description := formatInstant(entry.Start) + "-"
		if entry.End != nil {
			description += formatInstant(*entry.End)
		}
		description += " " + string(entry.Status)
		for _, flag := range entry.Flags {
			description += " " + string(flag)
		}
		actual = append(actual, description)
	}
	require.Equal(f.t, expected, actual)
}

func (f *fixture) getWorkOrderStatus() model.WorkOrderStatus {
	return testserver.Reload[model.WorkOrder](f.Server, f.workOrder.ID).Status
}
