import type { QueueCounts } from '../../db/outbox';
/** For a queue that is not empty. */
export function unsyncedText({ pending: count, profilesPending: profiles }: QueueCounts): string {
    const sessions = count - profiles;
    const parts = [
        sessions > 0 && `${sessions} session${sessions === 1 ? '' : 's'}`,
        profiles > 0 && (profiles === 1 ? 'a change to a profile' : `changes to ${profiles} profiles`),
    ];
    const what = parts.filter(Boolean).join(' and ');
    return `${what[0].toUpperCase()}${what.slice(1)} on this phone ${count === 1 ? 'has' : 'have'} not finished syncing.`;
}
