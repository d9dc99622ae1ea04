package devapp

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"katouri/server/dev/artwork"
	"katouri/server/internal/database"
	"katouri/server/internal/municipalities"
	"katouri/server/internal/partners"
)

// Password is the password of every seeded and test account.
const Password = "katouri-demo-973"

// PartnerFixture describes an approved partner.
type PartnerFixture struct {
	UserID      uuid.UUID
	Type        partners.Type
	Name        string
	Description string
	PhotoID     uuid.UUID
	municipalities.Location
}

// NewPartnerFixture returns a shop in the centre of Cayenne, without an owner or a photo.
func NewPartnerFixture() PartnerFixture {
	return PartnerFixture{
		Type: partners.TypeShop,
		Name: "Fournil des Palmistes",
		Location: municipalities.Location{
			Address: "12 place des Palmistes", MunicipalityCode: "97302", Latitude: 4.9395, Longitude: -52.3325,
		},
	}
}

// CreateApprovedPartner inserts a partner without an application or an administrator's approval.
// Its order alerts go to its owner's email address.
func (a *App) CreateApprovedPartner(ctx context.Context, fixture PartnerFixture) (partners.Partner, error) {
	_, err := a.Pool.Exec(ctx, `
		INSERT INTO partners (id, user_id, type, status, name, description, legal_name, siret, alert_email, photo_id,
			address, municipality_code, latitude, longitude, submitted_at, created_at)
		VALUES ($1, $2, $3, 'approved', $4, $5, $4 || ' SARL', '73282932000074',
			(SELECT email FROM users WHERE id = $2), $6, $7, $8, $9, $10, $11, $11)`,
		database.NewID(), fixture.UserID, fixture.Type, fixture.Name, fixture.Description, fixture.PhotoID,
		fixture.Address, fixture.MunicipalityCode, fixture.Latitude, fixture.Longitude, a.Clock.Now())
	if err != nil {
		return partners.Partner{}, fmt.Errorf("create partner %q: %w", fixture.Name, err)
	}
	partner, err := a.Partners.FindByUser(ctx, fixture.UserID)
	if err != nil {
		return partners.Partner{}, err
	}
	account := partners.BankAccount{HolderName: fixture.Name + " SARL", IBAN: "FR7630006000011234567890189"}
	return *partner, a.Partners.SaveBankAccount(ctx, a.Pool, partner.ID, account)
}

// StoreArtwork uploads a drawing, named without its extension, as a user's photo.
func (a *App) StoreArtwork(ctx context.Context, ownerID uuid.UUID, name string) (uuid.UUID, error) {
	file, err := artwork.Files.Open(name + ".jpg")
	if err != nil {
		return uuid.Nil, err
	}
	defer file.Close()
	return a.Photos.StorePhoto(ctx, ownerID, file)
}
