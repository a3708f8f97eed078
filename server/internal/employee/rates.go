package employee

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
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

// LoadRatesFrom is LoadRates without the rates that had been replaced by firstDate.
func LoadRatesFrom(tx *gorm.DB, employeeIDs any, firstDate localdate.Date) (map[uuid.UUID]model.RateHistory, error) {
	return LoadRates(tx.Where(`NOT EXISTS (SELECT 1 FROM employee_rates later WHERE later.employee_id = employee_rates.employee_id
		AND later.effective_date > employee_rates.effective_date AND later.effective_date <= ?)`, firstDate), employeeIDs)
}

// findRateChange returns the rate that patch adds or replaces, or nil if it changes no day's rate.
func findRateChange(tx *gorm.DB, caller access.Caller, employeeID uuid.UUID, patch openapi.EmployeePatch) (*model.EmployeeRate, error) {
	if patch.HourlyRate == nil {
		return nil, nil
	}
	ratesByEmployee, err := LoadRates(tx, []uuid.UUID{employeeID})
	if err != nil {
		return nil, err
	}
	history := ratesByEmployee[employeeID]
	rate := newFirstRate(caller.CompanyID, employeeID, *patch.HourlyRate)
	switch {
	case len(history) == 0:
	case patch.RateEffectiveDate != nil:
		rate.EffectiveDate = *patch.RateEffectiveDate
	default:
		today := caller.GetDate(database.Now(tx))
		rate.EffectiveDate = payperiod.GetPeriod(caller.Company.PeriodAnchor, caller.Company.PayPeriodDays, today).From
	}
	if history.GetRate(rate.EffectiveDate).Equal(rate.HourlyRate) {
		return nil, nil
	}
	return &rate, nil
}

func newFirstRate(companyID, employeeID uuid.UUID, hourlyRate string) model.EmployeeRate {
	return model.EmployeeRate{
		CompanyID: companyID, EmployeeID: employeeID,
		EffectiveDate: localdate.Earliest, HourlyRate: decimal.RequireFromString(hourlyRate),
	}
}

func saveRate(tx *gorm.DB, rate model.EmployeeRate) error {
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rate).Error
}

func toRateResponse(rate model.EmployeeRate) openapi.EmployeeRate {
	response := openapi.EmployeeRate{HourlyRate: rate.HourlyRate.StringFixed(2)}
	if rate.EffectiveDate != localdate.Earliest {
		response.EffectiveDate = &rate.EffectiveDate
	}
	return response
}
