package orders_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
)

// farmScenario is a customer in Cayenne and a farm that sells aubergines at 3.60 € a kilogram. On
// Saturdays it offers pickup (08:00), a relay point (07:00, 2 €) and delivery to Cayenne (14:00, 5 €).
type farmScenario struct {
	server   *testserver.Server
	farm     *testserver.Client
	customer *testserver.Client
	product  api.Product
}

func createFarmScenario(t *testing.T) farmScenario {
	server := testserver.New(t)
	farm := server.CreateFarm()
	farm.OfferRelay(server.CreateRelayPoint())
	farm.OfferDelivery(500, "97302")
	return farmScenario{server, farm, server.CreateCustomer(), farm.CreateProduct()}
}

// createRequest asks for 3 kg, which cost 10.80 €.
func (s farmScenario) createRequest() api.Order {
	return s.customer.CreateFarmRequest(s.farm, testserver.NewRequestLine(s.product, 3000))
}

// createTwoLineRequest asks for 3 kg of aubergines and 2 pineapples.
func (s farmScenario) createTwoLineRequest() api.Order {
	return s.customer.CreateFarmRequest(s.farm,
		testserver.NewRequestLine(s.product, 3000), testserver.NewRequestLine(s.farm.CreateProduct(asPineapple), 2000))
}

func (s farmScenario) createAnsweredOrder(overrides ...func(*api.FarmAnswerInput)) api.Order {
	return testserver.Decode[api.Order](s.farm.AnswerFarmRequest(s.createRequest(), overrides...))
}

func (s farmScenario) createPayableOrder(mode api.HandoverMode) api.Order {
	return testserver.Decode[api.Order](s.customer.ChooseHandover(s.createAnsweredOrder(), mode))
}

func (s farmScenario) createPaidOrder(mode api.HandoverMode) api.Order {
	return s.customer.CreatePaidFarmOrder(s.farm, mode, testserver.NewRequestLine(s.product, 3000))
}

// createCompletedOrder marks a paid order as done, and returns it as it was before, with its code.
func (s farmScenario) createCompletedOrder(mode api.HandoverMode) api.Order {
	order := s.createPaidOrder(mode)
	s.farm.CompleteFarmOrder(order.ID).RequireSuccess()
	return order
}

func (s farmScenario) listCustomerOrderIDs(query string) []uuid.UUID {
	return collectOrderIDs(testserver.Decode[api.OrderPage](s.customer.Get("/orders?" + query)).Items)
}

func (s farmScenario) moveCustomerToKourou() {
	s.customer.Patch("/me", api.ProfileInput{MunicipalityCode: new("97304")}).RequireSuccess()
}

// newJanuaryTime returns an hour in Cayenne. Tests start on Tuesday the 12th; the 16th is a Saturday.
func newJanuaryTime(day, hour int) time.Time {
	return time.Date(2027, time.January, day, hour, 0, 0, 0, clock.Cayenne).UTC()
}

func withUnitPrice(cents int) func(*api.ProductInput) {
	return func(input *api.ProductInput) { input.UnitPriceCents = cents }
}

func asPineapple(input *api.ProductInput) {
	input.Name, input.Unit, input.UnitPriceCents = "Ananas", api.ProductUnitPiece, 350
}

func withAcceptedQuantities(thousandths ...int) func(*api.FarmAnswerInput) {
	return func(input *api.FarmAnswerInput) {
		for index, quantity := range thousandths {
			input.Lines[index].QuantityThousandths = quantity
		}
	}
}

// withFarmWindow edits the window of farm pickup.
func withFarmWindow(start time.Time, duration time.Duration) func(*api.FarmAnswerInput) {
	return func(input *api.FarmAnswerInput) {
		input.Offers[0].Window = api.TimeWindow{Start: start, End: start.Add(duration)}
	}
}

func withOnlyOffer(index int) func(*api.FarmAnswerInput) {
	return func(input *api.FarmAnswerInput) { input.Offers = input.Offers[index : index+1] }
}
