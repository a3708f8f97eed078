package quote_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func convertQuote(company *testserver.Company, quote openapi.Quote) testserver.Response {
	return company.Office.Post(getPath(quote)+"/convert", testserver.JSON{"id": uuid.New(), "name": "Shower"})
}

func TestEmptyDraftCannotBeSent(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Office.Post(getPath(createQuote(company))+"/mark-sent", nil).RequireProblem(http.StatusConflict, "quote_empty")
}

func TestOnlyASentQuoteCanBeAnswered(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	for action, quote := range map[string]openapi.Quote{
		"accept":  createQuoteAfter(company),
		"decline": createQuoteAfter(company, "mark-sent", "accept"),
	} {
		company.Office.Post(getPath(quote)+"/"+action, nil).RequireProblem(http.StatusConflict, "quote_not_sent")
	}
}

func TestLateReplaysOfStatusChangesChangeNothing(t *testing.T) {
	actual := createQuoteAfter(testserver.New(t).CreateCompany(), "mark-sent", "accept", "mark-sent", "accept")

	assert.Equal(t, openapi.QuoteStatusAccepted, actual.Status)
	assert.Equal(t, 3, actual.Version)
}

func TestReviseDeclinesTheQuoteAndCopiesItIntoADraft(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	original := createQuoteAfter(company, "mark-sent")

	revision := testserver.Decode[openapi.Quote](company.Office.Post(getPath(original)+"/revise", testserver.JSON{"id": uuid.New()}))

	original = reloadQuote(company, original)
	assert.Equal(t, openapi.QuoteStatusDeclined, original.Status)
	assert.Equal(t, &revision.ID, original.RevisionID)
	assert.Equal(t, []any{openapi.QuoteStatusDraft, "Q-0002", "330.00"}, []any{revision.Status, revision.Number, revision.Total})
}

func TestReplayOfAReviseAddsOneDraft(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	path, body := getPath(createQuoteAfter(company, "mark-sent"))+"/revise", testserver.JSON{"id": uuid.New()}

	company.Office.Post(path, body).RequireStatus(http.StatusCreated)
	company.Office.Post(path, body).RequireStatus(http.StatusCreated)

	assert.Equal(t, 2, company.Server.CountRows("quotes"))
}

func TestAcceptedQuoteCannotBeRevised(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	path := getPath(createQuoteAfter(company, "mark-sent", "accept"))

	company.Office.Post(path+"/revise", testserver.JSON{"id": uuid.New()}).RequireProblem(http.StatusConflict, "quote_not_sent")
}

func TestDuplicateCopiesTheLinesForAnotherContact(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	original, contactID := createQuoteAfter(company, "mark-sent"), company.CreateContact().ID

	response := company.Office.Post(getPath(original)+"/duplicate", testserver.JSON{"id": uuid.New(), "contactId": contactID})

	actual := testserver.Decode[openapi.Quote](response)
	assert.Equal(t, []any{contactID, "Glass panel"}, []any{actual.ContactID, actual.Lines[0].Description})
	assert.Equal(t, original, reloadQuote(company, original))
}

func TestConvertCreatesAPlannedProjectForTheContact(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	quote := createQuoteAfter(company, "mark-sent", "accept")

	actual := testserver.Decode[openapi.Project](convertQuote(company, quote))

	assert.Equal(t, openapi.ProjectStatusPlanned, actual.Status)
	assert.Equal(t, quote.ContactID, actual.ContactID)
	assert.Equal(t, &actual.ID, reloadQuote(company, quote).ProjectID)
}

func TestSimultaneousConversionsGiveOneProject(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	quote := createQuoteAfter(company, "mark-sent", "accept")

	ids := testserver.RunConcurrently(2, func(int) uuid.UUID { return testserver.Decode[openapi.Project](convertQuote(company, quote)).ID })

	assert.Equal(t, ids[0], ids[1])
	assert.Equal(t, 1, company.Server.CountRows("projects"))
}

func TestOnlyAnAcceptedQuoteCanBeConverted(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	convertQuote(company, createQuoteAfter(company, "mark-sent")).RequireProblem(http.StatusConflict, "quote_not_accepted")
}
