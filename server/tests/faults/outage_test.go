package faults_test

import (
	"net/http"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"crewsquare/internal/notification"
	"crewsquare/internal/testserver"
)

func TestRequestsGet503WhilePostgresIsDownAndSucceedAfterwards(t *testing.T) {
	d := newDeployment(t)
	admin := d.startInstance().getClient(d.Admin)
	admin.Get("/me").RequireStatus(http.StatusOK)

	d.postgres.disconnect()
	for _, path := range []string{"/me", "/health", "/jobs"} {
		admin.Get(path).RequireProblem(http.StatusServiceUnavailable, "unavailable")
	}
	d.postgres.reconnect()

	testserver.WaitUntil(t, "a request succeeds", func() bool { return admin.Get("/me").Status == http.StatusOK })
}

func TestServerExitsIfPostgresIsDownAtTheStart(t *testing.T) {
	d := newDeployment(t)
	d.postgres.disconnect()
	d.settings["PUBLIC_URL"] = "http://127.0.0.1"

	output, err := newCommand(t, d.settings, getBinaryPath(t), "serve").CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "connect to PostgreSQL")
}

func TestNoticeSentWhileAnInstanceIsCutFromPostgresArrivesAfterwards(t *testing.T) {
	d := newDeployment(t)
	socket := d.startInstance().getClient(d.Field).Connect()
	require.NoError(t, socket.WriteJSON(testserver.JSON{"type": "ping"}))
	socket.WaitForFrame("pong") // The socket's first queries have finished.

	d.postgres.disconnect()
	d.assignJob(d.Office.Client)
	d.postgres.reconnect()

	assert.Contains(t, socket.WaitForFrame("notification").Notification.Text, jobTitle)
}

func TestRequestsAndNoticesWorkWithRedisDownFromTheStart(t *testing.T) {
	d := newDeployment(t)
	d.redis.disconnect()
	server := d.startInstance()
	socket := server.getClient(d.Field).Connect()

	d.assignJob(server.getClient(d.Office))

	assert.Contains(t, socket.WaitForFrame("notification").Notification.Text, jobTitle)
	server.requestShutdown()
	server.requireCleanExit()
}

func TestTimersCatchUpWhenRedisComesUpAfterTheStart(t *testing.T) {
	d := newDeployment(t)
	expected := d.startOverdueTimers()
	d.redis.disconnect()
	server := d.startInstance()
	testserver.WaitUntil(t, "the server logs the outage", func() bool { return strings.Contains(server.readLog(), "asynq") })

	d.redis.reconnect()

	assert.Equal(t, expected, d.waitForTimers())
}

func TestEmailCatchesUpAfterARedisOutage(t *testing.T) {
	d := newDeployment(t)
	server := d.startInstance()
	admin := server.getClient(d.Admin)
	first := inviteEmployee(admin)
	d.waitForEmails()

	d.redis.disconnect()
	second := inviteEmployee(admin)
	testserver.WaitUntil(t, "the server logs the outage", func() bool { return strings.Contains(server.readLog(), "asynq") })
	d.redis.reconnect()

	assert.Equal(t, []string{first, second}, d.waitForEmails())
}

func TestEmailIsSentOnceAfterAnSMTPOutage(t *testing.T) {
	d := newDeployment(t)
	d.smtp.disconnect()
	expected := inviteEmployee(d.startInstance().getClient(d.Admin))
	d.waitForNoRows("emails WHERE attempt_count = 0")

	d.smtp.reconnect()
	require.NoError(t, d.Server.DB.Exec("UPDATE emails SET next_attempt_at = created_at").Error) // Skips the retry delay.

	assert.Equal(t, []string{expected}, d.waitForEmails())
}

func TestUploadGets503WhileStorageIsUnwritableAndItsRetryIsStored(t *testing.T) {
	d := newDeployment(t)
	office := d.startInstance().getClient(d.Office)
	fields := map[string]string{"id": uuid.NewString(), "workOrderId": d.CreateWorkOrder().ID.String()}
	directory := d.settings["STORAGE_DIRECTORY"]

	// Permission bits would not stop root; a file at the directory's path does.
	require.NoError(t, os.Remove(directory))
	require.NoError(t, os.WriteFile(directory, nil, 0o600))
	problem := office.Upload("/attachments", fields, "plan.txt", []byte("plan")).RequireProblem(http.StatusServiceUnavailable, "unavailable")
	assert.NotContains(t, problem["detail"], directory)
	assert.Zero(t, d.Server.CountRows("files"))
	require.NoError(t, os.Remove(directory))
	require.NoError(t, os.Mkdir(directory, 0o700))

	office.Upload("/attachments", fields, "plan.txt", []byte("plan")).RequireStatus(http.StatusCreated)
	assert.Equal(t, "plan", string(office.Get("/files/"+fields["id"]).Body))
}

func TestDownloadGets503WhileStorageIsUnreadable(t *testing.T) {
	d := newDeployment(t)
	office := d.startInstance().getClient(d.Office)
	fields := map[string]string{"id": uuid.NewString(), "workOrderId": d.CreateWorkOrder().ID.String()}
	office.Upload("/attachments", fields, "plan.txt", []byte("plan")).RequireStatus(http.StatusCreated)

	require.NoError(t, os.RemoveAll(d.settings["STORAGE_DIRECTORY"]))

	office.Get("/files/"+fields["id"]).RequireProblem(http.StatusServiceUnavailable, "unavailable")
}

const codeVerifier = "the-code-verifier-that-only-the-phone-knows-0123456789"

var loginPath = "/auth/login?redirectUri=crewsquare://auth/callback&state=state&codeChallenge=" + oauth2.S256ChallengeFromVerifier(codeVerifier)

// followRedirects requests address and the redirectCount-1 addresses after it, and returns the last Location.
func followRedirects(t *testing.T, address string, redirectCount int) *url.URL {
	for range redirectCount {
		response, err := http.DefaultTransport.RoundTrip(lo.Must(http.NewRequestWithContext(t.Context(), http.MethodGet, address, nil)))
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		require.Equal(t, http.StatusFound, response.StatusCode)
		address = response.Header.Get("Location")
	}
	return lo.Must(url.Parse(address))
}

// signIn goes through the provider as its default account.
func (i *instance) signIn() *testserver.Client {
	code := followRedirects(i.t, i.URL+loginPath, 3).Query().Get("code")
	response := i.NewClient("").Post("/auth/token", testserver.JSON{"code": code, "codeVerifier": codeVerifier})
	return i.NewClient(testserver.Decode[struct{ Token string }](response).Token)
}

func TestOnlySignInFailsWhileTheIdentityProviderIsDown(t *testing.T) {
	d := newDeployment(t)
	d.provider.disconnect()
	server := d.startInstance()

	server.getClient(d.Field).Get("/jobs").RequireStatus(http.StatusOK)
	assert.Equal(t, "provider_unavailable", followRedirects(t, server.URL+loginPath, 1).Query().Get("error"))

	d.provider.reconnect()
	server.signIn().Get("/me").RequireProblem(http.StatusNotFound, "account_not_linked")
}

func TestSignInReturnsToTheAppWhenTheIdentityProviderFailsMidway(t *testing.T) {
	d := newDeployment(t)
	callbackURL := followRedirects(t, d.startInstance().URL+loginPath, 2)

	d.provider.disconnect()

	assert.Equal(t, "provider_unavailable", followRedirects(t, callbackURL.String(), 1).Query().Get("error"))
}

func TestSocketThatStopsReadingDelaysNobodyAndIsClosed(t *testing.T) {
	d := newDeployment(t)
	server := d.startInstance()
	stalledSocket, fieldSocket := server.getClient(d.Office).Connect(), server.getClient(d.Field).Connect()

	// More than the TCP buffers on the way can hold.
	backlog := lo.RepeatBy(32, func(int) notification.Draft {
		return notification.Draft{EmployeeID: d.Office.ID, Type: "backlog", Text: strings.Repeat("a", 1<<20)}
	})
	lo.Must(notification.Create(d.Server.DB, d.ID, backlog...))
	stalledSocket.WaitForFrame("notification")
	d.assignJob(server.getClient(d.Admin))

	assert.Contains(t, fieldSocket.WaitForFrame("notification").Notification.Text, jobTitle)
	testserver.WaitUntil(t, "the server closes the stalled socket", func() bool {
		return stalledSocket.WriteJSON(testserver.JSON{"type": "ping"}) != nil
	})
}
