package payroll_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

const entryExportPath = "/reports/entries/export" + periodQuery

func TestReportExportHasHoursAndPay(t *testing.T) {
	f := newFixture(t)
	f.addAssignment(8, "08:00", "16:00")
	f.addEntry(8, "07:00", "15:50")

	rows := f.getCSV(f.Admin, "/reports/export"+periodQuery)

	require.Equal(t, []string{"Ada Admin", "Finn Field", "Olga Office"}, listColumn(rows, "Employee"))
	assert.Equal(t, map[string]string{
		"Employee": "Finn Field", "Email": f.Field.Email, "From": periodFrom, "To": periodTo,
		"Assigned hours": "8.0000", "Worked hours": "8.8333", "Regular hours": "8.0000", "Overtime hours": "0.8333",
		"Daily overtime hours": "0.8333", "Weekly overtime hours": "0.0000", "Unapproved hours": "8.8333",
		"Hourly rate": "20.00", "Regular pay": "160.00", "Overtime pay": "25.00", "Total pay": "185.00", "Currency": "USD",
	}, rows[1])
}

func TestFirstClosingExportsTheReport(t *testing.T) {
	f := newFixture(t)
	f.addApprovedDays("07:00", "17:00", 8, 9)
	expected := f.getCSV(f.Admin, "/reports/export"+periodQuery)

	assert.Equal(t, expected, f.getClosingCSV(f.closePeriod()))
}

func TestEntryExportDescribesEachEntry(t *testing.T) {
	f := newFixture(t)
	entry := f.addEntry(8, "07:00", "08:30", func(entry *model.TimeEntry) {
		entry.Source, entry.Flags = model.SourceAdminEdit, []string{"auto_stopped", "overlap"}
		entry.Note, entry.EditReason = "Two lines,\n\"quoted\"", "Forgot"
	})

	assert.Equal(t, []map[string]string{{
		"Employee": "Finn Field", "Email": f.Field.Email, "Date": "2026-06-08", "Start": "2026-06-08 07:00:00", "End": "2026-06-08 08:30:00",
		"Hours": "1.5000", "Counted hours": "1.5000", "Project": "Alder Street kitchen", "Work order": "Fit units", "Activity": "",
		"Status": "submitted", "Source": "admin edit", "Flags": "auto stopped; overlap", "Note": "Two lines,\n\"quoted\"",
		"Edit reason": "Forgot", "Entry ID": entry.ID.String(), "Hourly rate": "20.00",
	}}, f.getCSV(f.Admin, entryExportPath))
}

func TestEntryExportCutsOvernightEntriesAtMidnightAndAtTheRange(t *testing.T) {
	f := newFixture(t)
	f.CreateTimeEntry(f.Field, f.workOrder, formatJuneTime(7, "22:00"), formatJuneTime(8, "01:00"))
	f.CreateTimeEntry(f.Field, f.workOrder, formatJuneTime(9, "22:00"), formatJuneTime(10, "03:00"))

	rows := f.getCSV(f.Office, entryExportPath)

	assert.Equal(t, []string{"2026-06-08", "2026-06-09", "2026-06-10"}, listColumn(rows, "Date"))
	assert.Equal(t, []string{"1.0000", "2.0000", "3.0000"}, listColumn(rows, "Hours"))
}

func TestEntryExportCountsOverlappingTimeOnce(t *testing.T) {
	f := newFixture(t)
	f.addEntry(8, "08:00", "12:00")
	f.addEntry(8, "11:00", "14:00")

	assert.Equal(t, []string{"4.0000", "2.0000"}, listColumn(f.getCSV(f.Office, entryExportPath), "Counted hours"))
}

func TestEntryExportListsARunningEntryWithNoEnd(t *testing.T) {
	f := newFixture(t)
	f.addEntry(14, "22:00", "22:00", testserver.MarkRunning)

	row := f.getCSV(f.Office, entryExportPath)[0]

	assert.Equal(t, []string{"running", "", "0.0000"}, []string{row["Status"], row["End"], row["Counted hours"]})
}

func TestExportsKeepFormulasAsText(t *testing.T) {
	f := newFixture(t)
	f.patchEmployee(f.Field, JSON{"name": "=1+1"})
	f.addEntry(8, "08:00", "12:00", func(entry *model.TimeEntry) { entry.Note = "@SUM(A1)" })

	assert.Contains(t, listColumn(f.getCSV(f.Admin, "/reports/export"+periodQuery), "Employee"), "'=1+1")
	assert.Equal(t, []string{"'@SUM(A1)"}, listColumn(f.getCSV(f.Admin, entryExportPath), "Note"))
}

func TestExportDeclaresItsNameAndLength(t *testing.T) {
	f := newFixture(t)
	for minute := range 60 {
		clock := "08:" + strconv.Itoa(minute/10) + strconv.Itoa(minute%10)
		f.addEntry(8, clock, clock)
	}

	response := f.Admin.Get(entryExportPath).RequireStatus(http.StatusOK)

	assert.Equal(t, "attachment; filename=time-entries-2026-06-08-to-2026-06-14.csv", response.Header.Get("Content-Disposition"))
	assert.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
}

func TestFailureWhileWritingRowsIsAnErrorResponse(t *testing.T) {
	f := newFixture(t)
	// Only the export's own query reads this column, after the header has been written.
	require.NoError(t, f.Server.DB.Exec("ALTER TABLE time_entries RENAME COLUMN note TO renamed").Error)

	f.Admin.Get(entryExportPath).RequireProblem(http.StatusInternalServerError, "internal")
}
