package project_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func buildProjectBody(contactID uuid.UUID) testserver.JSON {
	return testserver.JSON{"id": uuid.New(), "contactId": contactID, "name": "Kitchen"}
}

func createQuote(company *testserver.Company, status model.QuoteStatus) model.Quote {
	return company.CreateQuote(status, func(quote *model.Quote) {
		quote.Number, quote.Subtotal, quote.Total = "Q-0038", decimal.NewFromInt(12480), decimal.NewFromInt(12480)
	})
}

func buildQuotedBody(quote model.Quote) testserver.JSON {
	return lo.Assign(buildProjectBody(quote.ContactID), testserver.JSON{"quoteId": quote.ID})
}

func TestNewProjectIsPlanned(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	actual := testserver.Decode[openapi.Project](company.Office.Post("/projects", buildProjectBody(company.CreateContact().ID)))

	assert.Equal(t, openapi.ProjectStatusPlanned, actual.Status)
	assert.Equal(t, "Dana Whitfield", actual.ContactName)
}

func TestReplayedCreateAddsNoProject(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	body := buildProjectBody(company.CreateContact().ID)

	statuses := testserver.RunConcurrently(2, func(int) int { return company.Office.Post("/projects", body).Status })

	assert.Equal(t, []int{http.StatusCreated, http.StatusCreated}, statuses)
	assert.Equal(t, 1, company.Server.CountRows("projects"))
}

func TestAnotherCompanysContactIsNotFound(t *testing.T) {
	server := testserver.New(t)
	body := buildProjectBody(server.CreateCompany().CreateContact().ID)

	server.CreateCompany().Office.Post("/projects", body).RequireProblem(http.StatusNotFound, "not_found")
}

func TestArchivedContactGetsNoProject(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	contact := company.CreateContact(func(contact *model.Contact) { contact.ArchivedAt = new(company.Server.Now()) })

	company.Office.Post("/projects", buildProjectBody(contact.ID)).RequireProblem(http.StatusConflict, "contact_archived")
}

func TestOneQuoteGivesOneProject(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	quote := createQuote(company, model.QuoteAccepted)

	ids := testserver.RunConcurrently(2, func(int) uuid.UUID {
		return testserver.Decode[openapi.Project](company.Office.Post("/projects", buildQuotedBody(quote))).ID
	})

	assert.Equal(t, ids[0], ids[1])
}

func TestQuoteMustBeAccepted(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	company.Office.Post("/projects", buildQuotedBody(createQuote(company, model.QuoteSent))).RequireProblem(http.StatusConflict, "quote_not_accepted")
}

func TestQuoteMustBelongToTheContact(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	body := buildQuotedBody(createQuote(company, model.QuoteAccepted))
	body["contactId"] = company.CreateContact().ID

	company.Office.Post("/projects", body).RequireFieldError("quoteId", "invalid")
}
