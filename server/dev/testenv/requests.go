package testenv

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"florin/server/api"
	"florin/server/dev/apiclient"
	"florin/server/dev/devserver"
	"florin/server/internal/httpapi/apigen"
)

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// Response is a reply that has been validated against openapi.yaml.
type Response struct {
	apiclient.Response
	t testing.TB
}

// Get sends a GET request as member.
func (e *Env) Get(member *devserver.Member, path string) Response {
	e.t.Helper()
	return e.Send(member, http.MethodGet, path, nil)
}

// Send sends a request as member, or without a token if member is nil.
func (e *Env) Send(member *devserver.Member, method, path string, body any) Response {
	e.t.Helper()
	request := apiclient.Request{Method: method, Path: path, Body: body}
	if member != nil {
		request.AccessToken = member.AccessToken
	}
	return e.SendRequest(request)
}

// SendConfirmed sends a request that member has confirmed with the security code.
func (e *Env) SendConfirmed(member *devserver.Member, method, path string, body any) Response {
	e.t.Helper()
	return e.SendRequest(apiclient.Request{Method: method, Path: path, Body: body, AccessToken: member.AccessToken, CodeKey: member.CodeKey})
}

// SendRequest sends any request. It is safe for concurrent use.
func (e *Env) SendRequest(request apiclient.Request) Response {
	e.t.Helper()
	response, err := e.client.Send(e.t.Context(), request)
	if assert.NoError(e.t, err) {
		assert.NoError(e.t, validateResponse(request, response), "response of %s %s", request.Method, request.Path)
	}
	return Response{Response: response, t: e.t}
}

func validateResponse(request apiclient.Request, response apiclient.Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	httpRequest := httptest.NewRequest(request.Method, request.Path, nil)
	route, pathParams, err := router.FindRoute(httpRequest)
	if err != nil {
		if strings.HasPrefix(request.Path, "/dev/") || response.Status == http.StatusNotFound {
			return nil
		}
		return err
	}
	isFile := !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	return openapi3filter.ValidateResponse(httpRequest.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: httpRequest, Route: route, PathParams: pathParams},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: isFile},
	})
}

// RequireSuccess requires a 2xx status.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
}

// RequireError requires an error reply with expectedStatus and expectedCode, and returns its body.
func (r Response) RequireError(expectedStatus int, expectedCode string) apigen.Error {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	var body apigen.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, expectedCode, string(body.Code), "message: %s", body.Message)
	return body
}

// GetErrorCode returns the code of an error reply, or "" for a success.
func (r Response) GetErrorCode() string {
	r.t.Helper()
	if r.Status < http.StatusMultipleChoices {
		return ""
	}
	var body apigen.Error
	assert.NoError(r.t, json.Unmarshal(r.Body, &body))
	return string(body.Code)
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
