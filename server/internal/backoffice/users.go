package backoffice

import (
	"katouri/server/internal/accounts"
	"katouri/server/internal/moderation"
)

const usersPath = "/admin/users"

var userSection = section{
	Path: usersPath, Label: "Utilisateurs", Icon: "people-outline",
	Routes: []route{
		newPageRoute("", listUsers),
		newPageRoute("/:id", showUser),
		newFormRoute("/:id/suspend", buildUserSuspensionForm),
		newFormRoute("/:id/reinstate", buildUserReinstatementForm),
	},
	AuditLabels: auditLabels{
		moderation.AuditActionSuspendUser:   "Compte suspendu",
		moderation.AuditActionReinstateUser: "Compte rétabli",
	},
}

func listUsers(r *request) error {
	tabs := r.selectTab(suspensionTabs)
	filter := accounts.RecordFilter{SearchText: r.getSearchText(), IsSuspendedOnly: tabs.Selected == suspendedTab}
	page, err := r.Accounts.ListRecords(r.Context, filter, r.Page)
	if err != nil {
		return err
	}
	return r.renderPage("users", pageData{
		"Search":     searchForm{usersPath, "Nom, e-mail ou téléphone", filter.SearchText},
		"Tabs":       tabs,
		"Users":      page.Items,
		"Pagination": r.buildPagination(page.NextCursor),
	})
}

func showUser(r *request) error {
	user, err := r.Accounts.GetRecord(r.Context, r.ID)
	if err != nil {
		return err
	}
	partner, err := r.Partners.FindByUser(r.Context, r.ID)
	if err != nil {
		return err
	}
	page, err := r.Orders.ListAllOrdersOfCustomer(r.Context, r.ID, r.Page)
	if err != nil {
		return err
	}
	return r.renderPage("user", pageData{
		"User": user, "Partner": partner, "Orders": page.Items, "Pagination": r.buildPagination(page.NextCursor),
	})
}

func buildUserSuspensionForm(r *request) (*form, error) {
	user, err := r.Accounts.GetRecord(r.Context, r.ID)
	decision := newDecision(r)
	return &form{
		Title: "Suspendre " + user.DisplayName + "\u00a0?",
		Message: "Cette personne est déconnectée de tous ses appareils et ne peut plus se connecter. " +
			"Si elle tient un commerce ou une ferme, ce partenaire est suspendu aussi.",
		Fields:         []*field{newReasonField(&decision.Reason, "Noté dans le journal. Un partenaire le lira à son retour.")},
		SubmitLabel:    "Suspendre le compte",
		IsDestructive:  true,
		ReturnPath:     usersPath + "/" + r.ID.String(),
		SuccessMessage: "Le compte est suspendu.",
		Submit:         func() error { return r.Moderation.SuspendUser(r.Context, decision) },
	}, err
}

func buildUserReinstatementForm(r *request) (*form, error) {
	user, err := r.Accounts.GetRecord(r.Context, r.ID)
	return &form{
		Title:          "Rétablir " + user.DisplayName + "\u00a0?",
		Message:        "Cette personne pourra de nouveau se connecter. Son commerce ou sa ferme se rétablit séparément.",
		SubmitLabel:    "Rétablir le compte",
		ReturnPath:     usersPath + "/" + r.ID.String(),
		SuccessMessage: "Le compte est rétabli.",
		Submit:         func() error { return r.Moderation.ReinstateUser(r.Context, newDecision(r)) },
	}, err
}
