package api

import (
	"encoding/json"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"katouri/server/internal/apperror"
	"katouri/server/internal/orders"
)

// WriteError answers an expected failure with its code. Any other error becomes a plain 500 and is
// attached to the request's log line.
func WriteError(c *gin.Context, err error) {
	appErr, isExpected := errors.AsType[*apperror.Error](err)
	if !isExpected {
		_ = c.Error(err)
		c.AbortWithStatusJSON(http.StatusInternalServerError, ErrorBody{Code: ErrorCodeInternalError, Message: "internal error"})
		return
	}
	c.AbortWithStatusJSON(appErr.Code.HTTPStatus, toErrorBody(err, appErr))
}

// toErrorBody describes err, which wraps appErr.
func toErrorBody(err error, appErr *apperror.Error) ErrorBody {
	body := ErrorBody{Code: ErrorCode(appErr.Code.Name), Message: err.Error()}
	if len(appErr.Fields) > 0 {
		fields := map[string]FieldError{}
		for name, violation := range appErr.Fields {
			fields[name] = FieldError{Reason: FieldErrorReason(violation.Reason), Limit: violation.Limit}
		}
		body.Fields = &fields
	}
	if mismatch, ok := errors.AsType[orders.TotalMismatchError](err); ok {
		body.Quote = new(toQuote(mismatch.Quote))
	}
	return body
}

// writeBindingError answers a value that satisfies its schema but does not fit its Go type.
func writeBindingError(c *gin.Context, err error) {
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		WriteError(c, apperror.NewFieldError(typeErr.Field, apperror.Invalid))
		return
	}
	WriteError(c, apperror.New(apperror.InvalidInput, "decode request: %v", err))
}
