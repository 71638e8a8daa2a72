import { useEffect, useState } from 'react';
import { Loading } from './EmptyState';

const PATIENCE_MS = 400;

/** A spinner for a read of the phone's own storage. Most finish at once, and a spinner would only flash and slow them. */
export function Reading({ label }: { label: string }) {
    const [slow, setSlow] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
        return () => clearTimeout(timer);
    }, []);
    return slow && <Loading label={label} />;
}
