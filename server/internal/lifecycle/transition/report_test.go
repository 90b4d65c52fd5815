package transition_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"saaf.app/server/api"
	"saaf.app/server/internal/lifecycle/transition"
)

type actions = []api.ReportAction

var now = time.Date(2026, time.March, 2, 10, 0, 0, 0, time.UTC)

func TestActionsOfEachActorInEachStatus(t *testing.T) {
	t.Parallel()
	for status, expected := range map[api.ReportStatus]struct{ author, supervisor, worker actions }{
		api.ReportStatusSubmitted:  {actions{"withdraw"}, actions{"assign", "reject", "move_pin", "merge"}, actions{}},
		api.ReportStatusAssigned:   {actions{}, actions{"reassign", "reject", "move_pin", "merge"}, actions{"start", "block"}},
		api.ReportStatusInProgress: {actions{}, actions{"reassign", "move_pin", "merge"}, actions{"complete", "block"}},
		api.ReportStatusResolved:   {actions{"reopen", "confirm"}, actions{}, actions{}},
		api.ReportStatusRejected:   {actions{}, actions{}, actions{}},
		api.ReportStatusWithdrawn:  {actions{}, actions{}, actions{}},
	} {
		state := transition.ReportState{Status: status, ResolvedAt: &now}

		assert.Equal(t, expected.author, transition.ListReportActions(state, transition.Author, now), status)
		assert.Equal(t, expected.supervisor, transition.ListReportActions(state, transition.Supervisor, now), status)
		assert.Equal(t, expected.worker, transition.ListReportActions(state, transition.Worker, now), status)
	}
}

func TestMergedReportOffersOnlyTheAuthorsActions(t *testing.T) {
	t.Parallel()
	state := transition.ReportState{Status: api.ReportStatusSubmitted, IsMerged: true}

	actual := transition.ListReportActions(state, transition.Author|transition.Supervisor, now)

	assert.Equal(t, actions{api.ReportActionWithdraw}, actual)
}
