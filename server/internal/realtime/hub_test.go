package realtime_test

import (
	"errors"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
	"katouri/server/internal/database"
	"katouri/server/internal/realtime"
)

// socketScenario is a user with an open socket.
type socketScenario struct {
	server *testserver.Server
	user   *testserver.Client
	socket *testserver.Socket
}

func createSocketScenario(t *testing.T) socketScenario {
	server := testserver.New(t)
	user := server.CreateCustomer()
	return socketScenario{server, user, server.OpenSocket(user)}
}

func newNumberedEvent(number int) realtime.Event {
	return realtime.Event{Type: "read", Data: api.ReadReceipt{Sequence: number}}
}

func readEventNumber(socket *testserver.Socket) int {
	return testserver.WaitForEvent[api.ReadReceipt](socket, "read").Sequence
}

func terminateConnection(t *testing.T, server *testserver.Server, applicationName string) {
	result, err := server.Pool.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1`, applicationName)
	require.NoError(t, err)
	require.NotZero(t, result.RowsAffected())
}

func TestEventReachesSocketOnAnotherServer(t *testing.T) {
	s := createSocketScenario(t)
	replicaSocket := s.server.NewReplica().OpenSocket(s.user)

	s.server.Publisher.Publish(newNumberedEvent(1), s.user.User.ID)

	assert.Equal(t, 1, readEventNumber(replicaSocket))
}

func TestEventReachesOnlyItsRecipients(t *testing.T) {
	s := createSocketScenario(t)

	s.server.Publisher.Publish(newNumberedEvent(1), uuid.New())
	s.server.Publisher.Publish(newNumberedEvent(2))
	s.server.Publisher.Publish(newNumberedEvent(3), s.user.User.ID)

	assert.Equal(t, 3, readEventNumber(s.socket))
}

func TestEventOfRolledBackTransactionIsDropped(t *testing.T) {
	s := createSocketScenario(t)

	err := database.RunTransaction(t.Context(), s.server.Pool, func(tx *database.Tx) error {
		s.server.Publisher.PublishAfterCommit(tx, newNumberedEvent(1), s.user.User.ID)
		return errors.New("operation failed")
	})
	s.server.Publisher.Publish(newNumberedEvent(2), s.user.User.ID)

	require.Error(t, err)
	assert.Equal(t, 2, readEventNumber(s.socket))
}

func TestConcurrentEventsAllReachOneSocket(t *testing.T) {
	s := createSocketScenario(t)

	var group sync.WaitGroup
	for _, number := range []int{1, 2, 3} {
		group.Go(func() { s.server.Publisher.Publish(newNumberedEvent(number), s.user.User.ID) })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{1, 2, 3}, []int{readEventNumber(s.socket), readEventNumber(s.socket), readEventNumber(s.socket)})
}

func TestEventReachesLastOfTenThousandRecipients(t *testing.T) {
	s := createSocketScenario(t)
	recipientIDs := append(make([]uuid.UUID, 9999), s.user.User.ID)

	s.server.Publisher.Publish(newNumberedEvent(1), recipientIDs...)

	assert.Equal(t, 1, readEventNumber(s.socket))
}

func TestOversizedEventClosesSocketsOfRecipients(t *testing.T) {
	s := createSocketScenario(t)

	s.server.Publisher.Publish(realtime.Event{Type: "pong", Data: strings.Repeat("a", 8000)}, s.user.User.ID)

	assert.Equal(t, websocket.CloseTryAgainLater, s.socket.WaitForClose())
}

func TestSlowClientIsDroppedAndBlocksNobody(t *testing.T) {
	s := createSocketScenario(t)
	slowUser := s.server.CreateCustomer()
	slowSocket := s.server.OpenSocket(slowUser)

	// 24 MB exceeds the send queue and the kernel's buffers.
	for range 4000 {
		s.server.Publisher.Publish(realtime.Event{Type: "pong", Data: strings.Repeat("a", 6000) + uuid.NewString()}, slowUser.User.ID)
	}
	s.server.Publisher.Publish(newNumberedEvent(1), s.user.User.ID)

	assert.Equal(t, 1, readEventNumber(s.socket))
	assert.Contains(t, []int{websocket.CloseTryAgainLater, websocket.CloseAbnormalClosure}, slowSocket.WaitForClose())
}

func TestLostListenerConnectionClosesSockets(t *testing.T) {
	s := createSocketScenario(t)

	terminateConnection(t, s.server, "realtime-listener")

	assert.Equal(t, websocket.CloseTryAgainLater, s.socket.WaitForClose())
}

func TestDeliveryResumesAfterListenerReconnects(t *testing.T) {
	s := createSocketScenario(t)
	terminateConnection(t, s.server, "realtime-listener")
	s.socket.WaitForClose()
	newSocket := s.server.OpenSocket(s.user)

	s.server.Publisher.Publish(newNumberedEvent(1), s.user.User.ID)

	assert.Equal(t, 1, readEventNumber(newSocket))
}

func TestEventLostByPublisherClosesSockets(t *testing.T) {
	s := createSocketScenario(t)
	s.server.Publisher.Publish(newNumberedEvent(1), s.user.User.ID)
	readEventNumber(s.socket)
	terminateConnection(t, s.server, "realtime-publisher")

	s.server.Publisher.Publish(newNumberedEvent(2), s.user.User.ID)

	assert.Equal(t, websocket.CloseTryAgainLater, s.socket.WaitForClose())
}

func TestShutdownClosesSockets(t *testing.T) {
	s := createSocketScenario(t)

	s.server.StopRealtime()

	assert.Equal(t, websocket.CloseTryAgainLater, s.socket.WaitForClose())
}

func TestShutdownSendsQueuedEvents(t *testing.T) {
	s := createSocketScenario(t)
	replicaSocket := s.server.NewReplica().OpenSocket(s.user)
	s.server.Publisher.Publish(newNumberedEvent(1), s.user.User.ID)
	readEventNumber(replicaSocket)

	s.server.Publisher.Publish(newNumberedEvent(2), s.user.User.ID)
	s.server.StopRealtime()

	assert.Equal(t, 2, readEventNumber(replicaSocket))
}
