ALTER TABLE insights ADD COLUMN evidence jsonb;

-- What the model is told about a session, kept for as long as the session stays at that revision.
ALTER TABLE session_events ADD COLUMN aggregate jsonb, ADD COLUMN aggregate_revision integer;
