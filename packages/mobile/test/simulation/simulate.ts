import type { TestServer } from '../../../api/test/support/server';
import { createSend } from '../../src/services/api/http';
import { createAccount } from './accounts';
import { takeTurn } from './actions';
import { backUp } from './backup';
import { diceFor } from './dice';
import { Handset } from './handset';
import { FaultyNetwork } from './network';
import { healAndCheck } from './verdict';
import type { World } from './world';

const TURNS = 36;
const RESTORE_EVERY = 3;

async function takeTurns(world: World, count: number): Promise<void> {
    for (let turn = 0; turn < count; turn++) await takeTurn(world);
}

/**
 * One run of two accounts on three phones, which throws if anything was lost, doubled, revived or leaked.
 * The seed fixes the dice. Requests cross a real socket, so their order can differ between runs of one seed.
 */
export async function simulate(server: TestServer, seed: number) {
    const send = createSend(server.url, { proxy: false, maxRedirects: 0 });
    const users = [await createAccount(server, send, 'player'), await createAccount(server, send, seed % 2 ? 'player' : 'coach')];
    if (users[1].role === 'coach') await (await users[1].signIn()).links.create(users[0].inviteCode ?? '');

    const networkDice = diceFor(-seed);
    const network = new FaultyNetwork(send, networkDice);
    const handsets = Array.from({ length: 3 }, () => new Handset(network.send, networkDice.fraction));
    const restored = seed % RESTORE_EVERY === 0;
    const world: World = { server, dice: diceFor(seed), network, users, handsets, ledger: new Map(), restored };
    try {
        await takeTurns(world, TURNS / 3);
        const restore = restored ? await backUp(world) : null;
        await takeTurns(world, TURNS / 3);
        await restore?.();
        await takeTurns(world, TURNS / 3);
        await healAndCheck(world);
        return {
            restored,
            sessions: world.ledger.size,
            faults: network.faults,
            kills: handsets.reduce((sum, { kills }) => sum + kills, 0),
        };
    } finally {
        for (const handset of handsets) handset.switchOff();
        await network.quiet();
        server.logLines.length = 0;
    }
}
