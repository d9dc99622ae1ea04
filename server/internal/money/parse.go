package money

import (
	"regexp"
	"strconv"
	"strings"
)

// amountPattern allows six digits of euros, so that the cents fit an integer column.
var amountPattern = regexp.MustCompile(`^(\d{1,6}|\d{1,3} \d{3})(?:[.,](\d{1,2}))? ?€?$`)

// ParseCents reads an amount in euros as people type it: "6", "6,5", "6.50", "1 234,50 €".
func ParseCents(text string) (cents int, ok bool) {
	match := amountPattern.FindStringSubmatch(strings.Join(strings.Fields(text), " "))
	if match == nil {
		return 0, false
	}
	euroDigits, centDigits := strings.ReplaceAll(match[1], " ", ""), (match[2] + "00")[:2]
	cents, err := strconv.Atoi(euroDigits + centDigits)
	return cents, err == nil
}
