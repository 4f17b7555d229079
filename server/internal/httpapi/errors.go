package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/labstack/echo/v4"

	"florin/server/internal/apperror"
	"florin/server/internal/httpapi/apigen"
)

var statusesByKind = map[apperror.Kind]int{
	apperror.KindInvalid:         http.StatusBadRequest,
	apperror.KindUnauthorized:    http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindRejected:        http.StatusUnprocessableEntity,
	apperror.KindTooManyRequests: http.StatusTooManyRequests,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

// newErrorHandler writes every error as the Error schema. The cause of an internal error goes to the log only.
func newErrorHandler(logger *slog.Logger) echo.HTTPErrorHandler {
	return func(err error, c echo.Context) {
		ctx := c.Request().Context()
		status, body := describeError(err)
		if status == http.StatusInternalServerError && ctx.Err() == nil {
			logger.ErrorContext(ctx, "request failed", "request_id", getRequestState(ctx).id, "error", err)
		}
		if c.Response().Committed {
			return
		}
		if err := c.JSON(status, body); err != nil {
			logger.DebugContext(ctx, "write error response", "error", err)
		}
	}
}

func describeError(err error) (int, apigen.Error) {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return statusesByKind[appError.Kind], apigen.Error{
			Code: apigen.ErrorCode(appError.Code), Message: appError.Message,
			Field: omitZero(appError.Field), RetryAt: omitZero(appError.RetryAt),
		}
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return http.StatusRequestEntityTooLarge, apigen.Error{Code: apigen.ErrorCodePayloadTooLarge, Message: fmt.Sprintf("request body exceeds %d bytes", sizeError.Limit)}
	}
	if errors.Is(err, http.ErrNotMultipart) || errors.Is(err, http.ErrMissingBoundary) {
		return http.StatusBadRequest, apigen.Error{Code: apigen.ErrorCodeInvalidRequest, Message: "Content-Type must be multipart/form-data with a boundary"}
	}
	if errors.Is(err, echo.ErrNotFound) || errors.Is(err, echo.ErrMethodNotAllowed) {
		return http.StatusNotFound, apigen.Error{Code: apigen.ErrorCodeNotFound, Message: "no operation has this method and path"}
	}
	if bindError, ok := errors.AsType[*echo.HTTPError](err); ok && bindError.Code < http.StatusInternalServerError {
		return http.StatusBadRequest, apigen.Error{Code: apigen.ErrorCodeInvalidRequest, Message: fmt.Sprint(bindError.Message)}
	}
	return http.StatusInternalServerError, apigen.Error{Code: apigen.ErrorCodeInternalError, Message: "internal error"}
}

func attachStack(_ echo.Context, err error, stack []byte) error {
	return fmt.Errorf("panic: %w\n%s", err, stack)
}
