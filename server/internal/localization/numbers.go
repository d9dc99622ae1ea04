package localization

import (
	"fmt"
	"strconv"
	"strings"

	"katouri/server/internal/money"
)

const noBreakSpace = "\u00a0"

var (
	decimalSeparators   = map[string]string{French: ",", English: "."}
	thousandsSeparators = map[string]string{French: noBreakSpace, English: ","}
)

// FormatPrice returns "1 234,50 €" in French and "1,234.50 €" in English.
func (l Localizer) FormatPrice(cents int) string {
	if cents < 0 {
		return "−" + l.FormatPrice(-cents)
	}
	return fmt.Sprintf("%s%s%02d%s€", l.formatInteger(cents/100), decimalSeparators[l.Language], cents%100, noBreakSpace)
}

// FormatQuantity returns "1,25 kg" or "2 bottes". unit is "kg", "piece" or "bunch".
func (l Localizer) FormatQuantity(thousandths int, unit string) string {
	wholeUnits := thousandths / money.ThousandthsPerUnit
	quantity := l.formatInteger(wholeUnits)
	if fraction := thousandths % money.ThousandthsPerUnit; fraction > 0 {
		quantity += decimalSeparators[l.Language] + strings.TrimRight(fmt.Sprintf("%03d", fraction), "0")
	}
	return l.Translate("units."+unit, Data{"Quantity": quantity, "Count": wholeUnits})
}

func (l Localizer) formatInteger(value int) string {
	if value < 1000 {
		return strconv.Itoa(value)
	}
	return fmt.Sprintf("%s%s%03d", l.formatInteger(value/1000), thousandsSeparators[l.Language], value%1000)
}
