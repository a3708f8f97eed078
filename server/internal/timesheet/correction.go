package timesheet

import (
	"encoding/json"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
)

// correction is a person's change to one stored entry.
type correction struct {
	writer
	caller access.Caller
	entry  model.TimeEntry
	cause  edit
}

// beginCorrection locks the timesheet that holds the entry, which may be deleted, and authorizes the caller.
func beginCorrection(tx *gorm.DB, caller access.Caller, entryID uuid.UUID, changeType model.ChangeType, reason string, isOffline *bool) (*correction, error) {
	entry, err := database.Find[model.TimeEntry](tx.Unscoped(), caller.CompanyID, entryID)
	if apperror.HasCode(err, "not_found") {
		// The caller's phone may know a second day's entry that the scan has not made yet.
		entry.EmployeeID, err = caller.EmployeeID, nil
	}
	if err != nil {
		return nil, err
	}
	w, err := lockCurrentTimesheet(tx, caller.CompanyID, entry.EmployeeID)
	if err != nil {
		return nil, err
	}
	c := &correction{writer: w, caller: caller}
	if err := c.loadEntry(entryID); err != nil {
		return nil, err
	}
	if c.cause, err = w.newEdit(caller, changeType, reason, isOffline); err != nil {
		return nil, err
	}
	return c, c.cause.requireReason()
}

func (c *correction) loadEntry(id uuid.UUID) (err error) {
	c.entry, err = database.Find[model.TimeEntry](c.tx.Unscoped(), c.caller.CompanyID, id)
	return err
}

// claimRequest reports whether the caller has already sent request for this entry. The
// entry's values cannot tell, since someone else may have changed them in between.
func (c *correction) claimRequest(request any) (isReplay bool, err error) {
	encoded, err := json.Marshal([]any{c.caller.EmployeeID, c.cause.changeType, request})
	if err != nil {
		return false, err
	}
	isReplay, err = database.ClaimID[model.TimeEntryChange](c.tx, c.caller.CompanyID, c.caller.EmployeeID, uuid.NewSHA1(c.entry.ID, encoded))
	if errors.Is(err, apperror.ErrAlreadyDeleted) {
		return true, nil // The claim names a request, so no row has its id.
	}
	return isReplay, err
}

// requireVersion lets an offline action through: the device wins.
func (c *correction) requireVersion(version int) error {
	if c.cause.isOffline || c.entry.Version == version {
		return nil
	}
	return apperror.StaleOr(getEntry(c.tx, c.caller, c.entry.ID))
}

// findOwningTimer returns the entry's timer if it is running, and otherwise nil.
func (c *correction) findOwningTimer() (*model.Timer, error) {
	if c.entry.TimerID == nil {
		return nil, nil
	}
	timer, err := c.findTimer(*c.entry.TimerID)
	if err != nil || !timer.IsRunning() {
		return nil, err
	}
	return timer, nil
}

// haltOwningTimer stops the entry's timer now, if it is running, so that the entry has an end.
func (c *correction) haltOwningTimer() error {
	timer, err := c.findOwningTimer()
	if err != nil || timer == nil {
		return err
	}
	if err := c.haltTimer(timer, c.now, c.cause); err != nil {
		return err
	}
	return c.loadEntry(c.entry.ID)
}
