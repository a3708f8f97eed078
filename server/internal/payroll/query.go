package payroll

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/overtime"
)

// maxAssignmentDuration exceeds the longest local day, which an assignment lies within.
const maxAssignmentDuration = 26 * time.Hour

// selection names the rows that a report reads.
type selection struct {
	company model.Company
	dates   localdate.Range
	// employeeID is nil to select every employee.
	employeeID *uuid.UUID
}

// queryTable returns the selected employees' rows of a table.
func (s selection) queryTable(tx *gorm.DB, tableName, employeeColumn string) *gorm.DB {
	query := tx.Table(tableName).Where(tableName+".company_id = ?", s.company.ID)
	if s.employeeID != nil {
		query = query.Where(tableName+"."+employeeColumn+" = ?", *s.employeeID)
	}
	return query
}

// queryEntries returns the entries that touch interval, running ones included.
func (s selection) queryEntries(tx *gorm.DB, interval overtime.Interval) *gorm.DB {
	start, end := time.Unix(interval.Start, 0), time.Unix(interval.End, 0)
	return s.queryTable(tx, "time_entries", "employee_id").
		Where("start_at >= ? AND start_at < ? AND deleted_at IS NULL", start.Add(-model.MaxEntryDuration), end).
		Where("start_at >= ? OR end_at > ? OR end_at IS NULL", start, start)
}

// queryAssignments returns the active assignments that touch interval.
func (s selection) queryAssignments(tx *gorm.DB, interval overtime.Interval) *gorm.DB {
	start, end := time.Unix(interval.Start, 0), time.Unix(interval.End, 0)
	return s.queryTable(tx, "assignments", "employee_id").
		Where("start_at >= ? AND start_at < ? AND end_at > ?", start.Add(-maxAssignmentDuration), end, start).
		Where("status <> ?", model.AssignmentCancelled)
}

// listTimeOff returns the time off in the range, cut to it.
func (s selection) listTimeOff(tx *gorm.DB) ([]openapi.ReportTimeOff, error) {
	timeOff := []openapi.ReportTimeOff{}
	err := s.queryTable(tx, "time_off", "employee_id").
		Select(`employee_id, name, type, GREATEST(start_date, ?) AS "from", LEAST(end_date, ?) AS "to"`, s.dates.From, s.dates.To).
		Joins("JOIN employees ON employees.id = employee_id").
		Where("end_date >= ? AND start_date <= ?", s.dates.From, s.dates.To).
		Order("name, employee_id, start_date").Scan(&timeOff).Error
	if err != nil {
		return nil, fmt.Errorf("load time off: %w", err)
	}
	return timeOff, nil
}
