package api_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/tidwall/gjson"

	"katouri/server/dev/oddvalues"
	"katouri/server/dev/testserver"
)

func (m *marketplace) assertHandled(t *testing.T, request exampleRequest, field string, value any) {
	outcome := m.sendExample(t, request.Owner, request)
	description := fmt.Sprintf("%s = %.40q answers %d %.200s", field, oddvalues.FormatValue(value), outcome.Status, outcome.Body)
	assert.Less(t, outcome.Status, http.StatusInternalServerError, description)
	if gjson.GetBytes(outcome.Body, "code").Str == "invalid_input" {
		assert.NotEmpty(t, gjson.GetBytes(outcome.Body, "fields").Map(), description)
	}
	if outcome.Status >= http.StatusBadRequest {
		assert.Empty(t, m.listChangedTables(outcome), description)
	}
}

func TestOddBodyValueNeverCausesServerError(t *testing.T) {
	marketplace := newMarketplace(t)

	runForEveryOperation(t, func(t *testing.T, example exampleRequest) {
		for _, field := range example.listBodyFields() {
			name := strings.Join(field.path, ".")
			for _, value := range oddvalues.SelectValues(t, name, listBoundaryValues(field.schema, field.example)) {
				request := example
				request.Body = replaceValue(example.Body, field.path, value)
				marketplace.assertHandled(t, request, name, value)
			}
		}
	})
}

func TestOddParameterNeverCausesServerError(t *testing.T) {
	marketplace := newMarketplace(t)

	runForEveryOperation(t, func(t *testing.T, example exampleRequest) {
		for _, reference := range example.operation.parameters {
			parameter := reference.Value
			for _, value := range oddvalues.SelectValues(t, parameter.Name, listBoundaryValues(parameter.Schema.Value, nil)) {
				request := example
				request.Parameters = map[string]string{}
				maps.Copy(request.Parameters, example.Parameters)
				request.Parameters[parameter.Name] = oddvalues.FormatValue(value)
				marketplace.assertHandled(t, request, parameter.Name, value)
			}
		}
	})
}

func TestUnknownIDsNeverCauseServerError(t *testing.T) {
	marketplace := newMarketplace(t)
	for name := range marketplace.variables {
		if strings.HasSuffix(name, "Id") {
			marketplace.variables[name] = uuid.Max
		}
	}

	runForEveryOperation(t, func(t *testing.T, request exampleRequest) {
		marketplace.assertHandled(t, request, "every ID", uuid.Max)
	})
}

func TestEmptyObjectNeverCausesServerError(t *testing.T) {
	marketplace := newMarketplace(t)

	runForEveryOperation(t, func(t *testing.T, request exampleRequest) {
		if request.Body != nil {
			request.Body = object{}
			marketplace.assertHandled(t, request, "body", request.Body)
		}
	})
}

// encoding/json matches keys in any case, while the schemas match them exactly.
func TestEveryOperationIgnoresKeysInOtherCase(t *testing.T) {
	marketplace := newMarketplace(t)

	runForEveryOperation(t, func(t *testing.T, request exampleRequest) {
		if body, hasBody := request.Body.(object); hasBody {
			for key := range body {
				request.Body = replaceValue(request.Body, []string{strings.ToUpper(key)}, []any{true})
			}
			marketplace.sendExample(t, request.Owner, request).RequireSuccess()
		}
	})
}

func TestOddMessageIsStoredOrRejected(t *testing.T) {
	server := testserver.New(t)
	customer := server.CreateCustomer()
	conversationID := customer.OpenConversation(server.CreatePartner()).ID
	socket := server.OpenSocket(customer)
	oddBodies := oddvalues.ListBoundaryTexts(1000)

	for _, body := range slices.Concat(oddBodies, oddvalues.IllTyped, oddvalues.Unstorable) {
		socket.SendEvent("message.send", object{"conversationId": conversationID, "clientId": uuid.NewString(), "body": body})

		assert.Contains(t, []string{"message.new", "message.rejected"}, socket.ReadEvent().Type)
	}
}
