package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/internal/apperror"
	"katouri/server/internal/audit"
	"katouri/server/internal/database"
	"katouri/server/internal/localization"
	"katouri/server/internal/notifications"
)

// The audit actions on a report.
const (
	AuditActionRemoveContent audit.Action = "report.removeContent"
	AuditActionDismissReport audit.Action = "report.dismiss"
)

// DismissReport keeps the content, and closes every open report of it.
func (s *Service) DismissReport(ctx context.Context, decision Decision) error {
	report, err := s.GetReport(ctx, decision.SubjectID)
	if err != nil {
		return err
	}
	return s.applyDecision(ctx, AuditActionDismissReport, decision, func(tx *database.Tx) (string, error) {
		return "", closeReports(ctx, tx, report, StatusDismissed)
	})
}

// RemoveReportedContent removes the content with its photo, closes every open report of it, and
// tells its author why.
func (s *Service) RemoveReportedContent(ctx context.Context, decision Decision) error {
	report, err := s.GetReport(ctx, decision.SubjectID)
	if err != nil {
		return err
	}
	return s.applyDecision(ctx, AuditActionRemoveContent, decision, func(tx *database.Tx) (string, error) {
		if err := closeReports(ctx, tx, report, StatusRemoved); err != nil {
			return "", err
		}
		if err := s.removeTarget(ctx, tx, report); err != nil {
			return "", err
		}
		if err := s.notifyAuthor(ctx, tx, report, decision.Reason); err != nil {
			return "", err
		}
		return "", s.unpublishPhotos(ctx, tx, report)
	})
}

// closeReports fails unless report itself is among the open reports of its target.
func closeReports(ctx context.Context, tx *database.Tx, report Report, status Status) error {
	var wasOpen bool
	err := tx.QueryRow(ctx, `
		WITH closed AS (
			UPDATE reports SET status = $4 WHERE target_type = $2 AND target_id = $3 AND status = 'open' RETURNING id)
		SELECT $1 IN (SELECT id FROM closed)`, report.ID, report.TargetType, report.TargetID, status).Scan(&wasOpen)
	if err == nil && !wasOpen {
		return apperror.New(apperror.InvalidTransition, "report is not open")
	}
	return err
}

func (s *Service) removeTarget(ctx context.Context, tx *database.Tx, report Report) error {
	switch report.TargetType {
	case TargetBasket:
		return s.removeBasket(ctx, tx, report)
	case TargetProduct:
		return s.Catalog.MarkProductRemoved(ctx, tx, report.TargetID)
	case TargetReview:
		return s.Reviews.RemoveReview(ctx, tx, report.TargetID)
	case TargetReviewReply:
		return s.Reviews.RemoveReply(ctx, tx, report.TargetID)
	case TargetMessage:
		return s.Chat.RemoveMessage(ctx, tx, report.TargetID)
	default:
		return fmt.Errorf("unknown target type %q", report.TargetType)
	}
}

func (s *Service) notifyAuthor(ctx context.Context, tx *database.Tx, report Report, reason string) error {
	drafts := []notifications.Draft{{
		RecipientIDs: []uuid.UUID{report.AuthorID},
		Kind:         notifications.KindModeration,
		MessageID:    "moderation.removed",
		Target:       notifications.Target{Path: "/help"},
		BuildData: func(localizer localization.Localizer) localization.Data {
			return localization.Data{"Content": localizer.Translate("moderation."+string(report.TargetType), nil), "Reason": reason}
		},
	}}
	if report.TargetType == TargetBasket || report.TargetType == TargetProduct {
		drafts = append(drafts, notifications.Draft{
			RecipientIDs: []uuid.UUID{report.AuthorID},
			Kind:         notifications.KindModeration,
			MessageID:    "moderation.photoRemoved",
			Target:       notifications.Target{Path: "/pro"},
			BuildData:    func(localization.Localizer) localization.Data { return nil },
		})
	}
	return s.Notifications.NotifyUsers(ctx, tx, drafts...)
}
