package timesheet

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

// entryRow is an entry with the names that a screen shows beside it.
type entryRow struct {
	model.TimeEntry
	EmployeeName   string
	EditedByName   *string
	WorkOrderTitle *string
	ProjectName    *string
	IsLocked       bool
}

var byStart = pagination.Order[entryRow, time.Time]{
	Column: "time_entries.start_at", IDColumn: "time_entries.id",
	GetKey: func(row entryRow) (time.Time, uuid.UUID) { return row.StartAt, row.ID },
}

// List returns a page of the entries that the caller may see.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListTimeEntriesParams) (openapi.TimeEntryList, error) {
	db := s.db.WithContext(ctx)
	query, err := filterByEmployee(db, queryEntryRows(db, caller), caller, params.EmployeeID)
	if err != nil {
		return openapi.TimeEntryList{}, err
	}
	if params.From != nil || params.To != nil {
		// The list is paged, so its range needs no limit.
		dates := localdate.Range{From: lo.FromPtrOr(params.From, localdate.Earliest), To: lo.FromPtrOr(params.To, localdate.Latest)}
		if err := dates.Validate("from", "to"); err != nil {
			return openapi.TimeEntryList{}, err
		}
		query = query.Scopes(keepTouchingRange(caller, dates))
	}
	if params.WorkOrderID != nil {
		query = query.Where("time_entries.work_order_id = ?", params.WorkOrderID)
	}
	if lo.FromPtr(params.Deleted) {
		query = query.Unscoped().Where("time_entries.deleted_by IS NOT NULL")
	}
	page, err := byStart.FindPage(query, params.Cursor, params.Limit)
	return openapi.TimeEntryList{Items: pagination.MapRows(page.Rows, toEntryResponse), NextCursor: page.NextCursor}, err
}

// Get returns one entry that has not been deleted.
func (s *Service) Get(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.TimeEntry, error) {
	entry, err := getEntry(s.db.WithContext(ctx), caller, id)
	if err == nil && entry.DeletedAt != nil {
		return openapi.TimeEntry{}, apperror.NotFound("TimeEntry %s has been deleted", id)
	}
	return entry, err
}

// getEntry also finds a deleted entry.
func getEntry(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.TimeEntry, error) {
	var rows []entryRow
	if err := queryEntryRows(tx, caller).Unscoped().Where("time_entries.id = ?", id).Find(&rows).Error; err != nil {
		return openapi.TimeEntry{}, err
	}
	if len(rows) == 0 {
		return openapi.TimeEntry{}, apperror.NotFound("TimeEntry %s does not exist", id)
	}
	return toEntryResponse(rows[0]), requireReadable(caller, rows[0].EmployeeID)
}

func requireReadable(caller access.Caller, employeeID uuid.UUID) error {
	if caller.IsField() && employeeID != caller.EmployeeID {
		return apperror.Forbidden("a field user may not read the time of employee %s", employeeID)
	}
	return nil
}

// filterByEmployee limits query to employeeID, if given, and a field user to their own entries.
func filterByEmployee(tx, query *gorm.DB, caller access.Caller, employeeID *uuid.UUID) (*gorm.DB, error) {
	if employeeID == nil && !caller.IsField() {
		return query, nil
	}
	employee, err := database.Find[model.Employee](tx, caller.CompanyID, lo.FromPtrOr(employeeID, caller.EmployeeID))
	if err != nil {
		return nil, err
	}
	return query.Where("time_entries.employee_id = ?", employee.ID), requireReadable(caller, employee.ID)
}

func queryEntryRows(tx *gorm.DB, caller access.Caller) *gorm.DB {
	return tx.Model(&model.TimeEntry{}).Scopes(database.InCompany(caller.CompanyID)).
		Select(`time_entries.*, employees.name AS employee_name, editors.name AS edited_by_name,
			work_orders.title AS work_order_title, projects.name AS project_name, ` + touchesClosedPeriod + " AS is_locked").
		Joins("JOIN employees ON employees.id = time_entries.employee_id").
		Joins("LEFT JOIN employees editors ON editors.id = time_entries.edited_by").
		Joins("LEFT JOIN work_orders ON work_orders.id = time_entries.work_order_id").
		Joins("LEFT JOIN projects ON projects.id = work_orders.project_id")
}

// keepTouchingRange is a scope that keeps the entries that start in dates or reach into them.
func keepTouchingRange(caller access.Caller, dates localdate.Range) func(*gorm.DB) *gorm.DB {
	start, end := dates.BoundsIn(caller.Location)
	return func(query *gorm.DB) *gorm.DB {
		return query.
			Where("time_entries.start_at >= ? AND time_entries.start_at < ?", start.Add(-model.MaxEntryDuration), end).
			Where("time_entries.start_at >= ? OR coalesce(time_entries.end_at, ?) > ?", start, database.Now(query), start)
	}
}

func toEntryResponse(row entryRow) openapi.TimeEntry {
	response := openapi.TimeEntry{
		ID:             row.ID,
		EmployeeID:     row.EmployeeID,
		EmployeeName:   row.EmployeeName,
		TimerID:        row.TimerID,
		WorkOrderID:    row.WorkOrderID,
		WorkOrderTitle: row.WorkOrderTitle,
		ProjectName:    row.ProjectName,
		Activity:       (*openapi.Activity)(row.Activity),
		Start:          row.StartAt,
		End:            row.EndAt,
		Source:         openapi.TimeEntrySource(row.Source),
		Status:         openapi.TimeEntryStatus(row.Status),
		Flags:          toFlagResponses(row.Flags),
		Note:           row.Note,
		EditedBy:       row.EditedBy,
		EditedByName:   row.EditedByName,
		EditReason:     row.EditReason,
		IsLocked:       row.IsLocked,
		Version:        row.Version,
	}
	if row.DeletedAt.Valid {
		response.DeletedAt = &row.DeletedAt.Time
	}
	return response
}

func toFlagResponses(flags []string) []openapi.TimeEntryFlag {
	return pagination.MapRows(flags, func(flag string) openapi.TimeEntryFlag { return openapi.TimeEntryFlag(flag) })
}
