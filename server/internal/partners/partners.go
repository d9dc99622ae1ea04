// Package partners manages the shops and farms that sell on Katouri.
package partners

import (
	"context"
	"crypto/cipher"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/apperror"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/mail"
	"katouri/server/internal/municipalities"
	"katouri/server/internal/notifications"
	"katouri/server/internal/realtime"
)

// Type says what a partner sells.
type Type string

// The partner types.
const (
	TypeShop Type = "shop"
	TypeFarm Type = "farm"
)

// Status is the state of a partner's application.
type Status string

// The statuses.
const (
	StatusPending   Status = "pending"
	StatusRejected  Status = "rejected"
	StatusApproved  Status = "approved"
	StatusSuspended Status = "suspended"
)

var codeSuspended = apperror.Code{Name: "partner_suspended", HTTPStatus: http.StatusForbidden}

// Partner is a shop or a farm. A user owns at most one.
type Partner struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Type   Type
	Status Status
	Name   string
	municipalities.Location
	// SuspensionReason is nil unless Status is StatusSuspended.
	SuspensionReason *string
}

const partnerColumns = `id, user_id, type, status, name, address, municipality_code, latitude, longitude, suspension_reason`

// HasProAccess includes suspended partners, who can still hand over their paid orders.
func (p Partner) HasProAccess() bool {
	return p.Status == StatusApproved || p.Status == StatusSuspended
}

// RequireApproved returns an error unless the partner may offer goods.
func (p Partner) RequireApproved() error {
	if p.Status != StatusApproved {
		return apperror.New(codeSuspended, "partner %s has status %s", p.ID, p.Status)
	}
	return nil
}

// Service provides the partner operations.
type Service struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	IBANCipher    cipher.AEAD
	Mail          *mail.Service
	Notifications *notifications.Service
	Publisher     *realtime.Publisher
}

// FindByUser returns the partner profile that a user owns, or nil.
func (s *Service) FindByUser(ctx context.Context, userID uuid.UUID) (*Partner, error) {
	partner, err := database.QueryOne[Partner](ctx, s.Pool,
		`SELECT `+partnerColumns+` FROM partners WHERE user_id = $1`, userID)
	if apperror.HasCode(err, apperror.NotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("find partner of user %s: %w", userID, err)
	}
	return &partner, nil
}
