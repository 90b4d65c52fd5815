// Package httpapi connects the generated server interface to the features. Its middleware
// authenticates, authorizes and validates each request as the contract declares, so a handler
// only calls its feature and wraps the result.
package httpapi

import (
	"saaf.app/server/api"
	"saaf.app/server/internal/account"
	"saaf.app/server/internal/alert"
	"saaf.app/server/internal/analytics"
	"saaf.app/server/internal/apikey"
	"saaf.app/server/internal/area"
	"saaf.app/server/internal/citation"
	"saaf.app/server/internal/cleaning"
	"saaf.app/server/internal/clock"
	"saaf.app/server/internal/config"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/deletion"
	"saaf.app/server/internal/dispatch"
	"saaf.app/server/internal/duplicate"
	"saaf.app/server/internal/facility"
	"saaf.app/server/internal/helpcenter"
	"saaf.app/server/internal/importer"
	"saaf.app/server/internal/lifecycle"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/notification"
	"saaf.app/server/internal/report"
	"saaf.app/server/internal/schedule"
	"saaf.app/server/internal/setup"
	"saaf.app/server/internal/shift"
	"saaf.app/server/internal/task"
	"saaf.app/server/internal/zone"
)

var _ api.StrictServerInterface = (*Handler)(nil)

// Handler implements every operation of the contract.
type Handler struct {
	Config config.Config
	DB     *database.DB
	Clock  clock.Clock

	Accounts      *account.Service
	SignIn        *account.SignInService
	Deletions     *deletion.Service
	Imports       *importer.Service
	Notifications *notification.Service
	Media         *media.Service

	Reports    *report.Service
	Tasks      *task.Service
	Shifts     *shift.Service
	Lifecycle  *lifecycle.Service
	Dispatch   *dispatch.Service
	Duplicates *duplicate.Service
	Cleaning   *cleaning.Service

	Zones       *zone.Service
	Areas       *area.Service
	Citations   *citation.Service
	Facilities  *facility.Service
	Schedules   *schedule.Service
	HelpCenters *helpcenter.Service
	Alerts      *alert.Service
	APIKeys     *apikey.Service
	Setup       *setup.Service
	Analytics   *analytics.Service
}
