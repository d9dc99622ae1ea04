package whatsapp_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/fakes"
)

func FuzzSignedMessageIsAcknowledged(f *testing.F) {
	f.Add(senderDigits, "Mon code : ")
	f.Add("", "123 456-789")
	f.Add("\x00", "\xff ")
	f.Fuzz(func(t *testing.T, sender, textBeforeCode string) {
		s := createScenario(t)
		body, err := fakes.EncodeWhatsAppDelivery(fakes.NewWhatsAppMessage(sender, textBeforeCode+s.code))
		require.NoError(t, err)

		assert.Equal(t, http.StatusOK, s.postBody(body, "test-app-secret"))
	})
}
