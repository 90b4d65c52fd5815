-- An uploaded file waits here between the steps of an import, so that any
-- server can handle the next step.
CREATE TABLE imports (
    id               uuid PRIMARY KEY,
    kind             text NOT NULL,
    file_name        text NOT NULL,
    content          bytea NOT NULL,
    progress_percent smallint NOT NULL DEFAULT 0,
    created_at       timestamptz NOT NULL
);
