package iban_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/iban"
)

func FuzzParsedIBANIsCanonical(f *testing.F) {
	for _, text := range []string{"FR7630006000011234567890189", "fr14 2004 1010 0505 0001 3m02 606", "FR76", ""} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if number, err := iban.Parse(text); err == nil {
			reparsedNumber, _ := iban.Parse(number)
			assert.Equal(t, number, reparsedNumber)
			assert.Regexp(t, `^[A-Z]{2}•• •••• [A-Z0-9]{4}$`, iban.Mask(number))
		}
	})
}
