package backoffice

import "katouri/server/internal/partners"

const applicationsPath = "/admin/applications"

var applicationSection = section{
	Path: applicationsPath, Label: "Candidatures", Icon: "document-text-outline",
	Routes: []route{
		newPageRoute("", listApplications),
		newPageRoute("/:id", showApplication),
		newFormRoute("/:id/approve", buildApplicationApprovalForm),
		newFormRoute("/:id/reject", buildApplicationRejectionForm),
	},
	AuditLabels: auditLabels{
		partners.AuditActionApprove: "Candidature acceptée",
		partners.AuditActionReject:  "Candidature refusée",
	},
	Labels: map[any]string{partners.TypeShop: "Commerce", partners.TypeFarm: "Ferme"},
	Badges: map[any]badge{
		partners.StatusApproved:  {"Actif", "checkmark-circle", toneSuccess},
		partners.StatusSuspended: {"Suspendu", "pause-circle-outline", toneDanger},
		partners.StatusPending:   {"En attente", "hourglass-outline", toneWarning},
		partners.StatusRejected:  {"Refusée", "close-circle-outline", toneDanger},
	},
}

var applicationTabs = []option{
	{string(partners.StatusPending), "En attente"},
	{string(partners.StatusRejected), "Refusées"},
	{string(partners.StatusApproved), "Acceptées"},
}

func listApplications(r *request) error {
	tabs := r.selectTab(applicationTabs)
	page, err := r.Partners.ListApplications(r.Context, partners.Status(tabs.Selected), r.Page)
	if err != nil {
		return err
	}
	return r.renderPage("applications", pageData{"Tabs": tabs, "Businesses": page.Items, "Pagination": r.buildPagination(page.NextCursor)})
}

func showApplication(r *request) error {
	business, err := partners.GetBusiness(r.Context, r.Pool, r.ID)
	if err != nil {
		return err
	}
	duplicates, err := r.Partners.ListPartnersWithSameSIRET(r.Context, business)
	if err != nil {
		return err
	}
	return r.renderPage("application", pageData{"Business": business, "Duplicates": duplicates})
}

func listApplicationFacts(business partners.Business) []fact {
	return []fact{{"Établissement", business.Name}, {"Raison sociale", business.LegalName}, {"SIRET", business.SIRET}}
}

func buildApplicationApprovalForm(r *request) (*form, error) {
	business, err := partners.GetBusiness(r.Context, r.Pool, r.ID)
	return &form{
		Title:          "Accepter la candidature\u00a0?",
		Message:        "L’établissement pourra vendre tout de suite. Sa raison sociale et son SIRET ne seront plus modifiables.",
		Facts:          listApplicationFacts(business),
		SubmitLabel:    "Accepter",
		ReturnPath:     applicationsPath + "/" + r.ID.String(),
		SuccessMessage: "La candidature est acceptée.",
		Submit:         func() error { return r.Partners.ApproveApplication(r.Context, r.Administrator.ID, r.ID) },
	}, err
}

func buildApplicationRejectionForm(r *request) (*form, error) {
	business, err := partners.GetBusiness(r.Context, r.Pool, r.ID)
	var reason string
	return &form{
		Title:          "Refuser la candidature\u00a0?",
		Message:        "Le candidat pourra la corriger et la renvoyer.",
		Facts:          listApplicationFacts(business),
		Fields:         []*field{newReasonField(&reason, "Le candidat le lit dans l’application et par e-mail. Dites-lui quoi corriger.")},
		SubmitLabel:    "Refuser",
		IsDestructive:  true,
		ReturnPath:     applicationsPath + "/" + r.ID.String(),
		SuccessMessage: "La candidature est refusée.",
		Submit:         func() error { return r.Partners.RejectApplication(r.Context, r.Administrator.ID, r.ID, reason) },
	}, err
}
