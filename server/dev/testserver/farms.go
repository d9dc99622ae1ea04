package testserver

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/internal/api"
	"katouri/server/internal/municipalities"
	"katouri/server/internal/partners"
)

// Saturday is the weekday of the factories' handover windows. The first is 16 January 2027.
const Saturday = 6

// AsFarm is an override for CreatePartner: a farm in Roura, without a handover option.
func AsFarm(fixture *devapp.PartnerFixture) {
	fixture.Type = partners.TypeFarm
	fixture.Name = "Les Jardins de Cacao"
	fixture.Location = municipalities.Location{
		Address: "Bourg de Cacao", MunicipalityCode: "97310", Latitude: 4.5747, Longitude: -52.4683,
	}
}

// CreateFarm signs up the owner of a farm in Roura that offers farm pickup, and has no product.
func (s *Server) CreateFarm(overrides ...func(*devapp.PartnerFixture)) *Client {
	s.t.Helper()
	farm := s.CreatePartner(append([]func(*devapp.PartnerFixture){AsFarm}, overrides...)...)
	farm.SaveHandoverOption(NewHandoverOptionInput()).RequireSuccess()
	return farm
}

// CreateRelayPoint adds an approved relay point in Cayenne with a fee of 2.00 €, and returns its ID.
func (s *Server) CreateRelayPoint(overrides ...func(*devapp.RelayPointFixture)) uuid.UUID {
	s.t.Helper()
	relayPointID, err := s.InsertRelayPoint(s.t.Context(), applyOverrides(devapp.NewRelayPointFixture(), overrides))
	require.NoError(s.t, err)
	return relayPointID
}

// NewProductInput returns available aubergines at 3.60 € a kilogram.
func (c *Client) NewProductInput(overrides ...func(*api.ProductInput)) api.ProductInput {
	return applyOverrides(api.ProductInput{
		Name: "Aubergine", Unit: api.ProductUnitKg, UnitPriceCents: 360, PhotoID: c.PhotoID, IsAvailable: true,
	}, overrides)
}

// CreateProduct creates the product of NewProductInput as this farm.
func (c *Client) CreateProduct(overrides ...func(*api.ProductInput)) api.Product {
	c.server.t.Helper()
	return Decode[api.Product](c.Post("/pro/products", c.NewProductInput(overrides...)))
}

// UpdateProduct requests that a product's fields become those of NewProductInput.
func (c *Client) UpdateProduct(productID uuid.UUID, overrides ...func(*api.ProductInput)) *Response {
	return c.Put("/pro/products/"+productID.String(), c.NewProductInput(overrides...))
}

// RemoveProduct requests the removal of a product.
func (c *Client) RemoveProduct(productID uuid.UUID) *Response {
	return c.Delete("/pro/products/" + productID.String())
}

// GetFarmCatalog reads this farm's own products and handover options.
func (c *Client) GetFarmCatalog() api.FarmCatalog {
	c.server.t.Helper()
	return Decode[api.FarmCatalog](c.Get("/pro/farm-catalog"))
}

// NewWeeklyWindow returns a window between two full hours.
func NewWeeklyWindow(weekday, startHour, endHour int) api.WeeklyWindow {
	return api.WeeklyWindow{Weekday: weekday, StartMinute: startHour * 60, EndMinute: endHour * 60}
}

// NewHandoverOptionInput returns farm pickup on Saturdays from 08:00 to 12:00.
func NewHandoverOptionInput(overrides ...func(*api.HandoverOptionInput)) api.HandoverOptionInput {
	return applyOverrides(api.HandoverOptionInput{
		Mode: api.HandoverModeFarm, WeeklyWindows: []api.WeeklyWindow{NewWeeklyWindow(Saturday, 8, 12)},
	}, overrides)
}

// SaveHandoverOption requests that this farm offer an option.
func (c *Client) SaveHandoverOption(input api.HandoverOptionInput) *Response {
	return c.Put("/pro/handover-options", input)
}

// OfferRelay makes this farm offer a relay point on Saturdays from 07:00 to 13:00.
func (c *Client) OfferRelay(relayPointID uuid.UUID) {
	c.server.t.Helper()
	c.SaveHandoverOption(api.HandoverOptionInput{
		Mode:          api.HandoverModeRelay,
		RelayPointID:  &relayPointID,
		WeeklyWindows: []api.WeeklyWindow{NewWeeklyWindow(Saturday, 7, 13)},
	}).RequireSuccess()
}

// OfferDelivery makes this farm deliver on Saturdays from 14:00 to 18:00.
func (c *Client) OfferDelivery(feeCents int, municipalityCodes ...string) {
	c.server.t.Helper()
	c.SaveHandoverOption(api.HandoverOptionInput{
		Mode:                      api.HandoverModeDelivery,
		DeliveryFeeCents:          &feeCents,
		DeliveryMunicipalityCodes: &municipalityCodes,
		WeeklyWindows:             []api.WeeklyWindow{NewWeeklyWindow(Saturday, 14, 18)},
	}).RequireSuccess()
}
