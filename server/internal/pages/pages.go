// Package pages renders the HTML of the website and the back office, in the look of the app.
package pages

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"io/fs"
	"net/http"
	"path"
	"strings"

	"github.com/gin-gonic/gin"
	"golang.org/x/text/language"

	"katouri/server/internal/localization"
)

const templateExtension = ".html.tmpl"

// The policy allows no script and no inline style.
var responseHeaders = map[string]string{
	"Content-Security-Policy": "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
		"form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
	"Cross-Origin-Opener-Policy": "same-origin",
	"Referrer-Policy":            "same-origin",
	"Cache-Control":              "no-store",
}

//go:embed templates
var baseTemplateFiles embed.FS

type templateKey struct{ name, language string }

// Templates holds the pages of one site, in each language.
type Templates map[templateKey]*template.Template

// MustParseTemplates parses each templates/<name>.html.tmpl of files as one page, together with
// templates/shared/. A page defines "title" and "content", and may define "head". The shared files
// define "stylesheets", "header" and "footer". siteFunctions may be nil.
func MustParseTemplates(files fs.FS, siteFunctions template.FuncMap) Templates {
	return MustParseTemplatesInLanguages(files, siteFunctions, localization.French, localization.English)
}

// MustParseTemplatesInLanguages is MustParseTemplates for a site that exists only in languageCodes.
func MustParseTemplatesInLanguages(files fs.FS, siteFunctions template.FuncMap, languageCodes ...string) Templates {
	templates := Templates{}
	pagePaths, _ := fs.Glob(files, "templates/*"+templateExtension) // Fails only for a malformed pattern.
	for _, languageCode := range languageCodes {
		fragments := &fragmentCache{}
		base := template.New("").Funcs(createFunctions(localization.New(languageCode), fragments)).Funcs(siteFunctions)
		template.Must(base.ParseFS(baseTemplateFiles, "templates/*"))
		template.Must(base.ParseFS(files, "templates/shared/*"))
		fragments.templates = template.Must(base.Clone())
		for _, pagePath := range pagePaths {
			name := strings.TrimSuffix(path.Base(pagePath), templateExtension)
			templates[templateKey{name, languageCode}] = template.Must(template.Must(base.Clone()).ParseFS(files, pagePath))
		}
	}
	return templates
}

// RenderPage answers with a page in the visitor's language. A template that fails sends no partial page.
func (t Templates) RenderPage(c *gin.Context, status int, name string, data any) {
	t.RenderPageInLanguage(c, status, name, GetLanguage(c), data)
}

// RenderPageInLanguage is RenderPage for a site whose language does not follow the browser's.
func (t Templates) RenderPageInLanguage(c *gin.Context, status int, name, languageCode string, data any) {
	page, exists := t[templateKey{name, languageCode}]
	if !exists {
		_ = c.AbortWithError(http.StatusInternalServerError, fmt.Errorf("no page is named %q", name))
		return
	}
	var content bytes.Buffer
	if err := page.ExecuteTemplate(&content, "document", data); err != nil {
		_ = c.AbortWithError(http.StatusInternalServerError, fmt.Errorf("render page %s: %w", name, err))
		return
	}
	for header, value := range responseHeaders {
		c.Header(header, value)
	}
	c.Data(status, "text/html; charset=utf-8", content.Bytes())
}

// GetLanguage returns English if it is the browser's first language, and French otherwise.
func GetLanguage(c *gin.Context) string {
	tags, _, _ := language.ParseAcceptLanguage(c.GetHeader("Accept-Language")) // A malformed header gives no tag.
	if len(tags) > 0 {
		if base, _ := tags[0].Base(); base.String() == localization.English {
			return localization.English
		}
	}
	return localization.French
}
