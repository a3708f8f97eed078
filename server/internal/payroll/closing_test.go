package payroll_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func TestClosingRecordsWhoClosedAndWhatIsPayable(t *testing.T) {
	f := newFixture(t)
	f.addApprovedDays("07:00", "17:00", 8)

	closing := f.closePeriod()

	assert.Equal(t, openapi.Closing{ID: closing.ID, Number: 1, ClosedAt: f.Server.Now(), ClosedByName: "Ada Admin", Payable: "220.00"}, closing)
	assert.Equal(t, openapi.PayPeriodStatusClosed, f.getPeriod(periodTo).Status)
}

func TestClosingNeedsEveryEntryApproved(t *testing.T) {
	f := newFixture(t)
	f.addEntry(8, "08:00", "12:00")

	f.postClosing(periodFrom, periodTo).RequireProblem(http.StatusConflict, "entries_unapproved")
}

func TestClosingNeedsApprovalOfAnEntryThatStartedTheNightBefore(t *testing.T) {
	f := newFixture(t)
	f.CreateTimeEntry(f.Field, f.workOrder, formatJuneTime(7, "22:00"), formatJuneTime(8, "02:00"))

	f.postClosing(periodFrom, periodTo).RequireProblem(http.StatusConflict, "entries_unapproved")
}

func TestClosingNeedsNoRunningTimerInThePeriod(t *testing.T) {
	f := newFixture(t)
	f.addEntry(14, "23:00", "23:00", testserver.MarkRunning)

	f.postClosing(periodFrom, periodTo).RequireProblem(http.StatusConflict, "timers_running")
}

func TestEntriesOfNeighbouringPeriodsDoNotPreventClosing(t *testing.T) {
	f := newFixture(t)
	f.CreateTimeEntry(f.Field, f.workOrder, formatJuneTime(7, "22:00"), formatJuneTime(8, "00:00"))
	f.addEntry(15, "00:00", "00:00", testserver.MarkRunning)

	f.postClosing(periodFrom, periodTo).RequireStatus(http.StatusCreated)
}

func TestClosingRefusesDatesThatAreNoPayPeriod(t *testing.T) {
	newFixture(t).postClosing(periodFrom, "2026-06-12").RequireProblem(http.StatusConflict, "not_a_pay_period")
}

func TestClosingRefusesAFuturePeriod(t *testing.T) {
	newFixture(t).postClosing("2026-06-22", "2026-06-28").RequireProblem(http.StatusConflict, "period_not_started")
}

func TestClosingRefusesAnAmountThatChangedSinceTheCheck(t *testing.T) {
	f := newFixture(t)
	check := f.getCloseCheck()
	f.addApprovedDays("08:00", "09:00", 8)

	f.Admin.Post("/pay-period-closings", JSON{"id": uuid.New(), "from": periodFrom, "to": periodTo, "expectedPayable": check.Payable}).
		RequireProblem(http.StatusConflict, "pay_changed")
}

func TestConcurrentClosingsCloseThePeriodOnce(t *testing.T) {
	f := newFixture(t)

	statuses := testserver.RunConcurrently(3, func(int) int { return f.postClosing(periodFrom, periodTo).Status })

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestTimeThatArrivesDuringClosingPreventsItOrIsFlagged(t *testing.T) {
	f := newFixture(t)
	entry := JSON{"id": uuid.New(), "activity": "travel", "start": formatJuneTime(8, "08:00"), "end": formatJuneTime(8, "09:00"), "isOffline": true}

	responses := testserver.RunConcurrently(2, func(index int) testserver.Response {
		if index == 0 {
			return f.postClosing(periodFrom, periodTo)
		}
		return f.Field.Post("/time-entries", entry)
	})

	isFlagged := len(testserver.Decode[openapi.TimeEntry](responses[1]).Flags) > 0
	assert.Equal(t, lo.Ternary(isFlagged, http.StatusCreated, http.StatusConflict), responses[0].Status)
}

func TestReplayedClosingDoesNotCloseAReopenedPeriod(t *testing.T) {
	f := newFixture(t)
	closing := f.closePeriod()
	f.reopenPeriod(closing)

	response := f.Admin.Post("/pay-period-closings", JSON{"id": closing.ID, "from": periodFrom, "to": periodTo})

	assert.Equal(t, openapi.PayPeriodStatusReopened, testserver.Decode[openapi.PayPeriod](response).Status)
}

func TestReplayedReopeningDoesNotReopenALaterClosing(t *testing.T) {
	f := newFixture(t)
	firstClosing := f.closePeriod()
	f.reopenPeriod(firstClosing)
	f.closePeriod()

	assert.Equal(t, openapi.PayPeriodStatusClosed, f.reopenPeriod(firstClosing).Status)
}

func TestReopeningNeedsAReason(t *testing.T) {
	f := newFixture(t)

	response := f.Admin.Post("/pay-period-closings/"+f.closePeriod().ID.String()+"/reopen", JSON{"reason": ""})

	response.RequireFieldError("reason", "required")
}

func TestReopeningRecordsWhoAndWhy(t *testing.T) {
	f := newFixture(t)

	closing := f.reopenPeriod(f.closePeriod()).Closings[0]

	assert.Equal(t, []any{"Ada Admin", "Late time", f.Server.Now()}, []any{*closing.ReopenedByName, *closing.ReopenReason, *closing.ReopenedAt})
}

func TestAnotherCompanysClosingIsNotFound(t *testing.T) {
	f := newFixture(t)
	path := "/pay-period-closings/" + f.closePeriod().ID.String()
	otherAdmin := f.Server.CreateCompany().Admin

	otherAdmin.Get(path+"/export").RequireProblem(http.StatusNotFound, "not_found")
	otherAdmin.Post(path+"/reopen", JSON{"reason": "Mine"}).RequireProblem(http.StatusNotFound, "not_found")
}

func TestCloseCheckListsAssignedDaysWithNoTime(t *testing.T) {
	f := newFixture(t)
	f.addAssignment(8, "08:00", "12:00")
	f.addAssignment(9, "08:00", "14:00")
	f.addApprovedDays("08:00", "12:00", 8)

	expected := openapi.MissingDay{EmployeeID: f.Field.ID, Name: "Finn Field", Date: localdate.New(2026, 6, 9), AssignedSeconds: 6 * hour}
	assert.Equal(t, []openapi.MissingDay{expected}, f.getCloseCheck().MissingDays)
}

func TestCloseCheckCountsARunningTimerAsTodaysTime(t *testing.T) {
	f := newFixture(t)
	f.Server.SetTime(formatJuneTime(12, "10:00"))
	f.addAssignment(12, "08:00", "16:00")
	f.addEntry(12, "08:00", "10:00", testserver.MarkRunning)

	assert.Empty(t, f.getCloseCheck().MissingDays)
}

func TestCloseCheckListsTheDaysOffWithinThePeriod(t *testing.T) {
	f := newFixture(t)
	testserver.Insert(f.Server, model.TimeOff{
		Record: f.NewRecord(), EmployeeID: f.Field.ID, Type: "vacation",
		StartDate: localdate.New(2026, 6, 12), EndDate: localdate.New(2026, 6, 19),
	})

	expected := openapi.ReportTimeOff{
		EmployeeID: f.Field.ID, Name: "Finn Field", Type: "vacation", From: localdate.New(2026, 6, 12), To: localdate.New(2026, 6, 14),
	}
	assert.Equal(t, []openapi.ReportTimeOff{expected}, f.getCloseCheck().TimeOff)
}

func TestCloseCheckNamesWhoseEntriesPreventClosing(t *testing.T) {
	f := newFixture(t)
	f.addEntry(8, "08:00", "12:00")

	assert.Equal(t, []string{"Finn Field"}, listNames(f.getCloseCheck().Unready))
}

func TestCloseCheckNamesEmployeesWithTimeAndNoRate(t *testing.T) {
	f := newFixture(t)
	f.patchEmployee(f.Field, JSON{"hourlyRate": "0", "rateEffectiveDate": periodFrom})
	f.patchEmployee(f.Office, JSON{"hourlyRate": "0", "rateEffectiveDate": periodFrom})
	f.addApprovedDays("08:00", "12:00", 8)

	assert.Equal(t, []string{"Finn Field"}, listNames(f.getCloseCheck().WithoutRate))
}

func TestCloseCheckOfAReopenedPeriodListsOnlyTheDifferences(t *testing.T) {
	f := newFixture(t)
	f.CreateTimeEntry(f.Office, f.workOrder, formatJuneTime(8, "08:00"), formatJuneTime(8, "12:00"), markApproved)
	f.reopenPeriod(f.closePeriod())
	f.addApprovedDays("08:00", "10:00", 9)

	check := f.getCloseCheck()

	require.Equal(t, []openapi.Payment{{EmployeeID: f.Field.ID, Name: "Finn Field", RegularSeconds: 2 * hour, TotalPay: "40.00"}}, check.Payments)
	assert.Equal(t, []string{"40.00", "120.00"}, []string{check.Payable, lo.FromPtr(check.Totals.TotalPay)})
}
