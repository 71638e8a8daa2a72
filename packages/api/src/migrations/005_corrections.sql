-- When each correction was made, so that phones can send them again after a restore without undoing newer ones.
ALTER TABLE sessions ADD COLUMN corrections jsonb NOT NULL DEFAULT '{}';
ALTER TABLE sessions ADD COLUMN notes_read_at timestamptz;
