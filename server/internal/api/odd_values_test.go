package api_test

import (
	"encoding/json"
	"maps"
	"slices"
	"strconv"

	"github.com/getkin/kin-openapi/openapi3"

	"katouri/server/dev/oddvalues"
)

var oddValuesByFormat = map[string][]any{
	"uuid": append([]any{"urn:uuid:$unusedId", "{$unusedId}", "$paidOrderId", "$requestedOrderId"}, oddvalues.UUIDs...),
	"date": {"0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30", "2027-01-12T00:00:00Z"},
	"date-time": {
		"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2027-02-30T10:00:00Z",
		"2027-01-12T23:59:60Z", "2027-01-12T21:30:00.123456789123Z", "2027-01-12T21:30:00+99:99", "2027-01-12T21:30:00",
		"2027-01-12T21:00:00.000000001Z", "2027-01-16T17:00:00.000000001Z", // A nanosecond after the examples' starts.
	},
}

// listBoundaryValues returns values of the schema's own type, most of which pass its validation.
func listBoundaryValues(schema *openapi3.Schema, example any) []any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum
	case schema.Type.Is("boolean"):
		return []any{true, false}
	case oddValuesByFormat[schema.Format] != nil:
		return oddValuesByFormat[schema.Format]
	case schema.MaxLength != nil:
		return oddvalues.ListBoundaryTexts(int(*schema.MaxLength))
	case schema.Type.Is("string"):
		return oddvalues.ListBoundaryTexts(72)
	case schema.Type.Is("array"):
		items, _ := example.([]any)
		return []any{[]any{}, slices.Repeat(items, 2), slices.Repeat(items, 51)}
	case schema.Min != nil && schema.Max != nil:
		return []any{int(*schema.Min) - 1, int(*schema.Min), int(*schema.Max), int(*schema.Max) + 1, json.RawMessage(`1.0`)}
	default:
		return []any{0, 1 << 31, -1e308, 5e-324}
	}
}

// bodyField is a property or an array's first item. example is nil if the example omits it.
type bodyField struct {
	path    []string
	schema  *openapi3.Schema
	example any
}

func (r exampleRequest) listBodyFields() []bodyField {
	if r.Body == nil {
		return nil
	}
	return bodyField{schema: r.operation.RequestBody.Value.Content.Get("application/json").Schema.Value, example: r.Body}.listDescendants()
}

func (f bodyField) listDescendants() (fields []bodyField) {
	addChild := func(key string, schema *openapi3.SchemaRef, example any) {
		child := bodyField{append(slices.Clone(f.path), key), schema.Value, example}
		fields = append(append(fields, child), child.listDescendants()...)
	}
	for _, part := range f.schema.AllOf {
		fields = append(fields, bodyField{f.path, part.Value, f.example}.listDescendants()...)
	}
	switch example := f.example.(type) {
	case object:
		for _, name := range slices.Sorted(maps.Keys(f.schema.Properties)) {
			addChild(name, f.schema.Properties[name], example[name])
		}
	case []any:
		addChild("0", f.schema.Items, example[0])
	}
	return fields
}

// replaceValue returns a copy of document that has value at path.
func replaceValue(document any, path []string, value any) any {
	if len(path) == 0 {
		return value
	}
	if items, isArray := document.([]any); isArray {
		index, _ := strconv.Atoi(path[0])
		items = slices.Clone(items)
		items[index] = replaceValue(items[index], path[1:], value)
		return items
	}
	members := maps.Clone(document.(object))
	members[path[0]] = replaceValue(members[path[0]], path[1:], value)
	return members
}
