package config

import (
	"errors"
	"fmt"
	"regexp"
	"strings"

	"katouri/server/internal/iban"
)

var bicPattern = regexp.MustCompile(`^[A-Z0-9]{4}[A-Z]{2}[A-Z0-9]{2}([A-Z0-9]{3})?$`)

// PayoutAccount is the operator's bank account. Without it the back office creates no bank file.
type PayoutAccount struct {
	HolderName string `env:"PAYOUT_ACCOUNT_HOLDER"`
	IBAN       string `env:"PAYOUT_ACCOUNT_IBAN"`
	BIC        string `env:"PAYOUT_ACCOUNT_BIC"`
}

func parsePayoutAccount(account PayoutAccount) (_ PayoutAccount, err error) {
	if account == (PayoutAccount{}) {
		return account, nil
	}
	if strings.TrimSpace(account.HolderName) == "" || account.IBAN == "" || account.BIC == "" {
		return PayoutAccount{}, errors.New("PAYOUT_ACCOUNT_HOLDER, PAYOUT_ACCOUNT_IBAN and PAYOUT_ACCOUNT_BIC must be set together")
	}
	if account.IBAN, err = iban.Parse(account.IBAN); err != nil {
		return PayoutAccount{}, fmt.Errorf("parse PAYOUT_ACCOUNT_IBAN: %w", err)
	}
	account.BIC = strings.ToUpper(strings.ReplaceAll(account.BIC, " ", ""))
	if !bicPattern.MatchString(account.BIC) {
		return PayoutAccount{}, fmt.Errorf("PAYOUT_ACCOUNT_BIC %q is not a BIC of 8 or 11 characters", account.BIC)
	}
	return account, nil
}
