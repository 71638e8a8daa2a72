-- The start that a phone sent, where a wrong clock made the server move it.
ALTER TABLE sessions ADD COLUMN moved_from timestamptz;

-- A note keeps the time it was written, so the read mark goes by when it arrived.
ALTER TABLE notes ADD COLUMN received_at timestamptz;
UPDATE notes SET received_at = created_at;
ALTER TABLE notes ALTER COLUMN received_at SET NOT NULL;

CREATE TABLE applied_profile_edits (
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    edit_id uuid NOT NULL,
    PRIMARY KEY (user_id, edit_id)
);

-- One row: when a phone's clock last agreed with the server's.
CREATE TABLE server_clock (
    confirmed_at timestamptz
);
INSERT INTO server_clock VALUES (NULL);

-- Each of these names, on the channel "changes", the accounts that can see the change. Held pulls wait for that.
CREATE FUNCTION announce_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('changes', NEW.player_id::text);
    PERFORM pg_notify('changes', coach_id::text) FROM coach_links WHERE player_id = NEW.player_id AND status = 'active';
    RETURN NULL;
END $$;
CREATE TRIGGER announce_first AFTER INSERT ON change_counters
    FOR EACH ROW WHEN (NEW.revision > 0) EXECUTE FUNCTION announce_sessions();
CREATE TRIGGER announce_next AFTER UPDATE ON change_counters
    FOR EACH ROW WHEN (NEW.revision > OLD.revision) EXECUTE FUNCTION announce_sessions();

CREATE FUNCTION announce_profile() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('changes', NEW.user_id::text);
    PERFORM pg_notify('changes', coach_id::text), pg_notify('changes', player_id::text)
    FROM coach_links WHERE NEW.user_id IN (coach_id, player_id) AND status = 'active';
    RETURN NULL;
END $$;
CREATE TRIGGER announce AFTER INSERT OR UPDATE ON profiles FOR EACH ROW EXECUTE FUNCTION announce_profile();

CREATE FUNCTION announce_link() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('changes', NEW.coach_id::text), pg_notify('changes', NEW.player_id::text);
    RETURN NULL;
END $$;
CREATE TRIGGER announce AFTER INSERT OR UPDATE ON coach_links FOR EACH ROW EXECUTE FUNCTION announce_link();

CREATE FUNCTION announce_sign_out() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('changes', OLD.user_id::text);
    RETURN NULL;
END $$;
CREATE TRIGGER announce AFTER DELETE ON sign_ins FOR EACH ROW EXECUTE FUNCTION announce_sign_out();
