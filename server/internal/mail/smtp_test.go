package mail

import (
	"context"
	"crypto/tls"
	"net"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"crewsquare/internal/model"
)

func buildURL(scheme, host, password string) string {
	return (&url.URL{Scheme: scheme, Host: host, User: url.UserPassword(username, password)}).String()
}

func sendTestEmail(t *testing.T, smtpURL string, options ...gomail.Option) (isPermanent bool, err error) {
	sender, err := NewSender(smtpURL, "crewsquare@example.com")
	require.NoError(t, err)
	sender.options = append(sender.options, options...)
	return sender.sendEmail(t.Context(), model.Email{Recipient: "dana@example.com", Subject: "Your quote", Body: "Hello"})
}

// redirectDial connects to the server whatever host the URL names.
func (s *submissionServer) redirectDial() gomail.Option {
	return gomail.WithDialContextFunc(func(ctx context.Context, network, _ string) (net.Conn, error) {
		return new(net.Dialer).DialContext(ctx, network, s.address)
	})
}

func (s *submissionServer) trustCertificate() gomail.Option {
	return gomail.WithTLSConfig(&tls.Config{ServerName: remoteHost, RootCAs: s.roots})
}

func TestRemoteServerGetsTheLoginAndMessageAfterSTARTTLS(t *testing.T) {
	for name, mechanisms := range map[string][]string{
		"PLAIN":                   {"PLAIN"},
		"LOGIN":                   {"LOGIN", "XOAUTH2"},
		"unusable NTLM first":     {"NTLM", "LOGIN"},
		"unusable CRAM-MD5 first": {"CRAM-MD5", "PLAIN"},
	} {
		t.Run(name, func(t *testing.T) {
			server := startSubmissionServer(t, startTLS, mechanisms...)

			_, err := sendTestEmail(t, buildURL("smtp", remoteHost, password), server.redirectDial(), server.trustCertificate())

			require.NoError(t, err)
			assert.True(t, <-server.deliveries, "the connection was not encrypted")
		})
	}
}

func TestSMTPSEncryptsFromTheStart(t *testing.T) {
	server := startSubmissionServer(t, implicitTLS, "PLAIN")

	_, err := sendTestEmail(t, buildURL("smtps", server.address, password), server.trustCertificate())

	require.NoError(t, err)
	assert.True(t, <-server.deliveries, "the connection was not encrypted")
}

func TestLoopbackServerGetsTheLoginWithoutTLS(t *testing.T) {
	server := startSubmissionServer(t, noTLS, "PLAIN")

	_, err := sendTestEmail(t, buildURL("smtp", server.address, password))

	require.NoError(t, err)
	assert.Len(t, server.deliveries, 1)
}

func TestLoopbackAddressOtherThanLocalhostGetsTheLoginWithoutTLS(t *testing.T) {
	server := startSubmissionServer(t, noTLS, "CRAM-MD5", "PLAIN")

	_, err := sendTestEmail(t, buildURL("smtp", "127.0.1.1", password), server.redirectDial())

	require.NoError(t, err)
	assert.Len(t, server.deliveries, 1)
}

func TestRemoteServerWithoutSTARTTLSIsRefused(t *testing.T) {
	server := startSubmissionServer(t, noTLS, "PLAIN")

	_, err := sendTestEmail(t, buildURL("smtp", remoteHost, password), server.redirectDial())

	assert.ErrorContains(t, err, "does not support STARTTLS")
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	server := startSubmissionServer(t, startTLS, "PLAIN")

	_, err := sendTestEmail(t, buildURL("smtp", remoteHost, password), server.redirectDial())

	assert.ErrorAs(t, err, new(*tls.CertificateVerificationError))
}

func TestWrongPasswordLeavesTheEmailToBeRetried(t *testing.T) {
	server := startSubmissionServer(t, startTLS, "PLAIN")

	isPermanent, err := sendTestEmail(t, buildURL("smtp", remoteHost, "wrong"), server.redirectDial(), server.trustCertificate())

	require.ErrorContains(t, err, "535")
	assert.False(t, isPermanent)
}

func TestInvalidURLIsRefusedWithoutPrintingItsPassword(t *testing.T) {
	for _, smtpURL := range []string{
		"smtp://user:secret@smtp.test:port", "https://user:secret@smtp.test",
		// With no escapes, these parse as the host "user" and the port 12.
		"smtp://user:12/secret@smtp.test", "smtp://user:12#secret@smtp.test", "smtp://user:12?secret@smtp.test",
	} {
		_, err := NewSender(smtpURL, "crewsquare@example.com")

		require.ErrorContains(t, err, "SMTP_URL", smtpURL)
		assert.NotContains(t, err.Error(), "secret")
	}
}
