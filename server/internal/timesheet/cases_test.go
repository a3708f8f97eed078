package timesheet_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

type timerAction struct {
	Type       string
	Timer      string
	OccurredAt time.Time
}

type timerEntry struct {
	Timer      string
	Start, End time.Time
	Flags      []openapi.TimeEntryFlag
}

// replayActions sends actions as a new employee, calling afterEach between them, and returns the employee's entries.
func replayActions(company *testserver.Company, actions []timerAction, afterEach func(index int)) []timerEntry {
	user := company.CreateUser("Tess Timer", model.RoleField)
	timerNames := map[uuid.UUID]string{}
	for index, action := range actions {
		timerID := uuid.NewSHA1(user.ID, []byte(action.Timer))
		timerNames[timerID] = action.Timer
		body := JSON{"id": timerID, "occurredAt": action.OccurredAt}
		if action.Type == "start" {
			body["activity"] = "travel"
		}
		user.Post("/time-entries/"+action.Type, body).RequireStatus(http.StatusOK)
		afterEach(index)
	}
	entries := lo.Map(listEntries(user, "limit=200"), func(entry openapi.TimeEntry, _ int) timerEntry {
		return timerEntry{Timer: timerNames[*entry.TimerID], Start: entry.Start, End: lo.FromPtr(entry.End), Flags: entry.Flags}
	})
	return slices.SortedStableFunc(slices.Values(entries), func(left, right timerEntry) int { return left.Start.Compare(right.Start) })
}

func setTimeZone(t require.TestingT, company *testserver.Company, timeZone string) {
	require.NoError(t, company.Server.DB.Model(&company.Company).Update("time_zone", timeZone).Error)
}

func TestEntriesMatchEachSharedTimerCase(t *testing.T) {
	var cases []struct {
		Name, TimeZone string
		Actions        []timerAction
		Expected       []timerEntry
	}
	require.NoError(t, json.Unmarshal(lo.Must(os.ReadFile("testdata/timers.json")), &cases))

	for _, testCase := range cases {
		for _, isOnline := range []bool{true, false} {
			t.Run(fmt.Sprintf("%s, online %t", testCase.Name, isOnline), func(t *testing.T) {
				company := testserver.New(t).CreateCompany()
				setTimeZone(t, company, testCase.TimeZone)
				// Online, the clock follows the actions and the scan runs in between.
				moveClockTo := func(index int) {
					if isOnline && index < len(testCase.Actions) && (index == 0 || testCase.Actions[index].OccurredAt.After(company.Server.Now())) {
						company.Server.SetTime(testCase.Actions[index].OccurredAt.Format(time.RFC3339))
						company.Server.RunScans()
					}
				}
				moveClockTo(0)

				actual := replayActions(company, testCase.Actions, func(index int) { moveClockTo(index + 1) })

				expected := lo.Map(testCase.Expected, func(entry timerEntry, _ int) timerEntry {
					entry.Start, entry.End = entry.Start.UTC(), entry.End.UTC()
					return entry
				})
				require.Equal(t, expected, actual)
			})
		}
	}
}
