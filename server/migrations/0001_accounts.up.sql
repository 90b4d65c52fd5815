CREATE EXTENSION IF NOT EXISTS postgis;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE users (
    id uuid PRIMARY KEY,
    role text NOT NULL DEFAULT 'citizen' CHECK (role IN ('citizen', 'worker', 'supervisor', 'admin')),
    display_name text NOT NULL DEFAULT '',
    phone text UNIQUE,
    email text UNIQUE,
    language text NOT NULL DEFAULT 'en',
    high_contrast boolean NOT NULL DEFAULT false,
    text_size text NOT NULL DEFAULT 'standard',
    push_token text,
    reminder_hour smallint NOT NULL DEFAULT 19 CHECK (reminder_hour BETWEEN 0 AND 23),
    reminders_enabled boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    last_sign_in_at timestamptz,
    suspended_at timestamptz,
    deletion_requested_at timestamptz,
    is_active boolean GENERATED ALWAYS AS (suspended_at IS NULL AND deletion_requested_at IS NULL) STORED
);

CREATE INDEX users_created_at_index ON users (created_at, id);
CREATE INDEX users_staff_index ON users (role, created_at, id) WHERE role <> 'citizen';
CREATE INDEX users_search_index ON users USING gin ((display_name || ' ' || coalesce(phone, email, '')) gin_trgm_ops);
CREATE INDEX users_deletion_index ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

-- One row per code sent. Only the newest row of a destination can be verified;
-- older rows count toward the send limits.
CREATE TABLE otp_codes (
    id uuid PRIMARY KEY,
    destination text NOT NULL,
    channel text NOT NULL,
    code_hmac bytea NOT NULL,
    -- A keyed hash of the client's IP address.
    client_hmac bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    is_used boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);

CREATE INDEX otp_codes_destination_index ON otp_codes (destination, created_at);
CREATE INDEX otp_codes_client_index ON otp_codes (client_hmac, created_at);

-- Sign-in messages sent per calendar day of the deployment's time zone.
CREATE TABLE sms_usage (
    day date PRIMARY KEY,
    message_count integer NOT NULL
);
