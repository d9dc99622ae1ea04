// Package payouts turns completed orders into weekly payouts, and those into bank transfers.
package payouts

import (
	"crypto/cipher"

	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/clock"
	"katouri/server/internal/config"
	"katouri/server/internal/notifications"
	"katouri/server/internal/partners"
)

// Service provides the payout operations.
type Service struct {
	Pool           *pgxpool.Pool
	Clock          clock.Clock
	Notifications  *notifications.Service
	Partners       *partners.Service
	Account        config.PayoutAccount
	BankFileCipher cipher.AEAD
}
