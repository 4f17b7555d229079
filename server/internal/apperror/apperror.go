// Package apperror defines the errors that a client can act on. Any other error is internal.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Code is a value of the ErrorCode enum in openapi.yaml.
type Code string

// Codes that several packages return.
const (
	CodeInvalidRequest       Code = "invalid_request"
	CodeUnauthorized         Code = "unauthorized"
	CodeConfirmationRequired Code = "confirmation_required"
	CodeNotFound             Code = "not_found"
	CodeRateLimited          Code = "rate_limited"
	CodeServiceUnavailable   Code = "service_unavailable"
	CodeIdempotencyConflict  Code = "idempotency_conflict"
)

// Kind classifies an Error. The HTTP layer maps each kind to one status.
type Kind int

// The kinds of Error.
const (
	KindInvalid Kind = iota
	KindUnauthorized
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRejected
	KindTooManyRequests
	KindUnavailable
)

// Error is a refusal with a code. Message reaches the client, so it must hold no secret.
type Error struct {
	Kind    Kind
	Code    Code
	Message string
	Field   string
	RetryAt time.Time
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// WithField returns a copy that names the request field at fault.
func (e *Error) WithField(field string) *Error {
	result := *e
	result.Field = field
	return &result
}

// WithRetryAt returns a copy that states when the request is allowed again.
func (e *Error) WithRetryAt(retryAt time.Time) *Error {
	result := *e
	result.RetryAt = retryAt
	return &result
}

// GetCode returns the code of the Error in the chain of err, or "" if there is none.
func GetCode(err error) Code {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}
	return ""
}

// Invalid reports malformed input.
func Invalid(code Code, format string, args ...any) *Error {
	return &Error{Kind: KindInvalid, Code: code, Message: fmt.Sprintf(format, args...)}
}

// Unauthorized reports missing or wrong credentials.
func Unauthorized(code Code, format string, args ...any) *Error {
	return &Error{Kind: KindUnauthorized, Code: code, Message: fmt.Sprintf(format, args...)}
}

// Forbidden reports an action that the caller may not perform.
func Forbidden(code Code, format string, args ...any) *Error {
	return &Error{Kind: KindForbidden, Code: code, Message: fmt.Sprintf(format, args...)}
}

// NotFound reports a record that does not exist or belongs to another user.
func NotFound(code Code, format string, args ...any) *Error {
	return &Error{Kind: KindNotFound, Code: code, Message: fmt.Sprintf(format, args...)}
}

// Conflict reports a request that contradicts the stored state.
func Conflict(code Code, format string, args ...any) *Error {
	return &Error{Kind: KindConflict, Code: code, Message: fmt.Sprintf(format, args...)}
}

// TooLarge reports input above a size limit.
func TooLarge(code Code, format string, args ...any) *Error {
	return &Error{Kind: KindTooLarge, Code: code, Message: fmt.Sprintf(format, args...)}
}

// Rejected reports well-formed input that a business rule refuses.
func Rejected(code Code, format string, args ...any) *Error {
	return &Error{Kind: KindRejected, Code: code, Message: fmt.Sprintf(format, args...)}
}

// TooManyRequests reports a request above a rate limit.
func TooManyRequests(code Code, format string, args ...any) *Error {
	return &Error{Kind: KindTooManyRequests, Code: code, Message: fmt.Sprintf(format, args...)}
}

// Unavailable reports that a required service cannot be reached.
func Unavailable(code Code, format string, args ...any) *Error {
	return &Error{Kind: KindUnavailable, Code: code, Message: fmt.Sprintf(format, args...)}
}
