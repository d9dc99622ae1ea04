package seed

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"katouri/server/dev/devapp"
	"katouri/server/internal/chat"
)

// createShopConversation adds a question of the test customer and the test shop's reply, both read.
func createShopConversation(ctx context.Context, app *devapp.App) error {
	customerID, err := findUserID(ctx, app, customers[0].email)
	if err != nil {
		return err
	}
	ownerID, err := findUserID(ctx, app, "shop@example.test")
	if err != nil {
		return err
	}
	shop, err := app.Partners.FindByUser(ctx, ownerID)
	if err != nil {
		return err
	}
	conversation, err := app.Chat.OpenConversation(ctx, customerID, shop.ID)
	if err != nil {
		return err
	}

	app.Clock.Reset()
	app.Clock.Advance(-3 * time.Hour)
	for _, message := range []chat.MessageInput{
		{SenderID: customerID, Body: "Bonjour ! Ma sœur peut-elle retirer mon panier à ma place ?"},
		{SenderID: ownerID, Body: "Bonjour Maëlys, bien sûr. Il lui suffit de nous montrer votre code."},
	} {
		message.ConversationID, message.ClientID = conversation.ID, uuid.NewString()
		if err := app.Chat.SendMessage(ctx, message); err != nil {
			return err
		}
		app.Clock.Advance(12 * time.Minute)
	}
	return errors.Join(
		app.Chat.MarkConversationRead(ctx, ownerID, conversation.ID, 1),
		app.Chat.MarkConversationRead(ctx, customerID, conversation.ID, 2),
	)
}
