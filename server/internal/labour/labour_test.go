package labour_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/labour"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

func TestWorkedTimeIsTheUnionOfOneEmployeesPaidEntries(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	workOrder := company.CreateWorkOrder()
	addEntry := func(start, end string, edit ...func(*model.TimeEntry)) model.TimeEntry {
		return company.CreateTimeEntry(company.Field, workOrder, "2026-06-12T"+start+":00Z", "2026-06-12T"+end+":00Z", edit...)
	}
	addEntry("08:00", "12:00")
	addEntry("09:00", "10:00")
	addEntry("11:00", "13:00")
	addEntry("16:00", "17:00", testserver.MarkRunning)
	require.NoError(t, company.Server.DB.Delete(new(addEntry("14:00", "15:00"))).Error)

	shares, err := labour.LoadShares(company.Server.DB, []uuid.UUID{workOrder.ID})

	require.NoError(t, err)
	assert.EqualValues(t, 5*3600, shares[0].WorkedSeconds)
}

func TestCostUsesEachLocalDaysRate(t *testing.T) {
	employeeID := uuid.New()
	rates := map[uuid.UUID]model.RateHistory{employeeID: {
		{EffectiveDate: localdate.Earliest, HourlyRate: decimal.NewFromInt(20)},
		{EffectiveDate: localdate.New(2026, time.June, 13), HourlyRate: decimal.NewFromInt(30)},
	}}
	overnight := labour.Interval{
		EmployeeID: employeeID, StartAt: testserver.ParseInstant("2026-06-12T22:00:00-04:00"), EndAt: testserver.ParseInstant("2026-06-13T01:00:00-04:00"),
	}

	actual := labour.ComputeCost([]labour.Interval{overnight}, rates, lo.Must(localdate.LoadLocation(testserver.TimeZone)))

	assert.Equal(t, "70.00", actual.StringFixed(2))
}

func TestCostIsRoundedOnce(t *testing.T) {
	rates := map[uuid.UUID]model.RateHistory{uuid.Nil: {{EffectiveDate: localdate.Earliest, HourlyRate: decimal.NewFromInt(20)}}}
	start := testserver.ParseInstant(testserver.InitialTime)
	minute := labour.Interval{StartAt: start, EndAt: start.Add(time.Minute)}

	actual := labour.ComputeCost([]labour.Interval{minute, minute, minute}, rates, time.UTC)

	assert.Equal(t, "1.00", actual.StringFixed(2))
}
