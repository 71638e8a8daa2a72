import { randomUUID } from 'expo-crypto';
import { recordingStore } from '../../db/instance';
import { systemClock } from '../clock';
import { crashReporter } from '../crash/instance';
import { sensors } from '../sensors/instance';
import { Announcer } from './announcer';
import { Recorder } from './recorder';

export const recorder = new Recorder({
    feed: sensors,
    store: recordingStore,
    newId: randomUUID,
    clock: systemClock,
    onError: (error) => crashReporter.record('recorder', error),
});

export const announcer = new Announcer();
