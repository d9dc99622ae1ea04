package pages_test

import (
	"net/http"
	"net/http/httptest"
	"regexp"
	"testing"
	"testing/fstest"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/pages"
)

// requestPage renders a page whose "content" template is the given source.
func requestPage(source string, data any, acceptLanguage string) *httptest.ResponseRecorder {
	templates := pages.MustParseTemplates(fstest.MapFS{
		"templates/shared/layout.html.tmpl": {Data: []byte(`{{define "stylesheets"}}{{end}}{{define "header"}}{{end}}`)},
		"templates/example.html.tmpl":       {Data: []byte(`{{define "title"}}Title{{end}}{{define "content"}}` + source + `{{end}}`)},
	}, nil)
	gin.SetMode(gin.TestMode)
	recorder := httptest.NewRecorder()
	c, _ := gin.CreateTestContext(recorder)
	c.Request = httptest.NewRequest(http.MethodGet, "/", nil)
	c.Request.Header.Set("Accept-Language", acceptLanguage)
	templates.RenderPage(c, http.StatusOK, "example", data)
	return recorder
}

func TestPageIsEnglishOnlyIfBrowserPrefersEnglish(t *testing.T) {
	expectedPrices := map[string]string{
		"en-GB,fr;q=0.8":    "6.50",
		"fr;q=0.5,en;q=0.9": "6.50",
		"fr-GF,en;q=0.8":    "6,50",
		"pt-BR,en;q=0.8":    "6,50",
		";;;":               "6,50",
		"":                  "6,50",
	}
	for acceptLanguage, expectedPrice := range expectedPrices {
		assert.Contains(t, requestPage(`{{formatPrice 650}}`, nil, acceptLanguage).Body.String(), expectedPrice, acceptLanguage)
	}
}

func TestTranslationEscapesItsValues(t *testing.T) {
	response := requestPage(`{{translate "units.piece" "Quantity" . "Count" 2}}`, "<b>", "en")

	assert.Contains(t, response.Body.String(), "&lt;b&gt;\u00a0pieces")
}

func TestPageForbidsScriptsAndFraming(t *testing.T) {
	policy := requestPage("", nil, "").Header().Get("Content-Security-Policy")

	assert.Contains(t, policy, "default-src 'none'")
	assert.Contains(t, policy, "frame-ancestors 'none'")
	assert.NotContains(t, policy, "script-src")
}

func TestFailingTemplateSendsNoPartialPage(t *testing.T) {
	response := requestPage(`{{.MissingField}}`, struct{}{}, "")

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.Empty(t, response.Body.String())
}

func TestLinkedAssetsAreCachedForGood(t *testing.T) {
	assetURLs := regexp.MustCompile(`/assets/[^"]+`).FindAllString(requestPage("", nil, "").Body.String(), -1)
	require.NotEmpty(t, assetURLs)
	router := gin.New()
	pages.RegisterAssetRoutes(router)

	for _, assetURL := range assetURLs {
		recorder := httptest.NewRecorder()
		router.ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, assetURL, nil))

		assert.Equal(t, http.StatusOK, recorder.Code, assetURL)
		assert.Equal(t, "public, max-age=31536000, immutable", recorder.Header().Get("Cache-Control"))
	}
}
