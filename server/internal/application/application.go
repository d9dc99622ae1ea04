// Package application wires the subject packages into one server.
package application

import (
	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/accounts"
	"katouri/server/internal/api"
	"katouri/server/internal/catalog"
	"katouri/server/internal/chat"
	"katouri/server/internal/clock"
	"katouri/server/internal/config"
	"katouri/server/internal/disputes"
	"katouri/server/internal/favourites"
	"katouri/server/internal/mail"
	"katouri/server/internal/metrics"
	"katouri/server/internal/moderation"
	"katouri/server/internal/notifications"
	"katouri/server/internal/orders"
	"katouri/server/internal/partners"
	"katouri/server/internal/payments"
	"katouri/server/internal/payouts"
	"katouri/server/internal/photos"
	"katouri/server/internal/privacy"
	"katouri/server/internal/realtime"
	"katouri/server/internal/recurring"
	"katouri/server/internal/restock"
	"katouri/server/internal/reviews"
	"katouri/server/internal/sms"
	"katouri/server/internal/whatsapp"
)

// Dependencies is what an entry point hands in.
type Dependencies struct {
	Config           config.Config
	Pool             *pgxpool.Pool
	Clock            clock.Clock
	PasswordHashCost int
	// Middleware runs before every route.
	Middleware []gin.HandlerFunc
	// PaymentGateway may be nil. The server then answers payments_unavailable.
	PaymentGateway payments.PaymentGateway
	// MailSender and SMSGateway may be nil. The app then hides what depends on them.
	MailSender mail.Sender
	SMSGateway sms.SMSGateway
	// WrapPushGateway may be nil. It returns the gateway to use in place of the built-in one.
	WrapPushGateway func(notifications.PushGateway) notifications.PushGateway
}

// Application is the wired server.
type Application struct {
	Dependencies
	api.Services
	Router    *gin.Engine
	Hub       *realtime.Hub
	Publisher *realtime.Publisher
	Metrics   *metrics.Registry
}

// New wires the services and the router. Nothing runs until Serve.
func New(dependencies Dependencies) (*Application, error) {
	app := &Application{Dependencies: dependencies}
	if err := app.createServices(); err != nil {
		return nil, err
	}
	if err := app.createRouter(); err != nil {
		return nil, err
	}
	return app, nil
}

func (a *Application) createServices() (err error) {
	a.Hub = realtime.NewHub(a.Pool)
	a.Publisher = realtime.NewPublisher(a.Pool)
	a.Metrics = metrics.NewRegistry(a.Pool, a.Hub.CountSockets)
	if a.Photos, err = photos.NewService(a.Pool, a.Clock, a.Config.PhotoDirectory); err != nil {
		return err
	}
	a.Mail = &mail.Service{Pool: a.Pool, Clock: a.Clock, Sender: a.MailSender}
	a.Accounts = accounts.NewService(accounts.Dependencies{
		Pool:             a.Pool,
		Clock:            a.Clock,
		Publisher:        a.Publisher,
		TokenSecret:      []byte(a.Config.TokenSecret),
		PasswordHashCost: a.PasswordHashCost,
		Mail:             a.Mail,
		SMSGateway:       a.SMSGateway,
		SMSDailyLimit:    a.Config.SMSDailyLimit,
	})
	a.Payments = &payments.Service{Pool: a.Pool, Clock: a.Clock, Gateway: a.PaymentGateway}
	a.Notifications = notifications.NewService(a.Pool, a.Clock, a.createPushGateway())
	a.Partners = &partners.Service{
		Pool: a.Pool, Clock: a.Clock, Mail: a.Mail, Notifications: a.Notifications, Publisher: a.Publisher,
	}
	if a.Partners.IBANCipher, err = partners.NewIBANCipher(a.Config.IBANEncryptionKey); err != nil {
		return err
	}
	a.Payouts = &payouts.Service{
		Pool: a.Pool, Clock: a.Clock, Notifications: a.Notifications, Partners: a.Partners,
		Account: a.Config.PayoutAccount, BankFileCipher: a.Partners.IBANCipher,
	}
	a.Privacy = &privacy.Service{
		Pool: a.Pool, Clock: a.Clock, Mail: a.Mail, Publisher: a.Publisher,
		PublicURL: a.Config.PublicURL, ExportLimiter: privacy.NewExportLimiter(),
	}
	a.WhatsApp = &whatsapp.Service{Pool: a.Pool, Clock: a.Clock, Publisher: a.Publisher, Settings: a.Config.WhatsApp}
	a.Catalog = &catalog.Service{Pool: a.Pool, Clock: a.Clock, Notifications: a.Notifications}
	a.Favourites = &favourites.Service{Pool: a.Pool, Clock: a.Clock, Catalog: a.Catalog, Notifications: a.Notifications}
	a.Recurring = &recurring.Service{Pool: a.Pool, Clock: a.Clock, Catalog: a.Catalog, Publisher: a.Publisher}
	a.Restock = &restock.Service{
		Pool: a.Pool, Clock: a.Clock, Catalog: a.Catalog, Notifications: a.Notifications, Publisher: a.Publisher,
	}
	a.Chat = chat.NewService(a.Pool, a.Clock, a.Publisher, a.Notifications)
	a.Orders = &orders.Service{
		Pool:          a.Pool,
		Clock:         a.Clock,
		Catalog:       a.Catalog,
		Payments:      a.Payments,
		Chat:          a.Chat,
		Mail:          a.Mail,
		Notifications: a.Notifications,
		Publisher:     a.Publisher,

		PickupCodeLimiter: orders.NewPickupCodeLimiter(),
		ReceiptLegalLine:  a.Config.Operator.ReceiptLegalLine,
	}
	a.Disputes = &disputes.Service{Pool: a.Pool, Clock: a.Clock, Mail: a.Mail, Notifications: a.Notifications, Orders: a.Orders}
	a.Reviews = &reviews.Service{Pool: a.Pool, Clock: a.Clock, Notifications: a.Notifications}
	a.Moderation = &moderation.Service{
		Pool: a.Pool, Clock: a.Clock, Accounts: a.Accounts, Catalog: a.Catalog, Chat: a.Chat, Orders: a.Orders,
		Notifications: a.Notifications, Partners: a.Partners, Photos: a.Photos, Reviews: a.Reviews,
		ReportLimiter: moderation.NewReportLimiter(),
	}
	return nil
}

func (a *Application) createPushGateway() notifications.PushGateway {
	gateway := notifications.SocketGateway{Pool: a.Pool, Publisher: a.Publisher}
	if a.WrapPushGateway == nil {
		return gateway
	}
	return a.WrapPushGateway(gateway)
}
