package timesheet

import (
	"fmt"
	"slices"
	"time"

	"github.com/samber/lo"

	"crewsquare/internal/model"
)

// touchesClosedPeriod is a condition on a row of time_entries. One that runs or has no length counts by its start.
const touchesClosedPeriod = `EXISTS (SELECT 1 FROM pay_periods
	WHERE pay_periods.company_id = time_entries.company_id AND pay_periods.status = 'closed'
	AND pay_periods.end_at > time_entries.start_at
	AND (pay_periods.start_at < time_entries.end_at OR pay_periods.start_at <= time_entries.start_at))`

// The derived table stands for an entry that is not stored yet.
const selectIntervalState = `
SELECT ` + touchesClosedPeriod + ` AS is_locked,
	EXISTS (SELECT 1 FROM time_entries edited WHERE edited.employee_id = ? AND edited.start_at BETWEEN ? AND ?
		AND (edited.source <> 'timer' OR edited.edited_by IS NOT NULL)) AS may_overlap
FROM (SELECT ?::uuid AS company_id, ?::timestamptz AS start_at, ?::timestamptz AS end_at) time_entries`

// intervalState says what else covers an entry's interval.
type intervalState struct {
	IsLocked bool
	// MayOverlap is false if only uncorrected timer entries are near, which never overlap.
	MayOverlap bool
}

func (w writer) loadIntervalState(entry model.TimeEntry) (found intervalState, err error) {
	err = w.tx.Raw(selectIntervalState,
		entry.EmployeeID, entry.StartAt.Add(-model.MaxEntryDuration), entry.StartAt.Add(model.MaxEntryDuration),
		entry.CompanyID, entry.StartAt, entry.EndAt,
	).Find(&found).Error
	return found, err
}

// saveEntry stores an entry, and maintains the flags that depend on other rows. before is nil for a new entry.
func (w writer) saveEntry(before *model.TimeEntry, after model.TimeEntry) error {
	affectedStates := listAffectedStates(before, after)
	mayOverlap := isEdited(after)
	for _, state := range affectedStates {
		found, err := w.loadIntervalState(state)
		if err != nil {
			return fmt.Errorf("load the interval state of entry %s: %w", after.ID, err)
		}
		mayOverlap = mayOverlap || found.MayOverlap
		if found.IsLocked {
			after.Flags = setFlag(after.Flags, model.FlagPeriodClosed, true)
		}
	}
	if err := w.writeEntry(before, after); err != nil || !mayOverlap {
		return err
	}
	for _, state := range affectedStates {
		if err := w.refreshOverlapFlags(state); err != nil {
			return err
		}
	}
	return nil
}

// listAffectedStates returns the states whose intervals gain or lose work.
func listAffectedStates(before *model.TimeEntry, after model.TimeEntry) []model.TimeEntry {
	switch {
	case before == nil, before.Status == model.EntryRunning && hasWorkChanged(*before, after):
		return []model.TimeEntry{after}
	case hasWorkChanged(*before, after):
		return []model.TimeEntry{*before, after}
	}
	return nil
}

func isEdited(entry model.TimeEntry) bool {
	return entry.Source != model.SourceTimer || entry.EditedBy != nil
}

// writeEntry leaves the overlap flag of a stored entry to refreshOverlapFlags,
// which may have changed it, and the version, since the entry was read.
func (w writer) writeEntry(before *model.TimeEntry, after model.TimeEntry) error {
	if before == nil {
		return w.tx.Create(&after).Error
	}
	return w.tx.Exec(updateEntry,
		after.WorkOrderID, after.Activity, after.StartAt, after.EndAt, after.Source, after.Status, after.Note,
		after.EditedBy, after.EditReason, after.DeletedAt, after.DeletedBy, setFlag(after.Flags, model.FlagOverlap, false), after.ID,
	).Error
}

const updateEntry = `
UPDATE time_entries SET work_order_id = ?, activity = ?, start_at = ?, end_at = ?, source = ?, status = ?, note = ?,
	edited_by = ?, edit_reason = ?, deleted_at = ?, deleted_by = ?, version = version + 1,
	flags = ARRAY(SELECT unnest(?::text[]) UNION SELECT 'overlap' WHERE 'overlap' = ANY (flags) ORDER BY 1)
WHERE id = ?`

// refreshOverlapFlags sets or clears the flag of each entry that could overlap changed.
func (w writer) refreshOverlapFlags(changed model.TimeEntry) error {
	// Those entries' own overlaps can start one more entry length away.
	entries, err := w.listEntriesAround(changed.StartAt, 2*model.MaxEntryDuration)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		hasOverlap := slices.ContainsFunc(entries, func(other model.TimeEntry) bool { return areOverlapping(entry, other) })
		isInRange := entry.StartAt.Sub(changed.StartAt).Abs() <= model.MaxEntryDuration
		if !isInRange || hasOverlap == slices.Contains(entry.Flags, model.FlagOverlap) {
			continue
		}
		columns := map[string]any{"flags": setFlag(entry.Flags, model.FlagOverlap, hasOverlap), "version": entry.Version + 1}
		if err := w.tx.Model(&entry).Updates(columns).Error; err != nil {
			return fmt.Errorf("update the overlap flag of entry %s: %w", entry.ID, err)
		}
	}
	return nil
}

func (w writer) listEntriesAround(start time.Time, distance time.Duration) (entries []model.TimeEntry, err error) {
	err = w.tx.Where("employee_id = ? AND start_at BETWEEN ? AND ?", w.employee.ID, start.Add(-distance), start.Add(distance)).Find(&entries).Error
	return entries, err
}

// areOverlapping reports whether two different entries share a second. A running one reaches to its limit.
func areOverlapping(left, right model.TimeEntry) bool {
	getEnd := func(entry model.TimeEntry) time.Time {
		return lo.FromPtrOr(entry.EndAt, entry.StartAt.Add(maxTimerDuration))
	}
	return left.ID != right.ID && lo.Latest(left.StartAt, right.StartAt).Before(lo.Earliest(getEnd(left), getEnd(right)))
}
