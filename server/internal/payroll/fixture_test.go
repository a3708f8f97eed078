package payroll_test

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

const (
	hour = int64(3600)
	// The pay period before the one that the test clock is in: Monday to Sunday.
	periodFrom  = "2026-06-08"
	periodTo    = "2026-06-14"
	periodQuery = "?from=" + periodFrom + "&to=" + periodTo
)

type JSON = testserver.JSON

// fixture is a company whose field employee, at 20.00 an hour, records the time.
type fixture struct {
	*testserver.Company
	t         *testing.T
	workOrder model.WorkOrder
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	company := testserver.New(t).CreateCompany()
	return &fixture{Company: company, t: t, workOrder: company.CreateWorkOrder()}
}

// formatJuneTime returns a local time of day in June 2026 as RFC 3339.
func formatJuneTime(day int, clock string) string {
	return fmt.Sprintf("2026-06-%02dT%s:00-04:00", day, clock)
}

func markApproved(entry *model.TimeEntry) { entry.Status = model.EntryApproved }

func (f *fixture) addEntry(day int, start, end string, edit ...func(*model.TimeEntry)) model.TimeEntry {
	return f.CreateTimeEntry(f.Field, f.workOrder, formatJuneTime(day, start), formatJuneTime(day, end), edit...)
}

// addApprovedDays adds the same approved entry to each of days.
func (f *fixture) addApprovedDays(start, end string, days ...int) {
	for _, day := range days {
		f.addEntry(day, start, end, markApproved)
	}
}

func (f *fixture) addAssignment(day int, start, end string, edit ...func(*model.Assignment)) model.Assignment {
	return f.CreateAssignment(f.Field, f.workOrder, formatJuneTime(day, start), formatJuneTime(day, end), edit...)
}

func (f *fixture) updateRow(row any, column string, value any) {
	require.NoError(f.t, f.Server.DB.Model(row).Update(column, value).Error)
}

func (f *fixture) patchCompany(settings JSON) {
	settings["version"] = testserver.Reload[model.Company](f.Server, f.ID).Version
	f.Admin.Patch("/company", settings).RequireStatus(http.StatusOK)
}

func (f *fixture) patchEmployee(user *testserver.User, fields JSON) {
	fields["version"] = testserver.Reload[model.Employee](f.Server, user.ID).Version
	f.Admin.Patch("/employees/"+user.ID.String(), fields).RequireStatus(http.StatusOK)
}

func (f *fixture) getReport(from, to string) openapi.Report {
	return testserver.Decode[openapi.Report](f.Admin.Get("/reports?from=" + from + "&to=" + to))
}

// getRow returns the field employee's row of the report.
func (f *fixture) getRow(from, to string) openapi.ReportRow {
	row, isListed := lo.Find(f.getReport(from, to).Employees, func(row openapi.ReportRow) bool { return row.EmployeeID == f.Field.ID })
	require.True(f.t, isListed, "the report has no row for the field employee")
	return row
}

func (f *fixture) getEmployeeReport() openapi.EmployeeReport {
	return testserver.Decode[openapi.EmployeeReport](f.Admin.Get("/reports/employees/" + f.Field.ID.String() + periodQuery))
}

func (f *fixture) getPeriod(date string) openapi.PayPeriod {
	return testserver.Decode[openapi.PayPeriod](f.Admin.Get("/pay-periods/containing?date=" + date))
}

func (f *fixture) getCloseCheck() openapi.CloseCheck {
	return testserver.Decode[openapi.CloseCheck](f.Admin.Get("/pay-periods/close-check?date=" + periodFrom))
}

func (f *fixture) postClosing(from, to string) testserver.Response {
	return f.Admin.Post("/pay-period-closings", JSON{"id": uuid.New(), "from": from, "to": to})
}

func (f *fixture) closeDates(from, to string) openapi.Closing {
	return lo.LastOrEmpty(testserver.Decode[openapi.PayPeriod](f.postClosing(from, to)).Closings)
}

func (f *fixture) closePeriod() openapi.Closing { return f.closeDates(periodFrom, periodTo) }

func (f *fixture) reopenPeriod(closing openapi.Closing) openapi.PayPeriod {
	return testserver.Decode[openapi.PayPeriod](f.Admin.Post("/pay-period-closings/"+closing.ID.String()+"/reopen", JSON{"reason": "Late time"}))
}

// getCSV returns an export's rows by column name.
func (f *fixture) getCSV(user *testserver.User, path string) []map[string]string {
	body, hasByteOrderMark := bytes.CutPrefix(user.Get(path).RequireStatus(http.StatusOK).Body, []byte("\uFEFF"))
	require.True(f.t, hasByteOrderMark)
	records, err := csv.NewReader(bytes.NewReader(body)).ReadAll()
	require.NoError(f.t, err)
	return lo.Map(records[1:], func(record []string, _ int) map[string]string {
		row := map[string]string{}
		for index, name := range records[0] {
			row[name] = record[index]
		}
		return row
	})
}

func (f *fixture) getClosingCSV(closing openapi.Closing) []map[string]string {
	return f.getCSV(f.Admin, "/pay-period-closings/"+closing.ID.String()+"/export")
}

func listColumn(rows []map[string]string, name string) []string {
	return lo.Map(rows, func(row map[string]string, _ int) string { return row[name] })
}

func listNames(rows []openapi.ReportRow) []string {
	return lo.Map(rows, func(row openapi.ReportRow, _ int) string { return row.Name })
}

func formatDates(dates openapi.PeriodDates) string {
	return dates.From.String() + " to " + dates.To.String()
}
