// Command whatsapp sends its arguments to the local dev server, as the text of a WhatsApp message.
package main

import (
	"context"
	"flag"
	"fmt"
	"log"
	"net/http"
	"os"
	"strings"
	"time"

	"katouri/server/dev/devapp"
	"katouri/server/dev/fakes"
	"katouri/server/internal/api"
)

var senderDigits = flag.String("from", "594694201234", "the sender's international number, without +")

func main() {
	log.SetFlags(0)
	if flag.Parse(); flag.NArg() == 0 {
		log.Fatal("usage: npm run dev:whatsapp -- [-from DIGITS] CODE")
	}
	if err := sendMessage(strings.Join(flag.Args(), " ")); err != nil {
		log.Fatal(err)
	}
	fmt.Println("The webhook received the message from +" + *senderDigits)
}

func sendMessage(text string) error {
	settings, err := devapp.ParseConfig(os.Environ())
	if err != nil {
		return err
	}
	body, err := fakes.EncodeWhatsAppDelivery(fakes.NewWhatsAppMessage(*senderDigits, text))
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.Background(), 30*time.Second)
	defer cancel()
	webhookURL := fmt.Sprintf("http://localhost:%d%s", settings.Port, api.WhatsAppWebhookPath)
	request, err := fakes.NewWhatsAppRequest(ctx, webhookURL, settings.WhatsApp.AppSecret, body)
	if err != nil {
		return err
	}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return fmt.Errorf("reach the dev server on PORT %d: %w", settings.Port, err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("POST %s: status %s", webhookURL, response.Status)
	}
	return nil
}
