import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { startTestServer, type TestServer } from '../../../api/test/support/server';
import { ApiError } from '../../src/services/api/apiError';
import { type Network, noReply, Phone, signUp, type User } from './phone';

const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 4) }, (_, index) => index + 1);
const STEPS = 40;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** The seed fixes the dice; how requests interleave is left to the real network. */
function dice(seed: number) {
    let state = Math.imul(seed, 0x9e3779b1);
    return (sides: number) => {
        state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
        return Math.floor((state / 2 ** 32) * sides);
    };
}

function faulty(roll: (sides: number) => number): Network {
    return async (_, deliver) => {
        const fate = roll(10);
        if (fate === 0) throw noReply();
        if (fate === 1) throw new ApiError('internal', 'Something went wrong', { status: 500 });
        if (fate === 2) await deliver();
        const reply = await deliver();
        if (fate === 3) throw noReply();
        return reply;
    };
}

test.each(SEEDS)('two accounts on three phones agree once a faulty network heals (seed %i)', async (seed) => {
    const roll = dice(seed);
    const users = [await signUp(server.url, 'player', 'Asha'), await signUp(server.url, 'player', 'Ben')];
    const phones = [new Phone(), new Phone(), new Phone()];
    const alive = new Map<string, { ownerId: string; notes: number; setAside: Set<string> }>();
    const userOf = (phone: Phone) => users.find((user) => user.profile.id === phone.ownerId) as User;
    for (const [index, phone] of phones.entries()) {
        phone.network = faulty(dice(seed * 3 + index));
        await phone.signIn(users[index % 2]);
    }

    async function change(phone: Phone, id: string, action: number) {
        const event = (await phone.detail(id))?.events?.[roll(3)];
        const expected = alive.get(id);
        if (action === 5) {
            await phone.sync.deleteSession(id);
            alive.delete(id);
        } else if (action === 6 && event) {
            await phone.sync.editSession(id, { eventStatus: { [event.id]: 'setAside' } });
            expected?.setAside.add(event.id);
        } else {
            await phone.sync.addNote(id, 'Watch the ball');
            if (expected) expected.notes++;
        }
    }

    for (let step = 0; step < STEPS; step++) {
        const phone = phones[roll(3)];
        const shown = await phone.list();
        expect(shown.filter((session) => session.playerId !== phone.ownerId)).toEqual([]);
        const action = roll(10);
        if (action < 2) {
            alive.set((await phone.record()).id, { ownerId: phone.ownerId, notes: 0, setAside: new Set() });
        } else if (action === 2) {
            await phone.sync.close(phone.ownerId, roll(2) ? 'unsynced' : 'everything');
            await phone.signIn(users[roll(2)]);
        } else if (action === 3) {
            // As a kill does, this abandons whatever was in flight.
            await phone.signIn(userOf(phone));
        } else if (action === 4 || !shown.length) {
            await phone.sync.refresh();
        } else {
            await change(phone, shown[roll(shown.length)].id, action).catch((error: Error) => {
                // A pull may take the session away between the list and the change.
                if (error.message !== 'This session has been deleted.') throw error;
            });
        }
    }

    for (const user of users) {
        for (const phone of phones) await (await phone.signIn(user)).settle();
        const expected = [...alive].filter(([, session]) => session.ownerId === user.profile.id);
        const { items } = await user.api.sessions.list({});
        expect(items.map((session) => session.id).sort()).toEqual(expected.map(([id]) => id).sort());
        for (const phone of phones) {
            await phone.settle();
            expect(await phone.list()).toHaveLength(items.length);
            for (const [id, { notes, setAside }] of expected) {
                const detail = await phone.openSession(id);
                expect(detail?.session).toMatchObject({ ...items.find((item) => item.id === id), syncState: 'synced' });
                expect(detail?.session.eventCount).toBe(3 - setAside.size);
                expect(detail?.events?.filter((event) => event.status === 'setAside')).toHaveLength(setAside.size);
                expect(detail?.notes).toHaveLength(notes);
            }
        }
    }
    expect(phones.flatMap((phone) => phone.errors)).toEqual([]);
});
