import { sql } from 'kysely';
import { lockPlayer } from '../src/services/changeCounter.service';
import { TEST_DATABASE_URL } from './support/database';
import { useClub } from './support/club';
import { aPlayer } from './support/scene';
import { anUpload } from './support/uploads';

const club = useClub();
// The embedded database runs one transaction at a time.
const onPostgres = TEST_DATABASE_URL ? test : test.skip;

async function untilWaiting(requests: number): Promise<void> {
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    while ((await waiting.execute(club.context.db)).rows.length < requests);
}

onPostgres('a player deletes their account while their coach ends the link', async () => {
    const [player, coach] = [await club.join('player'), await club.join('coach')];
    const linkId = await club.link(coach, player);

    // Both change the link and the invite code. Holding the code's row stops each at the worst moment.
    const replies = await club.context.db.transaction().execute(async (trx) => {
        await trx.selectFrom('profiles').select('userId').where('userId', '=', player.id).forUpdate().execute();
        const deletion = player.delete('/account').then(({ status }) => status);
        await untilWaiting(1);
        const revoke = coach.patch(`/links/${linkId}`, { status: 'revoked' }).then(({ status }) => status);
        await untilWaiting(2);
        return [deletion, revoke];
    });
    expect(await Promise.all(replies)).toEqual([202, 200]);
});

onPostgres("a coach deletes a junior's session while its upload is being stored", async () => {
    const coach = await club.join('coach');
    const junior = aPlayer();
    await coach.post('/players').send(junior).expect(201);
    const session = anUpload({ playerId: junior.id });

    const replies = await club.context.db.transaction().execute(async (trx) => {
        await sql`lock table session_events`.execute(trx);
        const upload = coach
            .post('/sessions')
            .send(session)
            .then(({ status }) => status);
        await untilWaiting(1);
        const deletion = coach.delete(`/sessions/${session.id}`).then(({ status }) => status);
        await Promise.race([deletion, untilWaiting(2)]);
        return [upload, deletion];
    });
    expect(await Promise.all(replies)).toEqual([201, 204]);
    await coach.get(`/sessions/${session.id}`).expect(404);
});

onPostgres("a server that falls silent while holding a player's lock does not keep it", async () => {
    const player = await club.join('player');
    let stored = false;
    const silent = club.context.db.transaction().execute(async (trx) => {
        await lockPlayer(trx, player.id);
        await player.record();
        stored = true;
    });
    await expect(silent).rejects.toThrow();
    expect(stored).toBe(true);
});

test('of two imports of one recording that arrive together, one is stored', async () => {
    const player = await club.join('player');
    const { id, ...upload } = anUpload({ source: 'import' });
    const twins = [id, id.slice(0, 14) + anUpload().id.slice(14)];
    const replies = await Promise.all(twins.map((twinId) => player.post('/sessions').send({ ...upload, id: twinId })));
    expect(replies.map(({ body }) => body.error?.code ?? 'stored').sort()).toEqual(['already_imported', 'stored']);
});
