// Package api serves the JSON API of openapi.yaml. A handler converts between the generated types
// and one operation of a subject package; it holds no business rule and opens no transaction.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/clock"
	"katouri/server/internal/config"
	"katouri/server/internal/database"
	"katouri/server/internal/realtime"
)

// BasePath prefixes every operation's path.
const BasePath = "/api/v1"

// requestTimeout leaves a photo upload time to finish on a weak signal.
const requestTimeout = 2 * time.Minute

// Handlers implements every operation of the contract.
type Handlers struct {
	Services
	Pool     *pgxpool.Pool
	Clock    clock.Clock
	Operator config.Operator
	Hub      *realtime.Hub

	sharedResponses database.Coalescer[sharedResponse]
}

// RegisterRoutes adds the API to router.
func (h *Handlers) RegisterRoutes(router gin.IRouter) error {
	operations, err := loadOperations()
	if err != nil {
		return err
	}
	router.GET(SocketPath, h.serveSocket)
	h.registerWhatsAppWebhook(router)
	group := router.Group(BasePath,
		h.prepareRequest,
		h.limitAuthRequests(),
		h.enforceContract(operations),
	)
	strictHandler := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{detachContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		HandlerErrorFunc:         WriteError,
		ResponseErrorHandlerFunc: WriteError,
	})
	RegisterHandlersWithOptions(group, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeBindingError(c, err) },
	})
	return nil
}

func (h *Handlers) prepareRequest(c *gin.Context) {
	c.Header("Date", h.Clock.Now().UTC().Format(http.TimeFormat))
	c.Header("Cache-Control", "no-store")
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// enforceContract applies the access rule and the schemas that the contract gives the operation.
func (h *Handlers) enforceContract(operations map[routeKey]operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation := operations[routeKey{c.Request.Method, c.FullPath()}]
		err := h.authorizeRequest(c, operation)
		if err == nil {
			err = validateRequest(c, operation)
		}
		if err != nil {
			WriteError(c, err)
		}
	}
}

// detachContext gives the handler a copy of Gin's pooled context, because pgx can still read a
// context after the request has ended.
func detachContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
