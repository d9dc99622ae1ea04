// Package apperror describes the failures that a caller is expected to handle.
// Any other error is a fault: it is logged and answered as a plain 500.
package apperror

import (
	"errors"
	"fmt"
	"net/http"
)

// Code identifies an expected failure. Name is a member of ErrorCode in openapi.yaml.
type Code struct {
	Name       string
	HTTPStatus int
}

// The codes that all subjects share. A subject declares its own in its errors.go.
var (
	InvalidInput = Code{"invalid_input", http.StatusBadRequest}
	Unauthorized = Code{"unauthorized", http.StatusUnauthorized}
	Forbidden    = Code{"forbidden", http.StatusForbidden}
	NotFound     = Code{"not_found", http.StatusNotFound}
	BodyTooLarge = Code{"body_too_large", http.StatusRequestEntityTooLarge}
	RateLimited  = Code{"rate_limited", http.StatusTooManyRequests}

	InvalidTransition = NewConflictCode("invalid_transition")
	AlreadyReplied    = NewConflictCode("already_replied")
)

// NewConflictCode returns the code of an operation that the current state refuses.
func NewConflictCode(name string) Code {
	return Code{Name: name, HTTPStatus: http.StatusConflict}
}

// Error is an expected failure. Message reaches the client, so it holds no secret.
type Error struct {
	Code    Code
	Message string
	Fields  Violations
}

func (e *Error) Error() string {
	return e.Message
}

// New returns an expected failure with a formatted message.
func New(code Code, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// HasCode reports whether err wraps an expected failure with this code.
func HasCode(err error, code Code) bool {
	appErr, ok := errors.AsType[*Error](err)
	return ok && appErr.Code == code
}
