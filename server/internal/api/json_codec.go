package api

import (
	"encoding/json"
	"io"

	gojson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

func init() {
	runtime.SetJSONCodec(jsonCodec{})
}

// jsonCodec writes responses with go-json, which is several times faster on lists. Whatever a client
// sends is still read by encoding/json.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return gojson.Marshal(value)
}

func (jsonCodec) MarshalWrite(writer io.Writer, value any) error {
	return gojson.NewEncoder(writer).Encode(value)
}

func (jsonCodec) UnmarshalRead(reader io.Reader, value any) error {
	return json.NewDecoder(reader).Decode(value)
}
