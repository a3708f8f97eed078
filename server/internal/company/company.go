// Package company creates companies and manages their settings.
package company

import (
	"context"

	"github.com/oapi-codegen/nullable"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/live"
	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/overtime"
)

// Service serves the caller's company.
type Service struct {
	db                *gorm.DB
	isEmailConfigured bool
}

// NewService returns a Service.
func NewService(db *gorm.DB, isEmailConfigured bool) *Service {
	return &Service{db: db, isEmailConfigured: isEmailConfigured}
}

// Get returns the caller's company.
func (s *Service) Get(caller access.Caller) openapi.Company { return s.toResponse(caller.Company) }

// Update changes the settings.
func (s *Service) Update(ctx context.Context, caller access.Caller, patch openapi.CompanyPatch) (openapi.Company, error) {
	err := validateLocale(lo.FromPtrOr(patch.TimeZone, caller.Company.TimeZone), lo.FromPtrOr(patch.Currency, caller.Company.Currency))
	if err != nil {
		return openapi.Company{}, err
	}
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.Company, error) {
		company, err := access.LockCompany(tx, caller.CompanyID)
		if err != nil {
			return openapi.Company{}, err
		}
		changes := listChanges(company, patch)
		if changes.IsStale(company, patch.Version) {
			return openapi.Company{}, apperror.Stale(s.toResponse(company))
		}
		if err := changes.Save(tx, &company); err != nil {
			return openapi.Company{}, err
		}
		return s.toResponse(company), live.PublishToEveryone(tx, company.ID, live.Company)
	})
}

func listChanges(company model.Company, patch openapi.CompanyPatch) database.Changes {
	changes := database.Changes{}
	database.SetChange(changes, "name", company.Name, patch.Name)
	database.SetTextChange(changes, "address", company.Address, patch.Address)
	database.SetTextChange(changes, "phone", company.Phone, patch.Phone)
	database.SetTextChange(changes, "email", company.Email, patch.Email)
	database.SetChange(changes, "time_zone", company.TimeZone, patch.TimeZone)
	database.SetChange(changes, "currency", company.Currency, patch.Currency)
	database.SetTextChange(changes, "quote_terms", company.QuoteTerms, patch.QuoteTerms)
	database.SetChange(changes, "period_anchor", company.PeriodAnchor, patch.PeriodAnchor)
	database.SetChange(changes, "pay_period_days", company.PayPeriodDays, (*int)(patch.PayPeriodDays))
	if patch.DefaultTaxRate != nil {
		database.SetChange(changes, "default_tax_rate", company.DefaultTaxRate, new(decimal.RequireFromString(*patch.DefaultTaxRate)))
	}
	if patch.OvertimeWeeklyHours != nil {
		database.SetChange(changes, "overtime_weekly_hours", company.OvertimeWeeklyHours, new(overtime.RoundHours(*patch.OvertimeWeeklyHours)))
	}
	if patch.OvertimeDailyHours.IsNull() {
		database.SetNullableChange(changes, "overtime_daily_hours", company.OvertimeDailyHours, nil)
	} else if patch.OvertimeDailyHours.IsSpecified() {
		database.SetNullableChange(changes, "overtime_daily_hours", company.OvertimeDailyHours, new(overtime.RoundHours(patch.OvertimeDailyHours.MustGet())))
	}
	return changes
}

func validateLocale(timeZone, currencyCode string) error {
	if _, err := localdate.LoadLocation(timeZone); err != nil {
		return apperror.Invalid("timeZone", "invalid", "timeZone %q is not an IANA time zone name", timeZone)
	}
	if unit, err := currency.ParseISO(currencyCode); err != nil || unit.String() != currencyCode {
		return apperror.Invalid("currency", "invalid", "currency %q is not an upper-case ISO 4217 code", currencyCode)
	}
	return nil
}

func (s *Service) toResponse(company model.Company) openapi.Company {
	dailyHours := nullable.NewNullNullable[float64]()
	if company.OvertimeDailyHours != nil {
		dailyHours.Set(company.OvertimeDailyHours.InexactFloat64())
	}
	return openapi.Company{
		ID:                  company.ID,
		Name:                company.Name,
		Address:             company.Address,
		Phone:               company.Phone,
		Email:               company.Email,
		TimeZone:            company.TimeZone,
		Currency:            company.Currency,
		DefaultTaxRate:      company.DefaultTaxRate.String(),
		QuoteTerms:          company.QuoteTerms,
		PeriodAnchor:        company.PeriodAnchor,
		PayPeriodDays:       openapi.PayPeriodDays(company.PayPeriodDays),
		OvertimeDailyHours:  dailyHours,
		OvertimeWeeklyHours: company.OvertimeWeeklyHours.InexactFloat64(),
		IsEmailConfigured:   s.isEmailConfigured,
		Version:             company.Version,
	}
}
