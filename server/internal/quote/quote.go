// Package quote prices work for a contact, sends it, and converts an accepted quote to a project.
package quote

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/contact"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

// Service serves quotes.
type Service struct {
	db                *gorm.DB
	isEmailConfigured bool
}

// NewService returns a Service.
func NewService(db *gorm.DB, isEmailConfigured bool) *Service {
	return &Service{db: db, isEmailConfigured: isEmailConfigured}
}

// Get returns one quote. It reads a snapshot, so that the totals are those of the lines even during an edit.
func (s *Service) Get(ctx context.Context, caller access.Caller, id uuid.UUID) (openapi.Quote, error) {
	return database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (openapi.Quote, error) { return getQuote(tx, caller, id) })
}

func getQuote(tx *gorm.DB, caller access.Caller, id uuid.UUID) (openapi.Quote, error) {
	quote, err := database.Find[model.Quote](tx, caller.CompanyID, id)
	if err != nil {
		return openapi.Quote{}, err
	}
	client, err := database.Find[model.Contact](tx, caller.CompanyID, quote.ContactID)
	if err != nil {
		return openapi.Quote{}, err
	}
	lines, err := findLines(tx, id)
	if err != nil {
		return openapi.Quote{}, err
	}
	var projectIDs []uuid.UUID
	err = tx.Model(&model.Project{}).Where("quote_id = ?", id).Pluck("id", &projectIDs).Error
	return openapi.Quote{
		ID:         quote.ID,
		ContactID:  quote.ContactID,
		Contact:    contact.ToResponse(client),
		Number:     quote.Number,
		Status:     openapi.QuoteStatus(quote.Status),
		Lines:      pagination.MapRows(lines, toLineResponse),
		Subtotal:   money.Format(quote.Subtotal),
		TaxTotal:   money.Format(quote.TaxTotal),
		Total:      money.Format(quote.Total),
		Notes:      quote.Notes,
		Terms:      quote.Terms,
		ProjectID:  lo.EmptyableToPtr(lo.FirstOrEmpty(projectIDs)),
		RevisionID: quote.RevisionID,
		SentAt:     quote.SentAt,
		AnsweredAt: quote.AnsweredAt,
		CreatedAt:  database.TruncateInstant(quote.CreatedAt),
		Version:    quote.Version,
	}, err
}

// changeQuote runs change on the locked quote in a transaction, and returns the quote as it is then.
func (s *Service) changeQuote(ctx context.Context, caller access.Caller, id uuid.UUID, change func(*gorm.DB, model.Quote) error) (openapi.Quote, error) {
	return idempotent.Update(ctx, s.db, caller, id, database.Lock[model.Quote], change, getQuote)
}
