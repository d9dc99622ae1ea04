package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/money"
)

func TestServiceFeeIsFivePercentHalfUpAndAtLeastFiftyCents(t *testing.T) {
	expectedFees := map[int]int{1: 50, 600: 50, 1009: 50, 1010: 51, 1029: 51, 1030: 52, 1200: 60, 500_000: 25_000}
	for subtotalCents, expectedFeeCents := range expectedFees {
		assert.Equal(t, expectedFeeCents, money.CalculateQuote(subtotalCents, 0).ServiceFeeCents, "subtotal %d", subtotalCents)
	}
}

func TestHandoverFeeRaisesTotalButNotServiceFee(t *testing.T) {
	expected := money.Quote{SubtotalCents: 1200, HandoverFeeCents: 200, ServiceFeeCents: 60, TotalCents: 1460}

	assert.Equal(t, expected, money.CalculateQuote(1200, 200))
}

func TestMaxPriceIsSeventyPercentRoundedDown(t *testing.T) {
	for valueCents, expectedCents := range map[int]int{1: 0, 700: 490, 999: 699, 1000: 700} {
		assert.Equal(t, expectedCents, money.CalculateMaxPriceCents(valueCents), "original value %d", valueCents)
	}
}

func TestDiscountPercentRoundsDown(t *testing.T) {
	assert.Equal(t, 66, money.CalculateDiscountPercent(900, 300))
}
