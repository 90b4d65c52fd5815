package app

import (
	"saaf.app/server/internal/cleaning"
	"saaf.app/server/internal/dispatch"
	"saaf.app/server/internal/duplicate"
	"saaf.app/server/internal/escalation"
	"saaf.app/server/internal/jobs"
	"saaf.app/server/internal/lifecycle"
	"saaf.app/server/internal/report"
	"saaf.app/server/internal/shift"
	"saaf.app/server/internal/task"
	"saaf.app/server/internal/verification"
)

// connectReportServices builds the features that take a report from submission to resolution.
func (s *Services) connectReportServices(queue jobs.Queue) {
	db, clock := s.DB, s.Clock
	s.Reports = &report.Service{DB: db, Clock: clock, Signer: s.Media.Signer}
	s.Tasks = &task.Service{DB: db, Signer: s.Media.Signer}
	s.Shifts = &shift.Service{DB: db, Clock: clock}
	s.Lifecycle = &lifecycle.Service{DB: db, Clock: clock, Queue: queue, Broker: s.Broker, Notifications: s.Notifications}
	s.Dispatch = &dispatch.Service{DB: db, Clock: clock, Lifecycle: s.Lifecycle}
	s.Duplicates = &duplicate.Service{DB: db, Clock: clock, Lifecycle: s.Lifecycle, Reports: s.Reports}
	s.Cleaning = &cleaning.Service{DB: db, Lifecycle: s.Lifecycle, Notifications: s.Notifications}
	s.Verification = &verification.Service{DB: db, Media: s.Media, Lifecycle: s.Lifecycle}
	s.Escalation = &escalation.Service{DB: db, Clock: clock, Notifications: s.Notifications}
}
