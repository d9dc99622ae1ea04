package backoffice_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func searchOrders(server *testserver.Server, text string) *testserver.Page {
	return server.CreateAdministrator().OpenPage("/admin/orders/search?q=" + url.QueryEscape(text)).RequireSuccess()
}

func TestSearchOpensOrderByID(t *testing.T) {
	server := testserver.New(t)
	sale := createSale(server)

	assert.Equal(t, sale.path, searchOrders(server, " "+sale.order.ID.String()).URL)
}

func TestSearchOpensOrderByReceiptNumber(t *testing.T) {
	server := testserver.New(t)
	createSale(server)
	sale := createSale(server)
	receipt := testserver.Decode[api.Receipt](sale.customer.Get("/orders/" + sale.order.ID.String() + "/receipt"))

	assert.Equal(t, sale.path, searchOrders(server, receipt.Number).URL)
}

func TestSearchIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	server := testserver.New(t)
	server.CreatePartner(func(fixture *devapp.PartnerFixture) { fixture.Name = "L’Œuf de Saint-Élie" })

	for _, text := range []string{"l'oeuf", "SAINT ELIE", "732 829 320 00074"} {
		assert.Equal(t, []string{"L’Œuf de Saint-Élie"}, searchOrders(server, text).ListTexts("tbody a"), text)
	}
}

func TestSearchFindsCustomerByNationalPhoneNumber(t *testing.T) {
	server := testserver.New(t)
	server.CreateCustomer()
	server.CreatePhoneClient("+594694201234")

	assert.Equal(t, []string{"+594694201234"}, searchOrders(server, "06 94 20 12 34").ListTexts("tbody p"))
}

func TestSearchTreatsWildcardAsText(t *testing.T) {
	server := testserver.New(t)
	server.CreatePartner()

	assert.Empty(t, searchOrders(server, "%").ListTexts("tbody a"))
}

func TestPagesOfBothPartiesListOnlyTheirOrders(t *testing.T) {
	server := testserver.New(t)
	createSale(server)
	sale, administrator := createFarmSale(server), server.CreateAdministrator()

	for _, path := range []string{
		"/admin/users/" + sale.customer.User.ID.String(), "/admin/partners/" + sale.partner.User.Partner.ID.String(),
	} {
		assert.Equal(t, []string{"Aubergine"}, administrator.OpenPage(path).ListTexts("tbody a"), path)
	}
}

func TestDeletedAccountIsNotListed(t *testing.T) {
	server := testserver.New(t)
	server.CreateCustomer().Post("/me/deletion", api.IdentityProofInput{Proof: testserver.PasswordProof}).RequireSuccess()

	page := server.CreateAdministrator().OpenPage("/admin/users").RequireSuccess()

	assert.Empty(t, page.ListTexts("tbody a"))
}

func TestSearchFindsCustomerWhoIsNotAmongTheNewest(t *testing.T) {
	server := testserver.New(t)
	email := *server.CreateCustomer().User.Email
	_, err := server.Pool.Exec(t.Context(), `
		INSERT INTO users (id, email, display_name, municipality_code, language, terms_accepted_at, created_at)
		SELECT gen_random_uuid(), 'later' || i || '@example.test', 'Later', '97302', 'fr', $1, $1
		FROM generate_series(1, 1000) AS i`, server.Clock.Now().Add(time.Hour))
	require.NoError(t, err)

	assert.Equal(t, []string{email}, searchOrders(server, email).ListTexts("tbody p"))
}

func TestSearchComparesTheDomainOfAnEmail(t *testing.T) {
	server := testserver.New(t)
	localPart, _, _ := strings.Cut(*server.CreateCustomer().User.Email, "@")

	assert.Empty(t, searchOrders(server, localPart+"@other.test").ListTexts("tbody a"))
}
