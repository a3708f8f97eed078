package document_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/openapi"
	"crewsquare/internal/pdf/pdftest"
	"crewsquare/internal/testserver"
)

func TestPDFHasTheTextAndWhoSignedAtTheCompanysTime(t *testing.T) {
	f := newFixture(t)

	response := f.Field.Get(getPath(f.createSignedDocument()) + "/pdf").RequireStatus(http.StatusOK)

	actual := pdftest.ExtractText(t, response.Body)
	for _, expected := range []string{"Sign-off", originalBody, "Dana Whitfield", "June 15, 2026 at 9:30 AM EDT", "Collected by Finn Field"} {
		assert.Contains(t, actual, expected)
	}
}

func TestPDFOfALongTextWithAnEmojiAndADotEndsWithTheSigner(t *testing.T) {
	f := newFixture(t)
	document := testserver.Decode[openapi.Document](f.editBody(f.createSentDocument(), strings.Repeat("Ελληνικά, русский 🙂\n", 120)))
	body := buildSignature(document)
	body["strokesSvg"] = `<svg><path d="M5 5L5 5"/></svg>`
	f.Field.Post(getPath(document)+"/signatures", body).RequireStatus(http.StatusCreated)

	actual := pdftest.ExtractText(t, f.Office.Get(getPath(document)+"/pdf").Body)

	assert.Equal(t, 120, strings.Count(actual, "Ελληνικά, русский"))
	assert.Greater(t, strings.Index(actual, "Dana Whitfield"), strings.LastIndex(actual, "русский"))
}

func TestUnsignedDocumentHasNoPDF(t *testing.T) {
	f := newFixture(t)

	f.Office.Get(getPath(f.createSentDocument())+"/pdf").RequireProblem(http.StatusConflict, "document_not_signed")
}

func TestReplayedEmailSendsThePDFOnce(t *testing.T) {
	mailbox := testserver.NewMailbox(t)
	f := newFixture(t, mailbox.Configure)
	path, body := getPath(f.createSignedDocument())+"/emails", testserver.JSON{"id": uuid.New(), "recipient": "dana@example.com"}

	f.Office.Post(path, body).RequireStatus(http.StatusCreated)
	f.Office.Post(path, body).RequireStatus(http.StatusCreated)
	f.Server.RunScans()

	actual := mailbox.ListMessages()
	require.Len(t, actual, 1)
	assert.Equal(t, "dana@example.com", actual[0].Recipient)
	assert.Contains(t, actual[0].Source, "Sign-off.pdf")
}

func TestRecipientBecomesTheEmailOfAClientWithNone(t *testing.T) {
	f := newFixture(t, testserver.NewMailbox(t).Configure)
	path := getPath(f.createSignedDocument())

	f.Office.Post(path+"/emails", testserver.JSON{"id": uuid.New(), "recipient": "dana@example.com"}).RequireStatus(http.StatusCreated)

	assert.Equal(t, "dana@example.com", testserver.Decode[openapi.Document](f.Office.Get(path)).ClientEmail)
}

func TestEmailIsRefusedWithoutSMTP(t *testing.T) {
	f := newFixture(t)

	f.Office.Post(getPath(f.createSignedDocument())+"/emails", testserver.JSON{"id": uuid.New(), "recipient": "dana@example.com"}).
		RequireProblem(http.StatusConflict, "email_not_configured")
}
