CREATE TABLE zones (
    id                    uuid PRIMARY KEY,
    name                  text NOT NULL,
    polygon               geometry(MultiPolygon, 4326) NOT NULL CHECK (NOT ST_IsEmpty(polygon)),
    -- The polygon simplified to about 5 m, for maps.
    outline               geometry NOT NULL GENERATED ALWAYS AS (ST_SimplifyPreserveTopology(polygon, 0.00005)) STORED,
    area_square_meters    double precision NOT NULL GENERATED ALWAYS AS (ST_Area(polygon::geography, false)) STORED,
    sla_hours             integer NOT NULL DEFAULT 48 CHECK (sla_hours > 0),
    auto_assign           boolean NOT NULL DEFAULT false,
    max_tasks_per_worker  integer NOT NULL DEFAULT 5 CHECK (max_tasks_per_worker > 0),
    start_timeout_minutes integer NOT NULL DEFAULT 120 CHECK (start_timeout_minutes > 0),
    archived_at           timestamptz
);

-- Uncompressed polygons spare each point lookup a decompression.
ALTER TABLE zones ALTER COLUMN polygon SET STORAGE EXTERNAL;
CREATE INDEX zones_polygon_index ON zones USING gist (polygon) WHERE archived_at IS NULL;

-- Drops Z coordinates, resolves self-intersections and discards every part
-- that is not a polygon. The result is empty if shape encloses no area.
CREATE FUNCTION repair_polygon(shape geometry) RETURNS geometry
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
    SELECT ST_Multi(ST_CollectionExtract(ST_MakeValid(ST_Force2D(ST_SetSRID(shape, 4326))), 3))
$$;

-- Returns the smallest active zone that covers the point, border included, or
-- NULL. PL/pgSQL caches the plan between statements; a SQL function would not.
CREATE FUNCTION find_zone_id(lat double precision, lon double precision) RETURNS uuid
LANGUAGE plpgsql STABLE STRICT PARALLEL SAFE AS $$
BEGIN
    RETURN (
        SELECT id FROM zones
        WHERE archived_at IS NULL AND ST_Covers(polygon, ST_Point(lon, lat, 4326))
        ORDER BY area_square_meters, id
        LIMIT 1
    );
END
$$;

CREATE TABLE areas (
    id         uuid PRIMARY KEY,
    zone_id    uuid NOT NULL REFERENCES zones,
    name       text NOT NULL,
    lat        double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon        double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
    location   geography(Point, 4326) NOT NULL GENERATED ALWAYS AS (ST_Point(lon, lat, 4326)::geography) STORED
);

CREATE INDEX areas_zone_index ON areas (zone_id);
CREATE INDEX areas_location_index ON areas USING gist (location);
CREATE INDEX areas_name_index ON areas (lower(name), id);

CREATE TABLE citations (
    id           uuid PRIMARY KEY,
    title        text NOT NULL,
    issuer       text NOT NULL,
    published_on date NOT NULL,
    reference    text NOT NULL DEFAULT ''
);
