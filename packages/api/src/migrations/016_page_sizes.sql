-- So that a page can be cut to size before its corrections are read.
ALTER TABLE sessions ADD COLUMN correction_bytes integer GENERATED ALWAYS AS (octet_length(corrections::text)) STORED;
