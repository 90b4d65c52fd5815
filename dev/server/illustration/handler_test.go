package illustration

import (
	"image"
	"image/jpeg"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
)

func getIllustration(t *testing.T, query string) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	NewHandler().ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/illustration?"+query, nil))
	return recorder
}

func TestHandlerServesEveryCategoryAndStageAsJPEG(t *testing.T) {
	for category := range subjectsByCategory {
		for _, stage := range []string{"before", "after"} {
			actual, err := jpeg.Decode(getIllustration(t, "seed=1&category="+category+"&stage="+stage).Body)

			require.NoError(t, err)
			require.Equal(t, image.Rect(0, 0, Width, Height), actual.Bounds())
		}
	}
}

func TestHandlerServesTheSameBytesForTheSameScene(t *testing.T) {
	expected := getIllustration(t, "stage=before&seed=7").Body.Bytes()

	require.Equal(t, expected, getIllustration(t, "stage=before&seed=7").Body.Bytes())
}

func TestHandlerNamesAnInvalidParameter(t *testing.T) {
	for expected, query := range map[string]string{
		"stage":    "stage=during&seed=1",
		"seed":     "stage=before&seed=-1",
		"category": "stage=before&seed=1&category=pothole",
	} {
		actual := getIllustration(t, query)

		require.Equal(t, http.StatusBadRequest, actual.Code)
		require.Contains(t, actual.Body.String(), expected)
	}
}
