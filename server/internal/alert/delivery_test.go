package alert_test

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/app"
	"saaf.app/server/internal/config"
	"saaf.app/server/internal/sms"
)

func TestAlertIsSentOnlyOnceTheGatewayAccepts(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	alert := city.raiseAlert(buildInput(apitest.CityCenter))

	city.RunJobs()

	assert.Equal(t, api.AlertStatusPending, alert.Status)
	assert.Equal(t, api.AlertStatusSent, city.reloadAlert(alert).Status)
}

func TestAlertSMSBody(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.Exec(`UPDATE users SET phone = '+919000000001' WHERE id = $1`, city.citizen.ID)
	approximateInput := buildInput(apitest.CityCenter)
	approximateInput.IsApproximate = new(true)
	for _, testCase := range []struct {
		name     string
		input    api.AlertInput
		expected string
	}{
		{"current fix", buildInput(apitest.CityCenter), "SOS 12.97000,77.59000 acc 12m 2026-03-02 10:00 from +919000000001"},
		{"last known fix", approximateInput, "SOS 12.97000,77.59000 acc 12m 2026-03-02 10:00 approximate from +919000000001"},
		{"no fix", api.AlertInput{HelpCenterID: &city.nearCenter.ID}, "SOS location unknown 2026-03-02 10:00 from +919000000001"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			city.raiseAlert(testCase.input)
			city.RunJobs()

			messages := city.SMS.ListMessages()
			assert.Equal(t, sms.Message{To: nearCenterPhone, Body: testCase.expected, Template: sms.TemplateAlert}, messages[len(messages)-1])
		})
	}
}

func TestAlertUsesTheUrgentQueue(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.raiseAlert(buildInput(apitest.CityCenter))

	assert.True(t, city.Queue.Flush()[0].IsUrgent)
}

func TestAlertIsRetriedAfterGatewayFailure(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	alert := city.raiseAlert(buildInput(apitest.CityCenter))
	city.SMS.SetError(errors.New("gateway is down"))
	require.Error(t, city.TryJobs())
	require.Equal(t, api.AlertStatusPending, city.reloadAlert(alert).Status)

	city.SMS.SetError(nil)
	city.RunJobs()

	assert.Equal(t, api.AlertStatusSent, city.reloadAlert(alert).Status)
}

func TestAlertFailsAfterFiveMinutesOfGatewayFailure(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	alert := city.raiseAlert(buildInput(apitest.CityCenter))
	city.SMS.SetError(errors.New("gateway is down"))
	city.Clock.Advance(5 * time.Minute)

	city.RunJobs()

	assert.Equal(t, api.AlertStatusFailed, city.reloadAlert(alert).Status)
}

func TestAlertFailsAtOnceWithoutSMSProvider(t *testing.T) {
	t.Parallel()
	city := newCity(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.SMS = nil })
	alert := city.raiseAlert(buildInput(apitest.CityCenter))

	city.RunJobs()

	assert.Equal(t, api.AlertStatusFailed, city.reloadAlert(alert).Status)
}

func TestAlertLostByTheQueueIsRecovered(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.raiseAlert(buildInput(apitest.CityCenter))
	city.Queue.Flush()

	city.RunRecurringJob("alert:recover")

	assert.Len(t, city.SMS.ListMessages(), 1)
}

func TestAlertLeasedByCrashedServerIsSentWhenTheLeaseEnds(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.raiseAlert(buildInput(apitest.CityCenter))
	city.Exec(`UPDATE alerts SET leased_until = $1`, city.Clock.Now().Add(20*time.Second))
	city.RunJobs()
	require.Empty(t, city.SMS.ListMessages())

	city.Clock.Advance(20 * time.Second)
	city.RunRecurringJob("alert:recover")

	assert.Len(t, city.SMS.ListMessages(), 1)
}

func TestConcurrentJobsSendAlertOnce(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	alert := city.raiseAlert(buildInput(apitest.CityCenter))
	deliverAlert := city.Alerts.ListJobs()[0].Handle

	var jobs sync.WaitGroup
	for range 8 {
		jobs.Go(func() { assert.NoError(t, deliverAlert(t.Context(), alert.ID)) })
	}
	jobs.Wait()

	assert.Len(t, city.SMS.ListMessages(), 1)
}
