package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/config"
)

func parseWithPayoutAccount(overrides ...string) (config.Config, error) {
	return parseWithRequiredSettings(append([]string{
		"PAYOUT_ACCOUNT_HOLDER=Katouri SAS",
		"PAYOUT_ACCOUNT_IBAN=fr14 2004 1010 0505 0001 3m02 606",
		"PAYOUT_ACCOUNT_BIC=test fr p0",
	}, overrides...)...)
}

func TestParseNormalizesThePayoutAccount(t *testing.T) {
	settings, err := parseWithPayoutAccount()

	require.NoError(t, err)
	assert.Equal(t, config.PayoutAccount{HolderName: "Katouri SAS", IBAN: "FR1420041010050500013M02606", BIC: "TESTFRP0"}, settings.PayoutAccount)
}

func TestParseNamesTheInvalidPayoutSetting(t *testing.T) {
	for override, expectedMessage := range map[string]string{
		"PAYOUT_ACCOUNT_HOLDER=":                          "must be set together",
		"PAYOUT_ACCOUNT_IBAN=FR1520041010050500013M02606": "parse PAYOUT_ACCOUNT_IBAN",
		"PAYOUT_ACCOUNT_BIC=TEST":                         `PAYOUT_ACCOUNT_BIC "TEST"`,
	} {
		_, err := parseWithPayoutAccount(override)

		assert.ErrorContains(t, err, expectedMessage)
	}
}
