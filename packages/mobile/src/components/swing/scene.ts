import { addScaled, RADIANS_PER_DEGREE, type ReplayFrame, scale, type Vector } from '@cricket/shared/motion';

export interface Camera {
    /** 0 looks from the side, with the swing going right. 90 faces it. */
    yawDeg: number;
    /** 90 looks straight down. */
    pitchDeg: number;
}

export const CAMERAS = {
    Side: { yawDeg: 15, pitchDeg: 12 },
    Front: { yawDeg: 90, pitchDeg: 12 },
    Top: { yawDeg: 0, pitchDeg: 90 },
} satisfies Record<string, Camera>;

/** The centre of the swing is at 0, 0, with room below for the ground. */
export const VIEW_BOX = '-110 -92 220 204';
const REACH = 80;
const PERSPECTIVE = 0.15;
const GROUND_Z = -1.04;
const GROUND_POINTS = 32;

/** Gives a point of the scene as an SVG path's "x y". */
export type Project = (point: Vector) => string;

export function projection({ yawDeg, pitchDeg }: Camera): Project {
    const [yaw, pitch] = [yawDeg * RADIANS_PER_DEGREE, pitchDeg * RADIANS_PER_DEGREE];
    return ([x, y, z]) => {
        const towards = x * Math.sin(yaw) - y * Math.cos(yaw);
        const size = REACH / (1 - PERSPECTIVE * (towards * Math.cos(pitch) + z * Math.sin(pitch)));
        const [right, up] = [x * Math.cos(yaw) + y * Math.sin(yaw), z * Math.cos(pitch) - towards * Math.sin(pitch)];
        return `${(size * right).toFixed(1)} ${(-size * up).toFixed(1)}`;
    };
}

export const lineThrough = (project: Project, points: readonly Vector[]): string => `M${points.map(project).join('L')}`;

/** The part of the bat or arm between two shares of its reach. */
export const limb = (project: Project, pointing: Vector, from: number, to: number): string =>
    lineThrough(project, [scale(pointing, from), scale(pointing, to)]);

/** A ring under the swing, and an arrow the way that it travels. */
export function ground(project: Project): string {
    const on = (x: number, y: number): Vector => [x, y, GROUND_Z];
    const angles = Array.from({ length: GROUND_POINTS + 1 }, (_, i) => (2 * Math.PI * i) / GROUND_POINTS);
    const ring = angles.map((angle) => on(0.65 * Math.cos(angle), 0.65 * Math.sin(angle)));
    const arrow = [on(-0.65, 0), on(1.1, 0), on(0.9, 0.16), on(1.1, 0), on(0.9, -0.16)];
    return lineThrough(project, ring) + lineThrough(project, arrow);
}

/** Between two samples, since slow motion shows several frames for each. Before the first and after the last it holds still. */
export function frameAt(frames: readonly ReplayFrame[], ms: number): ReplayFrame {
    const next = frames.findIndex((frame) => frame.ms >= ms);
    if (next <= 0) return frames[next < 0 ? frames.length - 1 : 0];
    const [a, b] = [frames[next - 1], frames[next]];
    const share = (ms - a.ms) / (b.ms - a.ms);
    return {
        ms,
        speedKmh: a.speedKmh + share * (b.speedKmh - a.speedKmh),
        pointing: addScaled(scale(a.pointing, 1 - share), b.pointing, share),
    };
}
