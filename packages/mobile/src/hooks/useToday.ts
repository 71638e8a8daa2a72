import { dateOfDay, dayNumber } from '@cricket/shared/training';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { sync } from '../services/sync/instance';
import { useAppSelector } from '../state/store';
import { selectSync } from '../state/sync/syncSlice';

export const DAY_FORMAT = 'YYYY-MM-DD';

/** Every time zone has its midnight on one. */
const QUARTER_HOUR_MS = 15 * 60_000;
const CHECK_EVERY_MS = 30_000;
const currentQuarter = () => sync.now() - (sync.now() % QUARTER_HOUR_MS);

/** When this quarter of an hour began, by the server's clock if the phone's is wrong. Tabs stay mounted, so it moves by itself. */
export function useQuarterHour(): number {
    const [quarter, setQuarter] = useState(currentQuarter);
    const clockError = useAppSelector((state) => selectSync(state).clockErrorMin);
    useEffect(() => {
        setQuarter(currentQuarter());
        const timer = setInterval(() => setQuarter(currentQuarter()), CHECK_EVERY_MS);
        return () => clearInterval(timer);
    }, [clockError]);
    return quarter;
}

/** The calendar day where the phone is, or at an offset from UTC. */
export function useToday(utcOffsetMin?: number | null): string {
    const now = useQuarterHour();
    return dateOfDay(dayNumber(now, utcOffsetMin ?? moment(now).utcOffset()));
}
