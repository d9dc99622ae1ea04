// Package phonenumber reads mobile numbers as the residents of French Guiana type them.
package phonenumber

import "github.com/nyaruka/phonenumbers/v2"

const mainlandCountryCode = 33

// candidateRegions share one national format, and residents type their numbers without a prefix.
var candidateRegions = []string{"GF", "GP", "MQ", "RE", "FR"}

// Parse returns text in E.164 format. ok is false unless text is a valid mobile number.
func Parse(text string) (e164 string, ok bool) {
	if e164, ok = parseInCandidateRegions(text); ok {
		return e164, true
	}
	// Autofill often puts the mainland's prefix before an overseas number.
	number, err := phonenumbers.Parse(text, "FR")
	if err != nil || number.GetCountryCode() != mainlandCountryCode {
		return "", false
	}
	return parseInCandidateRegions("0" + phonenumbers.GetNationalSignificantNumber(number))
}

func parseInCandidateRegions(text string) (e164 string, ok bool) {
	for _, region := range candidateRegions {
		if number, err := phonenumbers.Parse(text, region); err == nil && isMobile(number) {
			return phonenumbers.Format(number, phonenumbers.E164), true
		}
	}
	return "", false
}

// isMobile is false for an invalid number, whose type is unknown.
func isMobile(number *phonenumbers.PhoneNumber) bool {
	numberType := phonenumbers.GetNumberType(number)
	return numberType == phonenumbers.MOBILE || numberType == phonenumbers.FIXED_LINE_OR_MOBILE
}

// Format groups the digits of an E.164 number for display: "+594 694 20 12 34". A number of an
// unknown numbering plan stays as it is.
func Format(e164 string) string {
	number, err := phonenumbers.Parse(e164, "")
	if err != nil {
		return e164
	}
	return phonenumbers.Format(number, phonenumbers.INTERNATIONAL)
}
