-- All that a coach's Players list reads about bowling. Without it, a player who has never bowled is searched in full.
CREATE INDEX sessions_with_deliveries ON sessions (player_id, started_at)
    INCLUDE (id, type, utc_offset_min, event_count, missed_deliveries)
    WHERE type = 'bowling' AND event_count + missed_deliveries > 0;
