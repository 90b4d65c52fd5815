CREATE TABLE api_keys (
    id           uuid PRIMARY KEY,
    name         text NOT NULL,
    -- The SHA-256 of the key. The key itself is shown once and never stored.
    key_hash     bytea NOT NULL UNIQUE,
    key_prefix   text NOT NULL,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz,
    revoked_at   timestamptz,
    -- The number of reports that the key has submitted in the window of the hourly limit.
    submission_count  integer NOT NULL DEFAULT 0,
    window_started_at timestamptz
);
