package quote_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func TestListAppliesEachFilter(t *testing.T) {
	server := testserver.New(t)
	company := server.CreateCompany()
	draft := createQuoteAfter(company)
	createQuoteAfter(company, "mark-sent")
	createQuote(server.CreateCompany())

	for query, expected := range map[string][]string{
		"":                                      {"Q-0002", "Q-0001"},
		"status=sent":                           {"Q-0002"},
		"search=whitfield+q-0001":               {"Q-0001"},
		"contactId=" + draft.ContactID.String(): {"Q-0001"},
	} {
		items := testserver.Decode[openapi.QuoteList](company.Office.Get("/quotes?" + query)).Items

		assert.Equal(t, expected, lo.Map(items, func(item openapi.QuoteSummary, _ int) string { return item.Number }), query)
	}
}

func TestNextPageNamesTheContactAndTheFirstItem(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	createQuote(company, buildPanelLine(), buildLine("Survey", "1", "80", "0"))
	createQuote(company)
	cursor := testserver.Decode[openapi.QuoteList](company.Office.Get("/quotes?limit=1")).NextCursor.MustGet()

	actual := testserver.Decode[openapi.QuoteList](company.Office.Get("/quotes?cursor=" + cursor)).Items[0]

	assert.Equal(t, []string{"Dana Whitfield", "Glass panel", "410.00"}, []string{actual.ContactName, actual.Description, actual.Total})
}

func TestSuggestionHasTheCompanysLastPrice(t *testing.T) {
	server := testserver.New(t)
	company := server.CreateCompany()
	createQuote(company, buildLine("glass panel", "1", "140", "0"), buildLine("Survey", "1", "80", "0"))
	createQuote(company, buildPanelLine())
	createQuote(company, buildLine("Glass panel", "1", "0", "0"))
	createQuote(server.CreateCompany(), buildLine("Glass door", "1", "999", "0"))

	actual := testserver.Decode[openapi.QuoteSuggestionList](company.Office.Get("/quotes/suggestions?search=GLA")).Items

	assert.Equal(t, []openapi.QuoteSuggestion{{Description: "Glass panel", UnitPrice: "150.00", TaxRate: "0.1"}}, actual)
}
