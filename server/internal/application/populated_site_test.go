package application_test

import (
	"net/http"
	"net/url"
	"path"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/artwork"
	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/clock"
)

// populatedSite is a server with a resource in each state that a route outside the API requires.
type populatedSite struct {
	*testserver.Server
	administrator *testserver.Browser
	// pathValues are the candidates for a path parameter.
	pathValues []string
	// credentialForms holds the valid forms of the routes that take a password or a code.
	credentialForms map[string][]testserver.Form
	baseline        *testserver.Snapshot
}

func newPopulatedSite(t *testing.T) *populatedSite {
	s := &populatedSite{Server: testserver.New(t, "APPLE_TEAM_ID=ABCDE12345", "ANDROID_CERT_FINGERPRINTS=AB:CD")}
	s.administrator = s.CreateAdministrator()
	customer, shop := s.CreateCustomer(), s.CreatePartner()
	noShowID := customer.CreatePaidOrder(shop.CreateBasket().ID).ID
	s.createPayoutResources(customer)
	s.RunJob("mark-no-shows")
	s.addIDs(noShowID)
	s.createComplaintResources(t, customer, shop)
	s.createDirectoryResources(shop)
	s.credentialForms = s.createCredentialForms()
	pinCookies(s.administrator)
	s.baseline = s.TakeSnapshot()
	return s
}

func (s *populatedSite) addIDs(ids ...uuid.UUID) {
	s.pathValues = append(s.pathValues, uuid.UUIDs(ids).Strings()...)
}

func (s *populatedSite) submitAction(section string, id uuid.UUID, action string) {
	s.administrator.SubmitForm(path.Join("/admin", section, id.String(), action), validFieldValues).RequireSuccess()
}

func getPayoutID(shop *testserver.Client) uuid.UUID {
	return testserver.Decode[api.PayoutPage](shop.Get("/pro/payouts")).Items[0].ID
}

// createPayouts moves the clock past the next payout day.
func (s *populatedSite) createPayouts(customer *testserver.Client, shops ...*testserver.Client) {
	for _, shop := range shops {
		customer.CreateCollectedOrder(shop)
	}
	s.Clock.Advance(9 * clock.Day)
	s.RunJob("create-payouts")
	s.administrator.SignIn()
}

func (s *populatedSite) createPayoutResources(customer *testserver.Client) {
	pendingShop, failedShop, deletedShop := s.CreatePartner(), s.CreatePartner(), s.CreatePartner()
	s.createPayouts(customer, pendingShop, failedShop, deletedShop)
	failedID, returnedID := getPayoutID(failedShop), getPayoutID(deletedShop)
	bankFilePath := s.administrator.SubmitForm("/admin/bank-files/new", nil).RequireSuccess().URL
	s.submitAction("payouts", failedID, "mark-failed")
	s.submitAction("payouts", returnedID, "mark-sent")
	deletedShop.Post("/me/deletion", api.IdentityProofInput{Proof: testserver.PasswordProof}).RequireSuccess()
	s.submitAction("payouts", returnedID, "mark-failed")
	s.addIDs(getPayoutID(pendingShop), failedID, returnedID, uuid.MustParse(path.Base(bankFilePath)))
	s.createPayouts(customer, pendingShop) // For the next bank file.
}

func (s *populatedSite) createComplaintResources(t *testing.T, customer, shop *testserver.Client) {
	file, err := artwork.Files.Open("product-lime.jpg")
	require.NoError(t, err)
	photoID, err := s.Photos.StorePrivatePhoto(t.Context(), customer.User.ID, file)
	require.NoError(t, err)
	basketID := shop.CreateBasket().ID
	orderID := customer.CreatePaidOrder(basketID).ID
	customer.OpenDispute(orderID, func(input *api.DisputeInput) { input.PhotoID = &photoID }).RequireSuccess()

	target := api.ReportTarget{Type: api.ReportTargetTypeBasket, ID: basketID}
	customer.Post("/reports", api.ReportInput{Target: target, Reason: api.ReportReasonSpam}).RequireSuccess()
	reportPath := s.administrator.OpenPage("/admin/reports").Document.Find(".row-link").AttrOr("href", "")
	s.addIDs(basketID, orderID, uuid.MustParse(path.Base(reportPath)))
}

func (s *populatedSite) createDirectoryResources(shop *testserver.Client) {
	suspendedUserID, suspendedPartnerID := s.CreateCustomer().User.ID, s.CreatePartner().User.Partner.ID
	s.submitAction("users", suspendedUserID, "suspend")
	s.submitAction("partners", suspendedPartnerID, "suspend")
	s.addIDs(shop.User.ID, shop.User.Partner.ID, suspendedUserID, suspendedPartnerID, s.CreateApplicant().User.Partner.ID)
	s.addIDs(s.CreateRelayPoint(), s.CreateRelayPoint(func(fixture *devapp.RelayPointFixture) { fixture.IsApproved = false }))
	s.pathValues = append(s.pathValues, path.Base(shop.CreatePhoto().URL))
}

// pinCookies keeps the session of the snapshot through the requests that sign in or out.
func pinCookies(browser *testserver.Browser) {
	request := http.Request{Header: browser.Header}
	for _, cookie := range browser.Client.Jar.Cookies(&url.URL{Scheme: "https", Host: "katouri.test", Path: "/admin"}) {
		request.AddCookie(cookie)
	}
	browser.Client.Jar = nil
}
