import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ProfileInput, Role, Tokens, UserProfile } from '@cricket/shared/contract';
import supertest from 'supertest';
import { loadConfig } from '../../src/config/settings';
import type { SampleLocation } from '../../src/db/samples/open';
import { createLogger } from '../../src/logger';
import { startServer } from '../../src/server';
import { openContext } from '../../src/services/context';
import { createPostgresDatabase, TEST_DATABASE_URL } from './database';
import { emptyDatabase } from './emptyDatabase';
import { heldToOpenApi } from './openApi';

export const PASSWORD = 'cover drive 4';

export const newEmail = () => `${randomUUID()}@example.test`;

export const profileFor = (role: Role, details: Partial<ProfileInput> = {}): ProfileInput => ({
    role,
    displayName: role === 'player' ? 'Sample Player' : 'Sample Coach',
    battingHand: 'right',
    bowlingArm: 'right',
    primarySkill: 'allround',
    units: 'kmh',
    usualWeeklyDeliveries: null,
    ...details,
});

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

/** The real server on a loopback port: PGlite in memory, or a fresh PostgreSQL database when TEST_DATABASE_URL is set. */
export async function startTestServer(settings: Record<string, string> = {}, samples: SampleLocation = { kind: 'database' }) {
    const postgres = TEST_DATABASE_URL ? await createPostgresDatabase() : null;
    const folder = mkdtempSync(join(tmpdir(), 'cricket-api-'));
    const DATA_DIR = join(folder, 'data');
    mkdirSync(DATA_DIR);
    const config = loadConfig({ PORT: '0', DATA_DIR, ...settings });
    config.database = postgres ? { kind: 'postgres', url: postgres.url } : { kind: 'memory', from: await emptyDatabase() };
    config.samples = samples;

    let clockOffsetMs = 0;
    const logLines: string[] = [];
    const context = await openContext(config, {
        now: () => new Date(Date.now() + clockOffsetMs),
        log: createLogger('debug', { write: (line) => logLines.push(line) }),
    });
    const server = await startServer(context);

    /** Requests without a token. Paths start with /api. */
    const http = supertest.agent(server.url).use(heldToOpenApi);
    const as = ({ accessToken }: Pick<Tokens, 'accessToken'>) =>
        supertest.agent(server.url).use(heldToOpenApi).auth(accessToken, { type: 'bearer' });

    /** An account with no profile yet. */
    async function signUp(role: Role = 'player', email = newEmail()) {
        const tokens: Tokens = (await http.post('/api/auth/signup').send({ email, password: PASSWORD, role }).expect(201)).body;
        return { ...tokens, email, http: as(tokens) };
    }

    async function createUser(role: Role = 'player', details: Partial<ProfileInput> = {}) {
        const account = await signUp(role);
        const profile: UserProfile = (await account.http.put('/api/profile').send(profileFor(role, details)).expect(200)).body;
        return { ...account, profile };
    }

    return {
        url: server.url,
        context,
        logLines,
        http,
        as,
        signUp,
        createUser,
        /** Access tokens last 15 minutes of this clock. */
        advanceClock: (ms: number) => void (clockOffsetMs += ms),
        async close() {
            await server.stop();
            await context.close();
            await postgres?.drop();
            rmSync(folder, { recursive: true });
        },
    };
}
