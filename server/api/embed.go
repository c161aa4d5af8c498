// Package api embeds the OpenAPI contract, which the server uses to validate requests.
package api

import _ "embed"

// OpenAPI is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPI []byte
