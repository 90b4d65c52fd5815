package apitest

import (
	"bytes"
	"cmp"
	"crypto/rand"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/idempotency"
)

// Client sends requests as one user. Its token is always valid at the server's current time, and
// each write has a new idempotency key, as in the app.
type Client struct {
	ID    uuid.UUID
	Role  api.Role
	Email string

	server *Server
	header http.Header
}

// RawBody is a request body that is sent as it is. Any other body is encoded as JSON.
type RawBody struct {
	ContentType string
	Content     []byte
}

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{server: s, header: http.Header{}}
}

// CreateUser inserts an account, and returns a client that is signed in to it.
func (s *Server) CreateUser(role api.Role, zoneIDs ...uuid.UUID) *Client {
	s.t.Helper()
	client := s.NewAnonymousClient()
	client.ID, client.Role, client.Email = database.NewID(), role, strings.ToLower(rand.Text())+"@example.org"
	s.Exec(`INSERT INTO users (id, role, display_name, email, created_at) VALUES ($1, $2, $3, $4, $5)`,
		client.ID, role, string(role)+" "+client.Email[:6], client.Email, s.Clock.Now())
	s.Exec(`INSERT INTO user_zones (user_id, zone_id) SELECT $1, unnest($2::uuid[])`, client.ID, zoneIDs)
	return client
}

// WithHeader returns a copy of the client that sends the header. An empty value omits the header.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.header = c.header.Clone()
	copied.header.Set(name, value)
	return &copied
}

// WithIdempotencyKey returns a copy of the client that sends key with every write.
func (c *Client) WithIdempotencyKey(key string) *Client {
	return c.WithHeader(idempotency.Header, key)
}

// WithToken returns a copy of the client that sends token.
func (c *Client) WithToken(token string) *Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// IssueToken returns a phone session token of the client's user.
func (c *Client) IssueToken() string {
	token, _, err := c.server.Sessions.IssueToken(c.ID, c.Role, api.ClientKindPhone)
	require.NoError(c.server.t, err)
	return token
}

// Get sends a GET request. target is a path with its query, or a URL of this server.
func (c *Client) Get(target string) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodGet, target, nil)
}

// Post sends a POST request.
func (c *Client) Post(target string, body any) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodPost, target, body)
}

// Put sends a PUT request.
func (c *Client) Put(target string, body any) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodPut, target, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(target string, body any) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodPatch, target, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(target string) *Response {
	c.server.t.Helper()
	return c.Send(http.MethodDelete, target, nil)
}

// Upload sends content to POST /media.
func (c *Client) Upload(content []byte) *Response {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "a.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.Post("/media", RawBody{ContentType: form.FormDataContentType(), Content: body.Bytes()})
}

// Send sends a request, and fails the test if the response contradicts the contract.
func (c *Client) Send(method, target string, body any) *Response {
	t := c.server.t
	t.Helper()
	request := c.buildRequest(method, target, body)
	httpResponse, err := c.server.httpServer.Client().Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	content, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: content, t: t}
	response.checkContract(request)
	return response
}

func (c *Client) buildRequest(method, target string, body any) *http.Request {
	t := c.server.t
	t.Helper()
	rawBody, isRaw := body.(RawBody)
	if !isRaw && body != nil {
		content, err := json.Marshal(body)
		require.NoError(t, err)
		rawBody.Content = content
	}
	url := c.server.URL + strings.TrimPrefix(target, c.server.URL)
	request, err := http.NewRequestWithContext(t.Context(), method, url, bytes.NewReader(rawBody.Content))
	require.NoError(t, err)
	if body != nil {
		request.Header.Set("Content-Type", cmp.Or(rawBody.ContentType, "application/json"))
	}
	if c.ID != uuid.Nil {
		request.Header.Set("Authorization", "Bearer "+c.IssueToken())
	}
	if method != http.MethodGet {
		request.Header.Set(idempotency.Header, rand.Text())
	}
	maps.Copy(request.Header, c.header)
	maps.DeleteFunc(request.Header, func(_ string, values []string) bool { return values[0] == "" })
	return request
}
