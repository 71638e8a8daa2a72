import { openConnection } from './connection';
import { Database } from './database';
import { recordingFiles } from './recordingFiles';
import { SqliteRecordingStore } from './recordingStore';
import type { RecordingStore } from './recordingTypes';

// Opened at start-up, because the web build cannot fetch its SQLite engine once it is offline.
export const database = new Database(() => openConnection('cricket.db'));

export const recordingStore: RecordingStore = new SqliteRecordingStore(database, recordingFiles);
