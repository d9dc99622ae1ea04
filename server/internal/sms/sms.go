// Package sms sends text messages.
package sms

import "context"

// SMSGateway is the adapter of a text message gateway.
//
//nolint:revive // The name matches PaymentGateway and PushGateway.
type SMSGateway interface {
	// SendSMS returns once the gateway has accepted text for phoneNumber, which is in E.164 format.
	SendSMS(ctx context.Context, phoneNumber, text string) error
}
