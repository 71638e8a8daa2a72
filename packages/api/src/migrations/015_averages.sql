-- Null in a session stored by 1.0.0, until it is opened and measured.
ALTER TABLE sessions ADD COLUMN averages jsonb;
