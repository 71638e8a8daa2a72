ALTER TABLE profiles
    ADD COLUMN birth_month text,
    ADD COLUMN bowling_style text NOT NULL DEFAULT 'pace',
    ADD COLUMN bowling_limits jsonb,
    ADD COLUMN weekly_target jsonb;
