package backoffice_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// sale is a paid order of 6.50 €, with its page in the back office.
type sale struct {
	partner  *testserver.Client
	customer *testserver.Client
	order    api.Order
	path     string
}

func createSale(server *testserver.Server) sale {
	shop, customer := server.CreatePartner(), server.CreateCustomer()
	order := customer.CreatePaidOrder(shop.CreateBasket().ID)
	return sale{shop, customer, order, "/admin/orders/" + order.ID.String()}
}

func createNoShow(server *testserver.Server) sale {
	sale := createSale(server)
	server.Clock.Advance(8 * time.Hour)
	server.RunJob("mark-no-shows")
	return sale
}

// createFarmSale returns an order whose window ends on Saturday at noon, 96 hours after StartTime.
func createFarmSale(server *testserver.Server) sale {
	farm, customer := server.CreateFarm(), server.CreateCustomer()
	order := customer.CreatePaidFarmOrder(farm, api.HandoverModeFarm, testserver.NewRequestLine(farm.CreateProduct(), 1500))
	return sale{farm, customer, order, "/admin/orders/" + order.ID.String()}
}

var reasonForm = testserver.Form{"reason": "Vérifié par téléphone"}

func TestOrderPageListsHistoryAndPayments(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	hold := customer.CreateHold(server.CreatePartner().CreateBasket().ID)
	customer.PayOrder(hold, testserver.DeclinedCard)
	customer.PayOrder(hold, testserver.ApprovedCard)
	customer.CancelOrder(hold.ID)

	page := server.CreateAdministrator().OpenPage("/admin/orders/" + hold.ID.String())

	assert.Equal(t, []string{"Réservée", "Payée", "Remboursée", "Échoué", "Débité", "En cours"}, page.ListTexts(".rows .badge"))
}

func TestOrderPageOmitsPickupCode(t *testing.T) {
	server := testserver.New(t)
	sale := createSale(server)

	page := server.CreateAdministrator().OpenPage(sale.path).RequireSuccess()

	assert.NotRegexp(t, `\b`+*sale.order.PickupCode+`\b`, page.GetText("main"))
}

func TestOrderPageListsFarmLines(t *testing.T) {
	server := testserver.New(t)
	sale := createFarmSale(server)

	page := server.CreateAdministrator().OpenPage(sale.path)

	assert.Contains(t, page.ListTexts(".facts div"), "1,5 kg · Aubergine 5,40 €")
}

func TestNoShowTabListsOnlyNoShows(t *testing.T) {
	server := testserver.New(t)
	createNoShow(server)
	createSale(server)

	page := server.CreateAdministrator().OpenPage("/admin/orders?tab=noShow")

	assert.Equal(t, []string{"Non retirée"}, page.ListTexts("tbody .badge"))
}

func TestAdministratorMarksNoShowAsCollected(t *testing.T) {
	server := testserver.New(t)
	sale := createNoShow(server)

	server.CreateAdministrator().SubmitForm(sale.path+"/complete", reasonForm).RequireSuccess()

	assert.Equal(t, api.OrderStatusCollected, sale.customer.GetOrder(sale.order.ID).Status)
}

func TestAdministratorCannotCompleteNoShowOfDeletedPartner(t *testing.T) {
	server := testserver.New(t)
	sale := createNoShow(server)
	sale.partner.Post("/me/deletion", api.IdentityProofInput{Proof: testserver.PasswordProof}).RequireSuccess()

	page := server.CreateAdministrator().SubmitForm(sale.path+"/complete", reasonForm)

	assert.Equal(t, []string{"Ce partenaire a supprimé son compte et ne peut plus être payé."}, page.ListTexts("[role=alert]"))
	assert.Equal(t, api.OrderStatusNoShow, sale.customer.GetOrder(sale.order.ID).Status)
}

func TestAdministratorRefundsNoShowOnce(t *testing.T) {
	server := testserver.New(t)
	sale := createNoShow(server)
	administrator := server.CreateAdministrator()

	administrator.SubmitForm(sale.path+"/refund", reasonForm).RequireSuccess()
	repetition := administrator.SubmitForm(sale.path+"/refund", reasonForm)
	server.RunJob("send-refunds")

	assert.Equal(t, http.StatusConflict, repetition.Status)
	assert.Equal(t, api.OrderStatusRefunded, sale.customer.GetOrder(sale.order.ID).Status)
	assert.Equal(t, 650, server.GetLedger().RefundedCents)
}

func TestAdministratorCannotCompleteOrderBeforeItIsOverdue(t *testing.T) {
	server := testserver.New(t)
	sale := createSale(server)

	page := server.CreateAdministrator().SubmitForm(sale.path+"/complete", reasonForm)

	assert.Equal(t, http.StatusConflict, page.Status)
}

func TestRefundFormRefusesCollectedOrder(t *testing.T) {
	server := testserver.New(t)
	sale := createSale(server)
	sale.partner.ValidatePickup(*sale.order.PickupCode).RequireSuccess()

	page := server.CreateAdministrator().SubmitForm(sale.path+"/refund", reasonForm)

	assert.Equal(t, http.StatusConflict, page.Status)
}

func TestFarmOrderIsOverdue72HoursAfterItsWindow(t *testing.T) {
	server := testserver.New(t)
	createFarmSale(server)
	server.Clock.Advance((96 + 72) * time.Hour)
	administrator := server.CreateAdministrator()
	assert.Empty(t, administrator.OpenPage("/admin/orders?tab=overdue").RequireSuccess().ListTexts("tbody a"))

	server.Clock.Advance(time.Second)

	assert.Equal(t, []string{"Aubergine"}, administrator.OpenPage("/admin/orders?tab=overdue").ListTexts("tbody a"))
}

func TestAdministratorMarksOverdueFarmOrderAsHandedOver(t *testing.T) {
	server := testserver.New(t)
	sale := createFarmSale(server)
	server.Clock.Advance((96 + 73) * time.Hour)

	server.CreateAdministrator().SubmitForm(sale.path+"/complete", reasonForm).RequireSuccess()

	assert.Equal(t, api.OrderStatusHandedOver, sale.customer.GetOrder(sale.order.ID).Status)
}

func TestUnresolvedTabListsOrderWithStaleAttempt(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	customer.PayOrder(customer.CreateHold(server.CreatePartner().CreateBasket().ID), testserver.TimeoutCard)
	createSale(server)
	server.Clock.Advance(16 * time.Second)

	page := server.CreateAdministrator().OpenPage("/admin/orders?tab=unresolved")

	assert.Equal(t, []string{"Réservée"}, page.ListTexts("tbody .badge"))
}
