import { uploadSchema } from '@cricket/shared/contract';
import { expect, it } from '@jest/globals';
import { playerIdOf, Rig } from './rig';

async function netRig(players: Record<string, number[]>): Promise<Rig> {
    const rig = new Rig(['wrist', 'wrist', 'wrist', 'wrist']);
    await rig.launch();
    await rig.addToNet(players);
    await rig.run(1000);
    return rig;
}

/** Ends the net, and gives each player's session by name. */
async function keepAll(rig: Rig) {
    await rig.recorder.keep();
    const sessions = await rig.sessions();
    for (const session of sessions) await uploadSchema.validate(session);
    return Object.fromEntries(sessions.map((session) => [session.playerName, session]));
}

it('gives two players who swing 900 ms apart a ball each', async () => {
    const rig = await netRig({ A: [0], B: [1] });
    rig.wearables[0].motion.swing({ peakDps: 1200, durationMs: 150 });
    await rig.run(900);
    await rig.swing(1500, [rig.wearables[1]]);
    const { A, B } = await keepAll(rig);
    expect([A, B].map(({ events }) => events.map((event) => Math.round(event.peakAngularSpeedDps / 10)))).toEqual([[120], [150]]);
    expect(A).toMatchObject({ playerId: playerIdOf('A'), sensorMounts: ['wrist'] });
    expect(rig.subscriptions).toBe(0);
});

it('pauses only the player whose sensor is lost', async () => {
    const rig = await netRig({ A: [0], B: [1], C: [] });
    rig.wearables[0].silent = true;
    await rig.run(4000);
    expect(['A', 'B', 'C'].map((name) => rig.recordingOf(name).state.get().status)).toEqual(['waiting', 'recording', 'recording']);
});

it('keeps the balls of a player with no sensor through a kill, and makes no session for one who bowled none', async () => {
    const rig = await netRig({ A: [], B: [] });
    await rig.run(9000);
    rig.stopWrites();
    for (const balls of [-1, 1, 1, 1, -1]) rig.recordingOf('A').addBalls(balls);
    await rig.launch(60_000);
    const sessions = await keepAll(rig);
    expect(Object.keys(sessions)).toEqual(['A']);
    expect(sessions.A).toMatchObject({ missedDeliveries: 2, eventCount: 0, sensorMounts: [], durationSec: 10 });
});

it('passes a sensor on and back, with each swing going to whoever had it', async () => {
    const rig = await netRig({ A: [0], B: [] });
    for (const name of ['A', 'B', 'B', 'A']) {
        rig.recorder.giveSensor(rig.wearables[0].id, rig.recordingOf(name));
        await rig.run(500);
        await rig.swing(name === 'A' ? 1000 : 1400);
    }
    const { A, B } = await keepAll(rig);
    expect([A, B].map(({ events }) => events.map((event) => Math.round(event.peakAngularSpeedDps / 100)))).toEqual([
        [10, 10],
        [14, 14],
    ]);
    expect([A.signalLoss, B.signalLoss]).toEqual([[], []]);
});

it('lets players join and leave, and resumes the rest after a kill with their own sensors', async () => {
    const rig = await netRig({ A: [0], B: [1] });
    await rig.swing();
    const leaver = rig.recordingOf('A').id;
    await rig.recorder.keep(leaver);
    await rig.addToNet({ B: [2], C: [1], D: [0] });
    await rig.launch(5000);
    await rig.recorder.resumeInterrupted();
    await rig.run(500);
    await rig.swing(1200, [rig.wearables[1], rig.wearables[2]]);
    expect(await keepAll(rig)).toMatchObject({
        A: { eventCount: 1 },
        B: { eventCount: 1 },
        C: { eventCount: 1 },
        D: { eventCount: 0 },
    });
    expect(rig.recorder.state.get().keptIds).toEqual([leaver, ...Array(3).fill(expect.any(String))]);
});

it('refuses a second recording of one player, and a fourth sensor on one', async () => {
    const rig = await netRig({ A: [0, 1, 2], B: [3] });
    await expect(rig.recorder.changePlayer(rig.recordingOf('A').id, playerIdOf('B'), 'B')).rejects.toThrow(
        'already being recorded'
    );
    expect(() => rig.recorder.giveSensor(rig.wearables[3].id, rig.recordingOf('A'))).toThrow('up to 3 sensors');
    expect(rig.recordingOf('B').state.get().deviceIds).toHaveLength(1);
    await rig.recorder.keep();
    await expect(rig.start()).rejects.toThrow('up to 3 sensors');
});

it('gives an interrupted session to another player', async () => {
    const rig = await netRig({ A: [0] });
    const { id } = rig.recordingOf('A');
    await rig.launch();
    await rig.recorder.changePlayer(id, playerIdOf('B'), 'B');
    await rig.recorder.resumeInterrupted();
    expect(rig.recordingOf('B').id).toBe(id);
    expect(await keepAll(rig)).toMatchObject({ B: { playerId: playerIdOf('B') } });
});
