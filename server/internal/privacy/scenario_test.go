package privacy_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/payouts"
)

// Every personal text of a scenario contains its author's marker.
const (
	customerMarker = "customer-marker"
	farmerMarker   = "farmer-marker"
)

// scenario is a customer and a farm with a conversation and a delivered, reviewed and disputed order.
type scenario struct {
	t        *testing.T
	server   *testserver.Server
	customer *testserver.Client
	farm     *testserver.Client
	order    api.Order
}

func createScenario(t *testing.T) scenario {
	server := testserver.New(t)
	farm := server.CreateFarm(func(fixture *devapp.PartnerFixture) { fixture.Description = farmerMarker })
	farm.Patch("/me", map[string]string{"displayName": farmerMarker}).RequireSuccess()
	farm.OfferDelivery(300, "97302")
	customer := server.CreateCustomer(func(input *api.SignUpInput) {
		input.Email, input.DisplayName = customerMarker+"@example.test", customerMarker
	})
	customer.AddFavourite(farm)

	s := scenario{t: t, server: server, customer: customer, farm: farm}
	s.order = s.deliverOrder()
	customer.CreateMessages(s.order.Farm.ConversationID, customerMarker)
	farm.CreateMessages(s.order.Farm.ConversationID, farmerMarker)
	customer.PublishReview(s.order.ID, 4, func(input *api.ReviewInput) { input.Body = new(customerMarker) }).RequireSuccess()
	customer.OpenDispute(s.order.ID, func(input *api.DisputeInput) { input.Description = customerMarker }).RequireSuccess()
	server.CreateAdministrator().RejectDispute(s.order.ID).RequireSuccess()
	server.RunJob("send-notifications")
	server.RunJob("send-mail")
	return s
}

func (s scenario) deliverOrder() api.Order {
	request := s.customer.CreateFarmRequest(s.farm, testserver.NewRequestLine(s.farm.CreateProduct(), 2000))
	answered := testserver.Decode[api.Order](s.farm.AnswerFarmRequest(request))
	order := testserver.Decode[api.Order](s.customer.ChooseHandover(answered, api.HandoverModeDelivery, func(input *api.HandoverChoiceInput) {
		input.Delivery.Address, input.Delivery.Landmark, input.Delivery.PhoneNumber = customerMarker, customerMarker, "+594694207777"
	}))
	s.customer.PayOrder(order, "dev_4242").RequireSuccess()
	s.farm.CompleteFarmOrder(order.ID).RequireSuccess()
	return order
}

func (s scenario) createPayouts() {
	s.server.Clock.Advance(9 * clock.Day)
	require.NoError(s.t, s.server.Payouts.CreateDuePayouts(s.t.Context()))
}

func (s scenario) sendPayouts() {
	s.createPayouts()
	administratorID := s.server.CreateAdministrator().ID
	bankFileID, err := s.server.Payouts.CreateBankFile(s.t.Context(), administratorID)
	require.NoError(s.t, err)
	change := payouts.StatusChange{AdministratorID: administratorID, Status: payouts.StatusSent}
	require.NoError(s.t, s.server.Payouts.ChangeBankFileStatus(s.t.Context(), bankFileID, change))
}

// listTablesContaining searches every column of the database, once the queued mail is sent.
func (s scenario) listTablesContaining(text string) (matchingTables []string) {
	s.server.RunJob("send-mail")
	for _, table := range listTables(s.t, s.server) {
		result, err := s.server.Pool.Exec(s.t.Context(), `SELECT FROM `+table+` AS stored WHERE strpos(stored::text, $1) > 0`, text)
		require.NoError(s.t, err)
		if result.RowsAffected() > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func listTables(t *testing.T, server *testserver.Server) []string {
	tables, err := database.QueryValues[string](t.Context(), server.Pool, `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)
	require.NoError(t, err)
	return tables
}

func deleteAccount(client *testserver.Client) *testserver.Response {
	return client.Post("/me/deletion", api.IdentityProofInput{Proof: testserver.PasswordProof})
}

func listBlockers(client *testserver.Client) []api.DeletionBlocker {
	return testserver.Decode[api.DeletionBlockers](client.Get("/me/deletion-blockers")).Items
}
