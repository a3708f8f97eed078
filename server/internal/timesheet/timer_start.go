package timesheet

import (
	"context"
	"fmt"
	"slices"
	"time"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// selectNeighbors selects the timers that a start can end or be ended by: the one before
// it, the one after it, and the running one, which a wrong clock can put anywhere.
const selectNeighbors = `
(SELECT * FROM timers WHERE employee_id = @employeeID AND started_at <= @start ORDER BY started_at DESC, arrival_index DESC LIMIT 1)
UNION (SELECT * FROM timers WHERE employee_id = @employeeID AND started_at > @start ORDER BY started_at, arrival_index LIMIT 1)
UNION (SELECT * FROM timers WHERE employee_id = @employeeID AND due_at IS NOT NULL)`

// Start starts a timer for the caller.
func (s *Service) Start(ctx context.Context, caller access.Caller, body openapi.TimerStart) (openapi.Timer, error) {
	return s.runTimerAction(ctx, caller, func(w writer) (model.Timer, error) {
		isStored, err := database.ClaimID[model.Timer](w.tx, caller.CompanyID, caller.EmployeeID, body.ID)
		if err != nil {
			return model.Timer{}, err
		}
		timer := w.newTimer(body.ID)
		if isStored {
			timer, err = database.Find[model.Timer](w.tx, caller.CompanyID, body.ID)
		}
		if err == nil && timer.StartedAt == nil {
			err = w.startTimer(caller, &timer, body)
		}
		return timer, err
	})
}

// startTimer takes a new timer, or a stored one that has only stops.
func (w writer) startTimer(caller access.Caller, timer *model.Timer, body openapi.TimerStart) error {
	start := database.TruncateInstant(body.OccurredAt)
	target, err := findRecordedTarget(w.tx, caller, body.WorkOrderID, body.Activity, start)
	if err != nil {
		return err
	}
	timer.WorkOrderID, timer.Activity = target.workOrderID, target.activity
	timer.StartedAt, timer.SplitAt = &start, new(caller.GetDate(start).EndIn(caller.Location))
	timer.Flags = setFlag(timer.Flags, model.FlagUnassigned, target.isUnassigned)
	if hasClockSkew(start, body.SentAt, w.now) {
		timer.Flags = setFlag(timer.Flags, model.FlagClockSkew, true)
	}
	if err := w.orderAmongNeighbors(timer); err != nil {
		return err
	}

	if len(timer.Stops) == 0 {
		err = w.insertTimer(timer)
	} else {
		err = w.updateTimer(timer, w.newSyncEdit(), setEnds)
	}
	if err == nil && !target.isInProgress {
		err = w.refreshWorkOrders(timer.WorkOrderID)
	}
	if err == nil && slices.ContainsFunc(timer.Stops, func(stop model.TimerStop) bool { return stop.MarkDone }) {
		err = w.markWorkOrderDone(*timer)
	}
	return err
}

// orderAmongNeighbors ends the timer before a new one, and gives the new one its next start.
func (w writer) orderAmongNeighbors(timer *model.Timer) error {
	start := *timer.StartedAt
	var neighbors []model.Timer
	err := w.tx.Raw(selectNeighbors, map[string]any{"employeeID": w.employee.ID, "start": start}).Find(&neighbors).Error
	if err != nil {
		return fmt.Errorf("find the timers around %s: %w", start, err)
	}
	for _, neighbor := range neighbors {
		if neighbor.StartedAt.After(start) {
			if neighbor.IsRunning() || !neighbor.StartedAt.After(getLimit(*timer)) {
				timer.NextStartAt = findEarliest(timer.NextStartAt, neighbor.StartedAt)
			}
			continue
		}
		if neighbor.StartedAt.Equal(start) {
			timer.ArrivalIndex = max(timer.ArrivalIndex, neighbor.ArrivalIndex+1)
		}
		if err := w.capTimer(neighbor, start); err != nil {
			return err
		}
	}
	return nil
}

func (w writer) capTimer(timer model.Timer, nextStart time.Time) error {
	if knownEnd := findEarliest(findEarliestStop(timer), timer.NextStartAt); knownEnd != nil && !knownEnd.After(nextStart) {
		return nil
	}
	timer.NextStartAt = &nextStart
	return w.updateTimer(&timer, w.newSyncEdit(), trimEnds)
}
