package notification

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"saaf.app/server/api"
	"saaf.app/server/internal/database"
)

const notificationColumns = "id, kind, params, created_at, read_at"

// List returns one page of the user's notifications, newest first.
func (s *Service) List(
	ctx context.Context, userID uuid.UUID, params api.ListNotificationsParams,
) (api.NotificationPage, error) {
	var result api.NotificationPage
	page, err := database.ParsePage[database.TimeKey](params.Cursor, params.Limit)
	if err != nil {
		return result, err
	}
	var conditions database.Conditions
	conditions.Add("user_id = %s", userID)
	if page.After != nil {
		conditions.Add("(created_at, id) < (%s, %s)", page.After.Time, page.After.ID)
	}
	query := `SELECT ` + notificationColumns + ` FROM notifications WHERE ` + conditions.SQL() + `
		ORDER BY created_at DESC, id DESC LIMIT ` + conditions.Bind(page.QueryLimit())
	rows, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByName[api.Notification], query, conditions.Arguments...)
	if err != nil {
		return result, fmt.Errorf("list notifications: %w", err)
	}
	result.Items, result.NextCursor = database.TrimPage(page, rows, func(row api.Notification) database.TimeKey {
		return database.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	err = s.DB.QueryRow(ctx, `SELECT count(*) FROM notifications WHERE user_id = $1 AND read_at IS NULL`,
		userID).Scan(&result.UnreadCount)
	if err != nil {
		return result, fmt.Errorf("count unread notifications: %w", err)
	}
	return result, nil
}

// GetFeed returns the user's unread notifications after a feed position, oldest first.
func (s *Service) GetFeed(
	ctx context.Context, userID uuid.UUID, params api.GetNotificationFeedParams,
) (api.NotificationFeed, error) {
	feed := api.NotificationFeed{Items: []api.Notification{}}
	if params.After != nil {
		feed.Position = *params.After
	}
	page, err := database.ParsePage[int64](nil, params.Limit)
	if err != nil {
		return feed, err
	}
	if err := s.assignFeedPositions(ctx, userID); err != nil {
		return feed, fmt.Errorf("assign feed positions: %w", err)
	}

	type feedRow struct {
		api.Notification

		FeedPosition int64
	}
	rows, err := database.CollectRows(ctx, s.DB, pgx.RowToStructByName[feedRow], `
		SELECT `+notificationColumns+`, feed_position FROM notifications
		WHERE user_id = $1 AND feed_position > $2 AND read_at IS NULL
		ORDER BY feed_position LIMIT $3`,
		userID, feed.Position, page.QueryLimit())
	if err != nil {
		return feed, fmt.Errorf("read notification feed: %w", err)
	}
	feed.HasMore = len(rows) > page.Size
	for _, row := range rows[:min(len(rows), page.Size)] {
		feed.Items = append(feed.Items, row.Notification)
		feed.Position = row.FeedPosition
	}
	return feed, nil
}

// assignFeedPositions numbers committed rows under a lock per user. A number taken at insertion
// would let a client's position pass a row whose transaction commits later.
func (s *Service) assignFeedPositions(ctx context.Context, userID uuid.UUID) error {
	return s.DB.InTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		if err := database.LockName(ctx, tx, "notification feed "+userID.String()); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			WITH numbered AS (
				SELECT id, nextval('notification_feed_positions') AS feed_position FROM notifications
				WHERE user_id = $1 AND feed_position IS NULL AND read_at IS NULL
				ORDER BY created_at, id
			)
			UPDATE notifications SET feed_position = numbered.feed_position
			FROM numbered WHERE notifications.id = numbered.id`, userID)
		return err
	})
}

// MarkRead marks the selected notifications of the user as read.
func (s *Service) MarkRead(ctx context.Context, userID uuid.UUID, selection api.NotificationSelection) error {
	_, err := s.DB.Exec(ctx, `
		UPDATE notifications SET read_at = $2
		WHERE user_id = $1 AND read_at IS NULL AND ($3::uuid[] IS NULL OR id = ANY ($3))`,
		userID, s.Clock.Now(), selection.Ids)
	if err != nil {
		return fmt.Errorf("mark notifications read: %w", err)
	}
	return nil
}
