package timesheet_test

import (
	"flag"
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"crewsquare/internal/localdate"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

// Each check makes dozens of requests. A command-line flag overrides these defaults.
func init() {
	lo.Must0(flag.Set("rapid.seed", "1"))
	lo.Must0(flag.Set("rapid.checks", "20"))
}

// clockChanges maps a zone to a date on which its clocks change.
var clockChanges = map[string]localdate.Date{
	"America/New_York":    localdate.New(2026, time.November, 1),  // 01:00 repeats
	"America/Santiago":    localdate.New(2026, time.September, 6), // midnight is skipped
	"America/Havana":      localdate.New(2025, time.November, 2),  // midnight repeats
	"Australia/Lord_Howe": localdate.New(2026, time.October, 4),   // by half an hour
}

const (
	// Steps this coarse often make a stop coincide with a start, midnight or the limit.
	stepDuration = 30 * time.Minute
	stepCount    = 96
)

// drawActions draws timers with distinct starts, since arrival order decides between equal ones.
func drawActions(t *rapid.T, origin time.Time) (actions []timerAction) {
	for index, startStep := range rapid.SliceOfNDistinct(rapid.IntRange(0, stepCount), 1, 4, rapid.ID).Draw(t, "start steps") {
		name := fmt.Sprint("timer ", index)
		start := origin.Add(time.Duration(startStep) * stepDuration)
		actions = append(actions, timerAction{"start", name, start})
		for _, stopStep := range rapid.SliceOfN(rapid.IntRange(-1, 36), 0, 2).Draw(t, "stop steps") {
			stopType := rapid.SampledFrom([]string{"pause", "finish"}).Draw(t, "stop type")
			actions = append(actions, timerAction{stopType, name, start.Add(time.Duration(stopStep) * stepDuration)})
		}
	}
	return actions
}

// computeExpectedEntries states the timer rules over the whole set of actions at once.
func computeExpectedEntries(actions []timerAction, location *time.Location) (entries []timerEntry) {
	for _, start := range lo.Filter(actions, func(action timerAction, _ int) bool { return action.Type == "start" }) {
		limit := start.OccurredAt.Add(16 * time.Hour)
		end := limit.Add(time.Second)
		for _, other := range actions {
			isOwnStop := other.Timer == start.Timer && other.Type != "start"
			if isOwnStop || other.Type == "start" && other.OccurredAt.After(start.OccurredAt) {
				end = lo.Earliest(end, other.OccurredAt)
			}
		}
		flags := []openapi.TimeEntryFlag{}
		switch {
		case end.After(limit):
			end, flags = limit, append(flags, openapi.TimeEntryFlagAutoStopped)
		case end.Before(start.OccurredAt):
			end, flags = start.OccurredAt, append(flags, openapi.TimeEntryFlagClockSkew)
		case end.Sub(start.OccurredAt) > 12*time.Hour:
			flags = append(flags, openapi.TimeEntryFlagLongDuration)
		}
		midnight := localdate.FromInstant(start.OccurredAt, location).EndIn(location)
		entries = append(entries, timerEntry{start.Timer, start.OccurredAt, lo.Earliest(end, midnight), flags})
		if end.After(midnight) {
			entries = append(entries, timerEntry{start.Timer, midnight, end, flags})
		}
	}
	return slices.SortedFunc(slices.Values(entries), func(left, right timerEntry) int { return left.Start.Compare(right.Start) })
}

func TestEntriesDoNotDependOnOrderReplaysOrTheScan(t *testing.T) {
	for timeZone, changeDate := range clockChanges {
		t.Run(timeZone, func(t *testing.T) {
			server := testserver.New(t)
			company := server.CreateCompany()
			setTimeZone(t, company, timeZone)
			location := lo.Must(localdate.LoadLocation(timeZone))
			origin := changeDate.AddDays(-1).StartIn(location)

			rapid.Check(t, func(t *rapid.T) {
				actions := drawActions(t, origin)
				replays := rapid.SliceOfN(rapid.SampledFrom(actions), 0, 3).Draw(t, "replays")
				arrivals := rapid.Permutation(slices.Concat(actions, replays)).Draw(t, "arrivals")
				// An action arrives no earlier than it occurred, and the last is followed by the scan.
				advanceClockToAction := func(index int) {
					next := origin.AddDate(0, 0, 4)
					if index < len(arrivals) {
						next = lo.Latest(server.Now(), arrivals[index].OccurredAt)
					}
					server.SetTime(next.Format(time.RFC3339))
					if index == len(arrivals) || rapid.Bool().Draw(t, "scan runs") {
						server.RunScans()
					}
				}
				server.SetTime(origin.Format(time.RFC3339))
				advanceClockToAction(0)

				actual := replayActions(company, arrivals, func(index int) { advanceClockToAction(index + 1) })

				require.Equal(t, computeExpectedEntries(actions, location), actual)
			})
		})
	}
}
