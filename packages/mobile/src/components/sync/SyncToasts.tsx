import { useEffect, useRef } from 'react';
import { sync } from '../../services/sync/instance';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { useToast } from '../common';

/** Shows each sync failure once, with Retry. */
export function SyncToasts() {
    const failure = useAppSelector((state) => selectSync(state).failure);
    const { show } = useToast();
    const shown = useRef(failure);

    useEffect(() => {
        if (!failure || failure === shown.current) return;
        shown.current = failure;
        show({ tone: 'error', message: failure.message, action: { label: 'Retry', onPress: () => void sync.retry() } });
    }, [failure, show]);

    return null;
}
