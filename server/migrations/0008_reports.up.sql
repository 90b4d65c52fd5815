CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE SEQUENCE report_reference_sequence MAXVALUE 1073741823;

-- Six characters of Crockford's base 32. Multiplication by an odd number is a
-- bijection modulo 2^30, so references are unique without looking sequential.
CREATE FUNCTION generate_report_reference() RETURNS text LANGUAGE plpgsql AS $$
DECLARE
    remainder bigint := nextval('report_reference_sequence') * 663608943 % 1073741824;
    reference text := '';
BEGIN
    FOR digit_index IN 1..6 LOOP
        reference := substr('0123456789ABCDEFGHJKMNPQRSTVWXYZ', (remainder % 32)::integer + 1, 1) || reference;
        remainder := remainder / 32;
    END LOOP;
    RETURN reference;
END
$$;

-- The words of an address, split at ASCII punctuation, and their prefixes of up to 6 characters.
-- internal/reportfilter splits a search in the same way.
CREATE FUNCTION list_search_terms(address text) RETURNS tsvector LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
    terms text[] := tsvector_to_array(to_tsvector('simple', regexp_replace(address, '[!-/:-@[-`{-~]', ' ', 'g')));
    word text;
BEGIN
    FOREACH word IN ARRAY terms LOOP
        terms := terms || ARRAY[left(word, 1), left(word, 2), left(word, 3), left(word, 4), left(word, 5), left(word, 6)];
    END LOOP;
    RETURN array_to_tsvector(terms);
END
$$;

CREATE TABLE reports (
    id                 uuid PRIMARY KEY,
    zone_id            uuid NOT NULL REFERENCES zones,
    created_at         timestamptz NOT NULL,
    updated_at         timestamptz NOT NULL,
    -- created_at plus sla_hours.
    due_at             timestamptz NOT NULL,
    lat                double precision NOT NULL,
    lon                double precision NOT NULL,
    -- The heatmap cell: a grid of 0.001 degrees, about 110 m.
    cell_x             integer NOT NULL GENERATED ALWAYS AS (floor(lon * 1000)) STORED,
    cell_y             integer NOT NULL GENERATED ALWAYS AS (floor(lat * 1000)) STORED,
    sla_hours          integer NOT NULL,
    reopen_count       integer NOT NULL DEFAULT 0,
    -- The number of followers and merged reports.
    affected_count     integer NOT NULL DEFAULT 0,
    -- True while the latest task is blocked.
    is_blocked         boolean NOT NULL DEFAULT false,
    status             text NOT NULL CHECK (status IN
        ('submitted', 'assigned', 'in_progress', 'resolved', 'rejected', 'withdrawn')),
    category           text NOT NULL CHECK (category IN
        ('garbage_pile', 'overflowing_bin', 'dirty_toilet', 'water_leak', 'blocked_drain', 'other')),
    reference          text NOT NULL UNIQUE DEFAULT generate_report_reference(),
    address            text NOT NULL,
    source             text NOT NULL DEFAULT 'citizen' CHECK (source IN ('citizen', 'system', 'open311')),
    author_id          uuid REFERENCES users ON DELETE SET NULL,
    -- The Idempotency-Key of the submission, by which the app matches its queued copy.
    client_id          text,
    facility_id        uuid REFERENCES facilities ON DELETE SET NULL,
    -- A merged report mirrors the status of this report. Lists and metrics skip it.
    merged_into_id     uuid REFERENCES reports,
    -- The latest task; NULL before assignment and after a reopen.
    task_id            uuid,
    assigned_at        timestamptz,
    resolved_at        timestamptz,
    resolution_seconds integer GENERATED ALWAYS AS (ceil(extract(epoch FROM resolved_at - created_at))) STORED,
    rejected_at        timestamptz,
    confirmed_at       timestamptz,
    reject_reason      text,
    -- Not NULL while the report is in the Review queue.
    review_reasons     text[],
    description        text NOT NULL DEFAULT '',
    photo_ids          uuid[] NOT NULL DEFAULT '{}',
    voice_id           uuid,
    search_terms       tsvector NOT NULL GENERATED ALWAYS AS (list_search_terms(address)) STORED
);

-- The included columns let the complaints table filter and count without reading rows.
CREATE INDEX reports_created_index ON reports (created_at, id) INCLUDE (zone_id, status, category)
    WHERE merged_into_id IS NULL;
CREATE INDEX reports_zone_index ON reports (zone_id, created_at, id) INCLUDE (status, category, merged_into_id);
CREATE INDEX reports_status_index ON reports (status, category, zone_id)
    INCLUDE (created_at, id, due_at, is_blocked, reopen_count)
    WHERE merged_into_id IS NULL;
CREATE INDEX reports_unresolved_index ON reports (zone_id, created_at, id)
    INCLUDE (status, category, due_at, is_blocked, reopen_count)
    WHERE merged_into_id IS NULL AND status IN ('submitted', 'assigned', 'in_progress');
CREATE INDEX reports_unresolved_created_index ON reports (created_at, id)
    INCLUDE (zone_id, status, category, due_at, is_blocked, reopen_count)
    WHERE merged_into_id IS NULL AND status IN ('submitted', 'assigned', 'in_progress');
CREATE INDEX reports_cell_index ON reports (cell_x, cell_y) INCLUDE (lat, lon, created_at, id, zone_id, status, category)
    WHERE merged_into_id IS NULL;
-- Every search reads the whole pending list, so it is kept at a sixteenth of the default size.
CREATE INDEX reports_search_index ON reports USING gin (search_terms, zone_id) WITH (gin_pending_list_limit = 256);
CREATE INDEX reports_review_index ON reports (created_at, id) WHERE review_reasons IS NOT NULL;
CREATE INDEX reports_author_index ON reports (author_id, created_at, id) WHERE author_id IS NOT NULL;
CREATE INDEX reports_merged_index ON reports (merged_into_id) WHERE merged_into_id IS NOT NULL;
CREATE INDEX reports_facility_index ON reports (facility_id) WHERE facility_id IS NOT NULL;

CREATE TABLE tasks (
    id                      uuid PRIMARY KEY,
    report_id               uuid NOT NULL REFERENCES reports,
    zone_id                 uuid NOT NULL REFERENCES zones,
    worker_id               uuid REFERENCES users ON DELETE SET NULL,
    status                  text NOT NULL CHECK (status IN
        ('open', 'accepted', 'started', 'done', 'blocked', 'cancelled')),
    is_automatic            boolean NOT NULL DEFAULT false,
    created_at              timestamptz NOT NULL,
    -- Set for an accepted task in a zone with automatic assignment.
    start_deadline          timestamptz,
    started_at              timestamptz,
    start_lat               double precision,
    start_lon               double precision,
    -- When the task became done, blocked or cancelled.
    ended_at                timestamptz,
    end_lat                 double precision,
    end_lon                 double precision,
    end_distance_meters     integer,
    is_location_mocked      boolean NOT NULL DEFAULT false,
    before_photo_id         uuid,
    after_photo_id          uuid,
    -- Photos of updates that arrived after the worker had lost the task.
    late_photo_ids          uuid[] NOT NULL DEFAULT '{}',
    note                    text,
    block_reason            text CHECK (block_reason IN
        ('no_access', 'needs_equipment', 'needs_more_workers', 'unsafe', 'not_found', 'other')),
    is_verification_pending boolean NOT NULL DEFAULT false,
    -- The author's answer to "Is it clean now?" for a done task.
    outcome                 text CHECK (outcome IN ('confirmed', 'reopened'))
);

CREATE INDEX tasks_report_index ON tasks (report_id);
CREATE UNIQUE INDEX tasks_active_index ON tasks (report_id) WHERE status IN ('open', 'accepted', 'started');
CREATE INDEX tasks_open_index ON tasks (zone_id) WHERE status = 'open';
CREATE INDEX tasks_worker_index ON tasks (worker_id, ended_at);
CREATE INDEX tasks_verification_index ON tasks (ended_at) WHERE is_verification_pending;

-- The workers who lost a task because they did not start it in time.
CREATE TABLE task_releases (
    task_id     uuid NOT NULL REFERENCES tasks,
    worker_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    released_at timestamptz NOT NULL,
    PRIMARY KEY (task_id, worker_id)
);

CREATE INDEX task_releases_worker_index ON task_releases (worker_id);

CREATE TABLE status_events (
    id           uuid NOT NULL,
    -- The order of commits within a report; an offline capture time can precede an earlier event.
    position     bigint GENERATED BY DEFAULT AS IDENTITY,
    report_id    uuid NOT NULL REFERENCES reports,
    action       text NOT NULL,
    from_status  text,
    to_status    text NOT NULL,
    by_user_id   uuid REFERENCES users ON DELETE SET NULL,
    worker_id    uuid REFERENCES users ON DELETE SET NULL,
    at           timestamptz NOT NULL,
    note         text,
    block_reason text,
    PRIMARY KEY (report_id, position)
);

CREATE INDEX status_events_user_index ON status_events (by_user_id) WHERE by_user_id IS NOT NULL;
CREATE INDEX status_events_worker_index ON status_events (worker_id) WHERE worker_id IS NOT NULL;

CREATE TABLE report_followers (
    report_id  uuid NOT NULL REFERENCES reports,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (report_id, user_id)
);

CREATE INDEX report_followers_user_index ON report_followers (user_id);

-- One row per notification sent. subject_id is a report or an alert.
CREATE TABLE escalations (
    subject_id uuid NOT NULL,
    reason     text NOT NULL CHECK (reason IN ('overdue', 'reopened', 'unacknowledged')),
    level      text NOT NULL CHECK (level IN ('supervisor', 'admin')),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (subject_id, reason, level)
);
