package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
)

func TestServerRefusesToStartWithoutTokenSecret(t *testing.T) {
	t.Setenv("TOKEN_SECRET", "")

	assert.ErrorContains(t, runCommand(migrateDatabase), "TOKEN_SECRET")
}

func TestProductionServerHasNoPaymentGateway(t *testing.T) {
	server := testserver.New(t)

	app, err := createApplication(server.Config, server.Pool)

	require.NoError(t, err)
	assert.False(t, app.Payments.IsAvailable())
}
