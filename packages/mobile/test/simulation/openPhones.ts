import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { newEmail, PASSWORD } from '../../../api/test/support/server';
import { anUpload } from '../../../api/test/support/uploads';
import { standingOf } from '../../src/services/sync/syncStatus';
import type { RunningApp } from './handset';
import { playerFor, type World } from './world';

/** Only a timer this short may stand between a change and an open phone. */
const FOLLOWS_WITHIN_MS = 3000;
/** Far longer than it takes, and shorter than a held pull, whose end would bring the change anyway. */
const GIVE_UP_MS = 20_000;

async function allComeTo(apps: RunningApp[], what: string, holds: (app: RunningApp) => unknown): Promise<void> {
    const deadline = Date.now() + GIVE_UP_MS;
    for (const app of apps) {
        while (!(await holds(app))) {
            assert(Date.now() < deadline, `an open phone never ${what}: ${JSON.stringify(app.sync.status.get())}`);
            app.fireTimers(FOLLOWS_WITHIN_MS);
            await sleep(5);
        }
    }
}

async function checkHandover({ server }: World, coaches: RunningApp[]): Promise<void> {
    const [junior] = (await coaches[0]?.juniors()) ?? [];
    if (!junior) return;
    const sessionsOn = async (app: RunningApp) => (await app.list()).filter(({ playerId }) => playerId === junior.id);
    const held = await sessionsOn(coaches[0]);
    const details = {
        email: newEmail(),
        password: PASSWORD,
        role: 'player',
        handoverCode: await coaches[0].sync.requestHandover(junior.id),
    };
    const tokens = (await server.http.post('/api/auth/signup').send(details).expect(201)).body;
    assert.equal((await server.as(tokens).get('/api/sessions')).body.items.length, held.length, 'a hand-over lost sessions');
    await allComeTo(coaches, 'gave up its rights over a junior', async (app) => {
        const sessions = await sessionsOn(app);
        const isManaged = (await app.juniors()).some(({ id }) => id === junior.id);
        return !isManaged && sessions.length === held.length && sessions.every(({ may }) => !may.change);
    });
}

/** With the network healed and nobody touching them, the phones follow changes made elsewhere, up to the account's deletion. */
export async function checkOpenPhones(world: World): Promise<void> {
    const [player] = world.users;
    const apps = await Promise.all(world.handsets.map((handset) => handset.open()));
    for (const app of apps) if (!app.isOnScreen) app.setForeground(true);
    await allComeTo(apps, 'said "Synced"', (app) => standingOf(app.sync.status.get()) === 'synced');
    const following = apps.filter(({ userId }) => playerFor(world, userId as string) === player.userId);
    const own = following.filter(({ userId }) => userId === player.userId);
    const coaches = following.filter((app) => !own.includes(app));

    const api = await player.signIn();
    const upload = anUpload();
    await api.sessions.upload(upload);
    await allComeTo(following, 'showed a new session', async (app) => (await app.list()).some(({ id }) => id === upload.id));

    await api.profile.save({ ...player.profile, displayName: 'Sample Newcomer' });
    await allComeTo(own, 'showed a new name', (app) => app.profile?.displayName === 'Sample Newcomer');

    for (const { id } of await api.links.list()) await api.links.revoke(id);
    await allComeTo(coaches, "dropped a former player's sessions", async (app) =>
        (await app.list()).every(({ playerId }) => playerId !== player.userId)
    );
    await checkHandover(world, coaches);

    await api.account.remove();
    await allComeTo(own, 'left a deleted account', (app) => app.userId === null);
}
