import type { MotionEvent } from '../contract';

/** `key` stays the same while an event's figures are revised. */
export type DetectedEvent = Omit<MotionEvent, 'id' | 'index'> & { key: number };

/** One movement as one sensor saw it. `heldG` is the acceleration that it held, which a stored event does not keep. */
export type Sighting = Omit<DetectedEvent, 'key'> & { heldG?: number };

export interface SightingListener {
    add(sighting: Sighting): void;
    /** What followed a counted sighting has completed its figures, and may have set it aside. */
    revise(earlier: Sighting, sighting: Sighting): void;
}
