package quote

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"crewsquare/internal/access"
	"crewsquare/internal/apperror"
	"crewsquare/internal/database"
	"crewsquare/internal/idempotent"
	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
)

// Update changes a draft.
func (s *Service) Update(ctx context.Context, caller access.Caller, id uuid.UUID, patch openapi.QuotePatch) (openapi.Quote, error) {
	return s.changeQuote(ctx, caller, id, func(tx *gorm.DB, quote model.Quote) error {
		changes := database.Changes{}
		database.SetTextChange(changes, "notes", quote.Notes, patch.Notes)
		database.SetTextChange(changes, "terms", quote.Terms, patch.Terms)
		newLines, err := addLineChanges(tx, quote, patch.Lines, changes)
		if err != nil {
			return err
		}
		// Sending raises the version, so the late replay of an edit names an older one.
		isReplay := len(changes) == 0 && patch.Version < quote.Version
		if quote.Status != model.QuoteDraft && !isReplay {
			return newNotDraftError(quote)
		}
		if changes.IsStale(quote, patch.Version) {
			return idempotent.ErrStale
		}
		if changes.Has("total") {
			if err := replaceLines(tx, quote, newLines); err != nil {
				return err
			}
		}
		return saveQuote(tx, quote, changes)
	})
}

// addLineChanges adds all three totals to changes if inputs differs in any way from the stored lines.
func addLineChanges(tx *gorm.DB, quote model.Quote, inputs *openapi.QuoteLinesInput, changes database.Changes) ([]model.QuoteLine, error) {
	if inputs == nil {
		return nil, nil
	}
	lines, err := parseLines(*inputs)
	if err != nil {
		return nil, err
	}
	storedLines, err := findLines(tx, quote.ID)
	if err != nil || slices.EqualFunc(storedLines, lines, isSameLine) {
		return nil, err
	}
	totals, err := calculateTotals(lines)
	changes["subtotal"], changes["tax_total"], changes["total"] = totals.subtotal, totals.taxTotal, totals.total
	return lines, err
}

func saveQuote(tx *gorm.DB, quote model.Quote, changes database.Changes) error {
	if err := changes.Save(tx, &quote); err != nil {
		return err
	}
	return live.PublishToOffice(tx, quote.CompanyID, live.Quotes)
}

func newNotDraftError(quote model.Quote) error {
	return apperror.Conflict("quote_not_draft", "quote %s has status %s; only a draft can be changed", quote.Number, quote.Status)
}
