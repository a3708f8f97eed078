package timesheet

import (
	"context"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Create adds a manual entry for the caller or, from an admin, for anyone.
func (s *Service) Create(ctx context.Context, caller access.Caller, body openapi.NewTimeEntry) (openapi.TimeEntry, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.TimeEntry, error) {
		w, err := lockCurrentTimesheet(tx, caller.CompanyID, lo.FromPtrOr(body.EmployeeID, caller.EmployeeID))
		if err != nil {
			return openapi.TimeEntry{}, err
		}
		isReplay, err := database.ClaimID[model.TimeEntry](tx, caller.CompanyID, caller.EmployeeID, body.ID)
		if err == nil && !isReplay {
			err = w.createEntry(caller, body)
		}
		if err != nil {
			return openapi.TimeEntry{}, err
		}
		return getEntry(tx, caller, body.ID)
	})
}

func (w writer) createEntry(caller access.Caller, body openapi.NewTimeEntry) error {
	cause, err := w.newEdit(caller, model.ChangeCreated, body.EditReason.GetOrEmpty(), body.IsOffline)
	if err != nil {
		return err
	}
	// An admin's own time, with no reason given, is an ordinary manual entry.
	cause.isAdmin = cause.isAdmin && (caller.EmployeeID != w.employee.ID || cause.reason != "")
	if cause.isAdmin && cause.reason == "" {
		return apperror.Invalid("editReason", "required", "editReason is required with another employee's employeeId")
	}

	start := database.TruncateInstant(body.Start)
	findEntryTarget := lo.Ternary(cause.isOffline, findRecordedTarget, findTarget)
	target, err := findEntryTarget(w.tx, caller, body.WorkOrderID, body.Activity, start)
	if err != nil {
		return err
	}
	entry := model.TimeEntry{
		Record:     model.NewRecord(body.ID, caller.CompanyID),
		EmployeeID: w.employee.ID, WorkOrderID: target.workOrderID, Activity: target.activity,
		StartAt: start, EndAt: new(database.TruncateInstant(body.End)), Note: body.Note.GetOrEmpty(),
		Source: model.SourceManual, Status: model.EntrySubmitted,
		Flags: setFlag(nil, model.FlagUnassigned, target.isUnassigned && !cause.isAdmin),
	}
	if err := w.checkTimes(nil, &entry, cause); err != nil {
		return err
	}
	if err := w.applyEdit(nil, entry, cause); err != nil {
		return err
	}
	if err := w.refreshWorkOrders(entry.WorkOrderID); err != nil {
		return err
	}
	return w.publishEdit(caller, entry, cause)
}
