package partners

import (
	"errors"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/iban"
	"katouri/server/internal/mail"
	"katouri/server/internal/municipalities"
)

const (
	reasonOutsideSEPA        apperror.Reason = "outside_sepa"
	reasonOutsideServiceArea apperror.Reason = "outside_service_area"
)

var siretPattern = regexp.MustCompile(`^[0-9]{14}$`)

// ProfileInput holds the fields that a partner can change without an administrator's review.
type ProfileInput struct {
	Name        string
	Description string
	AlertEmail  string
	PhotoID     uuid.UUID
	municipalities.Location
}

// ApplicationInput holds all that an applicant enters.
type ApplicationInput struct {
	ProfileInput
	BankAccount
	Type      Type
	LegalName string
	SIRET     string
}

func parseApplicationInput(input ApplicationInput) (ApplicationInput, error) {
	violations := apperror.Violations{}
	input.ProfileInput = parseProfileInput(input.ProfileInput, violations)
	input.BankAccount = parseBankAccountFields(input.BankAccount, violations)
	input.LegalName = violations.ParseRequiredLine("legalName", input.LegalName)
	if input.SIRET = strings.Join(strings.Fields(input.SIRET), ""); !isValidSIRET(input.SIRET) {
		violations.Add("siret", apperror.Invalid)
	}
	return input, violations.Err()
}

func parseProfileInput(input ProfileInput, violations apperror.Violations) ProfileInput {
	input.Name = violations.ParseRequiredLine("name", input.Name)
	input.Address = violations.ParseRequiredLine("address", input.Address)
	input.Description = strings.TrimSpace(input.Description)
	var ok bool
	if input.AlertEmail, ok = mail.ParseAddress(input.AlertEmail); !ok {
		violations.Add("alertEmail", apperror.Invalid)
	}
	if _, ok := municipalities.Find(input.MunicipalityCode); !ok {
		violations.Add("municipalityCode", apperror.Invalid)
	}
	if !input.IsInServiceArea() {
		violations.Add("latitude", reasonOutsideServiceArea)
	}
	return input
}

// ParseBankAccount checks and normalizes typed bank details.
func ParseBankAccount(input BankAccount) (BankAccount, error) {
	violations := apperror.Violations{}
	account := parseBankAccountFields(input, violations)
	return account, violations.Err()
}

func parseBankAccountFields(input BankAccount, violations apperror.Violations) BankAccount {
	number, err := iban.Parse(input.IBAN)
	if errors.Is(err, iban.ErrOutsideSEPA) {
		violations.Add("iban", reasonOutsideSEPA)
	} else if err != nil {
		violations.Add("iban", apperror.Invalid)
	}
	return BankAccount{HolderName: violations.ParseRequiredLine("holderName", input.HolderName), IBAN: number}
}

// isValidSIRET applies the Luhn check, and refuses the all-zero number that would pass it.
func isValidSIRET(siret string) bool {
	if !siretPattern.MatchString(siret) {
		return false
	}
	sum := 0
	for index, character := range siret {
		digit := int(character - '0')
		if index%2 == 0 {
			digit *= 2
		}
		sum += digit/10 + digit%10
	}
	return sum > 0 && sum%10 == 0
}
