package api

import (
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"katouri/server"
	"katouri/server/internal/partners"
)

// routeKey is an HTTP method with a path in Gin's syntax.
type routeKey struct {
	method string
	path   string
}

// operation is what the contract demands of one route's requests.
type operation struct {
	route        *routers.Route
	isPublic     bool
	isUpload     bool
	partnerTypes []partners.Type
}

// LoadContract parses openapi.yaml, once per process.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateTimestamp))
	contract, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return contract, nil
})

// validateTimestamp refuses what time.Time cannot hold, such as a leap second.
func validateTimestamp(text string) error {
	return new(time.Time).UnmarshalText([]byte(text))
}

func loadOperations() (map[routeKey]operation, error) {
	contract, err := LoadContract()
	if err != nil {
		return nil, err
	}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := map[routeKey]operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			body := definition.RequestBody
			operations[routeKey{method, BasePath + ginPathReplacer.Replace(path)}] = operation{
				route:        &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				isPublic:     definition.Security != nil && len(*definition.Security) == 0,
				isUpload:     body != nil && body.Value.Content.Get("multipart/form-data") != nil,
				partnerTypes: readPartnerTypes(definition),
			}
		}
	}
	return operations, nil
}

func readPartnerTypes(definition *openapi3.Operation) []partners.Type {
	values, _ := definition.Extensions["x-partner-types"].([]any)
	return mapSlice(values, func(value any) partners.Type { return partners.Type(fmt.Sprint(value)) })
}
