package faults_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/oauth2-proxy/mockoidc"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/localdate"
	"crewsquare/internal/model"
	"crewsquare/internal/testserver"
)

// deployment is everything that a server depends on, each behind a proxy, and a company.
// The company's own clients call an in-process server on the same database, which no fault
// reaches and which runs no background task: tests set up and inspect through it.
type deployment struct {
	*testserver.Company
	t                               *testing.T
	mailbox                         *testserver.Mailbox
	postgres, redis, smtp, provider *proxy
	settings                        map[string]string
	location                        *time.Location
}

func newDeployment(t *testing.T) *deployment {
	mailbox := testserver.NewMailbox(t)
	server := testserver.New(t, mailbox.Configure)
	server.SetTime(time.Now().Format(time.RFC3339))
	provider, err := mockoidc.Run()
	require.NoError(t, err)
	t.Cleanup(func() { _ = provider.Shutdown() })

	postgres := lo.Must(pgconn.ParseConfig(server.Config.DatabaseURL))
	postgresNetwork, postgresAddress := pgconn.NetworkAddress(postgres.Host, postgres.Port)
	d := &deployment{
		Company: server.CreateCompany(), t: t, mailbox: mailbox,
		postgres: newProxy(t, postgresNetwork, postgresAddress),
		redis:    newProxy(t, "tcp", lo.Must(url.Parse(server.Config.RedisURL)).Host),
		smtp:     newProxy(t, "tcp", lo.Must(url.Parse(server.Config.SMTPURL)).Host),
		provider: newProxy(t, "tcp", provider.Server.Addr),
	}
	provider.Server.Addr = d.provider.address // mockoidc builds its issuer and endpoints from this.
	d.settings = map[string]string{
		"DATABASE_URL":       routeThrough(d.postgres, server.Config.DatabaseURL),
		"REDIS_URL":          routeThrough(d.redis, server.Config.RedisURL),
		"SMTP_URL":           routeThrough(d.smtp, server.Config.SMTPURL),
		"MAIL_FROM":          server.Config.MailFrom,
		"LISTEN_ADDRESS":     "127.0.0.1:0",
		"JWT_SECRET":         server.Config.JWTSecret,
		"OIDC_ISSUER_URL":    provider.Issuer(),
		"OIDC_CLIENT_ID":     provider.ClientID,
		"OIDC_CLIENT_SECRET": provider.ClientSecret,
		"APP_REDIRECT_URIS":  server.Config.AppRedirectURIs[0],
		"STORAGE_DIRECTORY":  server.Config.StorageDirectory,
	}
	d.moveToZoneAfterMidnight()
	return d
}

func routeThrough(p *proxy, rawURL string) string {
	address := lo.Must(url.Parse(rawURL))
	address.Host = p.address
	address.RawQuery = lo.OmitByKeys(address.Query(), []string{"host", "port"}).Encode()
	return address.String()
}

// moveToZoneAfterMidnight picks a zone in which it is now between 02:00 and 03:00, since a
// child process has the real clock. These zones have no daylight saving time.
func (d *deployment) moveToZoneAfterMidnight() {
	hoursBehindUTC := (d.Server.Now().Hour()-2+12)%24 - 12
	d.TimeZone = fmt.Sprintf("Etc/GMT%+d", hoursBehindUTC)
	d.location = lo.Must(localdate.LoadLocation(d.TimeZone))
	require.NoError(d.t, d.Server.DB.Exec("UPDATE companies SET time_zone = ?", d.TimeZone).Error)
}

func (d *deployment) getDate(dayOffset int) localdate.Date {
	return localdate.FromInstant(d.Server.Now(), d.location).AddDays(dayOffset)
}

// getInstant returns the instant that is sinceMidnight into the day dayOffset days from today.
func (d *deployment) getInstant(dayOffset int, sinceMidnight time.Duration) time.Time {
	return d.getDate(dayOffset).StartIn(d.location).Add(sinceMidnight)
}

// startInstance starts a server with the deployment's current settings.
func (d *deployment) startInstance() *instance {
	ingress := newProxy(d.t, "tcp", "")
	serverURL := "http://" + ingress.address
	started := &instance{
		Server: d.Server.Attach(serverURL), t: d.t, ingress: ingress,
		settings: lo.Assign(d.settings, map[string]string{"PUBLIC_URL": serverURL}),
	}
	d.t.Cleanup(func() { d.deleteTaskQueue(started.settings) })
	started.start()
	return started
}

// deleteTaskQueue keeps a developer's Redis from collecting a queue for each test database.
func (d *deployment) deleteTaskQueue(settings map[string]string) {
	d.redis.reconnect()
	inspector := asynq.NewInspector(lo.Must(asynq.ParseRedisURI(settings["REDIS_URL"])))
	defer inspector.Close()
	// It fails if no task was ever enqueued.
	_ = inspector.DeleteQueue("crewsquare:"+lo.Must(pgconn.ParseConfig(settings["DATABASE_URL"])).Database, true)
}

const jobTitle = "Fit worktops"

// assignJob creates tomorrow's assignment for the field user through client, which sends them a notice.
func (d *deployment) assignJob(client *testserver.Client) {
	workOrder := d.CreateWorkOrder(func(row *model.WorkOrder) { row.Title = jobTitle })
	client.Post("/assignments", testserver.JSON{
		"id": uuid.New(), "workOrderId": workOrder.ID, "employeeId": d.Field.ID, "confirmOverlap": true,
		"start": d.getInstant(1, 9*time.Hour), "end": d.getInstant(1, 12*time.Hour),
	}).RequireStatus(http.StatusCreated)
}

// inviteEmployee creates an employee through client, which queues an email, and returns their address.
func inviteEmployee(client *testserver.Client) string {
	email := uuid.NewString() + "@example.com"
	client.Post("/employees", testserver.JSON{"id": uuid.New(), "name": "Jess Tran", "email": email, "role": "field", "hourlyRate": "20"}).
		RequireStatus(http.StatusCreated)
	return email
}

// waitForEmails waits until no email is pending, and returns the recipient of each message that arrived.
func (d *deployment) waitForEmails() []string {
	d.waitForNoRows("emails WHERE status = 'pending'")
	return lo.Map(d.mailbox.ListMessages(), func(message testserver.Message, _ int) string { return message.Recipient })
}

func (d *deployment) waitForNoRows(tableAndCondition string) {
	testserver.WaitUntil(d.t, "there are no "+tableAndCondition, func() (isEmpty bool) {
		require.NoError(d.t, d.Server.DB.Raw("SELECT NOT EXISTS (SELECT 1 FROM "+tableAndCondition+")").Scan(&isEmpty).Error)
		return isEmpty
	})
}

// lockEmployees makes every timer write wait until the returned function is called.
func (d *deployment) lockEmployees() (unlock func()) {
	tx := d.Server.DB.Begin()
	d.t.Cleanup(func() { tx.Rollback() })
	require.NoError(d.t, tx.Exec("SELECT 1 FROM employees FOR NO KEY UPDATE").Error)
	return func() { require.NoError(d.t, tx.Commit().Error) }
}
