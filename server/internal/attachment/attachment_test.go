package attachment_test

import (
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"crewsquare/internal/config"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

var pdfContent = []byte("%PDF-1.4\nelevations")

// fixture is a work order and the form of an attachment to it.
type fixture struct {
	*testserver.Company
	workOrder model.WorkOrder
	fields    map[string]string
}

func newFixture(t *testing.T, configure ...func(*config.Config)) fixture {
	company := testserver.New(t, configure...).CreateCompany()
	workOrder := company.CreateWorkOrder()
	return fixture{company, workOrder, map[string]string{"id": uuid.NewString(), "workOrderId": workOrder.ID.String()}}
}

func (f fixture) upload(fileName string, content []byte) testserver.Response {
	return f.Office.Upload("/attachments", f.fields, fileName, content)
}

func (f fixture) attachPDF() openapi.Attachment {
	return testserver.Decode[openapi.Attachment](f.upload("Elevations.pdf", pdfContent))
}

func (f fixture) listStoredPaths() []string {
	return lo.Must(filepath.Glob(filepath.Join(f.Server.Config.StorageDirectory, "*", "*")))
}

func (f fixture) assignField(edit ...func(*model.Assignment)) {
	f.CreateAssignment(f.Field, f.workOrder, "2026-06-16T09:00:00-04:00", "2026-06-16T12:00:00-04:00", edit...)
}

func TestCrewDownloadsTheUploadedContent(t *testing.T) {
	f := newFixture(t)
	f.assignField()

	actual := f.Field.Get(f.attachPDF().FileURL).RequireStatus(http.StatusOK)

	assert.Equal(t, pdfContent, actual.Body)
	assert.Equal(t, "application/pdf", actual.Header.Get("Content-Type"))
}

func TestBrowserDoesNotRenderADownload(t *testing.T) {
	f := newFixture(t)
	attachment := testserver.Decode[openapi.Attachment](f.upload("Café plan.html", []byte("<html><script></script></html>")))

	actual := f.Office.Get(attachment.FileURL).Header

	assert.Equal(t, "attachment; filename*=utf-8''Caf%C3%A9%20plan.html", actual.Get("Content-Disposition"))
	assert.Equal(t, "nosniff", actual.Get("X-Content-Type-Options"))
}

func TestUnassignedFieldUserCannotReadAnAttachment(t *testing.T) {
	f := newFixture(t)
	attachment := f.attachPDF()
	f.assignField(testserver.CancelAssignment)
	sibling := f.CreateWorkOrder(testserver.SetProject(f.workOrder.ProjectID))
	f.CreateAssignment(f.Field, sibling, "2026-06-17T09:00:00-04:00", "2026-06-17T12:00:00-04:00")

	f.Field.Get(attachment.FileURL).RequireProblem(http.StatusForbidden, "forbidden")
	f.Field.Get("/attachments/"+attachment.ID.String()).RequireProblem(http.StatusForbidden, "forbidden")
	assert.Empty(t, testserver.Decode[openapi.AttachmentList](f.Field.Get("/attachments")).Items)
}

func TestAnotherCompanysFileIsNotFound(t *testing.T) {
	f := newFixture(t)

	f.Server.CreateCompany().Admin.Get(f.attachPDF().FileURL).RequireProblem(http.StatusNotFound, "not_found")
}

func TestAttachmentIsListedWithItsWorkOrder(t *testing.T) {
	f := newFixture(t)
	expected := []openapi.Attachment{f.attachPDF()}

	assert.Equal(t, expected, *testserver.Decode[openapi.WorkOrder](f.Office.Get("/work-orders/" + f.fields["workOrderId"])).Attachments)
	assert.Equal(t, expected, testserver.Decode[openapi.AttachmentList](f.Office.Get("/attachments?workOrderId="+f.fields["workOrderId"])).Items)
}

func TestScanRemovesTheContentOfADeletedAttachment(t *testing.T) {
	f := newFixture(t)
	f.Office.Delete("/attachments/" + f.attachPDF().ID.String()).RequireStatus(http.StatusNoContent)

	f.Server.RunScans()

	assert.Empty(t, f.listStoredPaths())
}

func TestScanRemovesTheContentOfADeletedProject(t *testing.T) {
	f := newFixture(t)
	f.attachPDF()
	f.Admin.Delete("/projects/" + f.workOrder.ProjectID.String()).RequireStatus(http.StatusOK)

	f.Server.RunScans()

	assert.Empty(t, f.listStoredPaths())
}

func TestArchivedWorkOrderKeepsItsContent(t *testing.T) {
	f := newFixture(t)
	attachment := f.attachPDF()
	f.assignField()
	f.Office.Delete("/work-orders/" + f.fields["workOrderId"]).RequireStatus(http.StatusOK)

	f.Server.AdvanceTime(48 * time.Hour)
	f.Server.RunScans()

	assert.Equal(t, pdfContent, f.Office.Get(attachment.FileURL).Body)
}
