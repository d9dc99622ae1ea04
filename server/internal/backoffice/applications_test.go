package backoffice_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func buildApplicationPath(applicant *testserver.Client) string {
	return "/admin/applications/" + applicant.User.Partner.ID.String()
}

func TestPendingApplicationsAreListedOldestFirst(t *testing.T) {
	server := testserver.New(t)
	server.CreatePartner()
	for _, name := range []string{"<b>First</b>", "Second"} {
		server.CreateApplicant(func(input *api.ApplicationInput) { input.Name = name })
		server.Clock.Advance(time.Minute)
	}

	page := server.CreateAdministrator().OpenPage("/admin/applications").RequireSuccess()

	assert.Equal(t, []string{"<b>First</b>", "Second"}, page.ListTexts(".row-link"))
}

func TestApplicationPageMasksIBAN(t *testing.T) {
	server := testserver.New(t)

	page := server.CreateAdministrator().OpenPage(buildApplicationPath(server.CreateApplicant())).RequireSuccess()

	assert.Contains(t, page.ListTexts("dd"), "FR•• •••• 0189")
	assert.NotContains(t, string(page.Body), "30006000011234567890")
}

func TestApplicationPageWarnsOfDuplicateSIRET(t *testing.T) {
	server := testserver.New(t)
	server.CreatePartner()

	page := server.CreateAdministrator().OpenPage(buildApplicationPath(server.CreateApplicant()))

	assert.Equal(t, []string{"Fournil des Palmistes"}, page.ListTexts(".notice.warning a"))
}

func TestApplicationApprovalIsAudited(t *testing.T) {
	server := testserver.New(t)
	administrator := server.CreateAdministrator()

	administrator.SubmitForm(buildApplicationPath(server.CreateApplicant())+"/approve", nil).RequireSuccess()

	assert.Contains(t, administrator.OpenPage("/admin/audit").GetText("tbody"), "Candidature acceptée")
}

func TestApplicantReadsRejectionReason(t *testing.T) {
	server := testserver.New(t)
	applicant := server.CreateApplicant()

	server.CreateAdministrator().SubmitForm(buildApplicationPath(applicant)+"/reject", testserver.Form{"reason": "Photo floue"}).RequireSuccess()

	assert.Equal(t, new("Photo floue"), testserver.Decode[api.Business](applicant.Get("/me/business")).RejectionReason)
}

func TestApplicationRejectionRequiresReason(t *testing.T) {
	server := testserver.New(t)

	page := server.CreateAdministrator().SubmitForm(buildApplicationPath(server.CreateApplicant())+"/reject", testserver.Form{"reason": " "})

	assert.Equal(t, "Ce champ est obligatoire.", page.GetText("#reason-error"))
}

func TestApprovedApplicationCannotBeRejected(t *testing.T) {
	server := testserver.New(t)

	page := server.CreateAdministrator().SubmitForm(buildApplicationPath(server.CreatePartner())+"/reject", testserver.Form{"reason": "Erreur"})

	assert.Equal(t, http.StatusConflict, page.Status)
}
