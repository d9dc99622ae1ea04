package application

import (
	"strings"

	"katouri/server/internal/backoffice"
)

func (a *Application) registerBackOffice() {
	backoffice.RegisterRoutes(a.Router, backoffice.Dependencies{
		Pool:        a.Pool,
		Clock:       a.Clock,
		IsPlainHTTP: strings.HasPrefix(a.Config.PublicURL, "http://"),

		Accounts:   a.Accounts,
		Catalog:    a.Catalog,
		Chat:       a.Chat,
		Disputes:   a.Disputes,
		Moderation: a.Moderation,
		Orders:     a.Orders,
		Partners:   a.Partners,
		Payouts:    a.Payouts,
		Photos:     a.Photos,
	})
}
