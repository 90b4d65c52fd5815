// Package translation holds the text that the server itself shows to the public: the facility page
// and the calendar feeds. Every language except English is machine-translated.
package translation

import (
	"embed"
	"encoding/json"
	"fmt"
	"net/http"

	"golang.org/x/text/language"

	"saaf.app/server/api"
)

//go:embed languages/*.json
var files embed.FS

// Catalog is the text of one language, by key.
type Catalog struct {
	Language api.Language
	Texts    map[string]string
}

// Catalogs holds every language. The first is the fallback.
var Catalogs = mustLoadCatalogs(api.LanguageEn, api.LanguageHi, api.LanguageKn, api.LanguageMr, api.LanguageTa, api.LanguageBn)

var matcher = buildMatcher()

// SelectCatalog returns the language of the request's lang parameter, else of its Accept-Language header.
func SelectCatalog(request *http.Request) Catalog {
	_, index := language.MatchStrings(matcher, request.URL.Query().Get("lang"), request.Header.Get("Accept-Language"))
	return Catalogs[index]
}

// Translate returns the text of key.
func (c Catalog) Translate(key string) string {
	return c.Texts[key]
}

// TranslateEnum returns the text of an enum value, whose key is "group.value".
func (c Catalog) TranslateEnum(group string, value any) string {
	return c.Translate(fmt.Sprintf("%s.%s", group, value))
}

func mustLoadCatalogs(languages ...api.Language) []Catalog {
	catalogs := make([]Catalog, len(languages))
	for index, code := range languages {
		catalogs[index].Language = code
		content, err := files.ReadFile("languages/" + string(code) + ".json")
		if err == nil {
			err = json.Unmarshal(content, &catalogs[index].Texts)
		}
		if err != nil {
			panic(fmt.Sprintf("translation: load language %s: %v", code, err))
		}
	}
	return catalogs
}

func buildMatcher() language.Matcher {
	tags := make([]language.Tag, len(Catalogs))
	for index, catalog := range Catalogs {
		tags[index] = language.Make(string(catalog.Language))
	}
	return language.NewMatcher(tags)
}
