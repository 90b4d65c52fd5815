package escalation_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"saaf.app/server/api"
	"saaf.app/server/internal/apitest"
)

// recipients counts the escalations that the ward's supervisor and an admin have received.
type recipients struct{ supervisor, admin int }

type fixture struct {
	*apitest.Ward

	admin *apitest.Client
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	ward := apitest.NewWard(t)
	return fixture{Ward: ward, admin: ward.CreateUser(api.RoleAdmin)}
}

func (f fixture) escalateAfter(delay time.Duration) recipients {
	f.Clock.Advance(delay)
	f.RunRecurringJob("escalation:reports")
	f.RunRecurringJob("escalation:alerts")
	return recipients{supervisor: len(f.Supervisor.ListNotificationKinds()), admin: len(f.admin.ListNotificationKinds())}
}

func (f fixture) createAlert(zoneID any) {
	f.Exec(`INSERT INTO alerts (id, user_id, zone_id, created_at) VALUES (gen_random_uuid(), $1, $2, $3)`,
		f.Citizen.ID, zoneID, f.Clock.Now())
}

func TestOverdueReportEscalatesToSupervisorsThenAdminsOnceEach(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Citizen.SubmitReport(apitest.CityCenter)

	actual := []recipients{
		f.escalateAfter(48 * time.Hour), f.escalateAfter(time.Minute), f.escalateAfter(24 * time.Hour), f.escalateAfter(24 * time.Hour),
	}

	assert.Equal(t, []recipients{{0, 0}, {1, 0}, {1, 1}, {1, 1}}, actual)
}

func TestResolvedReportDoesNotEscalate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.CreateResolvedReport()

	assert.Zero(t, f.escalateAfter(100*time.Hour))
}

func TestSupervisorOfAnotherZoneIsNotTold(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, otherCenter := f.CreateOtherZone()
	f.Citizen.SubmitReport(otherCenter)

	assert.Equal(t, recipients{0, 1}, f.escalateAfter(100*time.Hour))
}

func TestSecondReopenEscalatesToSupervisorsAndTheThirdToAdmins(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.Citizen.SubmitReport(apitest.CityCenter).ID

	var actual []recipients
	for range 3 {
		f.ResolveReport(id)
		f.Citizen.PostReportAction(id, "reopen", nil).RequireSuccess()
		actual = append(actual, f.escalateAfter(0))
	}

	assert.Equal(t, []recipients{{0, 0}, {1, 0}, {1, 1}}, actual)
}

func TestReportShowsItsHighestEscalation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id := f.Citizen.SubmitReport(apitest.CityCenter).ID

	f.escalateAfter(100 * time.Hour)

	assert.Equal(t, new(api.EscalationLevelAdmin), f.Supervisor.GetReport(id).EscalationLevel)
}

func TestUnacknowledgedAlertEscalatesAfterTwoAndFiveMinutes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createAlert(f.ZoneID)

	actual := []recipients{
		f.escalateAfter(time.Minute), f.escalateAfter(time.Minute), f.escalateAfter(3 * time.Minute), f.escalateAfter(time.Hour),
	}

	assert.Equal(t, []recipients{{0, 0}, {1, 0}, {1, 1}, {1, 1}}, actual)
}

func TestAlertOutsideEveryZoneEscalatesToAllSupervisors(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createAlert(nil)

	assert.Equal(t, recipients{1, 0}, f.escalateAfter(2*time.Minute))
}

func TestAcknowledgedAlertDoesNotEscalate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createAlert(f.ZoneID)
	f.Exec(`UPDATE alerts SET acknowledged_at = created_at`)

	assert.Zero(t, f.escalateAfter(time.Hour))
}

func TestConcurrentRunsEscalateOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Citizen.SubmitReport(apitest.CityCenter)
	f.Clock.Advance(49 * time.Hour)

	var runs errgroup.Group
	for range 4 {
		runs.Go(func() error { return f.Escalation.EscalateReports(t.Context()) })
	}
	require.NoError(t, runs.Wait())

	assert.Equal(t, []api.NotificationKind{api.NotificationKindReportEscalated}, f.Supervisor.ListNotificationKinds())
}
