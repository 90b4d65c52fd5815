package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/internal/config"
	"saaf.app/server/internal/mail"
)

const refusedRecipient = "nobody@example.org"

var codeMessage = mail.Message{To: "asha@example.org", Subject: "आपका कोड", Body: "123456 आपका कोड है"}

// mailbox is the session of an SMTP server that keeps the last message.
type mailbox struct {
	recipients []string
	content    []byte
}

func (*mailbox) Reset()                               {}
func (*mailbox) Logout() error                        { return nil }
func (*mailbox) Mail(string, *smtp.MailOptions) error { return nil }

func (m *mailbox) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == refusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "<" + recipient + "> is unknown"}
	}
	m.recipients = append(m.recipients, recipient)
	return nil
}

func (m *mailbox) Data(reader io.Reader) (err error) {
	m.content, err = io.ReadAll(reader)
	return err
}

func startMailServer(t *testing.T, security string) (*mail.SMTPGateway, *mailbox) {
	t.Helper()
	received := &mailbox{}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return received, nil }))
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	gateway, err := mail.NewSMTPGateway(config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security, From: "Saaf <saaf@example.org>",
	})
	require.NoError(t, err)
	return gateway, received
}

func TestHindiMessageArrivesIntact(t *testing.T) {
	t.Parallel()
	gateway, received := startMailServer(t, "none")

	require.NoError(t, gateway.Send(t.Context(), codeMessage))

	parsed, err := netmail.ReadMessage(bytes.NewReader(received.content))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	require.NoError(t, err)
	actual := mail.Message{To: received.recipients[0], Subject: subject, Body: strings.TrimSpace(string(body))}
	assert.Equal(t, codeMessage, actual)
}

func TestRefusalIsAnErrorThatOmitsTheRecipient(t *testing.T) {
	t.Parallel()
	gateway, _ := startMailServer(t, "none")

	err := gateway.Send(t.Context(), mail.Message{To: refusedRecipient})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), refusedRecipient)
}

func TestStartTLSNeverFallsBackToClearText(t *testing.T) {
	t.Parallel()
	gateway, received := startMailServer(t, "starttls")

	require.ErrorContains(t, gateway.Send(t.Context(), codeMessage), "STARTTLS")

	assert.Empty(t, received.recipients)
}
