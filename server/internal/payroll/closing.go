package payroll

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
	"crewsquare/internal/openapi"
)

// closingDraft is what closing a period now would store.
type closingDraft struct {
	ledger *ledger
	// period has not been inserted if previousNumber is 0.
	period         model.PayPeriod
	previousNumber int
	payments       []payment
}

// Close stores a pay period's report as paid and locks its entries.
func (s *Service) Close(ctx context.Context, caller access.Caller, body openapi.NewClosing) (openapi.PayPeriod, error) {
	return database.TransactWithScans(ctx, s.db, func(tx *gorm.DB) (openapi.PayPeriod, error) {
		isReplay, err := database.ClaimID[model.PayPeriodClosing](tx, caller.CompanyID, caller.EmployeeID, body.ID)
		if err == nil && !isReplay {
			err = closePeriod(tx, caller, body)
		}
		if err != nil {
			return openapi.PayPeriod{}, err
		}
		return getPeriod(tx, caller, body.From)
	})
}

func closePeriod(tx *gorm.DB, caller access.Caller, body openapi.NewClosing) error {
	company, err := access.LockCompanyAndEmployees(tx, caller.CompanyID)
	if err != nil {
		return err
	}
	draft, err := draftClosing(tx, company, body.From)
	if err != nil {
		return err
	}
	if err := draft.validate(body, database.Now(tx)); err != nil {
		return err
	}

	if draft.previousNumber == 0 {
		err = tx.Create(&draft.period).Error
	} else {
		err = setStatus(tx, draft.period, model.PayPeriodClosed)
	}
	if err != nil {
		return err
	}
	closing := model.PayPeriodClosing{
		ID: body.ID, CompanyID: company.ID, PayPeriodID: draft.period.ID, Number: draft.previousNumber + 1,
		Payable: sumPayments(draft.payments), ClosedBy: caller.EmployeeID, ClosedAt: database.Now(tx),
	}
	if err := tx.Create(&closing).Error; err != nil {
		return err
	}
	// Employees with no time get a line too: it keeps their rates for time that arrives late.
	lines := lo.Map(draft.ledger.accounts, func(account *account, _ int) model.PayPeriodLine {
		line := account.line
		line.ClosingID, line.CompanyID = closing.ID, company.ID
		return line
	})
	if err := tx.CreateInBatches(lines, database.BatchSize).Error; err != nil {
		return err
	}
	return publishChange(tx, company.ID)
}

func draftClosing(tx *gorm.DB, company model.Company, date localdate.Date) (closingDraft, error) {
	dates, stored, err := findPeriod(tx, company, date)
	if err != nil {
		return closingDraft{}, err
	}
	ledger, err := loadLedger(tx, selection{company: company, dates: dates})
	if err != nil {
		return closingDraft{}, err
	}
	interval := ledger.calendar.getInterval()
	draft := closingDraft{ledger: ledger, period: lo.FromPtrOr(stored, model.PayPeriod{
		Record:    model.NewRecord(uuid.New(), company.ID),
		StartDate: dates.From, EndDate: dates.To, StartAt: time.Unix(interval.Start, 0), EndAt: time.Unix(interval.End, 0),
		Status: model.PayPeriodClosed, PaySettings: company.GetPaySettings(),
	})}

	var closingCount int64
	if err := tx.Model(&model.PayPeriodClosing{}).Where("pay_period_id = ?", draft.period.ID).Count(&closingCount).Error; err != nil {
		return closingDraft{}, fmt.Errorf("count the closings: %w", err)
	}
	draft.previousNumber = int(closingCount)
	draft.payments, err = listPayments(tx, ledger.accounts, draft.period.ID, draft.previousNumber)
	return draft, err
}

func (d closingDraft) validate(body openapi.NewClosing, now time.Time) error {
	dates := d.period.GetDates()
	runningCount := lo.SumBy(d.ledger.accounts, func(account *account) int { return account.runningEntryCount })
	unapprovedCount := lo.SumBy(d.ledger.accounts, func(account *account) int { return account.unapprovedEntryCount })
	payable := money.Format(sumPayments(d.payments))
	switch {
	case dates != localdate.Range{From: body.From, To: body.To}:
		return apperror.Conflict("not_a_pay_period", "from (%s) is in the pay period from %s to %s", body.From, dates.From, dates.To)
	case d.previousNumber > 0 && d.period.Status == model.PayPeriodClosed:
		return apperror.Conflict("period_already_closed", "the pay period from %s is closed", dates.From)
	case now.Before(d.period.StartAt):
		return apperror.Conflict("period_not_started", "the pay period from %s has not started", dates.From)
	case runningCount > 0:
		return apperror.Conflict("timers_running", "the pay period has %d running entries", runningCount)
	case unapprovedCount > 0:
		return apperror.Conflict("entries_unapproved", "the pay period has %d unapproved entries", unapprovedCount)
	case body.ExpectedPayable != nil && *body.ExpectedPayable != payable:
		return apperror.Conflict("pay_changed", "expectedPayable is %s, but the payable amount is %s", *body.ExpectedPayable, payable)
	}
	return nil
}

func findClosing(tx *gorm.DB, companyID, closingID uuid.UUID) (model.PayPeriodClosing, model.PayPeriod, error) {
	closing, err := database.Find[model.PayPeriodClosing](tx, companyID, closingID)
	if err != nil {
		return closing, model.PayPeriod{}, err
	}
	period, err := database.Find[model.PayPeriod](tx, companyID, closing.PayPeriodID)
	return closing, period, err
}

func setStatus(tx *gorm.DB, period model.PayPeriod, status model.PayPeriodStatus) error {
	return database.Changes{"status": status}.Save(tx, &period)
}

// publishChange includes field users, whose own entries become locked or editable.
func publishChange(tx *gorm.DB, companyID uuid.UUID) error {
	return live.PublishToEveryone(tx, companyID, live.PayPeriods)
}
