package contract

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"gigbag/server/internal/apierror"
)

const (
	rootField         = "body"
	nonBlankPattern   = `\S`
	invalidTextReason = "must be valid UTF-8 without NUL characters"
)

// ValidateParameters checks the path and query parameters of request.
func (o Operation) ValidateParameters(request *http.Request, pathParameters map[string]string) error {
	input := &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters}
	for _, reference := range o.AllParameters {
		name := reference.Value.Name
		if !isStorableText(pathParameters[name]) || !isStorableText(input.GetQueryParams().Get(name)) {
			return apierror.NewFieldError(name, invalidTextReason)
		}
		if err := openapi3filter.ValidateParameter(request.Context(), input, reference.Value); err != nil {
			if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
				return apierror.NewFieldError(name, schemaError.Reason)
			}
			return apierror.NewFieldError(name, "is missing or has the wrong type")
		}
	}
	return nil
}

// ValidateJSON checks data against schema, and returns it without the properties that schema lacks.
// They are removed because encoding/json ignores case: "TEXT" would otherwise set text unvalidated.
func ValidateJSON(schema *openapi3.Schema, data []byte) ([]byte, error) {
	if !utf8.Valid(data) || !json.Valid(data) {
		return nil, apierror.NewFieldError(rootField, "must be valid JSON in UTF-8")
	}
	decoder := json.NewDecoder(bytes.NewReader(data))
	decoder.UseNumber()
	var value any
	if err := decoder.Decode(&value); err != nil {
		return nil, fmt.Errorf("decode valid JSON: %w", err)
	}
	if err := sanitizeValue(schema, value, nil); err != nil {
		return nil, err
	}
	if err := schema.VisitJSON(value); err != nil {
		return nil, convertSchemaError(err)
	}
	return json.Marshal(value)
}

// sanitizeValue removes unknown properties, treats null as absent, and refuses text that
// PostgreSQL cannot store or that is blank where schema forbids it.
func sanitizeValue(schema *openapi3.Schema, value any, path []string) error {
	switch typed := value.(type) {
	case string:
		if !isStorableText(typed) {
			return apierror.NewFieldError(formatPath(path), invalidTextReason)
		}
		// In OpenAPI's dialect the pattern excludes all Unicode white space, but in Go's only that of ASCII.
		if schema.Pattern == nonBlankPattern && strings.TrimSpace(typed) == "" {
			return apierror.NewFieldError(formatPath(path), "must not be blank")
		}
	case []any:
		if schema.Items == nil {
			return nil
		}
		for index, item := range typed {
			if err := sanitizeValue(schema.Items.Value, item, append(slices.Clip(path), strconv.Itoa(index))); err != nil {
				return err
			}
		}
	case map[string]any:
		for name, propertyValue := range typed {
			property := findProperty(schema, name)
			if property == nil || propertyValue == nil {
				delete(typed, name)
			} else if err := sanitizeValue(property, propertyValue, append(slices.Clip(path), name)); err != nil {
				return err
			}
		}
	}
	return nil
}

func findProperty(schema *openapi3.Schema, name string) *openapi3.Schema {
	if property := schema.Properties[name]; property != nil {
		return property.Value
	}
	for _, part := range schema.AllOf {
		if property := findProperty(part.Value, name); property != nil {
			return property
		}
	}
	return nil
}

// convertSchemaError follows nested errors, such as those of allOf, down to the invalid field.
func convertSchemaError(err error) error {
	var path []string
	reason := "is invalid"
	for {
		schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
		if !ok {
			return apierror.NewFieldError(formatPath(path), reason)
		}
		path = append(path, schemaError.JSONPointer()...)
		reason, err = schemaError.Reason, schemaError.Origin
	}
}

// ConvertDecodeError returns the 400 for a value that passes its schema but not its Go type, such as 1.0 for an int.
func ConvertDecodeError(err error) error {
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return apierror.NewFieldError(typeError.Field, "has the wrong type or is out of range")
	}
	return apierror.NewFieldError(rootField, "holds a value that cannot be decoded")
}

func formatPath(path []string) string {
	if len(path) == 0 {
		return rootField
	}
	return strings.Join(path, ".")
}

func isStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
