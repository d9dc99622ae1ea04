// Package config reads the server's settings. .env.example describes each one.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"regexp"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

var encryptionKeyPattern = regexp.MustCompile(`^[[:xdigit:]]{64}$`)

// Config holds the settings.
type Config struct {
	DatabaseURL       string     `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize  int32      `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	ListenHost        string     `env:"LISTEN_HOST"`
	Port              int        `env:"PORT" envDefault:"8080"`
	MetricsAddress    string     `env:"METRICS_ADDRESS"`
	TokenSecret       string     `env:"TOKEN_SECRET,notEmpty"`
	IBANEncryptionKey string     `env:"IBAN_ENCRYPTION_KEY,notEmpty"`
	PhotoDirectory    string     `env:"PHOTO_DIRECTORY,notEmpty"`
	PublicURL         string     `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies    []string   `env:"TRUSTED_PROXIES"`
	LogLevel          slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	SMSDailyLimit     int        `env:"SMS_DAILY_LIMIT" envDefault:"1000"`

	SMTP          SMTP
	Kannel        Kannel
	MobileApp     MobileApp
	Operator      Operator
	PayoutAccount PayoutAccount
	WhatsApp      WhatsApp
}

// Parse reads the settings from "NAME=value" entries, of which the last one of a name wins.
func Parse(environment []string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	if length := len(settings.TokenSecret); length < minSecretLength {
		return Config{}, fmt.Errorf("TOKEN_SECRET has %d characters, the minimum is %d", length, minSecretLength)
	}
	if !encryptionKeyPattern.MatchString(settings.IBANEncryptionKey) {
		return Config{}, errors.New("IBAN_ENCRYPTION_KEY is not 64 hexadecimal digits")
	}
	if settings.PublicURL, err = parsePublicURL(settings.PublicURL); err != nil {
		return Config{}, err
	}
	if settings.PayoutAccount, err = parsePayoutAccount(settings.PayoutAccount); err != nil {
		return Config{}, err
	}
	return settings, validateWhatsApp(settings.WhatsApp)
}
