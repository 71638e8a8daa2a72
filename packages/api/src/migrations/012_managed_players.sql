-- The coach keeps the data of a player who has no sign-in. Such a player is a row of users with no email.
ALTER TABLE coach_links ADD COLUMN manages boolean NOT NULL DEFAULT false;

CREATE TABLE handover_codes (
    player_id uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    hash text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);

-- Accounts that were handed over after the backup which this database came from. A password reset gives each its email again.
CREATE TABLE awaited_emails (
    user_id uuid PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
    hash text NOT NULL
);
