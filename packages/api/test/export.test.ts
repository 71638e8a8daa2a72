import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { LIMITS, MEASURES } from '@cricket/shared/contract';
import { MotionPipeline } from '@cricket/shared/motion';
import { fileInMemory, readRecording } from '@cricket/shared/recordings';
import { encodeChunk } from '@cricket/shared/sensor';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { simulatedNets } from '../../shared/test/support/exports';
import { issueResetCode } from '../src/services/passwordReset.service';
import { startTestServer, type TestServer, type TestUser } from './support/server';
import { aChunk, anUpload, eventsAt, UNEVEN_SPEEDS } from './support/uploads';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function exportOf({ http }: TestUser, query = {}): Promise<Record<string, string>> {
    const { body } = await http
        .get('/api/account/export')
        .query(query)
        .parse((reply, done) => buffer(reply).then((bytes) => done(null, bytes)))
        .expect(200)
        .expect('Content-Disposition', /attachment/);
    return Object.fromEntries(Object.entries(unzipSync(body)).map(([name, bytes]) => [name, Buffer.from(bytes).toString()]));
}

const rowsOf = (csv: string) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
const asText = (row: object) => Object.fromEntries(Object.entries(row).map(([name, value]) => [name, String(value)]));
const sendChunk = ({ http }: TestUser, id: string, seq: number, bytes: Uint8Array) =>
    http.post(`/api/sessions/${id}/chunks/wrist/${seq}`).type('application/gzip').send(Buffer.from(bytes)).expect(204);

async function coachedPlayer() {
    const [player, coach] = [await server.createUser(), await server.createUser('coach')];
    await coach.http.post('/api/links').send({ inviteCode: player.profile.inviteCode }).expect(201);
    return { player, coach };
}

test('every table is in the export, or is known to hold nothing of the person worth having', async () => {
    const { player, coach } = await coachedPlayer();
    const upload = anUpload({ events: eventsAt(UNEVEN_SPEEDS), label: 'Tuesday nets' });
    await player.http.post('/api/sessions').send(upload).expect(201);
    await sendChunk(player, upload.id, 0, aChunk(1234));
    await coach.http.post(`/api/sessions/${upload.id}/notes`).send({ id: randomUUID(), text: 'Elbow up' }).expect(201);
    await issueResetCode(server.context, player.email);

    const samples = [`samples/${upload.id}/wrist.csv`, '20,0,0,2048,0,0,1234'];
    const exported = {
        users: ['profile.json', player.email],
        profiles: ['profile.json', player.profile.inviteCode],
        coach_links: ['profile.json', coach.profile.displayName],
        sign_ins: ['profile.json', '"signIns": [\n'],
        insights: ['profile.json', 'fastest shot'],
        sessions: ['sessions.csv', 'Tuesday nets'],
        session_events: ['events.csv', upload.events[7].id],
        notes: ['notes.csv', 'Elbow up'],
        sample_chunks: samples,
        sample_packs: samples,
    };
    const secrets = ['refresh_tokens', 'reset_codes', 'handover_codes', 'server_secrets', 'deleted_account_tokens'];
    const bookkeeping = [
        'applied_edits',
        'applied_profile_edits',
        'applied_revocations',
        'awaited_emails',
        'change_counters',
        'coach_read_marks',
        'database_epoch',
        'deleted_sessions',
        'deletion_requests',
        'ended_runs',
        'migrations',
        'removed_notes',
        'sample_erasures',
        'sample_store',
        'server_clock',
        'throttles',
    ];
    const { rows } = await sql`select tablename from pg_tables where schemaname = current_schema()`.execute(server.context.db);
    expect(rows.map(({ tablename }) => tablename).sort()).toEqual([...Object.keys(exported), ...secrets, ...bookkeeping].sort());

    const files = await exportOf(player);
    for (const [file, trace] of Object.values(exported)) expect(files[file]).toContain(trace);
    expect(Object.values(files).join()).not.toMatch(/hash|\$2[aby]\$/i);
    expect(Object.values(files).join()).not.toContain(coach.email);
});

test('every field of a session, an event and a note is in the export, but for those that only sync uses', async () => {
    const player = await server.createUser();
    const technique = { backliftDeg: 90, downswingMs: 250, arcDeg: 140, planeDeg: 60, followThroughDeg: 80 };
    const events = eventsAt([50, 60]).map((event) => ({ ...event, clockMs: event.index, technique }));
    const upload = anUpload({ events });
    await player.http.post('/api/sessions').send(upload).expect(201);
    const files = await exportOf(player);

    const leftOut = async (table: string, file: string) => {
        const { rows } = await sql`select column_name from information_schema.columns
            where table_schema = current_schema() and table_name = ${table}`.execute(server.context.db);
        const header = files[file].slice(1).split('\r\n')[0].split(',');
        const names = rows.map(({ columnName }) => columnName.replace(/_(.)/g, (_, letter) => letter.toUpperCase()));
        return names.filter((name) => !header.includes(name)).sort();
    };
    // The player is the export's own, the author is named, and the averages have a column each.
    expect(await leftOut('sessions', 'sessions.csv')).toEqual([
        'averages',
        'correctionBytes',
        'corrections',
        'notesReadAt',
        'playerId',
        'revision',
    ]);
    expect(await leftOut('notes', 'notes.csv')).toEqual(['authorId', 'receivedAt', 'revision']);
    const [session] = rowsOf(files['sessions.csv']);
    expect(MEASURES.map((name) => Number(session[`averages.${name}`]))).toEqual([55, ...Object.values(technique)]);
    expect(rowsOf(files['events.csv'])).toMatchObject(events.map(({ technique, ...event }) => asText({ ...event, ...technique })));
});

test("a coach's export holds their notes, and nothing of a linked player's training", async () => {
    const { player, coach } = await coachedPlayer();
    const upload = anUpload({ playerId: player.userId });
    await coach.http.post('/api/sessions').send(upload).expect(201);
    await coach.http.post(`/api/sessions/${upload.id}/notes`).send({ id: randomUUID(), text: 'Head still' }).expect(201);
    await player.http.post(`/api/sessions/${upload.id}/notes`).send({ id: randomUUID(), text: 'My back hurts' }).expect(201);

    const files = await exportOf(coach);
    expect(rowsOf(files['notes.csv'])).toMatchObject([{ text: 'Head still' }]);
    expect([rowsOf(files['sessions.csv']), rowsOf(files['events.csv'])]).toEqual([[], []]);
});

test("a coach gets a managed player's data", async () => {
    const coach = await server.createUser('coach');
    const junior = {
        id: randomUUID(),
        displayName: 'Sample Junior',
        battingHand: 'left',
        bowlingArm: 'left',
        primarySkill: 'bowling',
    };
    await coach.http
        .post('/api/players')
        .send({ ...junior, birthMonth: '2015-04', consent: true })
        .expect(201);
    const upload = anUpload({ playerId: junior.id });
    await coach.http.post('/api/sessions').send(upload).expect(201);

    const files = await exportOf(coach, { playerId: junior.id });
    expect(JSON.parse(files['profile.json'])).toMatchObject({ ...junior, birthMonth: '2015-04', email: null });
    expect(rowsOf(files['sessions.csv'])).toMatchObject([{ id: upload.id, recordedBy: coach.profile.displayName }]);
});

test("users' text stays text in a spreadsheet, in any script", async () => {
    const player = await server.createUser();
    const upload = anUpload({ label: '=1+1', utcOffsetMin: -300 });
    await player.http.post('/api/sessions').send(upload).expect(201);
    const texts = ['@SUM(A1)\nsecond line', '-2 overs, "tired"', 'কনুই উঁচু'];
    for (const text of texts)
        await player.http.post(`/api/sessions/${upload.id}/notes`).send({ id: randomUUID(), text }).expect(201);

    const files = await exportOf(player);
    expect(files['notes.csv'][0]).toBe('\ufeff');
    expect(rowsOf(files['sessions.csv'])).toMatchObject([{ label: "'=1+1", utcOffsetMin: '-300' }]);
    expect(
        rowsOf(files['notes.csv'])
            .map(({ text }) => text)
            .sort()
    ).toEqual([`'${texts[1]}`, `'${texts[0]}`, texts[2]]);
});

function record(samples, { isLive = false, isPaused = (_t) => false } = {}) {
    const [stored, swings] = [[], []];
    const pipeline = new MotionPipeline({
        type: 'batting',
        onSample: (_sensorId, sample) => stored.push(sample),
        onEvent: (event, final) => final && swings.push(event),
    });
    pipeline.addSensor('wrist', 'wrist');
    for (const sample of samples) {
        if (isPaused(sample.t)) pipeline.pause();
        else pipeline.resume();
        pipeline.push('wrist', sample, isLive ? sample.t : null);
    }
    pipeline.finish();
    return { stored, swings };
}

test('the samples of a session with a late start, a pause and a lost signal give the same swings when read again', async () => {
    const player = await server.createUser();
    const lateMs = 14_320;
    const heard = [...simulatedNets(12)]
        .filter(({ t }) => t < 24_000 || t > 30_000)
        .map((sample) => ({ ...sample, t: sample.t + lateMs }));
    const live = record(heard, { isLive: true, isPaused: (t) => t > lateMs + 9000 && t < lateMs + 16_500 });
    const upload = anUpload();
    await player.http.post('/api/sessions').send(upload).expect(201);
    const seqOf = ({ t }) => Math.floor(t / LIMITS.chunkMs);
    for (const seq of [...new Set(live.stored.map(seqOf))].reverse())
        await sendChunk(player, upload.id, seq, encodeChunk(live.stored.filter((sample) => seqOf(sample) === seq)));

    const csv = (await exportOf(player))[`samples/${upload.id}/wrist.csv`];
    const { samples, warnings } = await readRecording([fileInMemory('wrist.csv', Buffer.from(csv))]);
    expect(csv.split('\n')[1]).toMatch(`${lateMs},`);
    expect([...samples].map((sample) => ({ ...sample, t: sample.t + lateMs }))).toEqual(live.stored);
    expect(warnings).toEqual([]);

    const figuresOf = ({ swings }, fromMs) =>
        swings.map(({ peakAtMs, status, peakSpeedKmh, technique: { planeDeg, ...technique } }) => [
            peakAtMs - fromMs,
            status,
            peakSpeedKmh,
            technique,
        ]);
    const again = record(samples);
    expect(live.swings).toHaveLength(8);
    expect(figuresOf(again, 0)).toEqual(figuresOf(live, lateMs));
    // Which way is up is followed through a pause, whose samples are not kept, so it takes some seconds to find again.
    const settledPlanesOf = ({ swings }, fromMs) =>
        swings.filter(({ t }) => t - fromMs < 9000 || t - fromMs > 26_500).map(({ planeAngleDeg }) => planeAngleDeg);
    expect(settledPlanesOf(again, 0)).toEqual(settledPlanesOf(live, lateMs));
});
