package timesheet

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// runTimerAction applies one action of the caller's device, and announces it after the commit.
func (s *Service) runTimerAction(ctx context.Context, caller access.Caller, apply func(writer) (model.Timer, error)) (openapi.Timer, error) {
	timer, err := database.Transact(ctx, s.db, func(tx *gorm.DB) (model.Timer, error) {
		w, err := lockTimesheet(tx, caller.CompanyID, caller.EmployeeID)
		if err != nil {
			return model.Timer{}, err
		}
		if !w.employee.Active {
			return model.Timer{}, apperror.Unauthenticated("the employee was deactivated during the request")
		}
		return apply(w)
	})
	if err != nil {
		return openapi.Timer{}, err
	}
	s.eventBatcher.scheduleEvent(caller.CompanyID, caller.EmployeeID)
	return toTimerResponse(timer), nil
}

// Pause ends one of the caller's timers.
func (s *Service) Pause(ctx context.Context, caller access.Caller, body openapi.TimerPause) (openapi.Timer, error) {
	stop := model.TimerStop{OccurredAt: database.TruncateInstant(body.OccurredAt)}
	return s.runTimerAction(ctx, caller, func(w writer) (model.Timer, error) { return w.stopTimer(body.ID, stop, body.SentAt) })
}

// Finish ends one of the caller's timers, and can mark its work order done.
func (s *Service) Finish(ctx context.Context, caller access.Caller, body openapi.TimerFinish) (openapi.Timer, error) {
	stop := model.TimerStop{OccurredAt: database.TruncateInstant(body.OccurredAt), IsFinish: true, MarkDone: lo.FromPtr(body.MarkDone)}
	return s.runTimerAction(ctx, caller, func(w writer) (model.Timer, error) { return w.stopTimer(body.ID, stop, body.SentAt) })
}

func (w writer) stopTimer(id uuid.UUID, stop model.TimerStop, sentAt *time.Time) (model.Timer, error) {
	timer, err := w.findTimerToStop(id)
	if err != nil {
		return timer, err
	}
	isReplay := slices.ContainsFunc(timer.Stops, func(other model.TimerStop) bool {
		return other.IsFinish == stop.IsFinish && other.OccurredAt.Equal(stop.OccurredAt)
	})
	if isReplay {
		return timer, nil
	}
	timer.Stops = append(timer.Stops, stop)
	if hasClockSkew(stop.OccurredAt, sentAt, w.now) {
		timer.Flags = setFlag(timer.Flags, model.FlagClockSkew, true)
	}
	if timer.StartedAt == nil {
		return timer, w.tx.Save(&timer).Error
	}

	// The device recorded when the work ended, which a person's stop only estimated.
	if timer.HaltedAt != nil && !stop.OccurredAt.After(getLimit(timer)) {
		timer.HaltedAt, timer.EndedAt = nil, nil
	}
	if err := w.updateTimer(&timer, w.newSyncEdit(), setEnds); err != nil || !stop.MarkDone {
		return timer, err
	}
	return timer, w.markWorkOrderDone(timer)
}

// findTimerToStop inserts a timer with no start if the stop is the first to arrive.
func (w writer) findTimerToStop(id uuid.UUID) (model.Timer, error) {
	stored, err := w.findTimer(id)
	switch {
	case err != nil:
		return model.Timer{}, err
	case stored == nil:
		return w.insertUnstartedTimer(id)
	case stored.CompanyID != w.employee.CompanyID:
		return model.Timer{}, apperror.NotFound("Timer %s does not exist", id)
	case stored.EmployeeID != w.employee.ID:
		return model.Timer{}, apperror.Forbidden("timer %s belongs to another employee", id)
	}
	return *stored, nil
}

func (w writer) insertUnstartedTimer(id uuid.UUID) (model.Timer, error) {
	timer := w.newTimer(id)
	isEntryID, err := database.Exists(w.tx, w.tx.Model(&model.TimeEntry{}).Where("id = ?", id))
	if err != nil {
		return timer, err
	}
	if isEntryID {
		return timer, apperror.Conflict("id_taken", "id %s names an entry; expected the id given to start", id)
	}
	if _, err := database.ClaimID[model.Timer](w.tx, timer.CompanyID, timer.EmployeeID, id); err != nil {
		return timer, err
	}
	return timer, w.tx.Create(&timer).Error
}

func (w writer) newTimer(id uuid.UUID) model.Timer {
	return model.Timer{ID: id, CompanyID: w.employee.CompanyID, EmployeeID: w.employee.ID, Flags: pq.StringArray{}}
}

// markWorkOrderDone leaves version alone, as package workorderstatus does.
func (w writer) markWorkOrderDone(timer model.Timer) error {
	if timer.WorkOrderID == nil {
		return nil
	}
	update := w.tx.Model(&model.WorkOrder{}).
		Where("id = ? AND status <> ?", timer.WorkOrderID, model.WorkOrderDone).Update("status", model.WorkOrderDone)
	if update.Error != nil || update.RowsAffected == 0 {
		return update.Error
	}
	return w.publishWorkOrder(*timer.WorkOrderID)
}

func toTimerResponse(timer model.Timer) openapi.Timer {
	return openapi.Timer{
		ID:          timer.ID,
		WorkOrderID: timer.WorkOrderID,
		Activity:    (*openapi.Activity)(timer.Activity),
		StartedAt:   timer.StartedAt,
		SplitAt:     timer.SplitAt,
		StoppedAt:   findEarliestStop(timer),
		HaltedAt:    timer.HaltedAt,
		EndedAt:     timer.EndedAt,
		IsFinished:  slices.ContainsFunc(timer.Stops, func(stop model.TimerStop) bool { return stop.IsFinish }),
		Flags:       toFlagResponses(timer.Flags),
	}
}
