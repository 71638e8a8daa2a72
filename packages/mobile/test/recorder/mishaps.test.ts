import { type Mount, uploadSchema } from '@cricket/shared/contract';
import { decodePacket, encodePacket, readFields } from '@cricket/shared/sensor';
import { expect, it } from '@jest/globals';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { Rig, type Wearable } from './rig';

type Between = (low: number, high: number) => number;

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

const MISHAPS: Record<string, (rig: Rig, wearable: Wearable, between: Between) => Promise<void>> = {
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
    async fullDisk(rig, _wearable, between) {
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
        rig.recording.setPaused(true);
        await rig.swing(2000);
        await rig.run(between(0, 3000));
        rig.recording.setPaused(false);
    },
    async kill(rig, _wearable, between) {
        await rig.run(between(0, 1000));
        await relaunch(rig, 10 * between(100, 6000));
    },
};

/** These strike in the middle of a swing, and leave at least one sensor to deliver all of it. */
const MID_SWING: typeof MISHAPS = {
    nothing: async () => {},
    bunch: (rig, wearable, between) => rig.bunch([wearable], between(20, 2900)),
    stall: (rig, _wearable, between) => rig.bunch(rig.wearables, between(500, 2900), { appHeldUp: true }),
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
    async killOnceCounted(rig, _wearable, between) {
        const { eventCount } = rig.live.totals;
        for (let ms = 0; ms < 1000 && rig.live.totals.eventCount === eventCount; ms += 10) await rig.run(10);
        await relaunch(rig, 10 * between(100, 6000));
    },
    async killThenRepeat(rig, wearable, between) {
        await rig.run(between(800, 1500));
        const { counter, recent } = wearable;
        // A young counter's repeats cannot be told from a restart.
        const repeats = recent.filter((packet) => counter > 15_000 && (counter - readFields(packet, 0).t) >>> 0 < 2000);
        await relaunch(rig, 10 * between(100, 800));
        for (const packet of repeats) rig.deliver(wearable, packet);
    },
};

const SEEDS = Array.from({ length: 24 }, (_, index) => index + 1);

it.each(SEEDS)('neither loses nor doubles a swing that was delivered whole (seed %i)', async (seed) => {
    const generator = xoroshiro128plus(seed);
    generator.jump();
    const between: Between = (low, high) => uniformInt(generator, low, high);
    const pick = <T>(items: T[]): T => items[between(0, items.length - 1)];
    const mounts = (['bat', 'wrist', 'forearm'] satisfies Mount[]).slice(0, between(1, 3));
    const rig = new Rig(mounts, seed);
    // Each counter wraps at some point, unless its sensor restarts first.
    for (const wearable of rig.wearables) wearable.counter = 2 ** 32 - between(1000, 30_000);
    await rig.launch();
    await rig.start();
    await rig.run(1000);

    // Each swing has a speed of its own, so that a lost one cannot hide behind a doubled one.
    const played: number[] = [];
    for (let peakDps = 800; peakDps < 1700; peakDps += 50) {
        await pick(Object.values(MISHAPS))(rig, pick(rig.wearables), between);
        await rig.run(between(20, 500));
        for (const { motion } of rig.wearables) motion.swing({ peakDps, durationMs: 150 });
        await rig.run(between(0, 400));
        await pick(Object.values(MID_SWING))(rig, pick(rig.wearables), between);
        await rig.run(2000);
        played.push(peakDps);
    }
    await rig.recorder.keep();

    const [session] = await rig.sessions();
    await uploadSchema.validate(session);
    expect(session.events.map((event) => [event.status, Math.round(event.peakAngularSpeedDps / 10) * 10])).toEqual(
        played.map((peakDps) => ['counted', peakDps])
    );
    for (const mount of mounts) {
        const samples = rig.storedSamples(mount);
        expect(samples.filter(({ t }, index) => index > 0 && t <= samples[index - 1].t)).toEqual([]);
    }
});
