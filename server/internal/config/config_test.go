package config_test

import (
	"log/slog"
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/config"
)

func parseWithRequiredSettings(overrides ...string) (config.Config, error) {
	return config.Parse(append([]string{
		"DATABASE_URL=postgres://localhost/katouri",
		"TOKEN_SECRET=0123456789abcdef0123456789abcdef",
		"IBAN_ENCRYPTION_KEY=" + strings.Repeat("0f", 32),
		"PHOTO_DIRECTORY=photos",
		"PUBLIC_URL=https://katouri.example",
	}, overrides...))
}

func TestParseAppliesDefaults(t *testing.T) {
	settings, err := parseWithRequiredSettings()

	require.NoError(t, err)
	assert.Equal(t, 8080, settings.Port)
	assert.Equal(t, slog.LevelInfo, settings.LogLevel)
	assert.Empty(t, settings.TrustedProxies)
}

func TestParseNamesEveryMissingSetting(t *testing.T) {
	_, err := config.Parse(nil)

	for _, name := range []string{"DATABASE_URL", "TOKEN_SECRET", "IBAN_ENCRYPTION_KEY", "PHOTO_DIRECTORY", "PUBLIC_URL"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestParseRejectsShortSecretWithoutPrintingIt(t *testing.T) {
	_, err := parseWithRequiredSettings("TOKEN_SECRET=" + strings.Repeat("s", 31))

	assert.EqualError(t, err, "TOKEN_SECRET has 31 characters, the minimum is 32")
}

func TestParseRejectsMalformedEncryptionKeyWithoutPrintingIt(t *testing.T) {
	for _, key := range []string{strings.Repeat("0f", 16), strings.Repeat("z", 64)} {
		_, err := parseWithRequiredSettings("IBAN_ENCRYPTION_KEY=" + key)
		assert.EqualError(t, err, "IBAN_ENCRYPTION_KEY is not 64 hexadecimal digits")
	}
}

func TestParseRejectsMalformedValue(t *testing.T) {
	for _, entry := range []string{"PORT=http", "LOG_LEVEL=verbose"} {
		_, err := parseWithRequiredSettings(entry)
		assert.Error(t, err, entry)
	}
}

func TestParseRejectsPublicURLThatIsNoOrigin(t *testing.T) {
	for _, value := range []string{"katouri.example", "https://", "https://katouri.example/app", "ftp://katouri.example"} {
		_, err := parseWithRequiredSettings("PUBLIC_URL=" + value)
		assert.ErrorContains(t, err, "PUBLIC_URL", value)
	}
}

func TestEnvExampleListsEverySetting(t *testing.T) {
	example, err := os.ReadFile("../../.env.example")
	require.NoError(t, err)
	fields, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)

	for _, field := range fields {
		assert.Contains(t, string(example), "\n"+field.Key+"=")
	}
}
