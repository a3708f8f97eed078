package timesheet

import (
	"time"

	"crewsquare/internal/apperror"
	"crewsquare/internal/model"
)

// checkTimes validates the times that a person gave after, and flags those that an
// offline action stores regardless. before is nil for a new entry.
func (w writer) checkTimes(before, after *model.TimeEntry, cause edit) error {
	if err := apperror.RequireAfterStart("end", after.StartAt, *after.EndAt); err != nil {
		return err
	}
	isInFuture := after.EndAt.After(w.now) && (before == nil || after.EndAt.After(*before.EndAt))
	switch {
	case after.EndAt.Sub(after.StartAt) > model.MaxEntryDuration:
		return apperror.OverLimit("end", "entry_too_long", int64(model.MaxEntryDuration/time.Hour))
	case isInFuture && !cause.isOffline:
		return apperror.Invalid("end", "in_future", "end (%s) is after the server's time (%s)", after.EndAt, w.now)
	case isInFuture:
		after.Flags = setFlag(after.Flags, model.FlagClockSkew, true)
	}
	if cause.isOffline {
		return nil
	}
	if err := w.requireOpenPeriod(*after); err != nil {
		return err
	}
	return w.requireNoNewOverlap(before, *after)
}

// requireNoNewOverlap lets an entry that has several overlaps lose them one edit at a time.
func (w writer) requireNoNewOverlap(before *model.TimeEntry, after model.TimeEntry) error {
	entries, err := w.listEntriesAround(after.StartAt, model.MaxEntryDuration)
	if err != nil {
		return err
	}
	for _, other := range entries {
		if areOverlapping(after, other) && (before == nil || !areOverlapping(*before, other)) {
			return apperror.FieldConflict("end", "entry_overlap", "start and end overlap entry %s", other.ID)
		}
	}
	return nil
}

func (w writer) requireOpenPeriod(entry model.TimeEntry) error {
	found, err := w.loadIntervalState(entry)
	if err == nil && found.IsLocked {
		return newPeriodClosedError(entry)
	}
	return err
}

// requireEditable refuses a change to a stored entry that its state does not allow.
func (w writer) requireEditable(entry model.TimeEntry, cause edit) error {
	switch {
	case entry.DeletedAt.Valid:
		return apperror.Conflict("entry_deleted", "entry %s has been deleted", entry.ID)
	case cause.isOffline:
		return nil
	case entry.Status == model.EntryApproved && !cause.isAdmin:
		return apperror.Conflict("entry_approved", "entry %s is approved; only an admin may change it", entry.ID)
	case entry.Status == model.EntryRunning:
		// Nothing of it has been paid, and it must be possible to stop it.
		return nil
	}
	return w.requireOpenPeriod(entry)
}

func newPeriodClosedError(entry model.TimeEntry) error {
	return apperror.Conflict("period_closed", "entry %s touches a closed pay period", entry.ID)
}
