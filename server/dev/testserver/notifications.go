package testserver

import (
	"katouri/server/internal/api"
)

// InEnglish is an override of CreateCustomer.
func InEnglish(input *api.SignUpInput) {
	input.Language = new(api.LanguageEn)
}

// AddFavourite follows the partner that owner owns.
func (c *Client) AddFavourite(owner *Client) {
	c.server.t.Helper()
	c.Put("/favourites/"+owner.User.Partner.ID.String(), nil).RequireSuccess()
}

// ListNotifications reads the first page of the user's notifications, newest first.
func (c *Client) ListNotifications() []api.Notification {
	c.server.t.Helper()
	return Decode[api.NotificationPage](c.Get("/notifications")).Items
}

// CountUnseenNotifications reads the user's unseen count.
func (c *Client) CountUnseenNotifications() int {
	c.server.t.Helper()
	return Decode[api.UnseenNotificationCount](c.Get("/notifications/unseen-count")).UnseenCount
}

// ReceivePushes runs the notification job, and returns all that this server has pushed to the user,
// oldest first.
func (c *Client) ReceivePushes() []api.Notification {
	c.server.t.Helper()
	c.server.RunJob("send-notifications")
	return c.server.PushGateway.ListMessages(c.User.ID.String())
}

// ReceivePushTitles returns the titles of ReceivePushes.
func (c *Client) ReceivePushTitles() (titles []string) {
	c.server.t.Helper()
	for _, notification := range c.ReceivePushes() {
		titles = append(titles, notification.Title)
	}
	return titles
}
