package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/money"
)

func TestParseCentsReadsAmountsAsTyped(t *testing.T) {
	for expectedCents, text := range map[int]string{
		0: "0", 240: "2,4", 250: "2.50", 1999: "19,99", 600: " 6 € ", 700: "7€", 123450: "1\u00a0234,50\u00a0€",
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
