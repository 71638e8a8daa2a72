import type { ProfileInput, Role, SessionUpload } from '@cricket/shared/contract';
import type { SampleLocation } from '../../src/db/samples/open';
import { startTestServer, type TestServer } from './server';
import { anUpload } from './uploads';

const clientOver = (http: TestServer['http']) => ({
    get: (path: string) => http.get(`/api${path}`),
    post: (path: string, body?: object) => http.post(`/api${path}`).send(body),
    patch: (path: string, body: object) => http.patch(`/api${path}`).send(body),
    delete: (path: string) => http.delete(`/api${path}`),
    sendChunk: (path: string, bytes: Buffer) => http.post(`/api${path}`).type('application/gzip').send(bytes),
    sendBundle: (path: string, bytes: Buffer) => http.post(`/api${path}`).type('application/octet-stream').send(bytes),
});

type Client = ReturnType<typeof clientOver>;

export interface Member extends Client {
    id: string;
    inviteCode(): Promise<string>;
    record(details?: Partial<SessionUpload>, daysAgo?: number): Promise<SessionUpload>;
}

/** One server for the test file, with shorthand for players and coaches on it. */
export function useClub(samples?: () => SampleLocation) {
    let server: TestServer;
    beforeAll(async () => {
        server = await startTestServer({}, samples?.());
    }, 60_000);
    afterAll(() => server.close());

    return {
        get context() {
            return server.context;
        },
        advanceClock: (ms: number) => server.advanceClock(ms),
        async join(role: Role, details?: Partial<ProfileInput>): Promise<Member> {
            const { userId, http } = await server.createUser(role, details);
            const client = clientOver(http);
            return {
                ...client,
                id: userId,
                inviteCode: async () => (await client.get('/profile')).body.inviteCode,
                async record(more, daysAgo) {
                    const upload = anUpload(more, daysAgo);
                    await client.post('/sessions', upload).expect(201);
                    return upload;
                },
            };
        },
        async link(coach: Member, player: Member): Promise<string> {
            return (await coach.post('/links', { inviteCode: await player.inviteCode() }).expect(201)).body.id;
        },
    };
}
