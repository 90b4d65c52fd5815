// Package apperror defines the one error type that reaches API clients.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"saaf.app/server/api"
)

// Kind is the class of an error. The HTTP layer maps each kind to one status.
type Kind int

// The kinds of error.
const (
	KindInvalid Kind = iota + 1
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindMethodNotAllowed
	KindRequestTimeout
	KindConflict
	KindGone
	KindTooLarge
	KindUnsupportedMedia
	KindRateLimited
	KindUnavailable
)

// RetryAfterParam names the parameter that also becomes the Retry-After header.
const RetryAfterParam = "retryAfterSeconds"

// Error is a refusal with a stable code that clients translate.
type Error struct {
	Kind   Kind
	Code   api.ErrorCode
	Detail string
	Params map[string]any
	Fields []api.FieldError
}

// New returns an error whose detail is formatted from format and arguments.
func New(kind Kind, code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Kind: kind, Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NotFound reports that the resource does not exist, or is outside the caller's scope.
func NotFound(resourceName string, id any) *Error {
	return New(KindNotFound, api.ErrorCodeNotFound, "%s %v does not exist", resourceName, id)
}

// Forbidden reports that the caller may not perform the operation.
func Forbidden(format string, arguments ...any) *Error {
	return New(KindForbidden, api.ErrorCodeForbidden, format, arguments...)
}

// InvalidField reports a validation failure of one field.
func InvalidField(field string, code api.FieldErrorCode, format string, arguments ...any) *Error {
	return New(KindInvalid, api.ErrorCodeValidationFailed, format, arguments...).WithField(field, code, nil)
}

// RateLimited reports throttling that ends after retryAfter.
func RateLimited(retryAfter time.Duration, format string, arguments ...any) *Error {
	return New(KindRateLimited, api.ErrorCodeRateLimited, format, arguments...).WithRetryAfter(retryAfter)
}

// HasCode reports whether err is or wraps an Error with the code.
func HasCode(err error, code api.ErrorCode) bool {
	coded, ok := errors.AsType[*Error](err)
	return ok && coded.Code == code
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// WithParam adds a value for the translated message, and returns e.
func (e *Error) WithParam(name string, value any) *Error {
	if e.Params == nil {
		e.Params = map[string]any{}
	}
	e.Params[name] = value
	return e
}

// WithRetryAfter adds the delay, rounded up to whole seconds, and returns e.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	return e.WithParam(RetryAfterParam, int((delay+time.Second-1)/time.Second))
}

// WithField adds a field error, and returns e. params may be nil.
func (e *Error) WithField(field string, code api.FieldErrorCode, params map[string]any) *Error {
	fieldError := api.FieldError{Field: field, Code: code}
	if params != nil {
		fieldError.Params = &params
	}
	e.Fields = append(e.Fields, fieldError)
	return e
}
