package company

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewsquare/internal/database"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/payperiod"
)

// Create stores a company with the default settings.
func Create(tx *gorm.DB, name, timeZone, currencyCode string) (model.Company, error) {
	if err := validateLocale(timeZone, currencyCode); err != nil {
		return model.Company{}, err
	}
	anyMonday := localdate.New(2024, time.January, 1)
	company := model.Company{
		ID:                  uuid.New(),
		Name:                name,
		TimeZone:            timeZone,
		Currency:            currencyCode,
		OvertimeDailyHours:  new(decimal.NewFromInt(8)),
		OvertimeWeeklyHours: decimal.NewFromInt(40),
		PayPeriodDays:       7,
		PeriodAnchor:        payperiod.GetWorkweek(anyMonday, localdate.FromInstant(database.Now(tx), time.UTC)).From,
		Version:             1,
	}
	err := tx.Create(&company).Error
	return company, err
}
