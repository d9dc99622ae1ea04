package api

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"

	"katouri/server/internal/apperror"
)

// Any other error would close the socket, and the app would resend the same message forever.
func FuzzMessageIsStorableOrInvalidInput(f *testing.F) {
	const prefix = `{"conversationId": "01a2fae8-b621-791a-9be4-76d1820735e0", "clientId": "1", "body": "Bonjour"`
	for _, data := range []string{prefix + `}`, prefix + `, "BODY": "\u0000"}`, `{"body": 1, ` + prefix[1:] + `}`, `null`} {
		f.Add([]byte(data))
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		var input MessageInput
		if err := decodeEventData(data, "MessageInput", &input); err != nil {
			assert.True(t, apperror.HasCode(err, apperror.InvalidInput), err)
			return
		}
		assert.False(t, isInvalidText(input.Body))
		assert.LessOrEqual(t, utf8.RuneCountInString(input.Body), 1000)
	})
}
