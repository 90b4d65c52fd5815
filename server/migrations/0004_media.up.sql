CREATE TABLE media (
    id               uuid PRIMARY KEY,
    uploader_id      uuid REFERENCES users ON DELETE SET NULL,
    kind             text NOT NULL CHECK (kind IN ('photo', 'voice')),
    byte_size        integer NOT NULL,
    -- The digest of the stored bytes, which carry no metadata.
    sha256           bytea NOT NULL,
    duration_seconds integer,
    -- True for a task's before or after photo.
    is_evidence      boolean NOT NULL DEFAULT false,
    created_at       timestamptz NOT NULL,
    -- NULL while the file is attached. From this instant the file is not
    -- served, and the expiry job deletes it.
    expires_at       timestamptz
);

CREATE INDEX media_uploader_index ON media (uploader_id, created_at);
CREATE INDEX media_expiry_index ON media (expires_at) WHERE expires_at IS NOT NULL;
CREATE UNIQUE INDEX media_evidence_index ON media (sha256) WHERE is_evidence;

-- Four rows per photo, one for each 16-bit part of its perceptual hash.
CREATE TABLE photo_hashes (
    media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
    -- A part of hash, tagged with its position.
    band     integer NOT NULL,
    hash     bit(64) NOT NULL,
    PRIMARY KEY (media_id, band)
);

CREATE INDEX photo_hashes_band_index ON photo_hashes (band) INCLUDE (hash, media_id);
