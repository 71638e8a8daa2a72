ALTER TABLE profiles ADD COLUMN target_speeds jsonb;
