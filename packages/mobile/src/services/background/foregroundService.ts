import type { Clock } from '../clock';
import type { Observable } from '../observable';
import type { Notice } from './notice';

export type KeepRunning = (notice: Observable<Notice | null>, clock: Clock, onError: (error: unknown) => void) => void;

/** Only Android needs a service. iOS wakes the app for each packet, and a browser offers nothing. */
export const keepRunning: KeepRunning = () => {};
