package partners_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func getBusiness(client *testserver.Client) api.Business {
	return testserver.Decode[api.Business](client.Get("/me/business"))
}

func approveApplication(t *testing.T, server *testserver.Server, applicant *testserver.Client) {
	require.NoError(t, server.Partners.ApproveApplication(t.Context(), server.CreateAdministrator().ID, applicant.User.Partner.ID))
}

func rejectApplication(t *testing.T, server *testserver.Server, applicant *testserver.Client) {
	err := server.Partners.RejectApplication(t.Context(), server.CreateAdministrator().ID, applicant.User.Partner.ID, "Photo floue")
	require.NoError(t, err)
}

func TestApplicationStartsPending(t *testing.T) {
	assert.Equal(t, api.PartnerStatusPending, testserver.New(t).CreateApplicant().User.Partner.Status)
}

func TestPendingApplicantHasNoProAccess(t *testing.T) {
	testserver.New(t).CreateApplicant().Get("/pro/whatsapp").RequireError(http.StatusForbidden, "forbidden")
}

func TestPendingApplicantHasNoPublicPage(t *testing.T) {
	applicant := testserver.New(t).CreateApplicant()

	applicant.Get("/partners/"+applicant.User.Partner.ID.String()).RequireError(http.StatusNotFound, "not_found")
}

func TestApplicationNormalizesTypedText(t *testing.T) {
	business := getBusiness(testserver.New(t).CreateApplicant(func(input *api.ApplicationInput) {
		input.Name, input.AlertEmail = "  Chez   Awara ", " Awara@Example.test "
		input.Siret, input.Iban = "732 829 320\u00a000074", "fr14 2004 1010 0505 0001 3m02 606"
	}))

	assert.Equal(t, []string{"Chez Awara", "awara@example.test", "73282932000074", "FR•• •••• 2606"},
		[]string{business.Name, business.AlertEmail, business.Siret, business.MaskedIban})
}

func TestApplicationRejectsInvalidField(t *testing.T) {
	server := testserver.New(t)
	otherPhotoID := server.CreateCustomer().CreatePhoto().ID
	type input = api.ApplicationInput
	for name, testCase := range map[string]struct {
		field          string
		expectedReason api.FieldErrorReason
		override       func(*input)
	}{
		"blank name":           {"name", "required", func(i *input) { i.Name = " " }},
		"blank legal name":     {"legalName", "required", func(i *input) { i.LegalName = "" }},
		"blank address":        {"address", "required", func(i *input) { i.Address = "\n" }},
		"blank holder":         {"holderName", "required", func(i *input) { i.HolderName = "" }},
		"SIRET checksum":       {"siret", "invalid", func(i *input) { i.Siret = "73282932000079" }},
		"SIREN":                {"siret", "invalid", func(i *input) { i.Siret = "732829320" }},
		"all-zero SIRET":       {"siret", "invalid", func(i *input) { i.Siret = "00000000000000" }},
		"IBAN checksum":        {"iban", "invalid", func(i *input) { i.Iban = "FR7630006000011234567890188" }},
		"Brazilian IBAN":       {"iban", "outside_sepa", func(i *input) { i.Iban = "BR1800360305000010009795493C1" }},
		"email without domain": {"alertEmail", "invalid", func(i *input) { i.AlertEmail = "awara@" }},
		"unknown municipality": {"municipalityCode", "invalid", func(i *input) { i.MunicipalityCode = "97399" }},
		"pin in Paris":         {"latitude", "outside_service_area", func(i *input) { i.Latitude, i.Longitude = 48.85, 2.35 }},
		"unknown photo":        {"photoId", "invalid", func(i *input) { i.PhotoID = uuid.New() }},
		"another user's photo": {"photoId", "invalid", func(i *input) { i.PhotoID = otherPhotoID }},
	} {
		t.Run(name, func(t *testing.T) {
			customer := server.CreateCustomer().WithTest(t)

			customer.SubmitApplication(testCase.override).RequireFieldError(testCase.field, testCase.expectedReason)

			customer.Get("/me/business").RequireError(http.StatusNotFound, "not_found")
		})
	}
}

func TestOnlyRejectedApplicationCanBeReplaced(t *testing.T) {
	server := testserver.New(t)

	server.CreateApplicant().SubmitApplication().RequireError(http.StatusConflict, "invalid_transition")
	server.CreatePartner().SubmitApplication().RequireError(http.StatusConflict, "invalid_transition")
}

func TestApprovalGivesProAccessToExistingSession(t *testing.T) {
	server := testserver.New(t)
	applicant := server.CreateApplicant()

	approveApplication(t, server, applicant)

	applicant.Get("/pro/whatsapp").RequireSuccess()
}

func TestApprovalPublishesUserUpdate(t *testing.T) {
	server := testserver.New(t)
	applicant := server.CreateCustomer()
	socket := server.OpenSocket(applicant)
	business := testserver.Decode[api.Business](applicant.SubmitApplication())
	testserver.WaitForEvent[struct{}](socket, "user.updated")

	require.NoError(t, server.Partners.ApproveApplication(t.Context(), server.CreateAdministrator().ID, business.ID))

	assert.Equal(t, "user.updated", socket.ReadEvent().Type)
}

func TestApprovalNotifiesApplicant(t *testing.T) {
	server := testserver.New(t)
	applicant := server.CreateApplicant()

	approveApplication(t, server, applicant)
	server.RunJob("send-notifications")

	assert.Len(t, server.PushGateway.ListMessages(applicant.User.ID.String()), 1)
}

func TestDecisionIsMailedOncePerAddress(t *testing.T) {
	server := testserver.New(t)
	applicant := server.CreateCustomer(func(input *api.SignUpInput) { input.Email = "alerts@example.test" })
	business := testserver.Decode[api.Business](applicant.SubmitApplication())

	require.NoError(t, server.Partners.ApproveApplication(t.Context(), server.CreateAdministrator().ID, business.ID))
	server.RunJob("send-mail")

	messages := server.MailSender.ListMessages("alerts@example.test")
	require.Len(t, messages, 1)
	assert.Equal(t, "Votre candidature est acceptée", messages[0].Subject)
}

func TestRejectionMailStatesReason(t *testing.T) {
	server := testserver.New(t)

	rejectApplication(t, server, server.CreateApplicant())
	server.RunJob("send-mail")

	assert.Contains(t, server.MailSender.ListMessages("alerts@example.test")[0].Text, "Photo floue")
}

func TestResubmissionReplacesRejectedApplication(t *testing.T) {
	server := testserver.New(t)
	applicant := server.CreateApplicant()
	rejectApplication(t, server, applicant)

	applicant.SubmitApplication(func(input *api.ApplicationInput) { input.Type = api.PartnerTypeFarm }).RequireSuccess()

	business := getBusiness(applicant)
	assert.Equal(t, api.PartnerStatusPending, business.Status)
	assert.Equal(t, api.PartnerTypeFarm, business.Type)
	assert.Nil(t, business.RejectionReason)
}
