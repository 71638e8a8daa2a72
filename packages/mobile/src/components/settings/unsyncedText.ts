/** `count` includes the profile if that is waiting. */
export function unsyncedText(count: number, profilePending = false): string {
    const sessions = count - Number(profilePending);
    const parts = [sessions > 0 && `${sessions} session${sessions === 1 ? '' : 's'}`, profilePending && 'a change to your profile'];
    const what = parts.filter(Boolean).join(' and ');
    return `${what[0].toUpperCase()}${what.slice(1)} on this phone ${count === 1 ? 'has' : 'have'} not finished syncing.`;
}
