package apitest

import (
	"fmt"
	"testing"

	"github.com/google/uuid"

	"saaf.app/server/api"
	"saaf.app/server/internal/geo"
)

// Ward is a server with one zone and a user of each role that works on a report.
type Ward struct {
	*Server

	ZoneID     uuid.UUID
	Citizen    *Client
	Worker     *Client
	Supervisor *Client
}

// NewWard starts a server whose zone surrounds CityCenter.
func NewWard(t testing.TB, options ...Option) *Ward {
	t.Helper()
	server := NewServer(t, options...)
	zoneID := server.CreateZone().ID
	return &Ward{
		Server:     server,
		ZoneID:     zoneID,
		Citizen:    server.CreateUser(api.RoleCitizen),
		Worker:     server.CreateUser(api.RoleWorker, zoneID),
		Supervisor: server.CreateUser(api.RoleSupervisor, zoneID),
	}
}

// CreateOtherZone creates a zone that none of the ward's staff belong to, and returns its center.
func (w *Ward) CreateOtherZone() (uuid.UUID, geo.Point) {
	center := OffsetPoint(CityCenter, 20_000, 0)
	return w.CreateSquareZone("North Ward", center, 1000).ID, center
}

// EnableAutomaticAssignment turns it on for the ward, whose start timeout is 2 hours.
func (w *Ward) EnableAutomaticAssignment(maxTasksPerWorker int) {
	w.Exec(`UPDATE zones SET auto_assign = true, max_tasks_per_worker = $2 WHERE id = $1`, w.ZoneID, maxTasksPerWorker)
}

// CreateAssignedReport returns the citizen's report at CityCenter, assigned to the worker.
func (w *Ward) CreateAssignedReport() api.Report {
	w.t.Helper()
	return w.Supervisor.AssignReport(w.Citizen.SubmitReport(CityCenter).ID, &w.Worker.ID)
}

// CreateStartedReport is CreateAssignedReport with the task started.
func (w *Ward) CreateStartedReport() api.Report {
	w.t.Helper()
	report := w.CreateAssignedReport()
	w.Worker.StartTask(report.Task.ID, CityCenter).RequireSuccess()
	return w.Supervisor.GetReport(report.ID)
}

// CreateResolvedReport returns the citizen's resolved report, as the supervisor sees it.
func (w *Ward) CreateResolvedReport() api.Report {
	w.t.Helper()
	return w.ResolveReport(w.Citizen.SubmitReport(CityCenter).ID)
}

// ResolveReport assigns a report to the worker, who starts and completes the task at its pin.
func (w *Ward) ResolveReport(id uuid.UUID) api.Report {
	w.t.Helper()
	report := w.Supervisor.AssignReport(id, &w.Worker.ID)
	pin := geo.Point{Lat: report.Lat, Lon: report.Lon}
	w.Worker.StartTask(report.Task.ID, pin).RequireSuccess()
	w.Worker.CompleteTask(report.Task.ID, pin).RequireSuccess()
	return w.Supervisor.GetReport(id)
}

// BuildReportInput returns a valid garbage report without media.
func BuildReportInput(pin geo.Point) api.ReportInput {
	return api.ReportInput{
		Category: api.ReportCategoryGarbagePile, Description: new("Garbage beside the bus stop"), Lat: pin.Lat, Lon: pin.Lon,
	}
}

// SubmitReport submits BuildReportInput(pin).
func (c *Client) SubmitReport(pin geo.Point) api.Report {
	c.server.t.Helper()
	return Decode[api.Report](c.Post("/reports", BuildReportInput(pin)))
}

// GetReport returns the report as the client sees it.
func (c *Client) GetReport(id uuid.UUID) api.Report {
	c.server.t.Helper()
	return Decode[api.Report](c.Get("/reports/" + id.String()))
}

// ListReportIDs returns the first page of the complaints table. query is empty or starts with "?".
func (c *Client) ListReportIDs(query string) []uuid.UUID {
	c.server.t.Helper()
	var ids []uuid.UUID
	for _, report := range Decode[api.ReportPage](c.Get("/reports" + query)).Items {
		ids = append(ids, report.ID)
	}
	return ids
}

// PostReportAction sends POST /reports/{id}/{action}.
func (c *Client) PostReportAction(id uuid.UUID, action string, body any) *Response {
	c.server.t.Helper()
	return c.Post(fmt.Sprintf("/reports/%s/%s", id, action), body)
}

// AssignReport assigns a report to the worker, or to any worker if workerID is nil.
func (c *Client) AssignReport(id uuid.UUID, workerID *uuid.UUID) api.Report {
	c.server.t.Helper()
	return Decode[api.Report](c.PostReportAction(id, "assign", api.AssignInput{WorkerID: workerID}))
}

// PostTaskAction sends POST /tasks/{id}/{action}.
func (c *Client) PostTaskAction(id uuid.UUID, action string, body any) *Response {
	c.server.t.Helper()
	return c.Post(fmt.Sprintf("/tasks/%s/%s", id, action), body)
}

// StartTask starts a task with a new photo that was taken at fix.
func (c *Client) StartTask(id uuid.UUID, fix geo.Point) *Response {
	c.server.t.Helper()
	return c.PostTaskAction(id, "start", api.StartTaskInput{BeforePhotoURL: c.UploadPhoto(), Lat: fix.Lat, Lon: fix.Lon})
}

// CompleteTask completes a task with a new photo that was taken at fix.
func (c *Client) CompleteTask(id uuid.UUID, fix geo.Point) *Response {
	c.server.t.Helper()
	return c.PostTaskAction(id, "complete", api.CompleteTaskInput{AfterPhotoURL: c.UploadPhoto(), Lat: &fix.Lat, Lon: &fix.Lon})
}

// StartShift starts a shift at fix.
func (c *Client) StartShift(fix geo.Point) api.Shift {
	c.server.t.Helper()
	return Decode[api.Shift](c.Post("/shifts/start", api.ShiftEventInput{Lat: fix.Lat, Lon: fix.Lon}))
}

// ListNotificationKinds returns the kinds of the client's notifications, oldest first.
func (c *Client) ListNotificationKinds() []api.NotificationKind {
	c.server.t.Helper()
	var kinds []api.NotificationKind
	for _, notification := range Decode[api.NotificationFeed](c.Get("/notifications/feed")).Items {
		kinds = append(kinds, notification.Kind)
	}
	return kinds
}
