package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"katouri/server/dev/artwork"
	"katouri/server/dev/devapp"
	"katouri/server/internal/clock"
	"katouri/server/internal/database"
	"katouri/server/internal/disputes"
)

// disputeSample concerns the customer's latest order from the partner that is at least minAge old.
type disputeSample struct {
	customer     account
	partnerEmail string
	minAge       time.Duration
	reason       disputes.Reason
	description  string
	artwork      string
	reply        string
	status       disputes.Status
	decisionNote string
}

const samplePartialRefundCents = 200

var disputeSamples = []disputeSample{{
	customer: customers[2], partnerEmail: shops[0].email, minAge: 17 * clock.Day, status: disputes.StatusRejected,
	reason: disputes.ReasonNotAsDescribed, description: "Je pensais avoir la même chose que sur la photo, et le contenu était différent.",
	reply:        "Bonjour, le contenu change chaque jour selon les invendus. La valeur annoncée y était bien.",
	decisionNote: "La photo est un exemple. Le panier avait la valeur annoncée.",
}, {
	customer: customers[3], partnerEmail: shops[0].email, minAge: 10 * clock.Day, status: disputes.StatusRefunded,
	reason: disputes.ReasonPoorQuality, description: "Le sac avait pris la pluie, tout était trempé. Rien n’était mangeable.",
	reply:        "C’est vrai, il était resté près de la porte pendant l’averse. Toutes nos excuses.",
	decisionNote: "Le commerce confirme le problème. La commande est entièrement remboursée.",
}, {
	customer: customers[0], partnerEmail: shops[0].email, minAge: 4 * clock.Day, status: disputes.StatusPartiallyRefunded,
	reason: disputes.ReasonIncomplete, description: "Le sac était bien moins rempli que d’habitude. Voici ce que j’ai reçu.",
	artwork:      "basket-bakery",
	reply:        "Désolé Maëlys, un des deux sachets est resté derrière le comptoir.",
	decisionNote: "Il manquait environ un tiers de la commande.",
}, {
	customer: customers[1], partnerEmail: shops[0].email, minAge: 3 * time.Hour, status: disputes.StatusOpen,
	reason: disputes.ReasonPoorQuality, description: "Le pain était très dur, il ne datait pas du jour.", artwork: "basket-bakery",
}, {
	customer: customers[2], partnerEmail: farms[0].email, minAge: clock.Day, status: disputes.StatusOpen,
	reason: disputes.ReasonIncomplete, description: "J’ai pesé en rentrant : il manque presque 500 g sur ma commande.",
	reply: "Bonjour Aline, j’ai tout pesé le matin même, mais une erreur est possible. Je fais vérifier ma balance.",
}}

func createDisputes(ctx context.Context, app *devapp.App) error {
	for _, sample := range disputeSamples {
		if err := createDispute(ctx, app, sample); err != nil {
			return fmt.Errorf("seed %s dispute of %s: %w", sample.status, sample.customer.email, err)
		}
	}
	return app.Payments.SendRefunds(ctx)
}

func createDispute(ctx context.Context, app *devapp.App, sample disputeSample) error {
	dispute, err := openDispute(ctx, app, sample)
	if err != nil || sample.reply == "" {
		return err
	}
	app.Clock.Advance(time.Hour)
	if _, err := app.Disputes.ReplyToDispute(ctx, dispute.PartnerUserID, dispute.OrderID, sample.reply); err != nil {
		return err
	}
	app.Clock.Advance(14 * time.Hour)
	return decideDispute(ctx, app, dispute.OrderID, sample)
}

func openDispute(ctx context.Context, app *devapp.App, sample disputeSample) (disputes.Dispute, error) {
	input := disputes.Input{Reason: sample.reason, Description: sample.description}
	var completedAt time.Time
	err := app.Pool.QueryRow(ctx, `
		SELECT id, customer_id, completed_at FROM orders
		WHERE customer_id = (SELECT id FROM users WHERE email = $1) AND completed_at < $3
			AND partner_id = (SELECT partners.id FROM partners JOIN users ON users.id = user_id WHERE email = $2)
		ORDER BY completed_at DESC LIMIT 1`, sample.customer.email, sample.partnerEmail, app.Clock.GetBaseTime().Add(-sample.minAge)).
		Scan(&input.OrderID, &input.CustomerID, &completedAt)
	if err != nil {
		return disputes.Dispute{}, err
	}
	app.Clock.Set(completedAt.Add(40 * time.Minute))
	if sample.artwork != "" {
		if input.PhotoID, err = storePrivateArtwork(ctx, app, input.CustomerID, sample.artwork); err != nil {
			return disputes.Dispute{}, err
		}
	}
	return app.Disputes.OpenDispute(ctx, input)
}

func storePrivateArtwork(ctx context.Context, app *devapp.App, ownerID uuid.UUID, name string) (*uuid.UUID, error) {
	file, err := artwork.Files.Open(name + ".jpg")
	if err != nil {
		return nil, err
	}
	defer file.Close()
	photoID, err := app.Photos.StorePrivatePhoto(ctx, ownerID, file)
	return &photoID, err
}

func decideDispute(ctx context.Context, app *devapp.App, orderID uuid.UUID, sample disputeSample) error {
	administratorID, err := findAdministratorID(ctx, app)
	if err != nil {
		return err
	}
	decision := disputes.Decision{AdministratorID: administratorID, OrderID: orderID, Note: sample.decisionNote}
	switch sample.status {
	case disputes.StatusRejected:
		return app.Disputes.RejectDispute(ctx, decision)
	case disputes.StatusRefunded:
		return app.Disputes.RefundDispute(ctx, decision)
	case disputes.StatusPartiallyRefunded:
		return app.Disputes.RefundDisputePartially(ctx, decision, database.NewID(), samplePartialRefundCents)
	default:
		return nil
	}
}
