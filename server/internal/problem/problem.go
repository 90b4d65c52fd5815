// Package problem renders errors as RFC 9457 problem documents.
package problem

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/database"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:          http.StatusUnprocessableEntity,
	apperror.KindUnauthenticated:  http.StatusUnauthorized,
	apperror.KindForbidden:        http.StatusForbidden,
	apperror.KindNotFound:         http.StatusNotFound,
	apperror.KindMethodNotAllowed: http.StatusMethodNotAllowed,
	apperror.KindRequestTimeout:   http.StatusRequestTimeout,
	apperror.KindConflict:         http.StatusConflict,
	apperror.KindGone:             http.StatusGone,
	apperror.KindTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.KindUnsupportedMedia: http.StatusUnsupportedMediaType,
	apperror.KindRateLimited:      http.StatusTooManyRequests,
	apperror.KindUnavailable:      http.StatusServiceUnavailable,
}

// Write responds with the problem document of err.
func Write(writer http.ResponseWriter, request *http.Request, err error) {
	document := Describe(request.Context(), err)
	header := writer.Header()
	header.Set("Content-Type", "application/problem+json")
	header.Del("Content-Disposition")
	if document.Status == http.StatusUnauthorized {
		header.Set("WWW-Authenticate", "Bearer")
	}
	SetRetryAfter(header, document)
	writer.WriteHeader(document.Status)
	if err := json.NewEncoder(writer).Encode(document); err != nil {
		slog.DebugContext(request.Context(), "write problem document", "error", err)
	}
}

// SetRetryAfter sets the Retry-After header if the document names a delay.
func SetRetryAfter(header http.Header, document api.Problem) {
	if document.Params == nil {
		return
	}
	if seconds, ok := (*document.Params)[apperror.RetryAfterParam]; ok {
		header.Set("Retry-After", fmt.Sprint(seconds))
	}
}

// Describe returns the problem document of err. It logs a server failure, and hides its cause.
func Describe(ctx context.Context, err error) api.Problem {
	coded := classifyError(err)
	status, isKnown := statusByKind[coded.Kind]
	if !isKnown {
		status = http.StatusInternalServerError
	}
	if status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		slog.ErrorContext(ctx, "request failed", "error", err)
	}
	document := api.Problem{Title: http.StatusText(status), Status: status, Code: coded.Code, Detail: coded.Detail}
	if coded.Params != nil {
		document.Params = &coded.Params
	}
	if coded.Fields != nil {
		document.Errors = &coded.Fields
	}
	return document
}

func classifyError(err error) *apperror.Error {
	if coded, ok := errors.AsType[*apperror.Error](err); ok {
		return coded
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.KindTooLarge, api.ErrorCodePayloadTooLarge,
			"the request body exceeds %d bytes", tooLarge.Limit).WithParam("maxBytes", tooLarge.Limit)
	}
	if errors.Is(err, context.DeadlineExceeded) || errors.Is(err, context.Canceled) || database.IsTransient(err) {
		return apperror.New(apperror.KindUnavailable, api.ErrorCodeUnavailable, "the request did not complete; retry it")
	}
	return &apperror.Error{Code: api.ErrorCodeInternal, Detail: "the server failed to process the request"}
}
