package main

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
)

func TestRotateIBANKeyReadsPreviousKeyFromStandardInput(t *testing.T) {
	server := testserver.New(t)
	partnerID, settings := server.CreatePartner().User.Partner.ID, server.Config
	settings.IBANEncryptionKey = strings.Repeat("01", 32)
	app, err := createApplication(settings, server.Pool)
	require.NoError(t, err)
	setStandardInput(t, server.Config.IBANEncryptionKey+"\n")

	require.NoError(t, rotateIBANKey(t.Context(), app))

	accounts, err := app.Partners.DecryptBankAccounts(t.Context(), app.Pool, []uuid.UUID{partnerID})
	require.NoError(t, err)
	assert.Equal(t, "FR7630006000011234567890189", accounts[partnerID].IBAN)
}

func TestRotateIBANKeyRefusesUnchangedSetting(t *testing.T) {
	server := testserver.New(t)
	setStandardInput(t, server.Config.IBANEncryptionKey)

	err := rotateIBANKey(t.Context(), server.Application)

	assert.EqualError(t, err, "IBAN_ENCRYPTION_KEY equals the previous key; set it to the new key first")
}
