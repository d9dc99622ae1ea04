package mail_test

import (
	"bytes"
	"io"
	"mime"
	"mime/multipart"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/config"
	"katouri/server/internal/mail"
)

// recordingSession is an SMTP session that keeps the messages it receives.
type recordingSession struct {
	recipientErr error
	messages     chan []byte
}

func (s *recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *recordingSession) Rcpt(string, *smtp.RcptOptions) error { return s.recipientErr }
func (s *recordingSession) Reset()                               {}
func (s *recordingSession) Logout() error                        { return nil }

func (s *recordingSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.messages <- content
	return err
}

// sendThroughLoopback sends message to an SMTP server without TLS, and returns what that server received.
func sendThroughLoopback(t *testing.T, message mail.Message, security string, recipientErr error) (*netmail.Message, error) {
	session := &recordingSession{recipientErr: recipientErr, messages: make(chan []byte, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	defer server.Close()

	sender, err := mail.NewSMTPSender(config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security, From: "Katouri <bonjour@example.test>",
	})
	require.NoError(t, err)
	if err := (&mail.Service{Sender: sender}).SendNow(t.Context(), message); err != nil {
		return nil, err
	}
	return netmail.ReadMessage(bytes.NewReader(<-session.messages))
}

func readNextPart(t *testing.T, parts *multipart.Reader) string {
	part, err := parts.NextPart()
	require.NoError(t, err)
	content, err := io.ReadAll(part)
	require.NoError(t, err)
	return string(content)
}

func TestSMTPMessageHasAddressesAndEncodedSubject(t *testing.T) {
	received, err := sendThroughLoopback(t, sampleMessage, "none", nil)
	require.NoError(t, err)

	assert.Equal(t, `"Katouri" <bonjour@example.test>`, received.Header.Get("From"))
	assert.Equal(t, "<maelys@example.test>", received.Header.Get("To"))
	assert.Equal(t, "=?UTF-8?q?Votre_re=C3=A7u?=", received.Header.Get("Subject"))
}

func TestSMTPMessageKeepsUserTextAsTextInBothParts(t *testing.T) {
	received, err := sendThroughLoopback(t, sampleMessage, "none", nil)
	require.NoError(t, err)
	_, parameters, err := mime.ParseMediaType(received.Header.Get("Content-Type"))
	require.NoError(t, err)
	parts := multipart.NewReader(received.Body, parameters["boundary"])

	assert.Contains(t, readNextPart(t, parts), "Pâté <b>créole</b>")
	assert.Contains(t, readNextPart(t, parts), "Pâté &lt;b&gt;créole&lt;/b&gt;")
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	received, err := sendThroughLoopback(t, mail.Message{To: recipient, Subject: "Shop\r\nX-Extra: 1"}, "none", nil)
	require.NoError(t, err)

	assert.Equal(t, "Shop X-Extra: 1", received.Header.Get("Subject"))
}

func TestUnknownMailboxIsPermanentFailure(t *testing.T) {
	_, err := sendThroughLoopback(t, sampleMessage, "none", &smtp.SMTPError{Code: 550, Message: "no such mailbox"})

	assert.ErrorIs(t, err, mail.ErrRecipientRejected)
}

func TestGreylistingIsTemporaryFailure(t *testing.T) {
	_, err := sendThroughLoopback(t, sampleMessage, "none", &smtp.SMTPError{Code: 451, Message: "try again later"})

	require.Error(t, err)
	assert.NotErrorIs(t, err, mail.ErrRecipientRejected)
}

func TestStartTLSRefusesServerWithoutEncryption(t *testing.T) {
	_, err := sendThroughLoopback(t, sampleMessage, "starttls", nil)

	assert.ErrorContains(t, err, "STARTTLS")
}

func TestSMTPHostRequiresSenderAddress(t *testing.T) {
	_, err := mail.NewSMTPSender(config.SMTP{Host: "127.0.0.1", Port: 587, Security: "starttls"})

	assert.ErrorContains(t, err, "SMTP_FROM")
}
