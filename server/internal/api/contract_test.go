package api_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/dev/testserver"
	"katouri/server/internal/api"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// contractOperation is an operation of openapi.yaml, with an unknown ID for each path parameter.
type contractOperation struct {
	*openapi3.Operation
	method string
	path   string
}

func listContractOperations(t *testing.T) []contractOperation {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []contractOperation
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations = append(operations,
				contractOperation{operation, method, pathParameterPattern.ReplaceAllString(path, uuid.NewString())})
		}
	}
	return operations
}

func TestContractIsValidOpenAPI(t *testing.T) {
	contract, err := api.LoadContract()

	require.NoError(t, err)
	assert.NoError(t, contract.Validate(t.Context()))
}

func TestEveryOperationDeclaresErrorResponse(t *testing.T) {
	for _, operation := range listContractOperations(t) {
		assert.NotNil(t, operation.Responses.Default(), operation.OperationID)
	}
}

func TestUnknownIDsAndEmptyObjectsNeverCauseServerError(t *testing.T) {
	server := testserver.New(t)
	clients := []*testserver.Client{server.NewAnonymousClient(), server.CreatePartner(), server.CreateFarm()}

	for _, operation := range listContractOperations(t) {
		if operation.OperationID == "signOut" {
			continue
		}
		for _, client := range clients {
			response := client.SendJSON(operation.method, operation.path, struct{}{})
			assert.Less(t, response.Status, http.StatusInternalServerError, operation.OperationID)
		}
	}
}
