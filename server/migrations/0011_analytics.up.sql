-- Counts of the reports that one zone received in one day or calendar month.
-- internal/analytics defines the encoding of the bytea columns.
CREATE TABLE report_rollups (
    start_date  date NOT NULL,
    -- Exclusive.
    end_date    date NOT NULL,
    zone_id     uuid NOT NULL,
    -- The empty string stands for all categories.
    category    text NOT NULL,
    -- The time zone of the dates.
    time_zone   text NOT NULL,
    -- No unresolved report becomes due between these instants. NULL is unbounded.
    valid_after timestamptz,
    valid_until timestamptz,
    counts      bytea NOT NULL,
    resolutions bytea NOT NULL,
    cells       bytea NOT NULL,
    workers     bytea NOT NULL,
    PRIMARY KEY (category, start_date, end_date, zone_id)
) WITH (toast_tuple_target = 8160);

-- The encoding is already compact, so compression would only cost time.
ALTER TABLE report_rollups
    ALTER COLUMN counts SET STORAGE EXTERNAL,
    ALTER COLUMN resolutions SET STORAGE EXTERNAL,
    ALTER COLUMN cells SET STORAGE EXTERNAL,
    ALTER COLUMN workers SET STORAGE EXTERNAL;

CREATE INDEX report_rollups_expiry_index ON report_rollups (valid_until) WHERE valid_until IS NOT NULL;

-- Each row marks as stale the rollups of a zone that cover report_created_at.
-- Writers only append, so they never wait for each other or for the refresh job.
CREATE TABLE report_changes (
    zone_id           uuid NOT NULL,
    report_created_at timestamptz NOT NULL
);

CREATE INDEX report_changes_index ON report_changes (report_created_at);

CREATE FUNCTION record_report_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN
        INSERT INTO report_changes VALUES (OLD.zone_id, OLD.created_at);
    END IF;
    IF TG_OP <> 'DELETE' AND (NEW.zone_id, NEW.created_at) IS DISTINCT FROM (OLD.zone_id, OLD.created_at) THEN
        INSERT INTO report_changes VALUES (NEW.zone_id, NEW.created_at);
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER reports_record_change
AFTER INSERT OR DELETE OR UPDATE OF
    zone_id, created_at, due_at, lat, lon, category, status,
    resolved_at, rejected_at, confirmed_at, reopen_count, merged_into_id
ON reports FOR EACH ROW EXECUTE FUNCTION record_report_change();

CREATE FUNCTION record_task_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO report_changes SELECT zone_id, created_at FROM reports WHERE id = NEW.report_id;
    RETURN NULL;
END
$$;

-- A task becomes done together with its report, which the trigger above records.
CREATE TRIGGER tasks_record_change
AFTER UPDATE OF worker_id, outcome ON tasks
FOR EACH ROW WHEN (OLD.status = 'done') EXECUTE FUNCTION record_task_change();

CREATE INDEX shifts_attendance_index ON shifts (start_at) INCLUDE (worker_id);
