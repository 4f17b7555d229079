package httpapi

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/labstack/echo/v4"

	"florin/server/internal/apperror"
)

const (
	maxBodySizeBytes = 64 << 10
	// An upload is two photos of 10 MiB and the form fields.
	maxUploadSizeBytes = 21 << 20
)

func isUpload(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content[echo.MIMEMultipartForm] != nil
}

// limitBody bounds the body and buffers it for the signature checks. An upload is left for its handler to stream.
func limitBody(operation *openapi3.Operation) echo.MiddlewareFunc {
	isStreamed := isUpload(operation)
	limitBytes := int64(maxBodySizeBytes)
	if isStreamed {
		limitBytes = maxUploadSizeBytes
	}
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			if request.ContentLength > limitBytes {
				return &http.MaxBytesError{Limit: limitBytes}
			}
			if request.Body == http.NoBody {
				return next(c)
			}
			request.Body = http.MaxBytesReader(c.Response().Writer, request.Body, limitBytes)
			if isStreamed {
				return next(c)
			}

			body, err := io.ReadAll(request.Body)
			if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
				return err
			}
			if err != nil {
				return apperror.Invalid(apperror.CodeInvalidRequest, "request body is incomplete")
			}
			getRequestState(request.Context()).body = body
			request.Body = io.NopCloser(bytes.NewReader(body))
			return next(c)
		}
	}
}

// validateRequest checks the parameters and JSON body against the operation's schemas.
func validateRequest(route *routers.Route) echo.MiddlewareFunc {
	options := &openapi3filter.Options{
		// Without it, the handler would decode the body again, where a key in another letter case can replace a validated value.
		KeepValidatedValue: true,
		SchemaValidationOptions: []openapi3.SchemaValidationOption{
			openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
		},
	}
	parameters := append(append(openapi3.Parameters{}, route.PathItem.Parameters...), route.Operation.Parameters...)
	hasJSONBody := route.Operation.RequestBody != nil && !isUpload(route.Operation)

	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			input := &openapi3filter.RequestValidationInput{Request: request, Route: route, Options: options, PathParams: map[string]string{}}
			for _, name := range c.ParamNames() {
				input.PathParams[name] = c.Param(name)
			}

			for _, parameter := range parameters {
				name := parameter.Value.Name
				if err := openapi3filter.ValidateParameter(request.Context(), input, parameter.Value); err != nil {
					return describeValidationError(err).WithField(name)
				}
				if err := checkStorable(name, c.Param(name)+c.QueryParam(name)); err != nil {
					return err
				}
			}
			if !hasJSONBody {
				return next(c)
			}

			if err := openapi3filter.ValidateRequestBody(request.Context(), input, route.Operation.RequestBody.Value); err != nil {
				return describeValidationError(err)
			}
			if body, ok := request.Body.(interface{ ValidatedValue() any }); ok {
				if err := checkStorable("", body.ValidatedValue()); err != nil {
					return err
				}
			}
			return next(c)
		}
	}
}

// describeValidationError names the cause without the offending value, which may be a card number or password.
func describeValidationError(err error) *apperror.Error {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field := strings.Join(schemaError.JSONPointer(), ".")
		return apperror.Invalid(apperror.CodeInvalidRequest, "%s", schemaError.Reason).WithField(field)
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return apperror.Invalid(apperror.CodeInvalidRequest, "a required value is missing")
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.RequestBody != nil {
		return apperror.Invalid(apperror.CodeInvalidRequest, "request body must be one JSON value with Content-Type application/json")
	}
	return apperror.Invalid(apperror.CodeInvalidRequest, "value does not have the declared type")
}

// checkStorable refuses text that PostgreSQL cannot store, anywhere in a decoded JSON value.
func checkStorable(field string, value any) error {
	switch typedValue := value.(type) {
	case string:
		if strings.ContainsRune(typedValue, 0) || !utf8.ValidString(typedValue) {
			return apperror.Invalid(apperror.CodeInvalidRequest, "text must be UTF-8 without NUL characters").WithField(field)
		}
	case []any:
		for _, element := range typedValue {
			if err := checkStorable(field, element); err != nil {
				return err
			}
		}
	case map[string]any:
		for name, member := range typedValue {
			if err := checkStorable(strings.TrimPrefix(field+"."+name, "."), member); err != nil {
				return err
			}
		}
	}
	return nil
}
