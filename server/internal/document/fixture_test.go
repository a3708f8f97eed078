package document_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"crewsquare/internal/config"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

const (
	strokesSVG   = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 100"><path d="M10 80Q40 10 70 60L120 30"/></svg>`
	originalBody = "The work is complete."
	signedAt     = "2026-06-15T09:30:00-04:00"
)

// fixture is a company whose field user is assigned to the project.
type fixture struct {
	*testserver.Company
	project    model.Project
	workOrder  model.WorkOrder
	assignment model.Assignment
}

func newFixture(t *testing.T, configure ...func(*config.Config)) fixture {
	f := fixture{Company: testserver.New(t, configure...).CreateCompany()}
	f.project = f.CreateProject()
	f.workOrder = f.CreateWorkOrder(testserver.SetProject(f.project.ID))
	f.assignment = f.CreateAssignment(f.Field, f.workOrder, "2026-06-15T08:00:00-04:00", "2026-06-15T16:00:00-04:00")
	return f
}

func getPath(document openapi.Document) string { return "/documents/" + document.ID.String() }

func (f fixture) createDraft() openapi.Document {
	body := testserver.JSON{"id": uuid.New(), "projectId": f.project.ID, "title": "Sign-off", "body": originalBody}
	return testserver.Decode[openapi.Document](f.Office.Post("/documents", body))
}

func (f fixture) createSentDocument() openapi.Document {
	return testserver.Decode[openapi.Document](f.Office.Post(getPath(f.createDraft())+"/request-signature", nil))
}

func (f fixture) createSignedDocument() openapi.Document {
	document := f.createSentDocument()
	signDocument(f.Field, document).RequireStatus(http.StatusCreated)
	return f.getDocument(document.ID)
}

func (f fixture) getDocument(id uuid.UUID) openapi.Document {
	return testserver.Decode[openapi.Document](f.Office.Get("/documents/" + id.String()))
}

func (f fixture) editBody(document openapi.Document, body string) testserver.Response {
	return f.Office.Patch(getPath(document), testserver.JSON{"version": document.Version, "body": body})
}

func buildSignature(document openapi.Document) testserver.JSON {
	return testserver.JSON{
		"id": uuid.New(), "documentVersion": document.Version, "signerName": "Dana Whitfield", "strokesSvg": strokesSVG, "signedAt": signedAt,
	}
}

func signDocument(user *testserver.User, document openapi.Document) testserver.Response {
	return user.Post(getPath(document)+"/signatures", buildSignature(document))
}

func listDocuments(user *testserver.User, query string) []openapi.Document {
	return testserver.Decode[openapi.DocumentList](user.Get("/documents" + query)).Items
}
