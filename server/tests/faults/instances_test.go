package faults_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

// startOverdueTimers leaves three timers running since yesterday, and returns their entries
// as waitForTimers should find them.
func (d *deployment) startOverdueTimers() (expected []string) {
	now := d.Server.Now()
	for user, startHour := range map[*testserver.User]time.Duration{d.Admin: 6, d.Office: 9, d.Field: 22} {
		start := d.getDate(-1).StartIn(d.location).Add(startHour * time.Hour)
		d.Server.SetTime(start.Format(time.RFC3339))
		user.Post("/time-entries/start", testserver.JSON{"id": uuid.New(), "activity": "workshop", "occurredAt": start}).RequireStatus(http.StatusOK)
		d.Server.SetTime(now.Format(time.RFC3339))
	}
	return []string{
		"Ada Admin 06:00-22:00 [auto_stopped]",
		"Finn Field 22:00-00:00 []", "Finn Field 00:00-running []",
		"Olga Office 09:00-00:00 [auto_stopped]", "Olga Office 00:00-01:00 [auto_stopped]",
	}
}

// waitForTimers waits until no timer is due, and describes every entry.
func (d *deployment) waitForTimers() []string {
	d.waitForNoRows("timers WHERE due_at < now()")
	var entries []model.TimeEntry
	require.NoError(d.t, d.Server.DB.Unscoped().Order("(SELECT name FROM employees WHERE id = employee_id), start_at").Find(&entries).Error)
	return lo.Map(entries, func(entry model.TimeEntry, _ int) string {
		end := "running"
		if entry.EndAt != nil {
			end = entry.EndAt.In(d.location).Format("15:04")
		}
		name := testserver.Reload[model.Employee](d.Server, entry.EmployeeID).Name
		return fmt.Sprintf("%s %s-%s %v", name, entry.StartAt.In(d.location).Format("15:04"), end, entry.Flags)
	})
}

// startIndependentInstances starts two instances on different Redis databases. On a shared one,
// asynq would usually give each scan to only one of them, and hide a scan that is unsafe to run twice.
func (d *deployment) startIndependentInstances() []*instance {
	return lo.Times(2, func(index int) *instance {
		redisURL := lo.Must(url.Parse(d.settings["REDIS_URL"]))
		redisURL.Path = fmt.Sprintf("/%d", index)
		d.settings["REDIS_URL"] = redisURL.String()
		return d.startInstance()
	})
}

// stopInstances returns when the scans in progress have finished.
func stopInstances(instances []*instance) {
	for _, server := range instances {
		server.requestShutdown()
	}
	for _, server := range instances {
		server.requireCleanExit()
	}
}

func TestTwoInstancesSplitAndAutoStopEachTimerOnce(t *testing.T) {
	d := newDeployment(t)
	expected := d.startOverdueTimers()
	unlock := d.lockEmployees()
	instances := d.startIndependentInstances()

	testserver.WaitForBlockedQueries(t, d.Server.DB, 2) // Both scans have found the same timers due.
	unlock()
	d.waitForTimers()
	stopInstances(instances)

	assert.Equal(t, expected, d.waitForTimers())
	var repeatedEntryIDs []uuid.UUID
	require.NoError(t, d.Server.DB.Raw("SELECT entry_id FROM time_entry_changes GROUP BY entry_id, after HAVING count(*) > 1").Scan(&repeatedEntryIDs).Error)
	assert.Empty(t, repeatedEntryIDs, "a change is in the history twice")
	assert.NotContains(t, instances[0].readLog()+instances[1].readLog(), "ERROR")
}

func TestTwoInstancesSendEachEmailOnce(t *testing.T) {
	d := newDeployment(t)
	instances := d.startIndependentInstances()

	expected := lo.Times(20, func(int) string { return inviteEmployee(d.Admin.Client) })
	d.waitForEmails()
	stopInstances(instances)

	assert.ElementsMatch(t, expected, d.waitForEmails())
}

func TestNoticeReachesASocketOnAnotherInstance(t *testing.T) {
	d := newDeployment(t)
	socket := d.startInstance().getClient(d.Field).Connect()

	d.assignJob(d.startInstance().getClient(d.Office))

	assert.Contains(t, socket.WaitForFrame("notification").Notification.Text, jobTitle)
}

func TestShutdownClosesSocketsAndFinishesTheRequestInProgress(t *testing.T) {
	d := newDeployment(t)
	server := d.startInstance()
	field := server.getClient(d.Field)
	socket := field.Connect()
	unlock := d.lockEmployees()
	responses := make(chan testserver.Response, 1)
	go func() {
		responses <- field.Post("/time-entries/start", testserver.JSON{"id": uuid.New(), "activity": "travel", "occurredAt": time.Now()})
	}()
	testserver.WaitForBlockedQueries(t, d.Server.DB, 1)

	server.requestShutdown()
	socket.WaitForClose()
	unlock()

	(<-responses).RequireStatus(http.StatusOK)
	server.requireCleanExit()
	assert.Equal(t, 1, d.Server.CountRows("time_entries"))
}
