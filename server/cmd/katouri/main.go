// Command katouri is the production server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"

	"katouri/server/internal/application"
	"katouri/server/internal/clock"
	"katouri/server/internal/config"
	"katouri/server/internal/database"
	"katouri/server/internal/mail"
	"katouri/server/internal/sms"
)

const passwordHashCost = 12

const usage = `Usage: katouri <command>

  migrate               Apply the missing database migrations.
  serve                 Apply the missing migrations, then answer requests and run the jobs.
  create-admin <email>  Add a back office administrator. Reads the password from standard input.
  remove-admin <email>  End an administrator's access.
  rotate-iban-key       Re-encrypt under IBAN_ENCRYPTION_KEY. Reads the previous key from standard input.
`

type command func(ctx context.Context, app *application.Application) error

var commands = map[string]command{
	"migrate":         migrateDatabase,
	"serve":           serveRequests,
	"create-admin":    createAdministrator,
	"remove-admin":    removeAdministrator,
	"rotate-iban-key": rotateIBANKey,
}

func main() {
	if len(os.Args) < 2 || commands[os.Args[1]] == nil {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	if err := runCommand(commands[os.Args[1]]); err != nil {
		fmt.Fprintln(os.Stderr, "katouri:", err)
		os.Exit(1)
	}
}

func runCommand(command command) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := config.Parse(os.Environ())
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})))
	pool, err := database.Connect(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer pool.Close()

	app, err := createApplication(settings, pool)
	if err != nil {
		return err
	}
	return command(ctx, app)
}

func createApplication(settings config.Config, pool *pgxpool.Pool) (*application.Application, error) {
	mailSender, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return nil, err
	}
	smsGateway, err := sms.NewKannelGateway(settings.Kannel)
	if err != nil {
		return nil, err
	}
	// No payment provider ships. A licensed provider's adapter goes in as PaymentGateway.
	return application.New(application.Dependencies{
		Config:           settings,
		Pool:             pool,
		Clock:            clock.System{},
		PasswordHashCost: passwordHashCost,
		MailSender:       mailSender,
		SMSGateway:       smsGateway,
	})
}

func migrateDatabase(ctx context.Context, app *application.Application) error {
	return database.Migrate(ctx, app.Config.DatabaseURL)
}

func serveRequests(ctx context.Context, app *application.Application) error {
	if err := migrateDatabase(ctx, app); err != nil {
		return err
	}
	debug.FreeOSMemory() // Parsing the contract leaves garbage that an idle server would keep.
	return app.Serve(ctx)
}
