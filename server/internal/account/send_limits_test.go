package account_test

import (
	"errors"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/app"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/config"
)

func withLimits(dailySMSBudget, hourlyLimitPerIP int) apitest.Option {
	return func(settings *config.Config, _ *app.Dependencies) {
		settings.OTP.DailySMSBudget, settings.OTP.HourlyLimitPerIP = dailySMSBudget, hourlyLimitPerIP
	}
}

func TestSendsToOneDestinationAreThirtySecondsApart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ObtainCode(phone)

	server.Clock.Advance(29 * time.Second)
	refusal := server.RequestCode(phone)
	refusal.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "1", refusal.Header.Get("Retry-After"))

	server.Clock.Advance(time.Second)
	server.RequestCode(phone).RequireSuccess()
}

func TestDestinationGetsFiveCodesAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 5 {
		server.ObtainCode(phone)
		server.Clock.Advance(time.Minute)
	}

	server.RequestCode(phone).RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	server.Clock.Advance(55 * time.Minute)
	server.RequestCode(phone).RequireSuccess()
}

func TestConcurrentRequestsSendOneCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := apitest.SendConcurrently(12, func(int) *apitest.Response { return server.RequestCode(phone) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusTooManyRequests: 11}, actual)
	assert.Len(t, server.SMS.ListMessages(), 1)
}

func TestFailedSendStartsNoCooldownAndCostsNoBudget(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withLimits(1, 1))
	server.SMS.SetError(errors.New("gateway is down"))
	server.RequestCode(phone).RequireProblem(http.StatusServiceUnavailable, api.ErrorCodeOtpSendFailed)
	server.SMS.SetError(nil)

	server.RequestCode(phone).RequireSuccess()

	assert.Len(t, server.SMS.ListMessages(), 1)
}

func TestNumberOutsideTheCountryAllowlistIsRefused(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t).RequestCode("+44 7400 123456").RequireFieldError("destination", api.FieldErrorCodeUnsupportedCountry)
}

func TestDailySMSBudgetHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withLimits(3, 100))

	actual := apitest.SendConcurrently(10, func(index int) *apitest.Response {
		return server.RequestCode(fmt.Sprintf("987654321%d", index))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 3, http.StatusUnprocessableEntity: 7}, actual)
}

func TestSMSBudgetResetsAtMidnightOfTheDeployment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withLimits(1, 100))
	server.ObtainCode(phone)
	midnight := clock.GetStartOfDay(server.Clock.Now()).AddDate(0, 0, 1)

	server.Clock.Set(midnight.Add(-time.Second))
	server.RequestCode(phone).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeOtpChannelUnavailable)
	server.Clock.Set(midnight)
	server.RequestCode(phone).RequireSuccess()
}

func TestSMSBudgetDoesNotRestrictEmail(t *testing.T) {
	t.Parallel()
	apitest.NewServer(t, withLimits(0, 100)).RequestCode(email).RequireSuccess()
}

func TestLimitPerIPIgnoresAnUntrustedForwardedAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withLimits(100, 1))
	server.ObtainCode(phone)

	response := server.NewAnonymousClient().WithHeader("X-Forwarded-For", "203.0.113.7").
		Post("/auth/otp/request", api.OtpRequest{Destination: email})

	response.RequireProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestUnlimitedDestinationHasNoCooldown(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.UnlimitedDestinations = []string{email}
	})
	server.ObtainCode(email)

	assert.Equal(t, email, server.SignInWithCode(email).User.AuthSubject)
}
