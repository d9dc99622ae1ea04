package backoffice_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/clock"
)

func getTileCount(server *testserver.Server, url string) string {
	return server.CreateAdministrator().OpenPage("/admin").GetText(`.tile[href="` + url + `"] .figure`)
}

// listRecentWeekTotals returns the totals of the previous week and of the current one.
func listRecentWeekTotals(server *testserver.Server) []string {
	return server.CreateAdministrator().OpenPage("/admin").ListTexts(".chart strong")[6:]
}

func TestOverviewCountsNoShowsOfLast7Days(t *testing.T) {
	server := testserver.New(t)
	createNoShow(server)
	server.Clock.Advance(7 * clock.Day)
	createNoShow(server)

	assert.Equal(t, "1", getTileCount(server, "/admin/orders?tab=noShow"))
}

func TestOverviewCountsRefundThatGatewayRefused(t *testing.T) {
	server := testserver.New(t)
	sale := createSale(server)
	sale.customer.CancelOrder(sale.order.ID).RequireSuccess()
	server.PaymentGateway.BeforeRefund = func() error { return errors.New("gateway unavailable") }
	require.Error(t, server.Payments.SendRefunds(t.Context()))

	assert.Equal(t, "1", getTileCount(server, "/admin/orders?tab=unresolved"))
}

func TestSalesWeekEndsOnMondayAtMidnightInCayenne(t *testing.T) {
	server := testserver.New(t)
	server.Clock.Set(time.Date(2027, time.January, 17, 23, 59, 0, 0, clock.Cayenne))
	createSale(server)
	server.Clock.Advance(time.Minute)
	createSale(server)
	createSale(server)

	assert.Equal(t, []string{"6,50 €", "13,00 €"}, listRecentWeekTotals(server))
}

func TestSummarizedSaleCountsOnce(t *testing.T) {
	server := testserver.New(t)
	createSale(server)
	server.Clock.Advance(clock.Day)
	createSale(server)

	server.RunJob("summarize-sales")
	server.RunJob("summarize-sales")
	createSale(server)

	assert.Equal(t, []string{"0,00 €", "19,50 €"}, listRecentWeekTotals(server))
}
