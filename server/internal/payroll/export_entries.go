package payroll

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/csvfile"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
	"crewsquare/internal/overtime"
)

var entryHeader = []string{
	"Employee", "Email", "Date", "Start", "End", "Hours", "Counted hours", "Project", "Work order", "Activity",
	"Status", "Source", "Flags", "Note", "Edit reason", "Entry ID",
}

// exportedEntry is a row of the entry export's query. A running entry's end is its start.
type exportedEntry struct {
	employeeID                            uuid.UUID
	start, end                            time.Time
	projectName, workOrderTitle, activity string
	status, source, flags                 string
	note, editReason, id                  string
}

// ExportEntries returns the range's entries as CSV, with one row for each day that an entry touches.
func (s *Service) ExportEntries(ctx context.Context, caller access.Caller, from, to localdate.Date) (File, error) {
	return readRange(ctx, s.db, caller, from, to, func(tx *gorm.DB, selected selection) (File, error) {
		ledger, err := loadLedger(tx, selected)
		if err != nil {
			return File{}, err
		}
		return spoolCSV("time-entries", ledger.dates, func(writer *csvfile.Writer) error {
			return writeEntries(tx, writer, ledger, caller.IsAdmin())
		})
	})
}

func writeEntries(tx *gorm.DB, writer *csvfile.Writer, ledger *ledger, includesRate bool) error {
	header := entryHeader
	if includesRate {
		header = slices.Concat(entryHeader, []string{"Hourly rate"})
	}
	if err := writer.WriteRow(header); err != nil {
		return err
	}

	var entry exportedEntry
	query, destinations := queryExportedEntries(tx, ledger, &entry)
	unions := unionsByEmployee{}
	bounds := ledger.calendar.getBounds()
	return database.ScanRows(query, destinations, func() error {
		account := ledger.accountsByID[entry.employeeID]
		interval := overtime.NewInterval(entry.start, entry.end)
		counted := unions.add(entry.employeeID, interval)
		for dayIndex, part := range bounds.CutByDay(interval) {
			row := entry.formatRow(account.employee, ledger.calendar.days[dayIndex], part, counted.Clip(part).GetSeconds())
			if includesRate {
				row = append(row, money.Format(money.FromCents(account.line.RateCents[dayIndex])))
			}
			if err := writer.WriteRow(row); err != nil {
				return err
			}
		}
		return nil
	})
}

// queryExportedEntries returns the query and the fields of entry that its columns go into.
func queryExportedEntries(tx *gorm.DB, ledger *ledger, entry *exportedEntry) (*gorm.DB, []any) {
	query := ledger.queryEntries(tx, ledger.calendar.getInterval()).
		Select(`employee_id, start_at, COALESCE(end_at, start_at),
			COALESCE(projects.name, ''), COALESCE(work_orders.title, ''), COALESCE(activity, ''),
			time_entries.status, source, array_to_string(flags, '; '), note, edit_reason, time_entries.id`).
		Joins("JOIN employees ON employees.id = employee_id").
		Joins("LEFT JOIN work_orders ON work_orders.id = work_order_id").
		Joins("LEFT JOIN projects ON projects.id = work_orders.project_id").
		Order("employees.name, employee_id, start_at, time_entries.id")
	return query, []any{
		&entry.employeeID, &entry.start, &entry.end, &entry.projectName, &entry.workOrderTitle, &entry.activity,
		&entry.status, &entry.source, &entry.flags, &entry.note, &entry.editReason, &entry.id,
	}
}

func (e *exportedEntry) formatRow(employee model.Employee, day payDay, part overtime.Interval, countedSeconds int64) []string {
	endText := ""
	if e.status != string(model.EntryRunning) {
		endText = formatInstant(part.End, day.location)
	}
	return []string{
		employee.Name, employee.Email, day.date.String(), formatInstant(part.Start, day.location), endText,
		formatHours(part.GetSeconds()), formatHours(countedSeconds), e.projectName, e.workOrderTitle, formatEnum(e.activity),
		e.status, formatEnum(e.source), formatEnum(e.flags), e.note, e.editReason, e.id,
	}
}

// formatInstant gives local time with no offset, which spreadsheets read as a date and time.
func formatInstant(unixTime int64, location *time.Location) string {
	return time.Unix(unixTime, 0).In(location).Format(time.DateTime)
}

func formatEnum(value string) string { return strings.ReplaceAll(value, "_", " ") }
