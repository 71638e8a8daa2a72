import { useCallback, useSyncExternalStore } from 'react';
import type { Observable } from '../services/observable';

/** Redraws its caller only when the reading changes. `read` must not make a new object. */
export function useReading<T, Reading>(observable: Observable<T>, read: (value: T) => Reading): Reading {
    const subscribe = useCallback((onChange: () => void) => observable.subscribe(onChange), [observable]);
    return useSyncExternalStore(subscribe, () => read(observable.get()));
}

export const useObserved = <T>(observable: Observable<T>): T => useReading(observable, (value) => value);
