import { randomUUID } from 'expo-crypto';
import { database } from '../../db/instance';
import { systemClock } from '../clock';
import { crashReporter } from '../crash/instance';
import { SyncService } from './syncService';

export const sync = new SyncService({
    database,
    clock: systemClock,
    newId: randomUUID,
    random: Math.random,
    onError: (error) => crashReporter.record('sync', error),
});
