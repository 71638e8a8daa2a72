import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { type Observable, ObservableValue } from '../services/observable';
import { recorder } from '../services/recorder/instance';
import type { RecorderState } from '../services/recorder/recorder';
import type { Recording } from '../services/recorder/recording';
import type { LiveSession } from '../services/recorder/types';
import { useObserved, useReading } from './useObserved';

/** Changes when a recording starts or ends, and never with a swing. */
export const useRecorder = (): RecorderState => useObserved(recorder.state);

/** One reading of a recording, which redraws its caller only when it changes. `read` must not make a new object. */
export function useLive<T>(recording: Recording, read: (live: LiveSession) => T): T {
    return useReading(recording.state, read);
}

/** One reading of several recordings together. */
export function useLiveAll<T>(recordings: readonly Recording[], read: (all: LiveSession[]) => T): T {
    const subscribe = useCallback(
        (onChange: () => void) => {
            const subscriptions = recordings.map(({ state }) => state.subscribe(onChange));
            return () => subscriptions.forEach((unsubscribe) => unsubscribe());
        },
        [recordings]
    );
    return useSyncExternalStore(subscribe, () => read(recordings.map(({ state }) => state.get())));
}

/** Two frames. */
const LATER_MS = 34;

const laterViews = new WeakMap<Recording, ObservableValue<LiveSession>>();

/** The recording's state, a moment later. A swing's first frame then has only the count and the speed to draw. */
export function laterViewOf(recording: Recording): Observable<LiveSession> {
    const known = laterViews.get(recording);
    if (known) return known;
    const view = new ObservableValue(recording.state.get());
    recording.state.subscribe(() => setTimeout(() => view.set(recording.state.get()), LATER_MS));
    laterViews.set(recording, view);
    return view;
}

/** As `useLive`, a moment later. */
export function useLiveLater<T>(recording: Recording, read: (live: LiveSession) => T): T {
    return useReading(laterViewOf(recording), read);
}

/** The part of a live session that a swing leaves alone. */
export type LiveFrame = Pick<LiveSession, 'details' | 'status' | 'sensors' | 'saveFailed'>;

export function useLiveFrame(recording: Recording): LiveFrame {
    const details = useLive(recording, (live) => live.details);
    const status = useLive(recording, (live) => live.status);
    const sensors = useLive(recording, (live) => live.sensors);
    const saveFailed = useLive(recording, (live) => live.saveFailed);
    return useMemo(() => ({ details, status, sensors, saveFailed }), [details, status, sensors, saveFailed]);
}
