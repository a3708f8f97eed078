package faults_test

import (
	"fmt"
	"net/http"
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

// readBackupScripts returns the two shell blocks of the manual's section.
func readBackupScripts(t *testing.T) (backupScript, restoreScript string) {
	_, section, _ := strings.Cut(string(lo.Must(os.ReadFile("../../../docs/operations.md"))), "## Backup and restore")
	section, _, _ = strings.Cut(section, "\n## ")
	blocks := regexp.MustCompile("(?s)```sh\n(.*?)```").FindAllStringSubmatch(section, -1)
	require.Len(t, blocks, 2)
	return blocks[0][1], blocks[1][1]
}

// storeRecords creates time, a notice, a signed document and a file, and returns the paths that read them.
func (d *deployment) storeRecords(client *testserver.Client) (paths []string) {
	workOrder := d.CreateWorkOrder()
	d.CreateContact(func(row *model.Contact) { row.Name = "Zoë Müller" })
	d.CreateTimeEntry(d.Field, workOrder, "2026-06-15T08:00:00Z", "2026-06-15T18:00:00Z")
	d.assignJob(client)
	documentID, fileID := uuid.NewString(), uuid.NewString()
	client.Post("/documents", testserver.JSON{"id": documentID, "projectId": workOrder.ProjectID, "title": "Handover", "body": "Done"}).
		RequireStatus(http.StatusCreated)
	client.Post("/documents/"+documentID+"/request-signature", nil).RequireStatus(http.StatusOK)
	client.Post("/documents/"+documentID+"/signatures", testserver.JSON{
		"id": uuid.New(), "documentVersion": 1, "signerName": "Zoë Müller", "signedAt": d.Server.Now(),
		"strokesSvg": `<svg viewBox="0 0 300 100"><path d="M10 80L120 30"/></svg>`,
	}).RequireStatus(http.StatusCreated)
	client.Upload("/attachments", map[string]string{"id": fileID, "workOrderId": workOrder.ID.String()}, "plan.txt", []byte("plan")).
		RequireStatus(http.StatusCreated)
	return []string{"/contacts?search=zoe", "/reports?from=2026-06-15&to=2026-06-15", "/documents/" + documentID, "/signatures", "/files/" + fileID}
}

func readBodies(client *testserver.Client, paths []string) []string {
	return lo.Map(paths, func(path string, _ int) string { return string(client.Get(path).RequireStatus(http.StatusOK).Body) })
}

func TestDocumentedBackupRestoresToAWorkingServer(t *testing.T) {
	d := newDeployment(t)
	original := d.startInstance()
	paths := d.storeRecords(original.getClient(d.Admin))
	expected := readBodies(original.getClient(d.Admin), paths)
	backupScript, restoreScript := readBackupScripts(t)
	changeDirectory := fmt.Sprintf("cd '%s'\n", t.TempDir())

	runCommand(t, d.settings, "sh", "-ec", changeDirectory+backupScript)
	original.kill()
	d.settings["DATABASE_URL"], d.settings["STORAGE_DIRECTORY"] = testserver.CreateEmptyDatabase(t), t.TempDir()
	runCommand(t, d.settings, "sh", "-ec", changeDirectory+restoreScript)
	restored := d.startInstance()

	assert.Equal(t, expected, readBodies(restored.getClient(d.Admin), paths))
	// A new notice follows the restored one only if the backup kept the sequences.
	assignment := testserver.Decode[openapi.AssignmentList](restored.getClient(d.Admin).Get("/assignments")).Items[0]
	restored.getClient(d.Admin).Delete("/assignments/" + assignment.ID.String()).RequireStatus(http.StatusNoContent)
	notices := testserver.Decode[openapi.NotificationList](restored.getClient(d.Field).Get("/notifications")).Items
	require.Len(t, notices, 2)
	assert.Contains(t, notices[1].Text, "New job")
}

func TestDocumentedDeploymentWorksOutsideTheCheckout(t *testing.T) {
	d := newDeployment(t)
	d.settings["DATABASE_URL"] = testserver.CreateEmptyDatabase(t)
	binaryPath := getBinaryPath(t)
	runCommand(t, d.settings, binaryPath, "migrate")
	// The address is that of mockoidc's default account.
	runCommand(t, d.settings, binaryPath, "create-company", "--company-name", "Cedar & Stone", "--time-zone", "America/Los_Angeles",
		"--admin-name", "Jane Doe", "--admin-email", "jane.doe@example.com")
	server := d.startInstance()

	admin := server.signIn()

	contactID, quoteID := uuid.NewString(), uuid.NewString()
	admin.Post("/contacts", testserver.JSON{"id": contactID, "name": "Zoë Müller", "type": "client"}).RequireStatus(http.StatusCreated)
	admin.Post("/quotes", testserver.JSON{"id": quoteID, "contactId": contactID}).RequireStatus(http.StatusCreated)
	assert.Contains(t, string(admin.Get("/quotes/"+quoteID+"/pdf").RequireStatus(http.StatusOK).Body), "/FontFile2")
}
