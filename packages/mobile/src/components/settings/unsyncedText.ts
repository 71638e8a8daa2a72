export const unsyncedText = (count: number): string =>
    count === 1
        ? '1 session on this phone has not finished syncing.'
        : `${count} sessions on this phone have not finished syncing.`;
