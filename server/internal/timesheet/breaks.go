package timesheet

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// InsertBreak ends an entry where an unpaid break starts, and returns the new entry that follows the break.
func (s *Service) InsertBreak(ctx context.Context, caller access.Caller, entryID uuid.UUID, body openapi.NewTimeEntryBreak) (openapi.TimeEntry, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.TimeEntry, error) {
		c, err := beginCorrection(tx, caller, entryID, model.ChangeBreakInserted, body.EditReason, nil)
		if err != nil {
			return openapi.TimeEntry{}, err
		}
		isReplay, err := database.ClaimID[model.TimeEntry](tx, caller.CompanyID, caller.EmployeeID, body.ID)
		if err == nil && !isReplay {
			err = c.splitEntry(body)
		}
		if err != nil {
			return openapi.TimeEntry{}, err
		}
		return getEntry(tx, caller, body.ID)
	})
}

func (c *correction) splitEntry(body openapi.NewTimeEntryBreak) error {
	if err := c.requireEditable(c.entry, c.cause); err != nil {
		return err
	}
	if err := c.requireVersion(body.Version); err != nil {
		return err
	}
	if err := c.haltOwningTimer(); err != nil {
		return err
	}
	start, end := database.TruncateInstant(body.Start), database.TruncateInstant(body.End)
	if err := apperror.RequireAfterStart("end", start, end); err != nil {
		return err
	}
	switch {
	case !start.After(c.entry.StartAt):
		return apperror.Invalid("start", "outside_entry", "start (%s) is not after the entry's start (%s)", start, c.entry.StartAt)
	case !end.Before(*c.entry.EndAt):
		return apperror.Invalid("end", "outside_entry", "end (%s) is not before the entry's end (%s)", end, c.entry.EndAt)
	}

	firstPart, secondPart := c.entry, c.entry
	firstPart.EndAt = &start
	secondPart.Record, secondPart.StartAt = model.NewRecord(body.ID, c.caller.CompanyID), end
	if err := c.applyEdit(&c.entry, firstPart, c.cause); err != nil {
		return err
	}
	if err := c.applyEdit(nil, secondPart, c.cause); err != nil {
		return err
	}
	return c.publishEdit(c.caller, firstPart, c.cause)
}
