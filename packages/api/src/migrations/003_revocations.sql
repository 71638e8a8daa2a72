-- The entries of the revocation log that this database already reflects. The ids are random and lead back to nobody.
create table applied_revocations (
    id uuid primary key
);

-- Erasing a coach looks up their ended links and the deleted sessions that they recorded.
create index coach_links_by_coach on coach_links (coach_id);
create index deleted_sessions_by_recorder on deleted_sessions (recorded_by);
