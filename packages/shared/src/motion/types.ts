import type { MotionEvent } from '../contract';

/** `key` stays the same while an event's figures are revised. */
export type DetectedEvent = Omit<MotionEvent, 'id' | 'index'> & { key: number };

/** One movement as one sensor saw it. */
export type Sighting = Omit<DetectedEvent, 'key'>;

export interface SightingListener {
    add(sighting: Sighting): void;
    /** An earlier sighting turned out to be the first stride of a run. */
    wasStride(sighting: Sighting): void;
}
