package timesheet

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/model"
)

// edit says who changes an entry, and why.
type edit struct {
	changeType model.ChangeType
	editorID   uuid.UUID
	reason     string
	// isAdmin is true for an admin's correction, and false for the employee's own action.
	isAdmin bool
	// isOffline is true for an own action that is stored and flagged where another would be refused.
	isOffline bool
}

// newEdit refuses anyone but the employee and an admin. What an admin
// did to their own time while offline counts as an employee's action.
func (w writer) newEdit(caller access.Caller, changeType model.ChangeType, reason string, isOffline *bool) (edit, error) {
	isOwn := caller.EmployeeID == w.employee.ID
	if !isOwn && !caller.IsAdmin() {
		return edit{}, apperror.Forbidden("only an admin may change the time of employee %s", w.employee.ID)
	}
	cause := edit{changeType: changeType, editorID: caller.EmployeeID, reason: strings.TrimSpace(reason)}
	cause.isOffline = isOwn && lo.FromPtr(isOffline)
	cause.isAdmin = caller.IsAdmin() && !cause.isOffline
	return cause, nil
}

// newSyncEdit stands for a timer action or the scan.
func (w writer) newSyncEdit() edit {
	return edit{changeType: model.ChangeSynced, editorID: w.employee.ID, isOffline: true}
}

func (e edit) requireReason() error {
	if e.reason == "" {
		return apperror.Invalid("editReason", "required", "editReason is required")
	}
	return nil
}

// applyEdit stores an entry and appends to its history. before is nil for a new entry.
func (w writer) applyEdit(before *model.TimeEntry, after model.TimeEntry, cause edit) error {
	switch {
	case cause.isAdmin:
		after.Source, after.EditedBy, after.EditReason = model.SourceAdminEdit, &cause.editorID, cause.reason
	case before != nil && hasWorkChanged(*before, after):
		markOwnEdit(*before, &after, cause)
	}
	if err := w.saveEntry(before, after); err != nil {
		return err
	}
	change := model.TimeEntryChange{
		ID: uuid.New(), CompanyID: after.CompanyID, EntryID: after.ID, Type: cause.changeType,
		ChangedBy: cause.editorID, Reason: cause.reason, Before: takeSnapshot(before), After: takeSnapshot(&after),
	}
	if err := w.tx.Create(&change).Error; err != nil {
		return fmt.Errorf("record a change of entry %s: %w", after.ID, err)
	}
	return nil
}

func markOwnEdit(before model.TimeEntry, after *model.TimeEntry, cause edit) {
	after.Source = lo.Ternary(after.TimerID != nil, model.SourceTimer, model.SourceManual)
	if cause.isOffline && wasReviewed(before) {
		returnForReview(after)
	}
	if cause.changeType != model.ChangeEdited {
		return
	}
	after.EditedBy, after.EditReason = &cause.editorID, cause.reason
	if hasTimeChanged(before, *after) && before.Source != model.SourceManual {
		after.Flags = setFlag(after.Flags, model.FlagEmployeeEdited, true)
	}
}

func wasReviewed(entry model.TimeEntry) bool {
	return entry.Status == model.EntryApproved || entry.Source == model.SourceAdminEdit
}

func returnForReview(entry *model.TimeEntry) {
	entry.Status = model.EntrySubmitted
	entry.Flags = setFlag(entry.Flags, model.FlagChangedAfterReview, true)
}

// hasTimeChanged reports whether the two states pay different seconds.
func hasTimeChanged(before, after model.TimeEntry) bool {
	return !before.StartAt.Equal(after.StartAt) || !isSameInstant(before.EndAt, after.EndAt) || before.DeletedAt.Valid != after.DeletedAt.Valid
}

func hasTargetChanged(before, after model.TimeEntry) bool {
	return lo.FromPtr(before.WorkOrderID) != lo.FromPtr(after.WorkOrderID) || lo.FromPtr(before.Activity) != lo.FromPtr(after.Activity)
}

func hasWorkChanged(before, after model.TimeEntry) bool {
	return hasTimeChanged(before, after) || hasTargetChanged(before, after)
}

func takeSnapshot(entry *model.TimeEntry) *model.EntrySnapshot {
	if entry == nil || entry.DeletedAt.Valid {
		return nil
	}
	return &model.EntrySnapshot{
		WorkOrderID: entry.WorkOrderID, Activity: entry.Activity,
		Start: entry.StartAt, End: entry.EndAt, Status: entry.Status, Note: entry.Note,
	}
}
