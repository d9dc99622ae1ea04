package backoffice

import (
	"github.com/google/uuid"

	"katouri/server/internal/accounts"
	"katouri/server/internal/audit"
)

type auditLabels map[audit.Action]string

var auditSection = section{
	Path: "/admin/audit", Label: "Journal", Icon: "list-outline",
	Routes:      []route{newPageRoute("", listAuditEntries)},
	AuditLabels: auditLabels{accounts.ActionAdministratorSignIn: "Connexion"},
}

type auditRow struct {
	audit.StoredEntry
	Label      string
	Icon       string
	SubjectURL string
}

func listAuditEntries(r *request) error {
	page, err := audit.ListEntries(r.Context, r.Pool, r.Page)
	if err != nil {
		return err
	}
	var rows []auditRow
	for _, entry := range page.Items {
		rows = append(rows, buildAuditRow(entry, r.sections))
	}
	return r.renderPage("audit", pageData{"Rows": rows, "Pagination": r.buildPagination(page.NextCursor)})
}

// buildAuditRow shows the raw name of an action that no section describes any more.
func buildAuditRow(entry audit.StoredEntry, sections []section) auditRow {
	row := auditRow{StoredEntry: entry, Label: string(entry.Action), Icon: "list-outline"}
	for _, section := range sections {
		if label, exists := section.AuditLabels[entry.Action]; exists {
			row.Label, row.Icon = label, section.Icon
			if entry.SubjectID != uuid.Nil {
				row.SubjectURL = section.Path + "/" + entry.SubjectID.String()
			}
		}
	}
	return row
}
