package partners

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/audit"
	"katouri/server/internal/database"
	"katouri/server/internal/photos"
)

// The administrators' decisions on an application.
const (
	AuditActionApprove audit.Action = "application.approve"
	AuditActionReject  audit.Action = "application.reject"
)

// SubmitApplication creates a user's pending partner, or replaces their rejected application.
func (s *Service) SubmitApplication(ctx context.Context, userID uuid.UUID, input ApplicationInput) (Business, error) {
	input, err := parseApplicationInput(input)
	if err != nil {
		return Business{}, err
	}
	err = database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		if err := photos.RequireOwner(ctx, tx, input.PhotoID, userID); err != nil {
			return err
		}
		partnerID, err := s.upsertApplication(ctx, tx, userID, input)
		if err != nil {
			return err
		}
		s.Publisher.PublishAfterCommit(tx, UserUpdatedEvent, userID)
		return s.SaveBankAccount(ctx, tx, partnerID, input.BankAccount)
	})
	if err != nil {
		return Business{}, fmt.Errorf("submit application of user %s: %w", userID, err)
	}
	return s.GetOwnBusiness(ctx, userID)
}

func (s *Service) upsertApplication(ctx context.Context, tx *database.Tx, userID uuid.UUID, input ApplicationInput) (uuid.UUID, error) {
	partnerIDs, err := database.QueryValues[uuid.UUID](ctx, tx, `
		INSERT INTO partners (id, user_id, status, type, name, description, legal_name, siret, alert_email, photo_id,
			address, municipality_code, latitude, longitude, submitted_at, created_at)
		VALUES ($1, $2, 'pending', $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $14)
		ON CONFLICT (user_id) DO UPDATE SET status = 'pending', rejection_reason = NULL,
			type = $3, name = $4, description = $5, legal_name = $6, siret = $7, alert_email = $8, photo_id = $9,
			address = $10, municipality_code = $11, latitude = $12, longitude = $13, submitted_at = $14
		WHERE partners.status = 'rejected'
		RETURNING id`,
		database.NewID(), userID, input.Type, input.Name, input.Description, input.LegalName, input.SIRET, input.AlertEmail,
		input.PhotoID, input.Address, input.MunicipalityCode, input.Latitude, input.Longitude, s.Clock.Now())
	if err != nil {
		return uuid.Nil, err
	}
	if len(partnerIDs) == 0 {
		return uuid.Nil, apperror.New(apperror.InvalidTransition, "only a rejected application can be submitted again")
	}
	return partnerIDs[0], nil
}

// ApproveApplication gives a pending partner access to the Pro operations.
func (s *Service) ApproveApplication(ctx context.Context, administratorID, partnerID uuid.UUID) error {
	entry := audit.Entry{AdministratorID: administratorID, Action: AuditActionApprove, SubjectID: partnerID}
	return s.decideApplication(ctx, entry, StatusApproved)
}

// RejectApplication returns a pending application to its owner, who reads reason.
func (s *Service) RejectApplication(ctx context.Context, administratorID, partnerID uuid.UUID, reason string) error {
	entry := audit.Entry{AdministratorID: administratorID, Action: AuditActionReject, SubjectID: partnerID, Detail: reason}
	return s.decideApplication(ctx, entry, StatusRejected)
}

func (s *Service) decideApplication(ctx context.Context, entry audit.Entry, status Status) error {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		if status == StatusApproved {
			if err := requireActiveOwner(ctx, tx, entry.SubjectID); err != nil {
				return err
			}
		}
		result, err := tx.Exec(ctx, `
			UPDATE partners SET status = $2, rejection_reason = nullif($3, '') WHERE id = $1 AND status = 'pending'`,
			entry.SubjectID, status, entry.Detail)
		if err != nil {
			return err
		}
		business, err := GetBusiness(ctx, tx, entry.SubjectID)
		if err != nil {
			return err
		}
		if result.RowsAffected() == 0 {
			return apperror.New(apperror.InvalidTransition, "status is %s, not pending", business.Status)
		}
		entry.SubjectName, entry.CreatedAt = business.Name, s.Clock.Now()
		if err := audit.Record(ctx, tx, entry); err != nil {
			return err
		}
		return s.NotifyOwner(ctx, tx, business, "partners."+string(status), entry.Detail)
	})
	if err != nil {
		return fmt.Errorf("set application %s to %s: %w", entry.SubjectID, status, err)
	}
	return nil
}
