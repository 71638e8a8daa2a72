import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { SessionType } from '@cricket/shared/contract';
import {
    between,
    describeMovement,
    EVENT_GAP_MS,
    type Features,
    type Movement,
    MovementFinder,
    withLeadOut,
} from '@cricket/shared/motion';
import type { Sample } from '@cricket/shared/sensor';
import { readRecordingAt } from '../support/recordingFiles';

const SAME_STROKE_MS = 250;

interface Labels {
    sessionTypes: SessionType[];
    sources?: { credit: string }[];
    strokesAtMs: Record<string, number[] | null>;
}

export interface Candidate {
    set: string;
    file: string;
    isStroke: boolean;
    peakDps: number;
    features: Features;
}

export interface LabelledSet {
    name: string;
    types: SessionType[];
    credits: string[];
    minutes: number;
    /** The samples around each stroke that passed the start threshold. */
    swings: Sample[][];
    candidates: Candidate[];
}

const strongerFirst = (a: Movement, b: Movement) => +(b.triggeredAt !== null) - +(a.triggeredAt !== null) || b.peakDps - a.peakDps;

async function readSet(folder: string, name: string): Promise<LabelledSet> {
    const labels: Labels = JSON.parse(readFileSync(join(folder, 'truth.json'), 'utf8'));
    const credits = labels.sources?.map(({ credit }) => credit) ?? [];
    const set: LabelledSet = { name, types: labels.sessionTypes, credits, minutes: 0, swings: [], candidates: [] };
    for (const [file, strokesAtMs] of Object.entries(labels.strokesAtMs)) {
        if (!strokesAtMs) continue;
        const samples = [...(await readRecordingAt(join(folder, file))).samples];
        const finder = new MovementFinder();
        const movements = [...samples.map((sample) => finder.push(sample)), finder.close()].filter((found) => found !== null);
        const isWithin = (ms: number, atMs: number) => (movement: Movement) =>
            Math.abs(movement.peak.t - samples[0].t - atMs) <= ms;
        const strokes = strokesAtMs.map((atMs) => movements.filter(isWithin(SAME_STROKE_MS, atMs)).sort(strongerFirst)[0]);
        set.minutes += (samples[samples.length - 1].t - samples[0].t) / 60_000;
        for (const movement of movements) {
            const isStroke = strokes.includes(movement);
            // A backlift or a follow-through joins its stroke's event whatever it scores, so it teaches nothing.
            if (!isStroke && strokesAtMs.some((atMs) => isWithin(EVENT_GAP_MS + SAME_STROKE_MS, atMs)(movement))) continue;
            if (isStroke && movement.triggeredAt !== null)
                set.swings.push(between(samples, movement.startedAt - 50, movement.endedAt + 50));
            const features = withLeadOut(describeMovement(samples, movement), samples, movement);
            set.candidates.push({ set: name, file, isStroke, peakDps: movement.peakDps, features });
        }
    }
    return set;
}

/** Each folder under `root` that has a `truth.json` with stroke times. */
export async function readSets(root: string): Promise<LabelledSet[]> {
    const names = readdirSync(root).filter((name) => existsSync(join(root, name, 'truth.json')));
    const sets = await Promise.all(names.map((name) => readSet(join(root, name), name)));
    return sets.filter(({ candidates }) => candidates.length > 0);
}
