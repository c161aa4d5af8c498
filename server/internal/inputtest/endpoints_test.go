package inputtest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
	"gigbag/server/internal/contract"
)

// input has up to three properties: path, query and body.
type input = map[string]any

// endpoint is an operation or a socket event, with the schema of its input.
type endpoint struct {
	name   string
	schema *openapi3.Schema
	// operation is nil for a socket event.
	operation *contract.Operation
}

type result struct {
	status int
	body   []byte
}

func (r result) isSuccess() bool { return r.status < http.StatusBadRequest }

func (e endpoint) isRead() bool { return e.operation != nil && e.operation.Method == http.MethodGet }

func loadEndpoints(t *testing.T) map[string]endpoint {
	apiContract, err := contract.Load()
	require.NoError(t, err)
	endpoints := map[string]endpoint{}
	for _, operation := range apiContract.Operations {
		if operation.Path != "/ws" {
			endpoints[operation.OperationID] = endpoint{name: operation.OperationID, schema: getInputSchema(operation), operation: &operation}
		}
	}
	for eventType, payload := range apiContract.Document.Components.Schemas["ClientEvents"].Value.Properties {
		endpoints[eventType] = endpoint{name: eventType, schema: openapi3.NewObjectSchema().WithPropertyRef("body", payload)}
	}
	return endpoints
}

func getInputSchema(operation contract.Operation) *openapi3.Schema {
	schema := openapi3.NewObjectSchema().WithProperty("path", openapi3.NewObjectSchema()).WithProperty("query", openapi3.NewObjectSchema())
	for _, parameter := range operation.AllParameters {
		if location := schema.Properties[parameter.Value.In]; location != nil {
			location.Value.WithPropertyRef(parameter.Value.Name, parameter.Value.Schema)
		}
	}
	if bodySchema := operation.GetBodySchema(); bodySchema != nil {
		schema.WithProperty("body", bodySchema)
	}
	return schema
}

func (a *actor) sendInput(target endpoint, values input) result {
	if target.operation == nil {
		return a.sendFrame(target.name, values["body"])
	}
	path, query := target.operation.Path, url.Values{}
	for name, value := range values["path"].(map[string]any) {
		path = strings.Replace(path, "{"+name+"}", url.PathEscape(a.formatParameter(value)), 1)
	}
	for name, value := range values["query"].(map[string]any) {
		query.Set(name, a.formatParameter(value))
	}
	body, contentType := a.encodeJSON(values["body"]), "application/json"
	if target.operation.RequestBody != nil && target.operation.GetBodySchema() == nil {
		body, contentType = a.encodeUpload()
	}
	request, err := http.NewRequest(target.operation.Method, a.server.URL+path+"?"+query.Encode(), bytes.NewReader(body))
	require.NoError(a.t, err)
	request.Header.Set("Content-Type", contentType)
	response := a.client.SendRequest(request)
	return result{status: response.Status, body: response.Body}
}

// sendFrame returns the status of the error frame, or 200, with all frames that the sender received.
func (a *actor) sendFrame(eventType string, payload any) result {
	socket := a.client.OpenSocket()
	defer socket.Conn.Close()
	socket.Send(eventType, payload)
	frames := socket.DrainFrames()
	outcome := result{status: http.StatusOK, body: a.encodeJSON(frames)}
	for _, frame := range frames {
		if frame.Type == "error" {
			var refusal api.ErrorEvent
			require.NoError(a.t, json.Unmarshal(frame.Payload, &refusal))
			outcome.status = refusal.Status
		}
	}
	return outcome
}

func (a *actor) formatParameter(value any) string {
	if text, ok := value.(string); ok {
		return text
	}
	return string(a.encodeJSON(value))
}

func (a *actor) encodeJSON(value any) []byte {
	data, err := json.Marshal(value)
	require.NoError(a.t, err)
	return data
}

// encodeUpload returns a form with an image, followed by the actor's text so that a download can be recognized.
func (a *actor) encodeUpload() (body []byte, contentType string) {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	part, err := form.CreateFormFile("file", a.text+".png")
	require.NoError(a.t, err)
	require.NoError(a.t, png.Encode(part, image.NewGray(image.Rect(0, 0, 1, 1))))
	_, err = fmt.Fprint(part, a.text)
	require.NoError(a.t, err)
	require.NoError(a.t, form.Close())
	return buffer.Bytes(), form.FormDataContentType()
}
