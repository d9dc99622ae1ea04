package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"katouri/server/dev/devapp"
	"katouri/server/internal/clock"
	"katouri/server/internal/disputes"
	"katouri/server/internal/payouts"
)

const wednesdayOffset = 2 * clock.Day

// twiceRefundedDispute gets its second refund after its order was paid out, which makes a deduction.
var twiceRefundedDispute = disputeSample{
	customer: customers[4], partnerEmail: shops[0].email, minAge: 24 * clock.Day, status: disputes.StatusPartiallyRefunded,
	reason: disputes.ReasonIncomplete, description: "Il n’y avait qu’une baguette dans le sac.",
	decisionNote: "Après vérification avec le commerce, il manquait les deux tiers du panier.",
}

// createPayouts runs the job on every past Wednesday. The latest payouts stay pending. Of those of
// the week before, the test shop's fails. All others are sent.
func createPayouts(ctx context.Context, app *devapp.App) error {
	firstWednesday := clock.GetWeekStart(app.Clock.Now().Add(clock.Day)).Add(clock.Week + wednesdayOffset)
	lastWednesday := clock.GetWeekStart(app.Clock.GetBaseTime().Add(-wednesdayOffset)).Add(wednesdayOffset)
	dispute, err := openDispute(ctx, app, twiceRefundedDispute)
	if err != nil {
		return err
	}
	if err := decideDispute(ctx, app, dispute.OrderID, twiceRefundedDispute); err != nil {
		return err
	}
	for wednesday := firstWednesday; wednesday.Before(lastWednesday); wednesday = wednesday.Add(clock.Week) {
		if err := sendWeeklyPayouts(ctx, app, wednesday); err != nil {
			return err
		}
	}
	app.Clock.Advance(2 * clock.Day)
	if err := failLatestPayout(ctx, app, dispute.PartnerUserID); err != nil {
		return err
	}
	if err := decideDispute(ctx, app, dispute.OrderID, twiceRefundedDispute); err != nil {
		return err
	}
	app.Clock.Set(lastWednesday)
	return app.Payouts.CreateDuePayouts(ctx)
}

func sendWeeklyPayouts(ctx context.Context, app *devapp.App, wednesday time.Time) error {
	administratorID, err := findAdministratorID(ctx, app)
	if err != nil {
		return err
	}
	app.Clock.Set(wednesday)
	if err := app.Payouts.CreateDuePayouts(ctx); err != nil {
		return err
	}
	app.Clock.Advance(9 * time.Hour)
	bankFileID, err := app.Payouts.CreateBankFile(ctx, administratorID)
	if err != nil {
		return err
	}
	app.Clock.Advance(time.Hour)
	return app.Payouts.ChangeBankFileStatus(ctx, bankFileID, payouts.StatusChange{AdministratorID: administratorID, Status: payouts.StatusSent})
}

func failLatestPayout(ctx context.Context, app *devapp.App, ownerID uuid.UUID) error {
	administratorID, err := findAdministratorID(ctx, app)
	if err != nil {
		return err
	}
	var payoutID uuid.UUID
	err = app.Pool.QueryRow(ctx, `
		SELECT id FROM payouts WHERE partner_id = (SELECT id FROM partners WHERE user_id = $1)
		ORDER BY period_start DESC LIMIT 1`, ownerID).Scan(&payoutID)
	if err != nil {
		return err
	}
	return app.Payouts.ChangePayoutStatus(ctx, payoutID, payouts.StatusChange{
		AdministratorID: administratorID,
		Status:          payouts.StatusFailed,
		FailureReason:   "Votre banque a refusé le virement : le nom du titulaire ne correspond pas au compte.",
	})
}
