package seed

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"saaf.app/server/internal/database"
)

// noAuthor is the author of every report except the test citizen's, which have photos of their own.
// The others share photos, which the deletion of an author would delete for all of them.
var noAuthor uuid.NullUUID

// history builds the rows of one report. Each step happens a delay after the previous
// one. A step that would happen after now is dropped, which leaves recent reports open.
type history struct {
	generator *generator
	site      site
	category  string
	photos    photoPair
	authorID  uuid.NullUUID
	at        time.Time

	report row
	tasks  []row
	events []row
}

func (g *generator) submitReport(s site, category string, authorID uuid.NullUUID, createdAt time.Time) *history {
	photos := pickItem(g.random, g.photos[category][1:])
	if authorID != noAuthor {
		photos = g.photos[category][0]
	}
	h := &history{generator: g, site: s, category: category, photos: photos, authorID: authorID, at: createdAt}
	h.report = row{
		"id": database.NewID(), "zone_id": s.zoneID, "lat": s.lat, "lon": s.lon, "address": s.address,
		"author_id": authorID, "category": category, "photo_ids": []uuid.UUID{photos.beforeID},
		"description": pickItem(g.random, textsByCategory[category].descriptions),
		"created_at":  createdAt, "sla_hours": s.slaHours, "due_at": createdAt.Add(time.Duration(s.slaHours) * time.Hour),
		"reopen_count": 0, "affected_count": 0, "is_blocked": false,
	}
	return h.applyStep(0, change{action: "submit", status: "submitted", byUserID: authorID})
}

// change describes a step: its event, and the columns that it sets.
type change struct {
	action, status string
	byUserID       uuid.NullUUID
	report, event  row
	// newTask starts a task; task updates the latest one.
	newTask, task row
}

func (h *history) applyStep(delay time.Duration, c change) *history {
	h.at = h.at.Add(delay)
	if h.at.After(h.generator.now) {
		return h
	}
	event := row{
		"id": database.NewID(), "report_id": h.report["id"], "action": c.action, "at": h.at,
		"from_status": h.report["status"], "to_status": c.status, "by_user_id": c.byUserID,
	}
	maps.Copy(event, c.event)
	h.events = append(h.events, event)
	maps.Copy(h.report, c.report)
	h.report["status"], h.report["updated_at"] = c.status, h.at
	if c.newTask != nil {
		h.tasks = append(h.tasks, c.newTask)
	}
	if c.task != nil {
		maps.Copy(h.tasks[len(h.tasks)-1], c.task)
	}
	return h
}

func (h *history) getWorkerID() uuid.NullUUID {
	if len(h.tasks) == 0 {
		return uuid.NullUUID{}
	}
	return h.tasks[len(h.tasks)-1]["worker_id"].(uuid.NullUUID)
}

// assign creates an open task if workerID is NULL.
func (h *history) assign(delay time.Duration, workerID uuid.NullUUID) *history {
	action, taskStatus, taskID := "assign", "accepted", database.NewID()
	if h.report["status"] == "assigned" {
		action = "reassign"
	}
	if !workerID.Valid {
		taskStatus = "open"
	}
	return h.applyStep(delay, change{
		action: action, status: "assigned", byUserID: h.generator.users.getID(supervisorEmail),
		report: row{"task_id": taskID, "assigned_at": h.at.Add(delay), "is_blocked": false},
		event:  row{"worker_id": workerID},
		newTask: row{
			"id": taskID, "report_id": h.report["id"], "zone_id": h.site.zoneID, "worker_id": workerID,
			"status": taskStatus, "created_at": h.at.Add(delay), "is_location_mocked": false,
		},
	})
}

func (h *history) start(delay time.Duration) *history {
	fix := h.generator.pickPosition(h.site.position, 10)
	return h.applyStep(delay, change{
		action: "start", status: "in_progress", byUserID: h.getWorkerID(), event: row{"worker_id": h.getWorkerID()},
		task: row{
			"status": "started", "started_at": h.at.Add(delay), "start_lat": fix.lat, "start_lon": fix.lon,
			"before_photo_id": h.photos.beforeID,
		},
	})
}

// complete puts the report in the Review queue if reviewReasons is not empty.
func (h *history) complete(delay time.Duration, reviewReasons ...string) *history {
	fix, note := h.generator.pickPosition(h.site.position, 10), textsByCategory[h.category].completionNote
	if slices.Contains(reviewReasons, "far_from_task") {
		fix = fix.offset(310, 120)
	}
	return h.applyStep(delay, change{
		action: "complete", status: "resolved", byUserID: h.getWorkerID(),
		report: row{"resolved_at": h.at.Add(delay), "review_reasons": reviewReasons},
		event:  row{"worker_id": h.getWorkerID(), "note": note},
		task: row{
			"status": "done", "ended_at": h.at.Add(delay), "end_lat": fix.lat, "end_lon": fix.lon, "note": note,
			"after_photo_id": h.photos.afterID, "is_location_mocked": slices.Contains(reviewReasons, "mocked_location"),
		},
	})
}

func (h *history) block(delay time.Duration) *history {
	reason := pickItem(h.generator.random, slices.Sorted(maps.Keys(blockNotesByReason)))
	note := blockNotesByReason[reason]
	return h.applyStep(delay, change{
		action: "block", status: "assigned", byUserID: h.getWorkerID(), report: row{"is_blocked": true},
		event: row{"worker_id": h.getWorkerID(), "block_reason": reason, "note": note},
		task:  row{"status": "blocked", "ended_at": h.at.Add(delay), "block_reason": reason, "note": note},
	})
}

func (h *history) confirm(delay time.Duration) *history {
	return h.applyStep(delay, change{
		action: "confirm", status: "resolved", byUserID: h.authorID,
		report: row{"confirmed_at": h.at.Add(delay)}, task: row{"outcome": "confirmed"},
	})
}

func (h *history) reopen(delay time.Duration) *history {
	return h.applyStep(delay, change{
		action: "reopen", status: "submitted", byUserID: h.authorID,
		report: row{"reopen_count": h.report["reopen_count"].(int) + 1, "resolved_at": nil, "task_id": nil, "assigned_at": nil},
		event:  row{"note": "Only half of it was done."}, task: row{"outcome": "reopened"},
	})
}

func (h *history) reject(delay time.Duration) *history {
	reason := pickItem(h.generator.random, rejectReasons)
	return h.applyStep(delay, change{
		action: "reject", status: "rejected", byUserID: h.generator.users.getID(supervisorEmail),
		report: row{"rejected_at": h.at.Add(delay), "reject_reason": reason}, event: row{"note": reason},
	})
}

func (h *history) withdraw(delay time.Duration) *history {
	return h.applyStep(delay, change{action: "withdraw", status: "withdrawn", byUserID: h.authorID})
}
