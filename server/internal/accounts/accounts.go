// Package accounts manages users, their credentials and their sessions.
package accounts

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/clock"
	"katouri/server/internal/ratelimit"
	"katouri/server/internal/realtime"
)

// Dependencies holds what the service needs from outside.
type Dependencies struct {
	Pool             *pgxpool.Pool
	Clock            clock.Clock
	Publisher        *realtime.Publisher
	TokenSecret      []byte
	PasswordHashCost int
}

// Service provides the account operations.
type Service struct {
	Dependencies
	signInLimiter *ratelimit.Limiter
}

// NewService returns the account service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies:  dependencies,
		signInLimiter: ratelimit.New("failed sign-in", 10, 15*time.Minute),
	}
}
