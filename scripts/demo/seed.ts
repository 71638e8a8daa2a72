import type { Role, Session, SessionUpload, Skill, Tokens, UserProfile } from '@cricket/shared/contract';
import { bundleChunks } from '@cricket/shared/sensor';
import { BALLS_PER_OVER, DAY_MS, localDay } from '@cricket/shared/training';
import { type Plan, scatter, simulateSession } from './simulateSession';

const HISTORY_DAYS = 56;

export const PASSWORD = 'sample-nets';

interface SampleAccount {
    email: string;
    displayName: string;
    primarySkill: Skill;
}

interface SamplePlayer extends SampleAccount {
    /** What they did so many days ago, if anything. */
    on(daysAgo: number): Plan | false;
    /** To the coach's note. */
    reply?: string;
}

const COACH: SampleAccount = { email: 'coach@example.com', displayName: 'Sample Coach', primarySkill: 'allround' };

const PLAYERS: SamplePlayer[] = [
    {
        email: 'batter@example.com',
        displayName: 'Sample Batter',
        primarySkill: 'batting',
        on: (daysAgo) =>
            daysAgo % 4 === 0 && {
                label: daysAgo % 8 ? 'Sample throwdowns' : 'Sample nets',
                type: 'batting',
                balls: 24 + (daysAgo % 7) * 3,
                typicalDps: 1400 - 4 * daysAgo,
                fullerDeg: -0.4 * daysAgo,
            },
    },
    {
        email: 'bowler@example.com',
        displayName: 'Sample Bowler',
        primarySkill: 'bowling',
        reply: 'thanks, but my back was stiff in the last two overs.',
        on: (daysAgo) =>
            (daysAgo < 4 || daysAgo % 5 === 0) && {
                label: 'Sample spell',
                type: 'bowling',
                balls: daysAgo < 4 ? 54 - 6 * daysAgo : 30,
                typicalDps: 1600,
                fade: daysAgo ? 0 : 0.12,
            },
    },
    {
        email: 'allrounder@example.com',
        displayName: 'Sample All-rounder',
        primarySkill: 'allround',
        on: (daysAgo) =>
            daysAgo % 3 === 1 && { label: 'Sample nets', type: daysAgo % 2 ? 'bowling' : 'batting', balls: 24, typicalDps: 1250 },
    },
];

/** Players without accounts. `spells` are their overs in yesterday's match, and `weekly` in each one before. */
const JUNIORS = [
    { displayName: 'Sample Junior Quick', age: 10, bowlingStyle: 'pace', weekly: 4, spells: [3, 2] },
    { displayName: 'Sample Junior Seamer', age: 12, bowlingStyle: 'pace', weekly: 6, spells: [3, 2], targetOvers: 12 },
    { displayName: 'Sample Junior Spinner', age: 14, bowlingStyle: 'spin', weekly: 8, spells: [6] },
];

export const SAMPLE_ACCOUNTS = [COACH, ...PLAYERS];

function client(url: string, token = '') {
    return async <Reply>(method: string, path: string, body: object = {}): Promise<Reply> => {
        const isBinary = body instanceof Uint8Array;
        const headers = { 'Content-Type': `application/${isBinary ? 'octet-stream' : 'json'}`, Authorization: `Bearer ${token}` };
        const reply = await fetch(`${url}/api${path}`, {
            method,
            headers,
            body: isBinary ? Buffer.from(body) : JSON.stringify(body),
        });
        if (!reply.ok) throw new Error(`${method} ${path} failed: ${await reply.text()}`);
        return (reply.status === 204 ? undefined : await reply.json()) as Reply;
    };
}

async function createAccount(url: string, role: Role, { email, displayName, primarySkill }: SampleAccount) {
    const { accessToken } = await client(url)<Tokens>('POST', '/auth/signup', { email, password: PASSWORD, role });
    const call = client(url, accessToken);
    const profile = { role, displayName, primarySkill, battingHand: 'right', bowlingArm: 'right', units: 'kmh' };
    return { call, profile: await call<UserProfile>('PUT', '/profile', profile) };
}

type Call = ReturnType<typeof client>;

const timeAgo = (days: number) => new Date(Date.now() - days * DAY_MS).toISOString();

const addNote = (call: Call, sessionId: string | undefined, text: string) =>
    call('POST', `/sessions/${sessionId}/notes`, { id: crypto.randomUUID(), text: `Sample note: ${text}` });

function addSpell(coach: Call, playerId: string, overs: number, daysAgo: number) {
    const startedAt = timeAgo(daysAgo);
    return coach('POST', '/sessions', {
        id: crypto.randomUUID(),
        playerId,
        type: 'bowling',
        source: 'manual',
        label: 'Sample match',
        startedAt,
        endedAt: startedAt,
        utcOffsetMin: -new Date(startedAt).getTimezoneOffset(),
        durationSec: 0,
        sensorMounts: [],
        signalLoss: [],
        missedDeliveries: overs * BALLS_PER_OVER,
        events: [],
    } satisfies SessionUpload);
}

async function addJuniors(coach: Call): Promise<void> {
    for (const { age, weekly, spells, targetOvers, ...junior } of JUNIORS) {
        const id = crypto.randomUUID();
        await coach('POST', '/players', {
            ...junior,
            id,
            consent: true,
            primarySkill: 'bowling',
            battingHand: 'right',
            bowlingArm: 'right',
            birthMonth: timeAgo(age * 365).slice(0, 7),
            weeklyTarget: targetOvers ? { deliveries: targetOvers * BALLS_PER_OVER, since: localDay(timeAgo(1), 0) } : null,
        });
        for (let daysAgo = HISTORY_DAYS - 6; daysAgo > 1; daysAgo -= 7)
            for (const overs of [weekly / 2, weekly / 2]) await addSpell(coach, id, overs, daysAgo);
        for (const overs of spells) await addSpell(coach, id, overs, 1);
    }
}

/** Fills an empty server, through its API, with a coach, three linked players and three juniors. */
export async function seed(url: string): Promise<void> {
    const coach = await createAccount(url, 'coach', COACH);
    for (const player of PLAYERS) {
        const { call, profile } = await createAccount(url, 'player', player);
        await coach.call('POST', '/links', { inviteCode: profile.inviteCode });

        let latest: Session | undefined;
        for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo--) {
            const plan = player.on(daysAgo);
            if (!plan) continue;
            const typicalDps = plan.typicalDps * (1 + 0.02 * scatter(0, daysAgo));
            const endedAt = new Date(Date.now() - daysAgo * DAY_MS);
            const { upload, chunks } = simulateSession({ ...plan, typicalDps }, endedAt, daysAgo);
            latest = await call<Session>('POST', '/sessions', upload);
            await call('POST', `/sessions/${upload.id}/chunks`, bundleChunks(chunks));
        }
        await addNote(coach.call, latest?.id, 'good rhythm today.');
        if (player.reply) await addNote(call, latest?.id, player.reply);
    }
    await addJuniors(coach.call);
}
