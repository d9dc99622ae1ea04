package backoffice

import (
	"strconv"

	"katouri/server/internal/catalog"
)

const relayPointsPath = "/admin/relay-points"

var relayPointSection = section{
	Path: relayPointsPath, Label: "Points relais", Icon: "location-outline",
	Routes: []route{
		newPageRoute("", listRelayPoints),
		newFormRoute("/new", buildRelayPointCreationForm),
		newFormRoute("/:id", buildRelayPointUpdateForm),
		newFormRoute("/:id/approve", buildRelayPointApprovalForm),
		newFormRoute("/:id/deactivate", buildRelayPointDeactivationForm),
	},
	AuditLabels: auditLabels{
		catalog.AuditActionCreateRelayPoint:     "Point relais créé",
		catalog.AuditActionUpdateRelayPoint:     "Point relais modifié",
		catalog.AuditActionApproveRelayPoint:    "Point relais approuvé",
		catalog.AuditActionDeactivateRelayPoint: "Point relais désactivé",
	},
	Badges: map[any]badge{
		catalog.RelayPointPending:     {"À approuver", "time-outline", toneWarning},
		catalog.RelayPointApproved:    {"Approuvé", "checkmark-circle", toneSuccess},
		catalog.RelayPointDeactivated: {"Désactivé", "pause-circle-outline", toneNeutral},
	},
}

func listRelayPoints(r *request) error {
	page, err := r.Catalog.ListRelayPointRecords(r.Context, r.Page)
	if err != nil {
		return err
	}
	return r.renderPage("relay-points", pageData{"RelayPoints": page.Items, "Pagination": r.buildPagination(page.NextCursor)})
}

func buildRelayPointCreationForm(r *request) (*form, error) {
	var relayPoint catalog.RelayPoint
	return &form{
		Title:          "Nouveau point relais",
		Message:        "Les fermes pourront le choisir une fois qu’il sera approuvé.",
		Fields:         listRelayPointFields(&relayPoint),
		SubmitLabel:    "Créer le point relais",
		ReturnPath:     relayPointsPath,
		SuccessMessage: "Le point relais est créé. Il reste à l’approuver.",
		Submit: func() error {
			_, err := r.Catalog.CreateRelayPoint(r.Context, r.Administrator.ID, relayPoint)
			return err
		},
	}, nil
}

func buildRelayPointUpdateForm(r *request) (*form, error) {
	record, err := r.Catalog.GetRelayPointRecord(r.Context, r.ID)
	return &form{
		Title:          record.Name,
		Message:        "Les commandes déjà acceptées gardent l’adresse et les frais qui leur ont été proposés.",
		Fields:         listRelayPointFields(&record.RelayPoint),
		SubmitLabel:    "Enregistrer",
		ReturnPath:     relayPointsPath,
		SuccessMessage: "Le point relais est enregistré.",
		Submit:         func() error { return r.Catalog.UpdateRelayPoint(r.Context, r.Administrator.ID, record.RelayPoint) },
	}, err
}

func listRelayPointFacts(record catalog.RelayPointRecord) []fact {
	return []fact{
		{"Adresse", record.Address},
		{"Horaires", record.Hours},
		{"Frais", french.FormatPrice(record.FeeCents)},
		{"Fermes qui l’ont choisi", strconv.Itoa(record.FarmCount)},
	}
}

func buildRelayPointApprovalForm(r *request) (*form, error) {
	record, err := r.Catalog.GetRelayPointRecord(r.Context, r.ID)
	return &form{
		Title:          "Approuver " + record.Name + "\u00a0?",
		Message:        "Les fermes pourront y déposer leurs commandes.",
		Facts:          listRelayPointFacts(record),
		SubmitLabel:    "Approuver",
		ReturnPath:     relayPointsPath,
		SuccessMessage: "Le point relais est approuvé.",
		Submit:         func() error { return r.Catalog.ApproveRelayPoint(r.Context, r.Administrator.ID, r.ID) },
	}, err
}

func buildRelayPointDeactivationForm(r *request) (*form, error) {
	record, err := r.Catalog.GetRelayPointRecord(r.Context, r.ID)
	return &form{
		Title: "Désactiver " + record.Name + "\u00a0?",
		Message: "Il ne sera plus proposé, et une ferme sans autre mode de remise ne sera plus listée. " +
			"Les commandes déjà acceptées le gardent.",
		Facts:          listRelayPointFacts(record),
		SubmitLabel:    "Désactiver",
		IsDestructive:  true,
		ReturnPath:     relayPointsPath,
		SuccessMessage: "Le point relais est désactivé.",
		Submit:         func() error { return r.Catalog.DeactivateRelayPoint(r.Context, r.Administrator.ID, r.ID) },
	}, err
}
