package mail

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

const (
	// Tests dial loopback for this name, which no resolver knows.
	remoteHost = "smtp.test"
	username   = "office@example.com"
	password   = "p/ss#word"
)

type tlsMode int

const (
	noTLS tlsMode = iota
	startTLS
	implicitTLS
)

// submissionServer is an SMTP server on loopback that accepts mail only from username.
type submissionServer struct {
	address string
	roots   *x509.CertPool
	// mechanisms are advertised in this order. Only PLAIN and LOGIN accept the account.
	mechanisms []string
	// deliveries receives, for each message, whether its connection was encrypted.
	deliveries chan bool
}

func startSubmissionServer(t *testing.T, mode tlsMode, mechanisms ...string) *submissionServer {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	s := &submissionServer{address: listener.Addr().String(), roots: x509.NewCertPool(), mechanisms: mechanisms, deliveries: make(chan bool, 1)}
	certificate := createCertificate()
	s.roots.AddCert(certificate.Leaf)

	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &submissionSession{server: s, connection: connection}, nil
	}))
	server.AllowInsecureAuth = mode == noTLS
	tlsConfig := &tls.Config{Certificates: []tls.Certificate{certificate}}
	switch mode {
	case startTLS:
		server.TLSConfig = tlsConfig
	case implicitTLS:
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return s
}

func createCertificate() tls.Certificate {
	key := lo.Must(ecdsa.GenerateKey(elliptic.P256(), rand.Reader))
	template := &x509.Certificate{DNSNames: []string{remoteHost}, IPAddresses: []net.IP{net.IPv4(127, 0, 0, 1)}, NotAfter: time.Now().Add(time.Hour)}
	encoded := lo.Must(x509.CreateCertificate(rand.Reader, template, template, key.Public(), key))
	return tls.Certificate{Certificate: [][]byte{encoded}, PrivateKey: key, Leaf: lo.Must(x509.ParseCertificate(encoded))}
}

type submissionSession struct {
	server          *submissionServer
	connection      *smtp.Conn
	isAuthenticated bool
}

func (s *submissionSession) AuthMechanisms() []string             { return s.server.mechanisms }
func (s *submissionSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (s *submissionSession) Reset()                               {}
func (s *submissionSession) Logout() error                        { return nil }

func (s *submissionSession) Auth(mechanism string) (sasl.Server, error) {
	switch mechanism {
	case sasl.Plain:
		return sasl.NewPlainServer(s.authenticate), nil
	case sasl.Login:
		return &loginExchange{authenticate: s.authenticate}, nil
	}
	return nil, smtp.ErrAuthFailed
}

func (s *submissionSession) authenticate(_, actualUsername, actualPassword string) error {
	s.isAuthenticated = actualUsername == username && actualPassword == password
	return lo.Ternary[error](s.isAuthenticated, nil, smtp.ErrAuthFailed)
}

func (s *submissionSession) Mail(string, *smtp.MailOptions) error {
	return lo.Ternary[error](s.isAuthenticated, nil, smtp.ErrAuthRequired)
}

func (s *submissionSession) Data(reader io.Reader) error {
	_, isEncrypted := s.connection.TLSConnectionState()
	s.server.deliveries <- isEncrypted
	_, err := io.Copy(io.Discard, reader)
	return err
}

// loginExchange is the server's side of the LOGIN mechanism, which go-sasl lacks.
type loginExchange struct {
	authenticate sasl.PlainAuthenticator
	responses    []string
}

func (e *loginExchange) Next(response []byte) (challenge []byte, isDone bool, err error) {
	if response != nil {
		e.responses = append(e.responses, string(response))
	}
	if challenges := []string{"Username:", "Password:"}; len(e.responses) < len(challenges) {
		return []byte(challenges[len(e.responses)]), false, nil
	}
	return nil, true, e.authenticate("", e.responses[0], e.responses[1])
}
