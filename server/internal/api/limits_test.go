package api_test

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

// endlessReader counts the bytes that the server takes from a body without end.
type endlessReader struct{ byteCount int }

func (r *endlessReader) Read(buffer []byte) (int, error) {
	r.byteCount += len(buffer)
	return copy(buffer, bytes.Repeat([]byte("a"), len(buffer))), nil
}

func TestEveryOperationStopsReadingAtItsBodyLimit(t *testing.T) {
	marketplace := newMarketplace(t)

	runForEveryOperation(t, func(t *testing.T, request exampleRequest) {
		if request.operation.RequestBody == nil {
			return
		}
		contentType, prefix, maxByteCount := "application/json", `"`, 65<<10
		if request.isUpload() {
			contentType, maxByteCount = "multipart/form-data; boundary=b", 16<<20
			prefix = "--b\r\nContent-Disposition: form-data; name=file\r\n\r\n"
		}
		var body endlessReader

		marketplace.clients[request.Owner].WithTest(t).
			SendRequest(request.operation.method, marketplace.buildPath(t, request), contentType, io.MultiReader(strings.NewReader(prefix), &body)).
			RequireError(http.StatusRequestEntityTooLarge, "body_too_large")

		assert.Less(t, body.byteCount, maxByteCount)
	})
}

func TestRoutesOutsideContractStopReadingAtTheirBodyLimit(t *testing.T) {
	server := testserver.New(t)

	for _, route := range server.Router.Routes() {
		path, maxByteCount := route.Path, 65<<10
		if route.Method != http.MethodPost || strings.HasPrefix(path, api.BasePath) {
			continue
		}
		if path == api.WhatsAppWebhookPath {
			maxByteCount = 4 << 20
		}
		var body endlessReader
		request, response := httptest.NewRequest(http.MethodPost, path, &body), httptest.NewRecorder()
		request.Header.Set("Content-Type", "application/x-www-form-urlencoded")

		server.Router.ServeHTTP(response, request)

		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code, path)
		assert.Less(t, body.byteCount, maxByteCount, path)
	}
}

func TestEveryListIsLimitedToOneHundredRows(t *testing.T) {
	marketplace := newMarketplace(t)

	runForEveryOperation(t, func(t *testing.T, request exampleRequest) {
		if request.operation.parameters.GetByInAndName("query", "limit") != nil {
			response := marketplace.clients[request.Owner].WithTest(t).Get(marketplace.buildPath(t, request) + "&limit=101")

			assert.Equal(t, 100, *response.RequireFieldError("limit", "too_large").Limit)
		}
	})
}

func TestFarmRequestIsLimitedToFiftyLines(t *testing.T) {
	server := testserver.New(t)
	farm := server.CreateFarm()
	lines := slices.Repeat([]api.FarmRequestLine{testserver.NewRequestLine(farm.CreateProduct(), 1000)}, 51)

	response := server.CreateCustomer().RequestFarmOrder(farm, lines...)

	assert.Equal(t, 50, *response.RequireFieldError("lines", "too_large").Limit)
}
