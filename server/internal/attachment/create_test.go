package attachment_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/config"
	"crewsquare/internal/openapi"
	"crewsquare/internal/storage"
	"crewsquare/internal/testserver"
)

func TestTypeComesFromTheContent(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "application/pdf", testserver.Decode[openapi.Attachment](f.upload("photo.jpg", pdfContent)).MimeType)
}

func TestStoredNameIsGenerated(t *testing.T) {
	f := newFixture(t)

	f.attachPDF()

	require.Len(t, f.listStoredPaths(), 1)
	assert.NoError(t, uuid.Validate(filepath.Base(f.listStoredPaths()[0])))
}

func TestFileNameFieldReplacesThePartsName(t *testing.T) {
	f := newFixture(t)
	f.fields["fileName"] = "../Plan für Küche.pdf"

	assert.Equal(t, "Plan für Küche.pdf", f.attachPDF().FileName)
}

func TestReplayedUploadStoresOneCopy(t *testing.T) {
	f := newFixture(t)

	statuses := testserver.RunConcurrently(2, func(int) int { return f.upload("Elevations.pdf", pdfContent).Status })

	assert.Equal(t, []int{http.StatusCreated, http.StatusCreated}, statuses)
	assert.Len(t, f.listStoredPaths(), 1)
}

func TestFileOfExactlyTheLimitIsAccepted(t *testing.T) {
	f := newFixture(t)

	actual := testserver.Decode[openapi.Attachment](f.upload("scan.bin", make([]byte, storage.MaxFileBytes)))

	assert.EqualValues(t, storage.MaxFileBytes, actual.SizeBytes)
}

func TestFileOverTheLimitIsRefusedAndNotStored(t *testing.T) {
	f := newFixture(t)

	actual := f.upload("scan.bin", make([]byte, storage.MaxFileBytes+1)).RequireFieldError("file", "file_too_large")

	assert.EqualValues(t, storage.MaxFileBytes, *actual.Limit)
	assert.Empty(t, f.listStoredPaths())
}

func TestEmptyFileIsRefused(t *testing.T) {
	newFixture(t).upload("empty.txt", nil).RequireFieldError("file", "file_empty")
}

func TestMissingIDIsNamed(t *testing.T) {
	f := newFixture(t)
	delete(f.fields, "id")

	f.upload("Elevations.pdf", pdfContent).RequireFieldError("id", "required")
}

func TestMissingFileIsNamed(t *testing.T) {
	f := newFixture(t)
	body := "--edge\r\nContent-Disposition: form-data; name=\"id\"\r\n\r\n" + f.fields["id"] + "\r\n--edge--"

	f.Office.Send(http.MethodPost, "/attachments", "multipart/form-data; boundary=edge", []byte(body)).RequireFieldError("file", "required")
}

func TestUploadToAnotherCompanyStoresNothing(t *testing.T) {
	f := newFixture(t)
	f.fields["workOrderId"] = f.Server.CreateCompany().CreateWorkOrder().ID.String()

	f.upload("Elevations.pdf", pdfContent).RequireProblem(http.StatusNotFound, "not_found")

	assert.Empty(t, f.listStoredPaths())
}

func TestTruncatedFormStoresNothing(t *testing.T) {
	f := newFixture(t)
	body := "--edge\r\nContent-Disposition: form-data; name=\"file\"; filename=\"a.pdf\"\r\n\r\n%PDF-1.4"

	f.Office.Send(http.MethodPost, "/attachments", "multipart/form-data; boundary=edge", []byte(body)).
		RequireProblem(http.StatusBadRequest, "invalid_input")

	assert.Empty(t, f.listStoredPaths())
}

func TestUploadToUnwritableStorageCanBeRetried(t *testing.T) {
	// A regular file blocks the directory even for root, which ignores permissions.
	blockedPath := filepath.Join(t.TempDir(), "uploads")
	require.NoError(t, os.WriteFile(blockedPath, nil, 0o600))
	f := newFixture(t, func(settings *config.Config) { settings.StorageDirectory = blockedPath })

	f.upload("Elevations.pdf", pdfContent).RequireProblem(http.StatusServiceUnavailable, "unavailable")
	assert.Zero(t, f.Server.CountRows("files"))

	require.NoError(t, os.Remove(blockedPath))
	assert.Equal(t, pdfContent, f.Office.Get(f.attachPDF().FileURL).Body)
}
