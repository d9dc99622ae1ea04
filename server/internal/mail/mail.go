// Package mail lays out email and delivers it through an outbox.
package mail

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/clock"
)

const sendTimeout = 20 * time.Second

// ErrRecipientRejected marks a failure that a retry cannot fix.
var ErrRecipientRejected = errors.New("recipient rejected")

// Sender is the adapter of a mail server.
type Sender interface {
	SendMail(ctx context.Context, message RenderedMessage) error
}

// Service provides the mail operations. Sender is nil on a server without mail settings.
type Service struct {
	Pool   *pgxpool.Pool
	Clock  clock.Clock
	Sender Sender
}

// IsAvailable reports whether this server can send mail.
func (s *Service) IsAvailable() bool {
	return s.Sender != nil
}

// SendNow makes one attempt and stores nothing, which suits a message that holds a secret.
// It requires IsAvailable. Any other message goes through Enqueue.
func (s *Service) SendNow(ctx context.Context, message Message) error {
	rendered, err := renderMessage(message)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	return s.Sender.SendMail(ctx, rendered)
}
