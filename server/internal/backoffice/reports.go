package backoffice

import (
	"net/http"

	"katouri/server/internal/apperror"
	"katouri/server/internal/chat"
	"katouri/server/internal/moderation"
	"katouri/server/internal/photos"
)

const reportsPath = "/admin/reports"

var reportSection = section{
	Path: reportsPath, Label: "Signalements", Icon: "flag-outline",
	Routes: []route{
		newPageRoute("", listReports),
		newPageRoute("/:id", showReport),
		newReportPhotoRoute("/:id/photo", photos.SizeFull),
		newReportPhotoRoute("/:id/thumbnail", photos.SizeCard),
		newFormRoute("/:id/remove", buildContentRemovalForm),
		newFormRoute("/:id/dismiss", buildReportDismissalForm),
	},
	AuditLabels: auditLabels{
		moderation.AuditActionRemoveContent: "Contenu retiré",
		moderation.AuditActionDismissReport: "Signalement classé sans suite",
	},
	Labels: map[any]string{
		moderation.TargetBasket:      "Panier",
		moderation.TargetProduct:     "Produit",
		moderation.TargetReview:      "Avis",
		moderation.TargetReviewReply: "Réponse à un avis",
		moderation.TargetMessage:     "Message",

		moderation.ReasonOffensive:  "Injurieux ou choquant",
		moderation.ReasonMisleading: "Faux ou trompeur",
		moderation.ReasonUnsafe:     "Dangereux ou interdit",
		moderation.ReasonSpam:       "Publicité ou arnaque",
		moderation.ReasonOther:      "Autre raison",
	},
	Badges: map[any]badge{
		moderation.StatusOpen:      {"À examiner", "time-outline", toneWarning},
		moderation.StatusRemoved:   {"Contenu retiré", "trash-outline", toneDanger},
		moderation.StatusDismissed: {"Sans suite", "checkmark-circle-outline", toneNeutral},
	},
}

var reportTabs = []option{
	{string(moderation.StatusOpen), "À examiner"},
	{string(moderation.StatusRemoved), "Contenus retirés"},
	{string(moderation.StatusDismissed), "Sans suite"},
}

func listReports(r *request) error {
	tabs := r.selectTab(reportTabs)
	page, err := r.Moderation.ListReports(r.Context, moderation.Status(tabs.Selected), r.Page)
	if err != nil {
		return err
	}
	return r.renderPage("reports", pageData{"Tabs": tabs, "Reports": page.Items, "Pagination": r.buildPagination(page.NextCursor)})
}

func showReport(r *request) error {
	report, err := r.Moderation.GetReport(r.Context, r.ID)
	if err != nil {
		return err
	}
	var messages []chat.Message
	if report.TargetType == moderation.TargetMessage && report.Status == moderation.StatusOpen {
		if messages, err = r.Chat.ListSurroundingTexts(r.Context, report.TargetID); err != nil {
			return err
		}
	}
	counts, err := r.Moderation.CountRelatedReports(r.Context, report)
	if err != nil {
		return err
	}
	return r.renderPage("report", pageData{"Report": report, "Related": counts, "Messages": messages})
}

// newReportPhotoRoute also serves a photo that a removal has unpublished.
func newReportPhotoRoute(path string, size photos.Size) route {
	return newPageRoute(path, func(r *request) error {
		report, err := r.Moderation.GetReport(r.Context, r.ID)
		if err != nil {
			return err
		}
		if report.ContentPhotoID == nil {
			return apperror.New(apperror.NotFound, "report %s has no photo", r.ID)
		}
		content, err := r.Photos.ReadPhoto(*report.ContentPhotoID, size)
		if err != nil {
			return err
		}
		r.Gin.Data(http.StatusOK, "image/jpeg", content)
		return nil
	})
}

func buildContentRemovalForm(r *request) (*form, error) {
	report, err := r.Moderation.GetReport(r.Context, r.ID)
	decision := newDecision(r)
	message := "Plus personne ne le verra dans l’application. Cette action est définitive."
	if report.TargetType == moderation.TargetBasket {
		message += " Les réservations non payées sont annulées\u00a0; les commandes payées sont conservées." +
			" S’il vient d’un panier récurrent, celui-ci est mis en pause et ses copies en vente sont retirées."
	}
	if report.ContentPhotoID != nil {
		message += " Sa photo disparaît partout où l’auteur l’a utilisée, et reste visible sur ce signalement."
	}
	return &form{
		Title:          "Retirer ce contenu\u00a0?",
		Message:        message,
		Facts:          []fact{{"Auteur", report.AuthorName}, {"Contenu", report.ContentText}},
		Fields:         []*field{newReasonField(&decision.Reason, "L’auteur le reçoit en notification.")},
		SubmitLabel:    "Retirer le contenu",
		IsDestructive:  true,
		ReturnPath:     reportsPath + "/" + r.ID.String(),
		SuccessMessage: "Le contenu est retiré et son auteur est prévenu.",
		Submit:         func() error { return r.Moderation.RemoveReportedContent(r.Context, decision) },
	}, err
}

func buildReportDismissalForm(r *request) (*form, error) {
	_, err := r.Moderation.GetReport(r.Context, r.ID)
	return &form{
		Title:          "Classer sans suite\u00a0?",
		Message:        "Le contenu reste visible. Tous ses signalements en attente sont clos.",
		SubmitLabel:    "Classer sans suite",
		ReturnPath:     reportsPath + "/" + r.ID.String(),
		SuccessMessage: "Le signalement est classé sans suite.",
		Submit:         func() error { return r.Moderation.DismissReport(r.Context, newDecision(r)) },
	}, err
}
