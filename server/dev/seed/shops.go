package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"katouri/server/dev/devapp"
	"katouri/server/internal/catalog"
	"katouri/server/internal/database"
	"katouri/server/internal/partners"
)

const slotDuration = time.Hour

// offer is a sample basket together with its stored shop and photo.
type offer struct {
	basketSample
	shop    partners.Partner
	photoID uuid.UUID
}

func createShops(ctx context.Context, app *devapp.App) error {
	for _, shop := range shops {
		fixture := devapp.PartnerFixture{
			Type: partners.TypeShop, Name: shop.name, Description: shop.description, Location: shop.location,
		}
		owner := account{shop.email, shop.ownerName, shop.location.MunicipalityCode}
		if _, err := createPartner(ctx, app, owner, fixture, shop.artwork); err != nil {
			return err
		}
	}
	return nil
}

func createPartner(ctx context.Context, app *devapp.App, owner account, fixture devapp.PartnerFixture, artwork string) (_ partners.Partner, err error) {
	if fixture.UserID, err = createAccount(ctx, app, owner); err != nil {
		return partners.Partner{}, err
	}
	if fixture.PhotoID, err = app.StoreArtwork(ctx, fixture.UserID, artwork); err != nil {
		return partners.Partner{}, err
	}
	return app.CreateApprovedPartner(ctx, fixture)
}

// listOffers skips a shop that a developer has since suspended or deleted.
func listOffers(ctx context.Context, app *devapp.App) ([]offer, error) {
	var offers []offer
	for _, sample := range shops {
		shop, err := findApprovedPartner(ctx, app, sample.email)
		if err != nil {
			return nil, err
		}
		if shop == nil {
			continue
		}
		for _, basket := range sample.baskets {
			photoID, err := ensureBasketPhoto(ctx, app, *shop, basket)
			if err != nil {
				return nil, err
			}
			offers = append(offers, offer{basketSample: basket, shop: *shop, photoID: photoID})
		}
	}
	return offers, nil
}

func findApprovedPartner(ctx context.Context, app *devapp.App, ownerEmail string) (*partners.Partner, error) {
	ownerIDs, err := database.QueryValues[uuid.UUID](ctx, app.Pool, `
		SELECT user_id FROM partners JOIN users ON users.id = user_id
		WHERE email = $1 AND partners.status = 'approved'`, ownerEmail)
	if err != nil || len(ownerIDs) == 0 {
		return nil, err
	}
	return app.Partners.FindByUser(ctx, ownerIDs[0])
}

func ensureBasketPhoto(ctx context.Context, app *devapp.App, shop partners.Partner, basket basketSample) (uuid.UUID, error) {
	photoIDs, err := database.QueryValues[uuid.UUID](ctx, app.Pool,
		`SELECT photo_id FROM baskets WHERE partner_id = $1 AND title = $2 LIMIT 1`, shop.ID, basket.title)
	if err != nil {
		return uuid.Nil, err
	}
	if len(photoIDs) > 0 {
		return photoIDs[0], nil
	}
	return app.StoreArtwork(ctx, shop.UserID, basket.artwork)
}

func publishOffer(ctx context.Context, app *devapp.App, offer offer, slotStart time.Time) (catalog.ShopBasket, error) {
	return app.Catalog.CreateBasket(ctx, offer.shop, catalog.BasketInput{
		BasketContent: catalog.BasketContent{
			Title:              offer.title,
			Description:        offer.description,
			Category:           offer.category,
			Allergens:          append([]string{}, offer.allergens...),
			PhotoID:            offer.photoID,
			OriginalValueCents: offer.originalValueCents,
			PriceCents:         offer.priceCents,
			Quantity:           offer.quantity,
		},
		SlotStart:   slotStart,
		SlotEnd:     slotStart.Add(slotDuration),
		IsPublished: true,
	})
}
