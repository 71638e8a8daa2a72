ALTER TABLE notes ADD COLUMN event_id uuid;
ALTER TABLE notes ADD COLUMN edited_at timestamptz;

-- Keeps a phone that still holds a removed note from sending it again. After a restore its session may be yet to come.
CREATE TABLE removed_notes (
    session_id uuid NOT NULL,
    note_id uuid NOT NULL,
    PRIMARY KEY (session_id, note_id)
);

-- A player's own mark is sessions.notes_read_at.
CREATE TABLE coach_read_marks (
    session_id uuid NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    coach_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    read_at timestamptz NOT NULL,
    PRIMARY KEY (session_id, coach_id)
);
CREATE INDEX coach_read_marks_by_coach ON coach_read_marks (coach_id);
