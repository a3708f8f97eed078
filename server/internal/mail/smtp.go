package mail

import (
	"bytes"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"

	gomail "github.com/wneessen/go-mail"

	"crewsquare/internal/model"
)

// Sender delivers the outbox to one SMTP server.
type Sender struct {
	host    string
	options []gomail.Option
	from    *netmail.Address
}

// NewSender reads SMTP_URL, as smtp://user:password@host:587 or smtps://user:password@host:465, and MAIL_FROM.
func NewSender(smtpURL, mailFrom string) (*Sender, error) {
	from, err := netmail.ParseAddress(mailFrom)
	if err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	// The parse error would print the password.
	server, err := url.Parse(smtpURL)
	if err != nil || server.Hostname() == "" || server.Scheme != "smtp" && server.Scheme != "smtps" {
		return nil, errors.New("SMTP_URL is not an smtp:// or smtps:// URL")
	}
	if server.User == nil && strings.Contains(smtpURL, "@") {
		return nil, errors.New("SMTP_URL has a user or password with /, ? or #; write them as %2F, %3F and %23")
	}

	var options []gomail.Option
	switch {
	case server.Scheme == "smtps":
		options = append(options, gomail.WithSSLPort(false))
	case server.Hostname() == "localhost" || net.ParseIP(server.Hostname()).IsLoopback():
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPortPolicy(gomail.TLSMandatory))
	}
	if port, err := strconv.Atoi(server.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, ok := server.User.Password(); ok {
		// Left to choose, go-mail prefers NTLM and CRAM-MD5, which a server can advertise without being able to
		// check every account with them. TLS is required above except on loopback, of which go-mail knows only localhost.
		options = append(options, gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlainNoEnc, gomail.SMTPAuthLoginNoEnc),
			gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}
	return &Sender{host: server.Hostname(), options: options, from: from}, nil
}

func (s *Sender) buildMessage(email model.Email) (*gomail.Msg, error) {
	message := gomail.NewMsg()
	message.FromMailAddress(&netmail.Address{Name: joinLines(email.SenderName), Address: s.from.Address})
	if err := message.To(email.Recipient); err != nil {
		return nil, err
	}
	if replyTo, err := netmail.ParseAddress(email.ReplyTo); err == nil {
		message.ReplyToMailAddress(replyTo)
	}
	// A stable Message-ID lets the recipient's server drop a copy that is sent again after a crash.
	message.SetMessageIDWithValue(email.ID.String() + s.from.Address[strings.LastIndex(s.from.Address, "@"):])
	message.Subject(joinLines(email.Subject))
	message.SetBodyString(gomail.TypeTextPlain, email.Body)
	if email.AttachmentName == "" {
		return message, nil
	}
	return message, message.AttachReader(joinLines(email.AttachmentName), bytes.NewReader(email.Attachment))
}

// joinLines keeps users' text on one header line.
func joinLines(text string) string { return strings.Join(strings.Fields(text), " ") }
