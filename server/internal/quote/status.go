package quote

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/project"
)

// MarkSent makes a draft sent. For any other quote it is a replay.
func (s *Service) MarkSent(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Quote, error) {
	return s.changeQuote(ctx, caller, id, markSent)
}

func markSent(tx *gorm.DB, quote model.Quote) error {
	if quote.Status != model.QuoteDraft {
		return nil
	}
	hasLines, err := database.Exists(tx, tx.Model(&model.QuoteLine{}).Where("quote_id = ?", quote.ID))
	if err != nil {
		return err
	}
	if !hasLines {
		return apperror.Conflict("quote_empty", "quote %s has no lines", quote.Number)
	}
	return saveQuote(tx, quote, database.Changes{"status": model.QuoteSent, "sent_at": database.Now(tx)})
}

// RecordAnswer moves a sent quote to status, which is accepted or declined.
func (s *Service) RecordAnswer(ctx context.Context, caller access.Caller, id uuid.UUID, status model.QuoteStatus) (openapi.Quote, error) {
	return s.changeQuote(ctx, caller, id, func(tx *gorm.DB, quote model.Quote) error {
		switch quote.Status {
		case status:
			return nil
		case model.QuoteSent:
			return saveQuote(tx, quote, database.Changes{"status": status, "answered_at": database.Now(tx)})
		default:
			return newNotSentError(quote)
		}
	})
}

// Convert creates the project of an accepted quote, or returns the one that it has.
func (s *Service) Convert(ctx context.Context, caller access.Caller, id uuid.UUID, body openapi.QuoteConversion) (openapi.Project, error) {
	return database.Transact(ctx, s.db, func(tx *gorm.DB) (openapi.Project, error) {
		quote, err := database.Find[model.Quote](tx, caller.CompanyID, id)
		if err != nil {
			return openapi.Project{}, err
		}
		return project.Create(tx, caller, openapi.NewProject{ID: body.ID, ContactID: quote.ContactID, Name: body.Name, QuoteID: &id})
	})
}

func newNotSentError(quote model.Quote) error {
	return apperror.Conflict("quote_not_sent", "quote %s has status %s; expected sent", quote.Number, quote.Status)
}
