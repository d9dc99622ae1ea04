package website_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
)

func requestPageInLanguage(server *testserver.Server, path, acceptLanguage string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(http.MethodGet, path, nil)
	request.Header.Set("Accept-Language", acceptLanguage)
	recorder := httptest.NewRecorder()
	server.Router.ServeHTTP(recorder, request)
	return recorder
}

func requestPage(server *testserver.Server, path string) *httptest.ResponseRecorder {
	return requestPageInLanguage(server, path, "en")
}

func TestHomeLinksOnlyToConfiguredStores(t *testing.T) {
	server := testserver.New(t, "APP_STORE_URL=https://store.example/katouri")

	page := requestPage(server, "/").Body.String()

	assert.Contains(t, page, `href="https://store.example/katouri">App Store`)
	assert.NotContains(t, page, "Google Play")
}

func TestLegalPagesNameTheOperator(t *testing.T) {
	server := testserver.New(t, "OPERATOR_IDENTITY=Katouri SAS, Cayenne")

	for _, path := range []string{"/terms", "/privacy"} {
		assert.Contains(t, requestPage(server, path).Body.String(), "<p>Katouri SAS, Cayenne</p>", path)
	}
}

func TestUnknownPathShowsNotFoundPage(t *testing.T) {
	server := testserver.New(t)

	for _, path := range []string{"/unknown", "/baskets/truncated", "/baskets/" + uuid.NewString(), "/partners/%00"} {
		response := requestPage(server, path)

		assert.Equal(t, http.StatusNotFound, response.Code, path)
		assert.Contains(t, response.Body.String(), "<h1>Page not found</h1>", path)
	}
}

func TestAppleAssociationListsSharedPaths(t *testing.T) {
	server := testserver.New(t, "APPLE_TEAM_ID=ABCDE12345")

	response := requestPage(server, "/.well-known/apple-app-site-association")

	assert.Contains(t, response.Header().Get("Content-Type"), "application/json")
	assert.JSONEq(t, `{"applinks": {"details": [{
		"appIDs": ["ABCDE12345.gf.katouri.app"],
		"components": [{"/": "/baskets/*"}, {"/": "/partners/*"}]
	}]}}`, response.Body.String())
}

func TestAndroidAssociationListsNormalizedFingerprints(t *testing.T) {
	server := testserver.New(t, "ANDROID_CERT_FINGERPRINTS=14:6D:E9, a1:b2:c3")

	response := requestPage(server, "/.well-known/assetlinks.json")

	assert.Contains(t, response.Header().Get("Content-Type"), "application/json")
	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "gf.katouri.app", "sha256_cert_fingerprints": ["14:6D:E9", "A1:B2:C3"]}
	}]`, response.Body.String())
}

func TestAssociationFilesAreAbsentWithoutTheirSettings(t *testing.T) {
	server := testserver.New(t)

	for _, name := range []string{"apple-app-site-association", "assetlinks.json"} {
		assert.Equal(t, http.StatusNotFound, requestPage(server, "/.well-known/"+name).Code, name)
	}
}
