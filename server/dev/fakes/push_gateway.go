package fakes

import (
	"context"

	"github.com/google/uuid"

	"katouri/server/internal/notifications"
)

// FakePushGateway records each notification under its user's ID, then passes it to the real gateway.
type FakePushGateway struct {
	notifications.PushGateway
	inbox[notifications.Notification]
}

// WrapGateway puts the fake in front of gateway.
func (g *FakePushGateway) WrapGateway(gateway notifications.PushGateway) notifications.PushGateway {
	g.PushGateway = gateway
	return g
}

// Send delivers nothing when it simulates a failure.
func (g *FakePushGateway) Send(ctx context.Context, userID uuid.UUID, notification notifications.Notification) error {
	if err := g.recordMessage(userID.String(), notification, notification.Title); err != nil {
		return err
	}
	return g.PushGateway.Send(ctx, userID, notification)
}
