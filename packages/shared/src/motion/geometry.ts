export type Vector = readonly [x: number, y: number, z: number];
export type Quaternion = readonly [w: number, x: number, y: number, z: number];

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const ZERO: Vector = [0, 0, 0];
export const NO_ROTATION: Quaternion = [1, 0, 0, 0];

export const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a: Vector, b: Vector): Vector => [
    a[1] * b[2] - a[2] * b[1],
    a[2] * b[0] - a[0] * b[2],
    a[0] * b[1] - a[1] * b[0],
];
export const length = (v: Vector): number => Math.sqrt(dot(v, v));
export const scale = (v: Vector, k: number): Vector => [v[0] * k, v[1] * k, v[2] * k];
/** a + k·b */
export const addScaled = (a: Vector, b: Vector, k: number): Vector => [a[0] + k * b[0], a[1] + k * b[1], a[2] + k * b[2]];

/** `q` followed by a turn about the body's own axes; the vector's length is the angle in radians. */
export function turn(q: Quaternion, by: Vector): Quaternion {
    const angle = length(by);
    if (angle === 0) return q;
    const c = Math.cos(angle / 2);
    const k = Math.sin(angle / 2) / angle;
    const x = by[0] * k;
    const y = by[1] * k;
    const z = by[2] * k;
    return [
        q[0] * c - q[1] * x - q[2] * y - q[3] * z,
        q[0] * x + q[1] * c + q[2] * z - q[3] * y,
        q[0] * y - q[1] * z + q[2] * c + q[3] * x,
        q[0] * z + q[1] * y - q[2] * x + q[3] * c,
    ];
}

export const inverse = (q: Quaternion): Quaternion => [q[0], -q[1], -q[2], -q[3]];

export function rotate(q: Quaternion, v: Vector): Vector {
    const x = 2 * (q[2] * v[2] - q[3] * v[1]);
    const y = 2 * (q[3] * v[0] - q[1] * v[2]);
    const z = 2 * (q[1] * v[1] - q[2] * v[0]);
    return [v[0] + q[0] * x + q[2] * z - q[3] * y, v[1] + q[0] * y + q[3] * x - q[1] * z, v[2] + q[0] * z + q[1] * y - q[2] * x];
}

/** The angle between two lines, 0–90°, whichever way each points. */
export const degreesBetweenLines = (a: Vector, b: Vector): number =>
    Math.acos(Math.min(1, Math.abs(dot(a, b)) / (length(a) * length(b)))) / RADIANS_PER_DEGREE;
