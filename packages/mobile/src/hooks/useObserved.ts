import { useCallback, useSyncExternalStore } from 'react';
import type { Observable } from '../services/observable';

export function useObserved<T>(observable: Observable<T>): T {
    const subscribe = useCallback((onChange: () => void) => observable.subscribe(onChange), [observable]);
    return useSyncExternalStore(subscribe, () => observable.get());
}
