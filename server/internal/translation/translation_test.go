package translation_test

import (
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/translation"
)

func TestEveryLanguageHasEveryKey(t *testing.T) {
	t.Parallel()
	expected := slices.Sorted(maps.Keys(translation.Catalogs[0].Texts))
	for _, catalog := range translation.Catalogs {
		assert.Equal(t, expected, slices.Sorted(maps.Keys(catalog.Texts)), catalog.Language)
	}
}

func TestSelectCatalog(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		name, query, acceptLanguage string
		expected                    api.Language
	}{
		{"parameter precedes header", "lang=ta", "hi-IN", api.LanguageTa},
		{"header with a region", "", "kn-IN,en;q=0.8", api.LanguageKn},
		{"unsupported language", "lang=fr", "", api.LanguageEn},
		{"malformed values", "lang=%00", ";;", api.LanguageEn},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/?"+testCase.query, nil)
			request.Header.Set("Accept-Language", testCase.acceptLanguage)

			assert.Equal(t, testCase.expected, translation.SelectCatalog(request).Language)
		})
	}
}
