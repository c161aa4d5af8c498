// Package convert holds the conversions between request fields, rows and response fields that features share.
package convert

import (
	"slices"
	"strings"
)

// MapSlice returns the result of mapItem for each of items. The result is never nil, so it encodes as [].
func MapSlice[Input, Output any](items []Input, mapItem func(Input) Output) []Output {
	results := make([]Output, len(items))
	for index, item := range items {
		results[index] = mapItem(item)
	}
	return results
}

// GetOrDefault returns *value, or defaultValue when value is nil.
func GetOrDefault[Value any](value *Value, defaultValue Value) Value {
	if value == nil {
		return defaultValue
	}
	return *value
}

// TrimOptional returns text without surrounding white space, or nil when nothing remains.
func TrimOptional(text *string) *string {
	trimmed := strings.TrimSpace(GetOrDefault(text, ""))
	if trimmed == "" {
		return nil
	}
	return &trimmed
}

// ListOptional returns a slice that holds *value, or an empty one when value is nil.
func ListOptional[Value any](value *Value) []Value {
	if value == nil {
		return nil
	}
	return []Value{*value}
}

// CollapseSpaces returns text as one line, with single spaces between its words.
func CollapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// NormalizeLabels collapses the spaces of labels, and drops those that are blank or differ from an earlier
// one only in case. The result is never nil.
func NormalizeLabels(labels []string) []string {
	normalized := []string{}
	for _, label := range MapSlice(labels, CollapseSpaces) {
		isRepeated := slices.ContainsFunc(normalized, func(other string) bool { return strings.EqualFold(other, label) })
		if label != "" && !isRepeated {
			normalized = append(normalized, label)
		}
	}
	return normalized
}
