package metrics_test

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
)

func readMetrics(server *testserver.Server) string {
	return assert.HTTPBody(server.Metrics.NewHandler().ServeHTTP, http.MethodGet, "/metrics", nil)
}

func TestRequestIsCountedUnderItsRoutePattern(t *testing.T) {
	server := testserver.New(t)

	server.NewAnonymousClient().Get("/baskets/" + uuid.NewString())

	assert.Contains(t, readMetrics(server),
		`katouri_request_duration_seconds_count{method="GET",route="/api/v1/baskets/:basketId",status="404"} 1`)
}

func TestUnknownMethodAndPathCreateNoLabelValue(t *testing.T) {
	server := testserver.New(t)

	server.Router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequest("BREW", "/coffee", nil))

	assert.Contains(t, readMetrics(server), `katouri_request_duration_seconds_count{method="",route="",status="404"} 1`)
}

func TestFailedJobIsCountedAsFailure(t *testing.T) {
	server := testserver.New(t)

	server.Metrics.RecordJob("send-mail", time.Second, errors.New("connection refused"))

	assert.Contains(t, readMetrics(server), `katouri_job_duration_seconds_count{name="send-mail",result="failure"} 1`)
}

func TestOpenSocketsAreCounted(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()

	server.OpenSocket(customer)
	server.OpenSocket(customer)

	assert.Contains(t, readMetrics(server), "katouri_open_sockets 2")
}

func TestPublicRouterServesNoMetricsOrProfiles(t *testing.T) {
	server := testserver.New(t)

	for _, path := range []string{"/metrics", "/debug/pprof/"} {
		assert.HTTPStatusCode(t, server.Router.ServeHTTP, http.MethodGet, path, nil, http.StatusNotFound)
	}
}
