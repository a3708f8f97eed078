package notification_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/notification"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func notifyFieldUser(t *testing.T, company *testserver.Company, texts ...string) {
	for _, text := range texts {
		_, err := notification.Create(company.Server.DB, company.ID, notification.Draft{EmployeeID: company.Field.ID, Type: "test", Text: text})
		require.NoError(t, err)
	}
}

func listNotices(user *testserver.User) openapi.NotificationList {
	return testserver.Decode[openapi.NotificationList](user.Get("/notifications"))
}

func markRead(user *testserver.User, notice openapi.Notification) {
	user.Post("/notifications/read", testserver.JSON{"throughSequence": notice.Sequence}).RequireStatus(http.StatusNoContent)
}

func TestOfficeNoticeGoesToOfficeUsersAndAdmins(t *testing.T) {
	company := testserver.New(t).CreateCompany()

	require.NoError(t, notification.CreateForOffice(company.Server.DB, company.ID, notification.Draft{Type: "test", Text: "Signed"}))

	assert.Equal(t, []string{"Signed"}, company.Admin.ListNoticeTexts())
	assert.Equal(t, []string{"Signed"}, company.Office.ListNoticeTexts())
	assert.Empty(t, company.Field.ListNoticeTexts())
}

func TestMarkReadLeavesLaterNoticesUnread(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	notifyFieldUser(t, company, "First", "Second", "Third")

	markRead(company.Field, listNotices(company.Field).Items[1])

	assert.EqualValues(t, 1, listNotices(company.Field).UnreadCount)
}

func TestMarkReadLeavesNoticesBeforeFromSequenceUnread(t *testing.T) {
	company := testserver.New(t).CreateCompany()
	notifyFieldUser(t, company, "First", "Second", "Third")
	sequence := listNotices(company.Field).Items[0].Sequence

	company.Field.Post("/notifications/read", testserver.JSON{"fromSequence": sequence, "throughSequence": sequence}).
		RequireStatus(http.StatusNoContent)

	assert.EqualValues(t, 2, listNotices(company.Field).UnreadCount)
}

func TestNoticeIsNotEmailedBeforeTheConfirmationTimeout(t *testing.T) {
	mailbox := testserver.NewMailbox(t)
	server := testserver.New(t, mailbox.Configure)
	notifyFieldUser(t, server.CreateCompany(), "New job: Fit units")

	server.AdvanceTime(44 * time.Second)
	server.RunScans()

	assert.Empty(t, mailbox.ListMessages())
}

func TestUndeliveredNoticesGoOutOnceInOneEmail(t *testing.T) {
	mailbox := testserver.NewMailbox(t)
	server := testserver.New(t, mailbox.Configure)
	company := server.CreateCompany()
	notifyFieldUser(t, company, "New job: Fit units", "New job: Hang doors")

	server.AdvanceTime(45 * time.Second)
	testserver.RunConcurrently(2, func(int) bool { server.RunScans(); return true })

	messages := mailbox.ListMessages()
	require.Len(t, messages, 1)
	assert.Equal(t, company.Field.Email, messages[0].Recipient)
	assert.Contains(t, messages[0].Source, "New job: Fit units\r\nNew job: Hang doors")
}

func TestEachEmployeesEmailHasOnlyTheirOwnNotices(t *testing.T) {
	mailbox := testserver.NewMailbox(t)
	server := testserver.New(t, mailbox.Configure)
	company := server.CreateCompany()
	notifyFieldUser(t, company, "New job: Fit units")
	require.NoError(t, notification.CreateForOffice(server.DB, company.ID, notification.Draft{Type: "test", Text: "Handover signed"}))

	server.AdvanceTime(notification.ConfirmationTimeout)
	server.RunScans()

	actual := map[string][]string{}
	for _, message := range mailbox.ListMessages() {
		for _, text := range []string{"Fit units", "Handover signed"} {
			if strings.Contains(message.Source, text) {
				actual[text] = append(actual[text], message.Recipient)
			}
		}
	}
	assert.Equal(t, []string{company.Field.Email}, actual["Fit units"])
	assert.ElementsMatch(t, []string{company.Admin.Email, company.Office.Email}, actual["Handover signed"])
}

func TestNoticeReadInTheAppIsNotEmailed(t *testing.T) {
	mailbox := testserver.NewMailbox(t)
	server := testserver.New(t, mailbox.Configure)
	company := server.CreateCompany()
	notifyFieldUser(t, company, "New job: Fit units")
	markRead(company.Field, listNotices(company.Field).Items[0])

	server.AdvanceTime(time.Minute)
	server.RunScans()

	assert.Empty(t, mailbox.ListMessages())
}
