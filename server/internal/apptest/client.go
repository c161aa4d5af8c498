package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"gigbag/server/internal/api"
)

// Client calls the server with one session.
type Client struct {
	Token string
	User  api.User

	server *Server
}

// Response is a response with its body read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON. A []byte is sent as it is.
func (c *Client) Send(method, path string, body any) Response {
	t := c.server.t
	t.Helper()
	data, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		data, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequest(method, c.server.URL+path, bytes.NewReader(data))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	return c.SendRequest(request)
}

// SendRequest adds the session to request and sends it.
func (c *Client) SendRequest(request *http.Request) Response {
	t := c.server.t
	t.Helper()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body, t: t}
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
}

// RequireError fails the test unless the response is a refusal with expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode string) {
	r.t.Helper()
	require.Equal(r.t, expectedCode, Decode[api.ErrorBody](r, expectedStatus).Code)
}

// RequireFieldError fails the test unless the response is a 400 that names expectedField.
func (r Response) RequireFieldError(expectedField string) {
	r.t.Helper()
	require.Contains(r.t, Decode[api.ErrorBody](r, http.StatusBadRequest).FieldErrors, expectedField)
}

// Decode returns the body of response, and fails the test unless it has expectedStatus.
func Decode[Body any](response Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
