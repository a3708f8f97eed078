package quote

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// draft is the content of a new quote.
type draft struct {
	id, contactID uuid.UUID
	notes, terms  string
	lines         []model.QuoteLine
}

// Create adds a draft.
func (s *Service) Create(ctx context.Context, caller access.Caller, body openapi.NewQuote) (openapi.Quote, error) {
	insert := func(tx *gorm.DB) error {
		lines, err := parseLines(lo.FromPtr(body.Lines))
		if err != nil {
			return err
		}
		return insertDraft(tx, caller, draft{
			id: body.ID, contactID: body.ContactID, lines: lines,
			notes: body.Notes.GetOrEmpty(), terms: lo.Ternary(body.Terms.IsSpecified(), body.Terms.GetOrEmpty(), caller.Company.QuoteTerms),
		})
	}
	return idempotent.Create[model.Quote](ctx, s.db, caller, body.ID, insert, getQuote)
}

// Duplicate copies any quote into a new draft.
func (s *Service) Duplicate(ctx context.Context, caller access.Caller, id uuid.UUID, body openapi.QuoteCopy) (openapi.Quote, error) {
	insert := func(tx *gorm.DB) error {
		original, err := database.Find[model.Quote](tx, caller.CompanyID, id)
		if err != nil {
			return err
		}
		return insertCopy(tx, caller, original, body)
	}
	return idempotent.Create[model.Quote](ctx, s.db, caller, body.ID, insert, getQuote)
}

// Revise declines a sent quote and copies it into a new draft.
func (s *Service) Revise(ctx context.Context, caller access.Caller, id uuid.UUID, body openapi.QuoteCopy) (openapi.Quote, error) {
	insert := func(tx *gorm.DB) error {
		original, err := database.Lock[model.Quote](tx, caller.CompanyID, id)
		if err != nil {
			return err
		}
		if original.Status != model.QuoteSent {
			return newNotSentError(original)
		}
		if err := insertCopy(tx, caller, original, body); err != nil {
			return err
		}
		return saveQuote(tx, original, database.Changes{"status": model.QuoteDeclined, "answered_at": database.Now(tx), "revision_id": body.ID})
	}
	return idempotent.Create[model.Quote](ctx, s.db, caller, body.ID, insert, getQuote)
}

func insertCopy(tx *gorm.DB, caller access.Caller, original model.Quote, body openapi.QuoteCopy) error {
	lines, err := findLines(tx, original.ID)
	if err != nil {
		return err
	}
	for index := range lines {
		lines[index].ID = uuid.New()
	}
	return insertDraft(tx, caller, draft{
		id: body.ID, contactID: lo.FromPtrOr(body.ContactID, original.ContactID),
		notes: original.Notes, terms: original.Terms, lines: lines,
	})
}

func insertDraft(tx *gorm.DB, caller access.Caller, content draft) error {
	totals, err := calculateTotals(content.lines)
	if err != nil {
		return err
	}
	client, err := access.FindUnarchivedContact(tx, caller, content.contactID)
	if err != nil {
		return err
	}
	number, err := allocateNumber(tx, caller.CompanyID)
	if err != nil {
		return err
	}
	quote := model.Quote{
		Record: model.NewRecord(content.id, caller.CompanyID), ContactID: client.ID, Number: number, Status: model.QuoteDraft,
		Subtotal: totals.subtotal, TaxTotal: totals.taxTotal, Total: totals.total, Notes: content.notes, Terms: content.terms,
	}
	if err := tx.Create(&quote).Error; err != nil {
		return err
	}
	if err := replaceLines(tx, quote, content.lines); err != nil {
		return err
	}
	return live.PublishToOffice(tx, caller.CompanyID, live.Quotes)
}

// allocateNumber locks the company's counter until tx ends, so a failed create leaves no gap.
func allocateNumber(tx *gorm.DB, companyID uuid.UUID) (string, error) {
	var number int
	err := tx.Raw(`INSERT INTO quote_counters (company_id, last_number) VALUES (?, 1)
		ON CONFLICT (company_id) DO UPDATE SET last_number = quote_counters.last_number + 1
		RETURNING last_number`, companyID).Scan(&number).Error
	return fmt.Sprintf("Q-%04d", number), err
}
