package quote

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
)

// Delete removes a draft.
func (s *Service) Delete(ctx context.Context, caller access.Caller, id uuid.UUID) error {
	return idempotent.Delete(ctx, s.db, caller, id, database.Lock[model.Quote], func(tx *gorm.DB, quote model.Quote) error {
		if quote.Status != model.QuoteDraft {
			return newNotDraftError(quote)
		}
		if err := tx.Delete(&quote).Error; err != nil {
			return err
		}
		return live.PublishToOffice(tx, caller.CompanyID, live.Quotes)
	})
}
