package application

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"katouri/server/internal/clock"
)

const jobTimeout = 5 * time.Minute

// Job is periodic work. Every job is idempotent, catches up after downtime, and may run on several
// servers at once.
type Job struct {
	Name     string
	Schedule string
	Run      func(ctx context.Context) error
}

// ListJobs returns the schedule.
func (a *Application) ListJobs() []Job {
	return []Job{
		{"expire-unpaid-orders", "@every 10s", a.Orders.ExpireUnpaidOrders},
		{"reconcile-payments", "@every 5s", a.Orders.ReconcilePayments},
		{"send-refunds", "@every 10s", a.Payments.SendRefunds},
		a.getNotificationJob(),
		{"send-mail", "@every 5s", a.Mail.SendQueuedMail},
		{"publish-recurring-baskets", "@every 30s", a.Recurring.PublishDueBaskets},
		{"erase-photos", "@every 10s", a.Photos.EraseQueuedFiles},
		{"mark-no-shows", "@every 1m", a.Orders.MarkNoShows},
		{"remind-farmers", "@every 1m", a.Orders.RemindFarmers},
		{"close-refunded-disputes", "@every 10s", a.Disputes.CloseRefundedDisputes},
		{"expire-baskets", "@every 1m", a.Catalog.ExpireBaskets},
		{"create-payouts", "@every 10m", a.Payouts.CreateDuePayouts},
		{"summarize-sales", "@hourly", a.Orders.SummarizeSales},
		{"delete-unused-photos", "0 3 * * *", a.Photos.DeleteUnusedPhotos},
		{"delete-expired-sessions", "@hourly", a.Accounts.DeleteExpiredSessions},
		{"delete-expired-notifications", "@hourly", a.Notifications.DeleteExpiredNotifications},
		{"delete-expired-codes", "@hourly", a.Accounts.DeleteExpiredCodes},
		{"delete-expired-closures", "@hourly", a.Catalog.DeleteExpiredClosures},
		{"delete-expired-restock-alerts", "@hourly", a.Restock.DeleteExpiredAlerts},
		{"delete-expired-password-attempts", "@hourly", a.Accounts.DeleteExpiredPasswordAttempts},
		{"delete-expired-whatsapp-rows", "@hourly", a.WhatsApp.DeleteExpiredRows},
	}
}

// runScheduler runs the jobs until ctx ends, then waits for the running ones.
func (a *Application) runScheduler(ctx context.Context) error {
	logger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	scheduler := cron.New(
		cron.WithLocation(clock.Cayenne),
		cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)),
	)
	for _, job := range a.ListJobs() {
		if _, err := scheduler.AddFunc(job.Schedule, func() { a.runJob(ctx, job) }); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	scheduler.Start()
	dispatch := cron.Recover(logger)(cron.FuncJob(func() { a.runJob(ctx, a.getNotificationJob()) }))
	a.runRequestedDispatches(ctx, dispatch.Run)
	<-scheduler.Stop().Done()
	return nil
}

func (a *Application) runJob(ctx context.Context, job Job) {
	jobCtx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	startedAt := time.Now()
	err := job.Run(jobCtx)
	a.Metrics.RecordJob(job.Name, time.Since(startedAt), err)
	if err != nil && ctx.Err() == nil {
		slog.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
	}
}
