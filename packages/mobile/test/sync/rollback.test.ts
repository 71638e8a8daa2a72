import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { anUpload } from '../../../api/test/support/uploads';
import { LIST, noReply, Phone, PULL, refusing, signUp } from './phone';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test.each([0, 1, 2])(
    'a session that was confirmed, never listed and then lost is sent again, after %i other uploads',
    async (others) => {
        const batter = await signUp(server.url, 'player', 'Sample Batter');
        const phone = await new Phone().signIn(batter);
        await phone.record({}, []);
        await phone.settle();

        const { db } = server.context;
        const counter = await db
            .selectFrom('changeCounters')
            .selectAll()
            .where('playerId', '=', phone.ownerId)
            .executeTakeFirstOrThrow();
        phone.network = refusing(new RegExp(`${PULL}|${LIST}`), noReply());
        const { id } = await phone.record({}, []);
        await phone.sync.refresh();
        expect((await phone.detail(id))?.session.syncState).toBe('synced');

        await db.deleteFrom('sessions').where('id', '=', id).execute();
        await db.updateTable('changeCounters').set(counter).where('playerId', '=', phone.ownerId).execute();
        for (let n = 0; n < others; n++) await batter.api.sessions.upload(anUpload());
        await phone.settle();
        await phone.settle();
        expect((await batter.api.sessions.get(id)).events).toHaveLength(3);
        await phone.sync.close(phone.ownerId, 'everything');
    }
);
