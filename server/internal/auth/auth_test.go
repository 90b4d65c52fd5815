package auth_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/auth"
)

func TestTokenIsRefusedUnlessTheServerSignedItWithAnExpiry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	subject := server.CreateUser(api.RoleAdmin).ID.String()
	claims := jwt.MapClaims{"sub": subject, "exp": server.Clock.Now().Add(time.Hour).Unix()}
	for name, forged := range map[string]struct {
		token *jwt.Token
		key   any
	}{
		"another key":  {jwt.NewWithClaims(jwt.SigningMethodHS256, claims), server.Config.DeriveKey("media")},
		"no signature": {jwt.NewWithClaims(jwt.SigningMethodNone, claims), jwt.UnsafeAllowNoneSignatureType},
		"no expiry":    {jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.MapClaims{"sub": subject}), server.Sessions.SigningKey},
	} {
		token, err := forged.token.SignedString(forged.key)
		require.NoError(t, err)

		actual := server.NewAnonymousClient().WithToken(token).Get("/me")

		assert.Equal(t, http.StatusUnauthorized, actual.Status, name)
	}
}

func TestClientAddressTrustsOnlyTheConfiguredProxies(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		trustedProxyCount      int
		forwardedFor, expected string
	}{
		{0, "203.0.113.7", "192.0.2.1"},
		{1, "198.51.100.9, 203.0.113.7", "203.0.113.7"},
		{2, "198.51.100.9, 203.0.113.7", "198.51.100.9"},
		{2, "203.0.113.7", "192.0.2.1"},
		{1, "unknown", "192.0.2.1"},
		{1, "2001:db8:1:2:3:4:5:6", "2001:db8:1:2::"},
	} {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil)
		request.Header.Set("X-Forwarded-For", testCase.forwardedFor)
		var actual string

		auth.ResolveClientAddress(testCase.trustedProxyCount)(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
			actual = auth.GetClientAddress(request.Context()).String()
		})).ServeHTTP(httptest.NewRecorder(), request)

		assert.Equal(t, testCase.expected, actual, testCase)
	}
}
