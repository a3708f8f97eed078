package document_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func (f fixture) createTemplate(body string) string {
	id := uuid.New()
	f.Office.Post("/document-templates", testserver.JSON{"id": id, "title": "Sign-off: {project}", "body": body}).RequireStatus(http.StatusCreated)
	return "/document-templates/" + id.String()
}

func (f fixture) fillTemplate(body string, project model.Project) openapi.DocumentText {
	return testserver.Decode[openapi.DocumentText](f.Office.Get(f.createTemplate(body) + "/filled?projectId=" + project.ID.String()))
}

func (f fixture) createProjectFor(clientName, address string) model.Project {
	client := f.CreateContact(func(row *model.Contact) { row.Name, row.Address = clientName, address })
	return f.CreateProject(func(row *model.Project) { row.ContactID = client.ID })
}

func TestTemplateIsFilledWithTheProjectsDetails(t *testing.T) {
	f := newFixture(t)

	actual := f.fillTemplate("{Client} at {address}, by {company}", f.project)

	expected := openapi.DocumentText{Title: "Sign-off: Alder Street kitchen", Body: "Dana Whitfield at 418 Alder St, by Cedar Installations"}
	assert.Equal(t, expected, actual)
}

func TestTemplateUsesTheClientsAddressWithoutAWorkOrder(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "7 Elm Ct", f.fillTemplate("{address}", f.createProjectFor("Dana", "7 Elm Ct")).Body)
}

func TestPlaceholderWithNoValueStaysInTheText(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "{address} {color}", f.fillTemplate("{address} {color}", f.createProjectFor("Dana", "")).Body)
}

func TestFilledValueIsNotReadAsAPlaceholder(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "{project} $1", f.fillTemplate("{client}", f.createProjectFor("{project} $1", "")).Body)
}

func TestTemplateIsNotFilledFromAnotherCompanysProject(t *testing.T) {
	f := newFixture(t)
	otherProject := f.Server.CreateCompany().CreateProject()

	f.Office.Get(f.createTemplate("{client}")+"/filled?projectId="+otherProject.ID.String()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestStaleTemplateEditIsRefused(t *testing.T) {
	f := newFixture(t)
	path := f.createTemplate("Original")
	f.Office.Patch(path, testserver.JSON{"version": 1, "body": "First edit"}).RequireStatus(http.StatusOK)

	f.Office.Patch(path, testserver.JSON{"version": 1, "body": "Second edit"}).RequireProblem(http.StatusConflict, "stale_version")

	assert.Equal(t, "First edit", testserver.Decode[openapi.DocumentTemplate](f.Office.Get(path)).Body)
}

func TestDeletedTemplateLeavesTheList(t *testing.T) {
	f := newFixture(t)

	f.Office.Delete(f.createTemplate("Original")).RequireStatus(http.StatusNoContent)

	assert.Empty(t, testserver.Decode[openapi.DocumentTemplateList](f.Office.Get("/document-templates")).Items)
}
