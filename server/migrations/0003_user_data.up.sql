ALTER TABLE users ADD COLUMN home_area_id uuid REFERENCES areas (id) ON DELETE SET NULL;

CREATE INDEX users_home_area_index ON users (home_area_id) WHERE home_area_id IS NOT NULL;

CREATE TABLE user_zones (
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    zone_id uuid NOT NULL REFERENCES zones (id) ON DELETE CASCADE,
    PRIMARY KEY (user_id, zone_id)
);

CREATE INDEX user_zones_zone_index ON user_zones (zone_id, user_id);

CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    action text NOT NULL,
    actor_id uuid REFERENCES users (id) ON DELETE SET NULL,
    target_id uuid,
    details jsonb NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX audit_entries_created_at_index ON audit_entries (created_at, id);
CREATE INDEX audit_entries_actor_index ON audit_entries (actor_id);

CREATE TABLE idempotent_responses (
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    key text NOT NULL,
    -- The method and path that first used the key.
    request_target text NOT NULL,
    status smallint NOT NULL,
    body bytea NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);

CREATE INDEX idempotent_responses_created_at_index ON idempotent_responses USING brin (created_at);

CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    kind text NOT NULL,
    params jsonb NOT NULL,
    -- Assigned when the recipient first reads the feed after the row has committed.
    feed_position bigint,
    created_at timestamptz NOT NULL,
    delivered_at timestamptz,
    read_at timestamptz
);

CREATE INDEX notifications_user_index ON notifications (user_id, created_at, id);
CREATE INDEX notifications_pending_index ON notifications (created_at) WHERE delivered_at IS NULL;

CREATE SEQUENCE notification_feed_positions OWNED BY notifications.feed_position;
