package timesheet

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// StopForgottenTimer ends an entry's running timer at the time that an admin gives.
func (s *Service) StopForgottenTimer(ctx context.Context, caller access.Caller, entryID uuid.UUID, body openapi.ForgottenTimerStop) (openapi.Timer, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.Timer, error) {
		c, err := beginCorrection(tx, caller, entryID, model.ChangeStopped, body.EditReason, nil)
		if err != nil {
			return openapi.Timer{}, err
		}
		isReplay, err := c.claimRequest(body)
		if err == nil && !isReplay {
			err = c.haltOwningTimerAt(database.TruncateInstant(body.End))
		}
		if err != nil {
			return openapi.Timer{}, err
		}
		timer, err := database.Find[model.Timer](tx, caller.CompanyID, *c.entry.TimerID)
		return toTimerResponse(timer), err
	})
}

func (c *correction) haltOwningTimerAt(end time.Time) error {
	timer, err := c.findOwningTimer()
	switch {
	case err != nil:
		return err
	case timer == nil:
		return apperror.Conflict("timer_not_running", "entry %s has no running timer", c.entry.ID)
	case end.After(c.now):
		return apperror.Invalid("end", "in_future", "end (%s) is after the server's time (%s)", end, c.now)
	}
	if err := apperror.RequireAfterStart("end", *timer.StartedAt, end); err != nil {
		return err
	}
	if end.Before(*timer.SplitAt) {
		// The first day's entry changes, and may have been paid.
		if err := c.loadEntry(timer.ID); err != nil {
			return err
		}
		if err := c.requireEditable(c.entry, c.cause); err != nil {
			return err
		}
	}
	if err := c.haltTimer(timer, end, c.cause); err != nil {
		return err
	}
	return c.publishEdit(c.caller, c.entry, c.cause)
}

// StopRunningTimer stops an employee's timer now, if one is running.
// reason, in the user's words, goes into the entry's history.
func StopRunningTimer(tx *gorm.DB, admin access.Caller, employeeID uuid.UUID, reason string) error {
	w, err := lockCurrentTimesheet(tx, admin.CompanyID, employeeID)
	if err != nil {
		return err
	}
	timer, err := w.findRunningTimer()
	if err != nil || timer == nil {
		return err
	}
	if err := w.haltTimer(timer, w.now, edit{editorID: admin.EmployeeID, reason: reason, isAdmin: true}); err != nil {
		return err
	}
	return publishEntries(tx, admin.CompanyID, employeeID)
}
