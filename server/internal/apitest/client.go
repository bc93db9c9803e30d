package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kakra/server/api"
	"kakra/server/internal/domain"
)

// Object is a JSON object in a request.
type Object = map[string]any

// Client is one device. Its user's fields are empty until it signs in.
type Client struct {
	UserID uuid.UUID
	Actor  domain.Actor
	Email  string
	Token  string
	// Address is sent as X-Forwarded-For, and is the key of the client's rate limits.
	Address string

	server *Server
}

// Response is a response whose body has been read.
type Response struct {
	Status        int
	Header        http.Header
	Body          []byte
	WasCompressed bool

	t testing.TB
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.server.t.Helper()
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Send(method, path, "application/json", content)
}

// Send sends body as it is.
func (c *Client) Send(method, path, contentType string, body []byte) *Response {
	c.server.t.Helper()
	response, err := c.TrySend(method, path, contentType, bytes.NewReader(body))
	require.NoError(c.server.t, err)
	return response
}

// TrySend returns a transport error to the caller in place of failing the test.
func (c *Client) TrySend(method, path, contentType string, body io.Reader) (*Response, error) {
	request, err := http.NewRequestWithContext(c.server.t.Context(), method, c.server.URL+path, body)
	if err != nil {
		return nil, err
	}
	request.Header = c.buildHeader()
	request.Header.Set("Content-Type", contentType)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return &Response{
		Status: response.StatusCode, Header: response.Header, Body: content, WasCompressed: response.Uncompressed, t: c.server.t,
	}, err
}

// Via returns the same device, connected to another server process.
func (c *Client) Via(server *Server) *Client {
	clone := *c
	clone.server = server
	return &clone
}

func (c *Client) buildHeader() http.Header {
	header := http.Header{"X-Forwarded-For": {c.Address}}
	if c.Token != "" {
		header.Set("Authorization", "Bearer "+c.Token)
	}
	return header
}

// RequireStatus fails the test on another status.
func (r *Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "response body: %.500s", r.Body)
}

// RequireError fails the test on another status or error code.
func (r *Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var actual api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &actual))
	require.Equal(r.t, expectedCode, actual.Code, actual.Message)
	return actual
}

// Decode requires status 200 and decodes the body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}
