package backoffice_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestPagesStayFrenchInEnglishBrowser(t *testing.T) {
	administrator := testserver.New(t).CreateAdministrator()
	administrator.Header.Set("Accept-Language", "en-GB")

	assert.Equal(t, "Back-office · 12 janvier 2027", administrator.OpenPage("/admin").GetText("hgroup p"))
}

func TestUserTextIsNotParsedAsHTML(t *testing.T) {
	server := testserver.New(t)
	server.CreateCustomer(func(input *api.SignUpInput) { input.DisplayName = "<b>Aline</b>" })

	assert.Equal(t, "<b>Aline</b>", server.CreateAdministrator().OpenPage("/admin/users").GetText("tbody a"))
}

func TestMalformedParameterIsRefused(t *testing.T) {
	administrator := testserver.New(t).CreateAdministrator()
	for path, expectedStatus := range map[string]int{
		"/admin/orders/42":        http.StatusNotFound,
		"/admin/orders?cursor=42": http.StatusBadRequest,
		"/admin/users?q=%00":      http.StatusBadRequest,
		"/admin/users?q=%ff":      http.StatusBadRequest,
	} {
		assert.Equal(t, expectedStatus, administrator.OpenPage(path).Status, path)
	}
}

func TestFormAbove64KiBIsRefused(t *testing.T) {
	administrator := testserver.New(t).CreateAdministrator()

	page := administrator.SubmitForm("/admin/relay-points/new", testserver.Form{"name": strings.Repeat("a", 64<<10)})

	assert.Equal(t, http.StatusRequestEntityTooLarge, page.Status)
}

func TestListContinuesOnNextPageWithItsFilter(t *testing.T) {
	server := testserver.New(t)
	server.CreateCustomer(func(input *api.SignUpInput) { input.DisplayName = "Aline" })
	for range 26 {
		server.CreateCustomer()
	}
	administrator := server.CreateAdministrator()
	firstPage := administrator.OpenPage("/admin/users?q=maelys")

	secondPage := administrator.OpenPage(firstPage.Document.Find("[rel=next]").AttrOr("href", ""))

	assert.Len(t, firstPage.ListTexts("tbody a"), 25)
	assert.Equal(t, []string{"Maëlys"}, secondPage.ListTexts("tbody a"))
}

func TestFlashMessageShowsOnce(t *testing.T) {
	server := testserver.New(t)
	sale, administrator := createSale(server), server.CreateAdministrator()

	page := administrator.SubmitForm(sale.path+"/refund", reasonForm)

	assert.Equal(t, "Le remboursement est enregistré.", page.GetText("[role=status]"))
	assert.Empty(t, administrator.OpenPage(sale.path).GetText("[role=status]"))
}

func TestOpeningFormChangesNothing(t *testing.T) {
	server := testserver.New(t)
	sale := createSale(server)

	server.CreateAdministrator().OpenPage(sale.path + "/refund?reason=Erreur").RequireSuccess()

	assert.Equal(t, api.OrderStatusPaid, sale.customer.GetOrder(sale.order.ID).Status)
}
