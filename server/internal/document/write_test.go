package document_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func TestReplayedCreateAddsOneDraft(t *testing.T) {
	f := newFixture(t)
	body := testserver.JSON{"id": uuid.New(), "projectId": f.project.ID, "title": "Sign-off", "body": originalBody}

	f.Office.Post("/documents", body).RequireStatus(http.StatusCreated)
	f.Office.Post("/documents", body).RequireStatus(http.StatusCreated)

	actual := listDocuments(f.Office, "?projectId="+f.project.ID.String())
	require.Len(t, actual, 1)
	assert.Equal(t, openapi.DocumentStatusDraft, actual[0].Status)
}

func TestArchivedProjectTakesNoNewDocument(t *testing.T) {
	f := newFixture(t)
	f.Admin.DeleteRecord("/projects/" + f.project.ID.String())

	body := testserver.JSON{"id": uuid.New(), "projectId": f.project.ID, "title": "Sign-off", "body": originalBody}
	f.Office.Post("/documents", body).RequireProblem(http.StatusConflict, "project_archived")
}

func TestStaleEditIsRefused(t *testing.T) {
	f := newFixture(t)
	document := f.createDraft()
	f.editBody(document, "First edit").RequireStatus(http.StatusOK)

	f.editBody(document, "Second edit").RequireProblem(http.StatusConflict, "stale_version")
}

func TestEverySentVersionIsKept(t *testing.T) {
	f := newFixture(t)
	document := f.createSentDocument()

	edited := testserver.Decode[openapi.Document](f.editBody(document, "Edited"))

	var actual []string
	require.NoError(t, f.Server.DB.Model(&model.DocumentVersion{}).Order("version").Pluck("body", &actual).Error)
	assert.Equal(t, []string{originalBody, "Edited"}, actual)
	assert.Equal(t, openapi.DocumentStatusAwaitingSignature, edited.Status)
}

func TestLateSignatureRequestLeavesASignedDocumentSigned(t *testing.T) {
	f := newFixture(t)

	actual := testserver.Decode[openapi.Document](f.Office.Post(getPath(f.createSignedDocument())+"/request-signature", nil))

	assert.Equal(t, openapi.DocumentStatusSigned, actual.Status)
}

func TestDraftIsDeleted(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, openapi.DeleteResultOutcomeDeleted, f.Office.DeleteRecord(getPath(f.createDraft())))
	assert.Zero(t, f.Server.CountRows("documents"))
}

func TestReplayedDeletionOfADraftSucceeds(t *testing.T) {
	f := newFixture(t)
	path := getPath(f.createDraft())
	f.Office.DeleteRecord(path)

	assert.Equal(t, openapi.DeleteResultOutcomeDeleted, f.Office.DeleteRecord(path))
}

func TestSentDocumentIsArchivedInsteadOfDeleted(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, openapi.DeleteResultOutcomeArchived, f.Office.DeleteRecord(getPath(f.createSentDocument())))

	assert.Empty(t, listDocuments(f.Office, ""))
	assert.Len(t, listDocuments(f.Office, "?archived=true"), 1)
}

func TestArchivedDocumentCanBeEditedOnlyOnceRestored(t *testing.T) {
	f := newFixture(t)
	document := f.createSentDocument()
	f.Office.DeleteRecord(getPath(document))
	f.editBody(document, "Edited").RequireProblem(http.StatusConflict, "document_archived")

	f.Office.Post(getPath(document)+"/restore", nil).RequireStatus(http.StatusOK)

	f.editBody(document, "Edited").RequireStatus(http.StatusOK)
}

func TestSignatureRequestReachesTheCrewLive(t *testing.T) {
	f := newFixture(t)
	socket := f.Field.Connect()

	f.createSentDocument()

	assert.Contains(t, socket.WaitForTopic(live.Documents).Topics, live.Jobs)
}

func TestAPIRefusesToChangeASignedDocument(t *testing.T) {
	f := newFixture(t)
	document := f.createSignedDocument()

	f.editBody(document, "Edited").RequireProblem(http.StatusConflict, "document_signed")
	f.Admin.Delete(getPath(document)).RequireProblem(http.StatusConflict, "document_signed")
}

func TestDatabaseRefusesToChangeSignedRecords(t *testing.T) {
	f := newFixture(t)
	expected := f.createSignedDocument()

	for _, statement := range []string{
		"UPDATE documents SET body = 'Edited'", "UPDATE documents SET status = 'draft'", "DELETE FROM documents", "TRUNCATE documents CASCADE",
		"UPDATE signatures SET signer_name = 'Other'", "DELETE FROM signatures", "TRUNCATE signatures",
		"UPDATE document_versions SET body = 'Edited'", "DELETE FROM document_versions", "TRUNCATE document_versions",
		"TRUNCATE companies CASCADE",
	} {
		assert.ErrorContains(t, f.Server.DB.Exec(statement).Error, "immutable", statement)
	}
	assert.Equal(t, expected, f.getDocument(expected.ID))
}

// createSignedInOffice needs no assignment, which would itself prevent a deletion.
func createSignedInOffice(f fixture) openapi.Document {
	document := f.createSentDocument()
	signDocument(f.Office, document).RequireStatus(http.StatusCreated)
	return document
}

func TestOnlyASentOrSignedDocumentTurnsItsParentsDeletionIntoArchiving(t *testing.T) {
	f := newFixture(t)

	for parentName, getParentPath := range map[string]func(model.Project) string{
		"project": func(project model.Project) string { return "/projects/" + project.ID.String() },
		"contact": func(project model.Project) string { return "/contacts/" + project.ContactID.String() },
	} {
		var actual []openapi.DeleteResultOutcome
		for _, createDocument := range []func(fixture) openapi.Document{fixture.createDraft, fixture.createSentDocument, createSignedInOffice} {
			f.project = f.CreateProject()
			createDocument(f)
			actual = append(actual, f.Admin.DeleteRecord(getParentPath(f.project)))
		}

		assert.Equal(t, []openapi.DeleteResultOutcome{"deleted", "archived", "archived"}, actual, parentName)
	}
}

func TestDeletingTheEmployeeWhoCollectedASignatureArchivesThem(t *testing.T) {
	f := newFixture(t)
	signDocument(f.Office, f.createSentDocument()).RequireStatus(http.StatusCreated)

	assert.Equal(t, openapi.DeleteResultOutcomeArchived, f.Admin.DeleteRecord("/employees/"+f.Office.ID.String()))
}
