package payroll

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
	"crewsquare/internal/openapi"
)

// GetReport returns each employee's totals from one date to another.
func (s *Service) GetReport(ctx context.Context, caller access.Caller, from, to localdate.Date) (openapi.Report, error) {
	return readRange(ctx, s.db, caller, from, to, func(tx *gorm.DB, selected selection) (openapi.Report, error) {
		ledger, err := loadLedger(tx, selected)
		if err != nil {
			return openapi.Report{}, err
		}
		accounts := ledger.listReported()
		rows := toRows(accounts, caller)
		return openapi.Report{
			From: from, To: to, Currency: ledger.calendar.getCurrency(),
			Employees: rows, Totals: sumRows(rows, accounts, caller),
		}, nil
	})
}

// GetOvertimeReport returns the days with overtime, by employee.
func (s *Service) GetOvertimeReport(ctx context.Context, caller access.Caller, from, to localdate.Date) (openapi.OvertimeReport, error) {
	return readRange(ctx, s.db, caller, from, to, func(tx *gorm.DB, selected selection) (openapi.OvertimeReport, error) {
		report := openapi.OvertimeReport{Employees: []openapi.EmployeeOvertime{}}
		ledger, err := loadLedger(tx, selected)
		if err != nil {
			return report, err
		}
		for _, account := range ledger.accounts {
			row := openapi.EmployeeOvertime{EmployeeID: account.employee.ID, Name: account.employee.Name}
			for dayIndex, day := range ledger.calendar.days {
				if overtimeSeconds := account.getSplit(dayIndex).GetOvertimeSeconds(); overtimeSeconds > 0 {
					row.OvertimeSeconds += overtimeSeconds
					row.Days = append(row.Days, toDay(account, day, dayIndex))
				}
			}
			if row.OvertimeSeconds > 0 {
				report.Employees = append(report.Employees, row)
			}
		}
		return report, nil
	})
}

// GetEmployeeReport returns one employee's totals and days.
func (s *Service) GetEmployeeReport(ctx context.Context, caller access.Caller, employeeID uuid.UUID, from, to localdate.Date) (openapi.EmployeeReport, error) {
	return readRange(ctx, s.db, caller, from, to, func(tx *gorm.DB, selected selection) (openapi.EmployeeReport, error) {
		if _, err := database.Find[model.Employee](tx, caller.CompanyID, employeeID); err != nil {
			return openapi.EmployeeReport{}, err
		}
		selected.employeeID = &employeeID
		ledger, err := loadLedger(tx, selected)
		if err != nil {
			return openapi.EmployeeReport{}, err
		}
		account := ledger.accountsByID[employeeID]
		report := openapi.EmployeeReport{
			Currency: ledger.calendar.getCurrency(),
			Summary:  toRow(account, caller),
			Days:     lo.Map(ledger.calendar.days, func(day payDay, dayIndex int) openapi.ReportDay { return toDay(account, day, dayIndex) }),
		}
		if caller.IsAdmin() {
			report.Rates = new(toRates(account, from))
		}
		report.TimeOff, err = selected.listTimeOff(tx)
		return report, err
	})
}

// readRange validates a request's dates and calls read on a snapshot.
func readRange[Result any](
	ctx context.Context, db *gorm.DB, caller access.Caller, from, to localdate.Date,
	read func(tx *gorm.DB, selected selection) (Result, error),
) (result Result, err error) {
	dates, err := localdate.NewRange(from, to)
	if err != nil {
		return result, err
	}
	return database.ReadSnapshot(ctx, db, func(tx *gorm.DB) (Result, error) {
		return read(tx, selection{company: caller.Company, dates: dates})
	})
}

func toRows(accounts []*account, caller access.Caller) []openapi.ReportRow {
	return lo.Map(accounts, func(account *account, _ int) openapi.ReportRow { return toRow(account, caller) })
}

func toRow(account *account, caller access.Caller) openapi.ReportRow {
	totals := sumLine(account.line)
	row := openapi.ReportRow{
		EmployeeID:           account.employee.ID,
		Name:                 account.employee.Name,
		Active:               account.employee.Active,
		AssignedSeconds:      totals.assignedSeconds,
		WorkedSeconds:        totals.GetWorkedSeconds(),
		RegularSeconds:       totals.RegularSeconds,
		OvertimeSeconds:      totals.GetOvertimeSeconds(),
		UnapprovedSeconds:    account.unapprovedSeconds,
		RunningSeconds:       account.runningSeconds,
		LateSeconds:          lo.Sum(account.workedWithLead[leadDayCount:]) - totals.GetWorkedSeconds(),
		UnapprovedEntryCount: account.unapprovedEntryCount,
		FlaggedEntryCount:    account.flaggedEntryCount,
		RunningEntryCount:    account.runningEntryCount,
		HasLateChanges:       account.hasLateChanges,
	}
	row.RegularPay, row.OvertimePay, row.TotalPay = formatPay(totals.regularPay, totals.overtimePay, caller)
	return row
}

// sumRows adds up rows, which were built from accounts.
func sumRows(rows []openapi.ReportRow, accounts []*account, caller access.Caller) openapi.ReportTotals {
	var totals openapi.ReportTotals
	var regularPay, overtimePay decimal.Decimal
	for index, row := range rows {
		totals.AssignedSeconds += row.AssignedSeconds
		totals.WorkedSeconds += row.WorkedSeconds
		totals.RegularSeconds += row.RegularSeconds
		totals.OvertimeSeconds += row.OvertimeSeconds
		totals.UnapprovedSeconds += row.UnapprovedSeconds
		totals.RunningSeconds += row.RunningSeconds
		totals.LateSeconds += row.LateSeconds
		totals.UnapprovedEntryCount += row.UnapprovedEntryCount
		totals.FlaggedEntryCount += row.FlaggedEntryCount
		totals.RunningEntryCount += row.RunningEntryCount
		totals.HasLateChanges = totals.HasLateChanges || row.HasLateChanges
		regularPay = regularPay.Add(accounts[index].line.RegularPay)
		overtimePay = overtimePay.Add(accounts[index].line.OvertimePay)
	}
	totals.RegularPay, totals.OvertimePay, totals.TotalPay = formatPay(regularPay, overtimePay, caller)
	return totals
}

// formatPay returns nil amounts unless the caller may see pay.
func formatPay(regularPay, overtimePay decimal.Decimal, caller access.Caller) (regularText, overtimeText, totalText *string) {
	if !caller.IsAdmin() {
		return nil, nil, nil
	}
	return new(money.Format(regularPay)), new(money.Format(overtimePay)), new(money.Format(regularPay.Add(overtimePay)))
}

func toDay(account *account, day payDay, dayIndex int) openapi.ReportDay {
	split := account.getSplit(dayIndex)
	return openapi.ReportDay{
		Date:                   day.date,
		AssignedSeconds:        account.line.AssignedSeconds[dayIndex],
		WorkedSeconds:          split.GetWorkedSeconds(),
		RegularSeconds:         split.RegularSeconds,
		DailyOvertimeSeconds:   split.DailyOvertimeSeconds,
		WeeklyOvertimeSeconds:  split.WeeklyOvertimeSeconds,
		LateSeconds:            account.getLateSeconds(dayIndex),
		DailyThresholdSeconds:  lo.EmptyableToPtr(day.thresholds.DailySeconds),
		WeeklyThresholdSeconds: day.thresholds.WeeklySeconds,
		IsClosed:               day.isClosed,
	}
}

func toRates(account *account, firstDate localdate.Date) []openapi.ReportRate {
	return lo.Map(listRateSpans(account.line), func(span rateSpan, _ int) openapi.ReportRate {
		return openapi.ReportRate{
			From:            firstDate.AddDays(span.firstDayIndex),
			HourlyRate:      money.Format(money.FromCents(span.rateCents)),
			RegularSeconds:  span.regularSeconds,
			OvertimeSeconds: span.overtimeSeconds,
		}
	})
}
