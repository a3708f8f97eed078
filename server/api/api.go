// Package api embeds the OpenAPI file, which requests are validated against.
package api

import _ "embed"

// Specification is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Specification []byte
