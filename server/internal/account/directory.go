package account

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/contact"
	"saaf.app/server/internal/database"
)

// ListUsers returns one page of the accounts that match the filters, newest first.
func (s *Service) ListUsers(ctx context.Context, params api.ListUsersParams) (api.UserPage, error) {
	var result api.UserPage
	page, err := database.ParsePage[database.TimeKey](params.Cursor, params.Limit)
	if err != nil {
		return result, err
	}
	conditions := buildUserConditions(params)
	result.TotalCount, err = database.CountRows(ctx, s.DB, "users", conditions)
	if err != nil {
		return result, fmt.Errorf("count users: %w", err)
	}

	if page.After != nil {
		conditions.Add("(created_at, id) < (%s, %s)", page.After.Time, page.After.ID)
	}
	query := `SELECT ` + userColumns + ` FROM users WHERE ` + conditions.SQL() + `
		ORDER BY created_at DESC, id DESC LIMIT ` + conditions.Bind(page.QueryLimit())
	users, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByName[api.User], query, conditions.Arguments...)
	if err != nil {
		return result, fmt.Errorf("list users: %w", err)
	}
	result.Items, result.NextCursor = database.TrimPage(page, users, func(user api.User) database.TimeKey {
		return database.TimeKey{Time: user.CreatedAt, ID: user.ID}
	})
	return result, nil
}

func buildUserConditions(params api.ListUsersParams) database.Conditions {
	var conditions database.Conditions
	conditions.Add("deletion_requested_at IS NULL")
	if params.Role != nil {
		conditions.Add("role = %s", *params.Role)
	}
	if params.ZoneID != nil {
		conditions.Add("id IN (SELECT user_id FROM user_zones WHERE zone_id = %s)", *params.ZoneID)
	}
	if params.Search != nil {
		search := strings.TrimSpace(*params.Search)
		if phone, err := contact.NormalizePhone(search); err == nil {
			search = phone
		}
		// The expression is that of users_search_index.
		conditions.Add("(display_name || ' ' || coalesce(phone, email, '')) ILIKE %s", database.BuildContainsPattern(search))
	}
	return conditions
}
