import type { MotionEvent } from '@cricket/shared/contract';
import { type Href, router } from 'expo-router';
import { sessionQueries } from '../state/sessions/sessionQueries';
import { store } from '../state/store';
import { replayArgs, swingQueries } from '../state/swings/swingQueries';
import { selectSync } from '../state/sync/syncSlice';

/** A session that takes longer is waiting for storage, and the screen's frame can be drawn meanwhile. */
const SUMMARY_WAIT_MS = 35;
/** A replay is worked out on this thread. A tap that is answered within this still feels immediate. */
const SWING_WAIT_MS = 150;
/** By then the screen is using the data itself. */
const HELD_FOR_MS = 2000;

/** Gives the read a head start, so that the screen is usually drawn once, with its content. */
async function openOnceRead(href: Href, read: Promise<unknown> & { unsubscribe(): void }, longestWaitMs: number): Promise<void> {
    await Promise.race([read, new Promise((resolve) => setTimeout(resolve, longestWaitMs))]);
    router.navigate(href);
    setTimeout(read.unsubscribe, HELD_FOR_MS);
}

export function openSummary(id: string): void {
    void openOnceRead(`/session/${id}`, store.dispatch(sessionQueries.endpoints.sessionDetail.initiate(id)), SUMMARY_WAIT_MS);
}

export function openSwing(sessionId: string, event: MotionEvent): void {
    const args = replayArgs(sessionId, event, selectSync(store.getState()).online);
    void openOnceRead(
        `/swing/${sessionId}?event=${event.id}`,
        store.dispatch(swingQueries.endpoints.replay.initiate(args)),
        SWING_WAIT_MS
    );
}
