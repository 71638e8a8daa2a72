ALTER TABLE sessions ADD COLUMN source text NOT NULL DEFAULT 'sensor' CHECK (source IN ('sensor', 'import', 'manual'));

-- The roster holds a spell that was typed in to the spell limit.
DROP INDEX sessions_with_deliveries;
CREATE INDEX sessions_with_deliveries ON sessions (player_id, started_at)
    INCLUDE (id, type, source, utc_offset_min, event_count, missed_deliveries)
    WHERE type = 'bowling' AND event_count + missed_deliveries > 0;
