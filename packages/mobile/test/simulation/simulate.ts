import { DAY_MS } from '@cricket/shared/training';
import type { TestServer } from '../../../api/test/support/server';
import { createSend } from '../../src/services/api/http';
import { createAccount } from './accounts';
import { takeTurn } from './actions';
import { backUp } from './backup';
import { diceFor } from './dice';
import { Handset } from './handset';
import { FaultyNetwork } from './network';
import { checkOpenPhones } from './openPhones';
import { healAndCheck } from './verdict';
import type { World } from './world';

const TURNS = 36;
const RESTORE_EVERY = 3;
const WRONG_SERVER_CLOCK_EVERY = 5;
const CLOCK_ERRORS_MS = [-26 * 365, -3, 2, 13 * 365].map((days) => days * DAY_MS);

async function takeTurns(world: World, count: number): Promise<void> {
    for (let turn = 0; turn < count; turn++) await takeTurn(world);
}

/**
 * One run of two accounts on three phones, which throws if anything was lost, doubled, revived, misdated or leaked.
 * The seed fixes the dice. Requests cross a real socket, so their order can differ between runs of one seed.
 */
export async function simulate(server: TestServer, seed: number) {
    const send = createSend(server.url, { proxy: false, maxRedirects: 0 });
    const users = [await createAccount(server, send, 'player'), await createAccount(server, send, seed % 2 ? 'player' : 'coach')];
    if (users[1].role === 'coach') await (await users[1].signIn()).links.create(users[0].profile.inviteCode ?? '');

    // As phones whose clocks are right will have done before this run.
    await server.context.clocks.errorOf(new Date().toISOString());

    const [dice, networkDice] = [diceFor(seed), diceFor(-seed)];
    const network = new FaultyNetwork(server.url, networkDice);
    // If both sides' clocks are wrong at once, nobody knows the time.
    const serverErrorMs = seed % WRONG_SERVER_CLOCK_EVERY === 0 ? dice.pick(CLOCK_ERRORS_MS) : 0;
    const phoneErrorMs = () => (serverErrorMs === 0 && dice.roll(3) === 0 ? dice.pick(CLOCK_ERRORS_MS) : 0);
    const handsets = Array.from({ length: 3 }, () => new Handset(network.send, networkDice.fraction, phoneErrorMs()));
    const restored = seed % RESTORE_EVERY === 0;
    const world: World = {
        server,
        dice,
        network,
        users,
        handsets,
        ledger: new Map(),
        juniors: new Map(),
        profileEdits: [],
        lostChunks: new Set(),
        restored,
    };
    try {
        await takeTurns(world, TURNS / 3);
        const restore = restored ? await backUp(world) : null;
        server.advanceClock(serverErrorMs);
        await takeTurns(world, TURNS / 3).finally(() => server.advanceClock(-serverErrorMs));
        await restore?.();
        await takeTurns(world, TURNS / 3);
        await healAndCheck(world);
        await checkOpenPhones(world);
        return {
            restored,
            sessions: world.ledger.size,
            faults: network.faults,
            kills: handsets.reduce((sum, { kills }) => sum + kills, 0),
        };
    } finally {
        for (const handset of handsets) handset.switchOff();
        await network.whileDown(() => server.context.background.settled());
        server.logLines.length = 0;
    }
}
