import { type Mount, uploadSchema } from '@cricket/shared/contract';
import { decodePacket, encodePacket, readFields } from '@cricket/shared/sensor';
import { expect, it } from '@jest/globals';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { Rig, type Wearable } from './rig';

type Between = (low: number, high: number) => number;
type Mishap = (rig: Rig, wearable: Wearable, between: Between) => Promise<void>;

async function silence(rig: Rig, wearable: Wearable, ms: number): Promise<void> {
    wearable.silent = true;
    await rig.run(ms);
    wearable.silent = false;
}

async function relaunch(rig: Rig, deadForMs: number): Promise<void> {
    await rig.launch(deadForMs);
    for (const wearable of rig.wearables) wearable.recent = [];
    await rig.recorder.resumeInterrupted();
}

const MISHAPS: Record<string, Mishap> = {
    drop: (rig, wearable, between) => silence(rig, wearable, between(10, 6000)),
    async repeat(rig, wearable, between) {
        await silence(rig, wearable, between(0, 4000));
        for (const packet of wearable.recent.slice(-between(1, 200))) rig.deliver(wearable, packet);
    },
    async restart(rig, wearable, between) {
        // A restart on the eve of a wrap would be that wrap.
        while (wearable.counter > 2 ** 32 - 10_000) await rig.run(1000);
        await silence(rig, wearable, between(500, 6000));
        wearable.counter = 0;
        wearable.recent = [];
    },
    async restartWithBacklog(rig, wearable, between) {
        await MISHAPS.restart(rig, wearable, between);
        await rig.bunch([wearable], between(100, 2900));
        await rig.run(1000);
    },
    async failingDisk(rig, _wearable, between) {
        rig.file.pragma('query_only = ON');
        await rig.run(between(0, 12_000));
        rig.file.pragma('query_only = OFF');
    },
    async sleep(rig, _wearable, between) {
        rig.recorder.setInBackground(true);
        rig.skip(10 * between(100, 1000));
        rig.sleep(10 * between(100, 20_000));
        rig.recorder.setInBackground(false);
    },
    async pause(rig, _wearable, between) {
        const { recordings } = rig.recorder.state.get();
        for (const recording of recordings) recording.setPaused(true);
        await rig.swing(2000);
        await rig.run(between(0, 3000));
        for (const recording of recordings) recording.setPaused(false);
    },
    async kill(rig, _wearable, between) {
        await rig.run(between(0, 1000));
        await relaunch(rig, 10 * between(100, 6000));
    },
};

/** These strike in the middle of a swing, and leave at least one sensor to deliver all of it. */
const MID_SWING: Record<string, (...all: [...Parameters<Mishap>, allShown: () => boolean]) => Promise<void>> = {
    nothing: async () => {},
    bunch: (rig, wearable, between) => rig.bunch([wearable], between(20, 8000)),
    stall: (rig, _wearable, between) => rig.bunch(rig.wearables, between(500, 8000), { appHeldUp: true }),
    async wildStamp(rig, wearable, between) {
        const last = decodePacket(wearable.recent[wearable.recent.length - 1]);
        if (last) rig.deliver(wearable, encodePacket({ ...last, t: between(0, 2 ** 32 - 1) }));
    },
    async repeat(rig, wearable, between) {
        for (const packet of wearable.recent.slice(-between(1, 200))) rig.deliver(wearable, packet);
    },
    async dropLesserSensor(rig, wearable, between) {
        if (wearable.mount !== 'bat') await silence(rig, wearable, between(10, 4000));
    },
    async reconnectWithBacklog(rig, wearable, between) {
        if (wearable.mount === 'bat') return;
        await silence(rig, wearable, between(0, 200));
        await rig.bunch([wearable], between(2000, 8000));
    },
    async killOnceShown(rig, _wearable, between, allShown) {
        rig.stopWrites();
        for (let ms = 0; ms < 1000 && !allShown(); ms += 10) await rig.run(10);
        await relaunch(rig, 10 * between(100, 6000));
    },
    async killThenRepeat(rig, wearable, between) {
        await rig.run(between(800, 1500));
        const { counter, recent } = wearable;
        const repeats = recent.filter((packet) => (counter - readFields(packet, 0).t) >>> 0 < 2000);
        await relaunch(rig, 10 * between(100, 6000));
        for (const packet of repeats) rig.deliver(wearable, packet);
    },
};

const SEEDS = Array.from({ length: Number(process.env.MISHAP_SEEDS ?? 24) }, (_, index) => index + 1);
const MOUNTS: Mount[] = ['bat', 'wrist', 'forearm'];

it.each(SEEDS)('neither loses nor doubles a swing that was delivered whole, alone or in a net (seed %i)', async (seed) => {
    const generator = xoroshiro128plus(seed);
    generator.jump();
    const between: Between = (low, high) => uniformInt(generator, low, high);
    const pick = <T>(items: T[]): T => items[between(0, items.length - 1)];
    const names = ['A', 'B', 'C', 'D'].slice(0, seed % 2 ? 1 : between(2, 4));
    const inNet = names.length > 1;
    const kits = names.map(() => MOUNTS.slice(0, between(1, inNet ? 2 : 3)));
    const rig = new Rig(kits.flat(), seed);
    let next = 0;
    const worn = Object.fromEntries(names.map((name, at) => [name, kits[at].map(() => next++)]));
    // Each counter wraps at some point, unless its sensor restarts first.
    for (const wearable of rig.wearables) wearable.counter = 2 ** 32 - between(1000, 30_000);
    await rig.launch();
    await (inNet ? rig.addToNet(worn, 'batting') : rig.start());
    await rig.run(1000);
    const recordingOf = (name: string) => (inNet ? rig.recordingOf(name) : rig.recording);
    const ids = names.map((name) => recordingOf(name).id);

    // Each swing has a speed of its own, so that a lost one cannot hide behind a doubled one, or behind another player's.
    const played = Object.fromEntries(names.map((name) => [name, [] as number[]]));
    const allShown = () => names.every((name) => recordingOf(name).state.get().totals.eventCount === played[name].length);
    for (let round = 0; round < 18; round++) {
        await pick(Object.values(MISHAPS))(rig, pick(rig.wearables), between);
        if (inNet && round % 6 === 5) {
            // Two players swap everything that they wear.
            const [one, other] = [names[0], pick(names.slice(1))];
            const kit = worn[one];
            for (const at of kit) rig.recorder.giveSensor(rig.wearables[at].id, null);
            [worn[one], worn[other]] = [worn[other], kit];
            for (const name of [one, other])
                for (const at of worn[name]) rig.recorder.giveSensor(rig.wearables[at].id, recordingOf(name));
            await rig.run(2500);
        }
        await rig.run(between(20, 500));
        for (const [position, name] of names.entries()) {
            if (inNet && between(0, 2) === 0) continue;
            const peakDps = 800 + 50 * round + 10 * position;
            for (const at of worn[name]) rig.wearables[at].motion.swing({ peakDps, durationMs: 150 });
            played[name].push(peakDps);
            if (inNet) await rig.run(between(0, 100));
        }
        await rig.run(between(0, 400));
        await pick(Object.values(MID_SWING))(rig, pick(rig.wearables), between, allShown);
        await rig.run(2000);
    }
    await rig.recorder.keep();

    const sessions = await rig.sessions();
    for (const [position, name] of names.entries()) {
        const session = sessions.find(({ id }) => id === ids[position]);
        await uploadSchema.validate(session);
        expect(session?.events.map((event) => [event.status, Math.round(event.peakAngularSpeedDps / 10) * 10])).toEqual(
            played[name].map((peakDps) => ['counted', peakDps])
        );
        for (const mount of MOUNTS) {
            const samples = rig.storedSamples(mount, ids[position]);
            expect(samples.filter(({ t }, index) => index > 0 && t <= samples[index - 1].t)).toEqual([]);
        }
    }
});
