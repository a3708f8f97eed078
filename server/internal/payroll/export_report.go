package payroll

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/csvfile"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
)

var (
	hoursHeader = []string{
		"Employee", "Email", "From", "To", "Assigned hours", "Worked hours", "Regular hours", "Overtime hours",
		"Daily overtime hours", "Weekly overtime hours", "Unapproved hours",
	}
	payHeader = []string{"Hourly rate", "Regular pay", "Overtime pay", "Total pay", "Currency"}
)

// reportTable is a CSV file with one row for each employee.
type reportTable struct {
	dates       localdate.Range
	currency    string
	includesPay bool
	payments    []payment
}

// ExportReport returns the report as CSV.
func (s *Service) ExportReport(ctx context.Context, caller access.Caller, from, to localdate.Date) (File, error) {
	ledger, err := readRange(ctx, s.db, caller, from, to, loadLedger)
	if err != nil {
		return File{}, err
	}
	table := reportTable{dates: ledger.dates, currency: ledger.calendar.getCurrency(), includesPay: caller.IsAdmin()}
	for _, account := range ledger.listReported() {
		table.payments = append(table.payments, payment{account: account, totals: sumLine(account.line)})
	}
	return spoolCSV("report", table.dates, table.writeRows)
}

// ExportClosing returns what a closing pays: the report as paid, less that of the closing before.
func (s *Service) ExportClosing(ctx context.Context, caller access.Caller, closingID uuid.UUID) (File, error) {
	db := s.db.WithContext(ctx)
	closing, period, err := findClosing(db, caller.CompanyID, closingID)
	if err != nil {
		return File{}, err
	}
	accounts, err := loadClosedAccounts(db, closing)
	if err != nil {
		return File{}, err
	}
	payments, err := listPayments(db, accounts, period.ID, closing.Number-1)
	if err != nil {
		return File{}, err
	}
	name := "payroll"
	if closing.Number > 1 {
		name = fmt.Sprintf("payroll-difference-%d", closing.Number-1)
	}
	table := reportTable{dates: period.GetDates(), currency: period.Currency, includesPay: true, payments: payments}
	return spoolCSV(name, table.dates, table.writeRows)
}

// loadClosedAccounts returns the accounts as a closing stored them.
func loadClosedAccounts(tx *gorm.DB, closing model.PayPeriodClosing) ([]*account, error) {
	lines, err := loadLines(tx, closing.PayPeriodID, closing.Number)
	if err != nil {
		return nil, err
	}
	var employees []model.Employee
	err = tx.Scopes(database.InCompany(closing.CompanyID)).Order("name, id").Find(&employees).Error
	return lo.FilterMap(employees, func(employee model.Employee, _ int) (*account, bool) {
		line, hasLine := lines[employee.ID]
		return &account{employee: employee, line: line}, hasLine
	}), err
}

func (t reportTable) writeRows(writer *csvfile.Writer) error {
	header := hoursHeader
	if t.includesPay {
		header = slices.Concat(hoursHeader, payHeader)
	}
	if err := writer.WriteRow(header); err != nil {
		return err
	}
	for _, payment := range t.payments {
		if err := writer.WriteRow(t.formatRow(payment)); err != nil {
			return err
		}
	}
	return nil
}

func (t reportTable) formatRow(payment payment) []string {
	account, totals := payment.account, payment.totals
	row := []string{
		account.employee.Name, account.employee.Email, t.dates.From.String(), t.dates.To.String(),
		formatHours(totals.assignedSeconds), formatHours(totals.GetWorkedSeconds()),
		formatHours(totals.RegularSeconds), formatHours(totals.GetOvertimeSeconds()),
		formatHours(totals.DailyOvertimeSeconds), formatHours(totals.WeeklyOvertimeSeconds),
		formatHours(account.unapprovedSeconds),
	}
	if !t.includesPay {
		return row
	}
	rates := lo.Map(listRateSpans(account.line), func(span rateSpan, _ int) string { return money.Format(money.FromCents(span.rateCents)) })
	return append(row,
		strings.Join(rates, " / "),
		money.Format(totals.regularPay), money.Format(totals.overtimePay), money.Format(totals.getTotalPay()), t.currency,
	)
}
