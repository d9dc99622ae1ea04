package api_test

import (
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/api"
)

// contractOperation is an operation of openapi.yaml. Its parameters include those of its path.
type contractOperation struct {
	*openapi3.Operation
	method     string
	path       string
	parameters openapi3.Parameters
}

func listContractOperations(t *testing.T) []contractOperation {
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []contractOperation
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations = append(operations,
				contractOperation{operation, method, path, slices.Concat(pathItem.Parameters, operation.Parameters)})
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
