import type { MotionEvent, SessionEdit } from '@cricket/shared/contract';
import { bestEvent } from '@cricket/shared/training';
import { useCallback, useEffect, useMemo } from 'react';
import type { LocalSession } from '../../db/sessionTypes';
import { sync } from '../../services/sync/instance';
import { useAttempt } from '../common';
import { isUndelivered } from '../history/SyncBadge';
import { numberEvents, toggledStatus } from './eventRules';

export function useSummary(session: LocalSession, events: MotionEvent[] | null, noteCount: number) {
    const { attempt } = useAttempt('sync', { what: 'The correction could not be saved.' });
    const { id, hasUnreadNote, may } = session;
    const undelivered = isUndelivered(session);

    useEffect(() => {
        // Runs again when the notes arrive. If it fails the note stays marked as new, which is harmless.
        if (hasUnreadNote) sync.markNotesRead(id).catch(() => undefined);
    }, [id, hasUnreadNote, noteCount]);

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
