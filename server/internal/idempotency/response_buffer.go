package idempotency

import (
	"bytes"
	"maps"
	"net/http"
)

// responseBuffer holds a response back until its transaction has committed.
type responseBuffer struct {
	header http.Header
	status int
	body   bytes.Buffer
}

func (b *responseBuffer) Header() http.Header { return b.header }

func (b *responseBuffer) WriteHeader(status int) { b.status = status }

func (b *responseBuffer) Write(content []byte) (int, error) { return b.body.Write(content) }

func (b *responseBuffer) copyTo(writer http.ResponseWriter) {
	maps.Copy(writer.Header(), b.header)
	writer.WriteHeader(b.status)
	// A client that has disconnected gets the stored response when it retries.
	_, _ = b.body.WriteTo(writer)
}
