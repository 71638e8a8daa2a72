/** Triggers send the id of each account that can see a change on this channel. */
export const CHANNEL = 'changes';

export interface Listener {
    onChange(userId: string): void;
    /** Changes may have gone unheard. */
    onMissed(): void;
}

/** Listens until the database is closed. */
export type Listen = (listener: Listener) => void;
