package application_test

import (
	"bytes"
	"context"
	"encoding/json"
	"net"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// listeningServer runs Serve on a TCP port until stop is called or the test ends.
type listeningServer struct {
	*testserver.Server
	address     string
	stop        context.CancelFunc
	waitForExit func() error
}

func listenOnFreePort(t *testing.T) (listener net.Listener, port string) {
	listener, err := net.Listen("tcp", ":0")
	require.NoError(t, err)
	return listener, strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}

func startServer(t *testing.T, environment ...string) listeningServer {
	listener, port := listenOnFreePort(t)
	server := testserver.New(t, append(environment, "PORT="+port)...)
	require.NoError(t, listener.Close())
	ctx, stop := context.WithCancel(t.Context())
	var group errgroup.Group
	group.Go(func() error { return server.Serve(ctx) })
	t.Cleanup(func() { assert.NoError(t, group.Wait()) })
	started := listeningServer{server, "127.0.0.1:" + port, stop, group.Wait}
	require.Eventually(t, started.isAcceptingConnections, time.Minute, time.Millisecond)
	return started
}

func (s listeningServer) isAcceptingConnections() bool {
	connection, err := net.Dial("tcp", s.address)
	return err == nil && connection.Close() == nil
}

func buildPaymentRequest(ctx context.Context, t *testing.T, origin string, customer *testserver.Client, orderID uuid.UUID) *http.Request {
	body, err := json.Marshal(api.PaymentInput{OrderID: orderID, PaymentToken: testserver.ApprovedCard, ExpectedTotalCents: 650})
	require.NoError(t, err)
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, origin+"/api/v1/payments", bytes.NewReader(body))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+customer.Token)
	return request
}

func TestShutdownLetsRunningPaymentFinish(t *testing.T) {
	server := startServer(t)
	customer := server.CreateCustomer()
	hold := customer.CreateHold(server.CreatePartner().CreateBasket().ID)
	server.PaymentGateway.AfterCharge = func() error {
		server.stop()
		assert.Eventually(t, func() bool { return !server.isAcceptingConnections() }, time.Minute, time.Millisecond)
		return nil
	}

	response, err := http.DefaultClient.Do(buildPaymentRequest(t.Context(), t, "http://"+server.address, customer, hold.ID))

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
	assert.NoError(t, server.waitForExit())
	assert.Equal(t, api.OrderStatusPaid, customer.GetOrder(hold.ID).Status)
}

func TestClientDisconnectDoesNotStopRunningPayment(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	hold := customer.CreateHold(server.CreatePartner().CreateBasket().ID)
	requestCtx, disconnect := context.WithCancel(t.Context())
	server.PaymentGateway.AfterCharge = func() error {
		disconnect()
		return nil
	}

	serveRequest(server, buildPaymentRequest(requestCtx, t, "", customer, hold.ID))

	assert.Equal(t, api.OrderStatusPaid, customer.GetOrder(hold.ID).Status)
}

func TestServeFailsWhenPortIsTaken(t *testing.T) {
	listener, port := listenOnFreePort(t)
	defer listener.Close()

	err := testserver.New(t, "PORT="+port).Serve(t.Context())

	assert.ErrorContains(t, err, "serve HTTP on :"+port)
}

func TestMetricsAreServedOnTheirOwnAddress(t *testing.T) {
	listener, port := listenOnFreePort(t)
	require.NoError(t, listener.Close())
	startServer(t, "METRICS_ADDRESS=127.0.0.1:"+port)

	assert.Eventually(t, func() bool {
		response, err := http.Get("http://127.0.0.1:" + port + "/metrics")
		return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusOK
	}, time.Minute, time.Millisecond)
}

func TestOnlyLargeResponseIsCompressed(t *testing.T) {
	server := startServer(t)

	for path, expectedCompression := range map[string]bool{"/legal/terms?language=fr": true, "/capabilities": false} {
		response, err := http.Get("http://" + server.address + api.BasePath + path)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		assert.Equal(t, expectedCompression, response.Uncompressed, path)
	}
}
