package inputtest

import (
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"gigbag/server/internal/apptest"
	"gigbag/server/internal/convert"
)

// getExampleValue returns the values that a schema alone does not determine. field is a property name,
// or one qualified by its endpoint. A nil value omits the property.
func (a *actor) getExampleValue(field string) (value any, ok bool) {
	switch field {
	case "signUp email", "requestEmailLink email":
		return uuid.NewString() + "@example.com", true
	case "email":
		return a.client.User.Email, true
	case "password", "currentPassword":
		return apptest.Password, true
	case "inviteCode":
		return a.getInviteCode(), true
	case "updateEvent version", "updateSetlist version", "updateSong version":
		return a.getRecord("create" + strings.TrimSuffix(strings.TrimPrefix(field, "update"), " version")).Version, true
	case "getCalendarFeed token":
		return strings.Split(a.getRecord("replaceCalendarSubscription").FeedPath, "/")[2], true
	case "start":
		return time.Now().Add(-time.Hour).Format(time.RFC3339), true
	case "until":
		return time.Now().AddDate(0, 0, 8).Format(time.DateOnly), true
	}
	value, ok = constantExampleValues[field]
	return value, ok
}

var constantExampleValues = map[string]any{
	"confirmation": "DELETE",
	"currency":     "EUR",
	"key":          "F#m",
	"themeId":      "backline",
	"time":         "19:30",
	"timeZone":     "Europe/Berlin",
	"cursor":       nil,

	"createChannel memberIds":    nil,
	"listMessages afterSequence": nil,
	"listMessages aroundId":      nil,
	"uploadFile songId":          nil,
}

// listProperties includes the properties of allOf parts.
func listProperties(schema *openapi3.Schema) openapi3.Schemas {
	properties := openapi3.Schemas{}
	maps.Copy(properties, schema.Properties)
	for _, part := range schema.AllOf {
		maps.Copy(properties, listProperties(part.Value))
	}
	return properties
}

// findReferenceField returns the key of creatorsByField for the property at path, or "".
func findReferenceField(path []string) string {
	for _, field := range []string{strings.Join(path[max(len(path)-2, 0):], "."), path[len(path)-1]} {
		if creatorsByField[field] != "" {
			return field
		}
	}
	return ""
}

// buildExample returns a valid input with its optional properties set too.
func (a *actor) buildExample(target endpoint) input {
	return a.buildValue(target, target.schema, []string{target.name}).(input)
}

func (a *actor) buildValue(target endpoint, schema *openapi3.Schema, path []string) any {
	name := path[len(path)-1]
	isParameterGroup := len(path) <= 2
	for _, field := range []string{target.name + " " + name, name} {
		if value, ok := a.getExampleValue(field); ok && !isParameterGroup {
			return value
		}
	}
	switch {
	case schema.Type.Is("object") || len(schema.AllOf) > 0:
		return a.buildObject(target, schema, path)
	case schema.Type.Is("array"):
		return a.buildArray(target, schema, path, max(int(schema.MinItems), 1))
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("integer") || schema.Type.Is("number"):
		return max(int64(convert.GetOrDefault(schema.Min, 0)), 1)
	}
	return a.buildString(schema, path)
}

func (a *actor) buildObject(target endpoint, schema *openapi3.Schema, path []string) map[string]any {
	object, properties := map[string]any{}, listProperties(schema)
	for _, name := range slices.Sorted(maps.Keys(properties)) {
		if value := a.buildValue(target, properties[name].Value, append(slices.Clip(path), name)); value != nil {
			object[name] = value
		}
	}
	return object
}

func (a *actor) buildArray(target endpoint, schema *openapi3.Schema, path []string, itemCount int) []any {
	items := make([]any, itemCount)
	for index := range items {
		items[index] = a.buildValue(target, schema.Items.Value, path)
	}
	return items
}

func (a *actor) buildString(schema *openapi3.Schema, path []string) any {
	switch schema.Format {
	case "date":
		return time.Now().AddDate(0, 0, -1).Format(time.DateOnly)
	case "date-time":
		return time.Now().Add(time.Hour).Format(time.RFC3339)
	case "uuid":
		field := findReferenceField(path)
		if field == "" {
			return uuid.NewString()
		}
		if id := a.getReferenceID(field); id != "" {
			return id
		}
		return nil
	}
	return a.text + uuid.NewString()[:4] // Names and options must differ from each other.
}
