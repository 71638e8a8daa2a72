import { randomUUID } from 'node:crypto';
import type { SensorKind } from '@cricket/shared/sensor';
import { SimulatedMotion } from '@cricket/shared/simulation';
import { jest } from '@jest/globals';
import BetterSqlite from 'better-sqlite3';
import { Database } from '../../src/db/database';
import { SqliteRecordingStore } from '../../src/db/recordingStore';
import { listSessions } from '../../src/db/sessionReads';
import type * as Background from '../../src/services/background/followApp';
import type * as Service from '../../src/services/background/foregroundService';
import { Recorder } from '../../src/services/recorder/recorder';
import type { Os } from '../sensors/fakeSystem';
import { bleRig, openHub, pass } from '../sensors/rigs';
import { asSql } from '../sync/sqlite';

const OWNER = '7b0c1f0e-5d55-4a52-9d0c-0d6f5b1c2a01';

/** The real hub, recorder, database and background work on a fake phone, with one sensor connected. */
export async function openPhone(os: Os, kind: SensorKind = 'reference') {
    const rig = bleRig(os);
    const { system, clock } = rig;
    const motion = new SimulatedMotion({ mount: 'bat', seed: 1 });
    rig.native.peripherals.length = 0;
    const sensor = rig.native.add(kind, () => motion.next());
    const { hub, connectFirst, stopCollecting } = await openHub(rig);
    stopCollecting();

    const file = new BetterSqlite(':memory:');
    const database = new Database(async () => asSql(file));
    const errors: unknown[] = [];
    const onError = (error: unknown) => errors.push(error);
    const recorder = new Recorder({ feed: hub, store: new SqliteRecordingStore(database), clock, newId: randomUUID, onError });
    const cues: string[] = [];
    recorder.cues.subscribe(({ kind }) => cues.push(kind));
    await recorder.setOwner(OWNER);

    // Loaded now, so that they meet this phone's system.
    const { followApp } = jest.requireActual<typeof Background>('../../src/services/background/followApp');
    const { keepRunning } = jest.requireActual<typeof Service>(
        `../../src/services/background/foregroundService${os === 'android' ? '.android' : ''}.ts`
    );
    followApp({ recorder, sensors: hub, hiddenTime: null, keepRunning, clock, onError });
    await connectFirst();
    await pass(2000);

    return {
        ...rig,
        hub,
        sensor,
        recorder,
        cues,
        faults: () => [...errors, ...system.faults, ...rig.misuses],
        live: () => recorder.state.get().recordings[0].state.get(),
        start: () => recorder.start({ type: 'batting', label: 'Nets', playerId: OWNER, playerName: 'Sample Player' }),
        swing: () => motion.swing({ peakDps: 1200, durationMs: 150 }),
        /** The link drops, and the sensor cannot be heard for a while. */
        outOfRange(ms: number) {
            sensor.silentUntil = Date.now() + ms;
            rig.native.dropLink(sensor);
        },
        sessions: () => database.read((sql) => listSessions(sql, OWNER, { limit: 10 })),
    };
}
