package api

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"katouri/server/internal/accounts"
	"katouri/server/internal/apperror"
	"katouri/server/internal/partners"
	"katouri/server/internal/ratelimit"
)

const (
	sessionKey = "session"
	partnerKey = "partner"
)

func (h *Handlers) authorizeRequest(c *gin.Context, operation operation) error {
	if operation.isPublic {
		return nil
	}
	ctx := c.Request.Context()
	session, err := h.Accounts.Authenticate(ctx, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if err != nil {
		return err
	}
	c.Set(sessionKey, session)
	if len(operation.partnerTypes) == 0 {
		return nil
	}
	partner, err := h.Partners.FindByUser(ctx, session.UserID)
	if err != nil {
		return err
	}
	if partner == nil || !partner.HasProAccess() || !slices.Contains(operation.partnerTypes, partner.Type) {
		return apperror.New(apperror.Forbidden, "operation requires an approved partner of type %v", operation.partnerTypes)
	}
	c.Set(partnerKey, *partner)
	return nil
}

// getSession returns the caller's session in an operation that is not public.
func getSession(ctx context.Context) accounts.Session {
	return ctx.Value(sessionKey).(accounts.Session)
}

// getPartner returns the caller's partner profile in an operation that has x-partner-types.
func getPartner(ctx context.Context) partners.Partner {
	return ctx.Value(partnerKey).(partners.Partner)
}

// limitAuthRequests is generous, because a mobile carrier puts many customers behind one address.
func (h *Handlers) limitAuthRequests() gin.HandlerFunc {
	limiter := ratelimit.New("authentication from one address", 600, time.Minute)
	return func(c *gin.Context) {
		if !strings.HasPrefix(c.FullPath(), BasePath+"/auth/") {
			return
		}
		if err := limiter.Consume(c.ClientIP(), h.Clock.Now()); err != nil {
			WriteError(c, err)
		}
	}
}
