package timesheet

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Update corrects an entry.
func (s *Service) Update(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.TimeEntryPatch) (openapi.TimeEntry, error) {
	reason := patch.EditReason.GetOrEmpty()
	if reason == "" && !caller.IsAdmin() {
		reason = patch.Note.GetOrEmpty()
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.TimeEntry, error) {
		c, err := beginCorrection(tx, caller, id, model.ChangeEdited, reason, patch.IsOffline)
		if err != nil {
			return openapi.TimeEntry{}, err
		}
		// A retry from the queue gains isOffline, and is still the same request.
		patch.IsOffline = nil
		isReplay, err := c.claimRequest(patch)
		if err == nil && !isReplay {
			err = c.patchEntry(patch)
		}
		if err != nil {
			return openapi.TimeEntry{}, err
		}
		return getEntry(tx, caller, id)
	})
}

func (c *correction) patchEntry(patch openapi.TimeEntryPatch) error {
	if after := applyPatch(c.entry, patch); !hasWorkChanged(c.entry, after) && c.entry.Note == after.Note && !c.entry.DeletedAt.Valid {
		return nil
	}
	if err := c.requireEditable(c.entry, c.cause); err != nil {
		return err
	}
	if err := c.requireVersion(patch.Version); err != nil {
		return err
	}
	if err := c.haltOwningTimer(); err != nil {
		return err
	}

	before, after := c.entry, applyPatch(c.entry, patch)
	if hasTargetChanged(before, after) {
		target, err := findTarget(c.tx, c.caller, patch.WorkOrderID, patch.Activity, after.StartAt)
		if err != nil {
			return err
		}
		if target.isUnassigned && !c.cause.isAdmin {
			after.Flags = setFlag(after.Flags, model.FlagUnassigned, true)
		}
	}
	if hasTimeChanged(before, after) {
		if err := c.checkTimes(&before, &after, c.cause); err != nil {
			return err
		}
	}
	if err := c.applyEdit(&before, after, c.cause); err != nil {
		return err
	}
	if err := c.refreshWorkOrders(before.WorkOrderID, after.WorkOrderID); err != nil {
		return err
	}
	return c.publishEdit(c.caller, after, c.cause)
}

func applyPatch(entry model.TimeEntry, patch openapi.TimeEntryPatch) model.TimeEntry {
	if patch.WorkOrderID != nil || patch.Activity != nil {
		entry.WorkOrderID, entry.Activity = patch.WorkOrderID, (*model.Activity)(patch.Activity)
	}
	if patch.Start != nil {
		entry.StartAt = database.TruncateInstant(*patch.Start)
	}
	if patch.End != nil {
		entry.EndAt = new(database.TruncateInstant(*patch.End))
	}
	if patch.Note.IsSpecified() {
		entry.Note = patch.Note.GetOrEmpty()
	}
	return entry
}
