package whatsapp_test

import (
	"net/http"
	"net/http/httptest"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/fakes"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

const senderDigits = "594694201234"

// scenario is a shop with an unexpired code.
type scenario struct {
	t      *testing.T
	server *testserver.Server
	shop   *testserver.Client
	code   string
}

func createScenario(t *testing.T) *scenario {
	server := testserver.New(t)
	s := &scenario{t: t, server: server, shop: server.CreatePartner()}
	s.code = s.createCode().Code
	return s
}

func (s *scenario) createCode() *api.WhatsAppCode {
	return testserver.Decode[api.WhatsAppLink](s.shop.Post("/pro/whatsapp/code", nil)).PendingCode
}

func (s *scenario) getLink() api.WhatsAppLink {
	return testserver.Decode[api.WhatsAppLink](s.shop.Get("/pro/whatsapp"))
}

func (s *scenario) postBody(body []byte, appSecret string) (status int) {
	request, err := fakes.NewWhatsAppRequest(s.t.Context(), api.WhatsAppWebhookPath, appSecret, body)
	require.NoError(s.t, err)
	return serveRequest(s.server, request).Code
}

func (s *scenario) deliverMessages(messages ...map[string]any) {
	body, err := fakes.EncodeWhatsAppDelivery(messages...)
	require.NoError(s.t, err)
	require.Equal(s.t, http.StatusOK, s.postBody(body, "test-app-secret"))
}

func (s *scenario) sendText(text string) {
	s.deliverMessages(fakes.NewWhatsAppMessage(senderDigits, text))
}

func (s *scenario) buildWrongCode() string {
	return s.code[:5] + strconv.Itoa((int(s.code[5]-'0')+1)%10)
}

func (s *scenario) sendWrongCodes(attemptCount int) {
	for range attemptCount {
		s.sendText(s.buildWrongCode())
	}
}

func serveRequest(server *testserver.Server, request *http.Request) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	server.Router.ServeHTTP(recorder, request)
	return recorder
}

func TestChatURLHoldsCode(t *testing.T) {
	code := createScenario(t).createCode()

	assert.Regexp(t, `^\d{6}$`, code.Code)
	assert.Equal(t, "https://wa.me/33639980973?text=Katouri%20"+code.Code, code.ChatURL)
}

func TestCodeLinksItsSender(t *testing.T) {
	s := createScenario(t)

	s.sendText("Katouri " + s.code)

	assert.Equal(t, api.WhatsAppLink{IsLinked: true, PhoneNumber: new("+594 694 20 12 34")}, s.getLink())
}

func TestCodeIsFoundAsDisplayed(t *testing.T) {
	s := createScenario(t)

	s.sendText("Bonjour, mon code : " + s.code[:3] + " " + s.code[3:] + ".")

	assert.True(t, s.getLink().IsLinked)
}

func TestLinkPublishesUserUpdate(t *testing.T) {
	s := createScenario(t)
	socket := s.server.OpenSocket(s.shop)

	s.sendText(s.code)

	assert.Equal(t, "user.updated", socket.ReadEvent().Type)
}

func TestSenderWithoutNumberIsLinked(t *testing.T) {
	s := createScenario(t)
	message := fakes.NewWhatsAppMessage(senderDigits, s.code)
	delete(message, "from")

	s.deliverMessages(message)

	assert.Equal(t, api.WhatsAppLink{IsLinked: true}, s.getLink())
}

func TestCodeExpiresAfter15Minutes(t *testing.T) {
	for age, expectedIsLinked := range map[time.Duration]bool{15*time.Minute - time.Second: true, 15 * time.Minute: false} {
		t.Run(age.String(), func(t *testing.T) {
			s := createScenario(t)
			s.server.Clock.Advance(age)

			s.sendText(s.code)

			assert.Equal(t, expectedIsLinked, s.getLink().IsLinked)
		})
	}
}

func TestCodeIsSingleUse(t *testing.T) {
	s := createScenario(t)
	s.sendText(s.code)

	s.deliverMessages(fakes.NewWhatsAppMessage("594694209999", s.code))

	assert.Equal(t, "+594 694 20 12 34", *s.getLink().PhoneNumber)
}

func TestSixthAttemptOfSenderIsIgnored(t *testing.T) {
	s := createScenario(t)
	s.sendWrongCodes(5)

	s.sendText(s.code)

	assert.False(t, s.getLink().IsLinked)
}

func TestAttemptLimitEndsAfterOneHour(t *testing.T) {
	s := createScenario(t)
	s.sendWrongCodes(5)
	s.server.Clock.Advance(time.Hour)

	s.sendText(s.createCode().Code)

	assert.True(t, s.getLink().IsLinked)
}

func TestAttemptLimitAppliesPerSender(t *testing.T) {
	s := createScenario(t)
	s.sendWrongCodes(5)

	s.deliverMessages(fakes.NewWhatsAppMessage("594694209999", s.code))

	assert.True(t, s.getLink().IsLinked)
}

func TestRepeatedMessageCountsAsOneAttempt(t *testing.T) {
	s := createScenario(t)
	message := fakes.NewWhatsAppMessage(senderDigits, s.buildWrongCode())
	for range 5 {
		s.deliverMessages(message)
	}

	s.sendText(s.code)

	assert.True(t, s.getLink().IsLinked)
}

func TestUnlinkErasesNumber(t *testing.T) {
	s := createScenario(t)
	s.sendText(s.code)

	s.shop.Delete("/pro/whatsapp").RequireSuccess()

	assert.Equal(t, api.WhatsAppLink{}, s.getLink())
}

func TestCleanupKeepsUnexpiredCode(t *testing.T) {
	s := createScenario(t)

	s.server.RunJob("delete-expired-whatsapp-rows")

	assert.NotNil(t, s.getLink().PendingCode)
}
