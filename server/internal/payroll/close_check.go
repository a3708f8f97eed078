package payroll

import (
	"context"
	"fmt"
	"slices"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
	"crewsquare/internal/openapi"
	"crewsquare/internal/payperiod"
)

// GetCloseCheck returns what closing the pay period that contains date would pay, and what to look at first.
func (s *Service) GetCloseCheck(ctx context.Context, caller access.Caller, date localdate.Date) (openapi.CloseCheck, error) {
	return database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (openapi.CloseCheck, error) {
		draft, err := draftClosing(tx, caller.Company, date)
		if err != nil {
			return openapi.CloseCheck{}, err
		}
		ledger := draft.ledger
		accounts := ledger.listReported()
		rows := toRows(accounts, caller)
		check := openapi.CloseCheck{
			From: ledger.dates.From, To: ledger.dates.To, Currency: ledger.calendar.getCurrency(),
			Totals:      sumRows(rows, accounts, caller),
			Payable:     money.Format(sumPayments(draft.payments)),
			Payments:    lo.FilterMap(draft.payments, toPayment),
			Unready:     lo.Filter(rows, func(row openapi.ReportRow, _ int) bool { return row.UnapprovedEntryCount+row.RunningEntryCount > 0 }),
			WithoutRate: lo.Filter(rows, func(_ openapi.ReportRow, index int) bool { return hasTimeWithoutRate(accounts[index]) }),
			MissingDays: listMissingDays(ledger, caller.GetDate(database.Now(tx))),
		}
		if check.TimeOff, err = ledger.listTimeOff(tx); err != nil {
			return check, err
		}
		check.AffectedPeriod, err = findAffectedPeriod(tx, caller.Company, ledger.dates.To)
		return check, err
	})
}

func toPayment(payment payment, _ int) (openapi.Payment, bool) {
	return openapi.Payment{
		EmployeeID:      payment.account.employee.ID,
		Name:            payment.account.employee.Name,
		RegularSeconds:  payment.totals.RegularSeconds,
		OvertimeSeconds: payment.totals.GetOvertimeSeconds(),
		TotalPay:        money.Format(payment.totals.getTotalPay()),
	}, payment.totals.hasTimeOrPay()
}

func hasTimeWithoutRate(account *account) bool {
	return slices.ContainsFunc(listRateSpans(account.line), func(span rateSpan) bool {
		return span.rateCents == 0 && span.regularSeconds+span.overtimeSeconds > 0
	})
}

// listMissingDays returns the days up to today with an assignment and no time.
func listMissingDays(ledger *ledger, today localdate.Date) []openapi.MissingDay {
	missingDays := []openapi.MissingDay{}
	for _, account := range ledger.accounts {
		for dayIndex, day := range ledger.calendar.days {
			assignedSeconds := account.line.AssignedSeconds[dayIndex]
			hasRunningTimer := day.date == today && account.runningEntryCount > 0
			hasTime := hasRunningTimer || account.getSplit(dayIndex).GetWorkedSeconds() > 0
			if assignedSeconds > 0 && !hasTime && !day.date.After(today) {
				missingDays = append(missingDays, openapi.MissingDay{
					EmployeeID: account.employee.ID, Name: account.employee.Name, Date: day.date, AssignedSeconds: assignedSeconds,
				})
			}
		}
	}
	return missingDays
}

// findAffectedPeriod looks for a later closed period whose overtime depends on the days up to
// lastDate and is out of date. Two periods share a workweek only after a change of anchor.
func findAffectedPeriod(tx *gorm.DB, company model.Company, lastDate localdate.Date) (*openapi.PeriodDates, error) {
	var periods []model.PayPeriod
	err := tx.Scopes(database.InCompany(company.ID)).
		Where("status = ? AND start_date > ? AND start_date <= ?", model.PayPeriodClosed, lastDate, lastDate.AddDays(leadDayCount)).
		Order("start_date").Find(&periods).Error
	if err != nil {
		return nil, fmt.Errorf("find the closed periods after %s: %w", lastDate, err)
	}
	for _, period := range periods {
		if payperiod.GetWorkweek(period.PeriodAnchor, period.StartDate).From.After(lastDate) {
			continue
		}
		ledger, err := loadLedger(tx, selection{company: company, dates: period.GetDates()})
		if err != nil {
			return nil, err
		}
		if slices.ContainsFunc(ledger.accounts, func(account *account) bool { return account.hasLateChanges }) {
			return new(openapi.PeriodDates(period.GetDates())), nil
		}
	}
	return nil, nil
}
