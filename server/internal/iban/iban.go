// Package iban validates and masks the account numbers of the SEPA area.
package iban

import (
	"errors"
	"regexp"
	"strings"
	"unicode"
)

// The errors of Parse. They never contain the number.
var (
	ErrInvalid     = errors.New("IBAN has an invalid format, length or checksum")
	ErrOutsideSEPA = errors.New("IBAN belongs to a country outside the SEPA area")
)

var pattern = regexp.MustCompile(`^[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}$`)

var lengthsByCountry = map[string]int{
	"AD": 24, "AL": 28, "AT": 20, "BE": 16, "BG": 22, "CH": 21, "CY": 28, "CZ": 24, "DE": 22, "DK": 18, "EE": 20,
	"ES": 24, "FI": 18, "FR": 27, "GB": 22, "GI": 23, "GR": 27, "HR": 21, "HU": 28, "IE": 22, "IS": 26, "IT": 27,
	"LI": 21, "LT": 20, "LU": 20, "LV": 21, "MC": 27, "MD": 24, "ME": 22, "MK": 19, "MT": 31, "NL": 18, "NO": 15,
	"PL": 28, "PT": 25, "RO": 24, "RS": 22, "SE": 24, "SI": 19, "SK": 24, "SM": 27, "VA": 22,
}

// Parse returns the IBAN that text names, in upper case and without spaces or hyphens.
func Parse(text string) (string, error) {
	groups := strings.FieldsFunc(text, func(character rune) bool { return unicode.IsSpace(character) || character == '-' })
	number := strings.ToUpper(strings.Join(groups, ""))
	if !pattern.MatchString(number) || calculateRemainder(number) != 1 {
		return "", ErrInvalid
	}
	expectedLength, isSEPACountry := lengthsByCountry[number[:2]]
	if !isSEPACountry {
		return "", ErrOutsideSEPA
	}
	if len(number) != expectedLength {
		return "", ErrInvalid
	}
	return number, nil
}

// calculateRemainder implements ISO 7064 MOD 97-10, where the letters A to Z count as 10 to 35.
func calculateRemainder(number string) int {
	remainder := 0
	for _, character := range number[4:] + number[:4] {
		if character >= 'A' {
			remainder = (remainder*100 + int(character-'A') + 10) % 97
		} else {
			remainder = (remainder*10 + int(character-'0')) % 97
		}
	}
	return remainder
}

// Mask keeps only the country and the last four characters of a parsed IBAN.
func Mask(number string) string {
	return number[:2] + "•• •••• " + number[len(number)-4:]
}
