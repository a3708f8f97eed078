package payroll_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

func (f *fixture) changeEverySetting() {
	f.patchCompany(JSON{
		"timeZone": "Asia/Tokyo", "currency": "JPY", "periodAnchor": "2026-06-11", "payPeriodDays": 14,
		"overtimeDailyHours": 4, "overtimeWeeklyHours": 10,
	})
	f.patchEmployee(f.Field, JSON{"hourlyRate": "99.00", "rateEffectiveDate": "2026-01-01"})
}

func TestNoLaterChangeAltersAClosedPeriod(t *testing.T) {
	f := newFixture(t)
	f.addApprovedDays("07:00", "17:00", 8, 9, 10, 11, 12, 14)
	assignment := f.addAssignment(8, "08:00", "16:00")
	expected := f.getReport(periodFrom, periodTo)
	f.closePeriod()

	f.changeEverySetting()
	f.updateRow(&assignment, "end_at", formatJuneTime(8, "09:00"))
	f.CreateUser("Nia Newcomer", model.RoleField)

	assert.Equal(t, expected, f.getReport(periodFrom, periodTo))
}

func TestRangeOverAClosedPeriodUsesEachDaysSettings(t *testing.T) {
	f := newFixture(t)
	f.addApprovedDays("00:00", "10:00", 12, 15)
	f.closePeriod()
	f.patchCompany(JSON{"overtimeDailyHours": 4})
	f.patchEmployee(f.Field, JSON{"hourlyRate": "30.00", "rateEffectiveDate": "2026-01-01"})

	row := f.getRow("2026-06-11", "2026-06-16")

	// 8 h and 2 h at 20.00, then 4 h and 6 h at 30.00.
	assert.Equal(t, []string{"280.00", "330.00"}, []string{*row.RegularPay, *row.OvertimePay})
}

func TestClosedPeriodShowsLateTimeWithoutPayingIt(t *testing.T) {
	f := newFixture(t)
	f.addApprovedDays("08:00", "12:00", 8)
	f.closePeriod()
	f.addEntry(9, "08:00", "10:00")

	report := f.getEmployeeReport()

	row := report.Summary
	assert.Equal(t, []any{4 * hour, "80.00", 2 * hour, true}, []any{row.WorkedSeconds, *row.TotalPay, row.LateSeconds, row.HasLateChanges})
	assert.Equal(t, 2*hour, report.Days[1].LateSeconds)
}

func TestClosingAgainExportsOnlyTheDifference(t *testing.T) {
	f := newFixture(t)
	f.addApprovedDays("08:00", "12:00", 8)
	f.CreateTimeEntry(f.Office, f.workOrder, formatJuneTime(8, "08:00"), formatJuneTime(8, "12:00"), markApproved)
	f.reopenPeriod(f.closePeriod())
	f.addApprovedDays("08:00", "10:00", 9)

	rows := f.getClosingCSV(f.closePeriod())

	require.Len(t, rows, 1)
	assert.Equal(t, []string{"Finn Field", "2.0000", "40.00"}, []string{rows[0]["Employee"], rows[0]["Worked hours"], rows[0]["Total pay"]})
}

func TestClosingAgainKeepsTheEarlierReport(t *testing.T) {
	f := newFixture(t)
	f.addApprovedDays("08:00", "12:00", 8)
	firstClosing := f.closePeriod()
	expected := f.getClosingCSV(firstClosing)
	f.reopenPeriod(firstClosing)
	f.addApprovedDays("08:00", "10:00", 9)

	f.closePeriod()

	assert.Equal(t, []string{"0.00", "80.00", "0.00"}, listColumn(expected, "Total pay"))
	assert.Equal(t, expected, f.getClosingCSV(firstClosing))
}

func TestLateTimeEarlyInTheWeekTurnsLaterHoursIntoOvertime(t *testing.T) {
	f := newFixture(t)
	f.patchEmployee(f.Field, JSON{"hourlyRate": "30.00", "rateEffectiveDate": "2026-06-13"})
	f.addApprovedDays("08:00", "16:00", 9, 10, 11, 12, 13)
	f.reopenPeriod(f.closePeriod())
	f.addApprovedDays("08:00", "10:00", 8)

	row := f.getClosingCSV(f.closePeriod())[0]

	// Monday gains 2 regular hours at 20.00; 2 of Saturday's, at 30.00, become overtime.
	assert.Equal(t,
		[]string{"0.0000", "2.0000", "-20.00", "90.00", "70.00"},
		[]string{row["Regular hours"], row["Weekly overtime hours"], row["Regular pay"], row["Overtime pay"], row["Total pay"]})
}

func TestLateTimeIsPaidAtTheStoredSettings(t *testing.T) {
	f := newFixture(t)
	firstClosing := f.closePeriod()
	f.changeEverySetting()
	f.reopenPeriod(firstClosing)
	f.addApprovedDays("07:00", "17:00", 14)

	assert.Equal(t, "220.00", f.closePeriod().Payable)
}

func TestRemovedTimeGivesANegativeDifference(t *testing.T) {
	f := newFixture(t)
	entry := f.addEntry(8, "08:00", "12:00", markApproved)
	f.reopenPeriod(f.closePeriod())
	f.updateRow(&entry, "deleted_at", f.Server.Now())

	row := f.getClosingCSV(f.closePeriod())[0]

	assert.Equal(t, []string{"-4.0000", "-80.00"}, []string{row["Worked hours"], row["Total pay"]})
}

func TestThirdClosingDoesNotPayTheSecondsDifferenceAgain(t *testing.T) {
	f := newFixture(t)
	f.reopenPeriod(f.closePeriod())
	f.addApprovedDays("08:00", "10:00", 9)
	f.reopenPeriod(f.closePeriod())

	closing := f.closePeriod()

	assert.Equal(t, "0.00", closing.Payable)
	assert.Empty(t, f.getClosingCSV(closing))
}

func TestEmployeeHiredAfterClosingIsPaidTheirOwnRate(t *testing.T) {
	f := newFixture(t)
	f.reopenPeriod(f.closePeriod())
	newcomer := f.CreateUser("Nia Newcomer", model.RoleField)
	f.CreateTimeEntry(newcomer, f.workOrder, formatJuneTime(8, "08:00"), formatJuneTime(8, "09:00"), markApproved)

	assert.Equal(t, "20.00", f.closePeriod().Payable)
}

func TestPeriodNamesItsNeighbours(t *testing.T) {
	f := newFixture(t)
	f.patchCompany(JSON{"payPeriodDays": 14, "periodAnchor": "2026-07-02"})

	period := f.getPeriod("2026-06-10")

	assert.Equal(t, "2026-06-04 to 2026-06-17", formatDates(openapi.PeriodDates{From: period.From, To: period.To}))
	assert.Equal(t, []string{"2026-05-21 to 2026-06-03", "2026-06-18 to 2026-07-01"}, []string{formatDates(period.Previous), formatDates(period.Next)})
}

func TestClosedPeriodShortensItsNeighboursAfterAChangeOfAnchor(t *testing.T) {
	f := newFixture(t)
	f.closePeriod()
	f.patchCompany(JSON{"periodAnchor": "2026-06-11"})

	period := f.getPeriod("2026-06-12")

	assert.Equal(t, periodFrom+" to "+periodTo, formatDates(openapi.PeriodDates{From: period.From, To: period.To}))
	assert.Equal(t, []string{"2026-06-04 to 2026-06-07", "2026-06-15 to 2026-06-17"}, []string{formatDates(period.Previous), formatDates(period.Next)})
}

func TestCloseCheckNamesAClosedPeriodWhoseOvertimeTheLateTimeChanges(t *testing.T) {
	f := newFixture(t)
	firstClosing := f.closePeriod()
	f.patchCompany(JSON{"periodAnchor": "2026-06-11", "overtimeWeeklyHours": 10})
	f.addApprovedDays("00:00", "08:00", 15)
	f.closeDates("2026-06-15", "2026-06-17")
	f.reopenPeriod(firstClosing)
	require.Nil(t, f.getCloseCheck().AffectedPeriod)

	f.addApprovedDays("08:00", "12:00", 12)

	assert.Equal(t, "2026-06-15 to 2026-06-17", formatDates(*f.getCloseCheck().AffectedPeriod))
}

func TestChangeOfTimeZoneNeitherLosesNorRepeatsTimeAtAClosedBound(t *testing.T) {
	for _, timeZone := range []string{"Pacific/Honolulu", "Pacific/Kiritimati"} {
		t.Run(timeZone, func(t *testing.T) {
			f := newFixture(t)
			f.CreateTimeEntry(f.Field, f.workOrder, formatJuneTime(14, "20:00"), formatJuneTime(15, "03:00"), markApproved)
			f.closePeriod()

			f.patchCompany(JSON{"timeZone": timeZone})

			assert.Equal(t, 4*hour, f.getRow(periodFrom, periodTo).WorkedSeconds)
			assert.Equal(t, 3*hour, f.getRow("2026-06-15", "2026-06-21").WorkedSeconds)
		})
	}
}

func TestClosedPeriodsEntriesAreEditableOnlyAfterReopening(t *testing.T) {
	f := newFixture(t)
	entry := f.addEntry(8, "08:00", "12:00", markApproved)
	closing := f.closePeriod()
	path, patch := "/time-entries/"+entry.ID.String(), JSON{"version": 1, "end": formatJuneTime(8, "13:00"), "editReason": "Left later"}

	f.Admin.Patch(path, patch).RequireProblem(http.StatusConflict, "period_closed")
	f.reopenPeriod(closing)

	f.Admin.Patch(path, patch).RequireStatus(http.StatusOK)
}

func TestReportMatchesTheExampleInTheGuide(t *testing.T) {
	f := newFixture(t)
	f.patchEmployee(f.Field, JSON{"hourlyRate": "22.00", "rateEffectiveDate": "2026-06-12"})
	f.addApprovedDays("07:00", "17:00", 8)
	f.addApprovedDays("07:00", "15:00", 9, 10, 11)
	f.addApprovedDays("07:00", "13:00", 12)
	f.addApprovedDays("07:00", "11:20", 13)
	firstClosing := f.closePeriod()
	f.reopenPeriod(firstClosing)
	f.addApprovedDays("16:00", "17:00", 9)

	assert.Equal(t, []string{"953.00", "30.00"}, []string{firstClosing.Payable, f.closePeriod().Payable})
}
