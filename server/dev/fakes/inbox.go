package fakes

import (
	"context"
	"errors"
	"fmt"
	"io"
	"sync"

	"katouri/server/internal/mail"
)

// maxRecordedMessageCount bounds the memory of a dev server under a load test.
const maxRecordedMessageCount = 1000

// inbox records the messages of a fake sender.
type inbox[Message any] struct {
	// Output, if set, receives a readable copy of each message.
	Output io.Writer

	mutex          sync.Mutex
	entries        []inboxEntry[Message]
	shouldFailNext bool
}

type inboxEntry[Message any] struct {
	recipient string
	message   Message
}

// ListMessages returns the messages that recipient has received, oldest first.
func (i *inbox[Message]) ListMessages(recipient string) []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	messages := []Message{}
	for _, entry := range i.entries {
		if entry.recipient == recipient {
			messages = append(messages, entry.message)
		}
	}
	return messages
}

// FailNextSend makes the next send return an error.
func (i *inbox[Message]) FailNextSend() {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.shouldFailNext = true
}

func (i *inbox[Message]) recordMessage(recipient string, message Message, text string) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	if i.shouldFailNext {
		i.shouldFailNext = false
		return errors.New("simulated send failure")
	}
	if len(i.entries) == maxRecordedMessageCount {
		i.entries = i.entries[1:]
	}
	i.entries = append(i.entries, inboxEntry[Message]{recipient, message})
	if i.Output != nil {
		fmt.Fprintf(i.Output, "\n── Message to %s ──\n%s\n", recipient, text)
	}
	return nil
}

// FakeMailSender records email instead of sending it.
type FakeMailSender struct {
	inbox[mail.RenderedMessage]
}

// SendMail records message.
func (s *FakeMailSender) SendMail(_ context.Context, message mail.RenderedMessage) error {
	return s.recordMessage(message.To, message, message.Text)
}

// FakeSMSGateway records text messages instead of sending them.
//
//nolint:revive // The stutter check reads "FakeS" as the package name.
type FakeSMSGateway struct {
	inbox[string]
}

// SendSMS records text.
func (g *FakeSMSGateway) SendSMS(_ context.Context, phoneNumber, text string) error {
	return g.recordMessage(phoneNumber, text, text)
}
