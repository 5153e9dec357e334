// Package api holds the OpenAPI contract of the server and the code generated from it.
package api

import _ "embed" // Required by the go:embed directive.

//go:generate go tool oapi-codegen -config models.config.yaml openapi.yaml
//go:generate go tool oapi-codegen -config server.config.yaml openapi.yaml

// Specification is the content of openapi.yaml, against which requests are validated.
//
//go:embed openapi.yaml
var Specification []byte
