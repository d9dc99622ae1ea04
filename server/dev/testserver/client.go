package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"katouri/server/internal/api"
)

// Client sends requests through the real router, as one user or anonymously.
type Client struct {
	server *Server
	Token  string
	User   api.User
	// PhotoID is a photo that the client owns. Only partners have one.
	PhotoID uuid.UUID
}

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{server: s}
}

// WithTest returns a copy of the client that reports its failures to the subtest t.
func (c *Client) WithTest(t testing.TB) *Client {
	client := *c
	client.server = &Server{App: c.server.App, t: t}
	return &client
}

// Get requests path, which is relative to the API's base path.
func (c *Client) Get(path string) *Response {
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) *Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) *Response {
	return c.SendJSON(http.MethodPut, path, body)
}

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete requests the deletion of path.
func (c *Client) Delete(path string) *Response {
	return c.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	var content bytes.Buffer
	if body != nil {
		require.NoError(c.server.t, json.NewEncoder(&content).Encode(body))
	}
	return c.SendRequest(method, path, "application/json", &content)
}

// SendRequest sends a raw body, and checks the response against the contract.
func (c *Client) SendRequest(method, path, contentType string, body io.Reader) *Response {
	t := c.server.t
	request := httptest.NewRequestWithContext(t.Context(), method, api.BasePath+path, body)
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	recorder := httptest.NewRecorder()
	c.server.Router.ServeHTTP(recorder, request)
	response := &Response{t: t, Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes()}
	response.assertMatchesContract(request)
	return response
}
