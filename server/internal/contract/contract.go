// Package contract validates REST requests and socket payloads against openapi.yaml.
package contract

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	openapi "gigbag/server/api"
)

const jsonMediaType = "application/json"

// Operation is one operation of the contract.
type Operation struct {
	*openapi3.Operation
	Method string
	// Path is the OpenAPI path template, such as /bands/{bandId}.
	Path string
	// AllParameters holds the parameters of the path and of the operation.
	AllParameters openapi3.Parameters
}

// Contract is the parsed OpenAPI document.
type Contract struct {
	Document   *openapi3.T
	Operations []Operation
}

// Load parses the embedded document, once per process.
var Load = sync.OnceValues(func() (*Contract, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	document, err := openapi3.NewLoader().LoadFromData(openapi.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	contract := &Contract{Document: document}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			contract.Operations = append(contract.Operations, Operation{
				Operation:     operation,
				Method:        method,
				Path:          path,
				AllParameters: append(append(openapi3.Parameters{}, pathItem.Parameters...), operation.Parameters...),
			})
		}
	}
	return contract, nil
})

// GetClientEventSchema returns the payload schema of eventType, or nil when the contract lacks it.
func (c *Contract) GetClientEventSchema(eventType string) *openapi3.Schema {
	if reference := c.Document.Components.Schemas["ClientEvents"].Value.Properties[eventType]; reference != nil {
		return reference.Value
	}
	return nil
}

// IsPublic reports whether the operation works without a session.
func (o Operation) IsPublic() bool {
	return o.Security != nil && len(*o.Security) == 0
}

// IsBandScoped reports whether the path starts with /bands/{bandId}.
func (o Operation) IsBandScoped() bool {
	return strings.HasPrefix(o.Path, "/bands/{bandId}")
}

// HasJSONResponse reports whether a successful response has a JSON body.
func (o Operation) HasJSONResponse() bool {
	return slices.Contains(o.listSuccessMediaTypes(), jsonMediaType)
}

// IsTransfer reports whether the request or a successful response has a body other than JSON, such as a file.
func (o Operation) IsTransfer() bool {
	isUpload := o.RequestBody != nil && o.GetBodySchema() == nil
	return isUpload || (len(o.listSuccessMediaTypes()) > 0 && !o.HasJSONResponse())
}

func (o Operation) listSuccessMediaTypes() []string {
	var mediaTypes []string
	for status, response := range o.Responses.Map() {
		if strings.HasPrefix(status, "2") {
			mediaTypes = slices.AppendSeq(mediaTypes, maps.Keys(response.Value.Content))
		}
	}
	return mediaTypes
}

// GetBodySchema returns the schema of the JSON request body, or nil when the operation takes none.
func (o Operation) GetBodySchema() *openapi3.Schema {
	if o.RequestBody == nil {
		return nil
	}
	if mediaType := o.RequestBody.Value.Content[jsonMediaType]; mediaType != nil {
		return mediaType.Schema.Value
	}
	return nil
}
