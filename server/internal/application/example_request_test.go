package application_test

import (
	"cmp"
	"net/http"
	"net/url"
	"path"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

var pathParameterPattern = regexp.MustCompile(`[:*]\w+`)

// exampleRequest is a request that succeeds on a populatedSite.
type exampleRequest struct {
	method    string
	pattern   string
	pathValue string
	query     url.Values
	form      testserver.Form
}

func (r exampleRequest) buildURL() string {
	return pathParameterPattern.ReplaceAllLiteralString(r.pattern, url.PathEscape(r.pathValue)) + "?" + r.query.Encode()
}

// validFieldValues fills in the required fields that a form shows empty.
var validFieldValues = testserver.Form{
	"reason": "Erreur", "amountCents": "2,00", "iban": "FR7630006000011234567890189", "name": "Relais du Port", "address": "1 rue du Port",
	"municipalityCode": "97302", "coordinates": "4.9362, -52.3339", "hours": "Le samedi", "feeCents": "2,00",
}

// runForEveryRoute covers all but the routes of package api. It fails for one on which no request succeeds.
func (s *populatedSite) runForEveryRoute(t *testing.T, runTest func(t *testing.T, example exampleRequest)) {
	for _, route := range s.Router.Routes() {
		if strings.HasPrefix(route.Path, api.BasePath) || route.Path == api.WhatsAppWebhookPath {
			continue
		}
		t.Run(path.Join(route.Method, route.Path), func(t *testing.T) {
			example := exampleRequest{method: route.Method, pattern: route.Path}
			forms := s.credentialForms[route.Method+" "+route.Path]
			if forms == nil {
				runTest(t, s.findValidRequest(t, example))
			}
			for _, example.form = range forms {
				s.sendRequest(t, example).RequireSuccess()
				runTest(t, example)
			}
		})
	}
}

// findValidRequest tries each of pathValues, with the form that the page shows for it.
func (s *populatedSite) findValidRequest(t *testing.T, request exampleRequest) exampleRequest {
	for _, request.pathValue = range s.pathValues {
		if request.method == http.MethodPost {
			request.form = fillInForm(s.administrator.WithTest(t).OpenPage(request.buildURL()))
		}
		if s.sendRequest(t, request).Status == http.StatusOK {
			return request
		}
	}
	require.FailNow(t, "no request succeeds: add the route's resource to newPopulatedSite, or its fields to validFieldValues")
	return request
}

func fillInForm(page *testserver.Page) testserver.Form {
	form := testserver.Form{}
	for _, control := range page.Document.Find("form[method=post] [name]").EachIter() {
		name := control.AttrOr("name", "")
		form[name] = cmp.Or(validFieldValues[name], control.AttrOr("value", ""))
	}
	return form
}

// sendRequest restores the database afterwards, so that every request meets the same state.
func (s *populatedSite) sendRequest(t *testing.T, request exampleRequest) *testserver.Page {
	defer s.baseline.RestoreDatabase()
	if s.credentialForms[request.method+" "+request.pattern] != nil {
		s.Clock.Advance(3 * time.Second) // Refills the rate limits per address.
	}
	return s.administrator.WithTest(t).SendRequest(request.method, request.buildURL(), request.form)
}

func (s *populatedSite) createCredentialForms() map[string][]testserver.Form {
	s.CreatePhoneClient(testserver.PhoneNumber)
	codeRequest := testserver.Form{"action": "sendCode", "phoneNumber": testserver.PhoneNumber}
	s.NewBrowser().SubmitForm("/delete-account", codeRequest).RequireSuccess()
	return map[string][]testserver.Form{
		"POST /admin/sign-in": {{"email": s.administrator.Email, "password": devapp.Password, "next": "/admin/orders"}},
		"POST /delete-account": {
			{"action": "verifyCode", "phoneNumber": testserver.PhoneNumber, "code": s.ReadSMSCode(testserver.PhoneNumber)},
			codeRequest,
			{"email": *s.CreateCustomer().User.Email, "password": devapp.Password},
		},
	}
}
