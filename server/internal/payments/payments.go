// Package payments records charges and refunds, and exchanges them with the payment gateway.
// It knows an order only as an ID and an amount. No gateway call runs inside a transaction.
package payments

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/apperror"
	"katouri/server/internal/clock"
)

const gatewayTimeout = 10 * time.Second

var codeUnavailable = apperror.NewConflictCode("payments_unavailable")

// Service provides the payment operations. Gateway is nil on a server without a provider.
type Service struct {
	Pool    *pgxpool.Pool
	Clock   clock.Clock
	Gateway PaymentGateway
}

// IsAvailable reports whether this server can take payments.
func (s *Service) IsAvailable() bool {
	return s.Gateway != nil
}

// RequireAvailable returns an error unless this server can take payments.
func (s *Service) RequireAvailable() error {
	if !s.IsAvailable() {
		return apperror.New(codeUnavailable, "the server has no payment gateway")
	}
	return nil
}
