package schedule_test

import (
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func (f fixture) getCalendar(from, to string) openapi.Calendar {
	return testserver.Decode[openapi.Calendar](f.Office.Get("/calendar?from=" + from + "&to=" + to))
}

func (f fixture) insertWorkdays(user *testserver.User, days ...int) {
	for _, day := range days {
		f.insertAssignment(user, fmt.Sprintf("%02dT08:00", day), fmt.Sprintf("%02dT16:00", day))
	}
}

func buildDayLoad(day int, loadHours, overtimeHours int64) openapi.DayLoad {
	return openapi.DayLoad{Date: localdate.New(2026, 6, day), LoadSeconds: loadHours * secondsPerHour, OvertimeSeconds: overtimeHours * secondsPerHour}
}

func TestCalendarHoldsTheActiveAssignmentsAndTimeOffOfItsDates(t *testing.T) {
	f := newFixture(t)
	assignment := f.insertAssignment(f.Field, "16T22:00", "17T00:00")
	f.insertAssignment(f.Field, "16T09:00", "16T12:00", testserver.CancelAssignment)
	f.insertAssignment(f.Field, "17T00:00", "17T02:00")
	timeOff := f.postTimeOff(f.Office, "2026-05-01", "2026-07-01")
	f.postTimeOff(f.Admin, "2026-06-17", "2026-06-17")

	actual := f.getCalendar("2026-06-16", "2026-06-16")

	assert.Equal(t, []uuid.UUID{assignment.ID}, listAssignmentIDs(actual.Assignments))
	assert.Equal(t, []openapi.TimeOff{timeOff}, actual.TimeOff)
}

func TestCalendarListsAnInactiveEmployeeOnlyInTheirAssignedWeeks(t *testing.T) {
	f := newFixture(t)
	f.insertWorkdays(f.Field, 10)
	f.Admin.Patch("/employees/"+f.Field.ID.String(), testserver.JSON{"version": 1, "active": false}).RequireStatus(http.StatusOK)
	listNames := func(calendar openapi.Calendar) []string {
		return lo.Map(calendar.Employees, func(employee openapi.CalendarEmployee, _ int) string { return employee.Name })
	}

	assert.Equal(t, []string{"Finn Field", "Ada Admin", "Olga Office"}, listNames(f.getCalendar("2026-06-08", "2026-06-14")))
	assert.Equal(t, []string{"Ada Admin", "Olga Office"}, listNames(f.getCalendar("2026-06-15", "2026-06-21")))
}

func TestCalendarAndAvailabilityHoldNothingOfAnotherCompany(t *testing.T) {
	f := newFixture(t)
	f.insertWorkdays(f.Field, 16)
	f.postTimeOff(f.Office, "2026-06-16", "2026-06-16")
	other := fixture{Company: f.Server.CreateCompany()}

	actual := other.getCalendar("2026-06-15", "2026-06-21")

	assert.Len(t, actual.Employees, 3)
	assert.Empty(t, actual.Assignments)
	assert.Empty(t, actual.TimeOff)
	assert.Len(t, other.listAvailability(buildQuery(buildWindow("16T09:00", "16T12:00"))), 3)
}

func TestCalendarShowsRunningTimers(t *testing.T) {
	f := newFixture(t)
	f.CreateTimeEntry(f.Field, f.workOrder, formatInstant("15T09:00"), formatInstant("15T09:00"), testserver.MarkRunning)

	actual := f.getCalendar("2026-06-15", "2026-06-21").Employees

	assert.Equal(t, &openapi.CalendarTimer{WorkOrderID: &f.workOrder.ID}, actual[0].RunningTimer)
	assert.Nil(t, actual[1].RunningTimer)
}

func TestOvertimeCountsTheWorkweeksDaysBeforeTheRange(t *testing.T) {
	f := newFixture(t)
	f.insertWorkdays(f.Field, 15, 16, 17, 18, 19, 20, 22)

	actual := f.getCalendar("2026-06-20", "2026-06-22").Employees[0].Days

	assert.Equal(t, []openapi.DayLoad{buildDayLoad(20, 8, 8), buildDayLoad(22, 8, 0)}, actual)
}

func TestLoadOfAPastDayIsTheGreaterOfAssignedAndWorked(t *testing.T) {
	f := newFixture(t)
	f.insertWorkdays(f.Field, 10, 11)
	f.CreateTimeEntry(f.Field, f.workOrder, formatInstant("10T07:00"), formatInstant("10T17:00"))

	actual := f.getCalendar("2026-06-08", "2026-06-14").Employees[0].Days

	assert.Equal(t, []openapi.DayLoad{buildDayLoad(10, 10, 2), buildDayLoad(11, 8, 0)}, actual)
}

func TestLoadOfTodayAddsWhatIsStillToComeToWhatWasWorked(t *testing.T) {
	f := newFixture(t)
	f.CreateTimeEntry(f.Field, f.workOrder, formatInstant("15T06:00"), formatInstant("15T12:00"))
	f.insertAssignment(f.Field, "15T11:00", "15T15:00")

	actual := f.getCalendar("2026-06-15", "2026-06-15").Employees[0].Days

	assert.Equal(t, []openapi.DayLoad{buildDayLoad(15, 9, 1)}, actual)
}

func TestCalendarRangeIsLimited(t *testing.T) {
	newFixture(t).Office.Get("/calendar?from=2026-01-01&to=2027-01-02").RequireFieldError("to", "range_too_long")
}

func TestCalendarQueryCountDoesNotGrowWithItsRows(t *testing.T) {
	f := newFixture(t)
	var queryCount atomic.Int64
	require.NoError(t, f.Server.DB.Callback().Query().Register("count_queries", func(*gorm.DB) { queryCount.Add(1) }))
	countQueries := func() int64 {
		queryCount.Store(0)
		f.getCalendar("2026-06-15", "2026-06-21")
		return queryCount.Load()
	}
	f.insertWorkdays(f.Field, 16)
	expected := countQueries()

	for range 5 {
		f.workOrder = f.CreateWorkOrder()
		f.insertWorkdays(f.CreateUser("Jess Tran", model.RoleField), 16, 17, 18)
	}

	assert.Equal(t, expected, countQueries())
}
