package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/money"
)

func TestParseCentsReadsAmountsAsTyped(t *testing.T) {
	for text, expectedCents := range map[string]int{
		"0": 0, "2,4": 240, "2.40": 240, "19,99": 1999, " 6 € ": 600, "6€": 600, "1\u00a0234,50\u00a0€": 123450,
	} {
		cents, ok := money.ParseCents(text)

		assert.True(t, ok, text)
		assert.Equal(t, expectedCents, cents, text)
	}
}

func TestParseCentsRefusesAmbiguousText(t *testing.T) {
	for _, text := range []string{"", "€", "1,2,3", "1,234", "6 50", "-2", "1e3", "99999999999"} {
		_, ok := money.ParseCents(text)

		assert.False(t, ok, text)
	}
}
