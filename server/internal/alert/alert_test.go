package alert_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/geo"
)

const (
	nearCenterPhone = "+919876543210"
	farCenterPhone  = "+919876543211"
)

var farPoint = apitest.OffsetPoint(apitest.CityCenter, 1000, 0)

type city struct {
	*apitest.Server

	zone                  api.Zone
	nearCenter, farCenter api.HelpCenter
	citizen               *apitest.Client
}

// newCity places the near center 990 m east and the far one 1,000 m north of the city center, so
// that a comparison in degrees would choose the wrong one.
func newCity(t *testing.T, options ...apitest.Option) city {
	t.Helper()
	server := apitest.NewServer(t, options...)
	return city{
		Server:     server,
		zone:       server.CreateZone(),
		farCenter:  server.CreateHelpCenter("Far center", farCenterPhone, farPoint),
		nearCenter: server.CreateHelpCenter("Near center", nearCenterPhone, apitest.OffsetPoint(apitest.CityCenter, 0, 990)),
		citizen:    server.CreateUser(api.RoleCitizen),
	}
}

func buildInput(point geo.Point) api.AlertInput {
	return api.AlertInput{Lat: &point.Lat, Lon: &point.Lon, AccuracyM: new(12.4)}
}

func (c city) raiseAlert(input api.AlertInput) api.Alert {
	return apitest.Decode[api.Alert](c.citizen.Post("/alerts", input))
}

func (c city) reloadAlert(alert api.Alert) api.Alert {
	return apitest.Decode[api.Alert](c.citizen.Get("/alerts/" + alert.ID.String()))
}

func TestAlertGoesToNearestCenterByHaversineDistance(t *testing.T) {
	t.Parallel()
	city := newCity(t)

	actual := city.raiseAlert(buildInput(apitest.CityCenter))

	assert.Equal(t, &city.nearCenter, actual.HelpCenter)
	assert.InDelta(t, 990, *actual.DistanceMeters, 0.01)
}

func TestAlertOutsideEveryZoneIsAccepted(t *testing.T) {
	t.Parallel()
	city := newCity(t)

	actual := city.raiseAlert(buildInput(geo.Point{Lat: 28.6, Lon: 77.2}))

	assert.Equal(t, &city.farCenter.ID, actual.HelpCenterID)
}

func TestAlertWithoutPositionGoesToCenterNearestHomeArea(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.citizen.Patch("/me", map[string]any{"homeAreaId": city.CreateArea("Hill", farPoint).ID}).RequireSuccess()

	assert.Equal(t, &city.farCenter.ID, city.raiseAlert(api.AlertInput{}).HelpCenterID)
}

func TestAlertWithoutPositionGoesToChosenCenter(t *testing.T) {
	t.Parallel()
	city := newCity(t)

	assert.Equal(t, &city.farCenter.ID, city.raiseAlert(api.AlertInput{HelpCenterID: &city.farCenter.ID}).HelpCenterID)
}

func TestAlertWithoutPositionOrHomeAreaAsksForCenter(t *testing.T) {
	t.Parallel()
	newCity(t).citizen.Post("/alerts", api.AlertInput{}).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeHelpCenterRequired)
}

func TestAlertInDeploymentWithoutCenterIsRecordedAsFailed(t *testing.T) {
	t.Parallel()
	citizen := apitest.NewServer(t).CreateUser(api.RoleCitizen)

	actual := apitest.Decode[api.Alert](citizen.Post("/alerts", buildInput(apitest.CityCenter)))

	assert.Equal(t, api.AlertStatusFailed, actual.Status)
	assert.Nil(t, actual.HelpCenter)
}

func TestAlertIsHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	alert := city.raiseAlert(buildInput(apitest.CityCenter))

	city.CreateUser(api.RoleCitizen).Get("/alerts/"+alert.ID.String()).RequireProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

// reachLimit raises three alerts a minute apart, and returns the last one.
func (c city) reachLimit() (latest api.Alert) {
	for range 3 {
		latest = c.raiseAlert(buildInput(apitest.CityCenter))
		c.Clock.Advance(time.Minute)
	}
	return latest
}

func TestFourthAlertIsRefusedWithThePreviousOne(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	latest := city.reachLimit()

	problem := city.citizen.Post("/alerts", buildInput(apitest.CityCenter)).
		RequireProblem(http.StatusTooManyRequests, api.ErrorCodeAlertLimitReached)

	assert.Equal(t, latest.ID.String(), (*problem.Params)["alertId"])
	assert.Equal(t, "2026-03-02T10:10:00+05:30", (*problem.Params)["retryAt"])
}

func TestAlertLimitEndsTenMinutesAfterTheFirst(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.reachLimit()
	city.Clock.Advance(7 * time.Minute)

	city.citizen.Post("/alerts", buildInput(apitest.CityCenter)).RequireSuccess()
}

func TestAlertLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	city := newCity(t)

	actual := apitest.SendConcurrently(16, func(int) *apitest.Response {
		return city.citizen.Post("/alerts", buildInput(apitest.CityCenter))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusTooManyRequests: 13}, actual)
}
