package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/account"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/app"
	"saaf.app/server/internal/config"
)

const (
	phone = "+919876543210"
	email = "asha@example.org"
	// wrongCode has the length of a code but can never equal one.
	wrongCode = "xxxxxx"
)

func TestFirstSignInCreatesACitizenWhoseTokenWorks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	session := server.SignInWithCode(phone)

	actual := apitest.Decode[api.User](server.NewAnonymousClient().WithToken(session.Token).Get("/me"))
	assert.Equal(t, api.RoleCitizen, actual.Role)
	assert.Equal(t, phone, actual.AuthSubject)
}

func TestCodeHasSixDigits(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.RequestCode(phone).RequireSuccess()

	assert.Regexp(t, `^\d{6} is your`, server.SMS.ListMessages()[0].Body)
}

func TestTokenCarriesTheUserIDAndRole(t *testing.T) {
	t.Parallel()
	session := apitest.NewServer(t).SignInWithCode(phone)

	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(session.Token, claims)

	require.NoError(t, err)
	assert.Equal(t, []any{session.User.ID.String(), "citizen"}, []any{claims["sub"], claims["role"]})
}

func TestSpellingsOfOneDestinationShareAnAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for normalized, spelling := range map[string]string{phone: "०98765 43210", email: " Asha@Example.ORG "} {
		expected := server.SignInWithCode(normalized).User.ID
		server.Clock.Advance(time.Minute)

		actual := server.SignInWithCode(spelling).User.ID

		assert.Equal(t, expected, actual, spelling)
	}
}

func TestKnownAndUnknownAccountsGetTheSameResponse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.RequestCode(email).Body
	server.VerifyCode(email, server.ReadCode(email)).RequireSuccess()
	server.Clock.Advance(time.Minute)

	actual := server.RequestCode(email).Body

	assert.Equal(t, expected, actual)
}

func TestInvalidDestinationNamesTheField(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).RequestCode("98765").RequireFieldError("destination", api.FieldErrorCodeInvalid)
}

func TestEmailIsInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewAnonymousClient().Post("/auth/otp/request", api.OtpRequest{Destination: email, Language: new(api.LanguageHi)})

	assert.Contains(t, server.Mail.ListMessages()[0].Subject, "कोड")
}

func TestCodeIsNotStoredInClearText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	code := server.ObtainCode(email)

	actual := apitest.QueryValue[[]byte](server, `SELECT code_hmac FROM otp_codes`)
	assert.Len(t, actual, 32)
	assert.NotContains(t, string(actual), code)
}

func TestCodeWorksOnceUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.ObtainCode(phone)

	actual := apitest.SendConcurrently(5, func(int) *apitest.Response { return server.VerifyCode(phone, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 4}, actual)
}

func TestCodeIsValidForTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phoneCode, emailCode := server.ObtainCode(phone), server.ObtainCode(email)

	server.Clock.Advance(10 * time.Minute)
	server.VerifyCode(phone, phoneCode).RequireSuccess()
	server.Clock.Advance(time.Second)
	server.VerifyCode(email, emailCode).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOtpExpired)
}

func TestUsingANewCodeDoesNotReviveAnEarlierOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	earlierCode := server.ObtainCode(phone)
	server.Clock.Advance(time.Minute)
	server.SignInWithCode(phone)

	server.VerifyCode(phone, earlierCode).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOtpExpired)
}

func TestWrongCodeReportsTheAttemptsLeft(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ObtainCode(phone)

	actual := server.VerifyCode(phone, wrongCode).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOtpIncorrect)

	assert.EqualValues(t, 4, (*actual.Params)["attemptsLeft"])
}

func TestConcurrentGuessesShareFiveAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.ObtainCode(phone)

	actual := apitest.SendConcurrently(20, func(int) *apitest.Response { return server.VerifyCode(phone, wrongCode) })

	assert.Equal(t, map[int]int{http.StatusUnprocessableEntity: 5, http.StatusTooManyRequests: 15}, actual)
	server.VerifyCode(phone, code).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeOtpAttemptsExceeded)
}

func TestSessionLengthDependsOnTheClient(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for kind, duration := range map[api.ClientKind]time.Duration{
		api.ClientKindPhone: 30 * 24 * time.Hour, api.ClientKindDashboard: 12 * time.Hour,
	} {
		verification := api.OtpVerification{Destination: email, Code: server.ObtainCode(email), Client: &kind}
		session := apitest.Decode[api.Session](server.NewAnonymousClient().Post("/auth/otp/verify", verification))
		client := server.NewAnonymousClient().WithToken(session.Token)

		server.Clock.Advance(duration - time.Second)
		client.Get("/me").RequireSuccess()
		server.Clock.Advance(time.Second)
		client.Get("/me").RequireProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
	}
}

func TestChannelWithoutAGatewayIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.SMS = nil })

	server.RequestCode(phone).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOtpChannelUnavailable)
}

func TestExpiryJobDeletesCodesAfterAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ObtainCode(phone)
	server.Clock.Advance(time.Hour + time.Second)
	server.ObtainCode(email)

	server.RunRecurringJob(account.JobExpireCodes)

	assert.Equal(t, []string{email}, apitest.QueryValue[[]string](server, `SELECT array_agg(destination) FROM otp_codes`))
}
