package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// Status is the state of a report.
type Status string

// The report statuses.
const (
	StatusOpen      Status = "open"
	StatusRemoved   Status = "removed"
	StatusDismissed Status = "dismissed"
)

// Report is a report as an administrator sees it.
type Report struct {
	ID uuid.UUID
	ReportInput
	Content
	Status       Status
	ReporterName string
	AuthorName   string
	// The two fields below are nil unless the author owns a partner.
	AuthorPartnerID   *uuid.UUID
	AuthorPartnerName *string
	IsAuthorSuspended bool
	CreatedAt         time.Time
}

const selectReports = `
	SELECT reports.id, reporter_id, target_type, target_id, reason, details, reports.status, reports.created_at,
		author_id, content_text, content_photo_id,
		(SELECT display_name FROM users WHERE id = reporter_id) AS reporter_name,
		authors.display_name AS author_name, authors.suspension_reason IS NOT NULL AS is_author_suspended,
		partners.id AS author_partner_id, partners.name AS author_partner_name
	FROM reports JOIN users authors ON authors.id = author_id
	LEFT JOIN partners ON partners.user_id = author_id AND partners.status IN ('approved', 'suspended') `

// GetReport returns one report.
func (s *Service) GetReport(ctx context.Context, reportID uuid.UUID) (Report, error) {
	report, err := database.QueryOne[Report](ctx, s.Pool, selectReports+`WHERE reports.id = $1`, reportID)
	if err != nil {
		return Report{}, fmt.Errorf("get report %s: %w", reportID, err)
	}
	return report, nil
}

// RelatedCounts helps an administrator to decide on a report.
type RelatedCounts struct {
	// OpenReportCount counts the open reports of the same target, this one included.
	OpenReportCount int
	// AuthorRemovalCount counts the author's pieces of content that administrators have removed.
	AuthorRemovalCount int
}

// CountRelatedReports counts the reports that share the target or the author of report.
func (s *Service) CountRelatedReports(ctx context.Context, report Report) (RelatedCounts, error) {
	counts, err := database.QueryOne[RelatedCounts](ctx, s.Pool, `
		SELECT (SELECT count(*) FROM reports WHERE target_id = $1 AND target_type = $2 AND status = 'open') AS open_report_count,
			(SELECT count(DISTINCT target_id) FROM reports WHERE author_id = $3 AND status = 'removed') AS author_removal_count`,
		report.TargetID, report.TargetType, report.AuthorID)
	if err != nil {
		return RelatedCounts{}, fmt.Errorf("count reports related to %s: %w", report.ID, err)
	}
	return counts, nil
}

// ListReports returns the reports that have status, newest first.
func (s *Service) ListReports(ctx context.Context, status Status, page database.PageRequest) (database.Page[Report], error) {
	reports, err := database.QueryAll[Report](ctx, s.Pool, selectReports+`
		WHERE reports.status = $1 AND (reports.created_at, reports.id) < ($2, $3)
		ORDER BY reports.created_at DESC, reports.id DESC LIMIT $4`, status, page.Before.Time, page.Before.ID, page.RowLimit)
	if err != nil {
		return database.Page[Report]{}, fmt.Errorf("list %s reports: %w", status, err)
	}
	return database.NewPage(reports, page, func(report Report) database.Cursor {
		return database.Cursor{Time: report.CreatedAt, ID: report.ID}
	}), nil
}

// OpenReports await a decision.
var OpenReports = database.RowSet{Table: "reports", Condition: `status = 'open'`}
