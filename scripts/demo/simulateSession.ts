import type { MotionEvent, SessionType, SessionUpload } from '@cricket/shared/contract';
import { MotionPipeline } from '@cricket/shared/motion';
import { encodePacket } from '@cricket/shared/sensor';
import { SimulatedMotion } from '@cricket/shared/simulation';

const SAMPLE_MS = 10;
const MS_PER_BALL = 5000;

interface Plan {
    type: SessionType;
    balls: number;
    typicalDps: number;
    startedAt: Date;
    seed: number;
}

/** Plays simulated swings through the pipeline of a live session. */
export function simulateSession({ type, balls, typicalDps, startedAt, seed }: Plan): SessionUpload {
    const mount = type === 'batting' ? 'bat' : 'wrist';
    const motion = new SimulatedMotion({ mount, seed });
    const events: MotionEvent[] = [];
    const pipeline = new MotionPipeline({
        type,
        onEvent: ({ key, ...event }, final) => final && events.push({ id: crypto.randomUUID(), index: events.length, ...event }),
    });
    pipeline.addSensor(mount, mount);

    const durationMs = balls * MS_PER_BALL;
    for (let t = 0; t < durationMs; t += SAMPLE_MS) {
        if (t % MS_PER_BALL === 2000) motion.swing({ peakDps: typicalDps * (1 + 0.09 * Math.sin(seed + t)), durationMs: 150 });
        pipeline.push(mount, encodePacket({ t, ...motion.next() }), t);
    }
    pipeline.finish();

    return {
        id: crypto.randomUUID(),
        type,
        label: 'Sample nets',
        startedAt: startedAt.toISOString(),
        endedAt: new Date(startedAt.getTime() + durationMs).toISOString(),
        utcOffsetMin: -startedAt.getTimezoneOffset(),
        durationSec: durationMs / 1000,
        sensorMounts: [mount],
        signalLoss: [],
        missedDeliveries: 0,
        events,
    };
}
