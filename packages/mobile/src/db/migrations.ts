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
    `
    ALTER TABLE chunks DROP COLUMN gzipped;

    -- One queue for every kind of change. See outbox.ts.
    CREATE TABLE queue (
        position INTEGER PRIMARY KEY AUTOINCREMENT,
        owner_id TEXT NOT NULL,
        id TEXT NOT NULL,
        kind TEXT NOT NULL,
        subject_id TEXT NOT NULL,
        body TEXT NOT NULL,
        state TEXT NOT NULL DEFAULT 'waiting',
        refusal TEXT,
        -- The server has had this change before, and may have lost it in a restore.
        is_resend INTEGER NOT NULL DEFAULT 0,
        -- The phone's clock when the change was made, and the true time when the server was last heard before that.
        made_ms INTEGER,
        heard_ms INTEGER
    );
    INSERT INTO queue (position, owner_id, id, kind, subject_id, body, state, is_resend)
    SELECT position, o.owner_id,
        coalesce(iif(kind = 'note', o.body ->> '$.id', o.body ->> '$.editId'), lower(printf('%s-%s-4000-8000-%s',
            hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(6))))),
        kind, o.session_id,
        CASE kind
            WHEN 'note' THEN json_patch(json_remove(o.body, '$.id'), json_object('createdAt', n.body ->> '$.createdAt'))
            WHEN 'edit' THEN json_remove(o.body, '$.editId')
            ELSE o.body END,
        'sent', o.body ->> '$.madeAt' IS NOT NULL
    FROM outbox o LEFT JOIN notes n ON n.owner_id = o.owner_id AND n.session_id = o.session_id AND n.id = o.body ->> '$.id';
    INSERT INTO queue (owner_id, id, kind, subject_id, body)
    SELECT DISTINCT owner_id, session_id, 'samples', session_id, 'null' FROM chunks WHERE session_id NOT IN (SELECT id FROM recordings);
    DROP TABLE outbox;
    ALTER TABLE queue RENAME TO outbox;
    CREATE INDEX outbox_by_subject ON outbox (owner_id, subject_id);

    -- See sessionStates.ts. What had been refused is tried once more, and the reply says why.
    ALTER TABLE sessions ADD COLUMN state TEXT NOT NULL DEFAULT 'stored';
    UPDATE sessions SET revision = summary ->> '$.revision', state = iif(stored, iif(failure IS NULL, 'doubted', 'missing'), 'unsent')
    WHERE NOT stored OR revision = -1;
    DROP INDEX sessions_failed;
    DROP INDEX sessions_unconfirmed;
    ALTER TABLE sessions DROP COLUMN stored;
    ALTER TABLE sessions DROP COLUMN failure;
    CREATE INDEX sessions_unconfirmed ON sessions (owner_id, player_id) WHERE state <> 'stored';
    CREATE INDEX sessions_by_revision ON sessions (owner_id, player_id, revision);

    -- When the latest of the other people's notes that the phone holds reached the server.
    ALTER TABLE session_details ADD COLUMN notes_up_to TEXT;
    UPDATE session_details AS d SET notes_up_to = (
        SELECT max(body ->> '$.createdAt') FROM notes
        WHERE owner_id = d.owner_id AND session_id = d.session_id AND body ->> '$.authorId' <> owner_id);

    ALTER TABLE cursors RENAME COLUMN roster_revision TO revision;
    CREATE TABLE players (
        owner_id TEXT NOT NULL,
        id TEXT NOT NULL,
        position INTEGER NOT NULL,
        link TEXT NOT NULL,
        body TEXT NOT NULL,
        PRIMARY KEY (owner_id, id)
    );
    INSERT INTO players SELECT owner_id, value ->> '$.id', key, 'coaches', value FROM people, json_each(roster);
    CREATE TABLE accounts (
        owner_id TEXT PRIMARY KEY,
        -- The server's latest copy. Queued edits lie over it.
        profile TEXT,
        links TEXT NOT NULL DEFAULT '[]',
        epoch TEXT,
        fetched_ms INTEGER NOT NULL DEFAULT 0,
        has_listed INTEGER NOT NULL DEFAULT 0
    );
    INSERT INTO accounts (owner_id, links, fetched_ms, has_listed)
    SELECT owner_id, links, fetched_ms, NOT EXISTS (
        SELECT 1 FROM players p LEFT JOIN cursors c ON c.owner_id = p.owner_id AND c.player_id = p.id
        WHERE p.owner_id = people.owner_id AND c.cursor IS NULL)
    FROM people;
    DROP TABLE people;

    CREATE TABLE notices (
        id INTEGER PRIMARY KEY AUTOINCREMENT,
        owner_id TEXT NOT NULL,
        message TEXT NOT NULL
    )`,
    `
    -- A player is told of their coaches' notes, and a coach of the player's.
    ALTER TABLE sessions ADD COLUMN has_unread_note INTEGER AS (
        coalesce(summary ->> iif(player_id = owner_id, '$.lastCoachNoteAt', '$.lastPlayerNoteAt'), '') > coalesce(notes_read_at, ''));
    CREATE INDEX sessions_unread ON sessions (owner_id, started_ms) WHERE has_unread_note;
    -- On a coach's phone these were the player's marks.
    UPDATE sessions SET notes_read_at = NULL WHERE player_id <> owner_id AND notes_read_at IS NOT NULL;
    UPDATE session_details AS d SET notes_up_to = NULL
    WHERE EXISTS (SELECT 1 FROM sessions WHERE owner_id = d.owner_id AND id = d.session_id AND player_id <> owner_id);

    -- Pairs of sessions that look like one, and that the user has chosen to keep.
    CREATE TABLE kept_overlaps (
        owner_id TEXT NOT NULL,
        first_id TEXT NOT NULL,
        second_id TEXT NOT NULL,
        PRIMARY KEY (owner_id, first_id, second_id),
        FOREIGN KEY (owner_id, first_id) REFERENCES sessions ON DELETE CASCADE
    )`,
    `
    CREATE TABLE swing_samples (
        owner_id TEXT NOT NULL,
        session_id TEXT NOT NULL,
        sensor_id TEXT NOT NULL,
        seq INTEGER NOT NULL,
        gzipped BLOB NOT NULL,
        PRIMARY KEY (owner_id, session_id, sensor_id, seq),
        FOREIGN KEY (owner_id, session_id) REFERENCES sessions ON DELETE CASCADE
    )`,
    `
    -- See confirmedEdits.ts.
    CREATE TABLE confirmed_edits (
        owner_id TEXT NOT NULL,
        player_id TEXT NOT NULL,
        field TEXT NOT NULL,
        edit_id TEXT NOT NULL,
        value TEXT NOT NULL,
        PRIMARY KEY (owner_id, player_id, field)
    )`,

    `CREATE INDEX sessions_career ON sessions (owner_id, player_id, type,
        iif(edited IS NULL, summary, json_patch(summary, edited)) ->> '$.bestPeakSpeedKmh',
        iif(edited IS NULL, summary, json_patch(summary, edited)) ->> '$.eventCount',
        iif(edited IS NULL, summary, json_patch(summary, edited)) ->> '$.missedDeliveries',
        iif(edited IS NULL, summary, json_patch(summary, edited)) ->> '$.durationSec')`,
    `
    -- See stamps.ts.
    ALTER TABLE accounts ADD COLUMN clock_error_ms INTEGER;
    ALTER TABLE outbox ADD COLUMN clock_error_ms INTEGER;
    ALTER TABLE recordings ADD COLUMN made_ms INTEGER;
    ALTER TABLE recordings ADD COLUMN heard_ms INTEGER;
    ALTER TABLE recordings ADD COLUMN clock_error_ms INTEGER`,
];
