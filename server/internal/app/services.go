package app

import (
	"net/http"
	"slices"

	"saaf.app/server/internal/account"
	"saaf.app/server/internal/analytics"
	"saaf.app/server/internal/auth"
	"saaf.app/server/internal/config"
	"saaf.app/server/internal/database"
	"saaf.app/server/internal/deletion"
	"saaf.app/server/internal/escalation"
	"saaf.app/server/internal/facility"
	"saaf.app/server/internal/httpapi"
	"saaf.app/server/internal/idempotency"
	"saaf.app/server/internal/importer"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/live"
	"saaf.app/server/internal/media"
	"saaf.app/server/internal/notification"
	"saaf.app/server/internal/open311"
	"saaf.app/server/internal/privacy"
	"saaf.app/server/internal/schedule"
	"saaf.app/server/internal/verification"
)

// Services holds the connected features of one server.
type Services struct {
	*httpapi.Handler

	Sessions  *auth.Sessions
	Broker    *live.Broker
	Responses *idempotency.Store
	Open311   *open311.Service

	Verification *verification.Service
	Escalation   *escalation.Service
}

// NewServices connects the features to each other and to the dependencies.
func NewServices(config config.Config, db *database.DB, dependencies Dependencies) *Services {
	clock, queue := dependencies.Clock, dependencies.Queue
	s := &Services{
		Handler:   &httpapi.Handler{Config: config, DB: db, Clock: clock},
		Sessions:  &auth.Sessions{DB: db, Clock: clock, SigningKey: config.DeriveKey("session")},
		Broker:    live.NewBroker(db),
		Responses: &idempotency.Store{DB: db, Clock: clock},
	}
	s.Notifications = &notification.Service{
		DB: db, Clock: clock, Queue: queue,
		PushGateways: append([]notification.PushGateway{s.Broker}, dependencies.PushGateways...),
	}
	s.Media = &media.Service{
		DB: db, Clock: clock, Store: dependencies.MediaStore,
		Signer: &media.Signer{PublicURL: config.PublicURL, Key: config.DeriveKey("media"), Clock: clock},
	}
	s.SignIn = &account.SignInService{
		DB: db, Clock: clock, Sessions: s.Sessions, Limits: config.OTP, HashKey: config.DeriveKey("otp"),
		SMS: dependencies.SMS, Mail: dependencies.Mail, UnlimitedDestinations: dependencies.UnlimitedDestinations,
	}
	s.connectReportServices(queue)
	s.Accounts = &account.Service{DB: db, Clock: clock, Broker: s.Broker, ReleaseWorkerTasks: s.Lifecycle.ReleaseWorkerTasks}
	s.Deletions = &deletion.Service{DB: db, Clock: clock, Queue: queue, Broker: s.Broker, Lifecycle: s.Lifecycle}
	s.connectCityServices(dependencies)
	s.Imports = &importer.Service{DB: db, Clock: clock, Accounts: s.Accounts}
	s.Analytics = &analytics.Service{DB: db, Clock: clock}
	return s
}

// ListJobs returns every job definition.
func (s *Services) ListJobs() []jobs.Definition {
	return slices.Concat(
		s.Responses.ListJobs(),
		s.Notifications.ListJobs(),
		s.SignIn.ListJobs(),
		s.Deletions.ListJobs(),
		s.Imports.ListJobs(),
		s.Analytics.ListJobs(),
		s.Alerts.ListJobs(), s.Facilities.ListJobs(),
		s.Media.ListJobs(),
		s.Shifts.ListJobs(),
		s.Dispatch.ListJobs(),
		s.Verification.ListJobs(),
		s.Escalation.ListJobs(),
	)
}

// listRoutes returns the handlers outside the contract, by chi pattern.
func (s *Services) listRoutes() map[string]http.Handler {
	pages := &privacy.Pages{SignIn: s.SignIn, Deletions: s.Deletions, SupportEmail: s.Config.SupportEmail}
	return map[string]http.Handler{
		"GET /privacy":                http.HandlerFunc(pages.ServeNotice),
		"GET /privacy.css":            http.HandlerFunc(pages.ServeStylesheet),
		"GET /delete-account":         http.HandlerFunc(pages.ServeDeletionForm),
		"POST /delete-account":        http.HandlerFunc(pages.SubmitDeletionForm),
		facility.PublicPagePath + "*": http.HandlerFunc(s.Facilities.ServePublicPage),
		schedule.CalendarPath + "*":   http.HandlerFunc(s.Schedules.ServeCalendar),
		open311.BasePath + "*":        s.Open311.NewHandler(),
	}
}
