-- One row. Cursors carry it, and a restore from backup changes it.
CREATE TABLE database_epoch (
    epoch uuid PRIMARY KEY
);
INSERT INTO database_epoch (epoch) VALUES (gen_random_uuid());

-- Every write to a player's data locks their row here, so revisions commit in order.
CREATE TABLE change_counters (
    player_id uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    revision integer NOT NULL DEFAULT 0
);

CREATE TABLE coach_links (
    id uuid PRIMARY KEY,
    coach_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    player_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('active', 'revoked')),
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX coach_links_one_active ON coach_links (coach_id, player_id) WHERE status = 'active';
CREATE INDEX coach_links_by_player ON coach_links (player_id);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    player_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    recorded_by uuid REFERENCES users (id) ON DELETE SET NULL,
    revision integer NOT NULL,
    type text NOT NULL CHECK (type IN ('batting', 'bowling')),
    label text NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL,
    utc_offset_min integer NOT NULL,
    duration_sec integer NOT NULL,
    sensor_mounts jsonb NOT NULL,
    signal_loss jsonb NOT NULL,
    missed_deliveries integer NOT NULL,
    event_count integer NOT NULL,
    soft_count integer NOT NULL,
    clipped_count integer NOT NULL,
    avg_peak_speed_kmh double precision,
    best_peak_speed_kmh double precision,
    best_clipped boolean NOT NULL,
    avg_plane_angle_deg double precision,
    main_mount text
);
CREATE INDEX sessions_by_start ON sessions (player_id, started_at, id);
CREATE INDEX sessions_by_revision ON sessions (player_id, revision);
CREATE INDEX sessions_by_recorder ON sessions (recorded_by, player_id);

-- Events are only ever read as a whole, and lists never read them.
CREATE TABLE session_events (
    session_id uuid PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    events jsonb NOT NULL
);

CREATE TABLE applied_edits (
    session_id uuid NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    edit_id uuid NOT NULL,
    PRIMARY KEY (session_id, edit_id)
);

-- Keyed by player too, so that nobody can block an id for someone else.
CREATE TABLE deleted_sessions (
    session_id uuid NOT NULL,
    player_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    recorded_by uuid REFERENCES users (id) ON DELETE SET NULL,
    revision integer NOT NULL,
    PRIMARY KEY (session_id, player_id)
);
CREATE INDEX deleted_sessions_by_revision ON deleted_sessions (player_id, revision);

CREATE TABLE sample_chunks (
    session_id uuid NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    sensor_id text NOT NULL,
    seq integer NOT NULL,
    -- Of the bytes before gzip, since two compressors write the same samples differently.
    digest text NOT NULL,
    gzipped bytea NOT NULL,
    PRIMARY KEY (session_id, sensor_id, seq)
);

CREATE TABLE notes (
    id uuid PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    revision integer NOT NULL,
    text text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX notes_by_session ON notes (session_id);
CREATE INDEX notes_by_author ON notes (author_id);

CREATE TABLE insights (
    id uuid PRIMARY KEY,
    player_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    asked_session_id uuid NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    rank integer NOT NULL,
    kind text NOT NULL CHECK (kind IN ('strength', 'improvement', 'injury_risk')),
    -- A player and their coach may read in different units.
    text_kmh text NOT NULL,
    text_mph text NOT NULL,
    session_ids jsonb NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX insights_by_player ON insights (player_id, created_at);
CREATE INDEX insights_by_session ON insights (asked_session_id);
