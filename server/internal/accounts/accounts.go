// Package accounts manages users, their credentials and their sessions.
package accounts

import (
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/clock"
	"katouri/server/internal/mail"
	"katouri/server/internal/realtime"
	"katouri/server/internal/sms"
)

// Dependencies holds what the service needs from outside.
type Dependencies struct {
	Pool             *pgxpool.Pool
	Clock            clock.Clock
	Publisher        *realtime.Publisher
	TokenSecret      []byte
	PasswordHashCost int
	Mail             *mail.Service
	// SMSGateway is nil on a server without SMS settings.
	SMSGateway    sms.SMSGateway
	SMSDailyLimit int
}

// Service provides the account operations.
type Service struct {
	Dependencies
	resetMailGroup sync.WaitGroup
}

// NewService returns the account service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
