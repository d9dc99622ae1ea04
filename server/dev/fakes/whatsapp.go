package fakes

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"net/http"

	"github.com/google/uuid"
)

// NewWhatsAppMessage returns a text message as the Cloud API delivers it. senderDigits has no "+".
func NewWhatsAppMessage(senderDigits, text string) map[string]any {
	return map[string]any{
		"id": "wamid." + uuid.NewString(), "from": senderDigits, "from_user_id": "GF." + senderDigits,
		"type": "text", "text": map[string]any{"body": text},
	}
}

// EncodeWhatsAppDelivery returns the body of a webhook request that carries messages.
func EncodeWhatsAppDelivery(messages ...map[string]any) ([]byte, error) {
	change := map[string]any{"field": "messages", "value": map[string]any{"messages": messages}}
	return json.Marshal(map[string]any{
		"object": "whatsapp_business_account",
		"entry":  []any{map[string]any{"changes": []any{change}}},
	})
}

// NewWhatsAppRequest returns a webhook request, signed as the Cloud API signs it.
func NewWhatsAppRequest(ctx context.Context, webhookURL, appSecret string, body []byte) (*http.Request, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, webhookURL, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	mac := hmac.New(sha256.New, []byte(appSecret))
	mac.Write(body)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Hub-Signature-256", "sha256="+hex.EncodeToString(mac.Sum(nil)))
	return request, nil
}
