package inputtest

import (
	"fmt"
	"maps"
	"math"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"gigbag/server/internal/convert"
)

// field is a property of an input. Its path passes through an array at the array's first item.
type field struct {
	path   []string
	schema *openapi3.Schema
}

// mutation replaces the value of a field.
type mutation struct {
	field field
	value any
}

// itemCount, as the value of a mutation, stands for an array of that many example items.
type itemCount int

func (m mutation) String() string {
	return fmt.Sprintf("%s = %.60q", strings.Join(m.field.path, "."), fmt.Sprintf("%v", m.value))
}

// rawJSON is a value that encoding/json cannot produce.
type rawJSON string

func (r rawJSON) MarshalJSON() ([]byte, error) { return []byte(r), nil }

var (
	wrongTypes = []any{nil, true, 1.5, "text", []any{}, []any{nil}, map[string]any{}}
	texts      = []any{
		"", " ", "\x00", rawJSON("\"\xff\""), rawJSON(`"\ud800"`), "\u200b\u202e\u0301", "a\r\nb", `'"\%_:*&|!(<b>`, "../..",
		"<@" + uuid.Nil.String() + ">",
	}
	numbers = []any{
		0, -1, 1 << 31, 1<<53 + 1, int64(math.MaxInt64), int64(math.MinInt64), rawJSON("1.0"), rawJSON("1e400"),
		rawJSON("18446744073709551616"),
	}
	valuesByFormat = map[string][]any{
		"uuid": {"", uuid.Nil.String(), uuid.Max.String(), uuid.Max.URN(), strings.Repeat("f", 32)},
		"date": {"", "0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30", "2027-01-01T00:00:00Z"},
		"date-time": {
			"", "2027-01-01", "0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59",
			"2027-02-30T00:00:00Z", "2027-06-30T23:59:60Z", "2027-06-30T12:00:00.123456789123+05:45",
		},
	}
)

func listFields(schema *openapi3.Schema, path []string) []field {
	var fields []field
	if len(path) > 1 || slices.Equal(path, []string{"body"}) {
		fields = append(fields, field{path: path, schema: schema})
	}
	if schema.Items != nil {
		return append(fields, listFields(schema.Items.Value, append(slices.Clip(path), firstItem))...)
	}
	properties := listProperties(schema)
	for _, name := range slices.Sorted(maps.Keys(properties)) {
		fields = append(fields, listFields(properties[name].Value, append(slices.Clip(path), name))...)
	}
	return fields
}

const firstItem = "0"

// getPropertyPath returns path without its array indexes.
func (f field) getPropertyPath() []string {
	return slices.DeleteFunc(slices.Clone(f.path), func(name string) bool { return name == firstItem })
}

// listMutations returns wrong types, and the values at and beyond each limit, for every field of target.
func listMutations(target endpoint) []mutation {
	var mutations []mutation
	for _, field := range listFields(target.schema, nil) {
		for _, value := range slices.Concat(wrongTypes, listBoundaryValues(field.schema)) {
			mutations = append(mutations, mutation{field: field, value: value})
		}
	}
	return mutations
}

func listBoundaryValues(schema *openapi3.Schema) []any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum
	case valuesByFormat[schema.Format] != nil:
		return valuesByFormat[schema.Format]
	case schema.Type.Is("boolean"):
		return []any{false}
	case schema.Type.Is("string"):
		maxLength := int(convert.GetOrDefault(schema.MaxLength, 1000))
		return append([]any{strings.Repeat("🎸", maxLength), strings.Repeat("A", maxLength), strings.Repeat("9", maxLength),
			strings.Repeat("a", maxLength+1)}, texts...)
	case schema.Type.Is("array"):
		maxItems := itemCount(convert.GetOrDefault(schema.MaxItems, 1000))
		return []any{itemCount(2), maxItems, maxItems + 1}
	case schema.Type.Is("integer") || schema.Type.Is("number"):
		minimum, maximum := int64(convert.GetOrDefault(schema.Min, 0)), int64(convert.GetOrDefault(schema.Max, 0))
		return append([]any{minimum - 1, minimum, maximum, maximum + 1}, numbers...)
	}
	return nil
}

// buildInput returns the example of target with mutations applied.
func (a *actor) buildInput(target endpoint, mutations []mutation) input {
	values := a.buildExample(target)
	for _, mutation := range mutations {
		value := mutation.value
		if count, ok := value.(itemCount); ok {
			value = a.buildArray(target, mutation.field.schema, append([]string{target.name}, mutation.field.getPropertyPath()...), int(count))
		}
		values = replaceValue(values, mutation.field.path, value).(input)
	}
	return values
}

// replaceValue returns a copy of container with value at path. It changes nothing when a parent is absent.
func replaceValue(container any, path []string, value any) any {
	if len(path) == 0 {
		return value
	}
	switch typed := container.(type) {
	case map[string]any:
		copied := maps.Clone(typed)
		copied[path[0]] = replaceValue(typed[path[0]], path[1:], value)
		return copied
	case []any:
		if len(typed) > 0 {
			return append([]any{replaceValue(typed[0], path[1:], value)}, typed[1:]...)
		}
	}
	return container
}
