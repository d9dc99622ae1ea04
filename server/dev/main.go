// Command dev runs the server with stand-ins and sample data.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"katouri/server/dev/devapp"
	"katouri/server/dev/devdb"
	"katouri/server/dev/fakes"
	"katouri/server/dev/seed"
	"katouri/server/internal/database"
)

var (
	shouldSeed  = flag.Bool("seed", true, "add the sample data")
	shouldReset = flag.Bool("reset", false, "drop the database of DATABASE_URL first")
	clockOffset = flag.Duration("clock-offset", 0, "how far ahead of the system's clock the server's starts")
)

func main() {
	flag.Parse()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := devapp.ParseConfig(os.Environ())
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(settings.LogLevel)
	if err := prepareDatabase(ctx); err != nil {
		return err
	}
	pool, err := database.Connect(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, settings.DatabaseURL); err != nil {
		return err
	}

	app, err := devapp.New(ctx, settings, pool, fakes.NewRunningClock(*clockOffset))
	if err != nil {
		return err
	}
	app.PaymentGateway.TimeoutDelay = time.Minute
	registerControlRoutes(app)
	if *shouldSeed {
		if err := seed.PopulateDatabase(ctx, app); err != nil {
			return fmt.Errorf("seed the database: %w", err)
		}
	}
	if err := printFutureMessages(ctx, app); err != nil {
		return err
	}
	fmt.Printf("API: http://localhost:%d/api/v1\n", settings.Port)
	return app.Serve(ctx)
}

func prepareDatabase(ctx context.Context) error {
	cluster, err := devdb.ConnectCluster(ctx)
	if err != nil {
		return err
	}
	defer cluster.Close(ctx)
	if *shouldReset {
		if err := cluster.DropDatabase(ctx, cluster.GetDatabaseName()); err != nil {
			return err
		}
	}
	return cluster.EnsureDatabase(ctx, cluster.GetDatabaseName(), "template0")
}
