package httpapi

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"

	"saaf.app/server/internal/problem"
)

func recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		defer func() {
			cause := recover()
			if err, ok := cause.(error); ok && errors.Is(err, http.ErrAbortHandler) {
				panic(err)
			}
			if cause != nil {
				problem.Write(writer, request, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
			}
		}()
		next.ServeHTTP(writer, request)
	})
}

// writeHandlerError reports the error of a handler. A response that has a Content-Type has begun,
// so its connection is cut: otherwise a truncated download would look complete.
func writeHandlerError(writer http.ResponseWriter, request *http.Request, err error) {
	if writer.Header().Get("Content-Type") != "" {
		slog.WarnContext(request.Context(), "response aborted", "error", err)
		panic(http.ErrAbortHandler)
	}
	problem.Write(writer, request, err)
}

// setSecurityHeaders sets strict defaults. Pages and files replace the ones that they must.
func setSecurityHeaders(publicURL string) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			header := writer.Header()
			header.Set("Cache-Control", "no-store")
			header.Set("Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'")
			header.Set("Referrer-Policy", "no-referrer")
			header.Set("X-Content-Type-Options", "nosniff")
			if strings.HasPrefix(publicURL, "https://") {
				header.Set("Strict-Transport-Security", "max-age=31536000")
			}
			next.ServeHTTP(writer, request)
		})
	}
}
