package payroll_test

import (
	"flag"
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/overtime"
	"crewsquare/internal/testserver"
)

// A fixed seed keeps runs repeatable; -rapid.seed overrides it.
func init() { lo.Must0(flag.Set("rapid.seed", "7")) }

const scenarioDayCount = 21

type clockChange struct {
	timeZone string
	date     localdate.Date
}

var clockChanges = []clockChange{
	{"America/New_York", localdate.New(2026, time.March, 8)},
	{"Europe/Berlin", localdate.New(2025, time.October, 26)},
	{"America/Santiago", localdate.New(2021, time.September, 5)},
	{"America/Havana", localdate.New(2025, time.November, 2)},
	{"Australia/Lord_Howe", localdate.New(2026, time.April, 5)},
}

// scenario is random settings, rates and entries in three weeks around a clock change.
type scenario struct {
	*fixture
	dates     localdate.Range
	location  *time.Location
	intervals []overtime.Interval
}

// checkScenarios runs check on random scenarios, each in a company of its own.
func checkScenarios(t *testing.T, check func(t *rapid.T, s *scenario)) {
	server := testserver.New(t)
	rapid.Check(t, func(rapidT *rapid.T) {
		company := server.CreateCompany()
		s := &scenario{fixture: &fixture{Company: company, t: t, workOrder: company.CreateWorkOrder()}}
		change := rapid.SampledFrom(clockChanges).Draw(rapidT, "clockChange")
		s.location = lo.Must(localdate.LoadLocation(change.timeZone))
		s.dates = localdate.Range{From: change.date.AddDays(-10), To: change.date.AddDays(10)}
		s.drawSettings(rapidT, change.timeZone)
		s.drawEntries(rapidT)
		check(rapidT, s)
	})
}

func (s *scenario) drawDate(t *rapid.T, label string) localdate.Date {
	return s.dates.From.AddDays(rapid.IntRange(0, scenarioDayCount-2).Draw(t, label))
}

func (s *scenario) drawSettings(t *rapid.T, timeZone string) {
	s.patchCompany(JSON{
		"timeZone":            timeZone,
		"periodAnchor":        s.drawDate(t, "periodAnchor"),
		"overtimeDailyHours":  rapid.SampledFrom([]any{nil, 7.6, 8}).Draw(t, "overtimeDailyHours"),
		"overtimeWeeklyHours": rapid.SampledFrom([]float64{12.25, 40}).Draw(t, "overtimeWeeklyHours"),
	})
	hourlyRate := decimal.New(rapid.Int64Range(1, 9999).Draw(t, "rateCents"), -2)
	s.patchEmployee(s.Field, JSON{"hourlyRate": hourlyRate, "rateEffectiveDate": s.drawDate(t, "rateEffectiveDate")})
}

func (s *scenario) drawEntries(t *rapid.T) {
	rangeStart := s.dates.From.StartIn(s.location).Unix()
	s.intervals = rapid.SliceOfN(rapid.Custom(func(t *rapid.T) overtime.Interval {
		dayIndex := rapid.SampledFrom(lo.RangeFrom(int64(-1), scenarioDayCount+1)).Draw(t, "dayIndex")
		start := rangeStart + dayIndex*24*hour + rapid.Int64Range(0, 24*hour).Draw(t, "startSeconds")
		return overtime.Interval{Start: start, End: start + 24*hour - rapid.Int64Range(0, 24*hour).Draw(t, "secondsUnderADay")}
	}), 5, 20).Draw(t, "intervals")
	s.replaceEntries(s.intervals)
}

func (s *scenario) replaceEntries(intervals []overtime.Interval) {
	require.NoError(s.t, s.Server.DB.Where("employee_id = ?", s.Field.ID).Delete(&model.TimeEntry{}).Error)
	testserver.Insert(s.Server, lo.Map(intervals, func(interval overtime.Interval, _ int) model.TimeEntry {
		return model.TimeEntry{
			Record: s.NewRecord(), EmployeeID: s.Field.ID, WorkOrderID: &s.workOrder.ID, Flags: []string{},
			StartAt: time.Unix(interval.Start, 0), EndAt: new(time.Unix(interval.End, 0)),
			Source: model.SourceManual, Status: model.EntryApproved,
		}
	}))
}

func (s *scenario) getRangeRow(from, to localdate.Date) openapi.ReportRow {
	return s.getRow(from.String(), to.String())
}

// countCoveredSeconds marks each second of the range separately, independently of the code under test.
func (s *scenario) countCoveredSeconds() int64 {
	start, end := s.dates.BoundsIn(s.location)
	isCovered := make([]bool, end.Unix()-start.Unix())
	for _, interval := range s.intervals {
		for second := max(interval.Start, start.Unix()); second < min(interval.End, end.Unix()); second++ {
			isCovered[second-start.Unix()] = true
		}
	}
	return int64(lo.Count(isCovered, true))
}

func TestRegularAndOvertimeAddUpToTheTimeWorked(t *testing.T) {
	checkScenarios(t, func(t *rapid.T, s *scenario) {
		row := s.getRangeRow(s.dates.From, s.dates.To)

		require.Equal(t, s.countCoveredSeconds(), row.WorkedSeconds)
		require.Equal(t, row.WorkedSeconds, row.RegularSeconds+row.OvertimeSeconds)
	})
}

func TestAdjacentRangesAddUpToTheirUnion(t *testing.T) {
	checkScenarios(t, func(t *rapid.T, s *scenario) {
		if rapid.Bool().Draw(t, "hasClosedPeriod") {
			period := s.getPeriod(s.drawDate(t, "closedDate").String())
			s.closeDates(period.From.String(), period.To.String())
			s.drawSettings(t, rapid.SampledFrom(clockChanges).Draw(t, "newZone").timeZone)
		}
		cutDate := s.drawDate(t, "cutDate")

		first, second := s.getRangeRow(s.dates.From, cutDate), s.getRangeRow(cutDate.AddDays(1), s.dates.To)

		union := s.getRangeRow(s.dates.From, s.dates.To)
		require.Equal(t, union.RegularSeconds, first.RegularSeconds+second.RegularSeconds)
		require.Equal(t, union.OvertimeSeconds, first.OvertimeSeconds+second.OvertimeSeconds)
	})
}

func TestSplittingAnEntryChangesNothing(t *testing.T) {
	checkScenarios(t, func(t *rapid.T, s *scenario) {
		expected := s.getRangeRow(s.dates.From, s.dates.To)
		whole := s.intervals[0]
		cut := rapid.Int64Range(whole.Start, whole.End).Draw(t, "cut")

		s.replaceEntries(slices.Concat(s.intervals[1:], []overtime.Interval{{Start: whole.Start, End: cut}, {Start: cut, End: whole.End}}))

		require.Equal(t, expected, s.getRangeRow(s.dates.From, s.dates.To))
	})
}

func TestClosingsTogetherPayWhatOneClosingWould(t *testing.T) {
	checkScenarios(t, func(t *rapid.T, s *scenario) {
		period := s.getPeriod(s.drawDate(t, "closedDate").String())
		expected := *s.getRangeRow(period.From, period.To).TotalPay
		s.replaceEntries(s.intervals[:rapid.IntRange(1, len(s.intervals)).Draw(t, "firstClosingEntryCount")])
		firstClosing := s.closeDates(period.From.String(), period.To.String())
		s.drawSettings(t, rapid.SampledFrom(clockChanges).Draw(t, "newZone").timeZone)
		s.reopenPeriod(firstClosing)
		s.replaceEntries(s.intervals)

		secondClosing := s.closeDates(period.From.String(), period.To.String())

		actual := decimal.RequireFromString(firstClosing.Payable).Add(decimal.RequireFromString(secondClosing.Payable))
		require.Equal(t, expected, actual.StringFixed(2))
	})
}
