import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { newEmail, PASSWORD, profileFor } from '../../../api/test/support/server';
import { anUpload } from '../../../api/test/support/uploads';
import { ApiError } from '../../src/services/api/apiError';
import { createUserApi } from '../../src/services/api/userApi';
import { systemClock } from '../../src/services/clock';
import { SyncService } from '../../src/services/sync/syncService';
import { noReply, Phone, until } from '../sync/phone';
import { detailsFor, progress } from '../sync/recordings';
import { FakeApi } from './fakeApi';

async function signUp() {
    const fake = new FakeApi();
    return { fake, api: fake.as(await fake.auth.signUp({ email: newEmail(), password: PASSWORD, role: 'player' })) };
}

test("the fake's switches delay a request, fail it, or lose only its reply", async () => {
    const { fake, api } = await signUp();
    const { sessions } = api;
    const [failed, unanswered] = [anUpload(), anUpload()];

    fake.failure = new ApiError('internal', 'Something went wrong.', { status: 500 });
    await expect(sessions.upload(failed)).rejects.toBe(fake.failure);
    Object.assign(fake, { failure: null, losesReplies: true });
    await expect(sessions.upload(unanswered)).rejects.toMatchObject({ code: 'unreachable' });

    Object.assign(fake, { losesReplies: false, latencyMs: 50 });
    const start = performance.now();
    expect((await sessions.list({})).items).toMatchObject([{ id: unanswered.id }]);
    expect(performance.now() - start).toBeGreaterThan(40);
});

test('through a slow outage the phone says so, and recovers by its own timer', async () => {
    const { fake: outage, api } = await signUp();
    const profile = await api.profile.save(profileFor('player'));
    Object.assign(outage, { latencyMs: 10, failure: noReply() });
    const { database, store } = new Phone();
    const clock = { ...systemClock, after: (ms: number, task: () => void) => systemClock.after(ms / 100, task) };
    const sync = new SyncService({ database, clock, newId: randomUUID, random: Math.random, onError() {} });
    const details = detailsFor(profile.id);
    await store.begin(details, progress);
    await store.complete(details.id, 1000);
    // An upload needs no more than the fake has.
    const routes = { ...createUserApi(() => Promise.reject(noReply())), ...api, withSignal: () => routes };
    await sync.open(profile, routes, async () => {});

    await until(() => sync.status.get().failure);
    Object.assign(outage, { failure: null });
    await until(() => sync.status.get().pending === 0);
    expect(sync.status.get().failure).toBeNull();
    expect((await api.sessions.list({})).items).toHaveLength(1);
    await sync.close(profile.id, 'nothing');
});
