-- The server alone looks inside these, and each can run to megabytes. As jsonb, every read and write converted all of it,
-- which on the embedded database held up other requests.
ALTER TABLE sessions
    DROP COLUMN correction_bytes,
    ALTER COLUMN corrections DROP DEFAULT,
    ALTER COLUMN corrections TYPE text,
    ALTER COLUMN corrections SET DEFAULT '{}',
    ADD COLUMN correction_bytes integer GENERATED ALWAYS AS (octet_length(corrections)) STORED;

-- The aggregate is now written with the events. One that is null is worked out when it is first needed.
ALTER TABLE session_events
    ALTER COLUMN events TYPE text,
    ALTER COLUMN aggregate TYPE jsonb USING NULL,
    DROP COLUMN aggregate_revision;
