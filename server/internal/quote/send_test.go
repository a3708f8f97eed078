package quote_test

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/openapi"
	"crewsquare/internal/pdf/pdftest"
	"crewsquare/internal/testserver"
)

func getPDFText(t *testing.T, company *testserver.Company, quote openapi.Quote) string {
	return pdftest.ExtractText(t, company.Office.Get(getPath(quote)+"/pdf").RequireStatus(http.StatusOK).Body)
}

func buildEmailBody() testserver.JSON {
	return testserver.JSON{"id": uuid.New(), "recipient": "dana@example.com", "message": "We can start in July."}
}

func TestPDFShowsTheTotalsOfEachSharedCase(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	for _, testCase := range readTotalsCases(t) {
		actual := getPDFText(t, company, createQuote(company, testCase.buildLines()...))

		expected := fmt.Sprintf("Subtotal $%s Tax $%s Total USD $%s", testCase.Expected.Subtotal, testCase.Expected.TaxTotal, testCase.Expected.Total)
		assert.Contains(t, strings.Join(strings.Fields(actual), " "), expected, testCase.Name)
	}
}

func TestPDFShowsBothPartiesAndTheTerms(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	quote := createQuote(company, buildPanelLine())
	company.Office.Patch(getPath(quote), testserver.JSON{"version": 1, "notes": "Side door", "terms": "Net 14"}).RequireStatus(http.StatusOK)

	actual := getPDFText(t, company, quote)

	for _, expected := range []string{"Cedar Installations", "Dana Whitfield", "Q-0001", "June 15, 2026", "Side door", "Net 14"} {
		assert.Contains(t, actual, expected)
	}
}

func TestPDFFormatsTheNumbersOfALine(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	actual := getPDFText(t, company, createQuote(company, buildLine("Ντουλάπι 🔧", "1200.5", "1000", "0.0825")))

	assert.Regexp(t, `Ντουλάπι +1,200\.5 +\$1,000\.00 +8\.25% +\$1,200,500\.00`, actual)
}

func TestPDFRepeatsTheTableHeaderOnEachPage(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	lines := lo.Times(60, func(index int) testserver.JSON { return buildLine(fmt.Sprintf("Item %d", index), "1", "10", "0") })

	actual := getPDFText(t, company, createQuote(company, lines...))

	assert.Len(t, regexp.MustCompile(`Item \d+`).FindAllString(actual, -1), 60)
	assert.Greater(t, strings.Count(actual, "\f"), 1)
	assert.Equal(t, strings.Count(actual, "\f"), strings.Count(actual, "UNIT PRICE"))
}

func TestPDFKeepsADescriptionLongerThanAPage(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	actual := getPDFText(t, company, createQuote(company, buildLine(strings.Repeat("oak ", 2000), "1", "10", "0")))

	assert.Equal(t, 2000, strings.Count(actual, "oak"))
}

func TestPDFUsesTheCompanysCurrency(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	quote := createQuote(company, buildPanelLine())

	for index, currency := range [][2]string{{"EUR", "€330.00"}, {"CHF", "CHF 330.00"}} {
		company.Admin.Patch("/company", testserver.JSON{"version": index + 1, "currency": currency[0]}).RequireStatus(http.StatusOK)

		assert.Contains(t, getPDFText(t, company, quote), currency[1])
	}
}

func TestEmailIsSentOnceWithThePDF(t *testing.T) {
	mailbox := testserver.NewMailbox(t)
	company := testserver.New(t, mailbox.Configure).CreateCompany()
	path, body := getPath(createQuote(company, buildPanelLine()))+"/emails", buildEmailBody()

	company.Office.Post(path, body).RequireStatus(http.StatusCreated)
	company.Office.Post(path, body).RequireStatus(http.StatusCreated)
	company.Server.RunScans()

	messages := mailbox.ListMessages()
	require.Len(t, messages, 1)
	for _, expected := range []string{"Subject: Quote Q-0001 from Cedar Installations", "We can start in July.", `filename="Quote Q-0001.pdf"`} {
		assert.Contains(t, messages[0].Source, expected)
	}
}

func TestEmailMarksADraftAsSent(t *testing.T) {
	company := testserver.New(t, testserver.NewMailbox(t).Configure).CreateCompany()
	quote := createQuote(company, buildPanelLine())

	company.Office.Post(getPath(quote)+"/emails", buildEmailBody()).RequireStatus(http.StatusCreated)

	assert.Equal(t, openapi.QuoteStatusSent, reloadQuote(company, quote).Status)
}

func TestFirstRecipientBecomesTheEmailOfAContactWithNone(t *testing.T) {
	company := testserver.New(t, testserver.NewMailbox(t).Configure).CreateCompany()
	quote := createQuote(company, buildPanelLine())

	for _, recipient := range []string{"dana@example.com", "architect@example.com"} {
		company.Office.Post(getPath(quote)+"/emails", testserver.JSON{"id": uuid.New(), "recipient": recipient}).RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, "dana@example.com", reloadQuote(company, quote).Contact.Email)
}

func TestRejectedEmailIsListedAsFailed(t *testing.T) {
	mailbox := testserver.NewMailbox(t)
	mailbox.RejectRecipients(550)
	company := testserver.New(t, mailbox.Configure).CreateCompany()
	quote := createQuote(company, buildPanelLine())
	company.Office.Post(getPath(quote)+"/emails", buildEmailBody()).RequireStatus(http.StatusCreated)

	company.Server.RunScans()

	actual := testserver.Decode[openapi.EmailList](company.Office.Get("/emails?referenceId=" + quote.ID.String())).Items[0]
	assert.Equal(t, openapi.EmailStatusFailed, actual.Status)
}

func TestEmailWithoutAMailServerLeavesTheDraft(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	quote := createQuote(company, buildPanelLine())

	company.Office.Post(getPath(quote)+"/emails", buildEmailBody()).RequireProblem(http.StatusConflict, "email_not_configured")

	assert.Equal(t, openapi.QuoteStatusDraft, reloadQuote(company, quote).Status)
}
