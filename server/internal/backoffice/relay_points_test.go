package backoffice_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func newRelayPointForm(overrides testserver.Form) testserver.Form {
	form := testserver.Form{
		"name": "Épicerie du Bourg", "address": "2 rue du Bac", "municipalityCode": "97304",
		"coordinates": "5.1597, -52.6332", "hours": "Tous les jours", "feeCents": "1,5",
	}
	maps.Copy(form, overrides)
	return form
}

func listSelectableRelayPoints(server *testserver.Server) []api.RelayPoint {
	return testserver.Decode[struct{ Items []api.RelayPoint }](server.CreateFarm().Get("/pro/relay-points")).Items
}

func TestNewRelayPointAwaitsApproval(t *testing.T) {
	server := testserver.New(t)

	page := server.CreateAdministrator().SubmitForm("/admin/relay-points/new", newRelayPointForm(nil))

	assert.Equal(t, "À approuver", page.GetText("tbody .badge"))
	assert.Empty(t, listSelectableRelayPoints(server))
}

func TestApprovedRelayPointIsOfferedToFarmers(t *testing.T) {
	server := testserver.New(t)
	relayPointID := server.CreateRelayPoint(func(fixture *devapp.RelayPointFixture) { fixture.IsApproved = false })

	server.CreateAdministrator().SubmitForm("/admin/relay-points/"+relayPointID.String()+"/approve", nil).RequireSuccess()

	assert.Len(t, listSelectableRelayPoints(server), 1)
}

func TestDeactivatedRelayPointLeavesFarmCatalog(t *testing.T) {
	server := testserver.New(t)
	farm, relayPointID := server.CreateFarm(), server.CreateRelayPoint()
	farm.OfferRelay(relayPointID)

	server.CreateAdministrator().SubmitForm("/admin/relay-points/"+relayPointID.String()+"/deactivate", nil).RequireSuccess()

	assert.Len(t, farm.GetFarmCatalog().HandoverOptions, 1)
}

func TestDeactivatedRelayPointDoesNotAwaitApproval(t *testing.T) {
	server := testserver.New(t)

	server.CreateAdministrator().SubmitForm("/admin/relay-points/"+server.CreateRelayPoint().String()+"/deactivate", nil)

	assert.Equal(t, "0", getTileCount(server, "/admin/relay-points"))
}

func TestRelayPointFormReadsDecimalCommas(t *testing.T) {
	server := testserver.New(t)
	form := newRelayPointForm(testserver.Form{"feeCents": " 2,4 € ", "coordinates": "5,1597 ; -52,6332"})

	server.CreateAdministrator().SubmitForm("/admin/relay-points/"+server.CreateRelayPoint().String(), form).RequireSuccess()

	relayPoint := listSelectableRelayPoints(server)[0]
	assert.Equal(t, 240, relayPoint.FeeCents)
	assert.Equal(t, api.Location{Address: "2 rue du Bac", MunicipalityCode: "97304", Latitude: 5.1597, Longitude: -52.6332}, relayPoint.Location)
}

func TestRelayPointFormShowsErrorBesideField(t *testing.T) {
	administrator := testserver.New(t).CreateAdministrator()
	for _, testCase := range []struct{ field, value, expectedError string }{
		{"name", "  ", "Ce champ est obligatoire."},
		{"name", strings.Repeat("é", 81), "80 caractères au maximum."},
		{"municipalityCode", "75056", "Cette valeur est incorrecte."},
		{"feeCents", "1,2,3", "Saisissez un montant en euros, par exemple 2,50."},
		{"feeCents", "50,01", "50,00 € au maximum."},
		{"coordinates", "Kourou", "Saisissez les coordonnées d’un lieu en Guyane."},
		{"coordinates", "5.1597, 52.6332", "Saisissez les coordonnées d’un lieu en Guyane."},
	} {
		page := administrator.SubmitForm("/admin/relay-points/new", newRelayPointForm(testserver.Form{testCase.field: testCase.value}))

		assert.Equal(t, http.StatusBadRequest, page.Status)
		assert.Equal(t, testCase.expectedError, page.GetText("#"+testCase.field+"-error"))
	}
}

func TestRefusedFormKeepsWhatWasTyped(t *testing.T) {
	administrator := testserver.New(t).CreateAdministrator()

	page := administrator.SubmitForm("/admin/relay-points/new", newRelayPointForm(testserver.Form{"feeCents": "deux"}))

	assert.Equal(t, "deux", page.Document.Find("#feeCents").AttrOr("value", ""))
	assert.Equal(t, "Kourou", page.GetText("option[selected]"))
}
