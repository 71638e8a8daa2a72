-- Runs of one sensor's chunks that lie in a folder or an S3 store. There is no foreign key, because after a restore the
-- store can hold the samples of a session that its phone has yet to send again.
CREATE TABLE sample_packs (
    session_id uuid NOT NULL,
    sensor_id text NOT NULL,
    seq integer NOT NULL,
    count integer NOT NULL,
    digest text NOT NULL,
    bytes integer NOT NULL,
    PRIMARY KEY (session_id, sensor_id, seq)
);

-- Every chunk, wherever it lies. One that is in the database has no digest here.
CREATE VIEW sample_runs AS
    SELECT session_id, sensor_id, seq, count, digest, bytes FROM sample_packs
    UNION ALL
    SELECT session_id, sensor_id, seq, 1, NULL, octet_length(gzipped) FROM sample_chunks;

-- The store is outside any transaction, so what must leave it is noted in the transaction that deletes the session.
CREATE TABLE sample_erasures (
    session_id uuid PRIMARY KEY,
    reason text NOT NULL CHECK (reason IN ('deleted', 'stragglers', 'unclaimed')),
    due_at timestamptz NOT NULL
);
CREATE INDEX sample_erasures_by_time ON sample_erasures (due_at);

CREATE FUNCTION forget_samples() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM sample_packs WHERE session_id = OLD.id;
    INSERT INTO sample_erasures VALUES (OLD.id, 'deleted', 'epoch')
    ON CONFLICT (session_id) DO UPDATE SET reason = excluded.reason, due_at = excluded.due_at;
    RETURN NULL;
END $$;
CREATE TRIGGER forget_samples AFTER DELETE ON sessions FOR EACH ROW EXECUTE FUNCTION forget_samples();

-- One row. A server that lacked the settings of the store in use would lose track of what it has to delete there.
CREATE TABLE sample_store (
    is_s3 boolean NOT NULL
);
INSERT INTO sample_store VALUES (false);
