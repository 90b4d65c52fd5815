package facility_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
	"saaf.app/server/internal/facility"
)

func (c city) getCleaningReportID() *uuid.UUID {
	return apitest.Decode[api.FacilityTable](c.admin.Get("/facilities/table")).Items[0].CleaningReportID
}

func TestSupervisorIsToldOnceWhenRatingsTurnFacilityDirty(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	supervisor := city.CreateUser(api.RoleSupervisor, city.zone.ID)
	city.submitRatings(4, 1)
	require.Empty(t, supervisor.ListNotificationKinds())

	city.submitRatings(1, 1)

	assert.Equal(t, []api.NotificationKind{api.NotificationKindFacilityDirty}, supervisor.ListNotificationKinds())
}

func TestSupervisorIsToldOnceWhenGoodRatingsExpire(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	supervisor := city.CreateUser(api.RoleSupervisor, city.zone.ID)
	city.submitRatings(5)
	city.Clock.Advance(24 * time.Hour)
	city.submitRatings(1)
	city.Clock.Advance(24 * time.Hour)

	city.RunRecurringJob(facility.JobDetectDirty)
	city.RunRecurringJob(facility.JobDetectDirty)

	assert.Equal(t, []api.NotificationKind{api.NotificationKindFacilityDirty}, supervisor.ListNotificationKinds())
}

func TestJobDoesNotRepeatTheNotificationOfARating(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	supervisor := city.CreateUser(api.RoleSupervisor, city.zone.ID)
	city.submitRatings(1)
	city.Clock.Advance(time.Hour)

	city.RunRecurringJob(facility.JobDetectDirty)

	assert.Len(t, supervisor.ListNotificationKinds(), 1)
}

func TestConcurrentLowRatingsTellSupervisorOnce(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	supervisor := city.CreateUser(api.RoleSupervisor, city.zone.ID)

	apitest.SendConcurrently(8, func(int) *apitest.Response {
		return city.CreateUser(api.RoleCitizen).Post(city.path+"/ratings", api.RatingInput{Stars: 1})
	})

	assert.Len(t, supervisor.ListNotificationKinds(), 1)
}

func TestManualDirtyStatusCreatesCleaningReportUnderAutomaticAssignment(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.admin.Put("/zones/"+city.zone.ID.String(), api.ZoneInput{Name: city.zone.Name, AutoAssign: new(true)}).RequireSuccess()

	city.setStatus(api.CleanlinessStatusDirty)

	assert.NotNil(t, city.getCleaningReportID())
}

func TestDeleteFacilityWithUnresolvedCleaningReportIsRefused(t *testing.T) {
	t.Parallel()
	city := newCity(t)
	city.admin.Post(city.path+"/cleaning-report", nil).RequireSuccess()

	problem := city.admin.Delete(city.path).RequireProblem(http.StatusConflict, api.ErrorCodeInUse)

	assert.Equal(t, map[string]any{"reports": 1.0}, (*problem.Params)["usages"])
}
