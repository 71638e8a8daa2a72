/** Applied in order; `user_version` counts how many have run. Add new ones at the end and never change a released one. */
export const MIGRATIONS: readonly string[] = [
    `
    CREATE TABLE recordings (
        id TEXT PRIMARY KEY,
        owner_id TEXT NOT NULL,
        details TEXT NOT NULL,
        progress TEXT NOT NULL
    );
    CREATE TABLE recording_events (
        session_id TEXT NOT NULL REFERENCES recordings ON DELETE CASCADE,
        id TEXT NOT NULL,
        body TEXT NOT NULL,
        PRIMARY KEY (session_id, id)
    );

    CREATE TABLE sessions (
        owner_id TEXT NOT NULL,
        id TEXT NOT NULL,
        player_id TEXT NOT NULL,
        recorded_by TEXT,
        type TEXT NOT NULL,
        started_ms INTEGER NOT NULL,
        local_day TEXT NOT NULL,
        revision INTEGER NOT NULL,
        -- The server's latest copy. Queued edits lie over it in "edited", so a pull cannot undo them.
        summary TEXT NOT NULL,
        edited TEXT,
        player_name TEXT NOT NULL,
        stored INTEGER NOT NULL,
        failure TEXT,
        notes_read_at TEXT,
        PRIMARY KEY (owner_id, id)
    );
    CREATE INDEX sessions_by_time ON sessions (owner_id, started_ms);
    CREATE INDEX sessions_by_player ON sessions (owner_id, player_id, started_ms);
    CREATE INDEX sessions_by_recorder ON sessions (owner_id, recorded_by, started_ms);
    CREATE INDEX sessions_failed ON sessions (owner_id) WHERE failure IS NOT NULL;
    CREATE INDEX sessions_unconfirmed ON sessions (owner_id, player_id) WHERE revision = -1;

    CREATE TABLE session_details (
        owner_id TEXT NOT NULL,
        session_id TEXT NOT NULL,
        revision INTEGER NOT NULL,
        events TEXT NOT NULL,
        PRIMARY KEY (owner_id, session_id),
        FOREIGN KEY (owner_id, session_id) REFERENCES sessions ON DELETE CASCADE
    );
    CREATE TABLE notes (
        owner_id TEXT NOT NULL,
        session_id TEXT NOT NULL,
        id TEXT NOT NULL,
        body TEXT NOT NULL,
        PRIMARY KEY (owner_id, session_id, id),
        FOREIGN KEY (owner_id, session_id) REFERENCES sessions ON DELETE CASCADE
    );

    -- A chunk is kept until the server has it.
    CREATE TABLE chunks (
        owner_id TEXT NOT NULL,
        session_id TEXT NOT NULL,
        sensor_id TEXT NOT NULL,
        seq INTEGER NOT NULL,
        bytes BLOB NOT NULL,
        PRIMARY KEY (owner_id, session_id, sensor_id, seq)
    );
    CREATE TABLE outbox (
        position INTEGER PRIMARY KEY AUTOINCREMENT,
        owner_id TEXT NOT NULL,
        session_id TEXT NOT NULL,
        kind TEXT NOT NULL,
        body TEXT NOT NULL
    );
    CREATE INDEX outbox_by_session ON outbox (owner_id, session_id);

    -- Keeps a page that was already on its way from bringing a deleted session back.
    CREATE TABLE deleted_sessions (
        owner_id TEXT NOT NULL,
        id TEXT NOT NULL,
        PRIMARY KEY (owner_id, id)
    );
    CREATE TABLE cursors (
        owner_id TEXT NOT NULL,
        player_id TEXT NOT NULL,
        cursor TEXT NOT NULL,
        roster_revision INTEGER,
        PRIMARY KEY (owner_id, player_id)
    );
    CREATE TABLE insights (
        owner_id TEXT NOT NULL,
        player_id TEXT NOT NULL,
        position INTEGER NOT NULL,
        body TEXT NOT NULL,
        PRIMARY KEY (owner_id, player_id, position)
    );
    CREATE TABLE people (
        owner_id TEXT PRIMARY KEY,
        links TEXT NOT NULL,
        roster TEXT NOT NULL
    )`,
    `
    -- Samples are appended raw and gzipped at upload. They follow any that an earlier version stored gzipped.
    ALTER TABLE chunks RENAME COLUMN bytes TO gzipped;
    ALTER TABLE chunks ADD COLUMN raw BLOB NOT NULL DEFAULT x''`,
    `
    -- Without these, finding a batter's bowling sessions reads the whole history.
    CREATE INDEX sessions_by_player_and_type ON sessions (owner_id, player_id, type, started_ms);
    CREATE INDEX sessions_by_recorder_and_type ON sessions (owner_id, recorded_by, type, started_ms)`,
    `
    -- The roster's workloads hold only for the day on which it was fetched.
    ALTER TABLE people ADD COLUMN fetched_ms INTEGER NOT NULL DEFAULT 0`,
];
