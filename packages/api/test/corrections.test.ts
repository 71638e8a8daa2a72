import { startTestServer, type TestServer } from './support/server';
import { anUpload } from './support/uploads';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function aSession() {
    const { http } = await server.createUser();
    const upload = anUpload();
    await http.post('/api/sessions').send(upload).expect(201);
    const edit = async (body: object, status = 200) =>
        (await http.patch(`/api/sessions/${upload.id}`).send(body).expect(status)).body;
    return { edit, eventId: upload.events[0].id };
}

const minutesAgo = (minutes: number) => new Date(server.context.now().getTime() - minutes * 60_000).toISOString();

test('a correction that is sent again gives way to a newer one, field by field', async () => {
    const { edit, eventId } = await aSession();
    const [older, newer] = [minutesAgo(20), minutesAgo(10)];
    await edit({ label: 'Made now' });
    await edit({ missedDeliveries: 6, madeAt: newer });
    expect(await edit({ label: 'Old', missedDeliveries: 2, eventStatus: { [eventId]: 'setAside' }, madeAt: older })).toMatchObject({
        label: 'Made now',
        missedDeliveries: 6,
        corrections: { missedDeliveries: { value: 6, at: newer }, [eventId]: { value: 'setAside', at: older } },
    });
});

test('a correction dated in the future does not block the next', async () => {
    const { edit } = await aSession();
    await edit({ label: 'Future', madeAt: '9999-01-01T00:00:00Z' });
    expect(await edit({ label: 'Next' })).toMatchObject({ label: 'Next' });
});

test('the read mark moves neither back nor into the future', async () => {
    const { edit } = await aSession();
    const notesReadAt = minutesAgo(5);
    await edit({ notesReadAt });
    expect(await edit({ notesReadAt: minutesAgo(9) })).toMatchObject({ notesReadAt });
    expect((await edit({ notesReadAt: minutesAgo(-60) })).notesReadAt <= minutesAgo(0)).toBe(true);
});

test.each([{ madeAt: '2027-13-45T00:00:00Z' }, { notesReadAt: 'soon' }, { eventStatus: { label: 'soft' } }])(
    '%j is refused',
    async (body) => {
        const { edit } = await aSession();
        expect(await edit(body, 400)).toMatchObject({ error: { code: 'invalid' } });
    }
);

test('a player may name their coach as the recorder, and nobody else', async () => {
    const [player, coach, stranger] = [
        await server.createUser(),
        await server.createUser('coach'),
        await server.createUser('coach'),
    ];
    await coach.http.post('/api/links').send({ inviteCode: player.profile.inviteCode }).expect(201);
    const recorderOf = async (recordedBy: string) =>
        (
            await player.http
                .post('/api/sessions')
                .send({ ...anUpload(), recordedBy })
                .expect(201)
        ).body.recordedBy;
    expect([await recorderOf(coach.userId), await recorderOf(stranger.userId)]).toEqual([coach.userId, player.userId]);
});
