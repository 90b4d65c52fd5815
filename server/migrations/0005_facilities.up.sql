CREATE TABLE facilities (
    id            uuid PRIMARY KEY,
    zone_id       uuid NOT NULL REFERENCES zones,
    type          text NOT NULL CHECK (type IN ('toilet', 'water_point', 'urinal', 'medical_booth', 'helpdesk')),
    name          text NOT NULL,
    lat           double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon           double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
    location      geography(Point, 4326) NOT NULL GENERATED ALWAYS AS (ST_Point(lon, lat, 4326)::geography) STORED,
    hours         text NOT NULL DEFAULT '',
    accessibility text[] NOT NULL DEFAULT '{}'
        CHECK (accessibility <@ ARRAY['wheelchair', 'ramp', 'braille', 'female_attendant']),
    source_id     uuid REFERENCES citations ON DELETE SET NULL,
    -- Set by an admin; the next rating clears it.
    manual_status text CHECK (manual_status IN ('clean', 'needs_attention', 'dirty')),
    -- These three summarize the facility's rows in ratings.
    rating_count  integer NOT NULL DEFAULT 0,
    star_total    integer NOT NULL DEFAULT 0,
    last_rated_at timestamptz,
    -- When a job last found that expired ratings had turned the facility dirty.
    dirty_detected_at timestamptz,
    archived_at   timestamptz
);

CREATE INDEX facilities_zone_index ON facilities (zone_id);
CREATE INDEX facilities_source_index ON facilities (source_id);
CREATE INDEX facilities_name_index ON facilities (lower(name), id) WHERE archived_at IS NULL;

-- Map viewports are read from this index alone.
CREATE INDEX facilities_viewport_index ON facilities (lat, lon) INCLUDE (type, accessibility) WHERE archived_at IS NULL;

-- One partial index per filter keeps a nearest-first scan short, however rare
-- the matching rows are.
CREATE INDEX facilities_location_index ON facilities USING gist (location) WHERE archived_at IS NULL;
CREATE INDEX facilities_wheelchair_index ON facilities USING gist (location)
    WHERE archived_at IS NULL AND 'wheelchair' = ANY (accessibility);

DO $$
DECLARE
    facility_type text;
BEGIN
    FOREACH facility_type IN ARRAY ARRAY['toilet', 'water_point', 'urinal', 'medical_booth', 'helpdesk'] LOOP
        EXECUTE format($index$
            CREATE INDEX facilities_%1$s_index ON facilities USING gist (location)
                WHERE archived_at IS NULL AND type = %1$L;
            CREATE INDEX facilities_%1$s_wheelchair_index ON facilities USING gist (location)
                WHERE archived_at IS NULL AND type = %1$L AND 'wheelchair' = ANY (accessibility);
        $index$, facility_type);
    END LOOP;
END
$$;

CREATE TABLE ratings (
    id                uuid PRIMARY KEY,
    facility_id       uuid NOT NULL REFERENCES facilities,
    user_id           uuid REFERENCES users ON DELETE SET NULL,
    stars             smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
    comment           text,
    photo_ids         uuid[] NOT NULL DEFAULT '{}',
    -- Flags that no admin has reviewed yet.
    flag_count        integer NOT NULL DEFAULT 0,
    comment_hidden_at timestamptz,
    created_at        timestamptz NOT NULL
);

CREATE INDEX ratings_facility_index ON ratings (facility_id, created_at DESC, id DESC);
CREATE INDEX ratings_user_index ON ratings (user_id, facility_id, created_at DESC);
CREATE INDEX ratings_comment_index ON ratings (created_at DESC, id DESC) WHERE comment IS NOT NULL;

CREATE TABLE comment_flags (
    rating_id uuid NOT NULL REFERENCES ratings ON DELETE CASCADE,
    user_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (rating_id, user_id)
);

CREATE INDEX comment_flags_user_index ON comment_flags (user_id);

-- The status is computed on read, because it changes as ratings age.
CREATE FUNCTION get_cleanliness_status(facility facilities, as_of timestamptz) RETURNS text
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
DECLARE
    window_start constant timestamptz := as_of - interval '48 hours';
BEGIN
    IF facility.manual_status IS NOT NULL THEN
        RETURN facility.manual_status;
    END IF;
    IF facility.last_rated_at IS NULL OR facility.last_rated_at <= window_start THEN
        RETURN 'unknown';
    END IF;
    RETURN (
        SELECT CASE
            WHEN avg(stars) < 2.5 THEN 'dirty'
            WHEN avg(stars) <= 3.5 THEN 'needs_attention'
            WHEN avg(stars) > 3.5 THEN 'clean'
            ELSE 'unknown'
        END
        FROM (
            SELECT stars FROM ratings
            WHERE facility_id = facility.id AND created_at > window_start
            ORDER BY created_at DESC, id DESC
            LIMIT 10
        ) AS recent_ratings
    );
END
$$;

-- Returns the address label of a point in the zone with point_zone_id:
-- "Near {facility}, {area}" within 150 m of a facility, else "{area}, {zone}",
-- else "{zone}". The area is the nearest one in that zone.
CREATE FUNCTION get_address_label(point_zone_id uuid, lat double precision, lon double precision) RETURNS text
LANGUAGE plpgsql STABLE STRICT PARALLEL SAFE AS $$
#variable_conflict use_variable
DECLARE
    origin constant geography := ST_Point(lon, lat, 4326)::geography;
    zone_name text;
    area_name text;
    facility_name text;
BEGIN
    SELECT z.name INTO zone_name FROM zones z WHERE z.id = point_zone_id;

    -- OFFSET 0 keeps the planner on the zone index. A nearest-first scan would
    -- read every area in the city for a zone that has none.
    SELECT a.name INTO area_name
    FROM (SELECT name, location FROM areas WHERE zone_id = point_zone_id OFFSET 0) a
    ORDER BY a.location <-> origin
    LIMIT 1;

    SELECT nearest.name INTO facility_name
    FROM (
        SELECT f.name, f.location <-> origin AS distance_meters
        FROM facilities f
        WHERE f.archived_at IS NULL
        ORDER BY f.location <-> origin
        LIMIT 1
    ) nearest
    WHERE nearest.distance_meters <= 150;

    IF facility_name IS NOT NULL THEN
        RETURN format('Near %s, %s', facility_name, coalesce(area_name, zone_name));
    END IF;
    RETURN concat_ws(', ', nullif(area_name, zone_name), zone_name);
END
$$;

-- Moves each area and facility into the zone that covers it now. Call it after
-- changing zones, with a shape that covers their old and new polygons. A row
-- that no zone covers any more keeps its zone.
CREATE FUNCTION reassign_zones(changed_shape geometry) RETURNS void
LANGUAGE sql STRICT AS $$
    UPDATE areas SET zone_id = find_zone_id(lat, lon)
    WHERE ST_Point(lon, lat, 4326) && changed_shape AND zone_id <> find_zone_id(lat, lon);

    UPDATE facilities SET zone_id = find_zone_id(lat, lon)
    WHERE archived_at IS NULL AND ST_Point(lon, lat, 4326) && changed_shape AND zone_id <> find_zone_id(lat, lon);
$$;
