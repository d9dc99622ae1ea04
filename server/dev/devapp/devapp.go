// Package devapp wires the application with its stand-ins, for the dev server and the tests.
package devapp

import (
	"cmp"
	"context"
	"os"
	"slices"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"

	"katouri/server/dev/devdb"
	"katouri/server/dev/fakes"
	"katouri/server/internal/apperror"
	"katouri/server/internal/application"
	"katouri/server/internal/config"
)

// App is the application together with the stand-ins that it was given.
type App struct {
	*application.Application
	Clock          *fakes.FakeClock
	PaymentGateway *fakes.FakePaymentGateway
	MailSender     *fakes.FakeMailSender
	PushGateway    *fakes.FakePushGateway
	SMSGateway     *fakes.FakeSMSGateway
}

// allowBrowserPreview lets the app's web build, which has another origin, call the API.
var allowBrowserPreview = cors.New(cors.Config{
	AllowAllOrigins: true,
	AllowMethods:    []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
	AllowHeaders:    []string{"Authorization", "Cache-Control", "Content-Type", "Pragma"},
	ExposeHeaders:   []string{"Date"},
	MaxAge:          time.Hour,
})

// ParseConfig returns the development defaults, overridden by the "NAME=value" entries of environment.
func ParseConfig(environment []string) (config.Config, error) {
	defaults := []string{
		"DATABASE_URL=" + devdb.GetDatabaseURL(),
		"TOKEN_SECRET=development-only-token-secret-0123456789",
		"IBAN_ENCRYPTION_KEY=" + strings.Repeat("de", 32),
		"PHOTO_DIRECTORY=data/photos",
		"PUBLIC_URL=http://localhost:" + cmp.Or(os.Getenv("PORT"), "8080"),
		"LOG_LEVEL=warn",
		"SUPPORT_EMAIL=aide@example.test",
		"PAYOUT_ACCOUNT_HOLDER=Katouri SAS",
		"PAYOUT_ACCOUNT_IBAN=FR1420041010050500013M02606",
		"PAYOUT_ACCOUNT_BIC=TESTFRP0XXX",
		"WHATSAPP_NUMBER=+33639980973",
		"WHATSAPP_APP_SECRET=test-app-secret",
		"WHATSAPP_VERIFY_TOKEN=test-verify-token",
	}
	return config.Parse(slices.Concat(defaults, environment))
}

// New wires the application on a migrated database.
func New(ctx context.Context, settings config.Config, pool *pgxpool.Pool, clock *fakes.FakeClock) (*App, error) {
	paymentGateway, err := fakes.NewFakePaymentGateway(ctx, pool)
	if err != nil {
		return nil, err
	}
	app := &App{
		Clock:          clock,
		PaymentGateway: paymentGateway,
		MailSender:     &fakes.FakeMailSender{},
		PushGateway:    &fakes.FakePushGateway{},
		SMSGateway:     &fakes.FakeSMSGateway{},
	}
	app.Application, err = application.New(application.Dependencies{
		Config:           settings,
		Pool:             pool,
		Clock:            app.Clock,
		PasswordHashCost: bcrypt.MinCost,
		Middleware:       []gin.HandlerFunc{allowBrowserPreview},
		PaymentGateway:   app.PaymentGateway,
		MailSender:       app.MailSender,
		SMSGateway:       app.SMSGateway,
		WrapPushGateway:  app.PushGateway.WrapGateway,
	})
	return app, err
}

// RunJob runs one scheduled job now.
func (a *App) RunJob(ctx context.Context, name string) error {
	for _, job := range a.ListJobs() {
		if job.Name == name {
			return job.Run(ctx)
		}
	}
	return apperror.New(apperror.NotFound, "no job is named %q", name)
}
