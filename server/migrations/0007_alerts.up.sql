-- A help center needs no zone: the nearest one may lie beyond the city limits.
CREATE TABLE help_centers (
    id          uuid PRIMARY KEY,
    name        text NOT NULL,
    lat         double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon         double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
    location    geography(Point, 4326) NOT NULL GENERATED ALWAYS AS (ST_Point(lon, lat, 4326)::geography) STORED,
    -- Dialled as stored, so it may be a short code such as 1533.
    phone       text NOT NULL,
    -- E.164.
    sms_number  text NOT NULL,
    source_id   uuid REFERENCES citations ON DELETE SET NULL,
    archived_at timestamptz
);

CREATE INDEX help_centers_location_index ON help_centers USING gist (location) WHERE archived_at IS NULL;

CREATE TABLE alerts (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- NULL when the phone has never had a fix.
    lat              double precision CHECK (lat BETWEEN -90 AND 90),
    lon              double precision CHECK (lon BETWEEN -180 AND 180),
    accuracy_meters  double precision,
    is_approximate   boolean NOT NULL DEFAULT false,
    -- NULL outside every zone; all supervisors then see the alert.
    zone_id          uuid REFERENCES zones,
    -- NULL when the deployment has no help center.
    help_center_id   uuid REFERENCES help_centers,
    channel          text NOT NULL DEFAULT 'online' CHECK (channel IN ('online', 'sms')),
    delivery_status  text NOT NULL DEFAULT 'pending' CHECK (delivery_status IN ('pending', 'sent', 'failed')),
    created_at       timestamptz NOT NULL,
    -- Until this instant one job is sending the SMS, and no other job may.
    leased_until     timestamptz,
    sent_at          timestamptz,
    acknowledged_at  timestamptz,
    acknowledged_by  uuid REFERENCES users ON DELETE SET NULL,
    CHECK ((lat IS NULL) = (lon IS NULL))
);

CREATE INDEX alerts_user_index ON alerts (user_id, created_at DESC);
CREATE INDEX alerts_acknowledger_index ON alerts (acknowledged_by);
CREATE INDEX alerts_created_index ON alerts (created_at DESC, id DESC);
CREATE INDEX alerts_unacknowledged_index ON alerts (created_at) WHERE acknowledged_at IS NULL;
CREATE INDEX alerts_pending_index ON alerts (created_at) WHERE delivery_status = 'pending';
