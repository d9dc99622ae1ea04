package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"

	gomail "github.com/wneessen/go-mail"

	"katouri/server/internal/config"
)

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

type smtpSender struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTPSender returns a Sender for the configured server, or nil if settings name no host.
func NewSMTPSender(settings config.SMTP) (Sender, error) {
	if settings.Host == "" {
		return nil, nil
	}
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", settings.From, err)
	}
	securityOption, ok := securityOptions[settings.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY is %q, expected starttls, tls or none", settings.Security)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client for %s:%d: %w", settings.Host, settings.Port, err)
	}
	return &smtpSender{client: client, from: from}, nil
}

func (s *smtpSender) SendMail(ctx context.Context, rendered RenderedMessage) error {
	message := gomail.NewMsg()
	message.FromMailAddress(s.from)
	if err := message.To(rendered.To); err != nil {
		return fmt.Errorf("%w: malformed address", ErrRecipientRejected)
	}
	message.Subject(rendered.Subject)
	message.SetBodyString(gomail.TypeTextPlain, rendered.Text)
	message.AddAlternativeString(gomail.TypeTextHTML, rendered.HTML)

	err := s.client.DialAndSendWithContext(ctx, message)
	sendErr, isSendError := errors.AsType[*gomail.SendError](err)
	if isSendError && sendErr.Reason == gomail.ErrSMTPRcptTo && sendErr.ErrorCode() >= 500 {
		return fmt.Errorf("%w: SMTP status %d", ErrRecipientRejected, sendErr.ErrorCode())
	}
	return err
}
