package backoffice_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

const overviewSignInURL = "/admin/sign-in?next=%2Fadmin"

func submitSignIn(browser *testserver.Browser, email, password string) *testserver.Page {
	return browser.SubmitForm("/admin/sign-in", testserver.Form{"email": email, "password": password})
}

func createSessionCookie(t *testing.T, server *testserver.Server) *http.Cookie {
	browser := server.CreateAdministrator()
	browser.Client.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
	cookie, err := http.ParseSetCookie(submitSignIn(browser, browser.Email, devapp.Password).Header.Get("Set-Cookie"))
	require.NoError(t, err)
	return cookie
}

func newBrowserWithToken(server *testserver.Server, token string) *testserver.Browser {
	browser := server.NewBrowser()
	browser.Header.Set("Cookie", "katouri_admin_session="+token)
	return browser
}

// requestEveryRoute calls check with the response of each route but sign-in and sign-out, for an unknown ID.
func requestEveryRoute(server *testserver.Server, browser *testserver.Browser, check func(method string, page *testserver.Page)) {
	for _, route := range server.Router.Routes() {
		if !strings.HasPrefix(route.Path, "/admin") || strings.HasPrefix(route.Path, "/admin/sign-") {
			continue
		}
		path := strings.ReplaceAll(route.Path, ":id", uuid.NewString())
		if route.Method == http.MethodGet {
			check(route.Method, browser.OpenPage(path))
		} else {
			check(route.Method, browser.SubmitForm(path, nil))
		}
	}
}

func TestEveryRouteRequiresSession(t *testing.T) {
	server := testserver.New(t)

	requestEveryRoute(server, server.NewBrowser(), func(_ string, page *testserver.Page) {
		assert.Contains(t, page.URL, "/admin/sign-in?next=")
	})
}

func TestEveryRouteRefusesBearerTokenOfAppUser(t *testing.T) {
	server := testserver.New(t)
	browser := server.NewBrowser()
	browser.Header.Set("Authorization", "Bearer "+server.CreateCustomer().Token)

	requestEveryRoute(server, browser, func(_ string, page *testserver.Page) {
		assert.Contains(t, page.URL, "/admin/sign-in?next=")
	})
}

func TestEveryFormRefusesRequestFromAnotherOrigin(t *testing.T) {
	for header, value := range map[string]string{"Sec-Fetch-Site": "same-site", "Origin": "https://other.test"} {
		server := testserver.New(t)
		administrator := server.CreateAdministrator()
		administrator.Header.Set(header, value)

		requestEveryRoute(server, administrator, func(method string, page *testserver.Page) {
			assert.Equal(t, method == http.MethodPost, page.Status == http.StatusForbidden, "%s %s", method, page.URL)
		})
	}
}

func TestNoRouteFailsOnEmptyDatabase(t *testing.T) {
	server := testserver.New(t)

	requestEveryRoute(server, server.CreateAdministrator(), func(method string, page *testserver.Page) {
		assert.Less(t, page.Status, http.StatusInternalServerError, "%s %s", method, page.URL)
	})
}

func TestSessionCookieIsRestricted(t *testing.T) {
	cookie := createSessionCookie(t, testserver.New(t, "PUBLIC_URL=https://katouri.test"))

	assert.Equal(t, "katouri_admin_session="+cookie.Value+"; Path=/admin; HttpOnly; Secure; SameSite=Lax", cookie.Raw)
}

func TestSessionCookieIsNotSecureWithoutTLS(t *testing.T) {
	assert.False(t, createSessionCookie(t, testserver.New(t, "PUBLIC_URL=http://localhost:8080")).Secure)
}

func TestAdministratorTokenIsNoAppToken(t *testing.T) {
	server := testserver.New(t)
	client := server.NewAnonymousClient()
	client.Token = createSessionCookie(t, server).Value

	client.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestAppTokenIsNoAdministratorToken(t *testing.T) {
	server := testserver.New(t)

	page := newBrowserWithToken(server, server.CreateCustomer().Token).OpenPage("/admin")

	assert.Equal(t, overviewSignInURL, page.URL)
}

func TestSignInRefusesAppAccount(t *testing.T) {
	server := testserver.New(t)

	page := submitSignIn(server.NewBrowser(), *server.CreateCustomer().User.Email, devapp.Password)

	assert.Equal(t, http.StatusUnauthorized, page.Status)
	assert.Equal(t, "Adresse e-mail ou mot de passe incorrect.", page.GetText("[role=alert]"))
}

func TestSignInIgnoresCaseAndSpacesOfEmail(t *testing.T) {
	server := testserver.New(t)
	email := strings.ToUpper(server.CreateAdministrator().Email) + " "

	assert.Equal(t, "/admin", submitSignIn(server.NewBrowser(), email, devapp.Password).URL)
}

func TestSignInIsRefusedAfterTenFailures(t *testing.T) {
	server := testserver.New(t)
	email, browser := server.CreateAdministrator().Email, server.NewBrowser()
	for range 10 {
		submitSignIn(browser, email, "incorrect")
	}

	assert.Equal(t, http.StatusTooManyRequests, submitSignIn(browser, email, devapp.Password).Status)
}

func TestSignInIsLimitedPerAddress(t *testing.T) {
	browser := testserver.New(t).NewBrowser()
	for range 20 {
		submitSignIn(browser, uuid.NewString(), "incorrect")
	}

	assert.Equal(t, http.StatusTooManyRequests, submitSignIn(browser, uuid.NewString(), "incorrect").Status)
}

func TestSignInReturnsOnlyToBackOfficePage(t *testing.T) {
	administrator := testserver.New(t).CreateAdministrator()
	for next, expectedURL := range map[string]string{
		"/admin/orders?tab=noShow": "/admin/orders?tab=noShow",
		"https://other.test/page":  "/admin",
		`/admin/../\other.test`:    "/admin",
	} {
		form := testserver.Form{"email": administrator.Email, "password": devapp.Password, "next": next}

		assert.Equal(t, expectedURL, administrator.SubmitForm("/admin/sign-in", form).URL)
	}
}

func TestSessionEndsAfter12Hours(t *testing.T) {
	server := testserver.New(t)
	administrator := server.CreateAdministrator()

	server.Clock.Advance(12 * time.Hour)

	assert.Equal(t, overviewSignInURL, administrator.OpenPage("/admin").URL)
}

func TestSignOutRevokesToken(t *testing.T) {
	server := testserver.New(t)
	browser := newBrowserWithToken(server, createSessionCookie(t, server).Value)

	browser.SubmitForm("/admin/sign-out", nil).RequireSuccess()

	assert.Equal(t, overviewSignInURL, browser.OpenPage("/admin").URL)
}

func TestRemovedAdministratorLosesAccess(t *testing.T) {
	server := testserver.New(t)
	administrator := server.CreateAdministrator()

	require.NoError(t, server.Accounts.RemoveAdministrator(t.Context(), administrator.Email))

	assert.Equal(t, overviewSignInURL, administrator.OpenPage("/admin").URL)
	assert.Equal(t, http.StatusUnauthorized, submitSignIn(administrator, administrator.Email, devapp.Password).Status)
}
