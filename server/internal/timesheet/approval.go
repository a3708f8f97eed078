package timesheet

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// The snapshot has the members of model.EntrySnapshot.
const approveSelected = `
WITH approved AS (
	UPDATE time_entries SET status = 'approved', version = version + 1
	WHERE id IN (?) AND status = 'submitted'
	RETURNING id, company_id, employee_id, jsonb_build_object(
		'workOrderId', work_order_id, 'activity', activity, 'start', start_at, 'end', end_at, 'note', note) AS snapshot
), recorded AS (
	INSERT INTO time_entry_changes (id, company_id, entry_id, type, changed_by, created_at, before, after)
	SELECT gen_random_uuid(), company_id, id, 'approved', ?, ?,
		snapshot || '{"status": "submitted"}', snapshot || '{"status": "approved"}'
	FROM approved
)
SELECT employee_id FROM approved`

// Approve approves one entry. version, if given, is the one that the admin reviewed.
func (s *Service) Approve(ctx context.Context, caller access.Caller, id uuid.UUID, version *int) (openapi.TimeEntry, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.TimeEntry, error) {
		if _, err := approveReviewed(tx, caller, map[uuid.UUID]*int{id: version}); err != nil {
			return openapi.TimeEntry{}, err
		}
		return getEntry(tx, caller, id)
	})
}

// ApproveListed approves all of the entries or none.
func (s *Service) ApproveListed(ctx context.Context, caller access.Caller, entries []openapi.TimeEntryReference) (openapi.TimeApprovalResult, error) {
	versionsByID := lo.SliceToMap(entries, func(entry openapi.TimeEntryReference) (uuid.UUID, *int) { return entry.ID, &entry.Version })
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.TimeApprovalResult, error) {
		return approveReviewed(tx, caller, versionsByID)
	})
}

// ApproveUnflagged approves the entries of a range that need no review.
func (s *Service) ApproveUnflagged(ctx context.Context, caller access.Caller, body openapi.TimeApprovalRange) (openapi.TimeApprovalResult, error) {
	dates, err := localdate.NewRange(body.From, body.To)
	if err != nil {
		return openapi.TimeApprovalResult{}, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.TimeApprovalResult, error) {
		selection, err := filterByEmployee(tx, tx.Model(&model.TimeEntry{}), caller, body.EmployeeID)
		if err != nil {
			return openapi.TimeApprovalResult{}, err
		}
		selection = selection.Scopes(database.InCompany(caller.CompanyID), keepTouchingRange(caller, dates)).
			Where("status = 'submitted' AND flags = '{}' AND NOT " + touchesClosedPeriod).Session(&gorm.Session{})
		employeeIDs, err := lockOwners(tx, caller, selection)
		if err != nil {
			return openapi.TimeApprovalResult{}, err
		}
		return approveSelection(tx, caller, selection.Where("employee_id IN ?", employeeIDs))
	})
}

func approveReviewed(tx *gorm.DB, caller access.Caller, versionsByID map[uuid.UUID]*int) (openapi.TimeApprovalResult, error) {
	ids := lo.Keys(versionsByID)
	selection := tx.Model(&model.TimeEntry{}).Scopes(database.InCompany(caller.CompanyID)).Where("id IN ?", ids).Session(&gorm.Session{})
	if _, err := lockOwners(tx, caller, selection); err != nil {
		return openapi.TimeApprovalResult{}, err
	}
	var rows []entryRow
	if err := queryEntryRows(tx, caller).Where("time_entries.id IN ?", ids).Find(&rows).Error; err != nil {
		return openapi.TimeApprovalResult{}, err
	}
	if len(rows) < len(ids) {
		return openapi.TimeApprovalResult{}, apperror.NotFound("%d of the entries do not exist", len(ids)-len(rows))
	}
	for _, row := range rows {
		if err := requireApprovable(row, versionsByID[row.ID]); err != nil {
			return openapi.TimeApprovalResult{}, err
		}
	}
	return approveSelection(tx, caller, selection)
}

func requireApprovable(row entryRow, version *int) error {
	switch {
	case row.Status == model.EntryApproved:
		return nil
	case row.Status == model.EntryRunning:
		return apperror.Conflict("entry_running", "entry %s is still running", row.ID)
	case row.IsLocked:
		// Approval would take late time off the review list while it is still unpaid.
		return newPeriodClosedError(row.TimeEntry)
	case version != nil && *version != row.Version:
		return apperror.Stale(toEntryResponse(row))
	}
	return nil
}

func lockOwners(tx *gorm.DB, caller access.Caller, selection *gorm.DB) (employeeIDs []uuid.UUID, err error) {
	if err := selection.Distinct().Pluck("employee_id", &employeeIDs).Error; err != nil {
		return nil, err
	}
	_, err = access.LockEmployees(tx, caller.CompanyID, employeeIDs...)
	return employeeIDs, err
}

func approveSelection(tx *gorm.DB, caller access.Caller, selection *gorm.DB) (openapi.TimeApprovalResult, error) {
	var ownerIDs []uuid.UUID
	if err := tx.Raw(approveSelected, selection.Select("id"), caller.EmployeeID, tx.NowFunc()).Scan(&ownerIDs).Error; err != nil {
		return openapi.TimeApprovalResult{}, fmt.Errorf("approve entries: %w", err)
	}
	return openapi.TimeApprovalResult{ApprovedCount: int64(len(ownerIDs))}, publishEntries(tx, caller.CompanyID, ownerIDs...)
}
