package quote_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

type totalsCase struct {
	Name     string
	Lines    []struct{ Quantity, UnitPrice, TaxRate string }
	Expected struct{ Subtotal, TaxTotal, Total string }
}

func (c totalsCase) buildLines() (lines []testserver.JSON) {
	for _, line := range c.Lines {
		lines = append(lines, buildLine("Item", line.Quantity, line.UnitPrice, line.TaxRate))
	}
	return lines
}

func readTotalsCases(t *testing.T) (cases []totalsCase) {
	require.NoError(t, json.Unmarshal(lo.Must(os.ReadFile("testdata/quotes.json")), &cases))
	require.NotEmpty(t, cases)
	return cases
}

func buildLine(description, quantity, unitPrice, taxRate string) testserver.JSON {
	return testserver.JSON{"id": uuid.New(), "description": description, "quantity": quantity, "unitPrice": unitPrice, "taxRate": taxRate}
}

func buildPanelLine() testserver.JSON { return buildLine("Glass panel", "2", "150.00", "0.1") }

func postQuote(company *testserver.Company, lines ...testserver.JSON) testserver.Response {
	return company.Office.Post("/quotes", testserver.JSON{
		"id": uuid.New(), "contactId": company.CreateContact().ID, "lines": append([]testserver.JSON{}, lines...),
	})
}

func createQuote(company *testserver.Company, lines ...testserver.JSON) openapi.Quote {
	return testserver.Decode[openapi.Quote](postQuote(company, lines...))
}

func getPath(quote openapi.Quote) string { return "/quotes/" + quote.ID.String() }

func reloadQuote(company *testserver.Company, quote openapi.Quote) openapi.Quote {
	return testserver.Decode[openapi.Quote](company.Office.Get(getPath(quote)))
}

// createQuoteAfter returns a quote after each of actions, such as "mark-sent".
func createQuoteAfter(company *testserver.Company, actions ...string) openapi.Quote {
	quote := createQuote(company, buildPanelLine())
	for _, action := range actions {
		quote = testserver.Decode[openapi.Quote](company.Office.Post(getPath(quote)+"/"+action, nil))
	}
	return quote
}

func TestTotalsMatchEachSharedCase(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	for _, testCase := range readTotalsCases(t) {
		actual, expected := createQuote(company, testCase.buildLines()...), testCase.Expected

		assert.Equal(t, []string{expected.Subtotal, expected.TaxTotal, expected.Total}, []string{actual.Subtotal, actual.TaxTotal, actual.Total}, testCase.Name)
	}
}

func TestConcurrentCreatesGetConsecutiveNumbers(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	actual := testserver.RunConcurrently(20, func(int) string { return createQuote(company).Number })

	assert.ElementsMatch(t, lo.Times(20, func(index int) string { return fmt.Sprintf("Q-%04d", index+1) }), actual)
}

func TestEachCompanyHasItsOwnNumbers(t *testing.T) {
	server := testserver.New(t)
	createQuote(server.CreateCompany())

	assert.Equal(t, "Q-0001", createQuote(server.CreateCompany()).Number)
}

func TestDeletedDraftsNumberIsNotReused(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	company.Office.Delete(getPath(createQuote(company))).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "Q-0002", createQuote(company).Number)
}

func TestNewQuoteHasTheCompanysTerms(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	company.Admin.Patch("/company", testserver.JSON{"version": 1, "quoteTerms": "Valid for 30 days."}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Valid for 30 days.", createQuote(company).Terms)
}

func TestInvalidLinesAreRefused(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	line := buildPanelLine()

	postQuote(company, line, buildLine("Item", "0", "1", "0")).RequireFieldError("lines.1.quantity", "too_small")
	postQuote(company, buildLine("Item", "1.0005", "1", "0")).RequireFieldError("lines.0.quantity", "invalid")
	postQuote(company, buildLine("Item", "1", "-1", "0")).RequireFieldError("lines.0.unitPrice", "invalid")
	postQuote(company, buildLine("Item", "1", "1", "10")).RequireFieldError("lines.0.taxRate", "invalid")
	postQuote(company, buildLine("Item", "1", "1.005", "0")).RequireFieldError("lines.0.unitPrice", "invalid")
	postQuote(company, buildLine("Item", "1", "1", "0.099755")).RequireFieldError("lines.0.taxRate", "invalid")
	postQuote(company, lo.Assign(line, testserver.JSON{"unitPrice": 1.5})).RequireFieldError("lines.0.unitPrice", "invalid")
	postQuote(company, line, line).RequireFieldError("lines.1.id", "invalid")
	postQuote(company, slices.Repeat([]testserver.JSON{line}, 501)...).RequireFieldError("lines", "too_many")
	postQuote(company, buildLine("Item", "1", "500000000000", "1")).RequireFieldError("total", "too_large")

	assert.Zero(t, company.Server.CountRows("quotes"))
}

func TestQuoteHolds500Lines(t *testing.T) {
	lines := lo.Times(500, func(int) testserver.JSON { return buildPanelLine() })

	assert.Len(t, createQuote(testserver.New(t).CreateCompany(), lines...).Lines, 500)
}

func TestLargestTotalIsExact(t *testing.T) {
	actual := createQuote(testserver.New(t).CreateCompany(), buildLine("Item", "1", "999999999999.99", "0"))

	assert.Equal(t, "999999999999.99", actual.Total)
}

func TestCreateRefusesAnArchivedContact(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	contact := company.CreateContact(func(contact *model.Contact) { contact.ArchivedAt = new(company.Server.Now()) })

	company.Office.Post("/quotes", testserver.JSON{"id": uuid.New(), "contactId": contact.ID}).RequireProblem(http.StatusConflict, "contact_archived")
}

func TestCreateRefusesAnotherCompanysContact(t *testing.T) {
	server := testserver.New(t)
	body := testserver.JSON{"id": uuid.New(), "contactId": server.CreateCompany().CreateContact().ID}

	server.CreateCompany().Office.Post("/quotes", body).RequireProblem(http.StatusNotFound, "not_found")
}

func TestUpdateReplacesTheLinesInTheirNewOrder(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	panel, survey := buildPanelLine(), buildLine("Survey", "1", "80", "0")

	response := company.Office.Patch(getPath(createQuote(company, panel)), testserver.JSON{"version": 1, "lines": []any{survey, panel}})

	actual := testserver.Decode[openapi.Quote](response)
	assert.Equal(t, []string{"80.00", "300.00", "410.00"}, []string{actual.Lines[0].LineTotal, actual.Lines[1].LineTotal, actual.Total})
}

func TestStaleUpdateIsRefused(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	path := getPath(createQuote(company, buildPanelLine()))
	company.Admin.Patch(path, testserver.JSON{"version": 1, "notes": "Side door"}).RequireStatus(http.StatusOK)

	company.Office.Patch(path, testserver.JSON{"version": 1, "lines": []any{}}).RequireProblem(http.StatusConflict, "stale_version")
}

func TestOnlyADraftCanBeEditedOrDeleted(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	for _, actions := range [][]string{{"mark-sent"}, {"mark-sent", "accept"}, {"mark-sent", "decline"}} {
		quote := createQuoteAfter(company, actions...)

		company.Office.Patch(getPath(quote), testserver.JSON{"version": quote.Version, "lines": []any{}}).RequireProblem(http.StatusConflict, "quote_not_draft")
		company.Office.Delete(getPath(quote)).RequireProblem(http.StatusConflict, "quote_not_draft")
	}
}

func TestReplayOfAnEditSucceedsAfterSending(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	path, patch := getPath(createQuote(company)), testserver.JSON{"version": 1, "lines": []any{buildPanelLine()}}
	company.Office.Patch(path, patch).RequireStatus(http.StatusOK)
	company.Office.Post(path+"/mark-sent", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, 3, testserver.Decode[openapi.Quote](company.Office.Patch(path, patch)).Version)
}

func TestFieldUserCannotReadAQuote(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Field.Get(getPath(createQuote(company))).RequireProblem(http.StatusForbidden, "forbidden")
}
