// Package website serves the public pages: what a shared link shows without the app, the legal
// texts, account deletion, and the files that let a link open the app.
package website

import (
	"embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/accounts"
	"katouri/server/internal/apperror"
	"katouri/server/internal/catalog"
	"katouri/server/internal/clock"
	"katouri/server/internal/config"
	"katouri/server/internal/legal"
	"katouri/server/internal/money"
	"katouri/server/internal/pages"
	"katouri/server/internal/privacy"
)

//go:embed templates
var templateFiles embed.FS

var templates = pages.MustParseTemplates(templateFiles, template.FuncMap{
	"calculateDiscountPercent": money.CalculateDiscountPercent,
})

// Handlers serves the website.
type Handlers struct {
	Config   config.Config
	Pool     *pgxpool.Pool
	Clock    clock.Clock
	Catalog  *catalog.Service
	Accounts *accounts.Service
	Privacy  *privacy.Service
}

// pageData is what every template receives.
type pageData struct {
	config.MobileApp
	PublicURL string
	Path      string
	Content   any
}

// RegisterRoutes adds the website to router.
func (h *Handlers) RegisterRoutes(router gin.IRouter) {
	// Link previews can start with a HEAD request.
	readMethods := []string{http.MethodGet, http.MethodHead}
	router.Match(readMethods, "/", h.showHome)
	router.Match(readMethods, "/baskets/:id", h.showBasket)
	router.Match(readMethods, "/partners/:id", h.showPartner)
	router.Match(readMethods, "/terms", h.createLegalHandler("terms"))
	router.Match(readMethods, "/privacy", h.createLegalHandler("privacy"))
	router.Match(readMethods, "/.well-known/apple-app-site-association", h.serveAppleAssociation)
	router.Match(readMethods, "/.well-known/assetlinks.json", h.serveAndroidAssociation)
	h.registerDeletionRoutes(router)
}

// ShowNotFound answers with the 404 page.
func (h *Handlers) ShowNotFound(c *gin.Context) {
	h.renderPage(c, http.StatusNotFound, "error", "website.notFound")
}

func (h *Handlers) showHome(c *gin.Context) {
	h.renderPage(c, http.StatusOK, "home", nil)
}

func (h *Handlers) createLegalHandler(documentName string) gin.HandlerFunc {
	return func(c *gin.Context) {
		document, err := legal.GetDocument(documentName, pages.GetLanguage(c), h.Config.Operator)
		if err != nil {
			h.renderError(c, err)
			return
		}
		h.renderPage(c, http.StatusOK, "legal", document)
	}
}

func (h *Handlers) renderError(c *gin.Context, err error) {
	if apperror.HasCode(err, apperror.NotFound) {
		h.ShowNotFound(c)
		return
	}
	_ = c.Error(err)
	h.renderPage(c, http.StatusInternalServerError, "error", "website.serverError")
}

func (h *Handlers) renderPage(c *gin.Context, status int, name string, content any) {
	templates.RenderPage(c, status, name, pageData{
		MobileApp: h.Config.MobileApp,
		PublicURL: h.Config.PublicURL,
		Path:      c.Request.URL.Path,
		Content:   content,
	})
}
