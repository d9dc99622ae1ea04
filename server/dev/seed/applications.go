package seed

import (
	"context"

	"katouri/server/dev/devapp"
	"katouri/server/internal/clock"
	"katouri/server/internal/municipalities"
	"katouri/server/internal/partners"
)

// applicationSample stays pending unless it has a rejectionReason.
type applicationSample struct {
	email, ownerName                             string
	partnerType                                  partners.Type
	name, description, legalName, siret, artwork string
	location                                     municipalities.Location
	rejectionReason                              string
}

var applications = []applicationSample{
	{
		email: "rejected@example.test", ownerName: "Rodrigue", partnerType: partners.TypeFarm,
		name: "Abattis du Larivot", legalName: "EARL du Larivot", siret: "00097301200016", artwork: "farm-orchard",
		description:     "Ramboutans, maracujas et citrons verts, cultivés en famille au bord de la rivière.",
		location:        municipalities.Location{Address: "Route du Larivot", MunicipalityCode: matoury, Latitude: 4.8952, Longitude: -52.3561},
		rejectionReason: "L’adresse est incomplète. Ajoutez le point kilométrique ou un repère, pour que les clients trouvent la ferme.",
	},
	{
		email: "pending@example.test", ownerName: "Sylviane", partnerType: partners.TypeShop,
		name: "Douceurs d’Awara", legalName: "Douceurs d’Awara SAS", siret: "00097304600014", artwork: "basket-pastry",
		description: "Pâtisserie créole\u00a0: dizé milé, comtesses et flans coco, faits chaque matin.",
		location:    municipalities.Location{Address: "24 avenue des Roches", MunicipalityCode: kourou, Latitude: 5.1571, Longitude: -52.6352},
	},
}

func createApplications(ctx context.Context, app *devapp.App) error {
	app.Clock.Advance((historyDayCount - 1) * clock.Day)
	for _, sample := range applications {
		if err := createApplication(ctx, app, sample); err != nil {
			return err
		}
		app.Clock.Advance(clock.Day)
	}
	return nil
}

func createApplication(ctx context.Context, app *devapp.App, sample applicationSample) error {
	userID, err := createAccount(ctx, app, account{sample.email, sample.ownerName, sample.location.MunicipalityCode})
	if err != nil {
		return err
	}
	photoID, err := app.StoreArtwork(ctx, userID, sample.artwork)
	if err != nil {
		return err
	}
	business, err := app.Partners.SubmitApplication(ctx, userID, partners.ApplicationInput{
		ProfileInput: partners.ProfileInput{
			Name: sample.name, Description: sample.description, AlertEmail: sample.email, PhotoID: photoID, Location: sample.location,
		},
		BankAccount: partners.BankAccount{HolderName: sample.legalName, IBAN: "FR1420041010050500013M02606"},
		Type:        sample.partnerType,
		LegalName:   sample.legalName,
		SIRET:       sample.siret,
	})
	if err != nil || sample.rejectionReason == "" {
		return err
	}
	administratorID, err := findAdministratorID(ctx, app)
	if err != nil {
		return err
	}
	return app.Partners.RejectApplication(ctx, administratorID, business.ID, sample.rejectionReason)
}
