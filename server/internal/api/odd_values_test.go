package api_test

import (
	"encoding/json"
	"maps"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"katouri/server/internal/database"
)

// illTypedValues are sent to every field, whatever its type.
var illTypedValues = []any{
	nil, true, "text", "a\x00b", -1, 0.5, []any{}, []any{nil}, object{},
	json.RawMessage(`1e400`), json.RawMessage(`99999999999999999999`), json.RawMessage("\"\xff\""),
	strings.Repeat("🥭", 3000),
}

var oddValuesByFormat = map[string][]any{
	"uuid": {uuid.Nil, uuid.Max, "urn:uuid:$unusedId", "{$unusedId}", strings.Repeat("A", 32), "$paidOrderId", "$requestedOrderId"},
	"date": {"0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30", "2027-01-12T00:00:00Z"},
	"date-time": {
		"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2027-02-30T10:00:00Z",
		"2027-01-12T23:59:60Z", "2027-01-12T21:30:00.123456789123Z", "2027-01-12T21:30:00+99:99", "2027-01-12T21:30:00",
		"2027-01-12T21:00:00.000000001Z", "2027-01-16T17:00:00.000000001Z", // A nanosecond after the examples' starts.
	},
}

var oddTexts = []any{
	"", " ", "\u00a0\u200b", "\u202eab", "a\r\nBcc: b", "'; --", "%_\\", "{{.}}%s<b>", "=1+1", "٠١٢٣٤٥", json.RawMessage(`"\ud800"`),
	database.Cursor{}.String(), database.Cursor{Time: time.Date(9999, 12, 31, 23, 59, 59, 0, time.UTC)}.String(),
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
	case schema.Type.Is("string"):
		return listBoundaryTexts(schema)
	case schema.Type.Is("array"):
		items, _ := example.([]any)
		return []any{[]any{}, slices.Repeat(items, 2), slices.Repeat(items, 51)}
	case schema.Min != nil && schema.Max != nil:
		return []any{int(*schema.Min) - 1, int(*schema.Min), int(*schema.Max), int(*schema.Max) + 1, json.RawMessage(`1.0`)}
	default:
		return []any{0, 1 << 31, -1e308, 5e-324}
	}
}

// listBoundaryTexts includes characters that grow when their case changes or they are normalized.
func listBoundaryTexts(schema *openapi3.Schema) []any {
	length := 72
	if schema.MaxLength != nil {
		length = int(*schema.MaxLength)
	}
	texts := append(slices.Clone(oddTexts), "97399")
	for _, character := range []string{"9", "<", "🥭", "Ⱥ", "\ufdfa", "\u0301", "\x01"} {
		texts = append(texts, strings.Repeat(character, length))
	}
	return texts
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
