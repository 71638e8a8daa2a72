import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from './database';

export const openConnection = (name: string): Promise<Sql> => openDatabaseAsync(name);
