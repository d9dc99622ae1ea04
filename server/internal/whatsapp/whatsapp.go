// Package whatsapp links a partner to the WhatsApp account from which they send a code.
package whatsapp

import (
	"context"
	"fmt"
	"net/url"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/apperror"
	"katouri/server/internal/clock"
	"katouri/server/internal/config"
	"katouri/server/internal/database"
	"katouri/server/internal/digitcode"
	"katouri/server/internal/partners"
	"katouri/server/internal/realtime"
)

const codeLifetime = 15 * time.Minute

var codeUnavailable = apperror.NewConflictCode("whatsapp_unavailable")

// Service provides the link operations and the webhook.
type Service struct {
	Pool      *pgxpool.Pool
	Clock     clock.Clock
	Publisher *realtime.Publisher
	Settings  config.WhatsApp
}

// Link is a partner's state. LinkedAt is nil without a link, and Code without an unexpired code.
type Link struct {
	LinkedAt *time.Time
	// PhoneNumber is also nil for a sender who shows a username instead.
	PhoneNumber   *string
	Code          *string
	CodeExpiresAt *time.Time
}

// IsAvailable reports whether this server receives WhatsApp messages.
func (s *Service) IsAvailable() bool {
	return s.Settings.Number != ""
}

// GetLink returns a partner's link and unexpired code.
func GetLink(ctx context.Context, db database.Querier, partnerID uuid.UUID, now time.Time) (Link, error) {
	link, err := database.QueryOne[Link](ctx, db, `
		SELECT linked_at, phone_number, code, expires_at AS code_expires_at FROM partners
		LEFT JOIN whatsapp_links AS links ON links.partner_id = id
		LEFT JOIN whatsapp_link_codes AS codes ON codes.partner_id = id AND expires_at > $2
		WHERE id = $1`, partnerID, now)
	if err != nil {
		return Link{}, fmt.Errorf("get WhatsApp link of partner %s: %w", partnerID, err)
	}
	return link, nil
}

// CreateCode replaces a partner's code with one that no other partner holds.
func (s *Service) CreateCode(ctx context.Context, partnerID uuid.UUID) (Link, error) {
	if !s.IsAvailable() {
		return Link{}, apperror.New(codeUnavailable, "the server has no WhatsApp settings")
	}
	now := s.Clock.Now()
	for {
		_, err := s.Pool.Exec(ctx, `
			INSERT INTO whatsapp_link_codes (partner_id, code, expires_at) VALUES ($1, $2, $3)
			ON CONFLICT (partner_id) DO UPDATE SET code = $2, expires_at = $3`,
			partnerID, digitcode.Generate(), now.Add(codeLifetime))
		if err == nil {
			return GetLink(ctx, s.Pool, partnerID, now)
		}
		if !database.IsConstraintViolation(err, "whatsapp_link_codes_unique_code") {
			return Link{}, fmt.Errorf("create WhatsApp code of partner %s: %w", partnerID, err)
		}
	}
}

// BuildChatURL returns the link that opens WhatsApp with code filled in.
func (s *Service) BuildChatURL(code string) string {
	return "https://wa.me/" + strings.TrimPrefix(s.Settings.Number, "+") + "?text=" + url.PathEscape("Katouri "+code)
}

// DeleteLink removes a partner's link, if any.
func (s *Service) DeleteLink(ctx context.Context, partner partners.Partner) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM whatsapp_links WHERE partner_id = $1`, partner.ID); err != nil {
		return fmt.Errorf("delete WhatsApp link of partner %s: %w", partner.ID, err)
	}
	s.Publisher.Publish(partners.UserUpdatedEvent, partner.UserID)
	return nil
}

// DeleteExpiredRows removes the expired codes and the attempts that are no longer needed.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	now := s.Clock.Now()
	_, err := s.Pool.Exec(ctx, `
		WITH codes AS (DELETE FROM whatsapp_link_codes WHERE expires_at <= $1)
		DELETE FROM whatsapp_link_attempts WHERE created_at <= $2`, now, now.Add(-attemptRetention))
	if err != nil {
		return fmt.Errorf("delete expired WhatsApp codes and attempts: %w", err)
	}
	return nil
}
