package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/audit"
	"katouri/server/internal/database"
)

const maxRelayFeeCents = 5000

// The audit actions on a relay point.
const (
	AuditActionCreateRelayPoint     audit.Action = "relayPoint.create"
	AuditActionUpdateRelayPoint     audit.Action = "relayPoint.update"
	AuditActionApproveRelayPoint    audit.Action = "relayPoint.approve"
	AuditActionDeactivateRelayPoint audit.Action = "relayPoint.deactivate"
)

// CreateRelayPoint adds a relay point that awaits approval, and returns its ID.
func (s *Service) CreateRelayPoint(ctx context.Context, administratorID uuid.UUID, input RelayPoint) (uuid.UUID, error) {
	if err := input.validateFields(); err != nil {
		return uuid.Nil, err
	}
	entry := audit.Entry{AdministratorID: administratorID, Action: AuditActionCreateRelayPoint, SubjectID: database.NewID()}
	return entry.SubjectID, s.writeRelayPoint(ctx, entry, `
		INSERT INTO relay_points (`+relayPointColumns+`, is_approved, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, false, $9)`, append(input.listEditableValues(), s.Clock.Now())...)
}

// UpdateRelayPoint replaces a relay point's fields. Answered orders keep their own copy of them.
func (s *Service) UpdateRelayPoint(ctx context.Context, administratorID uuid.UUID, input RelayPoint) error {
	if err := input.validateFields(); err != nil {
		return err
	}
	entry := audit.Entry{AdministratorID: administratorID, Action: AuditActionUpdateRelayPoint, SubjectID: input.ID}
	return s.writeRelayPoint(ctx, entry, `
		UPDATE relay_points SET (`+relayPointColumns+`) = ($1, $2, $3, $4, $5, $6, $7, $8) WHERE id = $1`,
		input.listEditableValues()...)
}

// ApproveRelayPoint lets farmers offer a pending or deactivated relay point.
func (s *Service) ApproveRelayPoint(ctx context.Context, administratorID, relayPointID uuid.UUID) error {
	entry := audit.Entry{AdministratorID: administratorID, Action: AuditActionApproveRelayPoint, SubjectID: relayPointID}
	return s.writeRelayPoint(ctx, entry,
		`UPDATE relay_points SET is_approved = true, deactivated_at = NULL WHERE id = $1 AND NOT is_approved`)
}

// DeactivateRelayPoint hides a relay point. Farms keep their selection of it, for a later approval.
func (s *Service) DeactivateRelayPoint(ctx context.Context, administratorID, relayPointID uuid.UUID) error {
	entry := audit.Entry{AdministratorID: administratorID, Action: AuditActionDeactivateRelayPoint, SubjectID: relayPointID}
	return s.writeRelayPoint(ctx, entry,
		`UPDATE relay_points SET is_approved = false, deactivated_at = $2 WHERE id = $1 AND deactivated_at IS NULL`, s.Clock.Now())
}

// writeRelayPoint runs statement, whose $1 is the subject of entry, and records entry.
func (s *Service) writeRelayPoint(ctx context.Context, entry audit.Entry, statement string, values ...any) error {
	err := database.RunTransaction(ctx, s.Pool, func(tx *database.Tx) error {
		names, err := database.QueryValues[string](ctx, tx, statement+` RETURNING name`, append([]any{entry.SubjectID}, values...)...)
		if err != nil {
			return err
		}
		if len(names) == 0 {
			return apperror.New(apperror.InvalidTransition, "no relay point with this ID allows the action")
		}
		entry.SubjectName, entry.CreatedAt = names[0], s.Clock.Now()
		return audit.Record(ctx, tx, entry)
	})
	if err != nil {
		return fmt.Errorf("apply %s to %s: %w", entry.Action, entry.SubjectID, err)
	}
	return nil
}

// listEditableValues follows the order of relayPointColumns, after the ID.
func (p RelayPoint) listEditableValues() []any {
	return []any{p.Name, p.Hours, p.FeeCents, p.Address, p.MunicipalityCode, p.Latitude, p.Longitude}
}

func (p RelayPoint) validateFields() error {
	violations := apperror.Violations{}
	if p.FeeCents > maxRelayFeeCents {
		violations.AddLimit("feeCents", apperror.TooLarge, maxRelayFeeCents)
	}
	if !p.IsInServiceArea() {
		violations.Add("coordinates", apperror.Invalid)
	}
	return violations.Err()
}
