package timesheet

import (
	"context"

	"github.com/google/uuid"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

type changeRow struct {
	model.TimeEntryChange
	ChangedByName string
	BeforeTitle   *string
	AfterTitle    *string
}

const selectChanges = `
SELECT changes.*, employees.name AS changed_by_name,
	(SELECT title FROM work_orders WHERE id = (changes.before ->> 'workOrderId')::uuid) AS before_title,
	(SELECT title FROM work_orders WHERE id = (changes.after ->> 'workOrderId')::uuid) AS after_title
FROM time_entry_changes changes JOIN employees ON employees.id = changes.changed_by
WHERE changes.entry_id = ? ORDER BY changes.sequence`

// GetHistory returns an entry, even a deleted one, with its changes.
func (s *Service) GetHistory(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.TimeEntryHistory, error) {
	db := s.db.WithContext(ctx)
	entry, err := getEntry(db, caller, id)
	if err != nil {
		return openapi.TimeEntryHistory{}, err
	}
	var rows []changeRow
	err = db.Raw(selectChanges, id).Scan(&rows).Error
	return openapi.TimeEntryHistory{Entry: entry, Changes: pagination.MapRows(rows, toChangeResponse)}, err
}

func toChangeResponse(row changeRow) openapi.TimeEntryChange {
	return openapi.TimeEntryChange{
		ID:            row.ID,
		Type:          openapi.TimeEntryChangeType(row.Type),
		ChangedBy:     row.ChangedBy,
		ChangedByName: row.ChangedByName,
		ChangedAt:     database.TruncateInstant(row.CreatedAt),
		Reason:        row.Reason,
		Before:        toSnapshotResponse(row.Before, row.BeforeTitle),
		After:         toSnapshotResponse(row.After, row.AfterTitle),
	}
}

func toSnapshotResponse(snapshot *model.EntrySnapshot, workOrderTitle *string) *openapi.TimeEntrySnapshot {
	if snapshot == nil {
		return nil
	}
	response := openapi.TimeEntrySnapshot{
		WorkOrderID:    snapshot.WorkOrderID,
		WorkOrderTitle: workOrderTitle,
		Activity:       (*openapi.Activity)(snapshot.Activity),
		Start:          snapshot.Start.UTC(),
		Status:         openapi.TimeEntryStatus(snapshot.Status),
		Note:           snapshot.Note,
	}
	if snapshot.End != nil {
		response.End = new(snapshot.End.UTC())
	}
	return &response
}
