package payroll

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Reopen unlocks the period of a closing. Naming the closing makes a late replay harmless:
// it cannot reopen the period after it has been closed again.
func (s *Service) Reopen(ctx context.Context, caller access.Caller, closingID uuid.UUID, reason string) (openapi.PayPeriod, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.PayPeriod, error) {
		if _, err := access.LockCompany(tx, caller.CompanyID); err != nil {
			return openapi.PayPeriod{}, err
		}
		closing, period, err := findClosing(tx, caller.CompanyID, closingID)
		if err == nil && closing.ReopenedAt == nil {
			closing.ReopenedBy, closing.ReopenedAt, closing.ReopenReason = &caller.EmployeeID, new(database.Now(tx)), new(strings.TrimSpace(reason))
			err = reopenPeriod(tx, closing, period)
		}
		if err != nil {
			return openapi.PayPeriod{}, err
		}
		return getPeriod(tx, caller, period.StartDate)
	})
}

func reopenPeriod(tx *gorm.DB, closing model.PayPeriodClosing, period model.PayPeriod) error {
	if err := tx.Select("reopened_by", "reopened_at", "reopen_reason").Updates(&closing).Error; err != nil {
		return err
	}
	if err := setStatus(tx, period, model.PayPeriodReopened); err != nil {
		return err
	}
	return publishChange(tx, period.CompanyID)
}
