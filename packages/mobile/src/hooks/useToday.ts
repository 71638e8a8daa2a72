import moment from 'moment';
import { useEffect, useState } from 'react';

export const DAY_FORMAT = 'YYYY-MM-DD';

const CHECK_EVERY_MS = 30_000;
const currentDay = () => moment().format(DAY_FORMAT);

/** The phone's calendar day. Tabs stay mounted overnight, so it has to move by itself. */
export function useToday(): string {
    const [today, setToday] = useState(currentDay);
    useEffect(() => {
        const timer = setInterval(() => setToday(currentDay()), CHECK_EVERY_MS);
        return () => clearInterval(timer);
    }, []);
    return today;
}
