// Package apiclient calls the Florin API as the app does. Tests, the benchmark and the fault run share it.
package apiclient

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"

	"github.com/google/uuid"
)

// Client sends requests to one server.
type Client struct {
	BaseURL    string
	HTTPClient *http.Client
}

// Request is one API call.
type Request struct {
	Method string
	// Path includes the query.
	Path string
	// Body is sent as it is if it is a []byte, and as JSON otherwise.
	Body any
	// AccessToken and CodeKey are optional. A CodeKey confirms the request.
	AccessToken string
	CodeKey     []byte
	// Header overrides the derived headers.
	Header http.Header
}

// Response is a reply with its whole body.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Send performs request. A status outside 2xx is a Response, not an error.
func (c *Client) Send(ctx context.Context, request Request) (Response, error) {
	body, isRaw := request.Body.([]byte)
	if !isRaw && request.Body != nil {
		var err error
		if body, err = json.Marshal(request.Body); err != nil {
			return Response{}, fmt.Errorf("encode body of %s %s: %w", request.Method, request.Path, err)
		}
	}
	httpRequest, err := http.NewRequestWithContext(ctx, request.Method, c.BaseURL+request.Path, bytes.NewReader(body))
	if err != nil {
		return Response{}, err
	}
	if request.Body != nil {
		httpRequest.Header.Set("Content-Type", "application/json")
	}
	if request.AccessToken != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.AccessToken)
	}
	if request.CodeKey != nil {
		httpRequest.Header.Set("X-Confirmation", SignWithCode(request.CodeKey, request.Method, request.Path, uuid.New(), body))
	}
	maps.Copy(httpRequest.Header, request.Header)

	httpResponse, err := c.HTTPClient.Do(httpRequest)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	return Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody}, err
}

// Call performs request, requires a 2xx status, and decodes the JSON reply into result unless result is nil.
func (c *Client) Call(ctx context.Context, request Request, result any) error {
	response, err := c.Send(ctx, request)
	if err != nil {
		return err
	}
	if response.Status >= http.StatusMultipleChoices {
		return fmt.Errorf("%s %s: status=%d body=%s", request.Method, request.Path, response.Status, response.Body)
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(response.Body, result)
}

// SignWithCode returns the X-Confirmation value of a request. It is written apart from the server's
// check, so that tests prove the documented format.
func SignWithCode(codeKey []byte, method, path string, nonce uuid.UUID, body []byte) string {
	mac := hmac.New(sha256.New, codeKey)
	mac.Write(fmt.Appendf(nil, "%s\n%s\n%s\n%x", method, path, nonce, sha256.Sum256(body)))
	return fmt.Sprintf("code:%s:%s", nonce, base64.StdEncoding.EncodeToString(mac.Sum(nil)))
}
