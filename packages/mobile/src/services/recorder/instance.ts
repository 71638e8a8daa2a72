import { randomUUID } from 'expo-crypto';
import { recordingStore } from '../../db/instance';
import { systemClock } from '../clock';
import { sensors } from '../sensors/instance';
import { Announcer } from './announcer';
import { Recorder } from './recorder';

export const recorder = new Recorder({
    feed: sensors,
    store: recordingStore,
    newId: randomUUID,
    clock: systemClock,
});

export const announcer = new Announcer();
