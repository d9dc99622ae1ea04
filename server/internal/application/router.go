package application

import (
	"fmt"
	"log/slog"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"katouri/server/internal/api"
	"katouri/server/internal/apperror"
	"katouri/server/internal/pages"
	"katouri/server/internal/photos"
	"katouri/server/internal/website"
)

func (a *Application) createRouter() error {
	gin.SetMode(gin.ReleaseMode)
	a.Router = gin.New()
	a.Router.ContextWithFallback = true
	if err := a.Router.SetTrustedProxies(a.Config.TrustedProxies); err != nil {
		return fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	a.Router.Use(a.recordRequest, gin.CustomRecoveryWithWriter(nil, handlePanic), disableContentSniffing)
	a.Router.Use(a.Middleware...)
	a.Router.GET(photos.URLPrefix+":fileName", gin.WrapH(a.Photos))
	pages.RegisterAssetRoutes(a.Router)
	a.registerWebsite()
	a.registerBackOffice()

	handlers := &api.Handlers{
		Services: a.Services,
		Pool:     a.Pool,
		Clock:    a.Clock,
		Operator: a.Config.Operator,
		Hub:      a.Hub,
	}
	return handlers.RegisterRoutes(a.Router)
}

// registerWebsite also answers every unknown path: with an error body under the API, else with a page.
func (a *Application) registerWebsite() {
	handlers := &website.Handlers{
		Config: a.Config, Pool: a.Pool, Clock: a.Clock, Accounts: a.Accounts, Catalog: a.Catalog, Privacy: a.Privacy,
	}
	handlers.RegisterRoutes(a.Router)
	a.Router.NoRoute(func(c *gin.Context) {
		if strings.HasPrefix(c.Request.URL.Path, api.BasePath) {
			api.WriteError(c, apperror.New(apperror.NotFound, "no route matches the request"))
			return
		}
		handlers.ShowNotFound(c)
	})
}

// recordRequest counts a request and writes one line for it. It uses the route's pattern, never the
// URL or the body, which can hold secrets.
func (a *Application) recordRequest(c *gin.Context) {
	startedAt, ctx := time.Now(), c.Request.Context()
	c.Next()
	duration := time.Since(startedAt)
	a.Metrics.RecordRequest(c.Request.Method, c.FullPath(), c.Writer.Status(), duration)
	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Duration("duration", duration),
	}
	// An error after the client has disconnected is no fault of the server.
	if err := c.Errors.Last(); err != nil && ctx.Err() == nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", err.Error()))
	}
	slog.LogAttrs(ctx, level, "request", attributes...)
}

func handlePanic(c *gin.Context, recovered any) {
	api.WriteError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func disableContentSniffing(c *gin.Context) {
	c.Header("X-Content-Type-Options", "nosniff")
}
