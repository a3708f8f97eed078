package quote

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

type summaryRow struct {
	model.Quote
	ContactName string
	Description string
	ProjectID   *uuid.UUID
}

var newestFirst = pagination.Order[summaryRow, int64]{
	Column: "quotes.sequence", IDColumn: "quotes.id", IsDescending: true,
	GetKey: func(row summaryRow) (int64, uuid.UUID) { return row.Sequence, row.ID },
}

// List returns a page of quotes.
func (s *Service) List(ctx context.Context, caller access.Caller, params openapi.ListQuotesParams) (openapi.QuoteList, error) {
	query := s.db.WithContext(ctx).Table("quotes").
		Select(`quotes.*, contacts.name AS contact_name,
			(SELECT id FROM projects WHERE quote_id = quotes.id) AS project_id,
			coalesce((SELECT left(description, 100) FROM quote_lines WHERE quote_id = quotes.id AND sort_order = 0), '') AS description`).
		Joins("JOIN contacts ON contacts.id = quotes.contact_id").
		Scopes(database.InCompany(caller.CompanyID))
	if params.Status != nil {
		query = query.Where("quotes.status = ?", *params.Status)
	}
	if params.ContactID != nil {
		query = query.Where("quotes.contact_id = ?", *params.ContactID)
	} else {
		query = query.Where("contacts.archived_at IS NULL")
	}
	query = database.MatchWordsInEither(query, lo.FromPtr(params.Search), "quotes.id", "lower(quotes.number)", "contacts.folded_name")
	page, err := newestFirst.FindPage(query, params.Cursor, params.Limit)
	return openapi.QuoteList{Items: pagination.MapRows(page.Rows, toSummary), NextCursor: page.NextCursor}, err
}

func toSummary(row summaryRow) openapi.QuoteSummary {
	return openapi.QuoteSummary{
		ID:          row.ID,
		ContactID:   row.ContactID,
		ContactName: row.ContactName,
		Number:      row.Number,
		Status:      openapi.QuoteStatus(row.Status),
		Description: row.Description,
		Subtotal:    money.Format(row.Subtotal),
		TaxTotal:    money.Format(row.TaxTotal),
		Total:       money.Format(row.Total),
		ProjectID:   row.ProjectID,
		SentAt:      row.SentAt,
		CreatedAt:   database.TruncateInstant(row.CreatedAt),
	}
}
