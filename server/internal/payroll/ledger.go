package payroll

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/database"
	"crewsquare/internal/employee"
	"crewsquare/internal/model"
	"crewsquare/internal/overtime"
)

// ledger holds the selected employees' time over a range. Every report, export and closing derives from it.
type ledger struct {
	selection
	calendar payCalendar
	// accounts are in order of name.
	accounts     []*account
	accountsByID map[uuid.UUID]*account
}

// loadLedger reads each entry and assignment once and keeps only sums by employee and day.
func loadLedger(tx *gorm.DB, selected selection) (*ledger, error) {
	calendar, err := loadCalendar(tx, selected.company, selected.dates)
	if err != nil {
		return nil, err
	}
	loaded := &ledger{selection: selected, calendar: calendar, accountsByID: map[uuid.UUID]*account{}}
	for _, load := range []func(*gorm.DB) error{loaded.loadAccounts, loaded.loadStoredLines, loaded.loadAssignments, loaded.loadEntries} {
		if err := load(tx); err != nil {
			return nil, fmt.Errorf("load the ledger from %s to %s: %w", selected.dates.From, selected.dates.To, err)
		}
	}
	for _, account := range loaded.accounts {
		account.splitOvertime(calendar.days)
		account.calculatePay()
	}
	return loaded, nil
}

// listReported returns the accounts that have a row in the report.
func (l *ledger) listReported() []*account {
	return slices.DeleteFunc(slices.Clone(l.accounts), func(account *account) bool { return !account.line.IsListed })
}

func (l *ledger) loadAccounts(tx *gorm.DB) error {
	ratesByEmployee, err := employee.LoadRatesInRange(tx, l.queryTable(tx, "employees", "id").Select("id"), l.dates)
	if err != nil {
		return err
	}
	hasOpenDay := l.calendar.hasOpenDay()

	var row model.Employee
	query := l.queryTable(tx, "employees", "id").Select("id, name, email, active").Order("name, id")
	return database.ScanRows(query, []any{&row.ID, &row.Name, &row.Email, &row.Active}, func() error {
		account := newAccount(row, ratesByEmployee[row.ID], l.dates)
		account.line.IsListed = row.Active && hasOpenDay
		l.accounts = append(l.accounts, account)
		l.accountsByID[row.ID] = account
		return nil
	})
}

// loadStoredLines applies each period's latest closing: its rates, and while it is closed, its time.
func (l *ledger) loadStoredLines(tx *gorm.DB) error {
	periodsByID := map[uuid.UUID]model.PayPeriod{}
	var periodIDs []uuid.UUID
	for _, period := range l.calendar.periods {
		if !period.EndDate.Before(l.dates.From) && !period.StartDate.After(l.dates.To) {
			periodsByID[period.ID] = period
			periodIDs = append(periodIDs, period.ID)
		}
	}
	if len(periodIDs) == 0 {
		return nil
	}

	latestClosings := tx.Model(&model.PayPeriodClosing{}).Select("DISTINCT ON (pay_period_id) id, pay_period_id").
		Where("pay_period_id IN ?", periodIDs).Order("pay_period_id, number DESC")
	query := l.queryTable(tx, "pay_period_lines", "employee_id").
		Joins("JOIN (?) AS closings ON closings.id = closing_id", latestClosings).
		Select("pay_period_id, employee_id, is_listed, rate_cents, assigned_seconds, regular_seconds, daily_overtime_seconds, weekly_overtime_seconds")
	var periodID uuid.UUID
	var line model.PayPeriodLine
	destinations := []any{
		&periodID, &line.EmployeeID, &line.IsListed, &line.RateCents,
		&line.AssignedSeconds, &line.RegularSeconds, &line.DailyOvertimeSeconds, &line.WeeklyOvertimeSeconds,
	}
	return database.ScanRows(query, destinations, func() error {
		period := periodsByID[periodID]
		l.accountsByID[line.EmployeeID].applyStoredLine(line, period.StartDate.DaysSince(l.dates.From), period.Status == model.PayPeriodClosed)
		return nil
	})
}

func (l *ledger) loadAssignments(tx *gorm.DB) error {
	if !l.calendar.hasOpenDay() {
		return nil
	}
	var employeeID uuid.UUID
	var start, end time.Time
	bounds := l.calendar.getBounds()
	query := l.queryAssignments(tx, l.calendar.getInterval()).Select("employee_id, start_at, end_at")
	return database.ScanRows(query, []any{&employeeID, &start, &end}, func() error {
		account, err := l.getAccount(employeeID)
		if err != nil {
			return err
		}
		for dayIndex, part := range bounds.CutByDay(overtime.NewInterval(start, end)) {
			if !l.calendar.days[dayIndex].isClosed {
				account.line.AssignedSeconds[dayIndex] += part.GetSeconds()
				account.line.IsListed = true
			}
		}
		return nil
	})
}

func (l *ledger) loadEntries(tx *gorm.DB) error {
	var employeeID uuid.UUID
	var start, end time.Time
	var entry ledgerEntry
	query := l.queryEntries(tx, l.calendar.getWorkweekInterval()).Order("start_at").
		Select("employee_id, start_at, COALESCE(end_at, GREATEST(start_at, ?)), end_at IS NULL, status = 'approved', flags <> '{}'", database.Now(tx))
	return database.ScanRows(query, []any{&employeeID, &start, &end, &entry.isRunning, &entry.isApproved, &entry.isFlagged}, func() error {
		account, err := l.getAccount(employeeID)
		if err != nil {
			return err
		}
		entry.interval = overtime.NewInterval(start, end)
		account.addEntry(entry, &l.calendar)
		return nil
	})
}

// getAccount fails only outside a snapshot, for an employee created while the ledger loads.
func (l *ledger) getAccount(employeeID uuid.UUID) (*account, error) {
	account, ok := l.accountsByID[employeeID]
	if !ok {
		return nil, fmt.Errorf("employee %s was created after the accounts were loaded", employeeID)
	}
	return account, nil
}
