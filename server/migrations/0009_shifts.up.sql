CREATE TABLE shifts (
    id             uuid PRIMARY KEY,
    worker_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    start_at       timestamptz NOT NULL,
    start_lat      double precision NOT NULL,
    start_lon      double precision NOT NULL,
    end_at         timestamptz CHECK (end_at >= start_at),
    end_lat        double precision,
    end_lon        double precision,
    is_auto_closed boolean NOT NULL DEFAULT false
);

CREATE UNIQUE INDEX shifts_open_index ON shifts (worker_id) WHERE end_at IS NULL;
CREATE INDEX shifts_worker_index ON shifts (worker_id, start_at);
