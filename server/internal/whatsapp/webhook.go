package whatsapp

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"log/slog"

	"katouri/server/internal/apperror"
)

// delivery holds the parts of the Cloud API's payload that are read.
type delivery struct {
	Entry []struct {
		Changes []struct {
			Value struct{ Messages []message }
		}
	}
}

type message struct {
	ID string
	// From is the sender's number without "+". It can be absent for a sender with a username.
	From       string
	FromUserID string `json:"from_user_id"`
	Type       string
	Text       struct{ Body string }
}

// VerifySubscription checks the request with which the Cloud API registers the webhook.
func (s *Service) VerifySubscription(mode, verifyToken string) error {
	if mode != "subscribe" || !hmac.Equal([]byte(verifyToken), []byte(s.Settings.VerifyToken)) {
		return apperror.New(apperror.Forbidden, "hub.mode or hub.verify_token is incorrect")
	}
	return nil
}

// HandleDelivery processes every message of a signed body. It succeeds for a body that it ignores,
// because the Cloud API repeats a delivery after any failure.
func (s *Service) HandleDelivery(ctx context.Context, body []byte, signature string) error {
	if !hmac.Equal([]byte(signature), []byte("sha256="+hex.EncodeToString(s.calculateHMAC(body)))) {
		return apperror.New(apperror.Forbidden, "X-Hub-Signature-256 does not match the body")
	}
	var payload delivery
	if err := json.Unmarshal(body, &payload); err != nil {
		slog.WarnContext(ctx, "WhatsApp delivery has an unexpected format", "error", err)
	}
	for _, message := range payload.listMessages() {
		if err := s.handleMessage(ctx, message); err != nil {
			return fmt.Errorf("handle WhatsApp message: %w", err)
		}
	}
	return nil
}

func (d delivery) listMessages() (messages []message) {
	for _, entry := range d.Entry {
		for _, change := range entry.Changes {
			messages = append(messages, change.Value.Messages...)
		}
	}
	return messages
}

func (s *Service) calculateHMAC(content []byte) []byte {
	mac := hmac.New(sha256.New, []byte(s.Settings.AppSecret))
	mac.Write(content)
	return mac.Sum(nil)
}
