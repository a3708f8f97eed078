package document_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func TestSignatureSignsTheDocumentAtTheDevicesTime(t *testing.T) {
	actual := newFixture(t).createSignedDocument()

	assert.Equal(t, openapi.DocumentStatusSigned, actual.Status)
	assert.Equal(t, testserver.ParseInstant(signedAt), actual.Signature.SignedAt)
	assert.Equal(t, "Finn Field", actual.Signature.CapturedByName)
	assert.Equal(t, strokesSVG, *actual.Signature.StrokesSvg)
}

func TestSignatureIsRefusedWithInvalidInput(t *testing.T) {
	f := newFixture(t)
	document := f.createSentDocument()

	for _, testCase := range []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"signerName", "  ", "invalid"},
		{"strokesSvg", `<svg></svg>`, "required"},
		{"strokesSvg", `<svg><path d="M1 2L3 4"/><script>alert(1)</script></svg>`, "invalid"},
		{"documentVersion", 2, "invalid"},
	} {
		body := buildSignature(document)
		body[testCase.field] = testCase.value
		f.Field.Post(getPath(document)+"/signatures", body).RequireFieldError(testCase.field, testCase.expectedCode)
	}
	assert.Zero(t, f.Server.CountRows("signatures"))
}

func TestDraftCannotBeSigned(t *testing.T) {
	f := newFixture(t)

	signDocument(f.Office, f.createDraft()).RequireProblem(http.StatusConflict, "document_not_sent")
}

func TestConcurrentReplaysStoreOneSignature(t *testing.T) {
	f := newFixture(t)
	document := f.createSentDocument()
	body := buildSignature(document)

	statuses := testserver.RunConcurrently(2, func(int) int { return f.Field.Post(getPath(document)+"/signatures", body).Status })

	assert.Equal(t, []int{http.StatusCreated, http.StatusCreated}, statuses)
	assert.Equal(t, 1, f.Server.CountRows("signatures"))
	assert.Empty(t, f.Office.ListNoticeTexts())
}

func TestSignatureOfAChangedDocumentIsFiledWithTheTextThatTheClientSaw(t *testing.T) {
	changes := map[openapi.DocumentCopyReason]func(fixture, openapi.Document) testserver.Response{
		"edited": func(f fixture, document openapi.Document) testserver.Response { return f.editBody(document, "Edited") },
		"deleted": func(f fixture, document openapi.Document) testserver.Response {
			return f.Office.Delete(getPath(document))
		},
		"already_signed": func(f fixture, document openapi.Document) testserver.Response {
			return signDocument(f.Office, document)
		},
	}
	for expectedReason, change := range changes {
		t.Run(string(expectedReason), func(t *testing.T) {
			f := newFixture(t)
			document := f.createSentDocument()
			testserver.Decode[testserver.JSON](change(f, document))
			expectedOriginal := f.getDocument(document.ID)

			signature := testserver.Decode[openapi.Signature](signDocument(f.Field, document))

			actual := f.getDocument(signature.DocumentID)
			assert.Equal(t, signature.ID, actual.ID)
			assert.Equal(t, openapi.DocumentStatusSigned, actual.Status)
			assert.Equal(t, originalBody, actual.Body)
			assert.Equal(t, expectedReason, *actual.CopyReason)
			assert.Equal(t, expectedOriginal, f.getDocument(*actual.OriginalID))
		})
	}
}

func TestOfficeIsNotifiedOfASignedCopy(t *testing.T) {
	f := newFixture(t)
	document := f.createSentDocument()
	f.editBody(document, "Edited")

	signDocument(f.Field, document)

	expected := []string{"Dana Whitfield signed “Sign-off”, before it was edited. The text they saw is filed as a separate signed document."}
	assert.Equal(t, expected, f.Office.ListNoticeTexts())
	assert.Equal(t, expected, f.Admin.ListNoticeTexts())
	assert.Empty(t, f.Field.ListNoticeTexts())
}

func TestSimultaneousSignaturesAreBothKept(t *testing.T) {
	f := newFixture(t)
	document := f.createSentDocument()

	testserver.RunConcurrently(2, func(int) int { return signDocument(f.Field, document).Status })

	assert.Equal(t, 2, f.Server.CountRows("signatures"))
	assert.Len(t, listDocuments(f.Office, ""), 2)
}

func TestSignatureIsAcceptedAfterTheJobWasCancelledAndTheProjectArchived(t *testing.T) {
	f := newFixture(t)
	document := f.createSentDocument()
	testserver.Decode[testserver.JSON](f.Admin.Delete("/projects/" + f.project.ID.String()))
	f.CancelStoredAssignment(f.assignment)

	signDocument(f.Field, document).RequireStatus(http.StatusCreated)

	assert.Equal(t, openapi.DocumentStatusSigned, f.getDocument(document.ID).Status)
}

func TestSignaturesAreListedByDocument(t *testing.T) {
	f := newFixture(t)
	expected := f.createSignedDocument()
	f.createSignedDocument()

	actual := testserver.Decode[openapi.SignatureList](f.Field.Get("/signatures?documentId=" + expected.ID.String()))

	assert.Equal(t, []openapi.Signature{*expected.Signature}, actual.Items)
}
