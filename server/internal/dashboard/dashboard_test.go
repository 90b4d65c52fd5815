package dashboard_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/internal/dashboard"
)

func getPath(t *testing.T, path string) *httptest.ResponseRecorder {
	t.Helper()
	files := fstest.MapFS{"index.html": {Data: []byte("index")}, "assets/main-1a2b.js": {Data: []byte("script")}}
	recorder := httptest.NewRecorder()
	dashboard.NewHandler(files, "https://tiles.example.org/style.json?key=1").
		ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil))
	return recorder
}

func TestClientRoutesGetTheIndexPage(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/dashboard/", "/dashboard/admin/zones", "/dashboard/assets"} {
		assert.Equal(t, "index", getPath(t, path).Body.String(), path)
	}
}

func TestHashedAssetIsImmutable(t *testing.T) {
	t.Parallel()
	actual := getPath(t, "/dashboard/assets/main-1a2b.js")

	assert.Equal(t, "script", actual.Body.String())
	assert.Contains(t, actual.Header().Get("Cache-Control"), "immutable")
}

func TestMissingAssetIsNotFound(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, getPath(t, "/dashboard/assets/main-old.js").Code)
}

func TestRootRedirectsToTheDashboard(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "/dashboard/", getPath(t, "/").Header().Get("Location"))
}

func TestPolicyAllowsTheOriginOfTheMapStyle(t *testing.T) {
	t.Parallel()
	actual := getPath(t, "/dashboard/").Header().Get("Content-Security-Policy")

	assert.Contains(t, actual, "connect-src 'self' data: blob: https://tiles.example.org;")
}
