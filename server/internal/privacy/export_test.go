package privacy_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
)

type export struct {
	PhotoURLs []string
	Tables    map[string][]map[string]any
}

func readExportText(client *testserver.Client) string {
	response := client.Get("/me/export")
	response.RequireSuccess()
	return string(response.Body)
}

func TestExportHoldsOwnTexts(t *testing.T) {
	tables := testserver.Decode[export](createScenario(t).customer.Get("/me/export")).Tables

	for table, column := range map[string]string{"users": "display_name", "messages": "body", "reviews": "body", "disputes": "description"} {
		assert.Equal(t, customerMarker, tables[table][0][column], table)
	}
}

func TestExportLinksToPhotos(t *testing.T) {
	customer := testserver.New(t, "PUBLIC_URL=https://katouri.test").CreateCustomer()
	photo := customer.CreatePhoto()

	assert.Equal(t, []string{"https://katouri.test" + photo.URL}, testserver.Decode[export](customer.Get("/me/export")).PhotoURLs)
}

func TestDeliveryDetailsAreExportedOnlyToCustomer(t *testing.T) {
	s := createScenario(t)

	assert.Contains(t, readExportText(s.customer), "+594694207777")
	assert.NotContains(t, readExportText(s.farm), "+594694207777")
}

func TestExportHoldsNothingOfUnrelatedUsers(t *testing.T) {
	tables := testserver.Decode[export](createScenario(t).server.CreateCustomer().Get("/me/export")).Tables

	assert.Len(t, tables, 2)
	assert.Len(t, tables["users"], 1)
	assert.Len(t, tables["sessions"], 1)
}

func TestExportHoldsNoSecret(t *testing.T) {
	text := readExportText(createScenario(t).farm)

	for _, secret := range []string{"$2a$", "pickup_code", "encrypted_iban", "30006000011234567890"} {
		assert.NotContains(t, text, secret)
	}
}

func TestExportIsLimitedToTenPerHour(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()
	for range 10 {
		customer.Get("/me/export").RequireSuccess()
	}

	customer.Get("/me/export").RequireError(http.StatusTooManyRequests, "rate_limited")
}
