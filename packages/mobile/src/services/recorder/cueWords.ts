import type { Units } from '@cricket/shared/contract';
import { speedIn } from '@cricket/shared/training';
import type { Cue } from './types';

/** What to say for a cue. A speed is a bare whole number, so that it is over before the next ball. */
export function cueWords(cue: Cue, units: Units): string | null {
    switch (cue.kind) {
        case 'counted':
        case 'added':
            return null;
        case 'measured': {
            const speed = speedIn(units, cue.event.peakSpeedKmh);
            return cue.event.clipped ? `At least ${Math.floor(speed)}` : `${Math.round(speed)}`;
        }
        case 'sensorLost':
            return `${cue.mount} sensor lost.${cue.noneLeft ? ' Recording paused.' : ''}`;
        case 'sensorBack':
            return `${cue.mount} sensor is back.`;
        case 'longSpell':
            return `That is more than ${cue.deliveries} deliveries. Think about a rest.`;
        case 'timeLimit':
            return 'Two hours are up. The session has ended.';
        case 'samplesGivenUp':
            return 'The phone is full. Counts and speeds are still saved.';
        case 'saveFailed':
            return 'The session is not being saved. Check the phone.';
    }
}
