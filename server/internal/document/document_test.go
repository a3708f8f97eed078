package document_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/document"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func assertUnreadable(t *testing.T, user *testserver.User, document openapi.Document, expectedStatus int) {
	t.Helper()
	for _, path := range []string{getPath(document), getPath(document) + "/pdf", "/signatures/" + document.Signature.ID.String()} {
		assert.Equal(t, expectedStatus, user.Get(path).Status, path)
	}
	assert.Empty(t, listDocuments(user, "?projectId="+document.ProjectID.String()))
	assert.Empty(t, testserver.Decode[openapi.SignatureList](user.Get("/signatures")).Items)
}

func TestFieldUserCannotReadTheDocumentsOfAnotherJob(t *testing.T) {
	f := newFixture(t)

	assertUnreadable(t, f.CreateUser("Uma Unassigned", model.RoleField), f.createSignedDocument(), http.StatusForbidden)
}

func TestCancelledAssignmentEndsReadAccess(t *testing.T) {
	f := newFixture(t)
	document := f.createSignedDocument()

	f.CancelStoredAssignment(f.assignment)

	assertUnreadable(t, f.Field, document, http.StatusForbidden)
}

func TestAnotherCompanysDocumentIsNotFound(t *testing.T) {
	f := newFixture(t)
	otherAdmin, document := f.Server.CreateCompany().Admin, f.createSignedDocument()

	assertUnreadable(t, otherAdmin, document, http.StatusNotFound)
	signDocument(otherAdmin, document).RequireProblem(http.StatusNotFound, "not_found")
}

func TestFieldUserCannotSignForAnotherJob(t *testing.T) {
	f := newFixture(t)

	signDocument(f.CreateUser("Uma Unassigned", model.RoleField), f.createSentDocument()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestFieldUserSeesNoDraftOrArchivedDocument(t *testing.T) {
	f := newFixture(t)
	draft, archived, sent := f.createDraft(), f.createSentDocument(), f.createSentDocument()
	f.Office.DeleteRecord(getPath(archived))

	f.Field.Get(getPath(draft)).RequireProblem(http.StatusForbidden, "forbidden")
	f.Field.Get(getPath(archived)).RequireProblem(http.StatusForbidden, "forbidden")
	assert.Empty(t, listDocuments(f.Field, "?archived=true"))
	assert.Equal(t, []openapi.Document{sent}, listDocuments(f.Field, ""))
}

func TestLoaderReturnsTheSentDocumentsOfEachProject(t *testing.T) {
	f := newFixture(t)
	f.createDraft()
	sent, emptyProjectID := f.createSentDocument(), f.CreateProject().ID

	actual, err := document.LoadSentByProject(f.Server.DB, []uuid.UUID{f.project.ID, emptyProjectID})

	require.NoError(t, err)
	assert.Equal(t, map[uuid.UUID][]openapi.Document{f.project.ID: {sent}, emptyProjectID: {}}, actual)
}
