import type { MotionEvent } from '@cricket/shared/contract';
import { type Href, router } from 'expo-router';
import { sessionQueries } from '../state/sessions/sessionQueries';
import { store } from '../state/store';
import { replayArgs, swingQueries } from '../state/swings/swingQueries';
import { selectSync } from '../state/sync/syncSlice';

/** A tap that is answered within this still feels immediate. */
const LONGEST_WAIT_MS = 150;
/** By then the screen is using the data itself. */
const HELD_FOR_MS = 2000;

/** Reads first, so that the screen is drawn once, with its content. Drawing it empty would also hold up the read. */
async function openOnceRead(href: Href, read: Promise<unknown> & { unsubscribe(): void }): Promise<void> {
    await Promise.race([read, new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS))]);
    router.navigate(href);
    setTimeout(read.unsubscribe, HELD_FOR_MS);
}

export function openSummary(id: string): void {
    void openOnceRead(`/session/${id}`, store.dispatch(sessionQueries.endpoints.sessionDetail.initiate(id)));
}

export function openSwing(sessionId: string, event: MotionEvent): void {
    const args = replayArgs(sessionId, event, selectSync(store.getState()).online);
    void openOnceRead(`/swing/${sessionId}?event=${event.id}`, store.dispatch(swingQueries.endpoints.replay.initiate(args)));
}
