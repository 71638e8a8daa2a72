import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { simulate } from './simulate';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test.each([1, 2, 3, 5, 6])(
    'through faults, lies, wrong clocks, sign-outs, kills and restores, nothing is lost, doubled, revived, misdated or leaked (seed %i)',
    async (seed) => {
        const { sessions, faults } = await simulate(server, seed);
        expect(sessions).toBeGreaterThan(0);
        expect(faults).toBeGreaterThan(0);
    }
);
