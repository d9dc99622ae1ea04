package backoffice

import (
	"katouri/server/internal/moderation"
	"katouri/server/internal/partners"
	"katouri/server/internal/whatsapp"
)

const partnersPath = "/admin/partners"

var partnerSection = section{
	Path: partnersPath, Label: "Partenaires", Icon: "storefront-outline",
	Routes: []route{
		newPageRoute("", listPartners),
		newPageRoute("/:id", showPartner),
		newFormRoute("/:id/suspend", buildPartnerSuspensionForm),
		newFormRoute("/:id/reinstate", buildPartnerReinstatementForm),
	},
	AuditLabels: auditLabels{
		moderation.AuditActionSuspendPartner:   "Partenaire suspendu",
		moderation.AuditActionReinstatePartner: "Partenaire rétabli",
	},
}

const suspendedTab = "suspended"

var suspensionTabs = []option{{"all", "Tous"}, {suspendedTab, "Suspendus"}}

func listPartners(r *request) error {
	tabs := r.selectTab(suspensionTabs)
	filter := partners.BusinessFilter{SearchText: r.getSearchText(), IsSuspendedOnly: tabs.Selected == suspendedTab}
	page, err := r.Partners.ListBusinesses(r.Context, filter, r.Page)
	if err != nil {
		return err
	}
	return r.renderPage("partners", pageData{
		"Search":     searchForm{partnersPath, "Nom, raison sociale ou SIRET", filter.SearchText},
		"Tabs":       tabs,
		"Partners":   page.Items,
		"Pagination": r.buildPagination(page.NextCursor),
	})
}

func showPartner(r *request) error {
	partner, err := partners.GetBusiness(r.Context, r.Pool, r.ID)
	if err != nil {
		return err
	}
	if !partner.HasProAccess() {
		return r.redirectTo(applicationsPath + "/" + r.ID.String())
	}
	link, err := whatsapp.GetLink(r.Context, r.Pool, r.ID, r.Clock.Now())
	if err != nil {
		return err
	}
	page, err := r.Orders.ListPaidOrdersOfPartner(r.Context, r.ID, r.Page)
	if err != nil {
		return err
	}
	return r.renderPage("partner", pageData{
		"Partner": partner, "WhatsAppNumber": link.PhoneNumber, "Orders": page.Items, "Pagination": r.buildPagination(page.NextCursor),
	})
}

// newDecision returns the signed-in administrator's decision on the subject of the request's path.
func newDecision(r *request) moderation.Decision {
	return moderation.Decision{AdministratorID: r.Administrator.ID, SubjectID: r.ID}
}

func buildPartnerSuspensionForm(r *request) (*form, error) {
	partner, err := partners.GetBusiness(r.Context, r.Pool, r.ID)
	decision := newDecision(r)
	return &form{
		Title: "Suspendre " + partner.Name + "\u00a0?",
		Message: "Ses offres sont masquées, ses commandes non payées sont annulées et ses versements sont mis en pause. " +
			"Les commandes déjà payées peuvent encore être remises.",
		Fields:         []*field{newReasonField(&decision.Reason, "Le partenaire le lit dans l’application.")},
		SubmitLabel:    "Suspendre",
		IsDestructive:  true,
		ReturnPath:     partnersPath + "/" + r.ID.String(),
		SuccessMessage: "Le partenaire est suspendu.",
		Submit:         func() error { return r.Moderation.SuspendPartner(r.Context, decision) },
	}, err
}

func buildPartnerReinstatementForm(r *request) (*form, error) {
	partner, err := partners.GetBusiness(r.Context, r.Pool, r.ID)
	return &form{
		Title:          "Rétablir " + partner.Name + "\u00a0?",
		Message:        "Ses offres en cours redeviennent visibles et ses versements reprennent.",
		SubmitLabel:    "Rétablir",
		ReturnPath:     partnersPath + "/" + r.ID.String(),
		SuccessMessage: "Le partenaire est rétabli.",
		Submit:         func() error { return r.Moderation.ReinstatePartner(r.Context, newDecision(r)) },
	}, err
}
