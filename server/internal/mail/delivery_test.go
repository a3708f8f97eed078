package mail_test

import (
	"mime"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/mail"
	"crewsquare/internal/model"
	"crewsquare/internal/openapi"
	"crewsquare/internal/testserver"
)

// outboxFixture is a company with one email waiting to be sent.
type outboxFixture struct {
	*testserver.Server
	company *testserver.Company
	mailbox *testserver.Mailbox
}

func newOutboxFixture(t *testing.T, subject string) outboxFixture {
	mailbox := testserver.NewMailbox(t)
	server := testserver.New(t, mailbox.Configure)
	company := server.CreateCompany()
	err := mail.Enqueue(server.DB, company.Company, model.Email{
		ReferenceID: &company.ID, Recipient: "dana@example.com", Subject: subject, Body: "Hello",
		AttachmentName: "Q-0001.pdf", Attachment: []byte("%PDF"),
	})
	require.NoError(t, err)
	return outboxFixture{Server: server, company: company, mailbox: mailbox}
}

func (f outboxFixture) getStatus() openapi.EmailStatus {
	return testserver.Decode[openapi.EmailList](f.company.Office.Get("/emails?referenceId=" + f.company.ID.String())).Items[0].Status
}

func TestEmailIsSentWithItsAttachment(t *testing.T) {
	fixture := newOutboxFixture(t, "Your quote")

	fixture.RunScans()

	assert.Equal(t, openapi.EmailStatusSent, fixture.getStatus())
	assert.Contains(t, fixture.mailbox.ListMessages()[0].Source, `filename="Q-0001.pdf"`)
}

func TestLineBreaksInASubjectAddNoHeader(t *testing.T) {
	fixture := newOutboxFixture(t, "Küche\r\nBcc: other@example.com")

	fixture.RunScans()

	header := lo.Must(netmail.ReadMessage(strings.NewReader(fixture.mailbox.ListMessages()[0].Source))).Header
	assert.Equal(t, "Küche Bcc: other@example.com", lo.Must(new(mime.WordDecoder).DecodeHeader(header.Get("Subject"))))
	assert.Empty(t, header.Get("Bcc"))
}

func TestTemporaryRefusalIsRetried(t *testing.T) {
	fixture := newOutboxFixture(t, "Your quote")
	fixture.mailbox.RejectRecipients(451)
	fixture.RunScans()
	require.Equal(t, openapi.EmailStatusPending, fixture.getStatus())

	fixture.mailbox.RejectRecipients(0)
	fixture.AdvanceTime(time.Minute)
	fixture.RunScans()

	assert.Equal(t, openapi.EmailStatusSent, fixture.getStatus())
}

func TestPermanentRefusalFailsAtOnce(t *testing.T) {
	fixture := newOutboxFixture(t, "Your quote")
	fixture.mailbox.RejectRecipients(550)

	fixture.RunScans()

	assert.Equal(t, openapi.EmailStatusFailed, fixture.getStatus())
}

func TestRetriesEndAfterADay(t *testing.T) {
	fixture := newOutboxFixture(t, "Your quote")
	fixture.mailbox.RejectRecipients(451)

	fixture.AdvanceTime(25 * time.Hour)
	fixture.RunScans()

	assert.Equal(t, openapi.EmailStatusFailed, fixture.getStatus())
}
