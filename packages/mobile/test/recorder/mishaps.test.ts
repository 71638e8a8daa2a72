import { type Mount, uploadSchema } from '@cricket/shared/contract';
import { expect, it } from '@jest/globals';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { recordingRig, type Rig, type Wearable } from './rig';

type Between = (low: number, high: number) => number;

async function silence(rig: Rig, wearable: Wearable, ms: number): Promise<void> {
    wearable.silent = true;
    await rig.run(ms);
    wearable.silent = false;
}

const MISHAPS: Record<string, (rig: Rig, wearable: Wearable, between: Between) => Promise<void>> = {
    drop: (rig, wearable, between) => silence(rig, wearable, between(10, 6000)),
    async repeat(rig, wearable, between) {
        await silence(rig, wearable, between(0, 4000));
        for (const packet of wearable.recent.slice(-between(1, 200))) rig.deliver(wearable, packet);
    },
    async restart(rig, wearable, between) {
        await silence(rig, wearable, between(500, 6000));
        wearable.counter = 0;
        wearable.recent = [];
    },
    async pause(rig, _wearable, between) {
        rig.recorder.pause();
        await rig.swing(2000);
        await rig.run(between(0, 3000));
        rig.recorder.resume();
    },
    async kill(rig, _wearable, between) {
        await rig.run(between(0, 1000));
        await rig.launch(10 * between(100, 6000));
        // A new connection repeats nothing from before it.
        for (const wearable of rig.wearables) wearable.recent = [];
        await rig.recorder.resumeInterrupted();
    },
};

const SEEDS = Array.from({ length: 16 }, (_, index) => index + 1);

it.each(SEEDS)('neither loses nor doubles a swing that was delivered whole (seed %i)', async (seed) => {
    const generator = xoroshiro128plus(seed);
    generator.jump();
    const between: Between = (low, high) => uniformInt(generator, low, high);
    const pick = <T>(items: T[]): T => items[between(0, items.length - 1)];
    const mounts = (['bat', 'wrist', 'forearm'] satisfies Mount[]).slice(0, between(1, 3));
    const rig = await recordingRig(mounts, 'batting', seed);

    // Each swing has a speed of its own, so that a lost one cannot hide behind a doubled one.
    const played: number[] = [];
    for (let peakDps = 800; peakDps < 1700; peakDps += 50) {
        await pick(Object.values(MISHAPS))(rig, pick(rig.wearables), between);
        await rig.run(between(0, 500));
        await rig.swing(peakDps);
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
