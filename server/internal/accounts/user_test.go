package accounts_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func TestUpdateProfileChangesOnlyGivenFields(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()
	expected := customer.User
	expected.MunicipalityCode, expected.LastArea = "97304", api.AreaFarm

	customer.Patch("/me", api.ProfileInput{MunicipalityCode: new("97304"), LastArea: new(api.AreaFarm)}).RequireSuccess()

	assert.Equal(t, expected, testserver.Decode[api.User](customer.Get("/me")))
}

func TestUpdateProfileCollapsesSpacesInName(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()

	user := testserver.Decode[api.User](customer.Patch("/me", api.ProfileInput{DisplayName: new(" Anaïs \n d'Abreu ")}))

	assert.Equal(t, "Anaïs d'Abreu", user.DisplayName)
}

func TestUpdateProfileWithInvalidFieldChangesNothing(t *testing.T) {
	customer := testserver.New(t).CreateCustomer()

	customer.Patch("/me", api.ProfileInput{DisplayName: new("Anaïs"), MunicipalityCode: new("97399")}).
		RequireFieldError("municipalityCode", "invalid")

	assert.Equal(t, customer.User, testserver.Decode[api.User](customer.Get("/me")))
}
