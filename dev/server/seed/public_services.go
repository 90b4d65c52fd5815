package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"saaf.app/server/internal/database"
)

var (
	facilityCitationID   = deriveID("facility citation")
	scheduleCitationID   = deriveID("schedule citation")
	helpCenterCitationID = deriveID("help center citation")
)

func (g *generator) createCitations(ctx context.Context) error {
	citations := []row{
		{"id": facilityCitationID, "title": "Register of public conveniences (fictional)"},
		{"id": scheduleCitationID, "title": "Door-to-door collection timetable (fictional)"},
		{"id": helpCenterCitationID, "title": "Directory of ward help centers (fictional)"},
	}
	for index, citation := range citations {
		citation["issuer"] = "Sundarpur Municipal Corporation (fictional city)"
		citation["published_on"] = g.now.AddDate(0, -4-index, -9*index)
		citation["reference"] = fmt.Sprintf("Demo data, circular %d", 14+index)
	}
	return g.insertRows(ctx, "citations", citations)
}

var facilityKinds = []struct{ facilityType, label, hours string }{
	{"toilet", "Public Toilet", "5:00 am to 11:00 pm"},
	{"water_point", "Water Point", "Open 24 hours"},
	{"toilet", "Community Toilet", "Open 24 hours"},
	{"urinal", "Urinal", "Open 24 hours"},
	{"medical_booth", "First Aid Booth", "8:00 am to 8:00 pm"},
	{"helpdesk", "Helpdesk", "9:00 am to 6:00 pm"},
}

// An address already names the area, so a facility is named after a landmark. The
// length is coprime to that of facilityKinds, which makes the names vary.
var landmarks = []string{
	"Bus Stand", "Post Office", "Peepal Tree", "Cinema Lane", "Flower Market", "Water Tank", "Girls' School", "Town Hall",
	"Auto Stand", "Nehru Park", "Fish Market", "Stadium Gate", "Milk Dairy", "Court Road", "Temple Street", "Flyover",
	"Dispensary", "Cloth Market", "Banyan Square", "Metro Gate", "Old Well", "Book Market", "Police Chowki",
	"Grain Market", "Garden Gate", "Canal Bridge", "Idgah Road", "Church Road", "Playground",
}

var accessibilitySets = [][]string{
	{"wheelchair", "ramp", "female_attendant"}, {}, {"wheelchair", "ramp", "braille"}, {"ramp"}, {"wheelchair"},
}

func (g *generator) createFacilities(ctx context.Context) error {
	const centralAreaCount = 4
	var batch pgx.Batch
	for areaIndex, a := range listAreas() {
		for kindIndex, kind := range facilityKinds {
			if areaIndex >= centralAreaCount && kindIndex > 0 && g.hasChance(0.45) {
				continue
			}
			p := g.pickPosition(a.center, 170)
			name := landmarks[(areaIndex*len(facilityKinds)+kindIndex)%len(landmarks)] + " " + kind.label
			batch.Queue(`
				INSERT INTO facilities (id, type, name, lat, lon, zone_id, hours, accessibility, source_id)
				VALUES ($1, $2, $3, $4, $5, find_zone_id($4, $5), $6, $7, $8)`,
				database.NewID(), kind.facilityType, name, p.lat, p.lon, kind.hours,
				accessibilitySets[(areaIndex+kindIndex)%len(accessibilitySets)], facilityCitationID)
		}
	}
	return g.tx.SendBatch(ctx, &batch).Close()
}

func (g *generator) createSchedules(ctx context.Context) error {
	var slots []row
	for areaIndex, a := range listAreas() {
		addSlot := func(wasteType string, weekday time.Weekday, hour int, recurrence string, weeksOfMonth ...int) {
			slots = append(slots, row{
				"id": database.NewID(), "area_id": a.id, "waste_type": wasteType, "weekday": (int(weekday) + areaIndex) % 7,
				"start_time": time.Date(2000, 1, 1, hour, 30*(areaIndex%3), 0, 0, time.UTC),
				"recurrence": recurrence, "weeks_of_month": append([]int{}, weeksOfMonth...),
				"valid_from": g.since, "source_id": scheduleCitationID,
			})
		}
		for _, weekday := range []time.Weekday{time.Monday, time.Wednesday, time.Friday} {
			addSlot("wet", weekday, 7, "weekly")
		}
		addSlot("dry", time.Tuesday, 8, "weekly")
		addSlot("dry", time.Friday, 10, "weekly")
		addSlot("mixed", time.Sunday, 9, "every_other_week")
		addSlot("hazardous", time.Saturday, 11, "nth_weekday", 2, 4)
	}
	if err := g.insertRows(ctx, "collection_slots", slots); err != nil {
		return err
	}
	holiday := g.now.AddDate(0, 0, 7+int(time.Wednesday-g.now.Weekday()))
	return g.insertRows(ctx, "schedule_changes", []row{
		{"id": database.NewID(), "date": holiday, "moved_to": holiday.AddDate(0, 0, 1), "reason": "Sundarpur Foundation Day"},
	})
}

// formatFictionalPhone returns one of the 100 numbers of a range that is reserved for
// fiction, so that a call from a demo reaches nobody.
func formatFictionalPhone(index int) string {
	return fmt.Sprintf("+120255501%02d", index)
}

func (g *generator) createHelpCenters(ctx context.Context) error {
	var centers []row
	for index := 0; index < len(wards); index += 2 {
		p, number := wards[index].center.offset(-260, 340), formatFictionalPhone(index)
		centers = append(centers, row{
			"id": database.NewID(), "name": wards[index].name + " Help Center", "lat": p.lat, "lon": p.lon,
			"phone": number, "sms_number": number, "source_id": helpCenterCitationID,
		})
	}
	return g.insertRows(ctx, "help_centers", centers)
}
