// Package keyrotation re-encrypts the stored data after a change of IBAN_ENCRYPTION_KEY.
package keyrotation

import (
	"context"
	"crypto/cipher"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/database"
)

// Column holds ciphertexts whose additional data is the UUID in IDColumn.
type Column struct {
	Table    string
	Name     string
	IDColumn string
}

// Columns lists all that is encrypted under IBAN_ENCRYPTION_KEY.
var Columns = []Column{
	{"bank_accounts", "encrypted_iban", "partner_id"},
	{"bank_files", "encrypted_content", "id"},
}

// Rotation is a change from one key to another.
type Rotation struct {
	PreviousCipher cipher.AEAD
	CurrentCipher  cipher.AEAD
}

// ReencryptColumns changes every value or none, and returns how many it changed. It skips those
// that are already under the current key, so it can be repeated.
func (r Rotation) ReencryptColumns(ctx context.Context, pool *pgxpool.Pool) (changedCount int, err error) {
	err = database.RunTransaction(ctx, pool, func(tx *database.Tx) error {
		for _, column := range Columns {
			rowIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `SELECT `+column.IDColumn+` FROM `+column.Table+` FOR NO KEY UPDATE`)
			if err != nil {
				return fmt.Errorf("lock %s: %w", column.Table, err)
			}
			for _, rowID := range rowIDs {
				isChanged, err := r.reencryptValue(ctx, tx, column, rowID)
				if err != nil {
					return fmt.Errorf("re-encrypt %s.%s of row %s: %w", column.Table, column.Name, rowID, err)
				}
				if isChanged {
					changedCount++
				}
			}
		}
		return nil
	})
	if err != nil {
		return 0, err
	}
	return changedCount, nil
}

func (r Rotation) reencryptValue(ctx context.Context, tx *database.Tx, column Column, rowID uuid.UUID) (isChanged bool, err error) {
	whereRow := ` WHERE ` + column.IDColumn + ` = $1`
	var ciphertext []byte
	if err := tx.QueryRow(ctx, `SELECT `+column.Name+` FROM `+column.Table+whereRow, rowID).Scan(&ciphertext); err != nil {
		return false, err
	}
	if _, err := r.CurrentCipher.Open(nil, nil, ciphertext, rowID[:]); err == nil {
		return false, nil
	}
	plaintext, err := r.PreviousCipher.Open(nil, nil, ciphertext, rowID[:])
	if err != nil {
		return false, errors.New("neither the previous key nor IBAN_ENCRYPTION_KEY decrypts the value")
	}
	_, err = tx.Exec(ctx, `UPDATE `+column.Table+` SET `+column.Name+` = $2`+whereRow,
		rowID, r.CurrentCipher.Seal(nil, nil, plaintext, rowID[:]))
	return true, err
}
