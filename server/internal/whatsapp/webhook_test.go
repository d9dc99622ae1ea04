package whatsapp_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/fakes"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

func requestSubscription(t *testing.T, server *testserver.Server, verifyToken string) *httptest.ResponseRecorder {
	target := api.WhatsAppWebhookPath + "?hub.mode=subscribe&hub.challenge=1158201444&hub.verify_token=" + verifyToken
	return serveRequest(server, httptest.NewRequestWithContext(t.Context(), http.MethodGet, target, nil))
}

func createServerWithoutSettings(t *testing.T) *testserver.Server {
	return testserver.New(t, "WHATSAPP_NUMBER=", "WHATSAPP_APP_SECRET=", "WHATSAPP_VERIFY_TOKEN=")
}

func TestSubscriptionAnswersChallenge(t *testing.T) {
	assert.Equal(t, "1158201444", requestSubscription(t, testserver.New(t), "test-verify-token").Body.String())
}

func TestSubscriptionRejectsWrongToken(t *testing.T) {
	assert.Equal(t, http.StatusForbidden, requestSubscription(t, testserver.New(t), "wrong").Code)
}

func TestWebhookAcceptsKnownSignature(t *testing.T) {
	body := strings.NewReader(`{"object":"whatsapp_business_account","entry":[]}`)
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, api.WhatsAppWebhookPath, body)
	request.Header.Set("X-Hub-Signature-256", "sha256=c84a394cc475525991e78ff16e430b02e47f953877d2af0ade26956ce6f384dc")

	assert.Equal(t, http.StatusOK, serveRequest(testserver.New(t), request).Code)
}

func TestWebhookRejectsWrongSignature(t *testing.T) {
	s := createScenario(t)
	body, err := fakes.EncodeWhatsAppDelivery(fakes.NewWhatsAppMessage(senderDigits, s.code))
	require.NoError(t, err)

	assert.Equal(t, http.StatusForbidden, s.postBody(body, "another-secret"))
	assert.False(t, s.getLink().IsLinked)
}

func TestWebhookAcknowledgesIgnoredPayload(t *testing.T) {
	s := createScenario(t)

	for _, body := range []string{
		`{"entry":[{"changes":[{"value":{"statuses":[{"status":"read"}]}}]}]}`,
		`{"entry":[{"changes":[{"value":{"messages":[{"id":"wamid.1","from":"594694201234","type":"image"}]}}]}]}`,
		`{"entry":"unexpected"}`,
	} {
		assert.Equal(t, http.StatusOK, s.postBody([]byte(body), "test-app-secret"), body)
	}
}

func TestWebhookRejectsBodyOver3MiB(t *testing.T) {
	assert.Equal(t, http.StatusRequestEntityTooLarge, createScenario(t).postBody(make([]byte, 3<<20+1), "test-app-secret"))
}

func TestWebhookReadsEveryMessageOfDelivery(t *testing.T) {
	s := createScenario(t)

	s.deliverMessages(fakes.NewWhatsAppMessage("594694209999", "Bonjour"), fakes.NewWhatsAppMessage(senderDigits, s.code))

	assert.True(t, s.getLink().IsLinked)
}

func TestServerWithoutSettingsHasNoWebhook(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, requestSubscription(t, createServerWithoutSettings(t), "").Code)
}

func TestServerWithoutSettingsOffersNoLink(t *testing.T) {
	shop := createServerWithoutSettings(t).CreatePartner()

	assert.False(t, testserver.Decode[api.Capabilities](shop.Get("/capabilities")).WhatsAppAvailable)
	shop.Post("/pro/whatsapp/code", nil).RequireError(http.StatusConflict, "whatsapp_unavailable")
}
