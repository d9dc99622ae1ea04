package api_test

import (
	"encoding/json"
	"flag"
	"fmt"
	"hash/crc32"
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/tidwall/gjson"

	"katouri/server/dev/testserver"
)

var (
	inputSeed  = flag.Uint64("input-seed", 1, "the seed that selects the odd values")
	valueCount = flag.Int("input-count", 1, "how many ill-typed values, and how many boundary values, each field receives")
)

// selectOddValues depends only on the seed and the field, so a subtest can be repeated alone.
func selectOddValues(t *testing.T, field string, boundaryValues []any) (selected []any) {
	random := rand.New(rand.NewPCG(*inputSeed, uint64(crc32.ChecksumIEEE([]byte(t.Name()+field)))))
	for _, values := range [][]any{illTypedValues, boundaryValues} {
		for _, index := range random.Perm(len(values))[:min(*valueCount, len(values))] {
			selected = append(selected, values[index])
		}
	}
	return selected
}

func (m *marketplace) assertHandled(t *testing.T, request exampleRequest, field string, value any) {
	outcome := m.sendExample(t, request.Owner, request)
	description := fmt.Sprintf("%s = %.40q answers %d %.200s", field, formatValue(value), outcome.Status, outcome.Body)
	assert.Less(t, outcome.Status, http.StatusInternalServerError, description)
	if gjson.GetBytes(outcome.Body, "code").Str == "invalid_input" {
		assert.NotEmpty(t, gjson.GetBytes(outcome.Body, "fields").Map(), description)
	}
	if outcome.Status >= http.StatusBadRequest {
		assert.Empty(t, m.listChangedTables(outcome), description)
	}
}

func formatValue(value any) string {
	if content, isRaw := value.(json.RawMessage); isRaw {
		return string(content)
	}
	return fmt.Sprint(value)
}

func TestOddBodyValueNeverCausesServerError(t *testing.T) {
	marketplace := newMarketplace(t)

	runForEveryOperation(t, func(t *testing.T, example exampleRequest) {
		for _, field := range example.listBodyFields() {
			name := strings.Join(field.path, ".")
			for _, value := range selectOddValues(t, name, listBoundaryValues(field.schema, field.example)) {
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
			for _, value := range selectOddValues(t, parameter.Name, listBoundaryValues(parameter.Schema.Value, nil)) {
				request := example
				request.Parameters = map[string]string{}
				maps.Copy(request.Parameters, example.Parameters)
				request.Parameters[parameter.Name] = formatValue(value)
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
	oddBodies := listBoundaryTexts(openapi3.NewStringSchema().WithMaxLength(1000))

	for _, body := range slices.Concat(oddBodies, illTypedValues) {
		socket.SendEvent("message.send", object{"conversationId": conversationID, "clientId": uuid.NewString(), "body": body})

		assert.Contains(t, []string{"message.new", "message.rejected"}, socket.ReadEvent().Type)
	}
}
