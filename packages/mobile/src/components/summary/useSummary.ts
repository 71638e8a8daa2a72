import type { MotionEvent, SessionEdit } from '@cricket/shared/contract';
import { bestEvent } from '@cricket/shared/training';
import { useCallback, useEffect, useMemo } from 'react';
import type { LocalSession } from '../../db/sessionTypes';
import { openSwing } from '../../hooks/openOnceRead';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { sync } from '../../services/sync/instance';
import { useAppSelector } from '../../state/store';
import { selectSync } from '../../state/sync/syncSlice';
import { useAttempt } from '../common';
import { isUndelivered } from '../history/SyncBadge';
import { numberEvents, toggledStatus } from './eventRules';

export function useSummary(session: LocalSession, events: MotionEvent[] | null) {
    const { attempt } = useAttempt('sync', { what: 'The correction could not be saved.' });
    const { id, may } = session;
    const undelivered = isUndelivered(session);

    const online = useAppSelector((state) => selectSync(state).online);
    const painted = useAfterFirstPaint();
    const lacksTechnique = !!events?.length && events.every((event) => event.technique === undefined);
    const canBeMeasured = painted && lacksTechnique && online && session.syncState === 'synced';
    useEffect(() => {
        // If it fails, the next opening asks again.
        if (canBeMeasured) sync.askForTechnique(id).catch(() => undefined);
    }, [id, canBeMeasured]);

    const open = useCallback((event: MotionEvent) => openSwing(id, event), [id]);

    const edit = useCallback((change: SessionEdit) => attempt(() => sync.editSession(id, change)), [attempt, id]);

    const toggle = useCallback((event: MotionEvent) => edit({ eventStatus: { [event.id]: toggledStatus(event) } }), [edit]);

    return {
        painted,
        undelivered,
        open,
        rows: useMemo(() => numberEvents(events ?? []), [events]),
        best: useMemo(() => bestEvent(events ?? []), [events]),
        toggle: may.change ? toggle : undefined,
        setMissed: may.change && session.type === 'bowling' ? (missedDeliveries: number) => edit({ missedDeliveries }) : undefined,
    };
}
