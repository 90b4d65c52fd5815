package seed

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/internal/database"
)

const (
	citizenEmail    = "citizen@example.test"
	workerEmail     = "worker@example.test"
	supervisorEmail = "supervisor@example.test"
	adminEmail      = "admin@example.test"

	workersPerZone = 6
	citizenCount   = 300
)

var (
	givenNames = strings.Fields(`Sunita Imran Lakshmi Suresh Farida Manoj Rekha Joseph Kavita Harpreet Geeta Anil
		Shabana Vijay Savita Prakash Mary Dinesh Pooja Salim Usha Ganesh Nirmala`)
	familyNames = strings.Fields(`Patil Shaikh Nair Yadav Das Kamble Singh Reddy Thomas Verma Jadhav Ansari Pawar
		Gupta Mondal Naidu Joshi Rao Khan`)
)

func (g *generator) createUsers(ctx context.Context) error {
	zoneIDs, err := database.CollectRows(ctx, g.tx, pgx.RowTo[uuid.UUID], `SELECT id FROM zones ORDER BY id`)
	if err != nil {
		return fmt.Errorf("list zones: %w", err)
	}
	var batch pgx.Batch
	homeAreaID := listAreas()[0].id
	addUser := func(role, displayName, email string, zoneIDs ...uuid.UUID) {
		batch.Queue(`
			WITH saved AS (
				INSERT INTO users (id, role, display_name, email, home_area_id, created_at) VALUES ($1, $2, $3, $4, $5, $6)
				ON CONFLICT (email) DO UPDATE SET display_name = $3, home_area_id = $5
				RETURNING id
			)
			INSERT INTO user_zones (user_id, zone_id) SELECT id, unnest($7::uuid[]) FROM saved`,
			database.NewID(), role, displayName, email, homeAreaID, g.since, zoneIDs)
	}
	// The two lists have coprime lengths, so the names are unique.
	addGeneratedUser := func(role string, zoneIDs ...uuid.UUID) {
		name := givenNames[batch.Len()%len(givenNames)] + " " + familyNames[batch.Len()%len(familyNames)]
		addUser(role, name, strings.ToLower(strings.ReplaceAll(name, " ", "."))+"@example.test", zoneIDs...)
	}

	for range citizenCount {
		addGeneratedUser("citizen")
	}
	for _, zoneID := range zoneIDs {
		for range workersPerZone {
			addGeneratedUser("worker", zoneID)
		}
		addGeneratedUser("supervisor", zoneID)
	}
	addUser("citizen", "Asha Deshmukh", citizenEmail)
	addUser("worker", "Ramesh Kumar", workerEmail, zoneIDs[0])
	addUser("supervisor", "Meera Iyer", supervisorEmail, zoneIDs...)
	addUser("admin", "Arjun Mehta", adminEmail)
	return g.tx.SendBatch(ctx, &batch).Close()
}

// userDirectory lists the active demo accounts. The test logins are not among citizenIDs and workerIDs.
type userDirectory struct {
	idsByEmail      map[string]uuid.UUID
	citizenIDs      []uuid.UUID
	workerIDs       []uuid.UUID
	workerIDsByZone map[uuid.UUID][]uuid.UUID
}

// getID returns a NULL id if a developer has deleted the account.
func (d userDirectory) getID(email string) uuid.NullUUID {
	id, exists := d.idsByEmail[email]
	return uuid.NullUUID{UUID: id, Valid: exists}
}

func (g *generator) loadUsers(ctx context.Context) error {
	rows, err := g.tx.Query(ctx, `
		SELECT u.id, u.email, u.role, z.zone_id
		FROM users u LEFT JOIN user_zones z ON z.user_id = u.id AND u.role = 'worker'
		WHERE u.is_active AND u.email LIKE '%@example.test'
		ORDER BY u.id`)
	if err != nil {
		return fmt.Errorf("list users: %w", err)
	}
	g.users = userDirectory{idsByEmail: map[string]uuid.UUID{}, workerIDsByZone: map[uuid.UUID][]uuid.UUID{}}
	var id uuid.UUID
	var zoneID uuid.NullUUID
	var email, role string
	_, err = pgx.ForEachRow(rows, []any{&id, &email, &role, &zoneID}, func() error {
		_, isListed := g.users.idsByEmail[email]
		g.users.idsByEmail[email] = id
		switch {
		case isListed || email == citizenEmail || email == workerEmail:
		case role == "citizen":
			g.users.citizenIDs = append(g.users.citizenIDs, id)
		case zoneID.Valid:
			g.users.workerIDs = append(g.users.workerIDs, id)
			g.users.workerIDsByZone[zoneID.UUID] = append(g.users.workerIDsByZone[zoneID.UUID], id)
		}
		return nil
	})
	return err
}

func (g *generator) pickUser(ids []uuid.UUID) uuid.NullUUID {
	if len(ids) == 0 {
		return uuid.NullUUID{}
	}
	return uuid.NullUUID{UUID: pickItem(g.random, ids), Valid: true}
}
