package privacy_test

import (
	"crypto/rand"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

func submitForm(server *apitest.Server, language string, form url.Values) *apitest.Response {
	return server.NewAnonymousClient().Post("/delete-account?lang="+language,
		apitest.RawBody{ContentType: "application/x-www-form-urlencoded", Content: []byte(form.Encode())})
}

func TestNoticeFollowsTheBrowsersLanguage(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	for language, expected := range map[string]string{"en-IN": "Privacy notice", "hi-IN": "गोपनीयता सूचना", "fr": "Privacy notice"} {
		actual := client.WithHeader("Accept-Language", language).Get("/privacy")

		assert.Contains(t, string(actual.Body), "<h1>"+expected+"</h1>", language)
	}
}

func TestFormDeletesTheAccountAfterTheCodeInEachLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, language := range []string{"en", "hi"} {
		citizen := server.CreateUser(api.RoleCitizen)
		assert.Contains(t, string(submitForm(server, language, url.Values{"destination": {citizen.Email}}).Body), `name="code"`)

		actual := submitForm(server, language, url.Values{"destination": {citizen.Email}, "code": {server.ReadCode(citizen.Email)}})

		assert.Contains(t, string(actual.Body), "</html>")
		citizen.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	}
}

func TestWrongCodeShowsAnErrorAndDeletesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	citizen := server.CreateUser(api.RoleCitizen)
	server.ObtainCode(citizen.Email)

	actual := submitForm(server, "en", url.Values{"destination": {citizen.Email}, "code": {"xxxxxx"}})

	assert.Contains(t, string(actual.Body), "That code is not right")
	citizen.Get("/me").RequireSuccess()
}

func TestInvalidDestinationIsKeptAsText(t *testing.T) {
	t.Parallel()
	actual := submitForm(apitest.NewServer(t), "en", url.Values{"destination": {`"><b>`}})

	assert.Equal(t, http.StatusUnprocessableEntity, actual.Status)
	assert.Contains(t, string(actual.Body), `value="&#34;&gt;&lt;b&gt;"`)
}

func TestOverlongEmailAddressIsRefused(t *testing.T) {
	t.Parallel()
	// Random text does not compress, so it exceeds the size limit of an index entry.
	var localPart strings.Builder
	for range 300 {
		localPart.WriteString(rand.Text())
	}

	actual := submitForm(apitest.NewServer(t), "en", url.Values{"destination": {localPart.String() + "@example.org"}})

	assert.Equal(t, http.StatusUnprocessableEntity, actual.Status)
}
