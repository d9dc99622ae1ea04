package seed

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"katouri/server/dev/devapp"
	"katouri/server/internal/chat"
	"katouri/server/internal/moderation"
)

var spammer = account{"spam@example.test", "Promo Express", cayenne}

// reportSample is a report of the newest row of table.
type reportSample struct {
	reporterEmail string
	table         string
	input         moderation.ReportInput
}

var reportSamples = []reportSample{
	{customers[3].email, "products", moderation.ReportInput{
		TargetType: moderation.TargetProduct, Reason: moderation.ReasonOther, Details: "Le prix me paraît être celui du sac entier.",
	}},
	{customers[2].email, "baskets", moderation.ReportInput{
		TargetType: moderation.TargetBasket, Reason: moderation.ReasonMisleading,
		Details: "La valeur d’origine annoncée est bien plus haute qu’en magasin.",
	}},
	{"shop@example.test", "messages", moderation.ReportInput{
		TargetType: moderation.TargetMessage, Reason: moderation.ReasonSpam, Details: "Cette personne demande mes coordonnées bancaires.",
	}},
}

// createReports leaves three reports open. The test shop has blocked the author of one.
func createReports(ctx context.Context, app *devapp.App) (err error) {
	rewindClock(app, 30*time.Hour)
	if err := createBlockedConversation(ctx, app); err != nil {
		return err
	}
	for _, sample := range reportSamples {
		app.Clock.Advance(95 * time.Minute)
		if sample.input.ReporterID, err = findUserID(ctx, app, sample.reporterEmail); err != nil {
			return err
		}
		if err := app.Pool.QueryRow(ctx, `SELECT id FROM `+sample.table+` ORDER BY id DESC LIMIT 1`).Scan(&sample.input.TargetID); err != nil {
			return err
		}
		if err := app.Moderation.ReportContent(ctx, sample.input); err != nil {
			return err
		}
	}
	return nil
}

func createBlockedConversation(ctx context.Context, app *devapp.App) error {
	spammerID, accountErr := createAccount(ctx, app, spammer)
	shop, shopErr := findApprovedPartner(ctx, app, "shop@example.test")
	if err := errors.Join(accountErr, shopErr); err != nil {
		return err
	}
	conversation, err := app.Chat.OpenConversation(ctx, spammerID, shop.ID)
	if err != nil {
		return err
	}
	for _, message := range []chat.MessageInput{
		{SenderID: spammerID, Body: "Bonjour, je peux vous apporter 500 nouveaux clients cette semaine."},
		{SenderID: shop.UserID, Body: "Bonjour, non merci."},
		{SenderID: spammerID, Body: "Dernière chance ! Envoyez-moi votre numéro de carte pour activer l’offre."},
	} {
		message.ConversationID, message.ClientID = conversation.ID, uuid.NewString()
		if err := app.Chat.SendMessage(ctx, message); err != nil {
			return err
		}
		app.Clock.Advance(7 * time.Minute)
	}
	return errors.Join(
		app.Chat.MarkConversationRead(ctx, shop.UserID, conversation.ID, 3),
		app.Moderation.BlockCorrespondent(ctx, shop.UserID, conversation.ID),
	)
}
