package seed

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/dev/devapp"
	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
	"katouri/server/internal/partners"
)

func createFarms(ctx context.Context, app *devapp.App) (err error) {
	relayPointIDsByName := map[string]uuid.UUID{}
	for _, relayPoint := range relayPoints {
		if relayPointIDsByName[relayPoint.Name], err = app.InsertRelayPoint(ctx, relayPoint); err != nil {
			return err
		}
	}
	for _, sample := range farms {
		if err := createFarm(ctx, app, sample, relayPointIDsByName); err != nil {
			return err
		}
	}
	return nil
}

func createFarm(ctx context.Context, app *devapp.App, sample farmSample, relayPointIDsByName map[string]uuid.UUID) error {
	fixture := devapp.PartnerFixture{
		Type: partners.TypeFarm, Name: sample.name, Description: sample.description, Location: sample.location,
	}
	owner := account{sample.email, sample.ownerName, sample.location.MunicipalityCode}
	farm, err := createPartner(ctx, app, owner, fixture, sample.artwork)
	if err != nil {
		return err
	}
	for _, product := range sample.products {
		if err := createProduct(ctx, app, farm, product); err != nil {
			return err
		}
	}
	for _, option := range listHandoverOptions(sample, relayPointIDsByName) {
		if len(option.WeeklyWindows) == 0 {
			continue
		}
		if _, err := app.Catalog.SaveHandoverOption(ctx, farm, option); err != nil {
			return err
		}
	}
	return nil
}

func createProduct(ctx context.Context, app *devapp.App, farm partners.Partner, sample productSample) (err error) {
	input := catalog.ProductInput{
		Name: sample.name, Unit: sample.unit, UnitPriceCents: sample.priceCents, IsAvailable: !sample.isUnavailable,
	}
	if sample.preOrderInDays > 0 {
		// The seed's own clock is set back to the opening of the marketplace.
		input.AvailableFrom = new(clock.GetDayStart(app.Clock.GetBaseTime()).AddDate(0, 0, sample.preOrderInDays))
	}
	if input.PhotoID, err = app.StoreArtwork(ctx, farm.UserID, "product-"+sample.artwork); err != nil {
		return err
	}
	_, err = app.Catalog.CreateProduct(ctx, farm, input)
	return err
}

func listHandoverOptions(sample farmSample, relayPointIDsByName map[string]uuid.UUID) []catalog.HandoverOptionInput {
	options := []catalog.HandoverOptionInput{{
		Mode: catalog.HandoverFarm, WeeklyWindows: sample.farmPickupWindows,
	}, {
		Mode: catalog.HandoverDelivery, WeeklyWindows: sample.deliveryWindows,
		DeliveryFeeCents: &sample.deliveryFeeCents, DeliveryMunicipalityCodes: sample.deliveryMunicipalityCodes,
	}}
	for name, windows := range sample.relayWindows {
		options = append(options, catalog.HandoverOptionInput{
			Mode: catalog.HandoverRelay, WeeklyWindows: windows, RelayPointID: new(relayPointIDsByName[name]),
		})
	}
	return options
}
