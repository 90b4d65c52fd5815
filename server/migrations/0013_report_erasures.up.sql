-- The reports of deleted accounts that still have their exact pin and their media.
CREATE TABLE pending_report_erasures (
    report_id uuid PRIMARY KEY REFERENCES reports ON DELETE CASCADE,
    -- The report is erased when it closes, or at this instant.
    deadline timestamptz NOT NULL
);
