// Package money holds the price arithmetic, all of it in integer cents.
package money

const (
	serviceFeePercent  = 5
	minServiceFeeCents = 50
	maxPricePercent    = 70
)

// ThousandthsPerUnit is the scale of quantities: 1.25 kg is 1250.
const ThousandthsPerUnit = 1000

// Quote lists everything that a customer pays for one order.
type Quote struct {
	SubtotalCents    int
	HandoverFeeCents int
	ServiceFeeCents  int
	TotalCents       int
}

// CalculateQuote produces every fee and total that is shown or charged.
// The service fee applies to the goods alone.
func CalculateQuote(subtotalCents, handoverFeeCents int) Quote {
	serviceFeeCents := max(divideHalfUp(subtotalCents*serviceFeePercent, 100), minServiceFeeCents)
	return Quote{
		SubtotalCents:    subtotalCents,
		HandoverFeeCents: handoverFeeCents,
		ServiceFeeCents:  serviceFeeCents,
		TotalCents:       subtotalCents + handoverFeeCents + serviceFeeCents,
	}
}

// CalculateLineCents rounds the price of one line half up. A subtotal is the sum of rounded lines.
func CalculateLineCents(quantityThousandths, unitPriceCents int) int {
	return divideHalfUp(quantityThousandths*unitPriceCents, ThousandthsPerUnit)
}

// CalculateMaxPriceCents returns the highest price that is at least 30 % below the original value.
func CalculateMaxPriceCents(originalValueCents int) int {
	return originalValueCents * maxPricePercent / 100
}

// CalculateDiscountPercent rounds down, so that a discount is never overstated.
func CalculateDiscountPercent(originalValueCents, priceCents int) int {
	return (originalValueCents - priceCents) * 100 / originalValueCents
}

func divideHalfUp(dividend, divisor int) int {
	return (dividend + divisor/2) / divisor
}
