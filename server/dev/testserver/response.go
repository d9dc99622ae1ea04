package testserver

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/api"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

// Response is the server's answer to one request.
type Response struct {
	t      testing.TB
	Status int
	Header http.Header
	Body   []byte
}

// Decode requires a successful response and returns its body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireSuccess requires a 2xx status.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// RequireError requires a failure with this status and code, and returns its body.
func (r *Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.ErrorBody {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, body.Code, body.Message)
	return body
}

// RequireFieldError requires a 400 that gives this reason for field, and returns the violation.
func (r *Response) RequireFieldError(field string, expectedReason api.FieldErrorReason) api.FieldError {
	r.t.Helper()
	body := r.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidInput)
	require.NotNil(r.t, body.Fields, body.Message)
	violation := (*body.Fields)[field]
	require.Equal(r.t, expectedReason, violation.Reason, body.Message)
	return violation
}

func (r *Response) assertMatchesContract(request *http.Request) {
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, pathParams, err := router.FindRoute(request)
	require.NoError(r.t, err, "openapi.yaml has no operation %s %s", request.Method, request.URL.Path)
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(r.Body)))
}
