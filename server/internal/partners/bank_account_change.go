package partners

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// ChangeBankAccount stores a result of ParseBankAccount and alerts the owner. The caller confirms
// the owner's identity first.
func (s *Service) ChangeBankAccount(ctx context.Context, partnerID uuid.UUID, account BankAccount) (business Business, err error) {
	err = database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		if err := s.SaveBankAccount(ctx, tx, partnerID, account); err != nil {
			return err
		}
		if business, err = GetBusiness(ctx, tx, partnerID); err != nil {
			return err
		}
		return s.NotifyOwner(ctx, tx, business, "partners.bankAccountChanged", business.MaskedIBAN)
	})
	if err != nil {
		return Business{}, fmt.Errorf("change bank account: %w", err)
	}
	return business, nil
}
