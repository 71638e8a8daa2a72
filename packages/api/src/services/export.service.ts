// Everything that the server holds about one person, as the files of a zip. Each file is read as it is sent.
import { Readable } from 'node:stream';
import { can, eventSchema, MEASURES, type MotionEvent, type Technique, techniqueSchema } from '@cricket/shared/contract';
import { AXES, decodeChunk } from '@cricket/shared/sensor';
import { type Cell, csvHeader, csvRows } from '@cricket/shared/spreadsheet';
import { localDay } from '@cricket/shared/training';
import { ZipFile } from 'yazl';
import { HttpError } from '../errors';
import { requirePlayerAccess, standingOf } from './access.service';
import type { Context } from './context';
import { findProfile } from './profile.service';
import { listChunks, streamChunks } from './samples.service';

const ROWS_AT_ONCE = 200;
/** Samples are nearly all of it, and shrink little more for several times the work. */
const QUICKEST = 1;

const SESSION_COLUMNS = [
    'id',
    'type',
    'source',
    'label',
    'startedAt',
    'endedAt',
    'movedFrom',
    'utcOffsetMin',
    'durationSec',
    'eventCount',
    'softCount',
    'missedDeliveries',
    'clippedCount',
    'avgPeakSpeedKmh',
    'bestPeakSpeedKmh',
    'bestClipped',
    'avgPlaneAngleDeg',
    'mainMount',
    'sensorMounts',
    'signalLoss',
] as const;
const EVENT_COLUMNS = Object.keys(eventSchema.omit(['technique']).fields) as Exclude<keyof MotionEvent, 'technique'>[];
const TECHNIQUE_COLUMNS = Object.keys(techniqueSchema.fields) as (keyof Technique)[];

function cellOf(value: unknown): Cell {
    if (value instanceof Date) return value.toISOString();
    return Array.isArray(value) ? JSON.stringify(value) : (value as Cell);
}

function* inBatches<T>(items: T[]): Generator<T[]> {
    for (let start = 0; start < items.length; start += ROWS_AT_ONCE) yield items.slice(start, start + ROWS_AT_ONCE);
}

async function* profileJson({ db }: Context, userId: string) {
    const { email, role } = await db
        .selectFrom('users')
        .select(['email', 'role'])
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
    const links = await db
        .selectFrom('coachLinks')
        .leftJoin('profiles as coach', (join) => join.onRef('coach.userId', '=', 'coachId').on('status', '=', 'active'))
        .leftJoin('profiles as player', (join) => join.onRef('player.userId', '=', 'playerId').on('status', '=', 'active'))
        .select(['coach.displayName as coach', 'player.displayName as player', 'status', 'coachLinks.createdAt'])
        .where((eb) => eb.or([eb('coachId', '=', userId), eb('playerId', '=', userId)]))
        .orderBy('coachLinks.createdAt')
        .execute();
    const signIns = await db.selectFrom('signIns').select('createdAt').where('userId', '=', userId).orderBy('createdAt').execute();
    const insights = await db
        .selectFrom('insights')
        .select(['kind', 'textKmh as text', 'sessionIds', 'createdAt'])
        .where('playerId', '=', userId)
        .orderBy('createdAt')
        .execute();
    yield JSON.stringify({ id: userId, email, role, ...(await findProfile(db, userId)), links, signIns, insights }, null, 2);
}

async function* sessionsCsv({ db }: Context, ids: string[]) {
    yield csvHeader([...SESSION_COLUMNS, 'day', 'recordedBy', ...MEASURES.map((name) => `averages.${name}`)]);
    for (const batch of inBatches(ids)) {
        const rows = await db
            .selectFrom('sessions')
            .leftJoin('profiles', 'profiles.userId', 'sessions.recordedBy')
            .select([...SESSION_COLUMNS, 'displayName', 'averages'])
            .where('id', 'in', batch)
            .orderBy('startedAt')
            .orderBy('id')
            .execute();
        yield csvRows(
            rows.map((row) => [
                ...SESSION_COLUMNS.map((name) => cellOf(row[name])),
                localDay(row.startedAt.toISOString(), row.utcOffsetMin),
                row.displayName,
                ...MEASURES.map((name) => row.averages?.[name]),
            ])
        );
    }
}

async function* eventsCsv({ db }: Context, ids: string[]) {
    yield csvHeader(['sessionId', ...EVENT_COLUMNS, ...TECHNIQUE_COLUMNS]);
    for (const id of ids) {
        const stored = await db.selectFrom('sessionEvents').select('events').where('sessionId', '=', id).executeTakeFirst();
        const rowOf = (event: MotionEvent) => [
            id,
            ...EVENT_COLUMNS.map((name) => event[name]),
            ...TECHNIQUE_COLUMNS.map((name) => event.technique?.[name]),
        ];
        for (const batch of inBatches<MotionEvent>(JSON.parse(stored?.events ?? '[]'))) yield csvRows(batch.map(rowOf));
    }
}

/** Those on the person's own sessions, and those that they wrote on others'. */
async function* notesCsv({ db }: Context, userId: string) {
    yield csvHeader(['id', 'sessionId', 'author', 'createdAt', 'text', 'eventId', 'editedAt']);
    const notes = db
        .selectFrom('notes')
        .innerJoin('sessions', 'sessions.id', 'notes.sessionId')
        .leftJoin('profiles', 'profiles.userId', 'notes.authorId')
        .selectAll('notes')
        .select('displayName')
        .where((eb) => eb.or([eb('sessions.playerId', '=', userId), eb('authorId', '=', userId)]))
        .orderBy('notes.createdAt')
        .orderBy('notes.id');
    const ids = (await notes.clearSelect().select('notes.id').execute()).map(({ id }) => id);
    for (const batch of inBatches(ids)) {
        const rows = await notes.where('notes.id', 'in', batch).execute();
        yield csvRows(
            rows.map((note) =>
                [note.id, note.sessionId, note.displayName, note.createdAt, note.text, note.eventId, note.editedAt].map(cellOf)
            )
        );
    }
}

async function* samplesCsv(context: Context, sessionId: string, sensorId: string) {
    yield `t_ms,${AXES.join()}\n`;
    for await (const { gzipped } of streamChunks(context, sessionId, { sensorId })) {
        yield decodeChunk(gzipped)
            .map(({ t, ax, ay, az, gx, gy, gz }) => `${t},${ax},${ay},${az},${gx},${gy},${gz}\n`)
            .join('');
    }
}

/** The caller's own data, or that of a player whom they manage. Destroy the stream to stop it. */
export async function exportAccount(context: Context, callerId: string, userId = callerId): Promise<Readable> {
    const { db } = context;
    await requirePlayerAccess(db, callerId, userId, 'read');
    if (!can('export', await standingOf(db, callerId, userId)))
        throw new HttpError('forbidden', 'Only the player can export their data');
    const sessions = await db
        .selectFrom('sessions')
        .select('id')
        .where('playerId', '=', userId)
        .orderBy('startedAt')
        .orderBy('id')
        .execute();
    const ids = sessions.map(({ id }) => id);

    const zip = new ZipFile();
    const output = zip.outputStream as Readable;
    let current: Readable | undefined;
    output.on('close', () => current?.destroy());
    const add = (name: string, read: () => AsyncIterable<string>) =>
        zip.addReadStreamLazy(name, { compressionLevel: QUICKEST }, (give) => {
            if (output.destroyed) return;
            current = Readable.from(read(), { objectMode: false });
            // A zip that lacks a part must not look whole.
            give(
                null,
                current.on('error', (error) => output.destroy(error))
            );
        });

    const sensors: [sessionId: string, sensorId: string][] = [];
    for (const id of ids) for (const { sensorId } of await listChunks(db, id)) sensors.push([id, sensorId]);
    add('profile.json', () => profileJson(context, userId));
    add('sessions.csv', () => sessionsCsv(context, ids));
    add('events.csv', () => eventsCsv(context, ids));
    add('notes.csv', () => notesCsv(context, userId));
    for (const [id, sensorId] of sensors) add(`samples/${id}/${sensorId}.csv`, () => samplesCsv(context, id, sensorId));
    zip.end();
    return output;
}
