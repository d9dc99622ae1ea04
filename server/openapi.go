// Package server embeds the API contract, against which every request is validated.
package server

import _ "embed"

// OpenAPIDocument is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
