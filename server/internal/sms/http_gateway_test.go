package sms_test

import (
	"cmp"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/internal/config"
	"saaf.app/server/internal/sms"
)

var alertMessage = sms.Message{To: "+919876543210", Body: "SOS 12.97,77.59 & मदद", Template: sms.TemplateAlert}

func sendThroughProvider(t *testing.T, settings config.SMS, provider http.HandlerFunc) error {
	t.Helper()
	server := httptest.NewServer(provider)
	defer server.Close()
	settings.URL, settings.Encoding = server.URL+"?key=secret", cmp.Or(settings.Encoding, "json")
	gateway, err := sms.NewHTTPGateway(settings)
	require.NoError(t, err)
	return gateway.Send(t.Context(), alertMessage)
}

func TestRequestCarriesTheCredentialAndTheDLTIdentifiers(t *testing.T) {
	t.Parallel()
	settings := config.SMS{
		AuthHeader: "X-Api-Key", AuthValue: "secret", SenderID: "SAAFIN", EntityID: "1001",
		SignInTemplateID: "2001", AlertTemplateID: "2002",
	}
	var actual map[string]string

	err := sendThroughProvider(t, settings, func(_ http.ResponseWriter, request *http.Request) {
		assert.Equal(t, "secret", request.Header.Get("X-Api-Key"))
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&actual))
	})

	require.NoError(t, err)
	expected := map[string]string{
		"to": alertMessage.To, "body": alertMessage.Body, "senderId": "SAAFIN", "entityId": "1001", "templateId": "2002",
	}
	assert.Equal(t, expected, actual)
}

func TestFormEncodingUsesTheProvidersFieldNames(t *testing.T) {
	t.Parallel()
	settings := config.SMS{Encoding: "form", FieldNames: map[string]string{"to": "mobile", "body": "message"}}
	var actual url.Values

	err := sendThroughProvider(t, settings, func(_ http.ResponseWriter, request *http.Request) {
		assert.NoError(t, request.ParseForm())
		actual = request.PostForm
	})

	require.NoError(t, err)
	assert.Equal(t, url.Values{"mobile": {alertMessage.To}, "message": {alertMessage.Body}}, actual)
}

func TestAnythingButAcceptanceIsAnErrorWithoutSecrets(t *testing.T) {
	t.Parallel()
	for name, provider := range map[string]http.HandlerFunc{
		"error status": func(writer http.ResponseWriter, _ *http.Request) {
			http.Error(writer, "queued "+alertMessage.To, http.StatusBadGateway)
		},
		"redirect": func(writer http.ResponseWriter, request *http.Request) {
			http.Redirect(writer, request, "/queued", http.StatusFound)
		},
		"200 without the success text": func(http.ResponseWriter, *http.Request) {},
		"closed connection":            func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
	} {
		err := sendThroughProvider(t, config.SMS{SuccessText: "queued"}, provider)

		require.Error(t, err, name)
		assert.NotRegexp(t, `secret|9876543210`, err.Error(), name)
	}
}
