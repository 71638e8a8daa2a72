import moment from 'moment';
import { useEffect, useState } from 'react';
import { sync } from '../services/sync/instance';
import { useAppSelector } from '../state/store';
import { selectSync } from '../state/sync/syncSlice';

export const DAY_FORMAT = 'YYYY-MM-DD';

const CHECK_EVERY_MS = 30_000;
const currentDay = () => moment(sync.now()).format(DAY_FORMAT);

/** The calendar day, by the server's clock if the phone's is wrong. Tabs stay mounted overnight, so it has to move by itself. */
export function useToday(): string {
    const [today, setToday] = useState(currentDay);
    const clockError = useAppSelector((state) => selectSync(state).clockErrorMin);
    useEffect(() => {
        setToday(currentDay());
        const timer = setInterval(() => setToday(currentDay()), CHECK_EVERY_MS);
        return () => clearInterval(timer);
    }, [clockError]);
    return today;
}
