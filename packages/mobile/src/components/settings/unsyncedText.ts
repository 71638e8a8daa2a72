/** `count` includes the profiles that are waiting. */
export function unsyncedText(count: number, profiles = 0): string {
    const sessions = count - profiles;
    const parts = [
        sessions > 0 && `${sessions} session${sessions === 1 ? '' : 's'}`,
        profiles > 0 && (profiles === 1 ? 'a change to a profile' : `changes to ${profiles} profiles`),
    ];
    const what = parts.filter(Boolean).join(' and ');
    return `${what[0].toUpperCase()}${what.slice(1)} on this phone ${count === 1 ? 'has' : 'have'} not finished syncing.`;
}
