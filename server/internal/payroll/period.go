package payroll

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/payperiod"
)

// GetPeriod returns the pay period that contains date.
func (s *Service) GetPeriod(ctx context.Context, caller access.Caller, date localdate.Date) (openapi.PayPeriod, error) {
	return database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (openapi.PayPeriod, error) { return getPeriod(tx, caller, date) })
}

// findPeriod returns the dates of the pay period that contains date, and its row if it has ever been
// closed. Stored periods keep their dates, so after a change of anchor they shorten their neighbours.
func findPeriod(tx *gorm.DB, company model.Company, date localdate.Date) (localdate.Range, *model.PayPeriod, error) {
	date = clampDate(date)
	dates := payperiod.GetPeriod(company.PeriodAnchor, company.PayPeriodDays, date)
	dates.From, dates.To = clampDate(dates.From), clampDate(dates.To)
	var periods []model.PayPeriod
	err := tx.Scopes(database.InCompany(company.ID)).Where("end_date >= ? AND start_date <= ?", dates.From, dates.To).Find(&periods).Error
	if err != nil {
		return dates, nil, fmt.Errorf("find the pay period of %s: %w", date, err)
	}
	for _, period := range periods {
		switch {
		case period.GetDates().Contains(date):
			return period.GetDates(), &period, nil
		case period.EndDate.Before(date) && !period.EndDate.Before(dates.From):
			dates.From = period.EndDate.AddDays(1)
		case period.StartDate.After(date) && !period.StartDate.After(dates.To):
			dates.To = period.StartDate.AddDays(-1)
		}
	}
	return dates, nil, nil
}

// clampDate returns the nearest date that the API accepts.
func clampDate(date localdate.Date) localdate.Date {
	switch {
	case date.Before(localdate.Earliest):
		return localdate.Earliest
	case date.After(localdate.Latest):
		return localdate.Latest
	}
	return date
}

func getPeriod(tx *gorm.DB, caller access.Caller, date localdate.Date) (openapi.PayPeriod, error) {
	dates, stored, err := findPeriod(tx, caller.Company, date)
	if err != nil {
		return openapi.PayPeriod{}, err
	}
	previous, _, err := findPeriod(tx, caller.Company, dates.From.AddDays(-1))
	if err != nil {
		return openapi.PayPeriod{}, err
	}
	next, _, err := findPeriod(tx, caller.Company, dates.To.AddDays(1))
	if err != nil {
		return openapi.PayPeriod{}, err
	}

	response := openapi.PayPeriod{
		From: dates.From, To: dates.To, Previous: openapi.PeriodDates(previous), Next: openapi.PeriodDates(next),
		Status: openapi.PayPeriodStatusOpen, Currency: caller.Company.Currency, Closings: []openapi.Closing{},
	}
	if stored == nil {
		return response, nil
	}
	response.Status, response.Currency = openapi.PayPeriodStatus(stored.Status), stored.Currency
	if caller.IsAdmin() {
		response.Closings, err = listClosings(tx, *stored)
	}
	return response, err
}

func listClosings(tx *gorm.DB, period model.PayPeriod) ([]openapi.Closing, error) {
	closings := []openapi.Closing{}
	err := tx.Table("pay_period_closings AS closings").
		Select(`closings.id, number, closed_at, reopened_at, reopen_reason, round(payable, 2)::text AS payable,
			closers.name AS closed_by_name, reopeners.name AS reopened_by_name`).
		Joins("JOIN employees AS closers ON closers.id = closed_by").
		Joins("LEFT JOIN employees AS reopeners ON reopeners.id = reopened_by").
		Where("pay_period_id = ?", period.ID).Order("number").Scan(&closings).Error
	if err != nil {
		return nil, fmt.Errorf("list the closings of pay period %s: %w", period.ID, err)
	}
	return closings, nil
}
