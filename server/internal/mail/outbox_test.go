package mail_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/mail"
)

const recipient = "maelys@example.test"

var sampleMessage = mail.Message{To: recipient, Language: "fr", Subject: "Votre reçu", Paragraphs: []string{"Pâté <b>créole</b>"}}

func createServerWithQueuedMail(t *testing.T) *testserver.Server {
	server := testserver.New(t)
	require.NoError(t, server.Mail.Enqueue(t.Context(), server.Pool, sampleMessage))
	return server
}

func TestQueuedMailIsSentOnce(t *testing.T) {
	server := createServerWithQueuedMail(t)
	sendMail := func() { server.RunJob("send-mail") }

	testserver.RunConcurrently(sendMail, sendMail, sendMail)
	server.Clock.Advance(time.Hour)
	sendMail()

	assert.Len(t, server.MailSender.ListMessages(recipient), 1)
}

func TestRolledBackMailIsNotSent(t *testing.T) {
	server := testserver.New(t)
	tx, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	require.NoError(t, server.Mail.Enqueue(t.Context(), tx, sampleMessage))
	require.NoError(t, tx.Rollback(t.Context()))

	server.RunJob("send-mail")

	assert.Empty(t, server.MailSender.ListMessages(recipient))
}

func TestFailedMailIsRetriedAfterOneMinute(t *testing.T) {
	server := createServerWithQueuedMail(t)
	server.MailSender.FailNextSend()
	require.Error(t, server.Mail.SendQueuedMail(t.Context()))
	require.Empty(t, server.MailSender.ListMessages(recipient))

	server.Clock.Advance(time.Minute)
	server.RunJob("send-mail")

	assert.Len(t, server.MailSender.ListMessages(recipient), 1)
}

func TestMailIsDroppedAfterSeventyTwoFailures(t *testing.T) {
	server := createServerWithQueuedMail(t)
	for range 72 {
		server.MailSender.FailNextSend()
		require.Error(t, server.Mail.SendQueuedMail(t.Context()))
		server.Clock.Advance(64 * time.Minute)
	}

	server.RunJob("send-mail")

	assert.Empty(t, server.MailSender.ListMessages(recipient))
}
