import type { MotionEvent, SessionEdit } from '@cricket/shared/contract';
import { bestEvent } from '@cricket/shared/training';
import { useCallback, useMemo } from 'react';
import type { LocalSession } from '../../db/sessionTypes';
import { sync } from '../../services/sync/instance';
import { useAttempt } from '../common';
import { isUndelivered } from '../history/SyncBadge';
import { numberEvents, toggledStatus } from './eventRules';

export function useSummary(session: LocalSession, events: MotionEvent[] | null) {
    const { attempt } = useAttempt('sync', { what: 'The correction could not be saved.' });
    const { id, may } = session;
    const undelivered = isUndelivered(session);

    const edit = useCallback((change: SessionEdit) => attempt(() => sync.editSession(id, change)), [attempt, id]);

    const toggle = useCallback((event: MotionEvent) => edit({ eventStatus: { [event.id]: toggledStatus(event) } }), [edit]);

    return {
        undelivered,
        rows: useMemo(() => numberEvents(events ?? []), [events]),
        best: useMemo(() => bestEvent(events ?? []), [events]),
        toggle: may.change ? toggle : undefined,
        setMissed: may.change && session.type === 'bowling' ? (missedDeliveries: number) => edit({ missedDeliveries }) : undefined,
    };
}
