// Package backoffice serves the administrators' pages, in French. Like a handler of the API, a page
// calls the operations of the subject packages; it holds no business rule and opens no transaction.
package backoffice

import (
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/semaphore"

	"katouri/server/internal/accounts"
	"katouri/server/internal/catalog"
	"katouri/server/internal/chat"
	"katouri/server/internal/clock"
	"katouri/server/internal/disputes"
	"katouri/server/internal/moderation"
	"katouri/server/internal/orders"
	"katouri/server/internal/pages"
	"katouri/server/internal/partners"
	"katouri/server/internal/payouts"
	"katouri/server/internal/photos"
	"katouri/server/internal/ratelimit"
)

// BasePath prefixes every page's path.
const BasePath = "/admin"

// maxConcurrentRequests leaves most of the default pool to the app. Further requests wait their turn.
const maxConcurrentRequests = 6

// Dependencies holds what the pages call.
type Dependencies struct {
	Pool  *pgxpool.Pool
	Clock clock.Clock
	// IsPlainHTTP drops the cookies' Secure attribute, for a server that is reached without TLS.
	IsPlainHTTP bool

	Accounts   *accounts.Service
	Catalog    *catalog.Service
	Chat       *chat.Service
	Disputes   *disputes.Service
	Moderation *moderation.Service
	Orders     *orders.Service
	Partners   *partners.Service
	Payouts    *payouts.Service
	Photos     *photos.Service
}

// site is the state that all requests share.
type site struct {
	Dependencies
	sections              []section
	loadTemplates         func() pages.Templates
	signInLimiter         *ratelimit.Limiter
	requestSemaphore      *semaphore.Weighted
	crossOriginProtection *http.CrossOriginProtection
}

// loadTemplates parses on first use, which keeps the server's start fast.
var loadTemplates = sync.OnceValue(func() pages.Templates { return parseTemplates(sections) })

// RegisterRoutes adds the back office to router.
func RegisterRoutes(router gin.IRouter, dependencies Dependencies) {
	site := &site{
		Dependencies:          dependencies,
		sections:              sections,
		loadTemplates:         loadTemplates,
		signInLimiter:         ratelimit.New("back office sign-in from one address", 20, time.Minute),
		requestSemaphore:      semaphore.NewWeighted(maxConcurrentRequests),
		crossOriginProtection: http.NewCrossOriginProtection(),
	}
	router.GET(signInPath, site.serveRequest(showSignIn))
	router.POST(signInPath, site.serveRequest(submitSignIn))
	router.POST(signOutPath, site.serveRequest(submitSignOut))
	for _, section := range sections {
		for _, route := range section.Routes {
			router.Match(route.methods, section.Path+route.path, site.serveRequest(requireAdministrator(route.handle)))
		}
	}
}
