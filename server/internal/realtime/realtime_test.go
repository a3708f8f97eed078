package realtime_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"crewsquare/internal/live"
	"crewsquare/internal/model"
	"crewsquare/internal/notification"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

func notifyUser(t *testing.T, db *gorm.DB, user *testserver.User, text string) {
	_, err := notification.Create(db, user.CompanyID, notification.Draft{EmployeeID: user.ID, Type: "test", Text: text})
	require.NoError(t, err)
}

func readNotice(socket testserver.Socket) openapi.Notification {
	return socket.WaitForFrame("notification").Notification
}

// confirmNotice returns once the server has handled the confirmation, since it answers frames in order.
func confirmNotice(t *testing.T, socket testserver.Socket, notice openapi.Notification) {
	require.NoError(t, socket.WriteJSON(testserver.JSON{"type": "confirm", "ids": []uuid.UUID{notice.ID}}))
	require.NoError(t, socket.WriteJSON(testserver.JSON{"type": "ping"}))
	socket.WaitForFrame("pong")
}

func TestSocketWithAnInvalidTokenIsClosed(t *testing.T) {
	socket := testserver.New(t).OpenSocket(testserver.JSON{"type": "authenticate", "token": "invalid"})

	assert.Equal(t, 4401, socket.WaitForClose())
}

func TestUnconfirmedNoticeIsSentOnceOnASocket(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateCompany().Field
	socket := user.Connect()
	notifyUser(t, server.DB, user, "First")
	require.Equal(t, "First", readNotice(socket).Text)

	notifyUser(t, server.DB, user, "Second")

	assert.Equal(t, "Second", readNotice(socket).Text)
}

func TestNoticeIsSentOnlyToItsEmployee(t *testing.T) {
	server := testserver.New(t)
	company := server.CreateCompany()
	socket := company.Field.Connect()

	notifyUser(t, server.DB, company.Office, "For the office")
	notifyUser(t, server.DB, company.Field, "For the field")

	assert.Equal(t, "For the field", readNotice(socket).Text)
}

func TestNoticeOfARolledBackChangeIsNotSent(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateCompany().Field
	socket := user.Connect()

	require.Error(t, server.DB.Transaction(func(tx *gorm.DB) error {
		notifyUser(t, tx, user, "Rolled back")
		return errors.New("the change failed")
	}))
	notifyUser(t, server.DB, user, "Committed")

	assert.Equal(t, "Committed", readNotice(socket).Text)
}

func TestConfirmationMarksTheNoticeDelivered(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateCompany().Field
	notifyUser(t, server.DB, user, "New job")
	socket := user.Connect()
	notice := readNotice(socket)

	confirmNotice(t, socket, notice)

	assert.NotNil(t, testserver.Reload[model.Notification](server, notice.ID).DeliveredAt)
}

func TestNewDeviceReceivesOnlyUnconfirmedNotices(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateCompany().Field
	notifyUser(t, server.DB, user, "Confirmed")
	notifyUser(t, server.DB, user, "Unconfirmed")
	firstSocket := user.Connect()
	confirmNotice(t, firstSocket, readNotice(firstSocket))

	assert.Equal(t, "Unconfirmed", readNotice(user.Connect()).Text)
}

func TestReconnectionCatchesUpOnNoticesThatAnotherDeviceConfirmed(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateCompany().Field
	tabletSocket := user.Connect()
	notifyUser(t, server.DB, user, "Seen on both")
	lastSeen := readNotice(tabletSocket)
	confirmNotice(t, tabletSocket, lastSeen)
	notifyUser(t, server.DB, user, "Missed")
	confirmNotice(t, tabletSocket, readNotice(tabletSocket))

	phoneSocket := server.OpenSocket(testserver.JSON{"type": "authenticate", "token": user.Token, "afterSequence": lastSeen.Sequence})

	assert.Equal(t, "Missed", readNotice(phoneSocket).Text)
}

func TestOfficeEventReachesOnlyThatCompanysOffice(t *testing.T) {
	server := testserver.New(t)
	company, otherCompany := server.CreateCompany(), server.CreateCompany()
	officeSocket, fieldSocket, otherSocket := company.Office.Connect(), company.Field.Connect(), otherCompany.Office.Connect()

	require.NoError(t, live.PublishToOffice(server.DB, company.ID, live.Quotes))
	for _, companyID := range []uuid.UUID{company.ID, otherCompany.ID} {
		require.NoError(t, live.Publish(server.DB, live.Event{CompanyID: companyID, Topics: []live.Topic{live.Company}, Audience: live.Everyone}))
	}

	assert.Contains(t, officeSocket.WaitForFrame("change").Topics, live.Quotes)
	assert.Equal(t, []live.Topic{live.Company}, fieldSocket.WaitForFrame("change").Topics)
	assert.Equal(t, []live.Topic{live.Company}, otherSocket.WaitForFrame("change").Topics)
}

func TestReadyFrameReportsAChangeMadeBeforeTheConnection(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateCompany().Office
	earlierSocket := user.Connect()
	require.NoError(t, live.PublishToOffice(server.DB, user.CompanyID, live.Contacts))
	earlierSocket.WaitForTopic(live.Contacts)
	time.Sleep(10 * time.Millisecond) // The frame's resolution is 1 ms.
	require.NoError(t, live.PublishToOffice(server.DB, user.CompanyID, live.Quotes))
	earlierSocket.WaitForTopic(live.Quotes)

	ready := server.OpenSocket(testserver.JSON{"type": "authenticate", "token": user.Token}).WaitForFrame("ready")

	assert.Less(t, ready.UnchangedMs[live.Quotes], ready.UnchangedMs[live.Contacts])
}

func TestEventForMoreEmployeesThanOnePayloadHoldsReachesTheLast(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateCompany().Field
	socket := user.Connect()
	event := live.Event{CompanyID: user.CompanyID, Topics: []live.Topic{live.Jobs}}
	for range 500 {
		event.EmployeeIDs = append(event.EmployeeIDs, uuid.New())
	}
	event.EmployeeIDs = append(event.EmployeeIDs, user.ID)

	require.NoError(t, live.Publish(server.DB, event))

	assert.Equal(t, []live.Topic{live.Jobs}, socket.WaitForFrame("change").Topics)
}

func TestNoticeCreatedWhileTheListenerWasDisconnectedIsDelivered(t *testing.T) {
	server := testserver.New(t)
	user := server.CreateCompany().Field
	socket := user.Connect()
	require.NoError(t, server.DB.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND query LIKE 'LISTEN %'`).Error)

	notifyUser(t, server.DB, user, "New job")

	assert.Equal(t, "New job", readNotice(socket).Text)
}
