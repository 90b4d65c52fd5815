CREATE TABLE collection_slots (
    id             uuid PRIMARY KEY,
    area_id        uuid NOT NULL REFERENCES areas,
    -- 0 is Sunday. start_time is in the deployment's time zone.
    weekday        smallint NOT NULL CHECK (weekday BETWEEN 0 AND 6),
    start_time     time NOT NULL,
    waste_type     text NOT NULL CHECK (waste_type IN ('wet', 'dry', 'mixed', 'hazardous')),
    -- every_other_week counts from the first matching weekday on or after valid_from.
    recurrence     text NOT NULL DEFAULT 'weekly' CHECK (recurrence IN ('weekly', 'every_other_week', 'nth_weekday')),
    -- For nth_weekday: 1 to 4, and 5 for the last such weekday of the month.
    weeks_of_month smallint[] NOT NULL DEFAULT '{}' CHECK (weeks_of_month <@ '{1,2,3,4,5}'),
    valid_from     date NOT NULL,
    valid_to       date CHECK (valid_to >= valid_from),
    source_id      uuid REFERENCES citations,
    CHECK ((recurrence = 'nth_weekday') = (weeks_of_month <> '{}'))
);

CREATE INDEX collection_slots_area_index ON collection_slots (area_id);
CREATE INDEX collection_slots_source_index ON collection_slots (source_id);

-- Cancels the collections of one date, or moves them to moved_to. It applies to
-- one area, to one zone, or with neither to the whole city; the narrowest wins.
CREATE TABLE schedule_changes (
    id       uuid PRIMARY KEY,
    date     date NOT NULL,
    moved_to date CHECK (moved_to <> date),
    reason   text NOT NULL,
    zone_id  uuid REFERENCES zones ON DELETE CASCADE,
    area_id  uuid REFERENCES areas ON DELETE CASCADE,
    CHECK (zone_id IS NULL OR area_id IS NULL),
    CONSTRAINT schedule_changes_scope_key UNIQUE NULLS NOT DISTINCT (date, zone_id, area_id)
);
