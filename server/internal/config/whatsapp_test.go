package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestParseRejectsIncompleteWhatsAppSettings(t *testing.T) {
	_, err := parseWithRequiredSettings("WHATSAPP_NUMBER=+594694000000", "WHATSAPP_VERIFY_TOKEN=token")

	assert.ErrorContains(t, err, "WHATSAPP_APP_SECRET")
}

func TestParseRejectsNationalWhatsAppNumber(t *testing.T) {
	_, err := parseWithRequiredSettings("WHATSAPP_NUMBER=0694000000", "WHATSAPP_APP_SECRET=secret", "WHATSAPP_VERIFY_TOKEN=token")

	assert.ErrorContains(t, err, "E.164")
}
