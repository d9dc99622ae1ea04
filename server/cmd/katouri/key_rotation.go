package main

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"katouri/server/internal/application"
	"katouri/server/internal/keyrotation"
	"katouri/server/internal/partners"
)

// rotateIBANKey takes the new key from the settings, so that no data ends up under a key that was never saved.
func rotateIBANKey(ctx context.Context, app *application.Application) error {
	previousKey, err := readSecret("Previous IBAN_ENCRYPTION_KEY: ")
	if err != nil {
		return fmt.Errorf("read previous key: %w", err)
	}
	if strings.EqualFold(previousKey, app.Config.IBANEncryptionKey) {
		return errors.New("IBAN_ENCRYPTION_KEY equals the previous key; set it to the new key first")
	}
	previousCipher, err := partners.NewIBANCipher(previousKey)
	if err != nil {
		return fmt.Errorf("parse previous key: %w", err)
	}
	rotation := keyrotation.Rotation{PreviousCipher: previousCipher, CurrentCipher: app.Partners.IBANCipher}
	changedCount, err := rotation.ReencryptColumns(ctx, app.Pool)
	if err != nil {
		return err
	}
	fmt.Printf("Values re-encrypted: %d\n", changedCount)
	return nil
}
