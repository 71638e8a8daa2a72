import { useState } from 'react';

/** True for good once `now` has been. */
export function useHasBeen(now: boolean): boolean {
    const [before, setBefore] = useState(now);
    if (now && !before) setBefore(true);
    return now || before;
}
