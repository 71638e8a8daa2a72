import type { TestServer } from '../../../api/test/support/server';
import { createSend } from '../../src/services/api/http';
import { takeTurn, TOKEN_LIFETIME_MS } from './actions';
import { diceFor } from './dice';
import { Handset } from './handset';
import { FaultyNetwork } from './network';
import { healAndCheck } from './verdict';
import type { World } from './world';

const TURNS = 60;

/**
 * One run of two accounts on three phones, which throws if anything was lost, doubled, revived or leaked.
 * The seed fixes the dice. Requests cross a real socket, so their order can differ between runs of one seed.
 */
export async function simulate(server: TestServer, seed: number) {
    // Also opens a new window of the sign-up throttle.
    server.advanceClock(TOKEN_LIFETIME_MS);
    const users = await Promise.all([server.createUser('player'), server.createUser(seed % 2 ? 'player' : 'coach')]);
    if (users[1].role === 'coach')
        await users[1].http.post('/api/links').send({ inviteCode: users[0].profile.inviteCode }).expect(201);

    const networkDice = diceFor(-seed);
    const network = new FaultyNetwork(createSend(server.url, { proxy: false }), networkDice);
    const handsets = Array.from({ length: 3 }, () => new Handset(network.send, networkDice.fraction));
    const world: World = { server, dice: diceFor(seed), network, users, handsets, ledger: new Map() };
    try {
        for (let turn = 0; turn < TURNS; turn++) await takeTurn(world);
        await healAndCheck(world);
        return { sessions: world.ledger.size, faults: network.faults, kills: handsets.reduce((sum, { kills }) => sum + kills, 0) };
    } finally {
        for (const handset of handsets) handset.switchOff();
        await network.quiet();
        server.logLines.length = 0;
    }
}
