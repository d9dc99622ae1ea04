package config

import (
	"errors"
	"fmt"
	"regexp"
)

var e164Pattern = regexp.MustCompile(`^\+[1-9][0-9]{6,14}$`)

// WhatsApp holds the settings of the Cloud API's webhook. Without them the app hides the link.
type WhatsApp struct {
	Number      string `env:"WHATSAPP_NUMBER"`
	AppSecret   string `env:"WHATSAPP_APP_SECRET"`
	VerifyToken string `env:"WHATSAPP_VERIFY_TOKEN"`
}

func validateWhatsApp(settings WhatsApp) error {
	if settings == (WhatsApp{}) {
		return nil
	}
	if settings.Number == "" || settings.AppSecret == "" || settings.VerifyToken == "" {
		return errors.New("WHATSAPP_NUMBER, WHATSAPP_APP_SECRET and WHATSAPP_VERIFY_TOKEN must be set together")
	}
	if !e164Pattern.MatchString(settings.Number) {
		return fmt.Errorf("WHATSAPP_NUMBER %q is not an E.164 number such as +594694000000", settings.Number)
	}
	return nil
}
