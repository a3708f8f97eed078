package payroll_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func TestRunningEntryIsShownButNotPaid(t *testing.T) {
	f := newFixture(t)
	f.addEntry(15, "09:00", "09:00", testserver.MarkRunning)

	row := f.getRow("2026-06-15", "2026-06-21")

	assert.Equal(t, []any{3 * hour, 1, int64(0), "0.00"}, []any{row.RunningSeconds, row.RunningEntryCount, row.WorkedSeconds, *row.TotalPay})
}

func TestUnapprovedTimeIsPaidAndCounted(t *testing.T) {
	f := newFixture(t)
	addOverlapFlag := func(entry *model.TimeEntry) { entry.Flags = []string{"overlap"} }
	f.addEntry(8, "08:00", "09:00", markApproved, addOverlapFlag)
	f.addEntry(9, "08:00", "10:00")
	f.addEntry(10, "08:00", "12:00", addOverlapFlag)

	row := f.getRow(periodFrom, periodTo)

	assert.Equal(t, []int64{7 * hour, 6 * hour}, []int64{row.WorkedSeconds, row.UnapprovedSeconds})
	assert.Equal(t, []int{2, 1}, []int{row.UnapprovedEntryCount, row.FlaggedEntryCount})
}

func TestUnapprovedEntryEarlierInTheWeekIsNotCountedInTheRange(t *testing.T) {
	f := newFixture(t)
	f.addEntry(8, "08:00", "09:00")

	assert.Zero(t, f.getRow("2026-06-11", periodTo).UnapprovedEntryCount)
}

func TestActivityIsPaidLikeAWorkOrder(t *testing.T) {
	f := newFixture(t)
	f.addEntry(8, "07:00", "15:00")
	f.addEntry(8, "15:00", "16:00", func(entry *model.TimeEntry) { entry.WorkOrderID, entry.Activity = nil, new(model.Activity("travel")) })

	row := f.getRow(periodFrom, periodTo)

	assert.Equal(t, []string{"160.00", "30.00"}, []string{*row.RegularPay, *row.OvertimePay})
}

func TestDeletedEntryIsNotPaid(t *testing.T) {
	f := newFixture(t)
	entry := f.addEntry(8, "08:00", "12:00")
	f.updateRow(&entry, "deleted_at", f.Server.Now())

	assert.Zero(t, f.getRow(periodFrom, periodTo).WorkedSeconds)
}

func TestAssignedTimeSumsTheWindowsInTheRange(t *testing.T) {
	f := newFixture(t)
	f.addAssignment(8, "09:00", "12:00")
	f.addAssignment(8, "11:00", "13:00")
	f.addAssignment(15, "09:00", "17:00")

	assert.Equal(t, 5*hour, f.getRow(periodFrom, periodTo).AssignedSeconds)
}

func TestAssignedTimeLeavesOutCancelledAssignments(t *testing.T) {
	f := newFixture(t)
	f.addAssignment(9, "09:00", "17:00", testserver.CancelAssignment)

	assert.Zero(t, f.getRow(periodFrom, periodTo).AssignedSeconds)
}

func TestDeactivatedEmployeeAppearsOnlyWithHours(t *testing.T) {
	f := newFixture(t)
	f.addEntry(8, "08:00", "12:00")
	f.patchEmployee(f.Field, JSON{"active": false})

	assert.Equal(t, []string{"Ada Admin", "Finn Field", "Olga Office"}, listNames(f.getReport(periodFrom, periodTo).Employees))
	assert.Equal(t, []string{"Ada Admin", "Olga Office"}, listNames(f.getReport("2026-06-01", "2026-06-07").Employees))
}

func TestRaiseDoesNotChangeAnEarlierPeriod(t *testing.T) {
	f := newFixture(t)
	f.addApprovedDays("08:00", "09:00", 12, 15)

	f.patchEmployee(f.Field, JSON{"hourlyRate": "30.00"})

	assert.Equal(t, "20.00", *f.getRow(periodFrom, periodTo).TotalPay)
	assert.Equal(t, "30.00", *f.getRow("2026-06-15", "2026-06-21").TotalPay)
}

func TestPayRoundsHalfAwayFromZeroAndTheTotalIsTheSumOfTheRoundedParts(t *testing.T) {
	f := newFixture(t)
	f.patchCompany(JSON{"overtimeDailyHours": 1.5})
	f.patchEmployee(f.Field, JSON{"hourlyRate": "10.03", "rateEffectiveDate": periodFrom})
	f.addEntry(8, "08:00", "10:30")

	row := f.getRow(periodFrom, periodTo)

	// Each part is exactly 15.045.
	assert.Equal(t, []string{"15.05", "15.05", "30.10"}, []string{*row.RegularPay, *row.OvertimePay, *row.TotalPay})
}

func TestTotalsAddUpTheEmployees(t *testing.T) {
	f := newFixture(t)
	f.addEntry(8, "07:00", "17:00")
	f.CreateTimeEntry(f.Office, f.workOrder, formatJuneTime(8, "08:00"), formatJuneTime(8, "09:00"))

	totals := f.getReport(periodFrom, periodTo).Totals

	assert.Equal(t, []any{11 * hour, 2 * hour, 2, "240.00"}, []any{totals.WorkedSeconds, totals.OvertimeSeconds, totals.UnapprovedEntryCount, *totals.TotalPay})
}

func TestReportRefusesARangeOverTheLimit(t *testing.T) {
	f := newFixture(t)

	f.Admin.Get("/reports?from=2025-01-01&to=2026-01-02").RequireFieldError("to", "range_too_long")
}

func TestReportAndPeriodWorkAtTheLimitsOfTheAcceptedDates(t *testing.T) {
	f := newFixture(t)

	for _, date := range []string{localdate.Earliest.String(), localdate.Latest.String()} {
		assert.Zero(t, f.getReport(date, date).Totals.WorkedSeconds)
		assert.Equal(t, openapi.PayPeriodStatusOpen, f.getPeriod(date).Status)
	}
}

func TestReportLeavesOutOtherCompanies(t *testing.T) {
	f := newFixture(t)
	f.addEntry(8, "08:00", "12:00")
	otherCompany := f.Server.CreateCompany()

	report := testserver.Decode[openapi.Report](otherCompany.Admin.Get("/reports" + periodQuery))

	assert.Zero(t, report.Totals.WorkedSeconds)
	otherCompany.Admin.Get("/reports/employees/"+f.Field.ID.String()+periodQuery).RequireProblem(http.StatusNotFound, "not_found")
}

func TestOnlyAdminsReceiveRatesAndPay(t *testing.T) {
	f := newFixture(t)
	f.patchEmployee(f.Field, JSON{"hourlyRate": "37.77", "rateEffectiveDate": periodFrom})
	f.addApprovedDays("07:00", "17:00", 8)
	f.closePeriod()

	for _, path := range []string{
		"/reports" + periodQuery, "/reports/overtime" + periodQuery, "/reports/projects" + periodQuery,
		"/reports/employees/" + f.Field.ID.String() + periodQuery, "/reports/export" + periodQuery,
		"/reports/entries/export" + periodQuery, "/pay-periods/containing?date=" + periodFrom,
	} {
		body := f.Office.Get(path).RequireStatus(http.StatusOK).Body
		assert.NotRegexp(t, `(?i)pay|rate|37\.77|415\.47`, string(body), path)
		f.Field.Get(path).RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestOvertimeReportNamesTheDayAndTheRule(t *testing.T) {
	f := newFixture(t)
	f.addApprovedDays("07:00", "17:00", 8)
	f.addApprovedDays("07:00", "15:00", 9, 10, 11, 12, 13)

	report := testserver.Decode[openapi.OvertimeReport](f.Office.Get("/reports/overtime" + periodQuery))

	require.Len(t, report.Employees, 1)
	actual := lo.Map(report.Employees[0].Days, func(day openapi.ReportDay, _ int) []any {
		return []any{day.Date.String(), day.DailyOvertimeSeconds, day.WeeklyOvertimeSeconds}
	})
	assert.Equal(t, [][]any{{"2026-06-08", 2 * hour, int64(0)}, {"2026-06-13", int64(0), 8 * hour}}, actual)
}

func TestEmployeeReportSplitsEachDay(t *testing.T) {
	f := newFixture(t)
	f.addAssignment(9, "08:00", "16:00")
	f.addEntry(9, "07:00", "17:00")

	days := f.getEmployeeReport().Days

	require.Len(t, days, 7)
	assert.Equal(t, openapi.ReportDay{
		Date: localdate.New(2026, 6, 9), AssignedSeconds: 8 * hour, WorkedSeconds: 10 * hour, RegularSeconds: 8 * hour,
		DailyOvertimeSeconds: 2 * hour, DailyThresholdSeconds: new(8 * hour), WeeklyThresholdSeconds: 40 * hour,
	}, days[1])
}

func TestEmployeeReportListsTheTimeAtEachRate(t *testing.T) {
	f := newFixture(t)
	f.patchEmployee(f.Field, JSON{"hourlyRate": "25.00", "rateEffectiveDate": "2026-06-10"})
	f.addApprovedDays("07:00", "16:00", 8, 9, 10)

	assert.Equal(t, []openapi.ReportRate{
		{From: localdate.New(2026, 6, 8), HourlyRate: "20.00", RegularSeconds: 16 * hour, OvertimeSeconds: 2 * hour},
		{From: localdate.New(2026, 6, 10), HourlyRate: "25.00", RegularSeconds: 8 * hour, OvertimeSeconds: hour},
	}, *f.getEmployeeReport().Rates)
}

func TestProjectReportComparesEstimatedAssignedAndWorkedTime(t *testing.T) {
	f := newFixture(t)
	f.CreateWorkOrder(func(unworked *model.WorkOrder) {
		unworked.ProjectID, unworked.EstimatedHours = f.workOrder.ProjectID, decimal.NewFromInt(100)
	})
	f.addAssignment(8, "08:00", "14:00")
	f.addApprovedDays("08:00", "13:00", 1, 8)

	report := testserver.Decode[openapi.ProjectReport](f.Office.Get("/reports/projects" + periodQuery))

	assert.Equal(t, []openapi.ProjectReportRow{{
		ProjectID: f.workOrder.ProjectID, Name: "Alder Street kitchen",
		EstimatedSeconds: 8 * hour, AssignedSeconds: 6 * hour, WorkedSeconds: 5 * hour, TotalWorkedSeconds: 10 * hour,
	}}, report.Projects)
}

func TestProjectReportGivesOverlappingTimeToTheEarlierEntry(t *testing.T) {
	f := newFixture(t)
	f.addEntry(8, "07:00", "09:00", func(entry *model.TimeEntry) { entry.WorkOrderID, entry.Activity = nil, new(model.Activity("travel")) })
	f.addEntry(8, "08:00", "12:00")

	report := testserver.Decode[openapi.ProjectReport](f.Office.Get("/reports/projects" + periodQuery))

	assert.Equal(t, []openapi.ActivityReportRow{{Activity: "travel", WorkedSeconds: 2 * hour}}, report.Activities)
	assert.Equal(t, 3*hour, report.Projects[0].WorkedSeconds)
}

func TestProjectReportOfAnEmptyRangeIsEmpty(t *testing.T) {
	f := newFixture(t)

	assert.JSONEq(t, `{"projects": [], "activities": []}`, string(f.Office.Get("/reports/projects"+periodQuery).Body))
}
