package main

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
)

const (
	administratorEmail    = "root@example.test"
	administratorPassword = "correct horse battery"
)

func setStandardInput(t *testing.T, text string) {
	reader, writer, err := os.Pipe()
	require.NoError(t, err)
	_, err = writer.WriteString(text)
	require.NoError(t, err)
	require.NoError(t, writer.Close())

	originalInput := os.Stdin
	os.Stdin = reader
	t.Cleanup(func() {
		os.Stdin = originalInput
		reader.Close()
	})
}

func runCreateAdmin(t *testing.T, server *testserver.Server, standardInput string, arguments ...string) error {
	setStandardInput(t, standardInput)
	originalArguments := os.Args
	defer func() { os.Args = originalArguments }()
	os.Args = append([]string{"katouri", "create-admin"}, arguments...)
	return createAdministrator(t.Context(), server.Application)
}

func TestCreateAdminReadsPasswordFromStandardInput(t *testing.T) {
	server := testserver.New(t)

	require.NoError(t, runCreateAdmin(t, server, administratorPassword+"\n", administratorEmail))

	_, err := server.Accounts.SignInAdministrator(t.Context(), administratorEmail, administratorPassword)
	assert.NoError(t, err)
}

func TestCreateAdminRefusesPasswordArgument(t *testing.T) {
	err := runCreateAdmin(t, testserver.New(t), "", administratorEmail, administratorPassword)

	assert.EqualError(t, err, "create-admin takes one argument, the email address; got 2")
}

func TestCreateAdminRefusesPasswordOf11Characters(t *testing.T) {
	err := runCreateAdmin(t, testserver.New(t), "ééééééééééé", administratorEmail)

	assert.EqualError(t, err, "password: too_short (limit 12)")
}

func TestCreateAdminRefusesExistingAdministrator(t *testing.T) {
	server := testserver.New(t)

	err := runCreateAdmin(t, server, administratorPassword, server.CreateAdministrator().Email)

	assert.ErrorContains(t, err, "already exists")
}

func TestCreateAdminRestoresRemovedAdministrator(t *testing.T) {
	server := testserver.New(t)
	email := server.CreateAdministrator().Email
	require.NoError(t, server.Accounts.RemoveAdministrator(t.Context(), email))

	require.NoError(t, runCreateAdmin(t, server, administratorPassword, email))

	_, err := server.Accounts.SignInAdministrator(t.Context(), email, administratorPassword)
	assert.NoError(t, err)
}
