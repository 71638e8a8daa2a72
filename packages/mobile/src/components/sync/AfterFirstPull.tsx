import type { ReactNode } from 'react';
import { sync } from '../../services/sync/instance';
import { useAppSelector } from '../../state/store';
import { selectFirstPull } from '../../state/sync/syncSlice';
import { Loading, Notice } from '../common';

/** Holds back an empty state until the server has said that there really is nothing. */
export function AfterFirstPull({ what, children }: { what: 'sessions' | 'players' | 'coaches'; children: ReactNode }) {
    const firstPull = useAppSelector(selectFirstPull);
    if (firstPull === 'done') return <>{children}</>;
    if (firstPull === 'waiting') return <Loading label={`Loading ${what}`} />;
    return (
        <Notice tone="warning" action={{ label: 'Retry', onPress: () => void sync.refresh() }}>
            {`Can't reach the server, so any ${what} you have there are not on this phone yet.`}
        </Notice>
    );
}
