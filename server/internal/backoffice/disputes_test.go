package backoffice_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// createDisputedSale returns a sale whose path is its dispute's.
func createDisputedSale(server *testserver.Server, overrides ...func(*api.DisputeInput)) sale {
	sale := createSale(server)
	sale.customer.OpenDispute(sale.order.ID, overrides...).RequireSuccess()
	sale.path = "/admin/disputes/" + sale.order.ID.String()
	return sale
}

func TestOverviewCountsOpenDisputes(t *testing.T) {
	server := testserver.New(t)
	administrator := server.CreateAdministrator()
	createDisputedSale(server)
	administrator.RejectDispute(createDisputedSale(server).order.ID).RequireSuccess()

	assert.Equal(t, "1", administrator.OpenPage("/admin").GetText(`a[href="/admin/disputes"] .figure`))
}

func TestDisputeTabsSeparateOpenAndDecidedDisputes(t *testing.T) {
	server := testserver.New(t)
	administrator := server.CreateAdministrator()
	createDisputedSale(server)
	administrator.RejectDispute(createDisputedSale(server).order.ID).RequireSuccess()

	assert.Equal(t, []string{"À trancher"}, administrator.OpenPage("/admin/disputes").ListTexts("tbody .badge"))
	assert.Equal(t, []string{"Rejeté"}, administrator.OpenPage("/admin/disputes?tab=decided").ListTexts("tbody .badge"))
}

func TestDisputePageShowsTheDescriptionAsText(t *testing.T) {
	server := testserver.New(t)
	sale := createDisputedSale(server, func(input *api.DisputeInput) { input.Description = "<b>Rassis</b>" })

	assert.Equal(t, "<b>Rassis</b>", server.CreateAdministrator().OpenPage(sale.path).GetText("#report blockquote"))
}

func TestDisputePageShowsMessagesFromTheDayBeforeTheOrderToTheDecision(t *testing.T) {
	server := testserver.New(t)
	shop, customer := server.CreatePartner(), server.CreateCustomer()
	conversationID := customer.OpenConversation(shop).ID
	customer.CreateMessages(conversationID, "Sans rapport")
	server.Clock.Advance(25 * time.Hour)
	order := customer.CreateCollectedOrder(shop)
	customer.CreateMessages(conversationID, "Il manque le pain")
	customer.OpenDispute(order.ID).RequireSuccess()
	administrator := server.CreateAdministrator()
	administrator.RejectDispute(order.ID).RequireSuccess()
	server.Clock.Advance(time.Minute)
	customer.CreateMessages(conversationID, "Après la décision")

	page := administrator.OpenPage("/admin/disputes/" + order.ID.String())

	assert.Equal(t, []string{"Il manque le pain"}, page.ListTexts("#transcript blockquote"))
}
