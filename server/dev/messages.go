package main

import (
	"context"
	"errors"
	"os"

	"github.com/gin-gonic/gin"

	"katouri/server/dev/devapp"
)

// printFutureMessages sends the seed's mail unprinted, then copies each new message to the terminal.
func printFutureMessages(ctx context.Context, app *devapp.App) error {
	err := errors.Join(app.Orders.NotifyOrderEvents(ctx), app.Mail.SendQueuedMail(ctx))
	app.MailSender.Output, app.SMSGateway.Output = os.Stdout, os.Stdout
	return err
}

// listMail returns the email that the address in the path has received, oldest first.
func listMail(c *gin.Context, app *devapp.App) (any, error) {
	return app.MailSender.ListMessages(c.Param("recipient")), nil
}

// listSMS returns the texts that the E.164 number in the path has received, oldest first.
func listSMS(c *gin.Context, app *devapp.App) (any, error) {
	return app.SMSGateway.ListMessages(c.Param("recipient")), nil
}

// listPushes returns the notifications that were pushed to the user ID in the path, oldest first.
func listPushes(c *gin.Context, app *devapp.App) (any, error) {
	return app.PushGateway.ListMessages(c.Param("recipient")), nil
}
