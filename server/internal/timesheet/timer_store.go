package timesheet

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"crewsquare/internal/model"
)

// findTimer returns nil if no company has the timer.
func (w writer) findTimer(id uuid.UUID) (*model.Timer, error) {
	return w.findOneTimer("id = ?", id)
}

// findRunningTimer returns nil if the employee has none.
func (w writer) findRunningTimer() (*model.Timer, error) {
	return w.findOneTimer("employee_id = ? AND due_at IS NOT NULL", w.employee.ID)
}

func (w writer) findOneTimer(condition string, id uuid.UUID) (*model.Timer, error) {
	var timers []model.Timer
	if err := w.tx.Where(condition, id).Find(&timers).Error; err != nil || len(timers) == 0 {
		return nil, err
	}
	return &timers[0], nil
}

// insertTimer stores a new, started timer with its entries.
func (w writer) insertTimer(timer *model.Timer) error {
	*timer = resolveTimer(*timer, w.now)
	if err := w.tx.Create(timer).Error; err != nil {
		return fmt.Errorf("insert timer %s: %w", timer.ID, err)
	}
	return w.saveTimerEntries(nil, planEntries(*timer, nil, setEnds, w.now), w.newSyncEdit())
}

// updateTimer resolves and stores a started timer, and brings its entries in line with it.
// movedPolicy applies if that moves an end that the timer already had.
func (w writer) updateTimer(timer *model.Timer, cause edit, movedPolicy endPolicy) error {
	previousEnd := timer.EndedAt
	*timer = resolveTimer(*timer, w.now)
	policy := movedPolicy
	switch {
	case previousEnd == nil:
		policy = setEnds
	case isSameInstant(previousEnd, timer.EndedAt):
		policy = keepEnds
	}
	if err := w.tx.Save(timer).Error; err != nil {
		return fmt.Errorf("update timer %s: %w", timer.ID, err)
	}

	var stored []model.TimeEntry
	if err := w.tx.Unscoped().Where("timer_id = ?", timer.ID).Order("start_at").Find(&stored).Error; err != nil {
		return fmt.Errorf("read the entries of timer %s: %w", timer.ID, err)
	}
	return w.saveTimerEntries(stored, planEntries(*timer, stored, policy, w.now), cause)
}

func (w writer) saveTimerEntries(stored, planned []model.TimeEntry, cause edit) error {
	flagRemovedTime(stored, planned)
	for index, after := range planned {
		if index >= len(stored) {
			if err := w.saveEntry(nil, after); err != nil {
				return err
			}
			continue
		}
		if err := w.updateTimerEntry(stored[index], after, cause); err != nil {
			return err
		}
	}
	return nil
}

// flagRemovedTime sends a timer's remaining entry back for review when a reviewed
// one is removed, since a removed entry is on no list.
func flagRemovedTime(stored, planned []model.TimeEntry) {
	remainingIndex := slices.IndexFunc(planned, func(entry model.TimeEntry) bool { return !entry.DeletedAt.Valid })
	for index, before := range stored {
		if remainingIndex >= 0 && wasReviewed(before) && !before.DeletedAt.Valid && planned[index].DeletedAt.Valid {
			returnForReview(&planned[remainingIndex])
		}
	}
}

func (w writer) updateTimerEntry(before, after model.TimeEntry, cause edit) error {
	isOrdinaryEnd := before.Status == model.EntryRunning && cause.changeType == model.ChangeSynced
	switch {
	case hasTimeChanged(before, after) && !isOrdinaryEnd:
		return w.applyEdit(&before, after, cause)
	case hasTimeChanged(before, after), before.Status != after.Status, !slices.Equal(before.Flags, after.Flags):
		return w.saveEntry(&before, after)
	}
	return nil
}

// haltTimer stops a running timer for a person, as opposed to a device.
func (w writer) haltTimer(timer *model.Timer, end time.Time, cause edit) error {
	timer.HaltedAt = &end
	cause.changeType = model.ChangeStopped
	return w.updateTimer(timer, cause, trimEnds)
}
