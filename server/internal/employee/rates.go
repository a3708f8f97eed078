package employee

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
	"crewsquare/internal/openapi"
	"crewsquare/internal/payperiod"
)

// LoadRates returns the rate history of each employee in employeeIDs, a slice of ids or a subquery.
func LoadRates(tx *gorm.DB, employeeIDs any) (map[uuid.UUID]model.RateHistory, error) {
	var rates []model.EmployeeRate
	if err := tx.Where("employee_id IN (?)", employeeIDs).Order("effective_date").Find(&rates).Error; err != nil {
		return nil, fmt.Errorf("load rates: %w", err)
	}
	ratesByEmployee := map[uuid.UUID]model.RateHistory{}
	for _, rate := range rates {
		ratesByEmployee[rate.EmployeeID] = append(ratesByEmployee[rate.EmployeeID], rate)
	}
	return ratesByEmployee, nil
}

// LoadRatesInRange is LoadRates with only the rates that apply on one of dates.
func LoadRatesInRange(tx *gorm.DB, employeeIDs any, dates localdate.Range) (map[uuid.UUID]model.RateHistory, error) {
	const wasReplaced = `EXISTS (SELECT 1 FROM employee_rates later WHERE later.employee_id = employee_rates.employee_id
		AND later.effective_date > employee_rates.effective_date AND later.effective_date <= ?)`
	return LoadRates(tx.Where("effective_date <= ? AND NOT "+wasReplaced, dates.To, dates.From), employeeIDs)
}

// rateChange is a rate that replaces those with an effective date from its own to lastReplacedDate.
type rateChange struct {
	rate             model.EmployeeRate
	lastReplacedDate localdate.Date
}

// findRateChange returns nil if patch changes no day's rate.
func findRateChange(tx *gorm.DB, caller access.Caller, employeeID uuid.UUID, patch openapi.EmployeePatch) (*rateChange, error) {
	if patch.HourlyRate == nil {
		return nil, nil
	}
	ratesByEmployee, err := LoadRates(tx, []uuid.UUID{employeeID})
	if err != nil {
		return nil, err
	}
	history := ratesByEmployee[employeeID]
	change := newFirstRate(caller.CompanyID, employeeID, *patch.HourlyRate)
	switch {
	case len(history) == 0:
	case patch.RateEffectiveDate != nil:
		change.rate.EffectiveDate, change.lastReplacedDate = *patch.RateEffectiveDate, *patch.RateEffectiveDate
	default:
		// Without a date, hourlyRate is today's rate, as it is in a response.
		today := caller.GetDate(database.Now(tx))
		period := payperiod.GetPeriod(caller.Company.PeriodAnchor, caller.Company.PayPeriodDays, today)
		change.rate.EffectiveDate, change.lastReplacedDate = period.From, today
	}
	if history.GetRate(change.lastReplacedDate).Equal(change.rate.HourlyRate) {
		return nil, nil
	}
	return &change, nil
}

func newFirstRate(companyID, employeeID uuid.UUID, hourlyRate string) rateChange {
	rate := model.EmployeeRate{
		CompanyID: companyID, EmployeeID: employeeID,
		EffectiveDate: localdate.Earliest, HourlyRate: decimal.RequireFromString(hourlyRate),
	}
	return rateChange{rate: rate, lastReplacedDate: rate.EffectiveDate}
}

func saveRate(tx *gorm.DB, change rateChange) error {
	replacedRates := tx.Where("employee_id = ? AND effective_date BETWEEN ? AND ?", change.rate.EmployeeID, change.rate.EffectiveDate, change.lastReplacedDate)
	if err := replacedRates.Delete(&model.EmployeeRate{}).Error; err != nil {
		return err
	}
	return tx.Create(&change.rate).Error
}

func toRateResponse(rate model.EmployeeRate) openapi.EmployeeRate {
	response := openapi.EmployeeRate{HourlyRate: money.Format(rate.HourlyRate)}
	if rate.EffectiveDate != localdate.Earliest {
		response.EffectiveDate = &rate.EffectiveDate
	}
	return response
}
