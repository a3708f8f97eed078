package testserver

import (
	"io"
	"net"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"crewsquare/internal/config"
)

// Mailbox is an SMTP server on loopback that keeps what it receives.
type Mailbox struct {
	address string

	mutex     sync.Mutex
	messages  []Message
	replyCode int
}

// Message is a received email. Source is the whole MIME message.
type Message struct {
	Recipient string
	Source    string
}

// NewMailbox starts a Mailbox. Pass its Configure method to New.
func NewMailbox(t testing.TB) *Mailbox {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	mailbox := &Mailbox{address: listener.Addr().String()}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mailbox: mailbox}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return mailbox
}

// Configure makes a server send its mail here.
func (m *Mailbox) Configure(settings *config.Config) {
	settings.SMTPURL = "smtp://" + m.address
	settings.MailFrom = "crewsquare@example.com"
}

// RejectRecipients answers every recipient with an SMTP error code; 0 accepts them again.
func (m *Mailbox) RejectRecipients(replyCode int) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.replyCode = replyCode
}

// ListMessages returns the messages in order of arrival.
func (m *Mailbox) ListMessages() []Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.messages)
}

type smtpSession struct {
	mailbox   *Mailbox
	recipient string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.mailbox.mutex.Lock()
	defer s.mailbox.mutex.Unlock()
	if s.mailbox.replyCode != 0 {
		return &smtp.SMTPError{Code: s.mailbox.replyCode, Message: "recipient rejected"}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	source, err := io.ReadAll(reader)
	s.mailbox.mutex.Lock()
	defer s.mailbox.mutex.Unlock()
	s.mailbox.messages = append(s.mailbox.messages, Message{Recipient: s.recipient, Source: string(source)})
	return err
}
