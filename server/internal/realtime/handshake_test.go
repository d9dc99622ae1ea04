package realtime_test

import (
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/devapp"
	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/database"
)

func TestSocketRejectsInvalidToken(t *testing.T) {
	socket := testserver.New(t).DialSocket()

	socket.SendEvent("authenticate", api.SocketCredentials{Token: "invalid"})

	assert.Equal(t, 4401, socket.WaitForClose())
}

func TestSocketRejectsEventBeforeAuthentication(t *testing.T) {
	socket := testserver.New(t).DialSocket()

	socket.SendEvent("ping", struct{}{})

	assert.Equal(t, 4401, socket.WaitForClose())
}

func TestSocketAnswersPing(t *testing.T) {
	s := createSocketScenario(t)

	s.socket.SendEvent("ping", struct{}{})

	assert.Equal(t, "pong", s.socket.ReadEvent().Type)
}

func TestInvalidFrameClosesSocket(t *testing.T) {
	for name, frame := range map[string]string{
		"not JSON":             `hello`,
		"unknown type":         `{"type":"unknown","data":{}}`,
		"message without data": `{"type":"message.send"}`,
	} {
		t.Run(name, func(t *testing.T) {
			s := createSocketScenario(t)

			require.NoError(t, s.socket.WriteMessage(websocket.TextMessage, []byte(frame)))

			assert.Equal(t, websocket.ClosePolicyViolation, s.socket.WaitForClose())
		})
	}
}

func TestFrameOverSixteenKibibytesClosesSocket(t *testing.T) {
	s := createSocketScenario(t)

	s.socket.SendEvent("ping", strings.Repeat("a", 16<<10))

	assert.Equal(t, websocket.CloseMessageTooBig, s.socket.WaitForClose())
}

func TestEleventhSocketOfUserClosesTheOldest(t *testing.T) {
	s := createSocketScenario(t)

	for range 10 {
		s.server.OpenSocket(s.user)
	}

	assert.Equal(t, websocket.CloseTryAgainLater, s.socket.WaitForClose())
}

func TestSignOutClosesSocketOnAnotherServer(t *testing.T) {
	s := createSocketScenario(t)
	replicaSocket := s.server.NewReplica().OpenSocket(s.user)

	s.user.Post("/auth/sign-out", nil).RequireSuccess()

	assert.Equal(t, websocket.CloseTryAgainLater, replicaSocket.WaitForClose())
}

func TestSignOutKeepsSocketOfAnotherSession(t *testing.T) {
	s := createSocketScenario(t)
	secondPhone := s.server.NewAnonymousClient()
	credentials := api.SignInInput{Email: *s.user.User.Email, Password: devapp.Password}
	secondPhone.Token = testserver.Decode[api.Session](secondPhone.Post("/auth/sign-in", credentials)).Token

	secondPhone.Post("/auth/sign-out", nil).RequireSuccess()
	s.server.Publisher.Publish(newNumberedEvent(1), s.user.User.ID)
	readEventNumber(s.socket)
	s.socket.SendEvent("ping", struct{}{})

	assert.Equal(t, "pong", s.socket.ReadEvent().Type)
}

func TestRevokingAllSessionsClosesSocketOnAnotherServer(t *testing.T) {
	s := createSocketScenario(t)
	replicaSocket := s.server.NewReplica().OpenSocket(s.user)

	require.NoError(t, database.RunTransaction(t.Context(), s.server.Pool, func(tx *database.Tx) error {
		return s.server.Accounts.RevokeAllSessions(t.Context(), tx, s.user.User.ID)
	}))

	assert.Equal(t, websocket.CloseTryAgainLater, replicaSocket.WaitForClose())
}
