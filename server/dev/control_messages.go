package main

import (
	"github.com/gin-gonic/gin"

	"katouri/server/dev/devapp"
)

// listMail returns the email that the address in the path has received, oldest first.
func listMail(c *gin.Context, app *devapp.App) (any, error) {
	return app.MailSender.ListMessages(c.Param("recipient")), nil
}

// listSMS returns the texts that the E.164 number in the path has received, oldest first.
func listSMS(c *gin.Context, app *devapp.App) (any, error) {
	return app.SMSGateway.ListMessages(c.Param("recipient")), nil
}
