package app

import (
	"cmp"

	"saaf.app/server/internal/alert"
	"saaf.app/server/internal/apikey"
	"saaf.app/server/internal/area"
	"saaf.app/server/internal/citation"
	"saaf.app/server/internal/facility"
	"saaf.app/server/internal/helpcenter"
	"saaf.app/server/internal/open311"
	"saaf.app/server/internal/schedule"
	"saaf.app/server/internal/setup"
	"saaf.app/server/internal/sms"
	"saaf.app/server/internal/zone"
)

// connectCityServices builds the features that hold the city's reference data, and the alerts.
func (s *Services) connectCityServices(dependencies Dependencies) {
	db, clock, publicURL := s.DB, s.Clock, s.Config.PublicURL
	smsGateway := cmp.Or[sms.Gateway](dependencies.SMS, sms.UnconfiguredGateway{})

	s.Zones = &zone.Service{DB: db, Clock: clock}
	s.Areas = &area.Service{DB: db, Clock: clock}
	s.Citations = &citation.Service{DB: db, Clock: clock}
	s.Facilities = &facility.Service{
		DB: db, Clock: clock, Signer: s.Media.Signer, PublicURL: publicURL,
		OnDirty: s.Cleaning.HandleDirtyFacility,
	}
	s.Schedules = &schedule.Service{DB: db, Clock: clock, PublicURL: publicURL}
	s.HelpCenters = &helpcenter.Service{DB: db, Clock: clock, SMS: smsGateway}
	s.Alerts = &alert.Service{
		DB: db, Clock: clock, Queue: dependencies.Queue, SMS: smsGateway, Broker: s.Broker, Notifications: s.Notifications,
	}
	s.Setup = &setup.Service{DB: db}
	s.APIKeys = &apikey.Service{DB: db, Clock: clock}
	s.Open311 = &open311.Service{
		DB: db, Clock: clock, Signer: s.Media.Signer, PublicURL: publicURL, SupportEmail: s.Config.SupportEmail,
		Authenticate: s.APIKeys.Authenticate, ChargeSubmission: s.APIKeys.ChargeSubmission,
		SubmitReport: s.Lifecycle.SubmitExternalReport,
	}
}
