package iban_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/iban"
)

func TestParseNormalizesSpacesAndLetterCase(t *testing.T) {
	for text, expected := range map[string]string{
		"FR7630006000011234567890189":           "FR7630006000011234567890189",
		"\tfr14 2004 1010 0505 0001 3m02 606\n": "FR1420041010050500013M02606",
		"BE68\u00a05390-0754-7034":              "BE68539007547034",
	} {
		number, err := iban.Parse(text)

		require.NoError(t, err, text)
		assert.Equal(t, expected, number)
	}
}

func TestParseRejectsMalformedNumber(t *testing.T) {
	for _, text := range []string{"", "FR76", "FR7630006000011234567890188", "30006000011234567890189", "FR76é0006000011234567890189"} {
		_, err := iban.Parse(text)
		assert.ErrorIs(t, err, iban.ErrInvalid, text)
	}
}

func TestParseRejectsWrongLengthWithValidChecksum(t *testing.T) {
	_, err := iban.Parse("FR133000600001123456789018")

	assert.ErrorIs(t, err, iban.ErrInvalid)
}

func TestParseRejectsCountryOutsideSEPA(t *testing.T) {
	_, err := iban.Parse("BR1800360305000010009795493C1")

	assert.ErrorIs(t, err, iban.ErrOutsideSEPA)
}

func TestMaskKeepsCountryAndLastFourCharacters(t *testing.T) {
	assert.Equal(t, "FR•• •••• 0189", iban.Mask("FR7630006000011234567890189"))
}
