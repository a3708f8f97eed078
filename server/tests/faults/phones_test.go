package faults_test

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"math/rand/v2"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

const (
	workDayOffset = -2
	retryDelay    = 100 * time.Millisecond
	// With retryDelay, this outlasts any restart.
	maxAttemptCount = 1200
)

type action struct {
	path string
	body testserver.JSON
}

// phone replays a queue as the app does: in order, and each action until it is acknowledged.
type phone struct {
	user      *testserver.User
	serverURL string
	random    *rand.Rand
	queue     []action
}

// buildQueue records 9 h and extraTime: a manual entry of 30 min, and timers around a lunch break.
func (d *deployment) buildQueue(workOrder model.WorkOrder, extraTime time.Duration) []action {
	getTime := func(hours float64) time.Time {
		return d.getInstant(workDayOffset, time.Duration(hours*float64(time.Hour)))
	}
	morningID, afternoonID := uuid.New(), uuid.New()
	return []action{
		{"/time-entries", testserver.JSON{"id": uuid.New(), "activity": "travel", "start": getTime(7), "end": getTime(7.5), "isOffline": true}},
		{"/time-entries/start", testserver.JSON{"id": morningID, "workOrderId": workOrder.ID, "occurredAt": getTime(8)}},
		{"/time-entries/pause", testserver.JSON{"id": morningID, "occurredAt": getTime(12)}},
		{"/time-entries/start", testserver.JSON{"id": afternoonID, "workOrderId": workOrder.ID, "occurredAt": getTime(12.5)}},
		{"/updates", testserver.JSON{"id": uuid.New(), "projectId": workOrder.ProjectID, "workOrderId": workOrder.ID, "text": "Units fitted"}},
		{"/time-entries/finish", testserver.JSON{"id": afternoonID, "occurredAt": getTime(17).Add(extraTime), "markDone": true}},
	}
}

// sendAction returns the response's status, or 0 if none arrived.
func (p phone) sendAction(ctx context.Context, a action) int {
	request := lo.Must(http.NewRequestWithContext(ctx, http.MethodPost, p.serverURL+a.path, bytes.NewReader(lo.Must(json.Marshal(a.body)))))
	request.Header.Set("Authorization", "Bearer "+p.user.Token)
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0
	}
	defer response.Body.Close()
	_, _ = io.Copy(io.Discard, response.Body)
	return response.StatusCode
}

// attemptAction sends a over a bad network, and returns the status that the app sees.
func (p phone) attemptAction(ctx context.Context, a action) int {
	switch p.random.IntN(6) {
	case 0: // The server answers, and the response is dropped.
		p.sendAction(ctx, a)
		return 0
	case 1: // The connection closes while the server may be at work.
		shortContext, cancel := context.WithTimeout(ctx, time.Duration(p.random.IntN(30))*time.Millisecond)
		defer cancel()
		return p.sendAction(shortContext, a)
	case 2: // Two copies arrive at once.
		return lo.Max(testserver.RunConcurrently(2, func(int) int { return p.sendAction(ctx, a) }))
	}
	return p.sendAction(ctx, a)
}

func (p phone) deliverAction(ctx context.Context, a action) error {
	for range maxAttemptCount {
		switch status := p.attemptAction(ctx, a); {
		case status == http.StatusOK || status == http.StatusCreated:
			return nil
		case status != 0 && status != http.StatusServiceUnavailable:
			return fmt.Errorf("%s: status is %d", a.path, status)
		case ctx.Err() != nil:
			return ctx.Err()
		}
		time.Sleep(retryDelay)
	}
	return fmt.Errorf("%s: no acknowledgement in %d attempts", a.path, maxAttemptCount)
}

// checkQueueReplay replays phoneCount queues, and calls causeFault after each quarter of the actions but the last.
func (d *deployment) checkQueueReplay(server *instance, phoneCount int, causeFault func()) {
	workOrder := d.CreateWorkOrder()
	phones := lo.Times(phoneCount, func(index int) phone {
		user := d.CreateUser(fmt.Sprintf("Installer %d", index), model.RoleField)
		d.CreateAssignment(user, workOrder, testserver.InitialTime, "2026-06-15T13:00:00-04:00")
		return phone{user, server.URL, rand.New(rand.NewPCG(1, uint64(index))), d.buildQueue(workOrder, time.Duration(index)*time.Minute)}
	})
	actionCount := phoneCount * len(phones[0].queue)
	// Unbuffered, so that the phones cannot finish before the last fault.
	results := make(chan error)
	var group sync.WaitGroup
	for _, p := range phones {
		group.Go(func() {
			for _, a := range p.queue {
				select {
				case results <- p.deliverAction(d.t.Context(), a):
				case <-d.t.Context().Done():
				}
			}
		})
	}
	d.t.Cleanup(group.Wait)

	for index := range actionCount {
		assert.NoError(d.t, <-results)
		if index > 0 && index%(actionCount/4) == 0 {
			causeFault()
		}
	}

	date := d.getDate(workDayOffset)
	report := testserver.Decode[openapi.Report](d.Admin.Get(fmt.Sprintf("/reports?from=%s&to=%s", date, date.AddDays(1))))
	rowsByID := lo.KeyBy(report.Employees, func(row openapi.ReportRow) uuid.UUID { return row.EmployeeID })
	for index, p := range phones {
		// At 20.00 an hour, 8 h pay 160.00 and each minute of overtime 0.50.
		overtimeMinutes, row := 60+index, rowsByID[p.user.ID]
		expected := fmt.Sprintf("%d s, %d s, %.2f", 8*3600, overtimeMinutes*60, 160+float64(overtimeMinutes)/2)
		assert.Equal(d.t, expected, fmt.Sprintf("%d s, %d s, %s", row.RegularSeconds, row.OvertimeSeconds, lo.FromPtr(row.TotalPay)), p.user.Name)
	}
	// The report pays overlapping time once, so only the rows would show a duplicate.
	var entryCount int64
	assert.NoError(d.t, d.Server.DB.Model(&model.TimeEntry{}).Where("flags = '{}'").Count(&entryCount).Error)
	assert.EqualValues(d.t, 3*phoneCount, entryCount)
	assert.Equal(d.t, phoneCount, d.Server.CountRows("updates"))
}

func TestFiftyPhonesLoseAndDuplicateNothingWhileTheServerIsKilled(t *testing.T) {
	d := newDeployment(t)
	server := d.startInstance()

	d.checkQueueReplay(server, 50, func() {
		server.kill()
		server.start()
	})
}

func TestPhonesLoseAndDuplicateNothingWhilePostgresConnectionsAreCut(t *testing.T) {
	d := newDeployment(t)

	d.checkQueueReplay(d.startInstance(), 8, func() {
		d.postgres.disconnect()
		d.postgres.reconnect()
	})
}
