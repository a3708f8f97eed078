package realtime

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/access"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
)

func TestUnchangedTimeOfATopic(t *testing.T) {
	now := time.Now()
	caller := access.Caller{CompanyID: uuid.New(), EmployeeID: uuid.New(), Role: model.RoleField}
	jobs := []live.Topic{live.Jobs}
	for name, testCase := range map[string]struct {
		event      live.Event
		historyAge time.Duration
		expected   time.Duration
	}{
		"ends at the caller's event": {
			live.Event{CompanyID: caller.CompanyID, Topics: jobs, Audience: live.Everyone}, time.Hour, time.Second,
		},
		"ignores another topic": {
			live.Event{CompanyID: caller.CompanyID, Topics: []live.Topic{live.Company}, Audience: live.Everyone}, time.Hour, historyWindow,
		},
		"ignores another audience": {
			live.Event{CompanyID: caller.CompanyID, Topics: jobs, Audience: live.Office}, time.Hour, historyWindow,
		},
		"ignores another company": {
			live.Event{CompanyID: uuid.New(), Topics: jobs, Audience: live.Everyone}, time.Hour, historyWindow,
		},
		"ends at the start of the history": {live.Event{}, 2 * time.Second, 2 * time.Second},
	} {
		t.Run(name, func(t *testing.T) {
			history := eventHistory{startedAt: now.Add(-testCase.historyAge)}
			history.addEvent(testCase.event, now.Add(-time.Second))

			assert.Equal(t, testCase.expected.Milliseconds(), history.getUnchangedMs(caller, now)[live.Jobs])
		})
	}
}

func TestHistoryDropsEventsOlderThanItsWindow(t *testing.T) {
	now := time.Now()
	var history eventHistory
	history.addEvent(live.Event{}, now.Add(-historyWindow-time.Second))

	history.addEvent(live.Event{}, now)

	assert.Len(t, history.events, 1)
}
