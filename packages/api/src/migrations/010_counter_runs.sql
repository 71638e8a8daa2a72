-- A database that is put back from a copy counts again from an old revision, and a phone could take the new revisions for
-- those it has seen. So a counter remembers the run of the database in which it last moved, and where earlier runs ended.
-- A cursor names its run, and one from a lost stretch of history fits none.
ALTER TABLE change_counters ADD COLUMN run text NOT NULL DEFAULT '';

CREATE TABLE ended_runs (
    player_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    run text NOT NULL,
    last_revision integer NOT NULL,
    PRIMARY KEY (player_id, run)
);

CREATE FUNCTION note_run() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- The table's id changes when a dump is loaded into a server that keeps running.
    NEW.run := left(md5(concat_ws(' ', extract(epoch FROM pg_postmaster_start_time()), TG_RELID)), 12);
    IF NEW.run = OLD.run THEN
        RETURN NEW;
    END IF;
    IF TG_OP = 'UPDATE' THEN
        INSERT INTO ended_runs VALUES (OLD.player_id, OLD.run, OLD.revision) ON CONFLICT DO NOTHING;
    END IF;
    -- A phone lists only when the counter differs from its own, so the two must not meet by chance.
    IF (SELECT created_at < pg_postmaster_start_time() FROM users WHERE id = NEW.player_id) THEN
        NEW.revision := NEW.revision + 10000 + floor(random() * 50000);
    END IF;
    RETURN NEW;
END $$;
CREATE TRIGGER note_first_run BEFORE INSERT ON change_counters
    FOR EACH ROW WHEN (NEW.revision > 0) EXECUTE FUNCTION note_run();
CREATE TRIGGER note_next_run BEFORE UPDATE ON change_counters
    FOR EACH ROW WHEN (NEW.revision > OLD.revision) EXECUTE FUNCTION note_run();

-- How many exchanges lie between the sign-in and this token. By it a token from a lost stretch is told from a retired one.
ALTER TABLE refresh_tokens ADD COLUMN generation integer NOT NULL DEFAULT 0;
