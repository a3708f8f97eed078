package quote

import (
	"context"

	"crewsquare/internal/access"
	"crewsquare/internal/database"
	"crewsquare/internal/model"
	"crewsquare/internal/money"
	"crewsquare/internal/openapi"
	"crewsquare/internal/pagination"
)

const (
	maxSuggestionCount = 5
	// Suggestions come from this many of the latest matching lines, whatever the company's history.
	suggestionSourceLineCount = 200
)

// ListSuggestions returns the items of earlier quotes that match search, each as it was last priced.
func (s *Service) ListSuggestions(ctx context.Context, caller access.Caller, search string) (openapi.QuoteSuggestionList, error) {
	db := s.db.WithContext(ctx)
	recentLines := db.Model(&model.QuoteLine{}).Select("*").
		Scopes(database.InCompany(caller.CompanyID), database.MatchWords("folded_description", search)).
		Where("unit_price > 0").Order("sequence DESC").Limit(suggestionSourceLineCount)
	var lines []model.QuoteLine
	err := db.Raw(`SELECT * FROM (
			SELECT DISTINCT ON (folded_description) * FROM (?) recent ORDER BY folded_description, sequence DESC
		) latest ORDER BY sequence DESC LIMIT ?`, recentLines, maxSuggestionCount).Scan(&lines).Error
	return openapi.QuoteSuggestionList{Items: pagination.MapRows(lines, func(line model.QuoteLine) openapi.QuoteSuggestion {
		return openapi.QuoteSuggestion{
			Description: line.Description, UnitPrice: money.Format(line.UnitPrice), TaxRate: line.TaxRate.String(),
		}
	})}, err
}
