package httpapi

import (
	"bufio"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/internal/problem"
)

// sendRawRequest writes a request that it never completes, and returns the status of the response.
func sendRawRequest(t *testing.T, limits requestLimits, headerAndBody string) int {
	t.Helper()
	server := httptest.NewServer(limits.enforce(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if _, err := io.ReadAll(request.Body); err != nil {
			problem.Write(writer, request, err)
		}
	})))
	defer server.Close()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", server.Listener.Addr().String())
	require.NoError(t, err)
	defer connection.Close()
	require.NoError(t, connection.SetDeadline(time.Now().Add(10*time.Second)))
	_, err = io.WriteString(connection, "POST / HTTP/1.1\r\nHost: localhost\r\n"+headerAndBody)
	require.NoError(t, err)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestStalledBodyGetsAStatusThatClientsRetry(t *testing.T) {
	t.Parallel()
	actual := sendRawRequest(t, requestLimits{maxBodyBytes: 100, timeout: 50 * time.Millisecond}, "Content-Length: 10\r\n\r\n{")

	assert.Equal(t, http.StatusRequestTimeout, actual)
}

func TestDeclaredOversizeIsRefusedBeforeTheBodyArrives(t *testing.T) {
	t.Parallel()
	actual := sendRawRequest(t, requestLimits{maxBodyBytes: 100, timeout: time.Minute}, "Content-Length: 5000\r\n\r\n")

	assert.Equal(t, http.StatusRequestEntityTooLarge, actual)
}

func TestChunkedBodyIsCutOffAtTheLimit(t *testing.T) {
	t.Parallel()
	chunks := strings.Repeat("a\r\n0123456789\r\n", 11)

	actual := sendRawRequest(t, requestLimits{maxBodyBytes: 100, timeout: time.Minute}, "Transfer-Encoding: chunked\r\n\r\n"+chunks)

	assert.Equal(t, http.StatusRequestEntityTooLarge, actual)
}
