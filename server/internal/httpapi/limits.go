package httpapi

import (
	"context"
	"errors"
	"io"
	"net/http"
	"time"

	"saaf.app/server/api"
	"saaf.app/server/internal/apperror"
	"saaf.app/server/internal/problem"
)

const (
	// maxBodyStall is how long a client may send nothing in the middle of a body.
	maxBodyStall = 20 * time.Second
	// responseGracePeriod leaves time to report that a request timed out.
	responseGracePeriod = 5 * time.Second
)

// requestLimits bounds the size and duration of a request.
type requestLimits struct {
	maxBodyBytes int64
	timeout      time.Duration
}

var (
	// The default timeout is shorter than the app's 20 s, so that the app gets a response.
	defaultLimits = requestLimits{maxBodyBytes: 64 << 10, timeout: 15 * time.Second}
	// A 2 MB photo takes minutes on a congested mobile network.
	uploadLimits = requestLimits{maxBodyBytes: 4 << 20, timeout: 5 * time.Minute}
)

func (l requestLimits) enforce(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.ContentLength > l.maxBodyBytes {
			// Without this header, net/http would wait for the body before it responds.
			writer.Header().Set("Connection", "close")
			problem.Write(writer, request, &http.MaxBytesError{Limit: l.maxBodyBytes})
			return
		}
		deadline := time.Now().Add(l.timeout)
		ctx, cancel := context.WithDeadline(request.Context(), deadline)
		defer cancel()
		controller := http.NewResponseController(writer)
		// This fails only on a closed connection, which the next write reports.
		_ = controller.SetWriteDeadline(deadline.Add(responseGracePeriod))

		request = request.WithContext(ctx)
		if request.Body != http.NoBody {
			body := &deadlineReader{ReadCloser: request.Body, controller: controller, deadline: deadline}
			// MaxBytesReader keeps the first error, so no deadline is set after the end of the body.
			request.Body = http.MaxBytesReader(writer, body, l.maxBodyBytes)
		}
		next.ServeHTTP(writer, request)
	})
}

// deadlineReader fails a body that stalls or outlasts the request, with a status that the app's
// outbox retries.
type deadlineReader struct {
	io.ReadCloser

	controller *http.ResponseController
	deadline   time.Time
}

func (r *deadlineReader) Read(buffer []byte) (int, error) {
	_ = r.controller.SetReadDeadline(time.Now().Add(min(maxBodyStall, time.Until(r.deadline))))
	byteCount, err := r.ReadCloser.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, apperror.New(apperror.KindRequestTimeout, api.ErrorCodeUnavailable,
			"the request body did not arrive completely")
	}
	return byteCount, err
}
