import type { Net } from '../../db/recordingTypes';

export const TILE_GAP = 6;

const CARD = { leastWidth: 280, leastHeight: 196, mostHeight: 380 };
const ROW = { leastWidth: 320, leastHeight: 68, mostHeight: 110 };

const between = (least: number, value: number, most: number) => Math.floor(Math.max(least, Math.min(value, most)));

/** Cards if all of them fit the area, else rows, which scroll only when even they do not fit. */
export function tileLayout(players: number, area: { width: number; height: number }) {
    const across = (leastWidth: number) => Math.max(1, Math.floor(area.width / leastWidth));
    const heightIn = (columns: number) => area.height / Math.ceil(players / columns);

    const columns = Math.min(across(CARD.leastWidth), Math.ceil(Math.sqrt(players)));
    if (heightIn(columns) >= CARD.leastHeight) {
        const height = between(CARD.leastHeight, heightIn(columns), CARD.mostHeight);
        const speedSize = between(48, (area.width / columns - 100) / 2.9, (height - 140) / 1.15);
        return { shape: 'card' as const, columns, height, speedSize };
    }
    const rowColumns = Math.min(across(ROW.leastWidth), players);
    const height = between(ROW.leastHeight, heightIn(rowColumns), ROW.mostHeight);
    return { shape: 'row' as const, columns: rowColumns, height, speedSize: between(32, height * 0.42, 38) };
}

/** Players come and go, so a net's time runs from its start, pauses included. */
export const netClock = ({ startedAt }: Net) => ({
    get elapsedMs() {
        return Math.max(0, Date.now() - Date.parse(startedAt));
    },
});
