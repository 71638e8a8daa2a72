import type { RecorderState } from '../../services/recorder/recorder';

export const LIVE_PATH = '/session/live';
/** One player's board, over their net's tiles. */
export const BOARD_PATH = '/nets/board';

/** Where the kept sessions are shown once all have ended. Null if none was kept. */
export function summaryRoute({ keptIds, net }: RecorderState) {
    if (keptIds.length === 0) return null;
    return net ? (`/nets/summary?ids=${keptIds.join()}` as const) : (`/session/${keptIds[0]}` as const);
}
